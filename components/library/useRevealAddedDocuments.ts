import { useEffect, useEffectEvent } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import { getDocumentCount } from '@/lib/database/libraryFilter';
import {
  isSearchView,
  listDocumentIds,
  type LibraryView,
} from '@/lib/features/library/libraryView';
import type { LibraryEventMap } from '@/lib/foundation/libraryEvents';
import { logError } from '@/lib/services/logger';
import { useGetDocumentCountQuery } from '@/lib/store/libraryListApi';

/** Calls `showAllDocuments` when a document is saved or restored that `view` does not list. */
export function useRevealAddedDocuments(view: LibraryView, showAllDocuments: () => void): void {
  const { database, events, logger } = useRuntime();
  const { data: renderedCount = 0 } = useGetDocumentCountQuery();

  const revealDocuments = useEffectEvent(async (documentIds: readonly string[]) => {
    if (view.filter.kind === 'all' && !isSearchView(view)) return;
    // An edit can also remove a document from `view`, but does not increase the count.
    if ((await getDocumentCount(database)) <= renderedCount) return;
    const listedIds = new Set((await listDocumentIds(database, view)).documentIds);
    if (!documentIds.every((id) => listedIds.has(id))) showAllDocuments();
  });

  useEffect(() => {
    function handleChange({ documentIds }: LibraryEventMap['documentsChanged']): void {
      revealDocuments(documentIds).catch((error) => logError(logger, 'revealDocuments', error));
    }
    events.on('documentsChanged', handleChange);
    return () => events.off('documentsChanged', handleChange);
  }, [events, logger]);
}
