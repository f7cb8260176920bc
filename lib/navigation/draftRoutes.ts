import { routes } from './routes';

export type EditorTool = 'crop' | 'filter';

/** The screens that work on a draft. Each takes the draft's id as a search parameter. */
export const draftRoutes = {
  scan: (draftId: string) => `${routes.scan}?draftId=${draftId}`,
  review: (draftId: string) => `${routes.review}?draftId=${draftId}`,
  pageEditor: (draftId: string, pageId: string, tool: EditorTool = 'crop') =>
    `${routes.pageEditor(pageId)}?draftId=${draftId}&tool=${tool}`,
  documentInfo: (draftId: string) => `${routes.documentInfo}?draftId=${draftId}`,
} as const;

export function isDraftPathname(pathname: string): boolean {
  const prefixes = [routes.scan, routes.review, routes.pageEditor(''), routes.documentInfo];
  return prefixes.some((prefix) => pathname.startsWith(prefix));
}
