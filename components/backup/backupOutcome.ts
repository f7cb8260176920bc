import { InvalidBackupError } from '@/lib/features/backup/backupError';
import type { ExportResult } from '@/lib/features/backup/exportBackup';
import type { Omission } from '@/lib/features/backup/omissions';
import type { RestoreResult } from '@/lib/features/backup/restoreBackup';
import { isStorageFullError } from '@/lib/foundation/errors/storageFull';
import { backupStrings, commonStrings } from '@/lib/i18n/strings';

export type BackupTaskType = 'export' | 'restore';

export interface BackupOutcome {
  tone: 'info' | 'success' | 'warning' | 'error';
  title: string;
  message: string;
  omissions?: Omission[];
}

const OUTCOME_ORDER = [
  'added',
  'undeleted',
  'keepBoth',
  'useBackup',
  'keepMine',
  'identical',
] as const;

export function describeExport({ documentCount, omissions }: ExportResult): BackupOutcome {
  const message = backupStrings.formatExportedMessage(documentCount);
  if (omissions.length === 0)
    return { tone: 'success', title: backupStrings.exportedTitle, message };
  return { tone: 'warning', title: backupStrings.exportedPartlyTitle, message, omissions };
}

export function describeRestore(result: RestoreResult): BackupOutcome {
  const { documentCounts, repairedFileCount, omissions } = result;
  const outcomes = OUTCOME_ORDER.filter((outcome) => documentCounts[outcome] > 0);
  const sentences = outcomes.map((outcome) =>
    backupStrings.formatOutcome[outcome](documentCounts[outcome]),
  );
  if (repairedFileCount > 0) sentences.push(backupStrings.formatRepairedFiles(repairedFileCount));
  const message = sentences.join('\n') || backupStrings.emptyBackupMessage;

  const hasRestored =
    repairedFileCount > 0 ||
    outcomes.some((outcome) => outcome !== 'identical' && outcome !== 'keepMine');
  if (omissions.length > 0) {
    return {
      tone: 'warning',
      title: hasRestored ? backupStrings.restoredPartlyTitle : backupStrings.nothingRestoredTitle,
      message,
      omissions,
    };
  }
  return hasRestored
    ? { tone: 'success', title: backupStrings.restoredTitle, message }
    : { tone: 'info', title: backupStrings.nothingRestoredTitle, message };
}

export function describeFailure(taskType: BackupTaskType, error: unknown): BackupOutcome {
  if (isStorageFullError(error)) return { tone: 'error', ...commonStrings.storageFull };
  if (taskType === 'export') {
    const message = commonStrings.actionFailed;
    return { tone: 'error', title: backupStrings.exportFailedTitle, message };
  }
  if (error instanceof InvalidBackupError) {
    const message = `${backupStrings.failures[error.reason]} ${backupStrings.unchanged}`;
    return { tone: 'error', title: backupStrings.restoreFailedTitle, message };
  }
  const message = backupStrings.restoreInterruptedMessage;
  return { tone: 'error', title: backupStrings.restoreInterruptedTitle, message };
}
