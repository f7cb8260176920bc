import type { DocumentInfo, SourceType } from '@/lib/features/documents/document';
import type { PageImage } from '@/lib/features/pages/page';
import { getEditKey } from '@/lib/features/pages/pageGeometry';
import { listPageImages } from '@/lib/features/pages/pageRows';
import type { Dependencies } from '@/lib/foundation/dependencies';

/** A file in the store that pages are imported from. Each page of a scan is one file. */
export interface DraftFile {
  id: string;
  name: string;
  path: string;
  sourceType: Exclude<SourceType, 'mixed'>;
  /** Null until the first page is imported. */
  pageCount: number | null;
  importedPageCount: number;
}

export interface DraftPage extends PageImage {
  /** Null for a page that the edited document already has. */
  origin: { fileId: string; pageIndex: number } | null;
}

export interface DeletedPage {
  page: DraftPage;
  orderIndex: number;
}

export interface Draft {
  id: string;
  /** The document that Edit Pages opened, or null for a new document. */
  documentId: string | null;
  /** `getPagesKey` of the pages that the draft started with. */
  initialPagesKey: string;
  /** What was typed on Document Info, not yet validated. */
  info: DocumentInfo | null;
  createdAt: number;
  files: DraftFile[];
  pages: DraftPage[];
  /** One entry for each delete that can be undone, oldest first. It does not survive a restart. */
  deletions: DeletedPage[][];
}

/** Identifies the order and the pixels of `pages`. */
export function getPagesKey(pages: readonly PageImage[]): string {
  return pages.map((page) => `${page.id}:${getEditKey(page)}`).join();
}

/** Appends those of `savedPages` that a restore added to the document after the draft started. */
export function appendUnseenPages(draft: Draft, savedPages: readonly PageImage[]): Draft {
  const unseenPages = savedPages
    .filter(({ id }) => !draft.initialPagesKey.includes(`${id}:`))
    .filter(({ id }) => !draft.pages.some((page) => page.id === id))
    .map((page) => ({ ...page, origin: null }));
  return { ...draft, pages: [...draft.pages, ...unseenPages] };
}

/** The draft is not stored until a file is added or an edit is made. */
export function createDraft({ clock, idGenerator }: Dependencies<'clock' | 'idGenerator'>): Draft {
  return {
    id: idGenerator.createId(),
    documentId: null,
    initialPagesKey: getPagesKey([]),
    info: null,
    createdAt: clock.getTime(),
    files: [],
    pages: [],
    deletions: [],
  };
}

export async function createEditDraft(
  dependencies: Dependencies<'clock' | 'database' | 'idGenerator'>,
  documentId: string,
): Promise<Draft> {
  const pages = await listPageImages(dependencies.database, documentId);
  return {
    ...createDraft(dependencies),
    documentId,
    initialPagesKey: getPagesKey(pages),
    pages: pages.map((page) => ({ ...page, origin: null })),
  };
}

/** Lists the files that have pages left to import, in import order. */
export function listPendingFiles(draft: Draft): DraftFile[] {
  return draft.files.filter((file) => file.importedPageCount !== file.pageCount);
}

export function hasUnsavedChanges(draft: Draft): boolean {
  return listPendingFiles(draft).length > 0 || getPagesKey(draft.pages) !== draft.initialPagesKey;
}

/** Lists the files that at least one of `pages` was imported from. */
export function listUsedFiles(draft: Draft, pages: readonly DraftPage[]): DraftFile[] {
  const fileIds = new Set(pages.map((page) => page.origin?.fileId));
  return draft.files.filter((file) => fileIds.has(file.id));
}

export function combineSourceTypes(sourceTypes: readonly SourceType[]): SourceType {
  const [firstType = 'mixed'] = sourceTypes;
  return sourceTypes.every((sourceType) => sourceType === firstType) ? firstType : 'mixed';
}
