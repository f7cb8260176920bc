import type { Database, SqlReader, Transaction } from '@/lib/database/database';
import { getPreference, setPreference } from '@/lib/database/preferences';
import type { Dependencies } from '@/lib/features/runtime/dependencies';

// `secure_delete` overwrites a deleted row, but not the copies that SQLite left in the unused part
// of a page when it moved that row earlier. Only VACUUM removes those.
const VACUUM_DUE_KEY = 'isVacuumDue';

// VACUUM rewrites the whole database, and blocks every read meanwhile.
const MAX_FOREGROUND_VACUUM_BYTE_COUNT = 32e6;

export async function getDatabaseByteCount(reader: SqlReader): Promise<number> {
  const [row] = await reader.query<{ byteCount: number }>(
    'SELECT page_count * page_size AS byteCount FROM pragma_page_count(), pragma_page_size()',
  );
  return row?.byteCount ?? 0;
}

/** Call it in the transaction that deletes content, so that a kill cannot skip the vacuum. */
export function markVacuumDue(transaction: Transaction): Promise<void> {
  return setPreference(transaction, VACUUM_DUE_KEY, 'true');
}

async function runDueVacuum(database: Database): Promise<void> {
  if ((await getPreference(database, VACUUM_DUE_KEY)) !== 'true') return;
  await database.vacuum();
  await database.runTransaction((transaction) =>
    setPreference(transaction, VACUUM_DUE_KEY, 'false'),
  );
  await database.truncateLog();
}

/** Runs a due vacuum now, unless the database is so large that it waits for `vacuumInBackground`. */
export async function vacuumIfSmall(database: Database): Promise<void> {
  if ((await getDatabaseByteCount(database)) <= MAX_FOREGROUND_VACUUM_BYTE_COUNT)
    await runDueVacuum(database);
}

/** Runs a due vacuum each time the app goes to the background. After a failure it stays due. */
export function vacuumInBackground({
  appLifecycle,
  database,
}: Dependencies<'appLifecycle' | 'database'>): void {
  appLifecycle.subscribe((state) => {
    if (state === 'background') runDueVacuum(database).catch(() => undefined);
  });
}
