import type { Dependencies } from '@/lib/features/runtime/dependencies';

import { ALL_DIRECTORIES } from './directories';
import { getDatabaseByteCount } from './vacuum';

/** Returns the size of the app's files and its database. */
export async function getUsedByteCount({
  database,
  fileStore,
}: Dependencies<'database' | 'fileStore'>): Promise<number> {
  let byteCount = await getDatabaseByteCount(database);
  for (const directory of ALL_DIRECTORIES) byteCount += await fileStore.getByteCount(directory);
  return byteCount;
}
