import type { SqlReader, Transaction } from '@/lib/database/database';
import { getDocument } from '@/lib/features/documents/documentRows';
import type { PageImage } from '@/lib/features/pages/page';
import { getPage, listPageImages } from '@/lib/features/pages/pageRows';
import type { RankedCode } from '@/lib/features/passes/codeEntries';
import { listPassDates, readDocumentCodes } from '@/lib/features/passes/documentCodes';
import type { SyncQuality } from '@/lib/features/settings/settings';
import type { CalendarDate } from '@/lib/foundation/values/calendarDate';

import { locateClips, type Clip, type LocatedClip } from './clip';
import { getClipText } from './clipText';
import { reflowRows } from './reflow';
import { updateSelection } from './selectionUpdates';
import { listPageRows } from './textRows';
import { removeDuplicateCodes } from './watchCodes';
import { getWatchItem } from './watchItemRows';
import { truncateTexts, composeWatchText, listTextPages, MAX_TEXT_LENGTH } from './watchText';

/** The selected parts of a document. Text and notes that are not selected are empty. */
export interface WatchContent {
  itemId: string;
  title: string;
  updatedAt: number;
  isPinned: boolean;
  /** The first day of the passes whose code or page is selected. */
  date: CalendarDate | null;
  quality: SyncQuality;
  /** A clip with an empty `text` is sent as a picture. */
  clips: (LocatedClip & { text: string })[];
  pages: { page: PageImage; pageIndex: number }[];
  /** The pages that `text` is from. */
  textPages: PageImage[];
  text: string;
  notes: string;
  /** The most useful code is first. */
  codes: RankedCode[];
  /** True while `codes` may be incomplete. Such content is not sent. */
  isAwaitingCodes: boolean;
}

export async function readClipText(reader: SqlReader, clip: Clip): Promise<string> {
  const page = await getPage(reader, clip.pageId);
  return page ? getClipText(clip, page) : '';
}

/** Reflows the text of `pages`, and reads none of them past `MAX_TEXT_LENGTH`. */
async function readText(
  reader: SqlReader,
  pages: readonly { id: string; heading: string }[],
): Promise<string> {
  const pageTexts: { heading: string; text: string }[] = [];
  let codePointCount = 0;
  for (const { id, heading } of pages) {
    if (codePointCount >= MAX_TEXT_LENGTH) break;
    const page = await getPage(reader, id);
    const text = page ? reflowRows(listPageRows(page)) : '';
    pageTexts.push({ heading, text });
    codePointCount += Array.from(text).length;
  }
  return composeWatchText(pageTexts);
}

async function readContent(reader: SqlReader, documentId: string): Promise<WatchContent | null> {
  const item = await getWatchItem(reader, documentId);
  const libraryDocument = item && (await getDocument(reader, documentId));
  if (!libraryDocument) return null;

  const pageIds = new Set(item.pageIds);
  const pages = await listPageImages(reader, documentId);
  const { rankedCodes } = await readDocumentCodes(reader, documentId);
  const codes = rankedCodes.filter(({ code }) => item.codeIds.includes(code.id));
  const codesOnPages = rankedCodes.filter(({ code }) => pageIds.has(code.pageId));
  const textPages = item.includeText ? listTextPages(pages, item.pageIds) : [];
  const clips = locateClips(item.clips, pages);
  const clipTexts: string[] = [];
  for (const { clip } of clips) clipTexts.push(await readClipText(reader, clip));
  const texts = truncateTexts([...clipTexts, await readText(reader, textPages)]);
  return {
    itemId: item.id,
    title: libraryDocument.title,
    updatedAt: libraryDocument.updatedAt,
    isPinned: item.isPinned,
    date: listPassDates([...codes, ...codesOnPages])[0] ?? null,
    quality: item.quality,
    clips: clips.map((clip, index) => ({ ...clip, text: texts[index] ?? '' })),
    pages: pages
      .map((page, pageIndex) => ({ page, pageIndex }))
      .filter(({ page }) => pageIds.has(page.id)),
    textPages,
    text: texts.at(-1) ?? '',
    notes: item.includeNotes ? libraryDocument.notes : '',
    codes: removeDuplicateCodes(codes),
    isAwaitingCodes: item.isAwaitingCodes,
  };
}

/**
 * Updates the selection of the item of `documentId`, and returns the selected content, or null if
 * the document has no item. It reads no file.
 */
export async function refreshWatchContent(
  transaction: Transaction,
  documentId: string,
): Promise<WatchContent | null> {
  const item = await getWatchItem(transaction, documentId);
  if (!item) return null;
  await updateSelection(transaction, item);
  return readContent(transaction, documentId);
}
