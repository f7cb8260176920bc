import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import type { Draft, DraftFile, DraftPage } from '@/lib/features/drafts/draft';
import {
  appendImportedPage,
  applyEdit,
  removeFiles,
  type DraftEdit,
} from '@/lib/features/drafts/draftEdits';
import type { Refusal } from '@/lib/features/import/refusal';
import type { StagingResult, UnstagedFile } from '@/lib/features/import/stageFiles';

/** A draft, with the state about it that lasts only while the app runs. */
export interface DraftSession {
  draft: Draft;
  /** A closed draft was saved or discarded. It stays while its screens animate out. */
  status: 'open' | 'saving' | 'closed';
  /** `paused` follows a storage failure: the pending files wait for Retry or Cancel. */
  importStatus: 'idle' | 'running' | 'paused';
  /** The number of batches of files that are being moved into the store. */
  stagingCount: number;
  /** Files that met full storage before the draft could record them. They wait for Retry or Cancel. */
  deferredFiles: UnstagedFile[];
  refusals: Refusal[];
  /** True if the last edit could not be written, so that it exists only in memory. */
  hasUnstoredEdit: boolean;
}

interface DraftState {
  sessions: Record<string, DraftSession>;
  /** The draft whose Page Review has the focus. */
  focusedDraftId: string | null;
  /** The draft that received a share and has not been shown since. */
  sharedDraftId: string | null;
  /** The number of screens with unsaved text. A share waits for them. */
  shareHoldCount: number;
}

const initialState: DraftState = {
  sessions: {},
  focusedDraftId: null,
  sharedDraftId: null,
  shareHoldCount: 0,
};

type SessionAction<Payload> = PayloadAction<{ draftId: string } & Payload>;

/** Creates a reducer for one session. Work that outlives its session has no effect. */
function reduceSession<Payload = unknown>(
  reducer: (session: DraftSession, payload: Payload) => DraftSession,
): (state: DraftState, action: SessionAction<Payload>) => void {
  return (state, { payload }) => {
    // The plain object spares Immer from creating a proxy for each page.
    const session = original(state)?.sessions[payload.draftId];
    if (session) state.sessions[payload.draftId] = reducer(session, payload);
  };
}

export const draftSlice = createSlice({
  name: 'draft',
  initialState,
  reducers: {
    draftOpened(state, { payload: draft }: PayloadAction<Draft>) {
      state.sessions[draft.id] = {
        draft,
        status: 'open',
        importStatus: 'idle',
        stagingCount: 0,
        deferredFiles: [],
        refusals: [],
        hasUnstoredEdit: false,
      };
    },
    draftRemoved(state, { payload: draftId }: PayloadAction<string>) {
      delete state.sessions[draftId];
      if (state.sharedDraftId === draftId) state.sharedDraftId = null;
    },
    allDraftsRemoved: ({ shareHoldCount }) => ({ ...initialState, shareHoldCount }),
    shareHoldStarted(state) {
      state.shareHoldCount++;
    },
    shareHoldEnded(state) {
      state.shareHoldCount--;
    },
    reviewFocused(state, { payload: draftId }: PayloadAction<string>) {
      state.focusedDraftId = draftId;
      if (state.sharedDraftId === draftId) state.sharedDraftId = null;
    },
    reviewBlurred(state, { payload: draftId }: PayloadAction<string>) {
      if (state.focusedDraftId === draftId) state.focusedDraftId = null;
    },
    shareQueued(state, { payload: draftId }: PayloadAction<string>) {
      state.sharedDraftId = draftId;
    },
    sessionChanged: reduceSession<{ changes: Partial<Omit<DraftSession, 'draft'>> }>(
      (session, { changes }) => ({ ...session, ...changes }),
    ),
    draftEdited: reduceSession<{ edit: DraftEdit }>((session, { edit }) => ({
      ...session,
      draft: applyEdit(session.draft, edit),
    })),
    stagingStarted: reduceSession((session) => ({
      ...session,
      stagingCount: session.stagingCount + 1,
      deferredFiles: [],
    })),
    stagingFinished: reduceSession<StagingResult>(
      (session, { files, refusals, deferredFiles }) => ({
        ...session,
        draft: { ...session.draft, files: [...session.draft.files, ...files] },
        stagingCount: session.stagingCount - 1,
        deferredFiles: [...session.deferredFiles, ...deferredFiles],
        refusals: [...session.refusals, ...refusals],
      }),
    ),
    pageImported: reduceSession<{ file: DraftFile; page: DraftPage }>(
      (session, { file, page }) => ({
        ...session,
        draft: appendImportedPage(session.draft, file, page),
      }),
    ),
    filesRemoved: reduceSession<{ fileIds: string[]; refusals: Refusal[] }>(
      (session, { fileIds, refusals }) => ({
        ...session,
        draft: removeFiles(session.draft, fileIds),
        refusals: [...session.refusals, ...refusals],
      }),
    ),
  },
});

export const draftActions = draftSlice.actions;
