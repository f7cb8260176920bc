import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { consoleLogger, logError } from '@/lib/services/logger';

const SCANNER_FILE_PREFIX = 'DOCUMENT_SCAN_';

function listEntries(directory: Directory): (Directory | File)[] {
  return directory.exists ? directory.list() : [];
}

/** Lists `tmp`, where the iOS pickers leave copies. Android has no such directory. */
function listTemporaryEntries(): (Directory | File)[] {
  return listEntries(new Directory(Paths.document.parentDirectory, 'tmp'));
}

function listExternalCopies(): (Directory | File)[] {
  const scannerFiles = listEntries(Paths.document).filter((entry) =>
    entry.name.startsWith(SCANNER_FILE_PREFIX),
  );
  // An app group's subdirectories and hidden files belong to the system.
  const sharedFiles = Object.values(Paths.appleSharedContainers)
    .flatMap(listEntries)
    .filter((entry) => entry instanceof File && !entry.name.startsWith('.'));
  return [...listEntries(Paths.cache), ...listTemporaryEntries(), ...scannerFiles, ...sharedFiles];
}

function deleteEntries(entries: readonly (Directory | File)[]): void {
  for (const entry of entries) {
    try {
      entry.delete();
    } catch (error) {
      // The system also owns entries in these directories, and iOS denies deleting some.
      logError(consoleLogger, 'deleteExternalCopy', error);
    }
  }
}

/** iOS copies picked files to `tmp/<bundle id>-Inbox`, and the library copies them from there. */
export function clearPickerInbox(): void {
  const inboxes = listTemporaryEntries().filter(({ name }) => name.endsWith('-Inbox'));
  deleteEntries(inboxes.flatMap((inbox) => (inbox instanceof Directory ? inbox.list() : [])));
}

export async function clearExternalCopies(): Promise<void> {
  deleteEntries(listExternalCopies());
  await Image.clearMemoryCache();
}
