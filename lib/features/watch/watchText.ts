import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { joinWrappedLines } from '@/lib/foundation/text/joinWrappedLines';
import { commonStrings } from '@/lib/i18n/common';

/** In Unicode code points, which is also what SQLite's `length` counts. */
export const MAX_TEXT_LENGTH = 20_000;

export const PAGE_SEPARATOR = '\n\n';

/**
 * Returns the pages whose text an item holds: the selected ones, or all if none is selected. `pages`
 * is the whole document, in order. Each page gets a `heading`, unless it is the document's only one.
 */
export function listTextPages<Page extends { id: string }>(
  pages: readonly Page[],
  selectedPageIds: readonly string[],
): (Page & { heading: string })[] {
  const selectedIds = new Set(selectedPageIds);
  return pages
    .map((page, index) => ({
      ...page,
      heading: pages.length > 1 ? `${commonStrings.pageNumber(index + 1)}\n` : '',
    }))
    .filter((page) => selectedIds.size === 0 || selectedIds.has(page.id));
}

/** Cuts `text` to `MAX_TEXT_LENGTH`, between two characters as the reader sees them. */
function capText(text: string): string {
  if (text.length <= MAX_TEXT_LENGTH) return text;
  let codePointCount = 0;
  let endIndex = 0;
  for (const grapheme of splitGraphemes(text)) {
    codePointCount += [...grapheme].length;
    if (codePointCount > MAX_TEXT_LENGTH) break;
    endIndex += grapheme.length;
  }
  return text.slice(0, endIndex);
}

/** Joins the pages that have text, each under its heading. */
export function composeWatchText(pages: readonly { heading: string; text: string }[]): string {
  return capText(
    pages
      .filter((page) => page.text !== '')
      .map((page) => page.heading + joinWrappedLines(page.text))
      .join(PAGE_SEPARATOR),
  );
}
