import { useCallback, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useRuntime } from '@/hooks/useRuntime';
import { useAppDispatch } from '@/hooks/useStore';
import type { Draft } from '@/lib/features/drafts/draft';
import type { DraftEdit } from '@/lib/features/drafts/draftEdits';
import { captureStrings } from '@/lib/i18n/capture';
import { editDraft } from '@/lib/store/draftThunks';

export interface PageActions {
  selectedIds: readonly string[];
  togglePage: (pageId: string) => void;
  toggleAllPages: () => void;
  movePage: (pageId: string, toIndex: number) => void;
  shiftSelection: (direction: 'earlier' | 'later') => void;
  rotatePages: (pageIds: readonly string[]) => void;
  deleteSelection: () => void;
  undoDelete: () => void;
}

/** Holds the selection, and applies page edits with their haptics and announcements. */
export function usePageActions({ id: draftId, pages }: Draft): PageActions {
  const dispatch = useAppDispatch();
  const { haptics } = useRuntime();
  const [markedIds, setMarkedIds] = useState<readonly string[]>([]);
  // Cancelling an import removes pages that can be selected.
  const selectedIds = useMemo(
    () => markedIds.filter((id) => pages.some((page) => page.id === id)),
    [markedIds, pages],
  );

  const runEdit = useCallback(
    (edit: DraftEdit, announcement: string) => {
      void dispatch(editDraft(draftId, edit));
      AccessibilityInfo.announceForAccessibility(announcement);
    },
    [dispatch, draftId],
  );

  const togglePage = useCallback((pageId: string) => {
    setMarkedIds((ids) =>
      ids.includes(pageId) ? ids.filter((id) => id !== pageId) : [...ids, pageId],
    );
  }, []);

  const movePage = useCallback(
    (pageId: string, toIndex: number) =>
      runEdit({ type: 'move', pageId, toIndex }, captureStrings.movedTo(toIndex + 1)),
    [runEdit],
  );

  return {
    selectedIds,
    togglePage,
    movePage,
    toggleAllPages: () =>
      setMarkedIds(selectedIds.length === pages.length ? [] : pages.map((page) => page.id)),
    shiftSelection: (direction) =>
      runEdit({ type: 'shift', pageIds: selectedIds, direction }, captureStrings.moved[direction]),
    rotatePages: (pageIds) =>
      runEdit({ type: 'rotate', pageIds }, captureStrings.pagesRotated(pageIds.length)),
    deleteSelection() {
      haptics.play('warning');
      runEdit(
        { type: 'delete', pageIds: selectedIds },
        captureStrings.pagesDeleted(selectedIds.length),
      );
      setMarkedIds([]);
    },
    undoDelete: () => runEdit({ type: 'undoDelete' }, captureStrings.deleteUndone),
  };
}
