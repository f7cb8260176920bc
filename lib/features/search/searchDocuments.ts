import type { SqlReader } from '@/lib/database/database';
import { buildFilterCondition, type LibraryFilter } from '@/lib/features/library/libraryFilter';

import { parseQuery, type Phrase } from './parseQuery';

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
function buildMatchExpression(phrase: Phrase): string {
  return `"${phrase.join(' ').replaceAll('"', '""')}"*`;
}

/**
 * Finds the documents that hold every word of `query`, each in any field or page. Documents with
 * more of the words in their title come first, then the most recent ones.
 */
export async function searchDocuments(
  reader: SqlReader,
  { query, filter }: { query: string; filter: LibraryFilter },
  { offset, limit }: RowRange,
): Promise<DocumentIdPage> {
  const expressions = parseQuery(query).map(buildMatchExpression);
  if (expressions.length === 0) return { documentIds: [], totalCount: 0 };

  const condition = buildFilterCondition(filter);
  // The high bits of a `search_text` rowid are the document's row_id. The unary plus makes each word
  // after the first a membership test, so that the first word alone drives the lookups.
  const textTests = expressions.map(() => 'row_id IN (SELECT rowid >> 32 FROM search_text(?))');
  const titleTests = expressions.map(() => '(row_id IN (SELECT rowid FROM search_titles(?)))');
  const rows = await reader.query<{ id: string; totalCount: number }>(
    `WITH matches AS MATERIALIZED (
       SELECT id, row_id, created_at FROM documents NOT INDEXED
       WHERE ${textTests.join(' AND +')} AND ${condition.sql})
     SELECT id, (SELECT count(*) FROM matches) AS totalCount FROM matches
     ORDER BY ${titleTests.join(' + ')} DESC, created_at DESC, row_id DESC
     LIMIT ? OFFSET ?`,
    [...expressions, ...condition.parameters, ...expressions, limit, offset],
  );
  return { documentIds: rows.map((row) => row.id), totalCount: rows[0]?.totalCount ?? 0 };
}
