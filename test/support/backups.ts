import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { exportBackup } from '@/lib/features/backup/exportBackup';
import { restoreBackup } from '@/lib/features/backup/restoreBackup';

export function createBackupOptions(overrides = {}) {
  return {
    signal: new AbortController().signal,
    onProgress() {},
    resolveConflicts: () => Promise.reject(new Error('The restore found an unexpected conflict')),
    ...overrides,
  };
}

export async function exportBackupBytes(dependencies): Promise<Uint8Array> {
  const { path } = await exportBackup(dependencies, createBackupOptions());
  return dependencies.fileStore.readBytes(path);
}

export function restoreBackupBytes(dependencies, bytes: Uint8Array, options = {}) {
  const file = dependencies.createIncomingFile('backup.zip', bytes);
  return restoreBackup(dependencies, file, createBackupOptions(options));
}

/** Applies `edit` to the text of the last entry whose name ends with `suffix`. Null removes it. */
export function editEntry(archive: Uint8Array, suffix: string, edit) {
  const entries = unzipSync(archive);
  const name = Object.keys(entries).findLast((entryName) => entryName.endsWith(suffix));
  const text = edit(strFromU8(entries[name]));
  if (text === null) delete entries[name];
  else entries[name] = strToU8(text);
  return zipSync(entries);
}

/** Flips one bit at the last occurrence of `text`, which makes that entry fail its CRC-32. */
export function corruptText(archive: Uint8Array, text: string) {
  const bytes = Buffer.from(archive);
  bytes[bytes.lastIndexOf(text)] ^= 1;
  return bytes;
}
