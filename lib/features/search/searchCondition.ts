import { buildFilterCondition, type LibraryFilter } from '@/lib/database/libraryFilter';
import { joinFragments, type SqlFragment } from '@/lib/database/sqlFragment';

import type { Phrase, QueryWord } from './parseQuery';
import { listDatePatterns, type DatePattern } from './queryDates';

/** Quotes `values`, which makes every character literal, FTS5's operators included. */
function quotePhrase({ values, isPrefix }: Phrase): string {
  return `"${values.join(' ').replaceAll('"', '""')}"${isPrefix ? '*' : ''}`;
}

export function buildMatchExpression(word: QueryWord): string {
  return word.map(quotePhrase).join(' OR ');
}

/**
 * Returns the condition that the tokens in `columnName` contain `word`. They are space-separated,
 * so a phrase is a substring. For a few rows, this costs less than reading the word's postings.
 */
export function buildTokenCondition(columnName: string, word: QueryWord): SqlFragment {
  return {
    sql: `(${word.map(() => `instr(' ' || ${columnName} || ' ', ?)`).join(' OR ')})`,
    parameters: word.map(({ values, isPrefix }) => ` ${values.join(' ')}${isPrefix ? '' : ' '}`),
  };
}

/** Selects each document whose category matches `word`, or whose date matches `datePatterns`. */
function selectByCategoryOrDate(
  word: QueryWord,
  datePatterns: readonly DatePattern[],
): SqlFragment {
  const { sql, parameters } = buildTokenCondition('search_tokens', word);
  const sources = [
    `SELECT row_id FROM categories CROSS JOIN documents ON category_id = categories.id WHERE ${sql}`,
    ...datePatterns.map(
      () => 'SELECT row_id FROM documents WHERE deleted_at IS NULL AND document_date GLOB ?',
    ),
  ];
  return { sql: sources.join(' UNION ALL '), parameters: [...parameters, ...datePatterns] };
}

/** Selects the FTS5 matches of `word`, and `otherRows`. `rowid >> 32` is the document's row_id. */
function buildIndexCondition(word: QueryWord, otherRows: SqlFragment): SqlFragment {
  return {
    // The unary plus makes SQLite scan the filter's index in order, which is faster than looking up
    // and sorting the matches.
    sql: `+row_id IN (SELECT rowid >> 32 FROM search_text(?) UNION ALL ${otherRows.sql})`,
    parameters: [buildMatchExpression(word), ...otherRows.parameters],
  };
}

/** Equivalent to `buildIndexCondition`, but searches each candidate's stored tokens for `word`. */
function buildScanCondition(word: QueryWord, otherRows: SqlFragment): SqlFragment {
  const { sql, parameters } = buildTokenCondition('tokens', word);
  return {
    sql: `(+row_id IN (${otherRows.sql}) OR EXISTS (SELECT 1 FROM search_text
      WHERE rowid >= row_id << 32 AND rowid < (row_id + 1) << 32 AND ${sql}))`,
    parameters: [...otherRows.parameters, ...parameters],
  };
}

/**
 * Lists the condition on a document's `row_id` for each of `words`. `scannedWords` changes only the
 * speed: their conditions come last, and read the tokens of the documents that pass the others.
 */
export function listWordConditions(
  words: readonly QueryWord[],
  scannedWords: readonly QueryWord[] = [],
): SqlFragment[] {
  const datePatterns = listDatePatterns(words);
  const indexConditions: SqlFragment[] = [];
  const scanConditions: SqlFragment[] = [];
  for (const [index, word] of words.entries()) {
    const otherRows = selectByCategoryOrDate(word, datePatterns[index] ?? []);
    if (scannedWords.includes(word)) scanConditions.push(buildScanCondition(word, otherRows));
    else indexConditions.push(buildIndexCondition(word, otherRows));
  }
  return indexConditions.concat(scanConditions);
}

/** Returns the condition on `documents` that selects the rows of `filter` that match all `words`. */
export function buildSearchCondition(
  words: readonly QueryWord[],
  filter: LibraryFilter,
): SqlFragment {
  return joinFragments([buildFilterCondition(filter), ...listWordConditions(words)], ' AND ');
}
