import type { SqlReader } from '@/lib/database/database';

import { parseQuery, type QueryWord } from './parseQuery';
import {
  listRankedIds,
  type DocumentIdPage,
  type RowRange,
  type SearchRequest,
} from './searchDocuments';
import { createWordPhrase, getSingleValue } from './similarWords';
import { listSimilarWords } from './vocabulary';

export interface SimilarDocumentIdPage extends DocumentIdPage {
  totalCount: number;
  /** The query's words, each with the library's similar words as further phrases. */
  words: QueryWord[];
}

async function addSimilarPhrases(reader: SqlReader, word: QueryWord): Promise<QueryWord> {
  const value = getSingleValue(word);
  const similarWords = value === null ? [] : await listSimilarWords(reader, value);
  return [...word, ...similarWords.map(createWordPhrase)];
}

/**
 * Finds the documents that match each word of `query` or a similar word, in the order of
 * `searchDocuments` and excluding its results. Every statement is short, so other reads interleave.
 */
export async function searchSimilarDocuments(
  reader: SqlReader,
  { query, filter }: SearchRequest,
  { offset, limit }: RowRange,
): Promise<SimilarDocumentIdPage> {
  const exactWords = parseQuery(query);
  /** The query's words, each with the library's similar words as additional phrases. */
  const words: QueryWord[] = [];
  for (const word of exactWords) words.push(await addSimilarPhrases(reader, word));
  if (words.flat().length === exactWords.flat().length) {
    return { documentIds: [], totalCount: 0, words };
  }

  const exactIds = new Set(await listRankedIds(reader, exactWords, filter));
  const ids = (await listRankedIds(reader, words, filter)).filter((id) => !exactIds.has(id));
  return { documentIds: ids.slice(offset, offset + limit), totalCount: ids.length, words };
}
