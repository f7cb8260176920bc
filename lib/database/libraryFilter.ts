import type { SqlReader } from '@/lib/database/database';
import type { SqlFragment } from '@/lib/database/sqlFragment';

export type LibraryFilter =
  | { kind: 'all' | 'favorites' | 'uncategorized' }
  | { kind: 'category'; categoryId: string }
  /** The range of the expiry, with both ends included, as `YYYY-MM-DD`. */
  | { kind: 'expiring'; firstDate: string; lastDate: string };

export const ALL_DOCUMENTS: LibraryFilter = { kind: 'all' };

/** Returns the key of `filter`, which identifies its chip and its row in `document_counts`. */
export function getFilterKey(filter: LibraryFilter): string {
  return filter.kind === 'category' ? filter.categoryId : filter.kind;
}

/** Returns the condition on `documents` that selects the non-deleted rows matching `filter`. */
export function buildFilterCondition(filter: LibraryFilter): SqlFragment {
  switch (filter.kind) {
    case 'all':
      return { sql: 'deleted_at IS NULL', parameters: [] };
    case 'favorites':
      return { sql: 'deleted_at IS NULL AND is_favorite = 1', parameters: [] };
    case 'uncategorized':
      return { sql: 'deleted_at IS NULL AND category_id IS NULL', parameters: [] };
    case 'category':
      return { sql: 'deleted_at IS NULL AND category_id = ?', parameters: [filter.categoryId] };
    case 'expiring':
      // Without the subquery, SQLite scans the entire index of the sort order to avoid sorting a
      // few rows.
      return {
        sql: `row_id IN (SELECT row_id FROM documents
          WHERE deleted_at IS NULL AND expiry_date BETWEEN ? AND ?)`,
        parameters: [filter.firstDate, filter.lastDate],
      };
  }
}

/** Counts the rows of `documents` that meet `condition`. The cost is linear in the result. */
export async function countDocuments(reader: SqlReader, condition: SqlFragment): Promise<number> {
  const [row] = await reader.query<{ documentCount: number }>(
    `SELECT count(*) AS documentCount FROM documents WHERE ${condition.sql}`,
    condition.parameters,
  );
  return row?.documentCount ?? 0;
}

export async function getDocumentCount(
  reader: SqlReader,
  filter: LibraryFilter = ALL_DOCUMENTS,
): Promise<number> {
  // This count depends on the current date, so `document_counts` has no row for it.
  if (filter.kind === 'expiring') return countDocuments(reader, buildFilterCondition(filter));
  const [row] = await reader.query<{ documentCount: number }>(
    'SELECT document_count AS documentCount FROM document_counts WHERE filter_key = ?',
    [getFilterKey(filter)],
  );
  return row?.documentCount ?? 0;
}
