import { useEffect, useRef, useState } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import { BackupRefusedError } from '@/lib/features/backup/backupError';
import type { BackupOptions, BackupProgress } from '@/lib/features/backup/backupProgress';
import { CancellationError } from '@/lib/foundation/errors/cancellation';
import { isStorageFullError } from '@/lib/foundation/errors/storageFull';
import { backupStrings } from '@/lib/i18n/backup';
import { commonStrings } from '@/lib/i18n/common';

export interface BackupOutcome {
  tone: 'success' | 'error';
  title: string;
  message: string;
}

interface BackupTask {
  progress: BackupProgress | null;
  outcome: BackupOutcome | null;
  startExport: () => void;
  startRestore: () => void;
  cancel: () => void;
}

function describeFailure(error: unknown, title: string): BackupOutcome | null {
  if (error instanceof CancellationError) return null;
  if (isStorageFullError(error)) return { tone: 'error', ...commonStrings.storageFull };
  const cause =
    error instanceof BackupRefusedError
      ? backupStrings.refusals[error.reason]
      : commonStrings.actionFailed;
  return { tone: 'error', title, message: `${cause} ${backupStrings.unchanged}` };
}

/** Runs one export or restore at a time. Leaving the screen cancels it. */
export function useBackupTask(): BackupTask {
  const runtime = useRuntime();
  const [progress, setProgress] = useState<BackupProgress | null>(null);
  const [outcome, setOutcome] = useState<BackupOutcome | null>(null);
  const abortControllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function runTask(
    task: (options: BackupOptions) => Promise<BackupOutcome | null>,
    failureTitle: string,
  ): Promise<void> {
    if (abortControllerRef.current) return;
    abortControllerRef.current = new AbortController();
    setOutcome(null);
    const options = { signal: abortControllerRef.current.signal, onProgress: setProgress };
    setOutcome(await task(options).catch((error: unknown) => describeFailure(error, failureTitle)));
    setProgress(null);
    abortControllerRef.current = null;
  }

  // Both tasks import their code on first use, which keeps the ZIP library out of the launch.
  async function exportAndShare(options: BackupOptions): Promise<BackupOutcome> {
    setProgress({ step: 'packing', fraction: 0 });
    const { exportBackup } = await import('@/lib/features/backup/exportBackup');
    const path = await exportBackup(runtime, options);
    setProgress(null);
    await runtime.shareSheet.shareFile(runtime.fileStore.getUri(path), 'application/zip');
    return {
      tone: 'success',
      title: backupStrings.exportedTitle,
      message: backupStrings.exportedMessage,
    };
  }

  async function pickAndRestore(options: BackupOptions): Promise<BackupOutcome | null> {
    const [file] = await runtime.filePicker.pickArchive();
    if (!file) return null;
    setProgress({ step: 'checking', fraction: 0 });
    const { restoreBackup } = await import('@/lib/features/backup/restoreBackup');
    const result = await restoreBackup(runtime, file, options);
    runtime.haptics.play('success');
    return {
      tone: 'success',
      title: backupStrings.restoredTitle,
      message: backupStrings.restoredMessage(result),
    };
  }

  return {
    progress,
    outcome,
    startExport: () => void runTask(exportAndShare, backupStrings.exportFailedTitle),
    startRestore: () => void runTask(pickAndRestore, backupStrings.restoreFailedTitle),
    cancel: () => abortControllerRef.current?.abort(),
  };
}
