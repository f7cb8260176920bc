import type { PageImage } from '@/lib/features/pages/page';
import { getEditKey } from '@/lib/features/pages/pageGeometry';

import type { SyncEvent } from './syncState';
import { getCodeKey } from './watchCodes';
import type { WatchContent } from './watchContent';

/**
 * Returns the 32-bit FNV-1a hash of `text`'s code units. It only detects changes, and Hermes has no
 * `crypto`.
 */
function hashText(text: string): string {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return (hash >>> 0).toString(16);
}

/** Returns a key that changes with `page.corners`, and not with its rotation or filter. */
function getAreaKey(page: PageImage): string {
  return `${page.id} ${getEditKey({ ...page, rotation: 0, filter: 'original' })}`;
}

function hashParts({ clips, pages, textPages, notes, codes }: WatchContent): string[] {
  return [
    ...clips.map(({ image }) => `clip ${getAreaKey(image)}`),
    ...pages.map(({ page }) => `image ${getAreaKey(page)}`),
    ...textPages.map((page) => `text ${getAreaKey(page)}`),
    ...codes.map(({ code }) => `code ${code.id}`),
    ...(notes === '' ? [] : [`notes ${notes}`]),
  ].map(hashText);
}

/** Returns an event whose `fingerprint` is a hash of all that the watch shows of `content`. */
export function createContentEvent(content: WatchContent): SyncEvent & { type: 'contentRead' } {
  const { itemId, title, isPinned, date, quality, text, notes, isAwaitingCodes } = content;
  const getImageKey = (image: PageImage, pageIndex: number): unknown[] => [
    image.id,
    getEditKey(image),
    pageIndex,
    quality,
  ];
  const clips = content.clips.map((clip) => clip.text || getImageKey(clip.image, clip.pageIndex));
  const pages = content.pages.map(({ page, pageIndex }) => getImageKey(page, pageIndex));
  const codes = content.codes.map(getCodeKey);
  const partHashes = hashParts(content);
  const shownFields = [title, isPinned, date, clips, pages, text, notes, codes];
  const fingerprint = hashText(
    JSON.stringify([shownFields, partHashes.join(' '), isAwaitingCodes]),
  );
  return { type: 'contentRead', itemId, fingerprint, partHashes };
}
