import { hasUnsavedChanges, listPendingFiles, type Draft } from '@/lib/features/drafts/draft';

import type { DraftSession } from './draftSlice';
import type { RootState } from './store';

export function selectSession(state: RootState, draftId?: string | null): DraftSession | undefined {
  return draftId ? state.draft.sessions[draftId] : undefined;
}

/** Returns null while the draft is being saved, and after it was saved or discarded. */
export function selectOpenDraft(state: RootState, draftId?: string | null): Draft | null {
  const session = selectSession(state, draftId);
  return session?.status === 'open' ? session.draft : null;
}

/** Lists the open drafts, oldest first. */
export function selectOpenDrafts(state: RootState): Draft[] {
  return Object.values(state.draft.sessions)
    .filter((session) => session.status === 'open')
    .map((session) => session.draft);
}

/** Returns the most recent session that the owner left unfinished. */
export function selectUnfinishedSession(state: RootState): DraftSession | undefined {
  return Object.values(state.draft.sessions)
    .filter(({ status }) => status === 'open')
    .filter(({ draft, deferredFiles }) => deferredFiles.length > 0 || hasUnsavedChanges(draft))
    .at(-1);
}

export function hasPendingImport({ draft, stagingCount, deferredFiles }: DraftSession): boolean {
  return stagingCount > 0 || deferredFiles.length > 0 || listPendingFiles(draft).length > 0;
}

export function isImportPaused({ draft, importStatus, deferredFiles }: DraftSession): boolean {
  if (importStatus === 'running') return false;
  return (
    deferredFiles.length > 0 || (importStatus === 'paused' && listPendingFiles(draft).length > 0)
  );
}

export function canSave(session: DraftSession): boolean {
  return session.draft.pages.length > 0 && !hasPendingImport(session);
}

/** Returns true if Page Review has a file or a refusal to show for the session. */
export function hasContent({ draft, deferredFiles, refusals }: DraftSession): boolean {
  return draft.files.length > 0 || deferredFiles.length > 0 || refusals.length > 0;
}

export function hasUnsavedWork(session: DraftSession): boolean {
  if (session.status === 'closed') return false;
  return hasPendingImport(session) || hasUnsavedChanges(session.draft);
}
