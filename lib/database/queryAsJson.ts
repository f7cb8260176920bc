import type { SqlValue } from '@/lib/services/sqlDriver';

import type { SqlReader } from './database';

// A driver converts a result cell by cell, which is slower than parsing one JSON value.

/** Returns the SQL expression `valueSql` for each row of `sql`, in order. */
export async function queryValues<Value>(
  reader: SqlReader,
  valueSql: string,
  sql: string,
  parameters?: readonly SqlValue[],
): Promise<Value[]> {
  const [row] = await reader.query<{ json: string }>(
    `SELECT json_group_array(${valueSql}) AS json FROM (${sql})`,
    parameters,
  );
  return JSON.parse(row?.json ?? '[]') as Value[];
}

/**
 * Returns the `columnNames` of each row of `sql`. It is faster than `reader.query` for hundreds of
 * cells, and supports neither blobs nor floating-point values.
 */
export function queryAsJson<Row>(
  reader: SqlReader,
  columnNames: readonly (keyof Row & string)[],
  sql: string,
  parameters?: readonly SqlValue[],
): Promise<Row[]> {
  const pairs = columnNames.map((name) => `'${name}', "${name}"`);
  return queryValues<Row>(reader, `json_object(${pairs.join(', ')})`, sql, parameters);
}
