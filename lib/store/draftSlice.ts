import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import type { Draft } from '@/lib/features/drafts/draft';

/** A draft, with its in-memory state that is not persisted. */
export interface DraftSession {
  draft: Draft;
  /** `closed` means saved or discarded. The session is kept while its screens animate out. */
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
  /** The number of open sheets and unsaved forms. An incoming share opens when it is 0. */
  shareDeferralCount: number;
}

const initialState: DraftState = {
  sessions: {},
  focusedDraftId: null,
  sharedDraftId: null,
  shareDeferralCount: 0,
};

type SessionAction<Payload> = PayloadAction<{ draftId: string } & Payload>;

/**
 * Applies `reducer` to the session `payload.draftId`. An action for a removed session is ignored.
 */
function reduceSession<Payload = unknown>(
  reducer: (session: DraftSession, payload: Payload) => DraftSession,
): (state: DraftState, action: SessionAction<Payload>) => void {
  return (state, { payload }) => {
    // `original` avoids an Immer proxy for each page.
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
    allDraftsRemoved: ({ shareDeferralCount }) => ({ ...initialState, shareDeferralCount }),
    shareDeferralStarted(state) {
      state.shareDeferralCount++;
    },
    shareDeferralEnded(state) {
      state.shareDeferralCount--;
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
