import { Paths, type File } from 'expo-file-system';

import { StorageFullError } from '@/lib/foundation/errors/storageFull';

const MIN_AVAILABLE_BYTE_COUNT = 1_000_000;

export function assertStorageAvailable(): void {
  const availableByteCount = Paths.availableDiskSpace;
  if (availableByteCount < MIN_AVAILABLE_BYTE_COUNT) {
    throw new StorageFullError(MIN_AVAILABLE_BYTE_COUNT, availableByteCount);
  }
}

/**
 * Runs `write`, and rejects with `StorageFullError` if it fails on a full disk. The native error
 * can report another cause: on iOS, a file that could not be created is reported as missing.
 */
export async function runWrite<Result>(write: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await write();
  } catch (error) {
    assertStorageAvailable();
    throw error;
  }
}

/** Runs `write`, which creates `file`. A failed write leaves no file. */
export async function createTemporaryFile(file: File, write: () => Promise<void>): Promise<void> {
  try {
    await runWrite(write);
  } catch (error) {
    if (file.exists) file.delete();
    throw error;
  }
}

/** Writes `bytes` to the new `file`, and returns its URI. */
export async function writeTemporaryFile(file: File, bytes: Uint8Array): Promise<string> {
  await createTemporaryFile(file, async () => {
    file.write(bytes);
    // On Android, `write` does not report a partial write to a full disk.
    if (file.size !== bytes.length) throw new StorageFullError(bytes.length, file.size);
  });
  return file.uri;
}
