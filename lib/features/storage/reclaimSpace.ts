import { tryTruncateLog } from '@/lib/database/database';
import type { Dependencies } from '@/lib/features/runtime/dependencies';

import { DERIVED_DIRECTORY, EXPORTS_DIRECTORY } from './directories';

/** Deletes what the app can rebuild, which makes room for a transaction on a full phone. */
export async function reclaimSpace({
  database,
  fileStore,
}: Dependencies<'database' | 'fileStore'>): Promise<void> {
  await Promise.allSettled([
    fileStore.delete(EXPORTS_DIRECTORY),
    fileStore.delete(DERIVED_DIRECTORY),
  ]);
  // A checkpoint can grow the database, so it comes after the deletions.
  await tryTruncateLog(database);
}
