import type { FileStore } from '@/lib/services/fileStore';
import type { SqlDriver } from '@/lib/services/sqlDriver';

import { getDeviceState } from './deviceState';

function rejectWhileFull<Parameters extends unknown[], Result>(
  write: (...parameters: Parameters) => Promise<Result>,
  errorMessage = 'ENOSPC: No space left on device',
): (...parameters: Parameters) => Promise<Result> {
  return async (...parameters) => {
    if (getDeviceState().isStorageFull) throw new Error(errorMessage);
    return write(...parameters);
  };
}

/** Makes file writes fail with the phone's error while `isStorageFull` is set. */
export function limitFileStore(fileStore: FileStore): FileStore {
  return {
    ...fileStore,
    getAvailableByteCount: async () =>
      getDeviceState().isStorageFull ? 0 : fileStore.getAvailableByteCount(),
    writeBytes: rejectWhileFull(fileStore.writeBytes),
    copy: rejectWhileFull(fileStore.copy),
    moveIn: rejectWhileFull(fileStore.moveIn),
    async openWriter(path) {
      const writer = await fileStore.openWriter(path);
      return { ...writer, write: rejectWhileFull(writer.write) };
    },
  };
}

/** Makes database writes fail with SQLite's error while `isStorageFull` is set. */
export function limitSqlDriver(driver: SqlDriver): SqlDriver {
  return { ...driver, run: rejectWhileFull(driver.run, 'SQLITE_FULL: database or disk is full') };
}
