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

/** Holds the chosen filter, and returns to All if its category is deleted or nothing is expiring. */
export function useLibraryFilter(today: CalendarDate): FilterState {
  const [chosenFilter, setFilter] = useState(ALL_DOCUMENTS);
  const { data: categories } = useListCategoriesQuery();
  const { data: expiringCount = 0 } = useGetExpiringCountQuery(today);
  const hasExpiringDocuments = expiringCount > 0;
  const expiringFilter = useMemo(
    () => (hasExpiringDocuments ? createExpiringFilter(today) : null),
    [hasExpiringDocuments, today],
  );

  // The choice is dropped, so that a document that expires later does not bring the filter back.
  if (chosenFilter.kind === 'expiring' && chosenFilter !== expiringFilter) {
    setFilter(expiringFilter ?? ALL_DOCUMENTS);
  }
  const isDeleted =
    chosenFilter.kind === 'category' &&
    !categories?.some(({ id }) => id === chosenFilter.categoryId);
  return { filter: isDeleted ? ALL_DOCUMENTS : chosenFilter, expiringFilter, setFilter };
}
