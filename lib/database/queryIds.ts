import type { SqlValue } from '@/lib/services/sqlDriver';

import type { SqlReader } from './database';

/** Returns the `id` column of each row of `sql`. */
export async function queryIds(
  reader: SqlReader,
  sql: string,
  parameters?: readonly SqlValue[],
): Promise<string[]> {
  const rows = await reader.query<{ id: string }>(sql, parameters);
  return rows.map((row) => row.id);
}
