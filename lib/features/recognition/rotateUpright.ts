import type { Transaction } from '@/lib/database/database';
import { listPageCodes, replaceCode } from '@/lib/features/codes/codeRows';
import type { Page } from '@/lib/features/pages/page';
import { rotateBounds } from '@/lib/features/pages/pageBounds';
import { getPage, replacePage } from '@/lib/features/pages/pageRows';
import type { Rotation } from '@/lib/services/geometry';

import type { PageStep } from './recognitionSteps';
import { countAlphanumerics } from './words';

// OCR can output a few characters for a picture or a code in some rotation.
const MIN_CHARACTER_COUNT = 12;

/**
 * True if `step` is the first OCR of `page`. For a PDF page that is the background step, which also
 * reprocesses existing pages, such as those of version 1, which have no `embeddedBounds`.
 */
function isFirstReading({ page, step }: PageStep): boolean {
  return step === 'ocr' || (page.embeddedBounds !== null && page.uprightRotation === null);
}

async function rotateWithResults(
  transaction: Transaction,
  page: Page,
  rotation: Rotation,
): Promise<void> {
  const lines = rotateBounds(page.lines, page, rotation);
  await replacePage(transaction, { ...page, rotation, lines });
  const codes = await listPageCodes(transaction, page.id);
  for (const code of rotateBounds(codes, page, rotation)) await replaceCode(transaction, code);
}

/**
 * Rotates the page of `pageStep`, whose text was just stored, to its `uprightRotation`, together
 * with its lines and codes. Returns false if the page keeps its rotation.
 */
export async function rotateUpright(
  transaction: Transaction,
  pageStep: PageStep,
): Promise<boolean> {
  if (!isFirstReading(pageStep)) return false;
  const page = await getPage(transaction, pageStep.page.id);
  if (!page || page.isRotationManual) return false;
  const { uprightRotation } = page;
  if (uprightRotation === null || uprightRotation === page.rotation) return false;
  if (countAlphanumerics(page.ocrText) < MIN_CHARACTER_COUNT) return false;
  await rotateWithResults(transaction, page, uprightRotation);
  // An edited PDF is shared as page images, which one sideways table in a typed PDF must not cause.
  if (pageStep.step === 'ocr') {
    await transaction.run(
      'UPDATE documents SET is_edited = original_path IS NOT NULL WHERE id = ?',
      [page.documentId],
    );
  }
  return true;
}
