import type { SqlReader } from '@/lib/database/database';
import { listCodes } from '@/lib/features/codes/codeRows';
import type { DetectedCode } from '@/lib/features/codes/detectedCode';
import { getDocument } from '@/lib/features/documents/documentRows';
import type { PageImage } from '@/lib/features/pages/page';
import { getEditKey } from '@/lib/features/pages/pageGeometry';
import { listPageImages } from '@/lib/features/pages/pageRows';
import type { SyncQuality } from '@/lib/features/settings/settings';

import { getWatchItem } from './watchItemRows';
import { composeWatchText } from './watchText';

/** The selected parts of a document. Text and notes that are not selected are empty. */
export interface WatchContent {
  itemId: string;
  title: string;
  createdAt: number;
  updatedAt: number;
  quality: SyncQuality;
  pages: { image: PageImage; pageIndex: number }[];
  text: string;
  notes: string;
  codes: DetectedCode[];
}

async function readText(
  reader: SqlReader,
  documentId: string,
  selectedPageIds: ReadonlySet<string>,
): Promise<string> {
  const rows = await reader.query<{ id: string; text: string }>(
    'SELECT id, ocr_text AS text FROM pages WHERE document_id = ? ORDER BY order_index',
    [documentId],
  );
  return composeWatchText(
    rows.map(({ id, text }) => ({ text, isSelected: selectedPageIds.has(id) })),
  );
}

/** Returns null if the document has no watch item. It reads no file. */
export async function readWatchContent(
  reader: SqlReader,
  documentId: string,
): Promise<WatchContent | null> {
  const item = await getWatchItem(reader, documentId);
  const libraryDocument = item && (await getDocument(reader, documentId));
  if (!libraryDocument) return null;

  const pageIds = new Set(item.pageIds);
  const images = await listPageImages(reader, documentId);
  const codes = await listCodes(reader, documentId);
  return {
    itemId: item.id,
    title: libraryDocument.title,
    createdAt: libraryDocument.createdAt,
    updatedAt: libraryDocument.updatedAt,
    quality: item.quality,
    pages: images
      .map((image, pageIndex) => ({ image, pageIndex }))
      .filter(({ image }) => pageIds.has(image.id)),
    text: item.includeText ? await readText(reader, documentId, pageIds) : '',
    notes: item.includeNotes ? libraryDocument.notes : '',
    codes: codes.filter((code) => item.codeIds.includes(code.id)),
  };
}

/** 32-bit FNV-1a over UTF-16 code units. Hermes has no `crypto`, and this only detects changes. */
function hashText(text: string): string {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return (hash >>> 0).toString(16);
}

/** Changes when what the watch shows does. It holds no word of the document. */
export function getFingerprint({
  title,
  quality,
  pages,
  text,
  notes,
  codes,
}: WatchContent): string {
  const pageKeys = pages.map(({ image, pageIndex }) => [
    image.id,
    getEditKey(image),
    pageIndex,
    quality,
  ]);
  const codeKeys = codes.map((code) => [
    code.format,
    code.value,
    code.payloadBase64,
    code.symbologyIdentifier,
    code.eciMarkers,
  ]);
  return hashText(JSON.stringify([title, pageKeys, text, notes, codeKeys]));
}
