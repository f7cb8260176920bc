import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { getViewKey, type LibraryView } from '@/lib/features/library/libraryView';
import { libraryStrings } from '@/lib/i18n/library';
import { subscribeToBackButton } from '@/lib/navigation/backButton';

interface DocumentSelection {
  /** Undefined outside multi-select. */
  selectedIds: ReadonlySet<string> | undefined;
  /** Starts multi-select if necessary, and replaces the selection. */
  selectIds: (documentIds: readonly string[]) => void;
  toggleId: (documentId: string) => void;
  endSelection: () => void;
}

export function useDocumentSelection(view: LibraryView): DocumentSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>();
  const endSelection = useCallback(() => setSelectedIds(undefined), []);
  const isSelecting = selectedIds !== undefined;
  useAnnouncement(isSelecting ? libraryStrings.selectedCount(selectedIds.size) : null);

  // A new filter or query empties the selection, so that no action applies to an unlisted document.
  const viewKey = getViewKey(view);
  const [previousViewKey, setPreviousViewKey] = useState(viewKey);
  if (viewKey !== previousViewKey) {
    setPreviousViewKey(viewKey);
    if (isSelecting) setSelectedIds(new Set());
  }

  useFocusEffect(useCallback(() => endSelection, [endSelection]));

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting) return;
      return subscribeToBackButton(endSelection);
    }, [isSelecting, endSelection]),
  );

  return {
    selectedIds,
    selectIds: (documentIds) => setSelectedIds(new Set(documentIds)),
    toggleId: (documentId) =>
      setSelectedIds((previousIds) => {
        const nextIds = new Set(previousIds);
        if (!nextIds.delete(documentId)) nextIds.add(documentId);
        return nextIds;
      }),
    endSelection,
  };
}
