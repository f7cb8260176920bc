import type { LibraryDocument } from '@/lib/features/documents/document';
import { EXPORTS_DIRECTORY } from '@/lib/features/storage/directories';
import type { Dependencies } from '@/lib/foundation/dependencies';
import { throwIfCancelled } from '@/lib/foundation/errors/cancellation';

import { getSafeFileName } from './safeFileName';

const MIME_TYPES = {
  pdf: 'application/pdf',
  jpg: 'image/jpeg',
  png: 'image/png',
  zip: 'application/zip',
  pkpass: 'application/vnd.apple.pkpass',
  pkpasses: 'application/vnd.apple.pkpasses',
};

// Fits a 48-megapixel photo. The bitmap of a 200-megapixel one would take 800 MB.
export const MAX_EXPORT_PIXEL_COUNT = 50e6;

export interface ExportedFile {
  path: string;
  mimeType: string;
}

/** Calls `task` with a new directory, and deletes that directory afterwards. */
export async function withScratchDirectory<Result>(
  { fileStore, idGenerator }: Dependencies<'fileStore' | 'idGenerator'>,
  task: (scratchDirectory: string) => Promise<Result>,
): Promise<Result> {
  const scratchDirectory = `${EXPORTS_DIRECTORY}/${idGenerator.createId()}`;
  try {
    return await task(scratchDirectory);
  } finally {
    await fileStore.delete(scratchDirectory);
  }
}

/**
 * Calls `writeFile` with a scratch path, then renames the file to the title of `document`. If
 * `writeFile` rejects or `signal` aborts, no file is left in the scratch directory either.
 */
export function createExportedFile(
  dependencies: Dependencies<'fileStore' | 'idGenerator'>,
  document: Pick<LibraryDocument, 'id' | 'title'>,
  extension: keyof typeof MIME_TYPES,
  signal: AbortSignal,
  writeFile: (path: string, scratchDirectory: string) => Promise<void>,
): Promise<ExportedFile> {
  // Each document has its own directory, so exports with the same title do not replace each other.
  const path = `${EXPORTS_DIRECTORY}/${document.id}/${getSafeFileName(document.title, extension)}`;
  return withScratchDirectory(dependencies, async (scratchDirectory) => {
    const partialPath = `${scratchDirectory}/partial`;
    await writeFile(partialPath, scratchDirectory);
    throwIfCancelled(signal);
    await dependencies.fileStore.move(partialPath, path);
    return { path, mimeType: MIME_TYPES[extension] };
  });
}
