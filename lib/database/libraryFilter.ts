import type { SqlReader } from '@/lib/database/database';
import type { SqlValue } from '@/lib/services/sqlDriver';

export type LibraryFilter =
  { kind: 'all' | 'favorites' | 'uncategorized' } | { kind: 'category'; categoryId: string };

export const ALL_DOCUMENTS: LibraryFilter = { kind: 'all' };

export interface SqlFragment {
  sql: string;
  parameters: SqlValue[];
}

/** Returns the filter's key in `document_counts`. */
export function getFilterKey(filter: LibraryFilter): string {
  return filter.kind === 'category' ? filter.categoryId : filter.kind;
}

/** Returns the condition on `documents` that selects the filter's rows, none of them deleted. */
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
  }
}

export async function getDocumentCount(
  reader: SqlReader,
  filter: LibraryFilter = ALL_DOCUMENTS,
): Promise<number> {
  const [row] = await reader.query<{ documentCount: number }>(
    'SELECT document_count AS documentCount FROM document_counts WHERE filter_key = ?',
    [getFilterKey(filter)],
  );
  return row?.documentCount ?? 0;
}
