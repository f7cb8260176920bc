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

/** Explains why a filter or a search lists nothing, and offers the way to more documents. */
export function NoDocumentsState({
  filter: { kind },
  isSearch,
  onClearFilter,
  onClearSearch,
}: NoDocumentsStateProps): ReactNode {
  if (isSearch) {
    const [message, label, onPress] =
      kind === 'all'
        ? [libraryStrings.noResultsMessage, libraryStrings.showAllDocuments, onClearSearch]
        : [
            libraryStrings.noFilteredResultsMessage,
            libraryStrings.searchAllDocuments,
            onClearFilter,
          ];
    return (
      <EmptyState icon="text-search" title={libraryStrings.noResultsTitle} message={message}>
        <Button label={label} variant="tinted" onPress={onPress} />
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
