import type { SqlReader, Transaction } from '@/lib/database/database';
import { insertCode, listPageCodes, listTypedCodeKeys } from '@/lib/features/codes/codeRows';
import { getDetails, writeDetails } from '@/lib/features/details/detailRows';
import { getDocument, insertDocument } from '@/lib/features/documents/documentRows';
import type { PageImage } from '@/lib/features/pages/page';
import { rotateBounds } from '@/lib/features/pages/pageBounds';
import { getPage, insertPage, listPageImages } from '@/lib/features/pages/pageRows';
import { EMPTY_TEXT_FIELDS } from '@/lib/features/pages/pageTextFields';
import { indexDocumentInfo, indexPage } from '@/lib/features/search/searchIndex';
import { getStoredSuggestion, setSuggestionsDismissed } from '@/lib/features/titles/suggestionRows';
import type { IdGenerator } from '@/lib/services/idGenerator';

import {
  documentRecordSchema,
  pageRecordSchema,
  type DocumentRecord,
  type PageRecord,
} from './backupFormat';

/** Resolves with null if the page's record cannot be read. */
export type PageRecordReader = (pageIndex: number) => Promise<PageRecord | null>;

const UNRECOGNIZED_PAGE: PageRecord = {
  ...EMPTY_TEXT_FIELDS,
  codeScanStatus: 'pending',
  ocrStatus: 'pending',
  codes: [],
};

// Parsing a record strips the fields that the format omits, and verifies that a restore accepts it.

/** Returns null for an unknown `documentId`, and for a document in Recently Deleted. */
export async function readDocumentRecord(
  reader: SqlReader,
  documentId: string,
): Promise<DocumentRecord | null> {
  const document = await getDocument(reader, documentId);
  if (!document) return null;
  return documentRecordSchema.parse({
    ...document,
    isSuggestionDismissed: (await getStoredSuggestion(reader, documentId)).isDismissed,
    details: await getDetails(reader, documentId),
    typedCodeKeys: await listTypedCodeKeys(reader, documentId),
    pages: await listPageImages(reader, documentId),
  });
}

/**
 * Returns the record of `image`, with bounds for `image.rotation`. Recognition can rotate the
 * stored page after its document's record was read.
 */
export async function readPageRecord(
  reader: SqlReader,
  image: PageImage,
): Promise<PageRecord | null> {
  const page = await getPage(reader, image.id);
  if (!page) return null;
  const codes = await listPageCodes(reader, page.id);
  if (page.rotation === image.rotation) return pageRecordSchema.parse({ ...page, codes });
  return pageRecordSchema.parse({
    ...page,
    lines: rotateBounds(page.lines, page, image.rotation),
    codes: rotateBounds(codes, page, image.rotation),
  });
}

/**
 * Inserts and indexes `document` and its `pages`, and returns its id. An id that the library
 * already uses is replaced. A page for which `readPage` returns null is queued for recognition.
 */
export async function insertDocumentRecord(
  transaction: Transaction,
  idGenerator: IdGenerator,
  { pages, details, isSuggestionDismissed, ...document }: DocumentRecord,
  readPage: PageRecordReader,
): Promise<string> {
  async function getUnusedId(id: string, tableNames: readonly string[]): Promise<string> {
    const sql = tableNames.map((name) => `SELECT 1 FROM ${name} WHERE id = ?1`).join(' UNION ');
    return (await transaction.query(sql, [id])).length === 0 ? id : idGenerator.createId();
  }

  const documentId = await getUnusedId(document.id, ['documents']);
  await insertDocument(transaction, { ...document, id: documentId, pageCount: pages.length });
  await writeDetails(transaction, documentId, details);
  if (isSuggestionDismissed) await setSuggestionsDismissed(transaction, [documentId], true);
  await indexDocumentInfo(transaction, documentId);

  for (const [orderIndex, image] of pages.entries()) {
    const { codes, ...fields } = (await readPage(orderIndex)) ?? UNRECOGNIZED_PAGE;
    const pageId = await getUnusedId(image.id, ['pages', 'draft_pages']);
    await insertPage(transaction, { ...image, ...fields, id: pageId, documentId, orderIndex });
    for (const code of codes) {
      const id = await getUnusedId(code.id, ['codes']);
      await insertCode(transaction, { ...code, id, documentId, pageId });
    }
    await indexPage(transaction, pageId);
  }
  return documentId;
}

/** Lists the distinct source paths of `pages` and `originalPath`. */
export function listRecordPaths({ originalPath, pages }: DocumentRecord): string[] {
  const pagePaths = pages.map((page) => page.sourcePath);
  return [...new Set(originalPath === null ? pagePaths : [...pagePaths, originalPath])];
}
