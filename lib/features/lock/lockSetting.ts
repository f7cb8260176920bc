import type { SqlReader } from '@/lib/database/database';
import { getPreference, setPreference } from '@/lib/database/preferences';
import type { Dependencies } from '@/lib/foundation/dependencies';

// Stored in SQLite, because iOS backups exclude async-storage: a restored device would otherwise
// have the documents without the lock.
const LOCK_PREFERENCE_KEY = 'appLockEnabled';

export async function isLockEnabled(reader: SqlReader): Promise<boolean> {
  return (await getPreference(reader, LOCK_PREFERENCE_KEY)) === 'true';
}

export async function storeLockEnabled(
  { database }: Dependencies<'database'>,
  isEnabled: boolean,
): Promise<void> {
  await database.runTransaction((transaction) =>
    setPreference(transaction, LOCK_PREFERENCE_KEY, String(isEnabled)),
  );
}
