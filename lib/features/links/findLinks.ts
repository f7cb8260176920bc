import { find } from 'linkifyjs';

import { listWrapOffsets } from './wrappedLinks';

export interface TextLink {
  start: number;
  end: number;
  /** The link's target, with `https://` added where the text has no scheme. */
  value: string;
}

// Recognized text often loses a space after a full stop, and "fin.de" is a valid host name. A link
// therefore needs a scheme, "www.", a path or a generic top-level domain.
const INTENDED_LINK_PATTERN = /^[a-z]+:|^www\.|\/|\.(com|org|net|gov|edu)(\.[a-z]{2})?$/i;
// The words that can hold such a link. linkify reads the others ten times slower than this skips them.
const CANDIDATE_WORD_PATTERN = /(?<!\S)\S*?(?::\S|www\.|\/|\.(?:com|org|net|gov|edu))\S*/gi;

/**
 * Finds links of any scheme, without trailing punctuation. `parseWebUrl` tells which can open. The
 * range of a link that wraps includes its line breaks, and its value does not. `annotationUrls`, the
 * targets of the page's PDF links, tell exactly where such a link ends.
 */
export function findLinks(text: string, annotationUrls: readonly string[] = []): TextLink[] {
  const wrapOffsets = listWrapOffsets(text, annotationUrls);
  const joinedText = [-1, ...wrapOffsets]
    .map((offset, index) => text.slice(offset + 1, wrapOffsets[index]))
    .join('');
  // Links are restored in ascending order.
  let wrapCount = 0;
  function restoreOffset(joinedOffset: number): number {
    while ((wrapOffsets[wrapCount] ?? Infinity) - wrapCount <= joinedOffset) wrapCount++;
    return joinedOffset + wrapCount;
  }

  return [...joinedText.matchAll(CANDIDATE_WORD_PATTERN)].flatMap(({ 0: word, index }) =>
    find(word, 'url', { defaultProtocol: 'https' })
      .filter((link) => INTENDED_LINK_PATTERN.test(link.value))
      .map(({ start, end, href }) => ({
        start: restoreOffset(index + start),
        end: restoreOffset(index + end - 1) + 1,
        value: href,
      })),
  );
}
