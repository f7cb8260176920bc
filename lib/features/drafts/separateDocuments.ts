import { documentInfoSchema, MAX_TITLE_LENGTH } from '@/lib/features/documents/documentInfoSchema';
import { truncateText } from '@/lib/foundation/text/truncateText';
import { countCharacters } from '@/lib/foundation/text/typedText';
import { captureStrings } from '@/lib/i18n/strings';

import type { Draft, DraftFile, DraftPage } from './draft';
import { getDefaultInfo, getFileTitle } from './draftTitles';
import { parseSourcePath } from './sourcePaths';

const titleSchema = documentInfoSchema.shape.title;

export interface DocumentPlan {
  /** Taken from the draft, so that saving it twice cannot create a second document. */
  id: string;
  title: string;
  hasDefaultTitle: boolean;
  pages: DraftPage[];
}

/** Recovered scans stay together with the pages of the document that they came from. */
function getGroupKey({ id, path, sourceType }: DraftFile, isRecovered: boolean): string {
  if (sourceType !== 'scan' || !isRecovered) return id;
  return parseSourcePath(path)?.documentKey ?? sourceType;
}

/** Shortens `title` if the number would make it too long. */
function getNumberedTitle(title: string, documentNumber: number): string {
  const maxLength =
    MAX_TITLE_LENGTH - captureStrings.formatNumberedTitle('', documentNumber).length;
  const baseTitle = countCharacters(title) > maxLength ? truncateText(title, maxLength) : title;
  return captureStrings.formatNumberedTitle(baseTitle, documentNumber);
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
  const documentIdsByKey = new Map<string, string>();
  const documentIdsByFileId = new Map<string | undefined, string | undefined>();
  for (const file of draft.files) {
    const key = getGroupKey(file, draft.isRecovered);
    if (!documentIdsByKey.has(key)) documentIdsByKey.set(key, file.id);
    documentIdsByFileId.set(file.id, documentIdsByKey.get(key));
  }
  const pagesByDocumentId = new Map<string, DraftPage[]>();
  for (const page of draft.pages) {
    const documentId = documentIdsByFileId.get(page.origin?.fileId) ?? draft.id;
    pagesByDocumentId.set(documentId, [...(pagesByDocumentId.get(documentId) ?? []), page]);
  }

  const defaultTitle = titleSchema.parse(getDefaultInfo(draft).title);
  const baseTitle = titleSchema.safeParse(typedTitle).data ?? defaultTitle;
  return [...pagesByDocumentId].map(([id, pages], index) => {
    const fileTitle = usesFileNames ? getFileTitle(draft, pages) : null;
    const title = fileTitle ?? getNumberedTitle(baseTitle, index + 1);
    return { id, title, hasDefaultTitle: fileTitle === null && baseTitle === defaultTitle, pages };
  });
}
