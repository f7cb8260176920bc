import { captureStrings } from '@/lib/i18n/capture';

import type { Draft, DraftPage } from './draft';
import { getDefaultInfo, getFileTitle } from './draftTitles';

export interface DocumentPlan {
  /** Taken from the draft, so that saving it twice cannot create a second document. */
  id: string;
  title: string;
  hasDefaultTitle: boolean;
  pages: DraftPage[];
}

/** Plans one document for each imported file and one for all scanned pages, in page order. */
export function planSeparateDocuments(draft: Draft, usesFileNames: boolean): DocumentPlan[] {
  const firstScan = draft.files.find((file) => file.sourceType === 'scan');
  const documentIdsByFileId = new Map<string | undefined, string | undefined>(
    draft.files.map((file) => [file.id, file.sourceType === 'scan' ? firstScan?.id : file.id]),
  );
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
