import { getPage } from '@/lib/features/pages/pageRows';
import { listReadableLines } from '@/lib/features/recognition/embeddedText';
import type { Dependencies } from '@/lib/foundation/dependencies';

import { MAX_SMALL_PAGE_BYTE_COUNT, type ShareQuality } from './pageJpegs';
import type { SharedDocument } from './shareSelection';

// Relative to the recognized characters. OCR finds more on a scan, even one with a typed footer.
const MIN_EMBEDDED_TEXT_RATIO = 0.98;

function countCharacters(text: string): number {
  return text.replace(/\s+/g, '').length;
}

/**
 * Returns `originalPath` if it is an unedited, searchable PDF within the size limit of `quality`.
 */
export async function findReusableOriginal(
  { database, fileStore }: Dependencies<'database' | 'fileStore'>,
  { originalPath: path, isEdited, pages }: SharedDocument,
  quality: ShareQuality,
): Promise<{ path: string; byteCount: number } | null> {
  if (isEdited || !path?.endsWith('.pdf')) return null;
  const byteCount = await fileStore.getByteCount(path);
  const isTooLarge = quality === 'small' && byteCount > pages.length * MAX_SMALL_PAGE_BYTE_COUNT;
  if (byteCount === 0 || isTooLarge) return null;

  let embeddedCharacterCount = 0;
  let recognizedCharacterCount = 0;
  for (const { id } of pages) {
    const page = await getPage(database, id);
    if (!page) return null;
    for (const { text } of listReadableLines(page)) embeddedCharacterCount += countCharacters(text);
    recognizedCharacterCount += countCharacters(page.ocrText);
  }
  return embeddedCharacterCount >= MIN_EMBEDDED_TEXT_RATIO * recognizedCharacterCount
    ? { path, byteCount }
    : null;
}
