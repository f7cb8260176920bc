import { hasUnsavedChanges, listPendingFiles, type Draft } from '@/lib/features/drafts/draft';

import type { DraftSession } from './draftSlice';
import type { RootState } from './store';

export function selectSession(state: RootState, draftId?: string | null): DraftSession | undefined {
  return draftId ? state.draft.sessions[draftId] : undefined;
}

/** Returns the draft `draftId`, or null unless its session's status is `open`. */
export function selectOpenDraft(state: RootState, draftId?: string | null): Draft | null {
  const session = selectSession(state, draftId);
  return session?.status === 'open' ? session.draft : null;
}

/** Lists the drafts in `state` whose status is `open`, oldest first. */
export function selectOpenDrafts(state: RootState): Draft[] {
  return Object.values(state.draft.sessions)
    .filter((session) => session.status === 'open')
    .map((session) => session.draft);
}

/** Lists every draft in `state`, including those whose status is `saving` or `closed`. */
export function selectDrafts(state: RootState): Draft[] {
  return Object.values(state.draft.sessions).map((session) => session.draft);
}

/** Lists the open sessions in `state` that have unsaved changes, newest first. */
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

/**
 * Returns what terminating the process would lose: `files` if a file of `draft` still has an
 * `incomingUri`, otherwise `edits` if `hasUnstoredEdit` and it has pages. Stored files are
 * recoverable.
 */
export function getUnstoredWork({
  draft,
  hasUnstoredEdit,
}: DraftSession): 'files' | 'edits' | null {
  if (draft.files.some((file) => file.incomingUri !== null)) return 'files';
  return hasUnstoredEdit && draft.pages.length > 0 ? 'edits' : null;
}

export function canSaveDraft(session: DraftSession): boolean {
  return session.draft.pages.length > 0 && !hasPendingImport(session);
}

/** Returns true if `draft` has a file or a failure for Page Review to show. */
export function hasReviewContent({ draft }: DraftSession): boolean {
  return draft.files.length > 0 || draft.failures.length > 0;
}

export function hasUnsavedWork(session: DraftSession): boolean {
  if (session.status === 'closed') return false;
  return hasPendingImport(session) || hasUnsavedChanges(session.draft);
}
