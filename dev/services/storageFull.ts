// Wraps services so that their writes fail as on a phone while `DeviceState.isStorageFull` is set.

import type { DatabaseFiles } from '@/lib/services/databaseFiles';
import type { FileStore } from '@/lib/services/fileStore';
import type { ImageProcessor } from '@/lib/services/imageProcessor';
import type { PageDrawer } from '@/lib/services/pageDrawer';
import type { SqlDriver } from '@/lib/services/sqlDriver';

import { getDeviceState, updateDeviceState } from './deviceState';

function rejectWhileFull<Arguments extends unknown[], Result>(
  write: (...parameters: Arguments) => Promise<Result>,
  errorMessage = 'ENOSPC: No space left on device',
): (...parameters: Arguments) => Promise<Result> {
  return async (...parameters) => {
    if (getDeviceState().isStorageFull) throw new Error(errorMessage);
    return write(...parameters);
  };
}

/**
 * Fails each write of `fileStore` that allocates space. An empty file and a rename allocate none,
 * unless their directory must be created first.
 */
export function wrapFileStore(fileStore: FileStore): FileStore {
  const createDirectory = rejectWhileFull(fileStore.createDirectory);

  async function ensureDirectory(path: string): Promise<void> {
    if (path !== '' && !(await fileStore.exists(path))) await createDirectory(path);
  }

  async function assertParentDirectoryAvailable(path: string): Promise<void> {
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
      await assertParentDirectoryAvailable(path);
      await fileStore.writeBytes(path, bytes);
    },
    copy: rejectWhileFull(fileStore.copy),
    async moveIn(uri, destinationPath) {
      await assertParentDirectoryAvailable(destinationPath);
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

/** Fails `imageProcessor.transformImage`, which writes a temporary file on a phone. */
export function wrapImageProcessor(imageProcessor: ImageProcessor): ImageProcessor {
  return { ...imageProcessor, transformImage: rejectWhileFull(imageProcessor.transformImage) };
}

export function wrapPageDrawer(pageDrawer: PageDrawer): PageDrawer {
  return { drawPage: rejectWhileFull(pageDrawer.drawPage) };
}

/** Fails `driver.run` with SQLite's error. */
export function wrapSqlDriver(driver: SqlDriver): SqlDriver {
  return { ...driver, run: rejectWhileFull(driver.run, 'SQLITE_FULL: database or disk is full') };
}

/** Fails `databaseFiles.createReplacement`. `delete` frees space, and so clears `isStorageFull`. */
export function wrapDatabaseFiles(databaseFiles: DatabaseFiles): DatabaseFiles {
  return {
    ...databaseFiles,
    createReplacement: rejectWhileFull(databaseFiles.createReplacement),
    async delete() {
      await databaseFiles.delete();
      updateDeviceState({ isStorageFull: false });
    },
  };
}
