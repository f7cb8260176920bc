import type { SqlReader } from '@/lib/database/database';
import { getDetails } from '@/lib/features/details/detailRows';
import type { DocumentDetails } from '@/lib/features/details/details';
import type { DocumentInfo, LibraryDocument } from '@/lib/features/documents/document';
import { getDocument } from '@/lib/features/documents/documentRows';
import type { PageImage } from '@/lib/features/pages/page';
import { listPageImages } from '@/lib/features/pages/pageRows';
import { getWatchItem } from '@/lib/features/watch/watchItemRows';
import { splitMergeStrings as strings } from '@/lib/i18n/strings';

// A merge is one transaction, and the sheet lists every document.
const MAX_MERGED_DOCUMENT_COUNT = 50;
const MAX_MERGED_PAGE_COUNT = 1000;

export interface MergeCandidate extends LibraryDocument {
  details: DocumentDetails;
  firstPage: PageImage | undefined;
  isOnWatch: boolean;
  /** True if it has an unsaved Edit Pages draft, which would expire with it. */
  hasDraft: boolean;
}

/** `errorMessage` is the user-facing reason why the documents cannot be merged. */
export type MergeCheck = { candidates: MergeCandidate[] } | { errorMessage: string };

export function getTotalPageCount(documents: readonly LibraryDocument[]): number {
  return documents.reduce((sum, { pageCount }) => sum + pageCount, 0);
}

async function readCandidate(reader: SqlReader, documentId: string): Promise<MergeCandidate> {
  const document = await getDocument(reader, documentId);
  const details = await getDetails(reader, documentId);
  if (!document || !details) throw new Error(`Document ${documentId} does not exist`);
  const [firstPage] = await listPageImages(reader, documentId);
  const draftRows = await reader.query('SELECT 1 FROM drafts WHERE document_id = ?', [documentId]);
  const isOnWatch = (await getWatchItem(reader, documentId)) !== null;
  return { ...document, details, firstPage, isOnWatch, hasDraft: draftRows.length > 0 };
}

/** Reads the candidates in the order of `documentIds`. Rejects if an id is not in the Library. */
export async function checkMerge(
  reader: SqlReader,
  documentIds: readonly string[],
): Promise<MergeCheck> {
  const limitMessage = strings.formatMergeLimit(MAX_MERGED_DOCUMENT_COUNT, MAX_MERGED_PAGE_COUNT);
  if (documentIds.length > MAX_MERGED_DOCUMENT_COUNT) return { errorMessage: limitMessage };
  const candidates: MergeCandidate[] = [];
  for (const documentId of documentIds) candidates.push(await readCandidate(reader, documentId));
  if (getTotalPageCount(candidates) > MAX_MERGED_PAGE_COUNT) return { errorMessage: limitMessage };
  const documentWithDraft = candidates.find(({ hasDraft }) => hasDraft);
  return documentWithDraft
    ? { errorMessage: strings.formatUnsavedEdits(documentWithDraft.title) }
    : { candidates };
}

/**
 * Combines `documents`: the first non-default title, the first category, all distinct notes, and
 * `isFavorite` if any has it. The notes can exceed `MAX_NOTES_LENGTH`.
 */
export function combineInfo(documents: readonly LibraryDocument[]): DocumentInfo {
  const titledDocument = documents.find(({ hasDefaultTitle }) => !hasDefaultTitle) ?? documents[0];
  const notes = new Set(documents.map((document) => document.notes.trim()).filter(Boolean));
  return {
    title: titledDocument?.title ?? '',
    categoryId: documents.find(({ categoryId }) => categoryId !== null)?.categoryId ?? null,
    notes: [...notes].join('\n\n'),
    isFavorite: documents.some(({ isFavorite }) => isFavorite),
  };
}
