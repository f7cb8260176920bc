import {
  discardFiles,
  finishDiscard,
  listDiscardedDraftIds,
} from '@/lib/features/drafts/discardDraft';
import { hasUnsavedChanges } from '@/lib/features/drafts/draft';
import { hasDocumentRow, listDrafts } from '@/lib/features/drafts/draftRows';
import { listRestoredFiles } from '@/lib/features/drafts/recoveredFiles';
import { hasIncomingFile } from '@/lib/features/import/addIncomingFiles';
import { SOURCES_DIRECTORY } from '@/lib/features/storage/directories';
import type { Runtime } from '@/lib/runtime/runtime';
import type { IncomingFile } from '@/lib/services/fileStore';
import { logError } from '@/lib/services/logger';

import { selectOpenDrafts } from './draftSelectors';
import { draftActions } from './draftSlice';
import { getDraftHolder, removeDraft } from './draftThunks';
import { receiveShare } from './importThunks';
import type { AppThunk } from './store';

/**
 * Removes the drafts of permanently deleted documents, and removes from each recovered draft the
 * files that a restored document references. It never rejects.
 */
function reconcileDrafts(): AppThunk<Promise<void>> {
  return async (dispatch, getState, runtime) => {
    const { database, logger } = runtime;
    try {
      for (const draft of selectOpenDrafts(getState())) {
        if (draft.documentId !== null && !(await hasDocumentRow(database, draft.documentId))) {
          await dispatch(removeDraft(draft.id));
        }
        const restoredFiles = draft.isRecovered ? await listRestoredFiles(database, draft) : [];
        if (restoredFiles.length > 0) {
          await discardFiles(runtime, dispatch(getDraftHolder(draft.id)), restoredFiles);
        }
      }
    } catch (error) {
      logError(logger, 'reconcileDrafts', error);
    }
  };
}

/**
 * The system can deliver one share twice. A duplicate is ignored if the first import has moved all
 * of its files.
 */
function subscribeToShares(): AppThunk {
  return (dispatch, _getState, { fileStore, shareReceiver }) => {
    const importsByUri = new Map<string, Promise<void>>();

    async function importShare(files: readonly IncomingFile[]): Promise<void> {
      const earlierImports = files.map(({ uri }) => importsByUri.get(uri));
      if (earlierImports.every(Boolean)) {
        await Promise.all(earlierImports);
        const fileExistenceFlags = await Promise.all(
          files.map(({ uri }) => hasIncomingFile(fileStore, uri)),
        );
        if (!fileExistenceFlags.includes(true)) return;
      }
      await dispatch(receiveShare(files));
    }

    shareReceiver.subscribe((files) => {
      const importPromise = importShare(files);
      for (const { uri } of files) importsByUri.set(uri, importPromise);
    });
  };
}

/**
 * Runs at launch, because with full storage a scan can be renamed into `SOURCES_DIRECTORY`, but the
 * directory cannot be created.
 */
function createSourcesDirectory({ fileStore, logger }: Runtime): Promise<void> {
  return fileStore
    .createDirectory(SOURCES_DIRECTORY)
    .catch((error) => logError(logger, 'createSourcesDirectory', error));
}

/** Runs once at launch, before the first frame: loads the slice and subscribes it to the runtime. */
export function connectDraft(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, runtime) => {
    const { database, events, fileStore, logger } = runtime;
    const [drafts, discardedIds] = await Promise.all([
      listDrafts(database),
      listDiscardedDraftIds(fileStore),
      createSourcesDirectory(runtime),
    ]);
    for (const draft of drafts.filter(({ id }) => !discardedIds.includes(id))) {
      dispatch(draftActions.draftOpened(draft));
      if (!hasUnsavedChanges(draft)) void dispatch(removeDraft(draft.id));
    }
    for (const draftId of discardedIds) {
      finishDiscard(runtime, draftId).catch((error) => logError(logger, 'finishDiscard', error));
    }
    void dispatch(reconcileDrafts());

    // A running import stops when its draft is removed.
    events.on('databaseReplaced', () => {
      dispatch(draftActions.allDraftsRemoved());
      void createSourcesDirectory(runtime);
    });
    events.on('documentsChanged', () => void dispatch(reconcileDrafts()));
    dispatch(subscribeToShares());
  };
}
