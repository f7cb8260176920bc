import { useRouter } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useRuntime } from '@/hooks/useRuntime';
import { useAppDispatch } from '@/hooks/useStore';
import type { Draft } from '@/lib/features/drafts/draft';
import type { DraftEdit } from '@/lib/features/drafts/draftEdits';
import { captureStrings } from '@/lib/i18n/strings';
import { getPageEditorRoute, type EditorTool } from '@/lib/navigation/draftRoutes';
import { editDraft } from '@/lib/store/draftThunks';

export interface PageActions {
  selectedIds: readonly string[];
  /**
   * The targets of `rotatePages`: the selection, else the last rotated pages, else the only page.
   */
  rotationIds: readonly string[];
  togglePage: (pageId: string) => void;
  toggleAllPages: () => void;
  movePage: (pageId: string, toIndex: number) => void;
  shiftSelection: (direction: 'earlier' | 'later') => void;
  rotatePages: () => void;
  openEditor: (pageId: string, tool?: EditorTool) => void;
  deleteSelection: () => void;
  undoDelete: () => void;
}

/**
 * Keeps the selection among `pages`, and applies edits to `draftId` with their haptics and
 * announcements.
 */
export function usePageActions({ id: draftId, pages }: Draft): PageActions {
  const dispatch = useAppDispatch();
  const router = useRouter();
  const { haptics } = useRuntime();
  const [markedIds, setMarkedIds] = useState<readonly string[]>([]);
  // `rotatePages` clears the selection, and a second call must rotate the same pages.
  const [rotatedIds, setRotatedIds] = useState<readonly string[]>([]);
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
    setRotatedIds([]);
    setMarkedIds((ids) =>
      ids.includes(pageId) ? ids.filter((id) => id !== pageId) : [...ids, pageId],
    );
  }, []);

  const movePage = useCallback(
    (pageId: string, toIndex: number) =>
      runEdit({ type: 'move', pageId, toIndex }, captureStrings.formatMovedTo(toIndex + 1)),
    [runEdit],
  );

  const openEditor = useCallback(
    (pageId: string, tool?: EditorTool) => {
      setMarkedIds([]);
      setRotatedIds([]);
      router.navigate(getPageEditorRoute(draftId, pageId, tool));
    },
    [router, draftId],
  );

  const rotationIds = pages
    .map((page) => page.id)
    .filter((id) => pages.length === 1 || selectedIds.includes(id) || rotatedIds.includes(id));

  return {
    selectedIds,
    rotationIds,
    openEditor,
    togglePage,
    movePage,
    toggleAllPages() {
      setRotatedIds([]);
      setMarkedIds(selectedIds.length === pages.length ? [] : pages.map((page) => page.id));
    },
    shiftSelection: (direction) =>
      runEdit({ type: 'shift', pageIds: selectedIds, direction }, captureStrings.moved[direction]),
    rotatePages() {
      runEdit(
        { type: 'rotate', pageIds: rotationIds },
        captureStrings.formatPagesRotated(rotationIds.length),
      );
      setRotatedIds(rotationIds);
      setMarkedIds([]);
    },
    deleteSelection() {
      haptics.play('warning');
      runEdit(
        { type: 'delete', pageIds: selectedIds },
        captureStrings.formatPagesDeleted(selectedIds.length),
      );
      setMarkedIds([]);
    },
    undoDelete: () => runEdit({ type: 'undoDelete' }, captureStrings.deleteUndone),
  };
}
