import { useEffect, useRef, useState } from 'react';

import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useRuntime } from '@/hooks/useRuntime';
import type { BackupOptions, BackupProgress } from '@/lib/features/backup/backupProgress';
import type { DocumentCopy } from '@/lib/features/backup/documentCopies';
import type { ConflictResolution } from '@/lib/features/backup/restorePlan';
import { updateSettings } from '@/lib/features/settings/settings';
import { CancellationError } from '@/lib/foundation/errors/cancellation';
import { logError } from '@/lib/services/logger';

import {
  describeExport,
  describeFailure,
  describeRestore,
  type BackupOutcome,
  type BackupTaskType,
} from './backupOutcome';

// After this delay the system share sheet covers the screen, so a second tap cannot start a task.
const SHARE_SHEET_OPENING_MS = 2000;

export interface ConflictQuestion {
  copies: DocumentCopy[];
  onAnswer: (resolution: ConflictResolution) => void;
}

interface BackupTask {
  progress: BackupProgress | null;
  question: ConflictQuestion | null;
  outcome: BackupOutcome | null;
  startExport: () => void;
  startRestore: () => void;
  cancelTask: () => void;
}

/** Runs one export or restore at a time. Unmounting cancels it. */
export function useBackupTask(): BackupTask {
  const runtime = useRuntime();
  const [progress, setProgress] = useState<BackupProgress | null>(null);
  const [question, setQuestion] = useState<ConflictQuestion | null>(null);
  const [outcome, setOutcome] = useState<BackupOutcome | null>(null);
  const abortControllerRef = useRef<AbortController | null>(null);

  useKeepAwake(runtime, progress !== null && question === null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function runTask(
    taskType: BackupTaskType,
    task: (options: BackupOptions) => Promise<BackupOutcome | null>,
  ): Promise<void> {
    if (abortControllerRef.current) return;
    abortControllerRef.current = new AbortController();
    setOutcome(null);
    try {
      setOutcome(
        await task({ signal: abortControllerRef.current.signal, onProgress: setProgress }),
      );
    } catch (error) {
      if (!(error instanceof CancellationError)) {
        logError(runtime.logger, `${taskType}Backup`, error);
        setOutcome(describeFailure(taskType, error));
      }
    }
    setProgress(null);
    abortControllerRef.current = null;
  }

  async function shareBackup(path: string): Promise<void> {
    const { clock, fileStore, logger, shareSheet } = runtime;
    const lastBackupTime = clock.getTime();
    const result = await shareSheet.shareFile(fileStore.getUri(path), 'application/zip');
    if (result === 'cancelled') return;
    await updateSettings(runtime, { lastBackupTime }).catch((error: unknown) =>
      logError(logger, 'storeLastBackupTime', error),
    );
  }

  // Both tasks import their code on first use, which keeps the ZIP library out of the launch.
  async function exportAndShareBackup(options: BackupOptions): Promise<BackupOutcome> {
    setProgress({ step: 'packing', fraction: 0 });
    const { exportBackup } = await import('@/lib/features/backup/exportBackup');
    const result = await exportBackup(runtime, options);
    setProgress(null);
    // The promise of `shareFile` can stay pending, which must not block the next task.
    await Promise.race([
      shareBackup(result.path),
      new Promise<void>((resolve) => runtime.clock.schedule(resolve, SHARE_SHEET_OPENING_MS)),
    ]);
    return describeExport(result);
  }

  function requestResolution(
    copies: DocumentCopy[],
    signal: AbortSignal,
  ): Promise<ConflictResolution> {
    return new Promise<ConflictResolution>((resolve, reject) => {
      signal.addEventListener('abort', () => reject(new CancellationError()));
      setQuestion({ copies, onAnswer: resolve });
    }).finally(() => setQuestion(null));
  }

  async function pickAndRestoreBackup(options: BackupOptions): Promise<BackupOutcome | null> {
    const [file] = await runtime.filePicker.pickArchive();
    if (!file) return null;
    setProgress({ step: 'checking', fraction: 0 });
    const { restoreBackup } = await import('@/lib/features/backup/restoreBackup');
    const result = await restoreBackup(runtime, file, {
      ...options,
      resolveConflicts: (copies) => requestResolution(copies, options.signal),
    });
    const restoreOutcome = describeRestore(result);
    if (restoreOutcome.tone === 'success') runtime.haptics.play('success');
    return restoreOutcome;
  }

  return {
    progress,
    question,
    outcome,
    startExport: () => void runTask('export', exportAndShareBackup),
    startRestore: () => void runTask('restore', pickAndRestoreBackup),
    cancelTask: () => abortControllerRef.current?.abort(),
  };
}
