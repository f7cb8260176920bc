import { discardFiles } from '@/lib/features/drafts/discardDraft';
import { createDraft, listPendingFiles } from '@/lib/features/drafts/draft';
import { addIncomingFiles, type ImportSource } from '@/lib/features/import/addIncomingFiles';
import { importPendingFiles } from '@/lib/features/import/importPendingFiles';
import { isStorageFullError } from '@/lib/foundation/errors/storageFull';
import type { IncomingFile } from '@/lib/services/fileStore';
import { logError } from '@/lib/services/logger';

import { selectOpenDraft, selectSession } from './draftSelectors';
import { draftActions, type DraftSession } from './draftSlice';
import { getDraftHolder } from './draftThunks';
import type { AppThunk } from './store';

/** Opens an empty draft and returns its id. */
export function openNewDraft(): AppThunk<string> {
  return (dispatch, _getState, runtime) => {
    const draft = createDraft(runtime);
    dispatch(draftActions.draftOpened(draft));
    return draft.id;
  };
}

/**
 * Imports the pending files of `draftId`, unless an import is running or `batchCount` is positive,
 * in which case `addFiles` starts it. It never rejects.
 */
export function runImport(draftId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, runtime) => {
    const setStatus = (importStatus: DraftSession['importStatus']): void =>
      void dispatch(draftActions.sessionChanged({ draftId, changes: { importStatus } }));
    const holder = dispatch(getDraftHolder(draftId));
    const hasPendingFiles = (): boolean => {
      const draft = holder.getDraft();
      return draft !== null && listPendingFiles(draft).length > 0;
    };

    const session = selectSession(getState(), draftId);
    if (!session || session.importStatus === 'running' || session.batchCount > 0) return;
    setStatus('running');
    try {
      // A file that is added as an iteration ends sees the status `running`, and starts no import.
      while (hasPendingFiles()) await importPendingFiles(runtime, holder);
      setStatus('idle');
    } catch (error) {
      logError(runtime.logger, 'importPendingFiles', error);
      setStatus(isStorageFullError(error) ? 'storageFull' : 'failed');
    }
  };
}

/** Adds the pages of `incomingFiles` to the draft `draftId`. It never rejects. */
export function addFiles(
  draftId: string,
  incomingFiles: readonly IncomingFile[],
  source: ImportSource,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, runtime) => {
    dispatch(draftActions.batchCountChanged({ draftId, delta: 1 }));
    await addIncomingFiles(runtime, dispatch(getDraftHolder(draftId)), incomingFiles, source);
    dispatch(draftActions.batchCountChanged({ draftId, delta: -1 }));
    await dispatch(runImport(draftId));
  };
}

/**
 * Removes the pending files of `draftId`, including the pages already imported from the current
 * one.
 */
export function cancelImport(draftId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, runtime) => {
    const holder = dispatch(getDraftHolder(draftId));
    const draft = holder.getDraft();
    if (draft) await discardFiles(runtime, holder, listPendingFiles(draft));
  };
}

/**
 * Adds `files` to the focused draft if it is a new document and no sheet covers it. Otherwise they
 * go to a separate draft, which `ImportListener` opens.
 */
export function receiveShare(files: readonly IncomingFile[]): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const { focusedDraftId, sharedDraftId, shareDeferralCount } = getState().draft;
    const focusedDraft = selectOpenDraft(getState(), focusedDraftId);
    if (
      focusedDraft?.documentId === null &&
      !focusedDraft.isRecovered &&
      shareDeferralCount === 0
    ) {
      return dispatch(addFiles(focusedDraft.id, files, 'files'));
    }

    const draftId = selectOpenDraft(getState(), sharedDraftId)?.id ?? dispatch(openNewDraft());
    dispatch(draftActions.shareQueued(draftId));
    return dispatch(addFiles(draftId, files, 'files'));
  };
}
