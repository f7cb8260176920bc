/** The paths of the files in `app/`. */
export const routes = {
  library: '/',
  watchItems: '/watch-items',
  categories: '/categories',
  settings: '/settings',
  backup: '/backup',
  licenses: '/licenses',
  scan: '/scan',
  review: '/review',
  crop: (pageId: string) => `/crop/${pageId}`,
  documentInfo: '/document-info',
  /** Opens on the page `pageId`, and marks the words of `query` in the Text tab. */
  document: (documentId: string, parameters: { pageId?: string; query?: string } = {}) => ({
    pathname: '/documents/[documentId]',
    params: { documentId, ...parameters },
  }),
  syncToWatch: (documentId: string) => `/documents/${documentId}/sync`,
  code: (documentId: string, codeId: string) => `/documents/${documentId}/codes/${codeId}`,
} as const;
