import { readJpegFileHeader } from '@/lib/features/pages/jpegHeader';
import { withReader } from '@/lib/foundation/files/withReader';

import { packItemContent, type Tiles, type WatchClip } from './itemContent';
import { PROTOCOL_VERSION, type UpsertMessage } from './messages';
import { encodeWatchCodes } from './watchCodes';
import type { WatchContent } from './watchContent';
import { ensureWatchCopy, type CopySource, type WatchCopyDependencies } from './watchCopies';

async function readTiles(
  dependencies: WatchCopyDependencies,
  source: CopySource & { pageIndex: number },
  { quality }: WatchContent,
): Promise<Tiles> {
  const { fileStore } = dependencies;
  const tiles: Tiles = [];
  for (const path of await ensureWatchCopy(dependencies, source, quality)) {
    const { width, height } = await withReader(fileStore, path, readJpegFileHeader);
    const jpegBase64 = await fileStore.readBase64(path);
    tiles.push({ idx: source.pageIndex, jpegBase64, w: width, h: height });
  }
  return tiles;
}

/** Returns the upsert's JSON in UTF-8, or null if `isCancelled` became true between two images. */
export async function buildPayload(
  dependencies: WatchCopyDependencies,
  content: WatchContent,
  revision: number,
  isCancelled: () => boolean,
): Promise<Uint8Array | null> {
  const { itemId, title, updatedAt, isPinned, date, text, notes } = content;
  const clips: WatchClip[] = [];
  for (const clip of content.clips) {
    if (isCancelled()) return null;
    clips.push(
      clip.text === ''
        ? { kind: 'picture', tiles: await readTiles(dependencies, clip, content) }
        : { kind: 'text', text: clip.text },
    );
  }
  const pages: Tiles[] = [];
  for (const source of content.pages) {
    if (isCancelled()) return null;
    pages.push(await readTiles(dependencies, source, content));
  }
  const codes = await encodeWatchCodes(content.codes, title);

  const message: UpsertMessage = {
    op: 'upsert',
    version: PROTOCOL_VERSION,
    itemId,
    revision,
    title,
    updatedAt,
    ...packItemContent({ clips, pages, text }),
    ...(notes !== '' && { notes }),
    ...(codes.length > 0 && { codes }),
    ...(isPinned && { isPinned }),
    ...(date !== null && { date }),
  };
  return new TextEncoder().encode(JSON.stringify(message));
}
