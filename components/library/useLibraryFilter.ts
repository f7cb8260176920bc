import { useMemo, useState } from 'react';

import { ALL_DOCUMENTS, type LibraryFilter } from '@/lib/database/libraryFilter';
import { createExpiringFilter } from '@/lib/features/library/expiry';
import type { CalendarDate } from '@/lib/foundation/values/calendarDate';
import { useListCategoriesQuery } from '@/lib/store/categoriesApi';
import { useGetExpiringCountQuery } from '@/lib/store/libraryListApi';

interface FilterState {
  filter: LibraryFilter;
  /** Null while no document is expiring. */
  expiringFilter: LibraryFilter | null;
  setFilter: (filter: LibraryFilter) => void;
}

/**
 * Holds the selected filter. It resets to All if its category is deleted, or nothing is expiring on
 * `today`.
 */
export function useLibraryFilter(today: CalendarDate): FilterState {
  const [selectedFilter, setFilter] = useState(ALL_DOCUMENTS);
  const { data: categories } = useListCategoriesQuery();
  const { data: expiringCount = 0 } = useGetExpiringCountQuery(today);
  const hasExpiringDocuments = expiringCount > 0;
  const expiringFilter = useMemo(
    () => (hasExpiringDocuments ? createExpiringFilter(today) : null),
    [hasExpiringDocuments, today],
  );

  // The state is reset, so that a document that expires later does not reactivate the filter.
  if (selectedFilter.kind === 'expiring' && selectedFilter !== expiringFilter) {
    setFilter(expiringFilter ?? ALL_DOCUMENTS);
  }
  const isCategoryDeleted =
    selectedFilter.kind === 'category' &&
    !categories?.some(({ id }) => id === selectedFilter.categoryId);
  return { filter: isCategoryDeleted ? ALL_DOCUMENTS : selectedFilter, expiringFilter, setFilter };
}
