import { getDocumentCount } from '@/lib/database/libraryFilter';
import { openDatabase } from '@/lib/database/openDatabase';
import { DAMAGED_DATABASES_DIRECTORY } from '@/lib/features/storage/directories';
import { applyWatchHandover } from '@/lib/features/watch/watchHandover';
import { isStorageFullError } from '@/lib/foundation/errors/storageFull';
import { logError } from '@/lib/services/logger';
import type { Services } from '@/lib/services/services';

import { salvageLibrary } from './salvageLibrary';

type RecoveryServices = Pick<Services, 'databaseFiles' | 'idGenerator' | 'logger' | 'sqlDriver'>;

/**
 * Moves the database to `DAMAGED_DATABASES_DIRECTORY`, replaces it with one that holds the salvaged
 * documents, and returns their count. It deletes no source file, so the pages of the other
 * documents are offered as recovered pages. A failure or a kill before the swap changes nothing.
 * The caller must have exclusive use of `sqlDriver`.
 */
export async function recoverLibrary({
  databaseFiles,
  idGenerator,
  logger,
  sqlDriver,
}: RecoveryServices): Promise<number> {
  try {
    await salvageLibrary(sqlDriver, await databaseFiles.createReplacement(), logger);
  } catch (error) {
    if (isStorageFullError(error)) throw error;
    logError(logger, 'salvageLibrary', error);
    await openDatabase(await databaseFiles.createReplacement(), logger);
  }
  await databaseFiles.swapInReplacement(`${DAMAGED_DATABASES_DIRECTORY}/${idGenerator.createId()}`);

  const database = await openDatabase(sqlDriver, logger);
  await database.runTransaction((transaction) => applyWatchHandover(transaction, null));
  return getDocumentCount(database);
}
