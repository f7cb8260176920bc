import { useState } from 'react';

import { useAppDispatch } from '@/hooks/useStore';
import { getPagesKey, type Draft, type DraftPage } from '@/lib/features/drafts/draft';
import { applyEdit, type DraftEdit } from '@/lib/features/drafts/draftEdits';
import { editDraft } from '@/lib/store/draftThunks';

interface EditorChanges {
  hasChanges: boolean;
  runEdit: (edit: DraftEdit) => void;
  revertChanges: () => void;
}

/**
 * Applies each edit to `draft` immediately, so that it persists if the process is killed.
 * `revertChanges` reverts every edit since mount.
 */
export function useEditorChanges(draft: Draft): EditorChanges {
  const dispatch = useAppDispatch();
  const [deletionCount] = useState(draft.deletions.length);
  // Each page as it was at the first edit after it was added. A running import can add pages.
  const [initialPages, setInitialPages] = useState<readonly DraftPage[]>([]);
  const revertEdit: DraftEdit = { type: 'revert', pages: initialPages, deletionCount };

  return {
    hasChanges: getPagesKey(applyEdit(draft, revertEdit).pages) !== getPagesKey(draft.pages),
    runEdit(edit) {
      setInitialPages((pages) => {
        const knownIds = new Set(pages.map((page) => page.id));
        return [...pages, ...draft.pages.filter((page) => !knownIds.has(page.id))];
      });
      void dispatch(editDraft(draft.id, edit));
    },
    revertChanges: () => void dispatch(editDraft(draft.id, revertEdit)),
  };
}
