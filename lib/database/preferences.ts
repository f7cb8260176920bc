import type { SqlReader, Transaction } from './database';

export async function getPreference(reader: SqlReader, key: string): Promise<string | null> {
  const [row] = await reader.query<{ value: string }>(
    'SELECT value FROM preferences WHERE key = ?',
    [key],
  );
  return row?.value ?? null;
}

export async function setPreference(
  transaction: Transaction,
  key: string,
  value: string,
): Promise<void> {
  await transaction.run('INSERT OR REPLACE INTO preferences (key, value) VALUES (?, ?)', [
    key,
    value,
  ]);
}
