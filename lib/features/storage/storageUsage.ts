import type { SqlReader } from '@/lib/database/database';
import type { Dependencies } from '@/lib/foundation/dependencies';

import { ALL_DIRECTORIES } from './directories';

export async function getDatabaseByteCount(reader: SqlReader): Promise<number> {
  const [row] = await reader.query<{ byteCount: number }>(
    'SELECT page_count * page_size AS byteCount FROM pragma_page_count(), pragma_page_size()',
  );
  return row?.byteCount ?? 0;
}

/** Returns the size of the app's files and its database. */
export async function getUsedByteCount({
  database,
  fileStore,
}: Dependencies<'database' | 'fileStore'>): Promise<number> {
  let byteCount = await getDatabaseByteCount(database);
  for (const directory of ALL_DIRECTORIES) byteCount += await fileStore.getByteCount(directory);
  return byteCount;
}
