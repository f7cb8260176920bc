import type { Dependencies } from '@/lib/features/runtime/dependencies';

import { ALL_DIRECTORIES } from './directories';

/** Returns the size of the app's files and its database. */
export async function getUsedByteCount({
  database,
  fileStore,
}: Dependencies<'database' | 'fileStore'>): Promise<number> {
  const [row] = await database.query<{ byteCount: number }>(
    'SELECT page_count * page_size AS byteCount FROM pragma_page_count(), pragma_page_size()',
  );
  let byteCount = row?.byteCount ?? 0;
  for (const directory of ALL_DIRECTORIES) byteCount += await fileStore.getByteCount(directory);
  return byteCount;
}
