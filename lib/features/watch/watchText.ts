import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { joinWrappedLines } from '@/lib/foundation/text/joinWrappedLines';

/** In Unicode code points, which is also what SQLite's `length` counts. */
export const MAX_TEXT_LENGTH = 20_000;

export const PAGE_SEPARATOR = '\n\n';

interface SelectablePageText {
  text: string;
  isSelected: boolean;
}

function joinPages(pages: readonly SelectablePageText[]): string {
  return pages
    .map((page) => joinWrappedLines(page.text))
    .filter((text) => text !== '')
    .join(PAGE_SEPARATOR);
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

/** Returns the document's text in page order or, over the cap, with the selected pages first. */
export function composeWatchText(pages: readonly SelectablePageText[]): string {
  const text = joinPages(pages);
  if (capText(text) === text) return text;
  const selectedPages = pages.filter((page) => page.isSelected);
  const otherPages = pages.filter((page) => !page.isSelected);
  return capText(joinPages([...selectedPages, ...otherPages]));
}
