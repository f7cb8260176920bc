import type { FileStore } from '@/lib/services/fileStore';

/** Imported files and page source images, which are never modified. */
export const SOURCES_DIRECTORY = 'sources';

/** One directory per page id, holding the images that are derived from the page's source. */
export const DERIVED_DIRECTORY = 'derived';

/** Files that do not outlive the app's process: recognition input, exported PDFs and archives. */
export const TEMPORARY_DIRECTORY = 'temporary';

/** Files for the share sheet. A recipient can read one after the sheet has closed. */
export const EXPORTS_DIRECTORY = `${TEMPORARY_DIRECTORY}/exports`;

/** Watch payloads, each kept until its transfer ends. */
export const WATCH_TRANSFERS_DIRECTORY = 'watch-transfers';

/** One directory for each damaged database that a recovery replaced. */
export const DAMAGED_DATABASES_DIRECTORY = 'damaged-databases';

export async function listSourcePaths(fileStore: FileStore): Promise<string[]> {
  const names = await fileStore.list(SOURCES_DIRECTORY);
  // The operating system can create dotfiles in any directory.
  return names
    .filter((name) => !name.startsWith('.'))
    .map((name) => `${SOURCES_DIRECTORY}/${name}`);
}
