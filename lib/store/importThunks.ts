import { createDraft, listPendingFiles, type Draft } from '@/lib/features/drafts/draft';
import { discardDraftFiles } from '@/lib/features/drafts/draftCleanup';
import { importPendingFiles } from '@/lib/features/import/importPendingFiles';
import type { Refusal } from '@/lib/features/import/refusal';
import { stageFiles, type ImportSource } from '@/lib/features/import/stageFiles';
import type { IncomingFile } from '@/lib/services/fileStore';

import { hasContent, hasPendingImport, selectOpenDraft, selectSession } from './draftSelectors';
import { draftActions } from './draftSlice';
import { discardDeferredFiles } from './draftThunks';
import type { AppThunk } from './store';

/** Opens an empty draft and returns its id. */
export function openNewDraft(): AppThunk<string> {
  return (dispatch, _getState, runtime) => {
    const draft = createDraft(runtime);
    dispatch(draftActions.draftOpened(draft));
    return draft.id;
  };
}

/** Imports the draft's pending files, unless that is already running. It never rejects. */
function runImport(draftId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, runtime) => {
    if (selectSession(getState(), draftId)?.importStatus === 'running') return;
    dispatch(draftActions.sessionChanged({ draftId, changes: { importStatus: 'running' } }));

    const importStatus = await importPendingFiles(runtime, {
      getDraft: () => selectOpenDraft(getState(), draftId),
      onPageImported: (file, page) => dispatch(draftActions.pageImported({ draftId, file, page })),
      onFileRefused: (fileId, refusal) =>
        dispatch(draftActions.filesRemoved({ draftId, fileIds: [fileId], refusals: [refusal] })),
    }).then(
      () => 'idle' as const,
      () => 'paused' as const,
    );
    dispatch(draftActions.sessionChanged({ draftId, changes: { importStatus } }));

    // Files that were staged just as the loop ended found the import still running.
    const draft = selectOpenDraft(getState(), draftId);
    if (importStatus === 'idle' && draft && listPendingFiles(draft).length > 0) {
      await dispatch(runImport(draftId));
    }
  };
}

/**
 * Adds the pages of the deferred files and then of `incomingFiles` to the draft, and shows the
 * refusals that `isReported` accepts.
 */
export function addFiles(
  draftId: string,
  incomingFiles: readonly IncomingFile[],
  source: ImportSource,
  isReported: (refusal: Refusal) => boolean = () => true,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, runtime) => {
    const unstagedFiles = [
      ...(selectSession(getState(), draftId)?.deferredFiles ?? []),
      ...incomingFiles.map((file) => ({ ...file, source })),
    ];
    if (unstagedFiles.length > 0) {
      dispatch(draftActions.stagingStarted({ draftId }));
      const getDraft = (): Draft | null => selectOpenDraft(getState(), draftId);
      const result = await stageFiles(runtime, getDraft, unstagedFiles);
      const refusals = result.refusals.filter(isReported);
      dispatch(draftActions.stagingFinished({ draftId, ...result, refusals }));
    }
    await dispatch(runImport(draftId));
  };
}

/** Continues an import that a restart or full storage interrupted. It never rejects. */
export function resumeImport(draftId: string): AppThunk<Promise<void>> {
  return addFiles(draftId, [], 'files');
}

/** Removes the pending files, including the pages that the current one has already added. */
export function cancelImport(draftId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, runtime) => {
    const draft = selectOpenDraft(getState(), draftId);
    if (!draft) return;
    const fileIds = listPendingFiles(draft).map((file) => file.id);
    dispatch(draftActions.filesRemoved({ draftId, fileIds, refusals: [] }));
    await dispatch(discardDeferredFiles(draftId));
    await discardDraftFiles(runtime, fileIds);
  };
}

/**
 * Adds shared files to the new document on screen. Otherwise they get a draft of their own, which
 * `ImportListener` opens. `isRepeat` means that the same URIs were delivered before: if the first
 * delivery consumed the files, this one is dropped without a message.
 */
export function receiveShare(
  files: readonly IncomingFile[],
  isRepeat: boolean,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const isReported = ({ cause }: Refusal): boolean => !isRepeat || cause !== 'unavailable';
    const { focusedDraftId, sharedDraftId } = getState().draft;
    const focusedDraft = selectOpenDraft(getState(), focusedDraftId);
    if (focusedDraft?.documentId === null) {
      return dispatch(addFiles(focusedDraft.id, files, 'files', isReported));
    }

    const draftId = selectOpenDraft(getState(), sharedDraftId)?.id ?? dispatch(openNewDraft());
    dispatch(draftActions.shareQueued(draftId));
    await dispatch(addFiles(draftId, files, 'files', isReported));

    const session = selectSession(getState(), draftId);
    const isWaiting = getState().draft.sharedDraftId === draftId;
    if (session && isWaiting && !hasContent(session) && !hasPendingImport(session)) {
      dispatch(draftActions.draftRemoved(draftId));
    }
  };
}
