import { createEditDraft, type Draft } from '@/lib/features/drafts/draft';
import { discardDraft } from '@/lib/features/drafts/draftCleanup';
import type { DraftEdit } from '@/lib/features/drafts/draftEdits';
import { writeDraftEdits } from '@/lib/features/drafts/draftRows';
import { listStoredPaths } from '@/lib/features/import/stageFiles';
import type { Runtime } from '@/lib/runtime/runtime';
import { deleteUnreferencedFiles } from '@/lib/features/storage/fileDeletions';

import { hasUnsavedWork, selectOpenDraft, selectOpenDrafts, selectSession } from './draftSelectors';
import { draftActions } from './draftSlice';
import type { AppThunk } from './store';

/** Resolves with the id of the document's Edit Pages draft, which it creates if there is none. */
export function openEditDraft(documentId: string): AppThunk<Promise<string>> {
  return async (dispatch, getState, runtime) => {
    const newDraft = await createEditDraft(runtime, documentId);
    const openDraft = selectOpenDrafts(getState()).find((draft) => draft.documentId === documentId);
    if (openDraft) return openDraft.id;
    dispatch(draftActions.draftOpened(newDraft));
    return newDraft.id;
  };
}

/** Applies `edit` at once, then stores the draft. A failed write leaves the edit in memory. */
export function editDraft(draftId: string, edit: DraftEdit): AppThunk<Promise<void>> {
  return async (dispatch, getState, { database }) => {
    if (!selectOpenDraft(getState(), draftId)) return;
    dispatch(draftActions.draftEdited({ draftId, edit }));

    const hasUnstoredEdit = await database
      .runTransaction(async (transaction) => {
        // Read here, so that a write that waited for its turn cannot bring back a closed draft.
        const draft = selectOpenDraft(getState(), draftId);
        if (draft) await writeDraftEdits(transaction, draft);
      })
      .then(
        () => false,
        () => true,
      );
    dispatch(draftActions.sessionChanged({ draftId, changes: { hasUnstoredEdit } }));
  };
}

/**
 * Runs `save` on the draft and closes it. If `save` rejects, the draft stays open. Resolves with
 * null, without running `save`, if the draft is already being saved or is closed.
 */
export function commitDraft<Result>(
  draftId: string,
  save: (runtime: Runtime, draft: Draft) => Promise<Result>,
): AppThunk<Promise<Result | null>> {
  return async (dispatch, getState, runtime) => {
    const draft = selectOpenDraft(getState(), draftId);
    if (!draft) return null;
    dispatch(draftActions.sessionChanged({ draftId, changes: { status: 'saving' } }));
    try {
      const result = await save(runtime, draft);
      dispatch(draftActions.sessionChanged({ draftId, changes: { status: 'closed' } }));
      return result;
    } catch (error) {
      dispatch(draftActions.sessionChanged({ draftId, changes: { status: 'open' } }));
      throw error;
    }
  };
}

export function discardDeferredFiles(draftId: string): AppThunk<Promise<void>> {
  return (dispatch, getState, runtime) => {
    const deferredFiles = selectSession(getState(), draftId)?.deferredFiles ?? [];
    dispatch(draftActions.sessionChanged({ draftId, changes: { deferredFiles: [] } }));
    return deleteUnreferencedFiles(runtime, listStoredPaths(deferredFiles));
  };
}

/** Stops the draft's import and deletes the draft. If that fails, it is offered at the next launch. */
export function closeDraft(draftId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, runtime) => {
    const draft = selectOpenDraft(getState(), draftId);
    if (!draft) return;
    dispatch(draftActions.sessionChanged({ draftId, changes: { status: 'closed' } }));
    await dispatch(discardDeferredFiles(draftId));
    await discardDraft(runtime, draft).catch(() => undefined);
  };
}

/** Closes and forgets a draft that no screen shows. */
export function removeDraft(draftId: string): AppThunk<Promise<void>> {
  return (dispatch) => {
    const closing = dispatch(closeDraft(draftId));
    dispatch(draftActions.draftRemoved(draftId));
    return closing;
  };
}

/** Removes the draft after its Page Review has gone, unless it still has something to save. */
export function releaseDraft(draftId: string): AppThunk {
  return (dispatch, getState) => {
    const session = selectSession(getState(), draftId);
    if (session && !hasUnsavedWork(session)) void dispatch(removeDraft(draftId));
  };
}
