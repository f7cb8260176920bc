import type { Database, SqlReader, Transaction } from '@/lib/database/database';
import type { ShouldContinue } from '@/lib/foundation/async/backgroundLoop';

import { listSimilarPatterns } from './similarWords';

const MIN_WORD_LENGTH = 3;
const MAX_WORD_LENGTH = 64;
const MAX_SIMILAR_WORD_COUNT = 100;
// Each batch is one statement, so a concurrent search waits for at most one batch.
export const SCAN_BATCH_WORD_COUNT = 10_000;
export const PRUNE_BATCH_WORD_COUNT = 1000;
// U+10FFFF is in no word, and sorts after every other character.
const LAST_CHARACTER = '\u{10ffff}';

/** The words from `start` up to, and excluding, `end`. */
interface WordRange {
  start: string;
  end: string;
}

/** Adds the words among `valueLists` to `search_words`, the vocabulary for similar matches. */
export async function addWords(
  transaction: Transaction,
  valueLists: readonly string[][],
): Promise<void> {
  const words = new Set<string>();
  for (const values of valueLists) {
    for (const value of values) {
      if (value.length >= MIN_WORD_LENGTH && value.length <= MAX_WORD_LENGTH) words.add(value);
    }
  }
  if (words.size === 0) return;
  await transaction.run('INSERT OR IGNORE INTO search_words SELECT value FROM json_each(?)', [
    JSON.stringify([...words]),
  ]);
}

/** Returns the range of `wordCount` words from `start`. The last one ends at `LAST_CHARACTER`. */
async function getWordRange(
  reader: SqlReader,
  start: string,
  wordCount: number,
): Promise<WordRange> {
  const [row] = await reader.query<{ word: string }>(
    'SELECT word FROM search_words WHERE word >= ? ORDER BY word LIMIT 1 OFFSET ?',
    [start, wordCount],
  );
  return { start, end: row?.word ?? LAST_CHARACTER };
}

async function listSimilarWordsInRange(
  reader: SqlReader,
  value: string,
  { start, end }: WordRange,
): Promise<string[]> {
  // A pattern's literal prefix, `head`, narrows the range that it scans.
  const patterns = listSimilarPatterns(value).map((glob) => ({
    glob,
    head: glob.split(/[*?[]/)[0],
  }));
  const rows = await reader.query<{ word: string }>(
    `WITH patterns AS MATERIALIZED (
       SELECT value ->> 'glob' AS glob, max(value ->> 'head', ?3) AS rangeStart,
         min((value ->> 'head') || ?5, ?4) AS rangeEnd
       FROM json_each(?1))
     SELECT DISTINCT word FROM patterns CROSS JOIN search_words
     WHERE word >= rangeStart AND word < rangeEnd AND word GLOB patterns.glob
       AND instr(word, ?2) <> 1
     ORDER BY length(word), word LIMIT ${MAX_SIMILAR_WORD_COUNT}`,
    [JSON.stringify(patterns), value, start, end, LAST_CHARACTER],
  );
  return rows.map(({ word }) => word);
}

/** Lists the shortest indexed words that are similar to the token `value` and do not start with it. */
export async function listSimilarWords(reader: SqlReader, value: string): Promise<string[]> {
  if (listSimilarPatterns(value).length === 0) return [];
  const words: string[] = [];
  let start = '';
  while (start !== LAST_CHARACTER) {
    const range = await getWordRange(reader, start, SCAN_BATCH_WORD_COUNT);
    words.push(...(await listSimilarWordsInRange(reader, value, range)));
    start = range.end;
  }
  return words
    .sort((first, second) => first.length - second.length)
    .slice(0, MAX_SIMILAR_WORD_COUNT);
}

/**
 * Deletes the words that occur in no category and no row of `search_text`. Resolves to false if
 * `shouldContinue` interrupts it.
 */
export async function deleteUnusedWords(
  database: Database,
  shouldContinue: ShouldContinue,
): Promise<boolean> {
  let start = '';
  while (start !== LAST_CHARACTER) {
    if (start !== '' && !(await shouldContinue())) return false;
    const { end } = await getWordRange(database, start, PRUNE_BATCH_WORD_COUNT);
    await database.runTransaction((transaction) =>
      transaction.run(
        `DELETE FROM search_words WHERE word >= ? AND word < ?
           AND NOT EXISTS (SELECT 1 FROM search_text('"' || replace(word, '"', '""') || '"'))
           AND NOT EXISTS (SELECT 1 FROM categories
             WHERE instr(' ' || search_tokens || ' ', ' ' || word || ' '))`,
        [start, end],
      ),
    );
    start = end;
  }
  return true;
}
