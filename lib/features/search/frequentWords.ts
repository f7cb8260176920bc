import type { SqlReader } from '@/lib/database/database';
import { queryValues } from '@/lib/database/queryAsJson';
import { joinFragments } from '@/lib/database/sqlFragment';

import type { QueryWord } from './parseQuery';
import { buildTokenCondition } from './searchCondition';

const SAMPLE_PAGE_COUNT = 24;
const MIN_MATCHING_PAGE_COUNT = 6;

/** Lists the `words` that at least about a quarter of the library's pages hold. */
export async function listFrequentWords(
  reader: SqlReader,
  words: readonly QueryWord[],
): Promise<QueryWord[]> {
  const conditions = words.map((word) => buildTokenCondition('tokens', word));
  const { sql, parameters } = joinFragments(conditions, ', ');
  // Page ids are random, so the first ones are a sample.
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
