import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import type { Draft } from '@/lib/features/drafts/draft';

/** A draft, with the state about it that lasts only while the app runs. */
export interface DraftSession {
  draft: Draft;
  /** A closed draft was saved or discarded. It stays while its screens animate out. */
  status: 'open' | 'saving' | 'closed';
  /** After `storageFull` or another failed write, the pending files wait for Retry or Cancel. */
  importStatus: 'idle' | 'running' | 'storageFull' | 'failed';
  /** The number of batches of incoming files that are being identified and recorded. */
  batchCount: number;
  /** True if the last write of the draft failed, so that its latest state is only in memory. */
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
        batchCount: 0,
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
    sessionChanged: reduceSession<{ changes: Partial<DraftSession> }>((session, { changes }) => ({
      ...session,
      ...changes,
    })),
    batchCountChanged: reduceSession<{ delta: number }>((session, { delta }) => ({
      ...session,
      batchCount: session.batchCount + delta,
    })),
  },
});

export const draftActions = draftSlice.actions;
