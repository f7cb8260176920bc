import type { Transaction } from '@/lib/database/database';
import { deleteRowsExcept } from '@/lib/database/rowWrites';
import type { LibraryDocument, SourceType } from '@/lib/features/documents/document';
import { getDocument, UPDATED_AT_ASSIGNMENT } from '@/lib/features/documents/documentRows';
import type { PageImage } from '@/lib/features/pages/page';
import { getEditKey } from '@/lib/features/pages/pageGeometry';
import { listPageImages } from '@/lib/features/pages/pageRows';

import { adoptAutomaticRotations } from './corrections';
import {
  appendConcurrentlyAddedPages,
  combineSourceTypes,
  getPagesKey,
  listUsedFiles,
  type Draft,
} from './draft';
import { commitAndDeleteFiles, deleteStaleVariants } from './draftCleanup';
import { deleteDraftRows } from './draftRows';
import { editSavedPage } from './editSavedPage';
import { assertDraftSavable, insertDraftPage } from './savedPages';
import type { SaveDependencies } from './saveDraft';

export class DocumentDeletedError extends Error {
  constructor(documentId: string | null) {
    super(`Document ${documentId} does not exist`);
    this.name = 'DocumentDeletedError';
  }
}

/**
 * Writes only the differences between `draft` and `savedPages`, which preserves the recognition
 * results that were stored while `draft` was open.
 */
async function writePages(
  transaction: Transaction,
  documentId: string,
  draft: Draft,
  savedPages: readonly PageImage[],
): Promise<void> {
  await deleteRowsExcept(transaction, 'pages', documentId, draft.pages);
  const savedPagesById = new Map(savedPages.map((page) => [page.id, page]));
  for (const [orderIndex, page] of draft.pages.entries()) {
    const savedPage = savedPagesById.get(page.id);
    if (!savedPage) {
      await insertDraftPage(transaction, page, documentId, orderIndex);
      continue;
    }
    if (getEditKey(page) !== getEditKey(savedPage)) await editSavedPage(transaction, page);
    if (savedPage !== savedPages[orderIndex]) {
      await transaction.run('UPDATE pages SET order_index = ? WHERE id = ?', [orderIndex, page.id]);
    }
  }
}

/** Returns the source type of `document` after `draft` is applied to it. */
export function getSourceType(document: LibraryDocument, draft: Draft): SourceType {
  const addedTypes = listUsedFiles(draft, draft.pages).map((file) => file.sourceType);
  return combineSourceTypes(
    hasSavedPage(draft) ? [document.sourceType, ...addedTypes] : addedTypes,
  );
}

export function hasSavedPage(draft: Draft): boolean {
  return draft.pages.some((page) => page.origin === null);
}

/**
 * Updates the row of `document` for the pages of `draft`. `document` is the state before the edits.
 */
export async function writeDocument(
  transaction: Transaction,
  document: LibraryDocument,
  draft: Draft,
  time: number,
): Promise<void> {
  const originalPath = hasSavedPage(draft) ? document.originalPath : null;
  await transaction.run(
    `UPDATE documents SET page_count = ?, source_type = ?, original_path = ?, is_edited = ?,
       ${UPDATED_AT_ASSIGNMENT}
     WHERE id = ?`,
    [
      draft.pages.length,
      getSourceType(document, draft),
      originalPath,
      Number(originalPath !== null),
      time,
      document.id,
    ],
  );
}

/**
 * Writes `draft` to its document and deletes the draft's rows. The returned `document` is the state
 * before the edits.
 */
export async function applyPageEdits(
  transaction: Transaction,
  draft: Draft,
  time: number,
): Promise<{ document: LibraryDocument; mergedDraft: Draft }> {
  const document = draft.documentId && (await getDocument(transaction, draft.documentId));
  if (!document) throw new DocumentDeletedError(draft.documentId);
  const savedPages = await listPageImages(transaction, document.id);
  const mergedDraft = adoptAutomaticRotations(
    appendConcurrentlyAddedPages(draft, savedPages),
    savedPages,
  );
  if (getPagesKey(savedPages) !== getPagesKey(mergedDraft.pages)) {
    await writePages(transaction, document.id, mergedDraft, savedPages);
    await writeDocument(transaction, document, mergedDraft, time);
  }
  await deleteDraftRows(transaction, draft.id);
  return { document, mergedDraft };
}

/**
 * Applies the Edit Pages `draft` to its document. A rejection leaves both unchanged. Rejects with
 * `DocumentDeletedError` if the document was deleted while `draft` was open.
 */
export async function savePageEdits(dependencies: SaveDependencies, draft: Draft): Promise<void> {
  assertDraftSavable(draft);
  await deleteStaleVariants(dependencies, draft.pages);
  const { document } = await commitAndDeleteFiles(dependencies, (transaction) =>
    applyPageEdits(transaction, draft, dependencies.clock.getTime()),
  );

  dependencies.events.emit('documentsChanged', { documentIds: [document.id] });
}
