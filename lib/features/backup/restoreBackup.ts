import {
  deleteRecordedFiles,
  deleteUnreferencedFiles,
  type DeletionDependencies,
} from '@/lib/features/storage/fileDeletions';
import type { Dependencies } from '@/lib/foundation/dependencies';
import type { FileReader, IncomingFile } from '@/lib/services/fileStore';
import { logError } from '@/lib/services/logger';

import { openBackupArchive, type BackupArchive } from './backupArchive';
import {
  createProgressReporter,
  type BackupOptions,
  type ProgressReporter,
} from './backupProgress';
import type { DocumentCopy } from './documentCopies';
import { mergeCategories } from './mergeCategories';
import { mergeDocument, type DocumentMerge, type DocumentOutcome } from './mergeDocument';
import type { Omission } from './omissions';
import { RESTORE_DIRECTORY, restoreFiles, type FileDependencies } from './restoreFiles';
import {
  willRestoreDocument,
  planRestore,
  type ConflictResolution,
  type DocumentPlan,
} from './restorePlan';

const ARCHIVE_PATH = `${RESTORE_DIRECTORY}/archive.zip`;

type RestoreDependencies = DeletionDependencies &
  FileDependencies &
  Dependencies<'checksum' | 'clock' | 'idGenerator'>;

export interface RestoreOptions extends BackupOptions {
  /**
   * Called at most once, before the library changes, with the library's copies that differ from the
   * backup's. No lock is held meanwhile. Rejecting ends the restore.
   */
  resolveConflicts: (copies: DocumentCopy[]) => Promise<ConflictResolution>;
}

export interface RestoreResult {
  documentCounts: Record<DocumentOutcome, number>;
  repairedFileCount: number;
  omissions: Omission[];
}

function countOutcomes(merges: readonly DocumentMerge[]): RestoreResult['documentCounts'] {
  const counts = { added: 0, undeleted: 0, identical: 0, keepBoth: 0, keepMine: 0, useBackup: 0 };
  for (const { outcome } of merges) counts[outcome]++;
  return counts;
}

/** Copies the files of `plans` from `archive`, then merges every document in one transaction. */
async function applyPlans(
  dependencies: RestoreDependencies,
  archive: BackupArchive,
  plans: readonly DocumentPlan[],
  resolution: ConflictResolution,
  reportProgress: ProgressReporter,
): Promise<RestoreResult> {
  const { clock, database, events, idGenerator } = dependencies;
  const { missingPaths, repairedFileCount } = await restoreFiles(
    dependencies,
    archive,
    plans.filter((plan) => willRestoreDocument(plan, resolution)).map((plan) => plan.document),
    reportProgress,
  );

  const merges: DocumentMerge[] = [];
  await database.runTransaction(async (transaction) => {
    const categories = await mergeCategories(transaction, archive.categories);
    const context = { archive, categories, clock, idGenerator, missingPaths, resolution };
    for (const [index, plan] of plans.entries()) {
      const reportDocumentProgress = (fraction: number): Promise<void> =>
        reportProgress('merging', (index + fraction) / plans.length);
      await reportDocumentProgress(0);
      merges.push(
        await mergeDocument(
          { ...context, transaction, reportProgress: reportDocumentProgress },
          plan,
        ),
      );
    }
  });

  events.emit('categoriesChanged');
  events.emit('documentsChanged', { documentIds: merges.flatMap((merge) => merge.documentIds) });
  return {
    documentCounts: countOutcomes(merges),
    repairedFileCount,
    omissions: [...archive.omissions, ...merges.flatMap((merge) => merge.omissions)],
  };
}

async function restoreArchive(
  dependencies: RestoreDependencies,
  reader: FileReader,
  options: RestoreOptions,
): Promise<RestoreResult> {
  const { clock, database, logger, storageMutex } = dependencies;
  const reportProgress = createProgressReporter(clock, options);
  const archive = await openBackupArchive(
    { reader, checksum: dependencies.checksum },
    logger,
    (fraction) => reportProgress('checking', fraction / 2),
  );
  const plans = await planRestore(database, archive.documents, (fraction) =>
    reportProgress('checking', (1 + fraction) / 2),
  );

  const conflictingCopies = plans.flatMap((plan) => plan.conflictingCopy ?? []);
  await reportProgress('checking', 1);
  const resolution =
    conflictingCopies.length > 0 ? await options.resolveConflicts(conflictingCopies) : 'keepBoth';
  return storageMutex.runExclusive(() =>
    applyPlans(dependencies, archive, plans, resolution, reportProgress),
  );
}

/**
 * Merges the backup in `file` into the library. It deletes nothing, and lists damaged entries in
 * `omissions`. After a rejection no document was added or changed, though a file can have been
 * repaired. Rejects with `InvalidBackupError`, `StorageFullError` or `CancellationError`.
 */
export async function restoreBackup(
  dependencies: RestoreDependencies,
  file: IncomingFile,
  options: RestoreOptions,
): Promise<RestoreResult> {
  const { fileStore, logger } = dependencies;
  try {
    await file.deferredCopy?.write();
    await fileStore.moveIn(file.uri, ARCHIVE_PATH);
    const reader = await fileStore.openReader(ARCHIVE_PATH);
    return await restoreArchive(dependencies, reader, options).finally(() =>
      reader.close().catch((error) => logError(logger, 'closeBackupArchive', error)),
    );
  } finally {
    await deleteUnreferencedFiles(dependencies, [RESTORE_DIRECTORY]);
    await deleteRecordedFiles(dependencies);
  }
}
