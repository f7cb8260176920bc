import type { Dependencies } from '@/lib/features/runtime/dependencies';

import { DERIVED_DIRECTORY, SOURCES_DIRECTORY, TEMPORARY_DIRECTORY } from './directories';
import { deleteUnreferencedFiles } from './unreferencedFiles';

/** Deletes what an interrupted operation left behind. Call it before the workers start. */
export async function sweepStorage(
  dependencies: Dependencies<'database' | 'fileStore' | 'storageMutex'>,
): Promise<void> {
  const { database, fileStore, storageMutex } = dependencies;
  await storageMutex.runExclusive(() => fileStore.delete(TEMPORARY_DIRECTORY));
  for (const directory of [SOURCES_DIRECTORY, DERIVED_DIRECTORY]) {
    const names = await fileStore.list(directory);
    await deleteUnreferencedFiles(
      dependencies,
      names.map((name) => `${directory}/${name}`),
    );
  }
  await database.truncateLog();
}
