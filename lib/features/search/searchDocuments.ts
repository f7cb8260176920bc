import type { SqlReader } from '@/lib/database/database';
import {
  buildFilterCondition,
  countDocuments,
  type LibraryFilter,
} from '@/lib/database/libraryFilter';
import { queryValues } from '@/lib/database/queryAsJson';
import { joinFragments } from '@/lib/database/sqlFragment';

import { listFrequentWords } from './frequentWords';
import { parseQuery, type QueryWord } from './parseQuery';
import { buildMatchExpression, buildSearchCondition, listWordConditions } from './searchCondition';

// Up to this many results, scanning documents for a frequent word costs less than its postings.
const MAX_SCANNED_RESULT_COUNT = 200;
const RECENT_FIRST = 'created_at DESC, row_id DESC';

export interface SearchRequest {
  query: string;
  filter: LibraryFilter;
}

export interface RowRange {
  offset: number;
  limit: number;
}

export interface DocumentIdPage {
  documentIds: string[];
  /** The number of results across all pages, or null if the remaining ones were not counted. */
  totalCount: number | null;
}

/**
 * Lists up to `maxCount` documents of `filter` that match all `words`, ordered by the number of
 * `words` in their title, then by creation time.
 */
export async function listRankedIds(
  reader: SqlReader,
  words: readonly QueryWord[],
  filter: LibraryFilter,
  maxCount = Number.MAX_SAFE_INTEGER,
): Promise<string[]> {
  // A single frequent word is usually in enough titles to fill the page.
  const canScan = words.length > 1 && maxCount <= MAX_SCANNED_RESULT_COUNT;
  const scannedWords = canScan ? await listFrequentWords(reader, words) : [];
  const filterCondition = buildFilterCondition(filter);
  const wordCondition = joinFragments(listWordConditions(words, scannedWords), ' AND ');
  const parameters = [...filterCondition.parameters, ...wordCondition.parameters, maxCount];

  // The inner LIMIT makes SQLite sort the title matches first, and test only as many as it needs.
  // SQLite evaluates a subquery on first use, so titles with every word avoid reading
  // `search_text`.
  const titleQueries = words.map(() => 'SELECT rowid AS row_id FROM search_titles(?)');
  const titleIds = await queryValues<string>(
    reader,
    'id',
    `SELECT id FROM (
       SELECT id, row_id, created_at, wordCount
       FROM (SELECT row_id, count(*) AS wordCount FROM (${titleQueries.join(' UNION ALL ')})
         GROUP BY row_id)
       CROSS JOIN documents USING (row_id)
       WHERE ${filterCondition.sql} ORDER BY wordCount DESC, ${RECENT_FIRST} LIMIT -1)
     WHERE CASE WHEN wordCount = ${words.length} THEN TRUE WHEN ${wordCondition.sql} THEN TRUE END
     ORDER BY wordCount DESC, ${RECENT_FIRST} LIMIT ?`,
    [...words.map(buildMatchExpression), ...parameters],
  );
  if (titleIds.length === maxCount) return titleIds;

  const recentIds = await queryValues<string>(
    reader,
    'id',
    `SELECT id FROM documents WHERE ${filterCondition.sql} AND ${wordCondition.sql}
     ORDER BY ${RECENT_FIRST} LIMIT ?`,
    parameters,
  );
  return [...new Set(titleIds.concat(recentIds))].slice(0, maxCount);
}

/** Returns `limit` ranked ids from `offset`. Only the last page has a `totalCount`. */
export async function getRankedPage(
  reader: SqlReader,
  words: readonly QueryWord[],
  filter: LibraryFilter,
  { offset, limit }: RowRange,
): Promise<DocumentIdPage> {
  const end = offset + limit;
  const ids = words.length > 0 ? await listRankedIds(reader, words, filter, end + 1) : [];
  return { documentIds: ids.slice(offset, end), totalCount: ids.length > end ? null : ids.length };
}

/** Finds the documents that match every word of `query`, each in any field, page or the date. */
export function searchDocuments(
  reader: SqlReader,
  { query, filter }: SearchRequest,
  range: RowRange,
): Promise<DocumentIdPage> {
  return getRankedPage(reader, parseQuery(query), filter, range);
}

/** Counts the results of `searchDocuments`. `query` must have at least one word. */
export function countResults(reader: SqlReader, { query, filter }: SearchRequest): Promise<number> {
  return countDocuments(reader, buildSearchCondition(parseQuery(query), filter));
}
