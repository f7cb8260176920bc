import { openDatabase } from '@/lib/database/openDatabase';
import { DERIVED_DIRECTORY, TEMPORARY_DIRECTORY } from '@/lib/features/storage/directories';
import {
  applyWatchHandover,
  readWatchHandover,
  type WatchHandover,
} from '@/lib/features/watch/watchHandover';
import { isStorageFullError } from '@/lib/foundation/errors/storageFull';
import { logError } from '@/lib/services/logger';
import type { Services } from '@/lib/services/services';

const MARKER_PATH = 'delete-all-data.marker';

type StorageServices = Pick<
  Services,
  'databaseFiles' | 'fileStore' | 'logger' | 'settingsStore' | 'sqlDriver'
>;

/**
 * Deletes the files and settings, and creates a database that holds only `watchHandover`. The
 * caller has deleted the previous database.
 */
async function resetStorage(
  { fileStore, logger, settingsStore, sqlDriver }: StorageServices,
  watchHandover: WatchHandover | null,
): Promise<void> {
  const storedNames = (await fileStore.list('')).filter((name) => name !== MARKER_PATH);
  // The database is already deleted, so a failing step must not skip the others.
  const results = await Promise.allSettled([
    ...storedNames.map((name) => fileStore.delete(name)),
    fileStore.clearExternalCopies(),
    settingsStore.clear(),
  ]);
  const database = await openDatabase(sqlDriver, logger);
  await database.runTransaction((transaction) => applyWatchHandover(transaction, watchHandover));
  for (const result of results) if (result.status === 'rejected') throw result.reason;
}

async function writeMarker({ fileStore, logger }: StorageServices): Promise<void> {
  // These files are reproducible, and deleting them frees storage for the marker.
  await fileStore.delete(TEMPORARY_DIRECTORY);
  await fileStore.delete(DERIVED_DIRECTORY);
  try {
    await fileStore.writeBytes(MARKER_PATH, new Uint8Array(0));
  } catch (error) {
    // Full storage must not prevent the deletion that frees it.
    if (!isStorageFullError(error)) throw error;
    logError(logger, 'writeMarker', error);
  }
}

/**
 * Deletes all stored data. The database is deleted through `databaseFiles`, which also works if it
 * is damaged. Calls `onLibraryDeleted` if the database was deleted, even if a later step failed.
 * The caller must have exclusive use of `sqlDriver`.
 */
export async function deleteAllData(
  services: StorageServices,
  onLibraryDeleted?: () => void,
): Promise<void> {
  const { databaseFiles, fileStore, logger, sqlDriver } = services;
  const watchHandover = await readWatchHandover(sqlDriver).catch((error) => {
    logError(logger, 'readWatchHandover', error);
    return null;
  });
  try {
    await writeMarker(services);
    await databaseFiles.delete();
    await resetStorage(services, watchHandover).finally(onLibraryDeleted);
  } finally {
    // The marker survives only a kill. After a reported failure the app stays in use, and a marker
    // would make the next launch delete documents that were added since.
    await fileStore.delete(MARKER_PATH);
  }
}

/**
 * Finishes an interrupted `deleteAllData` if `MARKER_PATH` exists. Call it before opening the
 * database.
 */
export async function resumeDeleteAllData(services: StorageServices): Promise<void> {
  if (!(await services.fileStore.exists(MARKER_PATH))) return;
  await services.databaseFiles.delete();
  await resetStorage(services, null);
  await services.fileStore.delete(MARKER_PATH);
}
