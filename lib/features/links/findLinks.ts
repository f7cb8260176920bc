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
// Matches the words that can contain such a link. It is ten times faster than linkify on the
// others.
const CANDIDATE_WORD_PATTERN = /(?<!\S)\S*?(?::\S|www\.|\/|\.(?:com|org|net|gov|edu))\S*/gi;

/**
 * Finds the links of any scheme in `text`, without trailing punctuation. The range of a wrapped
 * link includes its line breaks, and its `value` does not. `annotationUrls`, the targets of the
 * page's PDF links, determine exactly where a wrapped link ends.
 */
export function findLinks(text: string, annotationUrls: readonly string[] = []): TextLink[] {
  const wrapOffsets = listWrapOffsets(text, annotationUrls);
  const joinedText = [-1, ...wrapOffsets]
    .map((offset, index) => text.slice(offset + 1, wrapOffsets[index]))
    .join('');
  // `restoreOffset` is called with ascending offsets.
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
