import { useState } from 'react';

import { ALL_DOCUMENTS, type LibraryFilter } from '@/lib/database/libraryFilter';
import { useListCategoriesQuery } from '@/lib/store/categoriesApi';

/** Holds the chosen filter, and falls back to All if its category is deleted. */
export function useLibraryFilter(): [LibraryFilter, (filter: LibraryFilter) => void] {
  const [filter, setFilter] = useState(ALL_DOCUMENTS);
  const { data: categories } = useListCategoriesQuery();
  const isDeleted =
    filter.kind === 'category' && !categories?.some(({ id }) => id === filter.categoryId);
  return [isDeleted ? ALL_DOCUMENTS : filter, setFilter];
}
