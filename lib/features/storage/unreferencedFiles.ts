import type { SqlReader } from '@/lib/database/database';
import { listDraftPaths } from '@/lib/features/drafts/draftPaths';
import type { Dependencies } from '@/lib/features/runtime/dependencies';

import { DERIVED_DIRECTORY } from './directories';

async function selectUnreferencedPaths(
  reader: SqlReader,
  paths: readonly string[],
): Promise<string[]> {
  const derivedPrefix = `${DERIVED_DIRECTORY}/`;
  const rows = await reader.query<{ path: string }>(
    `SELECT DISTINCT value AS path FROM json_each(?)
     WHERE NOT EXISTS (SELECT 1 FROM pages WHERE source_path = value)
       AND NOT EXISTS (SELECT 1 FROM documents WHERE original_path = value)
       AND NOT EXISTS (SELECT 1 FROM pages WHERE pages.id = replace(value, ?, ''))`,
    [JSON.stringify(paths), derivedPrefix],
  );
  const draftPaths = new Set(await listDraftPaths(reader));
  return rows.map((row) => row.path).filter((path) => !draftPaths.has(path));
}

/**
 * Deletes those of `paths` (source files and derived directories) that no document or draft refers
 * to. Call it after the transaction that dropped the references, without holding `storageMutex`.
 * It never rejects: the change is committed, and the next launch deletes what is left.
 */
export async function deleteUnreferencedFiles(
  { database, fileStore, storageMutex }: Dependencies<'database' | 'fileStore' | 'storageMutex'>,
  paths: readonly string[],
): Promise<void> {
  await storageMutex
    .runExclusive(async () => {
      for (const path of await selectUnreferencedPaths(database, paths))
        await fileStore.delete(path);
    })
    .catch(() => undefined);
}
