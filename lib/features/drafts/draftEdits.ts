import type { DocumentInfo } from '@/lib/features/documents/document';
import { normalizeCorners } from '@/lib/features/pages/pageCorners';
import { getSourceSize, rotatePageBy } from '@/lib/features/pages/pageGeometry';
import type { Quadrilateral } from '@/lib/services/geometry';
import type { PageFilter } from '@/lib/services/imageProcessor';

import { undoCorrections } from './corrections';
import type { Draft, DraftFile, DraftPage, SaveMode } from './draft';
import { omitDefaultTitle } from './draftTitles';

export type DraftEdit =
  | { type: 'move'; pageId: string; toIndex: number }
  | { type: 'shift'; pageIds: readonly string[]; direction: 'earlier' | 'later' }
  | { type: 'rotate'; pageIds: readonly string[] }
  | { type: 'setCorners'; pageId: string; corners: Quadrilateral | null }
  | { type: 'setFilter'; pageIds: readonly string[]; filter: PageFilter }
  | { type: 'revert'; pages: readonly DraftPage[]; deletionCount: number }
  | { type: 'delete'; pageIds: readonly string[] }
  | { type: 'undoDelete' }
  | { type: 'undoCorrections' }
  | { type: 'setInfo'; info: DocumentInfo }
  | { type: 'setSaveMode'; saveMode: SaveMode }
  | { type: 'dismissFailure'; failureIndex: number };

function movePage(pages: readonly DraftPage[], pageId: string, toIndex: number): DraftPage[] {
  const otherPages = pages.filter((page) => page.id !== pageId);
  otherPages.splice(toIndex, 0, ...pages.filter((page) => page.id === pageId));
  return otherPages;
}

/** Swaps each of `pageIds` with the preceding page, unless that page is also in `pageIds`. */
function shiftPagesEarlier(pages: readonly DraftPage[], pageIds: readonly string[]): DraftPage[] {
  const shiftedPages: DraftPage[] = [];
  for (const page of pages) {
    const previousPage = shiftedPages.at(-1);
    const canShift =
      pageIds.includes(page.id) && previousPage && !pageIds.includes(previousPage.id);
    if (canShift) shiftedPages.splice(-1, 0, page);
    else shiftedPages.push(page);
  }
  return shiftedPages;
}

function deletePages(draft: Draft, pageIds: readonly string[]): Draft {
  const deletion = draft.pages
    .map((page, orderIndex) => ({ page, orderIndex }))
    .filter(({ page }) => pageIds.includes(page.id));
  if (deletion.length === 0) return draft;
  return {
    ...draft,
    pages: draft.pages.filter((page) => !pageIds.includes(page.id)),
    deletions: [...draft.deletions, deletion],
  };
}

function undoDelete(draft: Draft): Draft {
  const pages = [...draft.pages];
  for (const { page, orderIndex } of draft.deletions.at(-1) ?? [])
    pages.splice(orderIndex, 0, page);
  return { ...draft, pages, deletions: draft.deletions.slice(0, -1) };
}

/** Undoes each deletion after the first `deletionCount`, and restores the edits of `oldPages`. */
function revertPages(draft: Draft, oldPages: readonly DraftPage[], deletionCount: number): Draft {
  let undoneDraft = draft;
  while (undoneDraft.deletions.length > deletionCount) undoneDraft = undoDelete(undoneDraft);
  const oldPagesById = new Map(oldPages.map((page) => [page.id, page]));
  const pages = undoneDraft.pages.map((page) => oldPagesById.get(page.id) ?? page);
  return { ...undoneDraft, pages };
}

function updatePages(
  draft: Draft,
  pageIds: readonly string[],
  updatePage: (page: DraftPage) => DraftPage,
): Draft {
  const pages = draft.pages.map((page) => (pageIds.includes(page.id) ? updatePage(page) : page));
  return { ...draft, pages };
}

/**
 * Applies `edit` to `draft`. Unchanged pages keep their object identity, so their tiles do not
 * re-render.
 */
export function applyEdit(draft: Draft, edit: DraftEdit): Draft {
  switch (edit.type) {
    case 'move':
      return { ...draft, pages: movePage(draft.pages, edit.pageId, edit.toIndex) };
    case 'shift': {
      const pages =
        edit.direction === 'earlier'
          ? shiftPagesEarlier(draft.pages, edit.pageIds)
          : shiftPagesEarlier([...draft.pages].reverse(), edit.pageIds).reverse();
      return { ...draft, pages };
    }
    case 'rotate':
      return updatePages(draft, edit.pageIds, (page) => ({
        ...rotatePageBy(page, 90),
        isRotationManual: true,
      }));
    case 'setCorners':
      return updatePages(draft, [edit.pageId], (page) => ({
        ...page,
        corners: edit.corners && normalizeCorners(edit.corners, getSourceSize(page)),
      }));
    case 'setFilter':
      return updatePages(draft, edit.pageIds, (page) => ({ ...page, filter: edit.filter }));
    case 'revert':
      return revertPages(draft, edit.pages, edit.deletionCount);
    case 'delete':
      return deletePages(draft, edit.pageIds);
    case 'undoDelete':
      return undoDelete(draft);
    case 'undoCorrections':
      return undoCorrections(draft);
    case 'setInfo':
      return { ...draft, info: omitDefaultTitle(draft, edit.info) };
    case 'setSaveMode':
      return { ...draft, saveMode: edit.saveMode };
    case 'dismissFailure':
      return {
        ...draft,
        failures: draft.failures.filter((_, index) => index !== edit.failureIndex),
      };
  }
}

/** Replaces the entry of `draft.files` that has the id of `file`. */
export function replaceFile(draft: Draft, file: DraftFile): Draft {
  const files = draft.files.map((draftFile) => (draftFile.id === file.id ? file : draftFile));
  return { ...draft, files };
}

/** Appends `page` to `draft`, and stores `file`, whose page counts include `page`. */
export function appendImportedPage(draft: Draft, file: DraftFile, page: DraftPage): Draft {
  return { ...replaceFile(draft, file), pages: [...draft.pages, page] };
}

/** Removes `fileIds` and their pages from `draft`, including its undo stack. */
export function removeFiles(draft: Draft, fileIds: ReadonlySet<string>): Draft {
  const isRetained = ({ origin }: DraftPage): boolean => !origin || !fileIds.has(origin.fileId);
  return {
    ...draft,
    files: draft.files.filter((file) => !fileIds.has(file.id)),
    pages: draft.pages.filter(isRetained),
    deletions: draft.deletions
      .map((deletion) => deletion.filter(({ page }) => isRetained(page)))
      .filter((deletion) => deletion.length > 0),
  };
}
