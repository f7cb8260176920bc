import { countMissingDetails, type DetailCounts } from '@/lib/features/sharing/shareSelection';

import { libraryApi } from './libraryApi';

export const { useCountMissingDetailsQuery } = libraryApi.injectEndpoints({
  endpoints: (build) => ({
    countMissingDetails: build.query<DetailCounts, string[]>({
      query:
        (documentIds) =>
        ({ database }) =>
          countMissingDetails(database, documentIds),
      providesTags: ['DocumentList'],
      keepUnusedDataFor: 0,
    }),
  }),
});
