import type { SqlReader } from '@/lib/database/database';

/** Returns false if `documentIds` is empty. */
export async function areAllFavorites(
  reader: SqlReader,
  documentIds: readonly string[],
): Promise<boolean> {
  const rows = await reader.query(
    `SELECT 1 FROM documents
     WHERE id IN (SELECT value FROM json_each(?)) AND is_favorite = 0 LIMIT 1`,
    [JSON.stringify(documentIds)],
  );
  return documentIds.length > 0 && rows.length === 0;
}
