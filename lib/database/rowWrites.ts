import type { SqlValue } from '@/lib/services/sqlDriver';

import type { Transaction } from './database';

/** Column names mapped to values. The names are literals in the source, never user input. */
export type ColumnValues = { id: string } & Record<string, SqlValue>;

export async function insertRow(
  transaction: Transaction,
  table: string,
  columns: ColumnValues,
): Promise<void> {
  const names = Object.keys(columns);
  await transaction.run(
    `INSERT INTO ${table} (${names.join(', ')}) VALUES (${names.map(() => '?').join(', ')})`,
    Object.values(columns),
  );
}

export async function updateRow(
  transaction: Transaction,
  table: string,
  { id, ...columns }: ColumnValues,
): Promise<void> {
  const assignments = Object.keys(columns).map((name) => `${name} = ?`);
  await transaction.run(`UPDATE ${table} SET ${assignments.join(', ')} WHERE id = ?`, [
    ...Object.values(columns),
    id,
  ]);
}

/** Deletes the rows of `documentId` in `table`, except `keptRows`. */
export async function deleteRowsExcept(
  transaction: Transaction,
  table: 'pages' | 'codes',
  documentId: string,
  keptRows: readonly { id: string }[],
): Promise<void> {
  await transaction.run(
    `DELETE FROM ${table} WHERE document_id = ? AND id NOT IN (SELECT value FROM json_each(?))`,
    [documentId, JSON.stringify(keptRows.map(({ id }) => id))],
  );
}
