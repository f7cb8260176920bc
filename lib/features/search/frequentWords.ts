import type { SqlReader } from '@/lib/database/database';
import { queryValues } from '@/lib/database/queryAsJson';
import { joinFragments } from '@/lib/database/sqlFragment';

import type { QueryWord } from './parseQuery';
import { buildTokenCondition } from './searchCondition';

const SAMPLE_PAGE_COUNT = 24;
const MIN_FREQUENT_PAGE_COUNT = 6;
// A word on fewer of the sampled pages leaves few documents to scan.
const MIN_COMMON_PAGE_COUNT = 2;

/**
 * Lists the `words` that occur on at least `MIN_FREQUENT_PAGE_COUNT` of the sampled pages. Lists none
 * if no sampled page has all the common `words`, because a scan could then read every document.
 */
export async function listFrequentWords(
  reader: SqlReader,
  words: readonly QueryWord[],
): Promise<QueryWord[]> {
  const conditions = words.map((word) => buildTokenCondition('tokens', word));
  const { sql, parameters } = joinFragments(conditions, ', ');
  // Page ids are random, so ordering by id gives a random sample.
  const pageFlags = await queryValues<number[]>(
    reader,
    `json_array(${sql})`,
    `SELECT tokens FROM (SELECT row_id, document_id FROM pages ORDER BY id LIMIT ${SAMPLE_PAGE_COUNT}) AS sample
     CROSS JOIN documents ON documents.id = document_id
     CROSS JOIN search_text ON search_text.rowid = (documents.row_id << 32) + sample.row_id`,
    parameters,
  );
  const pageCounts = words.map((_word, index) => pageFlags.filter((flags) => flags[index]).length);
  const hasAllCommonWords = (flags: number[]): boolean =>
    pageCounts.every((pageCount, index) => flags[index] || pageCount < MIN_COMMON_PAGE_COUNT);
  if (!pageFlags.some(hasAllCommonWords)) return [];
  return words.filter((_word, index) => (pageCounts[index] ?? 0) >= MIN_FREQUENT_PAGE_COUNT);
}
