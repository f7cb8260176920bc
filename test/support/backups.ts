import { exportBackup } from '@/lib/features/backup/exportBackup';
import { restoreBackup } from '@/lib/features/backup/restoreBackup';

export function createBackupOptions(overrides = {}) {
  return { signal: new AbortController().signal, onProgress() {}, ...overrides };
}

export async function exportBytes(dependencies): Promise<Uint8Array> {
  return dependencies.fileStore.readBytes(await exportBackup(dependencies, createBackupOptions()));
}

export function restoreBytes(dependencies, bytes: Uint8Array, options = {}) {
  const file = dependencies.createIncomingFile('backup.zip', bytes);
  return restoreBackup(dependencies, file, createBackupOptions(options));
}
