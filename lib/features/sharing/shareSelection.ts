import type { SqlReader } from '@/lib/database/database';
import type { LibraryDocument } from '@/lib/features/documents/document';
import { getWalletFormat } from '@/lib/features/pages/walletPass';
import type { Dependencies } from '@/lib/foundation/dependencies';

import { findShareableOriginal } from './exportImportedFile';

/** `pdf` is one PDF of all pages, `zip` has a PDF for each document, `original` is the imported file. */
export type ShareFormat = 'pdf' | 'zip' | 'original';

/** Entire documents, or the page at `pageIndex` of one document. */
export type ShareTarget = { documentIds: readonly string[]; pageIndex?: number };

export interface SharedDocument extends Pick<
  LibraryDocument,
  'id' | 'title' | 'pageCount' | 'sourceType' | 'originalPath' | 'isEdited'
> {
  /** The pages to share, in order. */
  pages: { id: string; pageNumber: number; isTextPending: boolean }[];
}

export interface ShareSelection {
  documents: SharedDocument[];
  /** Null unless one page is shared alone. */
  pageNumber: number | null;
  /** The imported file, if one entire document is shared and has one. */
  originalPath: string | null;
}

interface SelectionRow extends Omit<SharedDocument, 'isEdited' | 'pages'> {
  isEdited: number;
  pageId: string;
  isTextPending: number;
}

async function listDocuments(
  reader: SqlReader,
  documentIds: readonly string[],
): Promise<SharedDocument[]> {
  const rows = await reader.query<SelectionRow>(
    `SELECT documents.id, title, page_count AS pageCount, source_type AS sourceType,
       original_path AS originalPath, is_edited AS isEdited, pages.id AS pageId,
       CASE WHEN ocr_status IN ('pending', 'running')
         THEN ocr_text = '' AND coalesce(embedded_text, '') = '' ELSE 0 END AS isTextPending
     FROM json_each(?) AS selection
       CROSS JOIN documents ON documents.id = selection.value
       CROSS JOIN pages ON pages.document_id = documents.id
     WHERE deleted_at IS NULL ORDER BY selection.key, order_index`,
    [JSON.stringify(documentIds)],
  );
  const documents = new Map<string, SharedDocument>();
  for (const { pageId, isTextPending, isEdited, ...fields } of rows) {
    const document = documents.get(fields.id) ?? { ...fields, isEdited: isEdited === 1, pages: [] };
    const pageNumber = document.pages.length + 1;
    document.pages.push({ id: pageId, pageNumber, isTextPending: isTextPending === 1 });
    documents.set(document.id, document);
  }
  return [...documents.values()];
}

/** Reads `documentIds` in their order, or one page at `pageIndex`, without the pages' text. */
export async function loadShareSelection(
  { database, fileStore }: Dependencies<'database' | 'fileStore'>,
  { documentIds, pageIndex }: ShareTarget,
): Promise<ShareSelection> {
  const documents = await listDocuments(database, documentIds);
  const [document] = documents;
  if (!document) throw new RangeError(`None of ${documentIds.length} documentIds exists`);
  if (pageIndex !== undefined) {
    const pages = document.pages.slice(pageIndex, pageIndex + 1);
    return { documents: [{ ...document, pages }], pageNumber: pageIndex + 1, originalPath: null };
  }
  const originalPath =
    documents.length === 1 ? await findShareableOriginal(fileStore, document) : null;
  return { documents, pageNumber: null, originalPath };
}

export function countPages({ documents }: ShareSelection): number {
  return documents.reduce((sum, { pages }) => sum + pages.length, 0);
}

export function countPagesAwaitingText({ documents }: ShareSelection): number {
  return documents.flatMap(({ pages }) => pages).filter((page) => page.isTextPending).length;
}

export function listFormats({ documents, originalPath }: ShareSelection): ShareFormat[] {
  if (documents.length > 1) return ['pdf', 'zip'];
  return originalPath === null ? ['pdf'] : ['pdf', 'original'];
}

/**
 * Never returns `original` for an edited document: `originalPath` contains what the user removed.
 */
export function getDefaultFormat({ documents, originalPath }: ShareSelection): ShareFormat {
  if (documents.length > 1) return 'zip';
  const isDocumentFile = originalPath?.endsWith('.pdf') || getWalletFormat(originalPath ?? '');
  return isDocumentFile && !documents[0]?.isEdited ? 'original' : 'pdf';
}

export interface DetailCounts {
  /** The documents whose date and amount have not been read yet. */
  unanalyzedCount: number;
  missingAmountCount: number;
}

export async function countMissingDetails(
  reader: SqlReader,
  documentIds: readonly string[],
): Promise<DetailCounts> {
  const [counts] = await reader.query<DetailCounts>(
    `SELECT count(queue.document_id) AS unanalyzedCount,
       count(*) - count(amount_thousandths) AS missingAmountCount
     FROM documents LEFT JOIN unanalyzed_documents AS queue ON queue.document_id = id
     WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(documentIds)],
  );
  return counts ?? { unanalyzedCount: 0, missingAmountCount: 0 };
}
