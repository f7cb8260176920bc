export type DetailTab = 'text' | 'codes' | 'info';

/** Where Document Detail opens. A type alias, which expo-router accepts as search parameters. */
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

/** The paths of the files in `app/`. */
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
  addCode: (parameters: AddCodeParameters = {}) => ({ pathname: '/add-code', params: parameters }),
  scan: '/scan',
  review: '/review',
  pageEditor: (pageId: string) => `/page-editor/${pageId}`,
  documentInfo: '/document-info',
  document: (documentId: string, parameters: DetailParameters = {}) => ({
    pathname: '/documents/[documentId]',
    params: { documentId, ...parameters },
  }),
  syncToWatch: (documentId: string) => `/documents/${documentId}/sync`,
  clip: (documentId: string, pageId: string) => `/documents/${documentId}/clip/${pageId}`,
  code: (documentId: string, codeId: string) => `/documents/${documentId}/codes/${codeId}`,
  /** Opens the passes of one flight or event on `date`, at the entry with the id `entryId`. */
  pass: (date: string, entryId: string) => `/passes/${date}/${entryId}`,
} as const;
