import { routes } from './routes';

/** The screens that work on a draft. Each takes the draft's id as a search parameter. */
export const draftRoutes = {
  scan: (draftId: string) => `${routes.scan}?draftId=${draftId}`,
  review: (draftId: string) => `${routes.review}?draftId=${draftId}`,
  crop: (draftId: string, pageId: string) => `${routes.crop(pageId)}?draftId=${draftId}`,
  documentInfo: (draftId: string) => `${routes.documentInfo}?draftId=${draftId}`,
} as const;

export function isDraftPathname(pathname: string): boolean {
  const prefixes = [routes.scan, routes.review, routes.crop(''), routes.documentInfo];
  return prefixes.some((prefix) => pathname.startsWith(prefix));
}
