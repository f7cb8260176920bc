import type { SqlReader } from '@/lib/database/database';
import { queryValues } from '@/lib/database/queryAsJson';
import { joinFragments } from '@/lib/database/sqlFragment';

import type { QueryWord } from './parseQuery';
import { buildTokenCondition } from './searchCondition';

const SAMPLE_PAGE_COUNT = 24;
const MIN_MATCHING_PAGE_COUNT = 6;

/** Lists the `words` that occur on at least `MIN_MATCHING_PAGE_COUNT` of the sampled pages. */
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
  return words.filter(
    (_word, index) => pageFlags.filter((flags) => flags[index]).length >= MIN_MATCHING_PAGE_COUNT,
  );
}
