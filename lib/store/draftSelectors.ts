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

/** Lists every draft in memory, including one that is being saved or discarded. */
export function selectDrafts(state: RootState): Draft[] {
  return Object.values(state.draft.sessions).map((session) => session.draft);
}

/** Lists the sessions that the owner left unfinished, newest first. */
export function selectUnfinishedSessions(state: RootState): DraftSession[] {
  return Object.values(state.draft.sessions)
    .filter(({ draft, status }) => status === 'open' && hasUnsavedChanges(draft))
    .reverse();
}

export function selectIsImporting(state: RootState): boolean {
  return Object.values(state.draft.sessions).some(
    ({ batchCount, importStatus }) => batchCount > 0 || importStatus === 'running',
  );
}

export function hasPendingImport({ draft, batchCount }: DraftSession): boolean {
  return batchCount > 0 || listPendingFiles(draft).length > 0;
}

export function isImportPaused({ draft, importStatus }: DraftSession): boolean {
  const hasFailed = importStatus === 'storageFull' || importStatus === 'failed';
  return hasFailed && listPendingFiles(draft).length > 0;
}

/** Returns what the end of the app's process would lose. Files in the store would be recovered. */
export function getUnstoredWork({
  draft,
  hasUnstoredEdit,
}: DraftSession): 'files' | 'edits' | null {
  if (draft.files.some((file) => file.incomingUri !== null)) return 'files';
  return hasUnstoredEdit && draft.pages.length > 0 ? 'edits' : null;
}

export function canSave(session: DraftSession): boolean {
  return session.draft.pages.length > 0 && !hasPendingImport(session);
}

/** Returns true if Page Review has a file or a failure to show for the session. */
export function hasContent({ draft }: DraftSession): boolean {
  return draft.files.length > 0 || draft.failures.length > 0;
}

export function hasUnsavedWork(session: DraftSession): boolean {
  if (session.status === 'closed') return false;
  return hasPendingImport(session) || hasUnsavedChanges(session.draft);
}
