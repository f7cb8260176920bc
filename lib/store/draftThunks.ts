import { discardDraft } from '@/lib/features/drafts/discardDraft';
import { createEditDraft, type Draft } from '@/lib/features/drafts/draft';
import { applyEdit, type DraftEdit } from '@/lib/features/drafts/draftEdits';
import type { DraftHolder } from '@/lib/features/drafts/draftHolder';
import { writeDraft } from '@/lib/features/drafts/draftRows';
import type { Runtime } from '@/lib/runtime/runtime';
import { logError } from '@/lib/services/logger';

import { hasUnsavedWork, selectOpenDraft, selectOpenDrafts, selectSession } from './draftSelectors';
import { draftActions } from './draftSlice';
import type { AppThunk } from './store';

export const STORE_RETRY_DELAY_MS = 1000;

/**
 * Resolves with the id of the open edit draft of `documentId`, which it creates if there is none.
 */
export function openEditDraft(documentId: string): AppThunk<Promise<string>> {
  return async (dispatch, getState, runtime) => {
    const newDraft = await createEditDraft(runtime, documentId);
    const openDraft = selectOpenDrafts(getState()).find((draft) => draft.documentId === documentId);
    if (openDraft) return openDraft.id;
    dispatch(draftActions.draftOpened(newDraft));
    return newDraft.id;
  };
}

/**
 * Retries `storeDraft` every `STORE_RETRY_DELAY_MS` until `draftId` is stored or closed. No event
 * reports freed storage.
 */
function scheduleStoreRetry(draftId: string): AppThunk {
  return (dispatch, getState, { clock }) => {
    clock.schedule(async () => {
      const session = selectSession(getState(), draftId);
      if (!session?.hasUnstoredEdit || session.status === 'closed') return;
      await dispatch(storeDraft(draftId));
      dispatch(scheduleStoreRetry(draftId));
    }, STORE_RETRY_DELAY_MS);
  };
}

/**
 * Writes the in-memory state of `draftId` to the database. It never rejects: a failed write sets
 * `hasUnstoredEdit` and is retried.
 */
export function storeDraft(draftId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { database, logger }) => {
    const isRetrying = (): boolean => selectSession(getState(), draftId)?.hasUnstoredEdit ?? false;
    const isStored = await database
      .runTransaction(async (transaction) => {
        // Selected inside the transaction, so that a queued write cannot recreate a closed draft.
        const draft = selectOpenDraft(getState(), draftId);
        if (draft) await writeDraft(transaction, draft);
        return draft !== null;
      })
      .catch((error) => {
        if (!isRetrying()) logError(logger, 'storeDraft', error);
        return false;
      });
    const hasUnstoredEdit = !isStored;
    if (hasUnstoredEdit === isRetrying()) return;
    dispatch(draftActions.sessionChanged({ draftId, changes: { hasUnstoredEdit } }));
    if (hasUnstoredEdit) dispatch(scheduleStoreRetry(draftId));
  };
}

export function getDraftHolder(draftId: string): AppThunk<DraftHolder> {
  return (dispatch, getState) => ({
    getDraft: () => selectOpenDraft(getState(), draftId),
    updateDraft(update) {
      const draft = selectOpenDraft(getState(), draftId);
      if (draft)
        dispatch(draftActions.sessionChanged({ draftId, changes: { draft: update(draft) } }));
    },
    storeDraft: () => dispatch(storeDraft(draftId)),
  });
}

/** Applies `edit` to `draftId` synchronously, then stores the draft. */
export function editDraft(draftId: string, edit: DraftEdit): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const holder = dispatch(getDraftHolder(draftId));
    if (!holder.getDraft()) return;
    holder.updateDraft((draft) => applyEdit(draft, edit));
    await holder.storeDraft();
  };
}

/**
 * Runs `save` on the draft `draftId` and closes it. If `save` rejects, the draft stays open.
 * Resolves with null, without running `save`, unless the draft's status is `open`.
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

/**
 * Stops the import of `draftId` and deletes the draft. If that fails, it reopens the draft and
 * rejects.
 */
export function discardOpenDraft(draftId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, runtime) => {
    const draft = selectOpenDraft(getState(), draftId);
    if (!draft) return;
    dispatch(draftActions.sessionChanged({ draftId, changes: { status: 'closed' } }));
    try {
      await discardDraft(runtime, draft);
    } catch (error) {
      dispatch(draftActions.draftOpened(draft));
      void dispatch(storeDraft(draftId));
      throw error;
    }
  };
}

/** Discards `draftId` and removes its session, which no screen may be showing. It never rejects. */
export function removeDraft(draftId: string): AppThunk<Promise<void>> {
  return (dispatch, _getState, { logger }) => {
    const discardPromise = dispatch(discardOpenDraft(draftId));
    dispatch(draftActions.draftRemoved(draftId));
    return discardPromise.catch((error) => logError(logger, 'discardOpenDraft', error));
  };
}

/** Removes `draftId` unless it has unsaved work. Dispatched when its Page Review unmounts. */
export function releaseDraft(draftId: string): AppThunk {
  return (dispatch, getState) => {
    const session = selectSession(getState(), draftId);
    if (session && !hasUnsavedWork(session)) void dispatch(removeDraft(draftId));
  };
}
