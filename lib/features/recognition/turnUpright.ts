import type { Transaction } from '@/lib/database/database';
import { listPageCodes, replaceCode } from '@/lib/features/codes/codeRows';
import type { Page } from '@/lib/features/pages/page';
import { rotateBounds } from '@/lib/features/pages/pageBounds';
import { getPage, replacePage } from '@/lib/features/pages/pageRows';
import type { Rotation } from '@/lib/services/geometry';

import type { PageStep } from './recognitionSteps';
import { countAlphanumerics } from './words';

// OCR reads a few characters into a picture or a code in some rotation.
const MIN_CHARACTER_COUNT = 12;

/**
 * The background step gives a PDF page its first OCR. It also reads again the pages that their
 * owner has long had, such as those of version 1, which have no `embeddedBounds`.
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
 * Rotates the page of `pageStep`, whose text was just stored, to its `uprightRotation`. Its lines
 * and codes turn with it. Returns false if the page keeps its rotation.
 */
export async function turnUpright(transaction: Transaction, pageStep: PageStep): Promise<boolean> {
  if (!isFirstReading(pageStep)) return false;
  const page = await getPage(transaction, pageStep.page.id);
  if (!page || page.isRotationManual) return false;
  const { uprightRotation } = page;
  if (uprightRotation === null || uprightRotation === page.rotation) return false;
  if (countAlphanumerics(page.ocrText) < MIN_CHARACTER_COUNT) return false;
  await rotateWithResults(transaction, page, uprightRotation);
  // One sideways table must not make a typed PDF be shared as pictures of its pages.
  if (pageStep.step === 'ocr') {
    await transaction.run(
      'UPDATE documents SET is_edited = original_path IS NOT NULL WHERE id = ?',
      [page.documentId],
    );
  }
  return true;
}
