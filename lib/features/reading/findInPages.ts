import { listPageLines } from '@/lib/features/pages/pageRows';
import {
  findMatches,
  findPhraseMatches,
  findSimilarMatches,
} from '@/lib/features/search/findMatches';
import { mergeRanges } from '@/lib/features/search/phraseMatches';
import type { TextRange } from '@/lib/features/search/tokens';
import { yieldToEventLoop } from '@/lib/foundation/async/yieldToEventLoop';
import type { Dependencies } from '@/lib/foundation/dependencies';
import { throwIfCancelled } from '@/lib/foundation/errors/cancellation';

import { findAlternateRanges, locateLines } from './lineRanges';
import type { PageText } from './pageText';
import { listOverlappingRanges } from './sortedRanges';

const CHARACTER_COUNT_PER_YIELD = 20_000;

const MATCHERS = { phrase: findPhraseMatches, words: findMatches, similar: findSimilarMatches };

type FindDependencies = Dependencies<'clock' | 'database'>;

export interface FindQuery {
  text: string;
  /**
   * `phrase` matches consecutive words. `words` matches each word, as the Library's search does,
   * and `similar` also matches similar words.
   */
  mode: keyof typeof MATCHERS;
}

export interface PageMatch extends TextRange {
  pageIndex: number;
}

export interface FindResult {
  /** In reading order. */
  matches: PageMatch[];
  /** By page index. A page's entry keeps its identity while the page and the query are unchanged. */
  pageRanges: TextRange[][];
  /** True if a phrase has no match, and `matches` holds the similar words instead. */
  isApproximate: boolean;
}

interface PageSearch {
  queryText: string;
  ranges: Partial<Record<FindQuery['mode'], TextRange[]>>;
}

// While a long document is being recognized, only the page that changed is searched again.
const lastSearches = new WeakMap<PageText, PageSearch>();

async function findInPage(
  { database }: FindDependencies,
  page: PageText,
  { text, mode }: FindQuery,
): Promise<TextRange[]> {
  const findRanges = (pageText: string): TextRange[] => MATCHERS[mode](pageText, text);
  const ranges = findRanges(page.text);
  if (page.alternateText === '' || findRanges(page.alternateText).length === 0) return ranges;

  const lines = locateLines(page.text, await listPageLines(database, page.pageId));
  const addedRanges = findAlternateRanges(lines, findRanges).filter(
    (range) => listOverlappingRanges(ranges, range).length === 0,
  );
  return mergeRanges([...ranges, ...addedRanges]);
}

async function listPageRanges(
  dependencies: FindDependencies,
  pages: readonly PageText[],
  query: FindQuery,
  signal: AbortSignal,
): Promise<TextRange[][]> {
  const pageRanges: TextRange[][] = [];
  let characterCountSinceYield = 0;

  for (const page of pages) {
    if (characterCountSinceYield >= CHARACTER_COUNT_PER_YIELD) {
      await yieldToEventLoop(dependencies.clock);
      characterCountSinceYield = 0;
    }
    throwIfCancelled(signal);
    let search = lastSearches.get(page);
    if (search?.queryText !== query.text) {
      search = { queryText: query.text, ranges: {} };
      lastSearches.set(page, search);
    }
    let ranges = search.ranges[query.mode];
    if (!ranges) {
      ranges = await findInPage(dependencies, page, query);
      search.ranges[query.mode] = ranges;
      characterCountSinceYield += page.text.length + page.alternateText.length;
    }
    pageRanges.push(ranges);
  }
  return pageRanges;
}

/** True if `matchedPages` contain every word of `queryText`, which the Library also requires. */
function hasEveryWord(matchedPages: readonly PageText[], queryText: string): boolean {
  const words = queryText.match(/\S*[\p{L}\p{N}]\S*/gu) ?? [];
  return words.every((word) =>
    matchedPages.some(
      (page) => findSimilarMatches(`${page.text}\n${page.alternateText}`, word).length > 0,
    ),
  );
}

function createResult(pageRanges: TextRange[][], isApproximate: boolean): FindResult {
  const matches = pageRanges.flatMap((ranges, pageIndex) =>
    ranges.map((range) => ({ ...range, pageIndex })),
  );
  return { matches, pageRanges, isApproximate };
}

/**
 * Searches the text and alternate text of `pages` for `query`. Rejects with `CancellationError` if
 * `signal` aborts.
 */
export async function findInPages(
  dependencies: FindDependencies,
  pages: readonly PageText[],
  query: FindQuery,
  signal: AbortSignal,
): Promise<FindResult> {
  const result = createResult(await listPageRanges(dependencies, pages, query, signal), false);
  if (result.matches.length > 0 || query.mode !== 'phrase') return result;

  const similarQuery: FindQuery = { text: query.text, mode: 'similar' };
  const similarRanges = await listPageRanges(dependencies, pages, similarQuery, signal);
  const matchedPages = pages.filter((_page, index) => similarRanges[index]?.length);
  const isApproximate = matchedPages.length > 0 && hasEveryWord(matchedPages, query.text);
  return isApproximate ? createResult(similarRanges, true) : result;
}
