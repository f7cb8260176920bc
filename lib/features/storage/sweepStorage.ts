import type { Dependencies } from '@/lib/features/runtime/dependencies';

import { DERIVED_DIRECTORY, SOURCES_DIRECTORY, TEMPORARY_DIRECTORY } from './directories';
import { deleteUnreferencedFiles } from './unreferencedFiles';

// The Library's reads and a save wait for one batch, and not for the check of every file.
export const SWEEP_BATCH_SIZE = 1000;

/** Deletes what an interrupted operation left behind. Call it before the workers start. */
export async function sweepStorage(
  dependencies: Dependencies<'database' | 'fileStore' | 'storageMutex'>,
): Promise<void> {
  const { database, fileStore, storageMutex } = dependencies;
  await storageMutex.runExclusive(() => fileStore.delete(TEMPORARY_DIRECTORY));
  for (const directory of [SOURCES_DIRECTORY, DERIVED_DIRECTORY]) {
    const names = await fileStore.list(directory);
    for (let offset = 0; offset < names.length; offset += SWEEP_BATCH_SIZE) {
      const batchNames = names.slice(offset, offset + SWEEP_BATCH_SIZE);
      await deleteUnreferencedFiles(
        dependencies,
        batchNames.map((name) => `${directory}/${name}`),
      );
    }
  }
  await database.truncateLog();
}
