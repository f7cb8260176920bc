import type { LibraryDocument } from '@/lib/features/documents/document';
import { EXPORTS_DIRECTORY } from '@/lib/features/storage/directories';
import type { Dependencies } from '@/lib/foundation/dependencies';
import { throwIfCancelled } from '@/lib/foundation/errors/cancellation';

import { getSafeFileName } from './safeFileName';

const MIME_TYPES = { pdf: 'application/pdf', jpg: 'image/jpeg', png: 'image/png' };

// A whole 48-megapixel photo. The bitmap of a 200-megapixel one would take 800 MB.
export const MAX_EXPORT_PIXEL_COUNT = 50e6;

export interface ExportedFile {
  path: string;
  mimeType: string;
}

/**
 * Has `writeFile` write to a scratch path, then names the file by the title of `document`. If
 * `writeFile` rejects or `signal` aborts, no file is left beside that path either.
 */
export async function createExportedFile(
  { fileStore, idGenerator }: Dependencies<'fileStore' | 'idGenerator'>,
  document: LibraryDocument,
  extension: keyof typeof MIME_TYPES,
  signal: AbortSignal,
  writeFile: (path: string) => Promise<void>,
): Promise<ExportedFile> {
  const scratchDirectory = `${EXPORTS_DIRECTORY}/${idGenerator.createId()}`;
  const partialPath = `${scratchDirectory}/partial`;
  // Each document has its own directory, so exports with the same title do not replace each other.
  const path = `${EXPORTS_DIRECTORY}/${document.id}/${getSafeFileName(document.title, extension)}`;
  try {
    await writeFile(partialPath);
    throwIfCancelled(signal);
    await fileStore.move(partialPath, path);
    return { path, mimeType: MIME_TYPES[extension] };
  } finally {
    await fileStore.delete(scratchDirectory);
  }
}
