import type { Transaction } from '@/lib/database/database';
import { listPageCodes, replaceCode } from '@/lib/features/codes/codeRows';
import { cropCode } from '@/lib/features/codes/cropCode';
import type { Page, PageImage, RecognitionStatus } from '@/lib/features/pages/page';
import { getEditKey } from '@/lib/features/pages/pageGeometry';
import { getPage, replacePage } from '@/lib/features/pages/pageRows';
import { EMPTY_TEXT_FIELDS } from '@/lib/features/pages/pageTextFields';
import { cropTextLayer } from '@/lib/features/pages/textLayer';
import { indexPage } from '@/lib/features/search/searchIndex';

/**
 * Maps the codes of `savedPage` to `editedPage`, and deletes those outside its crop. The others
 * keep their ids, which watch items refer to.
 */
async function cropCodes(
  transaction: Transaction,
  savedPage: PageImage,
  editedPage: PageImage,
): Promise<void> {
  for (const code of await listPageCodes(transaction, savedPage.id)) {
    const croppedCode = cropCode(code, savedPage, editedPage);
    if (croppedCode) await replaceCode(transaction, croppedCode);
    else await transaction.run('DELETE FROM codes WHERE id = ?', [code.id]);
  }
}

/**
 * Maps a `status` of `running` to `pending`, which makes the queue discard the running step's
 * result.
 */
function restartIfRunning(status: RecognitionStatus): RecognitionStatus {
  return status === 'running' ? 'pending' : status;
}

/**
 * Sets `filter` on `page`. A filter changes no bounds, so text and codes remain while OCR runs
 * again.
 */
function changeFilter(page: Page, { filter }: PageImage): Page {
  const hasText = page.ocrStatus === 'done';
  return {
    ...page,
    filter,
    ocrStatus: hasText ? 'done' : 'pending',
    backgroundOcrStatus: hasText ? 'pending' : restartIfRunning(page.backgroundOcrStatus),
    codeScanStatus: restartIfRunning(page.codeScanStatus),
    backgroundCodeScanStatus: restartIfRunning(page.backgroundCodeScanStatus),
  };
}

/**
 * True if `image` changes the crop of a cropped Wallet page. The previous crop deleted the text
 * outside it, so only OCR can read an area that the new one includes again.
 */
function isWalletCropChanged(savedPage: Page, image: PageImage): boolean {
  if (savedPage.walletPass === null || savedPage.corners === null) return false;
  return getEditKey({ ...savedPage, corners: image.corners }) !== getEditKey(savedPage);
}

/**
 * Stores the edits of `image`, and queues the page for recognition. The text, links and detected
 * codes outside the crop are deleted in `transaction`.
 */
export async function editSavedPage(transaction: Transaction, image: PageImage): Promise<void> {
  const savedPage = await getPage(transaction, image.id);
  if (!savedPage) throw new Error(`Page ${image.id} does not exist`);

  if (getEditKey({ ...savedPage, filter: image.filter }) === getEditKey(image)) {
    return replacePage(transaction, changeFilter(savedPage, image));
  }
  await replacePage(transaction, {
    ...savedPage,
    ...EMPTY_TEXT_FIELDS,
    ...cropTextLayer(savedPage, image),
    isDrawn: savedPage.isDrawn && !isWalletCropChanged(savedPage, image),
    rotation: image.rotation,
    corners: image.corners,
    filter: image.filter,
    isRotationManual: image.isRotationManual,
    codeScanStatus: 'pending',
    ocrStatus: 'pending',
  });
  await cropCodes(transaction, savedPage, image);
  await indexPage(transaction, image.id);
}
