import { getDocumentCount } from '@/lib/features/library/libraryFilter';

import { libraryApi } from './libraryApi';

const libraryListApi = libraryApi.injectEndpoints({
  endpoints: (build) => ({
    getDocumentCount: build.query<number, void>({
      query:
        () =>
        ({ database }) =>
          getDocumentCount(database),
      providesTags: ['DocumentList'],
    }),
  }),
});

export const { useGetDocumentCountQuery } = libraryListApi;
