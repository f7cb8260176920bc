import type { Transaction } from '@/lib/database/database';
import { getVersion1ColorIndex } from '@/lib/database/migrations/002/categoryColors';
import { deleteRowsExcept } from '@/lib/database/rowWrites';
import { insertCode, listCodes, replaceCode } from '@/lib/features/codes/codeRows';
import { getCategoryNameKey } from '@/lib/features/categories/category';
import { insertCategory, listCategories } from '@/lib/features/categories/categoryRows';
import type { LibraryDocument } from '@/lib/features/documents/document';
import { listDocumentPaths } from '@/lib/features/documents/documentPaths';
import {
  getDocument,
  insertDocument,
  replaceDocument,
} from '@/lib/features/documents/documentRows';
import { insertPage, listPageImages, replacePage } from '@/lib/features/pages/pageRows';
import { upgradeVersion1TextFields } from '@/lib/features/pages/pageTextFields';
import { indexDocumentInfo, indexPage } from '@/lib/features/search/searchIndex';

import type { DocumentRecord, Manifest } from './backupFormat';

/** Adds the categories that the library lacks. Returns the library's id for each archived id. */
export async function mergeCategories(
  transaction: Transaction,
  archivedCategories: Manifest['categories'],
): Promise<Map<string, string>> {
  const storedCategories = await listCategories(transaction);
  const storedIds = new Set(storedCategories.map(({ id }) => id));
  const idsByNameKey = new Map(
    storedCategories.map(({ id, name }) => [getCategoryNameKey(name), id]),
  );

  const categoryIds = new Map<string, string>();
  for (const category of archivedCategories) {
    const sameNameId = idsByNameKey.get(getCategoryNameKey(category.name));
    // A stored id under another name is the same category, renamed since the backup.
    if (sameNameId === undefined && !storedIds.has(category.id))
      await insertCategory(transaction, {
        ...category,
        colorIndex: getVersion1ColorIndex(category.id),
      });
    categoryIds.set(category.id, sameNameId ?? category.id);
  }
  return categoryIds;
}

export function isNewerThanStored(
  record: DocumentRecord,
  storedDocument: LibraryDocument | null,
): boolean {
  return storedDocument === null || record.updatedAt > storedDocument.updatedAt;
}

async function mergePages(
  transaction: Transaction,
  { id: documentId, pages }: DocumentRecord,
): Promise<void> {
  await deleteRowsExcept(transaction, 'pages', documentId, pages);
  await deleteRowsExcept(
    transaction,
    'codes',
    documentId,
    pages.flatMap(({ codes }) => codes),
  );
  const storedRows = [
    ...(await listPageImages(transaction, documentId)),
    ...(await listCodes(transaction, documentId)),
  ];
  const storedIds = new Set(storedRows.map(({ id }) => id));

  for (const [orderIndex, { codes, ...page }] of pages.entries()) {
    const writePage = storedIds.has(page.id) ? replacePage : insertPage;
    await writePage(transaction, {
      ...page,
      ...upgradeVersion1TextFields(page),
      documentId,
      orderIndex,
    });
    for (const code of codes) {
      const writeCode = storedIds.has(code.id) ? replaceCode : insertCode;
      await writeCode(transaction, { ...code, documentId, pageId: page.id });
    }
    await indexPage(transaction, page.id);
  }
}

export interface DocumentMerge {
  outcome: 'added' | 'updated' | 'kept';
  /** The files of the copy that was replaced. Some can still be in use. */
  previousPaths: string[];
}

/** Stores `record`, unless the library's copy of it is at least as recent. */
export async function mergeDocument(
  transaction: Transaction,
  record: DocumentRecord,
  categoryIds: ReadonlyMap<string, string>,
): Promise<DocumentMerge> {
  const storedDocument = await getDocument(transaction, record.id);
  if (!isNewerThanStored(record, storedDocument)) return { outcome: 'kept', previousPaths: [] };

  const previousPaths = await listDocumentPaths(transaction, storedDocument);
  const writeDocument = storedDocument ? replaceDocument : insertDocument;
  await writeDocument(transaction, {
    ...record,
    categoryId: (record.categoryId && categoryIds.get(record.categoryId)) ?? null,
    pageCount: record.pages.length,
  });
  await indexDocumentInfo(transaction, record.id);
  await mergePages(transaction, record);

  return { outcome: storedDocument ? 'updated' : 'added', previousPaths };
}
