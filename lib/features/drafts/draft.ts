import type { DrawnCode } from '@/lib/features/codes/detectedCode';
import type { DocumentInfo, SourceType } from '@/lib/features/documents/document';
import type { PageImage } from '@/lib/features/pages/page';
import { getEditKey } from '@/lib/features/pages/pageGeometry';
import { listPageImages } from '@/lib/features/pages/pageRows';
import type { TextLayer } from '@/lib/features/pages/pageTextFields';
import type { Dependencies } from '@/lib/foundation/dependencies';
import type { Quadrilateral } from '@/lib/services/geometry';

/** A file that pages are imported from. Each page of a scan is one file. */
export interface DraftFile {
  id: string;
  name: string;
  path: string;
  /** The temporary copy to move to `path`. Null once the file is known to be there. */
  incomingUri: string | null;
  sourceType: Exclude<SourceType, 'mixed'>;
  /** Null until the first page is imported. */
  pageCount: number | null;
  importedPageCount: number;
  /** Set on a recovered file whose import failed. It is not stored, so a restart tries again. */
  isUnreadable?: true;
}

export interface DraftPage extends PageImage {
  /** Null for a page that the edited document already has. */
  origin: { fileId: string; pageIndex: number } | null;
  /** The corners that the import straightened this photo to. */
  automaticCorners?: Quadrilateral;
}

/** What is known about a page before recognition. */
export interface PageContent {
  /** Null for an image. */
  textLayer: TextLayer | null;
  codes: DrawnCode[];
}

export interface DeletedPage {
  page: DraftPage;
  orderIndex: number;
}

export type ImportFailureCause =
  | 'empty'
  | 'unsupported'
  | 'password'
  | 'damaged'
  /** A HEIC or AVIF image, which not every device can decode. */
  | 'undecodable'
  /** A TIFF file, which only iOS decodes. */
  | 'unsupportedTiff'
  /** The temporary copy could not be read. */
  | 'unavailable'
  /** The temporary copy did not fit. */
  | 'storageFull'
  /** The temporary copy was gone when an interrupted import resumed. */
  | 'expired'
  /** A Wallet file whose `pass.json` is missing or cannot be parsed. */
  | 'invalidPass'
  | 'unsupportedPassCode'
  | 'oversizedPass'
  | 'tooManyPasses'
  | 'tooManyBytes'
  | 'tooManyPages'
  | 'tooManyPixels';

/** A file that was skipped, or one pass of it. */
export interface ImportFailure {
  fileName: string;
  cause: ImportFailureCause;
  /** The position of the skipped pass in its bundle, from 1. */
  passNumber?: number;
}

export interface SaveMode {
  isSeparate: boolean;
  usesFileNames: boolean;
}

export interface Draft {
  id: string;
  /** The document that Edit Pages opened, or null for a new document. */
  documentId: string | null;
  /** `getPagesKey` of the pages that the draft started with. */
  initialPagesKey: string;
  /** What was typed on Document Info, not yet validated. */
  info: DocumentInfo | null;
  saveMode: SaveMode;
  /** True if its files were found in the store without rows. */
  isRecovered: boolean;
  createdAt: number;
  files: DraftFile[];
  pages: DraftPage[];
  failures: ImportFailure[];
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
    saveMode: { isSeparate: false, usesFileNames: false },
    isRecovered: false,
    createdAt: clock.getTime(),
    files: [],
    pages: [],
    failures: [],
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
  return draft.files.filter(
    (file) => file.importedPageCount !== file.pageCount && !file.isUnreadable,
  );
}

export function listUnreadableFiles(draft: Draft): DraftFile[] {
  return draft.files.filter((file) => file.isUnreadable);
}

export function hasUnsavedChanges(draft: Draft): boolean {
  return (
    listPendingFiles(draft).length > 0 ||
    listUnreadableFiles(draft).length > 0 ||
    getPagesKey(draft.pages) !== draft.initialPagesKey
  );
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
