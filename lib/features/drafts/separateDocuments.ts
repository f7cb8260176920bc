import { captureStrings } from '@/lib/i18n/capture';

import type { Draft, DraftFile, DraftPage } from './draft';
import { getDefaultInfo, getFileTitle } from './draftTitles';
import { parseSourcePath } from './sourcePaths';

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

/** Plans one document for each imported file and for each scanned page, in page order. */
export function planSeparateDocuments(draft: Draft, usesFileNames: boolean): DocumentPlan[] {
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

  const defaultTitle = getDefaultInfo(draft).title;
  return [...pagesByDocumentId].map(([id, pages], index) => {
    const fileTitle = usesFileNames ? getFileTitle(draft, pages) : null;
    const title = fileTitle ?? captureStrings.numberedTitle(defaultTitle, index + 1);
    return { id, title, hasDefaultTitle: fileTitle === null, pages };
  });
}
