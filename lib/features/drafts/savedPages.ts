import type { Transaction } from '@/lib/database/database';
import { insertCode } from '@/lib/features/codes/codeRows';
import { cropCode } from '@/lib/features/codes/cropCode';
import type { Page, PageImage } from '@/lib/features/pages/page';
import { getUneditedPage } from '@/lib/features/pages/pageBounds';
import { insertPage } from '@/lib/features/pages/pageRows';
import { EMPTY_TEXT_FIELDS } from '@/lib/features/pages/pageTextFields';
import { cropTextLayer } from '@/lib/features/pages/textLayer';
import { indexPage } from '@/lib/features/search/searchIndex';

import { listPendingFiles, type Draft, type DraftPage, type PageContent } from './draft';
import { getPageContent } from './draftRows';

export function assertDraftSavable(draft: Draft): void {
  if (draft.pages.length === 0) throw new RangeError(`Draft ${draft.id} has no pages`);
  const pendingFileCount = listPendingFiles(draft).length;
  if (pendingFileCount > 0) {
    throw new RangeError(`Draft ${draft.id} has ${pendingFileCount} files left to import`);
  }
}

/** Inserts and indexes `page` with its `textLayer` and `codes`, and queues it for recognition. */
export async function insertNewPage(
  transaction: Transaction,
  page: PageImage & Pick<Page, 'documentId' | 'orderIndex'>,
  { textLayer, codes }: PageContent,
): Promise<void> {
  await insertPage(transaction, {
    ...page,
    codeScanStatus: 'pending',
    ocrStatus: 'pending',
    ...EMPTY_TEXT_FIELDS,
    ...(textLayer && cropTextLayer(textLayer, page)),
  });
  for (const drawnCode of codes) {
    const sourceCode = { ...drawnCode, documentId: page.documentId, pageId: page.id };
    const code = cropCode(sourceCode, getUneditedPage(page), page);
    if (code) await insertCode(transaction, code);
  }
  await indexPage(transaction, page.id);
}

/**
 * Inserts a draft's page into `documentId` at `orderIndex`, with the content in its `draft_pages`
 * row. Call it before deleting the draft's rows.
 */
export async function insertDraftPage(
  transaction: Transaction,
  { origin: _origin, ...image }: DraftPage,
  documentId: string,
  orderIndex: number,
): Promise<void> {
  const content = await getPageContent(transaction, image.id);
  await insertNewPage(transaction, { ...image, documentId, orderIndex }, content);
}
