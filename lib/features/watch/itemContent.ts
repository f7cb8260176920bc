import type { UpsertMessage, WatchPage } from './messages';

// A clip is sent at the start of an upsert's `text` or `pages`, and `clips` gives only its length.
// A watch app that does not support clips therefore shows them as text and pages, and nothing is
// sent twice. The Swift counterpart of `unpackItemContent` is in
// targets/watch/Core/ItemContent.swift.

/** Images of equal width, from top to bottom, that are stacked without a gap. */
export type Tiles = WatchPage[];

export type WatchClip = { kind: 'text'; text: string } | { kind: 'picture'; tiles: Tiles };

export interface ItemContent {
  clips: WatchClip[];
  pages: Tiles[];
  text: string;
}

type PackedContent = Pick<UpsertMessage, 'clips' | 'pages' | 'text'>;

/** Returns the upsert's fields for `clips`, `pages` and `text`. No clip may be empty. */
export function packItemContent({ clips, pages, text }: ItemContent): PackedContent {
  const clipTiles = clips.flatMap((clip) => (clip.kind === 'picture' ? clip.tiles : []));
  const clipTexts = clips.flatMap((clip) => (clip.kind === 'text' ? [clip.text] : []));
  const packedText = (text === '' ? clipTexts : [...clipTexts, text]).join('\n\n');
  const clipLengths = clips.map((clip) =>
    clip.kind === 'text'
      ? { kind: clip.kind, lineCount: clip.text.split('\n').length }
      : { kind: clip.kind, tileCount: clip.tiles.length },
  );
  return {
    pages: [...clipTiles, ...pages.flat()],
    ...(packedText !== '' && { text: packedText }),
    ...(clips.length > 0 && { clips: clipLengths }),
  };
}

function groupTilesByPage(tiles: Tiles): Tiles[] {
  const pages: Tiles[] = [];
  for (const tile of tiles) {
    const lastPage = pages.at(-1);
    if (lastPage?.[0]?.idx === tile.idx) lastPage.push(tile);
    else pages.push([tile]);
  }
  return pages;
}

/** Is the inverse of `packItemContent`. A clip for which `message` has no content is left out. */
export function unpackItemContent(message: PackedContent): ItemContent {
  const remainingTiles = [...message.pages];
  const remainingLines = (message.text ?? '').split('\n');
  const clips: WatchClip[] = [];
  for (const clip of message.clips ?? []) {
    if (clip.kind === 'picture') {
      const tiles = remainingTiles.splice(0, clip.tileCount);
      if (tiles.length > 0) clips.push({ kind: 'picture', tiles });
    } else {
      const text = remainingLines.splice(0, clip.lineCount).join('\n');
      // The blank line after the clip.
      remainingLines.shift();
      if (text !== '') clips.push({ kind: 'text', text });
    }
  }
  return { clips, pages: groupTilesByPage(remainingTiles), text: remainingLines.join('\n') };
}
