import type { SqlReader } from '@/lib/database/database';
import { listPagePaths } from '@/lib/features/pages/pageFiles';
import { listPageImages } from '@/lib/features/pages/pageRows';

import type { LibraryDocument } from './document';

/** Lists the source files and derived directories of a stored document. */
export async function listDocumentPaths(
  reader: SqlReader,
  document: LibraryDocument | null,
): Promise<string[]> {
  if (!document) return [];
  const pagePaths = (await listPageImages(reader, document.id)).flatMap(listPagePaths);
  return document.originalPath === null ? pagePaths : [...pagePaths, document.originalPath];
}
