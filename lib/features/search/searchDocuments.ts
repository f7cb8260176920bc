import type { SqlReader } from '@/lib/database/database';
import {
  buildFilterCondition,
  type LibraryFilter,
  type SqlFragment,
} from '@/lib/database/libraryFilter';
import { queryIds } from '@/lib/database/queryIds';
import type { SqlValue } from '@/lib/services/sqlDriver';

import { parseQuery, type Phrase, type QueryWord } from './parseQuery';
import { listDatePatterns, type DatePattern } from './queryDates';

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
  /** The number of documents in all pages together. */
  totalCount: number;
}

/** Quoting makes every character literal, FTS5's operators included. */
function quotePhrase({ values, isPrefix }: Phrase): string {
  return `"${values.join(' ').replaceAll('"', '""')}"${isPrefix ? '*' : ''}`;
}

function buildMatchExpression(word: QueryWord): string {
  return word.map(quotePhrase).join(' OR ');
}

/** Reads the `row_id` column of `sql` as one JSON array: thousands of row objects cost far more. */
async function queryRowIds(
  reader: SqlReader,
  sql: string,
  parameters: readonly SqlValue[],
): Promise<number[]> {
  const [row] = await reader.query<{ json: string }>(
    `SELECT json_group_array(row_id) AS json FROM (${sql})`,
    parameters,
  );
  return JSON.parse(row?.json ?? '[]') as number[];
}

/** Returns the condition on `documents` that its text holds `word`, or its date has a pattern. */
function buildWordCondition(word: QueryWord, datePatterns: readonly DatePattern[]): SqlFragment {
  const sources = [
    // The high bits of a `search_text` rowid are the document's row_id.
    'SELECT rowid >> 32 FROM search_text(?)',
    ...datePatterns.map(
      () => 'SELECT row_id FROM documents WHERE deleted_at IS NULL AND document_date GLOB ?',
    ),
  ];
  return {
    // The unary plus makes SQLite walk the filter's index in order, which is faster than looking up
    // and sorting the matches.
    sql: `+row_id IN (${sources.join(' UNION ALL ')})`,
    parameters: [buildMatchExpression(word), ...datePatterns],
  };
}

/** Returns the condition on `documents` that selects the rows of `filter` that match all `words`. */
export function buildSearchCondition(
  words: readonly QueryWord[],
  filter: LibraryFilter,
): SqlFragment {
  const datePatterns = listDatePatterns(words);
  const conditions = [
    buildFilterCondition(filter),
    ...words.map((word, index) => buildWordCondition(word, datePatterns[index] ?? [])),
  ];
  return {
    sql: conditions.map(({ sql }) => sql).join(' AND '),
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}

/** Lists the filter's documents that match all `words`, the most recent first. */
export function listMatchingRowIds(
  reader: SqlReader,
  words: readonly QueryWord[],
  filter: LibraryFilter,
): Promise<number[]> {
  const { sql, parameters } = buildSearchCondition(words, filter);
  return queryRowIds(
    reader,
    `SELECT row_id FROM documents WHERE ${sql} ORDER BY created_at DESC, row_id DESC`,
    parameters,
  );
}

/** Moves the documents whose title matches the most `words` to the front, in a stable order. */
async function rankByTitle(
  reader: SqlReader,
  rowIds: readonly number[],
  words: readonly QueryWord[],
): Promise<number[]> {
  const expressions = words.map(buildMatchExpression);
  const titleQueries = expressions.map(() => 'SELECT rowid AS row_id FROM search_titles(?)');
  const matchCounts = new Map<number, number>();
  const getMatchCount = (rowId: number): number => matchCounts.get(rowId) ?? 0;
  for (const rowId of await queryRowIds(reader, titleQueries.join(' UNION ALL '), expressions)) {
    matchCounts.set(rowId, getMatchCount(rowId) + 1);
  }

  const titleRowIds = rowIds
    .filter((rowId) => matchCounts.has(rowId))
    .sort((first, second) => getMatchCount(second) - getMatchCount(first));
  return titleRowIds.concat(rowIds.filter((rowId) => !matchCounts.has(rowId)));
}

/** Ranks `rowIds`, which are the most recent first, and returns the ids of one page of them. */
export async function getRankedPage(
  reader: SqlReader,
  rowIds: readonly number[],
  words: readonly QueryWord[],
  { offset, limit }: RowRange,
): Promise<DocumentIdPage> {
  const rankedRowIds = await rankByTitle(reader, rowIds, words);
  const documentIds = await queryIds(
    reader,
    `SELECT documents.id FROM json_each(?) AS row_ids
     CROSS JOIN documents ON row_id = row_ids.value ORDER BY row_ids.key`,
    [JSON.stringify(rankedRowIds.slice(offset, offset + limit))],
  );
  return { documentIds, totalCount: rankedRowIds.length };
}

/**
 * Finds the documents that hold every word of `query`, each in any field, page or the date. Those
 * with more of the words in their title come first, then the most recent ones.
 */
export async function searchDocuments(
  reader: SqlReader,
  { query, filter }: SearchRequest,
  range: RowRange,
): Promise<DocumentIdPage> {
  const words = parseQuery(query);
  if (words.length === 0) return { documentIds: [], totalCount: 0 };
  return getRankedPage(reader, await listMatchingRowIds(reader, words, filter), words, range);
}
