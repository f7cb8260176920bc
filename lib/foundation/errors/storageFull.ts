export class StorageFullError extends Error {
  constructor(requiredByteCount: number, availableByteCount: number) {
    super(`${requiredByteCount} bytes are required and ${availableByteCount} are available`);
    this.name = 'StorageFullError';
  }
}

// No platform has a typed error for a full disk. These are the messages of SQLite, POSIX and Cocoa.
const STORAGE_FULL_PATTERN =
  /SQLITE_FULL|database or disk is full|ENOSPC|No space left on device|Code=640|enough space|out of space/i;

export function isStorageFullError(error: unknown): boolean {
  return error instanceof StorageFullError || STORAGE_FULL_PATTERN.test(String(error));
}
