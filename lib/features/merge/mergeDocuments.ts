import type { Transaction } from '@/lib/database/database';
import { insertCode, listPageCodes } from '@/lib/features/codes/codeRows';
import { writeDetails } from '@/lib/features/details/detailRows';
import type { DocumentInfo } from '@/lib/features/documents/document';
import { documentInfoSchema } from '@/lib/features/documents/documentInfoSchema';
import { insertDocument } from '@/lib/features/documents/documentRows';
import { combineSourceTypes } from '@/lib/features/drafts/draft';
import { restartRunningSteps } from '@/lib/features/drafts/movePages';
import type { Page } from '@/lib/features/pages/page';
import { insertPage, listPages } from '@/lib/features/pages/pageRows';
import { indexDocumentInfo, indexPage } from '@/lib/features/search/searchIndex';
import { moveToTrash } from '@/lib/features/trash/trashRows';
import type { Dependencies } from '@/lib/foundation/dependencies';
import type { IdGenerator } from '@/lib/services/idGenerator';

import { combineDetails } from './combineDetails';
import { checkMerge, getTotalPageCount } from './mergeCandidates';

/** Inserts a copy of `page` and its codes under new ids. The copy shares the source file. */
async function copyPage(
  transaction: Transaction,
  idGenerator: IdGenerator,
  page: Page,
  { documentId, orderIndex }: Pick<Page, 'documentId' | 'orderIndex'>,
): Promise<void> {
  const pageId = idGenerator.createId();
  await insertPage(transaction, { ...page, id: pageId, documentId, orderIndex });
  for (const code of await listPageCodes(transaction, page.id)) {
    await insertCode(transaction, { ...code, id: idGenerator.createId(), documentId, pageId });
  }
  await indexPage(transaction, pageId);
}

/**
 * Creates a document with `info` from the pages of `documentIds`, in that order, and returns its
 * id. `documentIds` move to Recently Deleted unmodified, so restoring them undoes the merge. A
 * rejection changes nothing.
 */
export async function mergeDocuments(
  dependencies: Dependencies<'clock' | 'database' | 'events' | 'idGenerator'>,
  documentIds: readonly string[],
  info: DocumentInfo,
): Promise<string> {
  const { clock, database, events, idGenerator } = dependencies;
  if (documentIds.length < 2) {
    throw new RangeError(`documentIds has ${documentIds.length} entries, expected at least 2`);
  }
  const validInfo = documentInfoSchema.parse(info);
  const documentId = idGenerator.createId();
  const time = clock.getTime();

  await database.runTransaction(async (transaction) => {
    const check = await checkMerge(transaction, documentIds);
    if ('errorMessage' in check)
      throw new RangeError(`checkMerge failed for ${documentIds.length} documentIds`);
    const { candidates } = check;
    await insertDocument(transaction, {
      ...validInfo,
      id: documentId,
      hasDefaultTitle: candidates.some(
        ({ title, hasDefaultTitle }) => hasDefaultTitle && title === validInfo.title,
      ),
      pageCount: getTotalPageCount(candidates),
      sourceType: combineSourceTypes(candidates.map(({ sourceType }) => sourceType)),
      originalPath: null,
      isEdited: false,
      createdAt: time,
      updatedAt: time,
      lastOpenedAt: null,
    });
    await writeDetails(
      transaction,
      documentId,
      combineDetails(candidates.map(({ details }) => details)),
    );
    await indexDocumentInfo(transaction, documentId);

    let orderIndex = 0;
    for (const { id } of candidates) {
      for (const page of await listPages(transaction, id)) {
        await copyPage(transaction, idGenerator, page, { documentId, orderIndex: orderIndex++ });
      }
    }
    await restartRunningSteps(transaction, documentId);
    await moveToTrash(transaction, documentIds, time);
  });

  events.emit('documentsChanged', { documentIds: [documentId, ...documentIds] });
  return documentId;
}
