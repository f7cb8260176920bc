import type { DatabaseFiles } from '@/lib/services/databaseFiles';
import type { FileStore } from '@/lib/services/fileStore';
import type { ImageProcessor } from '@/lib/services/imageProcessor';
import type { PageDrawer } from '@/lib/services/pageDrawer';
import type { SqlDriver } from '@/lib/services/sqlDriver';

import { getDeviceState, updateDeviceState } from './deviceState';

function rejectWhileFull<Parameters extends unknown[], Result>(
  write: (...parameters: Parameters) => Promise<Result>,
  errorMessage = 'ENOSPC: No space left on device',
): (...parameters: Parameters) => Promise<Result> {
  return async (...parameters) => {
    if (getDeviceState().isStorageFull) throw new Error(errorMessage);
    return write(...parameters);
  };
}

/**
 * Makes the file writes that need room fail with the phone's error while `isStorageFull` is set.
 * An empty file and a rename need none, unless their directory must be created first.
 */
export function limitFileStore(fileStore: FileStore): FileStore {
  const createDirectory = rejectWhileFull(fileStore.createDirectory);

  async function ensureDirectory(path: string): Promise<void> {
    if (path !== '' && !(await fileStore.exists(path))) await createDirectory(path);
  }

  async function assertRoomForEntry(path: string): Promise<void> {
    if (getDeviceState().isStorageFull)
      await ensureDirectory(path.split('/').slice(0, -1).join('/'));
  }

  return {
    ...fileStore,
    getAvailableByteCount: async () =>
      getDeviceState().isStorageFull ? 0 : fileStore.getAvailableByteCount(),
    createDirectory: ensureDirectory,
    async writeBytes(path, bytes) {
      if (bytes.length > 0) return rejectWhileFull(fileStore.writeBytes)(path, bytes);
      await assertRoomForEntry(path);
      await fileStore.writeBytes(path, bytes);
    },
    copy: rejectWhileFull(fileStore.copy),
    async moveIn(uri, destinationPath) {
      await assertRoomForEntry(destinationPath);
      await fileStore.moveIn(uri, destinationPath);
    },
    async openWriter(path) {
      const writer = await fileStore.openWriter(path);
      return {
        ...writer,
        write: rejectWhileFull(writer.write),
        copyFrom: rejectWhileFull(writer.copyFrom),
      };
    },
  };
}

/** On a phone, each transformed image is a new temporary file. */
export function limitImageProcessor(imageProcessor: ImageProcessor): ImageProcessor {
  return { ...imageProcessor, transformImage: rejectWhileFull(imageProcessor.transformImage) };
}

export function limitPageDrawer(pageDrawer: PageDrawer): PageDrawer {
  return { drawPage: rejectWhileFull(pageDrawer.drawPage) };
}

/** Makes database writes fail with SQLite's error while `isStorageFull` is set. */
export function limitSqlDriver(driver: SqlDriver): SqlDriver {
  return { ...driver, run: rejectWhileFull(driver.run, 'SQLITE_FULL: database or disk is full') };
}

/** A replacement needs room. Deleting the database frees some, as it does on a phone. */
export function limitDatabaseFiles(databaseFiles: DatabaseFiles): DatabaseFiles {
  return {
    ...databaseFiles,
    createReplacement: rejectWhileFull(databaseFiles.createReplacement),
    async delete() {
      await databaseFiles.delete();
      updateDeviceState({ isStorageFull: false });
    },
  };
}
