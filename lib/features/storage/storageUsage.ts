import type { SqlReader } from '@/lib/database/database';
import type { Dependencies } from '@/lib/foundation/dependencies';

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
  return (await getDatabaseByteCount(database)) + (await fileStore.getByteCount(''));
}
