import { getDocument } from '@/lib/features/documents/documentRows';
import { hasUnsavedChanges } from '@/lib/features/drafts/draft';
import { listDrafts } from '@/lib/features/drafts/draftRows';

import { selectOpenDrafts } from './draftSelectors';
import { draftActions } from './draftSlice';
import { removeDraft } from './draftThunks';
import { receiveShare } from './importThunks';
import type { AppThunk } from './store';

function removeDraftsOfDeletedDocuments(documentIds: readonly string[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, { database }) => {
    for (const { id, documentId } of selectOpenDrafts(getState())) {
      if (documentId === null || !documentIds.includes(documentId)) continue;
      if (!(await getDocument(database, documentId))) await dispatch(removeDraft(id));
    }
  };
}

/** Runs once at launch, before the first frame: loads the slice and subscribes it to the runtime. */
export function connectDraft(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database, events, shareReceiver }) => {
    for (const draft of await listDrafts(database)) {
      dispatch(draftActions.draftOpened(draft));
      if (!hasUnsavedChanges(draft)) void dispatch(removeDraft(draft.id));
    }

    // A running import stops when its draft is gone.
    events.on('allDataDeleted', () => dispatch(draftActions.allDraftsRemoved()));
    events.on('documentsChanged', ({ documentIds }) => {
      // After a failed read the draft stays, and saving it reports the deleted document.
      dispatch(removeDraftsOfDeletedDocuments(documentIds)).catch(() => undefined);
    });

    const receivedUris = new Set<string>();
    shareReceiver.subscribe((files) => {
      const isRepeat = files.every((file) => receivedUris.has(file.uri));
      for (const file of files) receivedUris.add(file.uri);
      void dispatch(receiveShare(files, isRepeat));
    });
  };
}
