import type { TransferMetadata } from '@/lib/services/watchLink';

import { addOutdatedCopyRemoval, deleteRemoval } from './syncRemovals';
import { issueRevision } from './syncRevisions';
import { reduceEachItem } from './syncScope';
import { findCurrentItem, updateItem, type SyncItem, type SyncState } from './syncState';
import type { SyncError } from './watchItem';

// The part of the reducer that sets an item's status. No other code changes it.

/** Makes `itemId` pending under a new revision, so that an ack of an earlier attempt is ignored. */
export function resendItem(state: SyncState, itemId: string): SyncState {
  const nextState = issueRevision(state);
  return updateItem(nextState, itemId, {
    status: 'pending',
    error: null,
    revision: nextState.lastRevision,
    isQueued: false,
  });
}

export function resendItems(
  state: SyncState,
  isDue: (item: SyncItem, itemState: SyncState) => boolean,
): SyncState {
  return reduceEachItem(state, (itemState, item) =>
    isDue(item, itemState) ? resendItem(itemState, item.id) : itemState,
  );
}

export function markSent(state: SyncState, item: SyncItem): SyncState {
  if (item.status === 'sent') return state;
  return updateItem(deleteRemoval(state, item.id), item.id, {
    status: 'sent',
    error: null,
    lastSyncedAt: state.time,
    storedBytes: item.payloadBytes,
    mayBeOnWatch: true,
    hasRemovedContent: false,
  });
}

export function failItem(state: SyncState, item: SyncItem, error: SyncError): SyncState {
  return addOutdatedCopyRemoval(updateItem(state, item.id, { status: 'failed', error }), item);
}

export function failPendingItem(
  state: SyncState,
  metadata: TransferMetadata,
  error: SyncError,
): SyncState {
  const item = findCurrentItem(state, metadata);
  return item?.status === 'pending' ? failItem(state, item, error) : state;
}
