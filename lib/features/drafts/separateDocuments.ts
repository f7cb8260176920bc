import { documentInfoSchema, MAX_TITLE_LENGTH } from '@/lib/features/documents/documentInfoSchema';
import { truncateText } from '@/lib/foundation/text/truncateText';
import { countCharacters } from '@/lib/foundation/text/typedText';
import { captureStrings } from '@/lib/i18n/strings';

import type { Draft, DraftFile, DraftPage } from './draft';
import { getDefaultInfo, getFileTitle } from './draftTitles';
import { parseSourcePath } from './sourcePaths';

const titleSchema = documentInfoSchema.shape.title;

export interface DocumentPlan {
  /** The id of the draft or of one of its files, which makes a repeated save idempotent. */
  id: string;
  title: string;
  hasDefaultTitle: boolean;
  pages: DraftPage[];
}

/**
 * Returns the key that groups files into documents: `id`, or for a recovered scan the document key
 * in `path`.
 */
function getGroupKey({ id, path, sourceType }: DraftFile, isRecovered: boolean): string {
  if (sourceType !== 'scan' || !isRecovered) return id;
  return parseSourcePath(path)?.documentKey ?? sourceType;
}

/**
 * Appends `documentNumber` to `title`, which is truncated so that the result fits
 * `MAX_TITLE_LENGTH`.
 */
function getNumberedTitle(title: string, documentNumber: number): string {
  const maxLength =
    MAX_TITLE_LENGTH - captureStrings.formatNumberedTitle('', documentNumber).length;
  const baseTitle = countCharacters(title) > maxLength ? truncateText(title, maxLength) : title;
  return captureStrings.formatNumberedTitle(baseTitle, documentNumber);
}

/** Groups the pages of `draft` by `getGroupKey`. A group's document id is its first file's id. */
function groupPagesByDocumentId(draft: Draft): Map<string, DraftPage[]> {
  const documentIdsByKey = new Map<string, string>();
  const documentIdsByFileId = new Map<string, string>();
  for (const file of draft.files) {
    const key = getGroupKey(file, draft.isRecovered);
    const documentId = documentIdsByKey.get(key) ?? file.id;
    documentIdsByKey.set(key, documentId);
    documentIdsByFileId.set(file.id, documentId);
  }

  const pagesByDocumentId = new Map<string, DraftPage[]>();
  for (const page of draft.pages) {
    const documentId = (page.origin && documentIdsByFileId.get(page.origin.fileId)) ?? draft.id;
    const pages = pagesByDocumentId.get(documentId) ?? [];
    pages.push(page);
    pagesByDocumentId.set(documentId, pages);
  }
  return pagesByDocumentId;
}

/**
 * Plans one document for each imported file and for each scanned page, in page order. Each is named
 * by its file if `usesFileNames`, or else by `typedTitle` and its number. The default title replaces
 * an invalid `typedTitle`.
 */
export function planSeparateDocuments(
  draft: Draft,
  usesFileNames: boolean,
  typedTitle?: string,
): DocumentPlan[] {
  const pagesByDocumentId = groupPagesByDocumentId(draft);
  const defaultTitle = titleSchema.parse(getDefaultInfo(draft).title);
  const baseTitle = titleSchema.safeParse(typedTitle).data ?? defaultTitle;
  return [...pagesByDocumentId].map(([id, pages], index) => {
    const fileTitle = usesFileNames ? getFileTitle(draft, pages) : null;
    const title = fileTitle ?? getNumberedTitle(baseTitle, index + 1);
    return { id, title, hasDefaultTitle: fileTitle === null && baseTitle === defaultTitle, pages };
  });
}
