import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

const SCANNER_FILE_PREFIX = 'DOCUMENT_SCAN_';

function listEntries(directory: Directory): (Directory | File)[] {
  return directory.exists ? directory.list() : [];
}

function listExternalCopies(): (Directory | File)[] {
  // The iOS pickers leave their own copies here. The directory does not exist on Android.
  const temporaryDirectory = new Directory(Paths.document.parentDirectory, 'tmp');
  const scannerFiles = listEntries(Paths.document).filter((entry) =>
    entry.name.startsWith(SCANNER_FILE_PREFIX),
  );
  // An app group's subdirectories and hidden files belong to the system.
  const sharedFiles = Object.values(Paths.appleSharedContainers)
    .flatMap(listEntries)
    .filter((entry) => entry instanceof File && !entry.name.startsWith('.'));
  return [
    ...listEntries(Paths.cache),
    ...listEntries(temporaryDirectory),
    ...scannerFiles,
    ...sharedFiles,
  ];
}

export async function clearExternalCopies(): Promise<void> {
  for (const entry of listExternalCopies()) {
    try {
      entry.delete();
    } catch {
      // The system keeps entries of its own in these directories, and iOS refuses to delete some.
    }
  }
  await Image.clearMemoryCache();
}
