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

/** Stores each edit in the draft at once, so that a kill loses none, and can revert them all. */
export function useEditorChanges(draft: Draft): EditorChanges {
  const dispatch = useAppDispatch();
  const [deletionCount] = useState(draft.deletions.length);
  // Each page as it was before the first edit that it can have received. An import can add pages.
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
