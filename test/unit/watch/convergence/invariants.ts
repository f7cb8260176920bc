import { getDocument } from '@/lib/features/documents/documentRows';
import { listPages } from '@/lib/features/pages/pageRows';
import { unpackItemContent } from '@/lib/features/watch/itemContent';
import { listRemovals } from '@/lib/features/watch/syncStateRows';
import { getWatchItem } from '@/lib/features/watch/watchItemRows';
import { decodeFakeFile } from '@/test/fakes/fakeFiles';

import { describeImage } from './memoryFiles';
import { CLIP_CORNERS } from './simulatedPhone';

function describeTiles([{ idx, jpegBase64 }]) {
  return `${idx}: ${decodeFakeFile(Buffer.from(jpegBase64, 'base64')).text}`;
}

function describeUpsert(upsert) {
  const { itemId, title, isPinned = false } = upsert;
  const content = unpackItemContent(upsert);
  const clips = content.clips.map((clip) => clip.text ?? describeTiles(clip.tiles));
  const images = content.pages.map(describeTiles);
  return { itemId, title, isPinned, clips, images, text: content.text };
}

/**
 * Returns the text of a clip of `kind`, or its image if its page has no lines, like an added page.
 */
function describePhoneClip({ pageId, corners, kind }, pages) {
  const pageIndex = pages.findIndex(({ id }) => id === pageId);
  const page = pages[pageIndex];
  if (page.corners) expect(corners).toEqual(CLIP_CORNERS[0]);
  if (kind === 'text' && page.lines.length > 0) return page.ocrText;
  return `${pageIndex}: ${describeImage({ ...page, corners })}`;
}

/** Derives what the watch must show for `item` from `database`, without the engine's code. */
async function describePhoneItem(database, item) {
  const { title } = await getDocument(database, item.documentId);
  const pages = await listPages(database, item.documentId);
  const images = pages
    .map((page, pageIndex) => `${pageIndex}: ${describeImage(page)}`)
    .filter((_, pageIndex) => item.pageIds.includes(pages[pageIndex].id));
  const text = pages
    .map(({ ocrText }, pageIndex) =>
      pages.length > 1 ? `Page ${pageIndex + 1}\n${ocrText}` : ocrText,
    )
    .filter(
      (_, pageIndex) => item.pageIds.length === 0 || item.pageIds.includes(pages[pageIndex].id),
    )
    .join('\n\n');
  const clips = item.clips.map((clip) => describePhoneClip(clip, pages));
  return {
    itemId: item.id,
    title,
    isPinned: item.isPinned,
    clips,
    images,
    text: item.includeText ? text : '',
  };
}

async function listPhoneItems(database, status?: string) {
  const rows = await database.query(
    'SELECT document_id AS id FROM watch_items WHERE status = coalesce(?, status)',
    [status ?? null],
  );
  return Promise.all(rows.map(({ id }) => getWatchItem(database, id)));
}

export async function expectSentItemsWereStored({ database, channel }) {
  const sentItems = await listPhoneItems(database, 'sent');
  if (!channel.isAppInstalled()) expect(sentItems).toEqual([]);
  for (const item of sentItems) {
    const upsert = channel.findStoredUpsert(item);
    expect(upsert && describeUpsert(upsert)).toEqual(await describePhoneItem(database, item));
  }
}

/**
 * Expects that each of `storedItemIds` that the watch still holds is an item or a waiting removal
 * on the phone. Returns the ids for the next call: the watch's items that the phone accounts for.
 */
export async function expectStoredItemsAreListed({ database, channel }, storedItemIds) {
  const listedIds = [
    ...(await listPhoneItems(database)).map((item) => item.id),
    ...(await listRemovals(database)).map((removal) => removal.itemId),
  ];
  const watchIds = channel.listWatchItems().map((item) => item.itemId);
  expect(storedItemIds.filter((id) => watchIds.includes(id) && !listedIds.includes(id))).toEqual(
    [],
  );
  return watchIds.filter((id) => listedIds.includes(id));
}

export async function expectWatchToEqualPhone({ database, channel }) {
  const sortById = (items) =>
    items.sort((first, second) => first.itemId.localeCompare(second.itemId));
  const phoneItems = await listPhoneItems(database);
  const expectedItems = await Promise.all(
    phoneItems.map((item) => describePhoneItem(database, item)),
  );

  expect(sortById(channel.listWatchItems().map(describeUpsert))).toEqual(sortById(expectedItems));
  expect(phoneItems.filter((item) => item.status !== 'sent')).toEqual([]);
  expect(await listRemovals(database)).toEqual([]);
}
