import type { CountedCategory } from '@/lib/features/categories/category';
import { listCategories } from '@/lib/features/categories/categoryRows';

import { libraryApi } from './libraryApi';

export const { useListCategoriesQuery } = libraryApi.injectEndpoints({
  endpoints: (build) => ({
    listCategories: build.query<CountedCategory[], void>({
      query:
        () =>
        ({ database }) =>
          listCategories(database),
      providesTags: ['Categories', 'DocumentList'],
    }),
  }),
});
