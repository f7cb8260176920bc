import type { Transaction } from '@/lib/database/database';
import { listPageCodes, replaceCode } from '@/lib/features/codes/codeRows';
import type { DetectedCode } from '@/lib/features/codes/detectedCode';
import { isLinearFormat } from '@/lib/features/codes/moduleMatrix';
import type { PageImage } from '@/lib/features/pages/page';
import { clipToPage, createBoundsMapping, scaleBounds } from '@/lib/features/pages/pageBounds';
import { getEditedSize } from '@/lib/features/pages/pageGeometry';
import { getPage, replacePage } from '@/lib/features/pages/pageRows';
import { EMPTY_TEXT_FIELDS } from '@/lib/features/pages/pageTextFields';
import { cropTextLayer } from '@/lib/features/pages/textLayer';
import { indexPage } from '@/lib/features/search/searchIndex';

// A detector's bounds can include a little of the quiet zone.
const MIN_VISIBLE_RATIO = 0.95;

/** `code.bounds` are in fractions of `page`, unclipped. Any slice of a linear code holds its data. */
function isCodeOnPage({ format, bounds }: DetectedCode, page: PageImage): boolean {
  const visibleBounds = clipToPage(bounds);
  const hasFullWidth = visibleBounds.width >= MIN_VISIBLE_RATIO * bounds.width;
  const hasFullHeight = visibleBounds.height >= MIN_VISIBLE_RATIO * bounds.height;
  if (!isLinearFormat(format)) return hasFullWidth && hasFullHeight;

  const size = getEditedSize(page);
  const { width, height } = scaleBounds(bounds, size.width, size.height);
  return width >= height
    ? hasFullWidth && bounds.y < 1 && bounds.y + bounds.height > 0
    : hasFullHeight && bounds.x < 1 && bounds.x + bounds.width > 0;
}

/** A code that is still on the page keeps its row, and so its id on the watch. */
async function cropCodes(
  transaction: Transaction,
  savedPage: PageImage,
  editedPage: PageImage,
): Promise<void> {
  const mapToEditedPage = createBoundsMapping(savedPage, editedPage);
  for (const code of await listPageCodes(transaction, savedPage.id)) {
    const bounds = mapToEditedPage(code.bounds);
    if (isCodeOnPage({ ...code, bounds }, editedPage)) {
      await replaceCode(transaction, { ...code, bounds: clipToPage(bounds) });
    } else {
      await transaction.run('DELETE FROM codes WHERE id = ?', [code.id]);
    }
  }
}

/**
 * Stores the rotation and crop of `image`, and queues the page for recognition. The text, links and
 * codes that the crop removes leave the database in `transaction`.
 */
export async function editSavedPage(transaction: Transaction, image: PageImage): Promise<void> {
  const savedPage = await getPage(transaction, image.id);
  if (!savedPage) throw new Error(`Page ${image.id} does not exist`);

  await replacePage(transaction, {
    ...savedPage,
    ...EMPTY_TEXT_FIELDS,
    ...cropTextLayer(savedPage, image),
    rotation: image.rotation,
    crop: image.crop,
    codeScanStatus: 'pending',
    ocrStatus: 'pending',
  });
  await cropCodes(transaction, savedPage, image);
  await indexPage(transaction, image.id);
}
