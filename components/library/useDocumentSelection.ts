import { skipToken } from '@reduxjs/toolkit/query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBlockSecondTap } from '@/hooks/useBlockSecondTap';
import { getFilterKey } from '@/lib/database/libraryFilter';
import type { LibraryView } from '@/lib/features/library/libraryView';
import type { Money } from '@/lib/foundation/values/money';
import { libraryStrings } from '@/lib/i18n/strings';
import { subscribeToBackButton } from '@/lib/navigation/backButton';
import { useListTotalsQuery, useListViewIdsQuery } from '@/lib/store/libraryListApi';

interface DocumentSelection {
  /** Undefined outside multi-select. */
  selectedIds: ReadonlySet<string> | undefined;
  /** `selectedIds` as an array, which keeps its identity until the selection changes. */
  documentIds: readonly string[];
  /** The sum of the selected amounts in each currency. */
  totals: readonly Money[];
  /** True if `ViewIds.primaryIds` is not empty and `selectedIds` includes all of it. */
  isViewSelected: boolean;
  /** The number of selected documents that the view does not list. */
  unlistedCount: number;
  /** Starts multi-select if necessary, and replaces the selection. */
  selectIds: (documentIds: readonly string[]) => void;
  /** Adds to the selection, unlike `selectIds`. */
  addIds: (documentIds: readonly string[]) => void;
  toggleId: (documentId: string) => void;
  endSelection: () => void;
}

export function useDocumentSelection(view: LibraryView): DocumentSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>();
  const endSelection = useCallback(() => setSelectedIds(undefined), []);
  const isSelecting = selectedIds !== undefined;
  useBlockSecondTap(isSelecting);
  useAnnouncement(isSelecting ? libraryStrings.formatSelectedCount(selectedIds.size) : null);

  const documentIds = useMemo(() => [...(selectedIds ?? [])], [selectedIds]);
  const { data: totals = [] } = useListTotalsQuery(documentIds);

  const { data: viewIds } = useListViewIdsQuery(isSelecting ? view : skipToken);
  const { listedIds, primaryIds = [] } = viewIds ?? {};
  const listedSelectionCount = listedIds?.filter((id) => selectedIds?.has(id)).length ?? 0;

  // A filter change clears the selection. A query change keeps it, so that a search can add to it.
  const filterKey = getFilterKey(view.filter);
  const [previousFilterKey, setPreviousFilterKey] = useState(filterKey);
  if (filterKey !== previousFilterKey) {
    setPreviousFilterKey(filterKey);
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
    documentIds,
    totals,
    isViewSelected: primaryIds.length > 0 && primaryIds.every((id) => selectedIds?.has(id)),
    unlistedCount: isSelecting && listedIds ? selectedIds.size - listedSelectionCount : 0,
    selectIds: (newIds) => setSelectedIds(new Set(newIds)),
    addIds: (addedIds) =>
      setSelectedIds((previousIds) => previousIds && new Set([...previousIds, ...addedIds])),
    toggleId: (documentId) =>
      setSelectedIds((previousIds) => {
        const nextIds = new Set(previousIds);
        if (nextIds.has(documentId)) nextIds.delete(documentId);
        else nextIds.add(documentId);
        return nextIds;
      }),
    endSelection,
  };
}
