import type { SqlValue } from '@/lib/services/sqlDriver';

import type { SqlReader } from './database';

// A driver converts each cell of a result by itself, which costs more than parsing it from JSON.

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

/** `reader.query` for a result of hundreds of cells, none of them a blob or a fraction. */
export function queryAsJson<Row>(
  reader: SqlReader,
  columnNames: readonly (keyof Row & string)[],
  sql: string,
  parameters?: readonly SqlValue[],
): Promise<Row[]> {
  const pairs = columnNames.map((name) => `'${name}', "${name}"`);
  return queryValues<Row>(reader, `json_object(${pairs.join(', ')})`, sql, parameters);
}
