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
  /** The URI of the temporary copy to move to `path`. Null after the move. */
  incomingUri: string | null;
  sourceType: Exclude<SourceType, 'mixed'>;
  /** Null until the first page is imported. */
  pageCount: number | null;
  importedPageCount: number;
  /**
   * Set on a recovered file whose import failed. It is not persisted, so a restart retries the
   * import.
   */
  isUnreadable?: true;
}

export interface DraftPage extends PageImage {
  /** Null for a page that the edited document already has. */
  origin: { fileId: string; pageIndex: number } | null;
  /** The corners that the import straightened this photo to. */
  automaticCorners?: Quadrilateral;
}

/** The content of a page that is known at import, before recognition. */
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
  /** A backup, which is restored and not imported. */
  | 'backup'
  | 'password'
  | 'damaged'
  /** A HEIC or AVIF image, which not every device can decode. */
  | 'undecodable'
  /** A TIFF file, which only iOS decodes. */
  | 'unsupportedTiff'
  /** The temporary copy could not be read. */
  | 'unavailable'
  /** Storage was too full for the temporary copy. */
  | 'storageFull'
  /** The temporary copy no longer existed when an interrupted import resumed. */
  | 'expired'
  /** A Wallet file whose `pass.json` is missing or cannot be parsed. */
  | 'invalidPass'
  | 'unsupportedPassCode'
  | 'oversizedPass'
  | 'tooManyPasses'
  | 'tooManyBytes'
  | 'tooManyPages'
  | 'tooManyPixels';

/** A file, or one pass of a bundle, that was not imported. */
export interface ImportFailure {
  fileName: string;
  cause: ImportFailureCause;
  /** The 1-based position of the failed pass in its bundle. */
  passNumber?: number;
}

/**
 * `title` is absent while it is the default one, whose text depends on the language and time zone
 * and would no longer be recognized after a change of either.
 */
export type DraftInfo = Omit<DocumentInfo, 'title'> & { title?: string };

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
  /** The unvalidated values of the Document Info form. */
  info: DraftInfo | null;
  saveMode: SaveMode;
  /** True if its files were found in the store without rows. */
  isRecovered: boolean;
  createdAt: number;
  files: DraftFile[];
  pages: DraftPage[];
  failures: ImportFailure[];
  /** The undo stack of page deletions, oldest first. It is not persisted. */
  deletions: DeletedPage[][];
}

/** Returns a key that identifies the order and the edits of `pages`. */
export function getPagesKey(pages: readonly PageImage[]): string {
  return pages.map((page) => `${page.id}:${getEditKey(page)}`).join(',');
}

/** Lists the page ids in `pagesKey`, a result of `getPagesKey`. */
function listPageIds(pagesKey: string): string[] {
  return pagesKey.split(',').map((pageKey) => pageKey.slice(0, pageKey.indexOf(':')));
}

/** Appends to `draft` those of `savedPages` that were added to its document after it was created. */
export function appendConcurrentlyAddedPages(
  draft: Draft,
  savedPages: readonly PageImage[],
): Draft {
  const knownIds = new Set([
    ...listPageIds(draft.initialPagesKey),
    ...draft.pages.map((page) => page.id),
  ]);
  const addedPages = savedPages
    .filter((page) => !knownIds.has(page.id))
    .map((page) => ({ ...page, origin: null }));
  return { ...draft, pages: [...draft.pages, ...addedPages] };
}

/** Creates an empty draft in memory. It has no rows until its first file or edit. */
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

/** Lists the files of `draft` that have unimported pages, in import order. */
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
