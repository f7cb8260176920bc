import { routes } from './routes';

export type EditorTool = 'crop' | 'filter';

const PAGE_EDITOR_PATH = '/page-editor';
const DRAFT_PATH_PREFIXES = [routes.scan, routes.review, PAGE_EDITOR_PATH, routes.documentInfo];

export function getScanRoute(draftId: string): string {
  return `${routes.scan}?draftId=${draftId}`;
}

export function getReviewRoute(draftId: string): string {
  return `${routes.review}?draftId=${draftId}`;
}

export function getPageEditorRoute(
  draftId: string,
  pageId: string,
  tool: EditorTool = 'crop',
): string {
  return `${PAGE_EDITOR_PATH}/${pageId}?draftId=${draftId}&tool=${tool}`;
}

export function getDocumentInfoRoute(draftId: string): string {
  return `${routes.documentInfo}?draftId=${draftId}`;
}

/** Returns true if `pathname` belongs to a screen that edits a draft. */
export function isDraftPathname(pathname: string): boolean {
  return DRAFT_PATH_PREFIXES.some((prefix) => pathname.startsWith(prefix));
}
