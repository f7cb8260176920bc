import type { SyncState } from './syncState';

// The revision below each issued one is reserved for `getOutdatedCopyRemovalRevision`.
const REVISION_STEP = 2;

/** Advances `state.lastRevision`, which makes a new manifest due. */
export function issueRevision(state: SyncState): SyncState {
  return { ...state, lastRevision: Math.max(state.lastRevision + REVISION_STEP, state.time) };
}

/**
 * Issues a revision above `knownRevision`, which an earlier launch or the watch supplied. A phone
 * that was restored from a device backup may have issued the revisions after it already. If the
 * clock cannot skip those, the launch's random `revisionGap` does.
 */
export function issueRevisionAbove(state: SyncState, knownRevision: number): SyncState {
  if (knownRevision < state.lastRevision) return issueRevision(state);
  const gap = knownRevision < state.time ? 0 : state.revisionGap;
  return issueRevision({ ...state, lastRevision: knownRevision + gap });
}

/** A remove at this revision deletes each earlier copy of an item, and not the copy `revision`. */
export function getOutdatedCopyRemovalRevision(revision: number): number {
  return revision - 1;
}

/** Returns 28 random bits of the version 4 UUID `randomId`. */
export function parseRevisionGap(randomId: string): number {
  return Number.parseInt(randomId.slice(0, 7), 16);
}
