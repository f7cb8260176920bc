import type { Transaction } from '@/lib/database/database';
import { insertPage } from '@/lib/features/pages/pageRows';
import { EMPTY_TEXT_FIELDS } from '@/lib/features/pages/pageTextFields';
import { cropTextLayer } from '@/lib/features/pages/textLayer';
import { indexPage } from '@/lib/features/search/searchIndex';

import { listPendingFiles, type Draft, type DraftPage } from './draft';
import { getTextLayer } from './draftRows';

export function assertSavable(draft: Draft): void {
  if (draft.pages.length === 0) throw new RangeError(`Draft ${draft.id} has no pages`);
  const pendingFileCount = listPendingFiles(draft).length;
  if (pendingFileCount > 0) {
    throw new RangeError(`Draft ${draft.id} has ${pendingFileCount} files left to import`);
  }
}

/** Adds the page to the document, pending recognition. Call it before deleting the draft's rows. */
export async function insertDraftPage(
  transaction: Transaction,
  { origin: _origin, ...image }: DraftPage,
  documentId: string,
  orderIndex: number,
): Promise<void> {
  const textLayer = await getTextLayer(transaction, image.id);
  await insertPage(transaction, {
    ...image,
    documentId,
    orderIndex,
    codeScanStatus: 'pending',
    ocrStatus: 'pending',
    ...EMPTY_TEXT_FIELDS,
    ...(textLayer && cropTextLayer(textLayer, image)),
  });
  await indexPage(transaction, image.id);
}
