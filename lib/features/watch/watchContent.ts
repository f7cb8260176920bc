import type { SqlReader, Transaction } from '@/lib/database/database';
import { listCodes } from '@/lib/features/codes/codeRows';
import type { DetectedCode } from '@/lib/features/codes/detectedCode';
import { getDocument } from '@/lib/features/documents/documentRows';
import type { PageImage } from '@/lib/features/pages/page';
import { getEditKey } from '@/lib/features/pages/pageGeometry';
import { listPageImages } from '@/lib/features/pages/pageRows';
import type { SyncQuality } from '@/lib/features/settings/settings';

import { followDocument } from './selectionUpdates';
import type { SyncEvent } from './syncState';
import { getWatchItem } from './watchItemRows';
import { composeWatchText, listTextPages } from './watchText';

/** The selected parts of a document. Text and notes that are not selected are empty. */
export interface WatchContent {
  itemId: string;
  title: string;
  createdAt: number;
  updatedAt: number;
  quality: SyncQuality;
  pages: { image: PageImage; pageIndex: number }[];
  /** The pages that `text` is from. */
  textPages: PageImage[];
  text: string;
  notes: string;
  codes: DetectedCode[];
  /** True while `codes` may be incomplete. Such content is not sent. */
  isAwaitingCodes: boolean;
}

async function readText(
  reader: SqlReader,
  pages: readonly { id: string; heading: string }[],
): Promise<string> {
  const rows = await reader.query<{ id: string; text: string }>(
    'SELECT id, ocr_text AS text FROM pages WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(pages.map((page) => page.id))],
  );
  const textsById = new Map(rows.map(({ id, text }) => [id, text]));
  return composeWatchText(
    pages.map(({ id, heading }) => ({ heading, text: textsById.get(id) ?? '' })),
  );
}

async function readContent(reader: SqlReader, documentId: string): Promise<WatchContent | null> {
  const item = await getWatchItem(reader, documentId);
  const libraryDocument = item && (await getDocument(reader, documentId));
  if (!libraryDocument) return null;

  const pageIds = new Set(item.pageIds);
  const images = await listPageImages(reader, documentId);
  const codes = await listCodes(reader, documentId);
  const textPages = item.includeText ? listTextPages(images, item.pageIds) : [];
  return {
    itemId: item.id,
    title: libraryDocument.title,
    createdAt: libraryDocument.createdAt,
    updatedAt: libraryDocument.updatedAt,
    quality: item.quality,
    pages: images
      .map((image, pageIndex) => ({ image, pageIndex }))
      .filter(({ image }) => pageIds.has(image.id)),
    textPages,
    text: await readText(reader, textPages),
    notes: item.includeNotes ? libraryDocument.notes : '',
    codes: codes.filter((code) => item.codeIds.includes(code.id)),
    isAwaitingCodes: item.isAwaitingCodes,
  };
}

/**
 * Updates the item's selection from its document, and returns the selected content. Returns null if
 * the document has no watch item. It reads no file.
 */
export async function refreshWatchContent(
  transaction: Transaction,
  documentId: string,
): Promise<WatchContent | null> {
  const item = await getWatchItem(transaction, documentId);
  if (!item) return null;
  await followDocument(transaction, item);
  return readContent(transaction, documentId);
}

/** 32-bit FNV-1a over UTF-16 code units. Hermes has no `crypto`, and this only detects changes. */
function hashText(text: string): string {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return (hash >>> 0).toString(16);
}

/** Changes with the page's corners, and not with its rotation or filter. */
function getAreaKey(page: PageImage): string {
  return `${page.id} ${getEditKey({ ...page, rotation: 0, filter: 'original' })}`;
}

function hashParts({ pages, textPages, notes, codes }: WatchContent): string {
  return [
    ...pages.map(({ image }) => `image ${getAreaKey(image)}`),
    ...textPages.map((page) => `text ${getAreaKey(page)}`),
    ...codes.map((code) => `code ${code.id}`),
    ...(notes === '' ? [] : [`notes ${notes}`]),
  ]
    .map(hashText)
    .join(' ');
}

/** The event's fingerprint changes when what the watch shows does. It holds no document text. */
export function createContentEvent(content: WatchContent): SyncEvent & { type: 'contentRead' } {
  const { itemId, title, quality, pages, text, notes, codes, isAwaitingCodes } = content;
  const partHashes = hashParts(content);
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
  const fields = [title, pageKeys, text, notes, codeKeys, partHashes, isAwaitingCodes];
  return { type: 'contentRead', itemId, fingerprint: hashText(JSON.stringify(fields)), partHashes };
}
