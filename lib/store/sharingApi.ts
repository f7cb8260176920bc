import { countUnanalyzedDocuments } from '@/lib/features/sharing/shareSelection';

import { libraryApi } from './libraryApi';

export const { useCountUnanalyzedDocumentsQuery } = libraryApi.injectEndpoints({
  endpoints: (build) => ({
    countUnanalyzedDocuments: build.query<number, string[]>({
      query:
        (documentIds) =>
        ({ database }) =>
          countUnanalyzedDocuments(database, documentIds),
      providesTags: ['DocumentList'],
      keepUnusedDataFor: 0,
    }),
  }),
});
