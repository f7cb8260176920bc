import { createHash } from 'node:crypto';

import { listCategories } from '@/lib/features/categories/categoryRows';
import { listCodes } from '@/lib/features/codes/codeRows';
import { getDocument } from '@/lib/features/documents/documentRows';
import { listPages } from '@/lib/features/pages/pageRows';
import { SOURCES_DIRECTORY } from '@/lib/features/storage/directories';

/** Returns the library in `database` and the hashes of the source files in `fileStore`. */
export async function readLibrarySnapshot({ database, fileStore }) {
  const documents = [];
  for (const { id } of await database.query('SELECT id FROM documents ORDER BY id')) {
    documents.push({
      ...(await getDocument(database, id)),
      pages: await listPages(database, id),
      codes: await listCodes(database, id),
    });
  }

  const fileHashes = {};
  for (const name of await fileStore.list(SOURCES_DIRECTORY)) {
    const bytes = await fileStore.readBytes(`${SOURCES_DIRECTORY}/${name}`);
    fileHashes[name] = createHash('sha256').update(bytes).digest('hex');
  }
  return { documents, categories: await listCategories(database), fileHashes };
}
