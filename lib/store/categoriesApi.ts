import type { CountedCategory } from '@/lib/features/categories/category';
import { listCategories } from '@/lib/features/categories/categoryRows';

import { createQueryFn, libraryApi } from './libraryApi';

export const { useListCategoriesQuery } = libraryApi.injectEndpoints({
  endpoints: (build) => ({
    listCategories: build.query<CountedCategory[], void>({
      queryFn: createQueryFn(({ database }) => listCategories(database)),
      providesTags: ['Categories', 'DocumentList'],
    }),
  }),
});
