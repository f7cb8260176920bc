import type { Transaction } from '@/lib/database/database';
import { isInTrash, moveToTrash, restoreFromTrash } from '@/lib/features/trash/trashRows';
import type { Dependencies } from '@/lib/foundation/dependencies';

import type { ArchivedDocument, BackupArchive } from './backupArchive';
import { getRestoredCopyTitle } from './documentCopies';
import { insertDocumentRecord } from './libraryRecords';
import type { MergedCategory } from './mergeCategories';
import { listFileOmissions, listTextOmissions, type Omission } from './omissions';
import { willRestoreDocument, type ConflictResolution, type DocumentPlan } from './restorePlan';

export type DocumentOutcome = 'added' | 'undeleted' | 'identical' | ConflictResolution;

export interface MergeContext extends Dependencies<'clock' | 'idGenerator'> {
  transaction: Transaction;
  archive: BackupArchive;
  categories: ReadonlyMap<string, MergedCategory>;
  resolution: ConflictResolution;
  missingPaths: ReadonlySet<string>;
  /** Receives the fraction of the document that is merged. */
  reportProgress: (fraction: number) => Promise<void>;
}

export interface DocumentMerge {
  outcome: DocumentOutcome;
  /** The library's documents that the merge can have changed. */
  documentIds: string[];
  omissions: Omission[];
}

function findCategory(
  { categories }: MergeContext,
  { categoryId }: ArchivedDocument,
): MergedCategory | undefined {
  return categoryId === null ? undefined : categories.get(categoryId);
}

async function insertArchivedDocument(
  context: MergeContext,
  document: ArchivedDocument,
): Promise<{ id: string; omissions: Omission[] }> {
  const { transaction, archive, idGenerator, reportProgress } = context;
  const readPage = await archive.openPageRecords(document);
  const damagedPageNumbers: number[] = [];
  const record = { ...document, categoryId: findCategory(context, document)?.id ?? null };
  const id = await insertDocumentRecord(transaction, idGenerator, record, async (pageIndex) => {
    await reportProgress(pageIndex / document.pages.length);
    const page = await readPage(pageIndex);
    if (!page) damagedPageNumbers.push(pageIndex + 1);
    return page;
  });
  return { id, omissions: listTextOmissions(document, damagedPageNumbers) };
}

/**
 * Assigns the category of `document` to the uncategorized `copyIds`, if the library lacked that
 * category.
 */
async function restoreCategory(
  context: MergeContext,
  document: ArchivedDocument,
  copyIds: readonly string[],
): Promise<void> {
  const category = findCategory(context, document);
  if (!category?.wasMissing) return;
  for (const copyId of copyIds) {
    await context.transaction.run(
      'UPDATE documents SET category_id = ? WHERE id = ? AND category_id IS NULL',
      [category.id, copyId],
    );
  }
}

/**
 * Returns `context.resolution`, but `keepBoth` instead of `useBackup` if one of `pages` lacks its
 * image.
 */
function getResolution(context: MergeContext, { pages }: ArchivedDocument): ConflictResolution {
  const isIncomplete = pages.some((page) => context.missingPaths.has(page.sourcePath));
  return context.resolution === 'useBackup' && isIncomplete ? 'keepBoth' : context.resolution;
}

/** Executes `plan`. It neither overwrites nor permanently deletes a document. */
export async function mergeDocument(
  context: MergeContext,
  plan: DocumentPlan,
): Promise<DocumentMerge> {
  const { transaction, clock, missingPaths } = context;
  const { document, identicalCopy, conflictingCopy } = plan;
  const resolution = conflictingCopy && getResolution(context, document);
  const documentIds = [identicalCopy?.id, conflictingCopy?.id].filter((id) => id !== undefined);
  const omissions = resolution === 'keepMine' ? [] : listFileOmissions(document, missingPaths);

  await restoreCategory(context, document, documentIds);
  if (!willRestoreDocument(plan, context.resolution))
    return { outcome: resolution ?? 'identical', documentIds, omissions };

  if (conflictingCopy && resolution === 'useBackup')
    await moveToTrash(transaction, [conflictingCopy.id], clock.getTime());

  // The identical copy can have expired since `plan` was made.
  if (identicalCopy && (await isInTrash(transaction, identicalCopy.id))) {
    await restoreFromTrash(transaction, [identicalCopy.id]);
    return { outcome: resolution ?? 'undeleted', documentIds, omissions };
  }

  const isTitleTaken = resolution === 'keepBoth' && conflictingCopy?.title === document.title;
  const insertion = await insertArchivedDocument(context, {
    ...document,
    title: isTitleTaken ? getRestoredCopyTitle(document.title) : document.title,
  });
  return {
    outcome: resolution ?? 'added',
    documentIds: [...documentIds, insertion.id],
    omissions: [...omissions, ...insertion.omissions],
  };
}
