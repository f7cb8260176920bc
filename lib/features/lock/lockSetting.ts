import type { SqlReader } from '@/lib/database/database';
import type { Dependencies } from '@/lib/features/runtime/dependencies';

// In SQLite rather than with the settings: iOS backups leave async-storage out, so a restored phone
// would have the documents without the lock.
const LOCK_PREFERENCE_KEY = 'appLockEnabled';

export async function isLockEnabled(reader: SqlReader): Promise<boolean> {
  const [row] = await reader.query<{ value: string }>(
    'SELECT value FROM preferences WHERE key = ?',
    [LOCK_PREFERENCE_KEY],
  );
  return row?.value === 'true';
}

export async function storeLockEnabled(
  { database }: Dependencies<'database'>,
  isEnabled: boolean,
): Promise<void> {
  await database.runTransaction((transaction) =>
    transaction.run('INSERT OR REPLACE INTO preferences (key, value) VALUES (?, ?)', [
      LOCK_PREFERENCE_KEY,
      String(isEnabled),
    ]),
  );
}
