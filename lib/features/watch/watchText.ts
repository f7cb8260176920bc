import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { commonStrings } from '@/lib/i18n/strings';

/** In Unicode code points, which is also what SQLite's `length` counts. */
export const MAX_TEXT_LENGTH = 20_000;

export const PAGE_SEPARATOR = '\n\n';

/**
 * Returns the pages whose text an item holds: the selected ones, or all if none is selected.
 * `pages` has every page, in order. Each page gets a `heading`, unless it is the document's only
 * one.
 */
export function listTextPages<Page extends { id: string }>(
  pages: readonly Page[],
  selectedPageIds: readonly string[],
): (Page & { heading: string })[] {
  const selectedIds = new Set(selectedPageIds);
  return pages
    .map((page, index) => ({
      ...page,
      heading: pages.length > 1 ? `${commonStrings.formatPageNumber(index + 1)}\n` : '',
    }))
    .filter((page) => selectedIds.size === 0 || selectedIds.has(page.id));
}

/** Truncates `text` to `maxLength` code points, at a grapheme boundary. */
function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  let codePointCount = 0;
  let endIndex = 0;
  for (const grapheme of splitGraphemes(text)) {
    codePointCount += [...grapheme].length;
    if (codePointCount > maxLength) break;
    endIndex += grapheme.length;
  }
  return text.slice(0, endIndex);
}

/**
 * Truncates the later of `texts`, so that all of them, joined by blank lines, fit
 * `MAX_TEXT_LENGTH`.
 */
export function truncateTexts(texts: readonly string[]): string[] {
  let remainingLength = MAX_TEXT_LENGTH;
  return texts.map((text) => {
    const truncatedText = truncateText(text, remainingLength);
    if (truncatedText !== '')
      remainingLength -= Array.from(truncatedText).length + PAGE_SEPARATOR.length;
    return truncatedText;
  });
}

/** Joins those of `pages` that have `text`, each after its `heading`. */
export function composeWatchText(pages: readonly { heading: string; text: string }[]): string {
  return pages
    .filter((page) => page.text !== '')
    .map((page) => page.heading + page.text)
    .join(PAGE_SEPARATOR);
}
