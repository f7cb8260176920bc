import { listCodes } from '@/lib/features/codes/codeRows';
import type { DetectedCode } from '@/lib/features/codes/detectedCode';
import type { LibraryDocument } from '@/lib/features/documents/document';
import { getDocument } from '@/lib/features/documents/documentRows';
import type { PageImage } from '@/lib/features/pages/page';
import { listPageImages } from '@/lib/features/pages/pageRows';

import { libraryApi } from './libraryApi';

/** Each endpoint takes a document id. */
export const { useGetDocumentQuery, useListPageImagesQuery, useListCodesQuery } =
  libraryApi.injectEndpoints({
    endpoints: (build) => ({
      getDocument: build.query<LibraryDocument | null, string>({
        query:
          (id) =>
          ({ database }) =>
            getDocument(database, id),
        providesTags: (_result, _error, id) => [{ type: 'Document', id }],
      }),
      listPageImages: build.query<PageImage[], string>({
        query:
          (id) =>
          ({ database }) =>
            listPageImages(database, id),
        providesTags: (_result, _error, id) => [{ type: 'Document', id }],
      }),
      listCodes: build.query<DetectedCode[], string>({
        query:
          (id) =>
          ({ database }) =>
            listCodes(database, id),
        providesTags: (_result, _error, id) => [{ type: 'Recognition', id }],
      }),
    }),
  });
