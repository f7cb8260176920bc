import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import type { LibraryFilter } from '@/lib/database/libraryFilter';
import { libraryStrings } from '@/lib/i18n/strings';

const FILTER_TILES = {
  favorites: { icon: 'star-outline', color: 'favorite' },
  category: { icon: 'folder-outline', color: 'violet' },
  uncategorized: { icon: 'check-all', color: 'success' },
} as const;

interface NoDocumentsStateProps {
  filter: LibraryFilter;
  isSearch: boolean;
  onClearFilter: () => void;
  onClearSearch: () => void;
}

/** The empty state of `filter`, or of a search in it, with a button that widens the view. */
export function NoDocumentsState({
  filter: { kind },
  isSearch,
  onClearFilter,
  onClearSearch,
}: NoDocumentsStateProps): ReactNode {
  if (isSearch) {
    const isFiltered = kind !== 'all';
    return (
      <EmptyState
        icon="text-search"
        title={libraryStrings.noResultsTitle}
        message={
          isFiltered ? libraryStrings.noFilteredResultsMessage : libraryStrings.noResultsMessage
        }
      >
        <Button
          label={isFiltered ? libraryStrings.searchAllDocuments : libraryStrings.showAllDocuments}
          variant="tinted"
          onPress={isFiltered ? onClearFilter : onClearSearch}
        />
      </EmptyState>
    );
  }
  // An empty library has its own screen, and an empty Expiring returns to All, so this is transient.
  if (kind === 'all' || kind === 'expiring') return null;
  return (
    <EmptyState {...FILTER_TILES[kind]} {...libraryStrings.emptyFilters[kind]}>
      <Button label={libraryStrings.showAllDocuments} variant="tinted" onPress={onClearFilter} />
    </EmptyState>
  );
}
