import { countMissingDetails, type DetailCounts } from '@/lib/features/sharing/shareSelection';

import { createQueryFn, libraryApi } from './libraryApi';

export const { useCountMissingDetailsQuery } = libraryApi.injectEndpoints({
  endpoints: (build) => ({
    countMissingDetails: build.query<DetailCounts, string[]>({
      queryFn: createQueryFn(({ database }, documentIds) =>
        countMissingDetails(database, documentIds),
      ),
      providesTags: ['DocumentList'],
      keepUnusedDataFor: 0,
    }),
  }),
});
