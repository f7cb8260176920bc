import { throwIfCancelled } from '@/lib/foundation/errors/cancellation';
import type { Dependencies } from '@/lib/foundation/dependencies';
import { yieldToEventLoop } from '@/lib/foundation/async/yieldToEventLoop';
import { findMatches, findPhraseMatches } from '@/lib/features/search/findMatches';
import type { TextRange } from '@/lib/features/search/tokens';

import type { PageText } from './pageText';

const CHARACTER_COUNT_PER_YIELD = 20_000;

export interface FindQuery {
  text: string;
  /** `phrase` matches the words next to each other. `words` matches each, as the Library does. */
  mode: 'phrase' | 'words';
}

export interface PageMatch extends TextRange {
  pageIndex: number;
}

export interface FindResult {
  /** In reading order. */
  matches: PageMatch[];
  /** By page index. A page's entry keeps its identity while the page and the query are unchanged. */
  pageRanges: TextRange[][];
}

// While a long document is being recognized, only the page that changed is searched again.
const lastSearches = new WeakMap<PageText, { query: FindQuery; ranges: TextRange[] }>();

function findRanges(pageText: string, { text, mode }: FindQuery): TextRange[] {
  if (mode === 'words') return findMatches(pageText, text);
  return findPhraseMatches(pageText, text);
}

/** Ignores case and accents. Rejects with `CancellationError` if `signal` aborts. */
export async function findInPages(
  { clock }: Dependencies<'clock'>,
  pages: readonly PageText[],
  query: FindQuery,
  signal: AbortSignal,
): Promise<FindResult> {
  const pageRanges: TextRange[][] = [];
  let characterCountSinceYield = 0;

  for (const page of pages) {
    if (characterCountSinceYield >= CHARACTER_COUNT_PER_YIELD) {
      await yieldToEventLoop(clock);
      throwIfCancelled(signal);
      characterCountSinceYield = 0;
    }
    let search = lastSearches.get(page);
    if (search?.query !== query) {
      search = { query, ranges: findRanges(page.text, query) };
      lastSearches.set(page, search);
      characterCountSinceYield += page.text.length;
    }
    pageRanges.push(search.ranges);
  }

  const matches = pageRanges.flatMap((ranges, pageIndex) =>
    ranges.map((range) => ({ ...range, pageIndex })),
  );
  return { matches, pageRanges };
}
