export type DetailTab = 'text' | 'codes' | 'info';

/** Document Detail's search parameters. expo-router accepts a type alias, but not an interface. */
export type DetailParameters = {
  /** Defaults to `codes` for a ticket or a card that has no `pageId`, and otherwise to `text`. */
  tab?: DetailTab;
  /** The current page. Defaults to the first. */
  pageId?: string;
  /** The code that the Codes tab opens at. */
  codeId?: string;
  /** The Library's query. Its matches are marked in the text and on the page image. */
  query?: string;
  /** Set for a result from Similar matches, so that the similar words are marked too. */
  match?: 'similar';
};

/** Without `documentId`, the typed code becomes a new document. */
export type AddCodeParameters = { documentId?: string; pageId?: string };

interface Route<RouteParameters> {
  pathname: string;
  params: RouteParameters;
}

/** The paths of the files in `app/` that have no dynamic segment. */
export const routes = {
  library: '/',
  watchItems: '/watch-items',
  categories: '/categories',
  trash: '/recently-deleted',
  settings: '/settings',
  backup: '/backup',
  recovery: '/recovery',
  licenses: '/licenses',
  suggestedTitles: '/suggested-titles',
  scan: '/scan',
  review: '/review',
  documentInfo: '/document-info',
} as const;

export function getAddCodeRoute(parameters: AddCodeParameters = {}): Route<AddCodeParameters> {
  return { pathname: '/add-code', params: parameters };
}

export function getDocumentRoute(
  documentId: string,
  parameters: DetailParameters = {},
): Route<DetailParameters & { documentId: string }> {
  return { pathname: '/documents/[documentId]', params: { documentId, ...parameters } };
}

export function getSyncToWatchRoute(documentId: string): string {
  return `/documents/${documentId}/sync`;
}

export function getClipRoute(documentId: string, pageId: string): string {
  return `/documents/${documentId}/clip/${pageId}`;
}

export function getCodeRoute(documentId: string, codeId: string): string {
  return `/documents/${documentId}/codes/${codeId}`;
}

/** Returns the route of the passes of one flight or event on `date`, opened at `entryId`. */
export function getPassRoute(date: string, entryId: string): string {
  return `/passes/${date}/${entryId}`;
}
