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
 * Moves the database aside, and replaces it with one of the documents that could be salvaged. Returns
 * their number. No source file is touched, so the pages of the others are offered as recovered pages.
 * Until the swap, a failure or a kill changes nothing. Nothing else may use `sqlDriver` meanwhile.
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
