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

/** Deletes the files and settings, and starts a new database. The old one must be deleted already. */
async function resetStorage(
  { fileStore, logger, settingsStore, sqlDriver }: StorageServices,
  watchHandover: WatchHandover | null,
): Promise<void> {
  const storedNames = (await fileStore.list('')).filter((name) => name !== MARKER_PATH);
  // The library is gone at this point, so one failing step must not skip the others.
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
  // These files can be rebuilt. Deleting them first makes room on a full phone.
  await fileStore.delete(TEMPORARY_DIRECTORY);
  await fileStore.delete(DERIVED_DIRECTORY);
  try {
    await fileStore.writeBytes(MARKER_PATH, new Uint8Array(0));
  } catch (error) {
    // A full phone must not prevent the deletion that frees it.
    if (!isStorageFullError(error)) throw error;
    logError(logger, 'writeMarker', error);
  }
}

/**
 * Deletes everything that the app stores, the database by its files, so that a damaged one is no
 * obstacle. Calls `onLibraryDeleted` if the database was deleted, even if a later step failed.
 * Nothing else may use `sqlDriver` meanwhile.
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

/** Finishes a `deleteAllData` that a kill interrupted. Call it before the database is opened. */
export async function resumeDeleteAllData(services: StorageServices): Promise<void> {
  if (!(await services.fileStore.exists(MARKER_PATH))) return;
  await services.databaseFiles.delete();
  await resetStorage(services, null);
  await services.fileStore.delete(MARKER_PATH);
}
