import type { SqlValue } from '@/lib/services/sqlDriver';

import type { Transaction } from './database';

/** Column names mapped to values. The names are literals in our code, never user input. */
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
