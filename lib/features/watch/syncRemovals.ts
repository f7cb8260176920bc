import type { AckMessage, InventoryMessage } from './messages';
import { getOutdatedCopyRemovalRevision, issueRevision } from './syncRevisions';
import {
  findItem,
  UNKNOWN_ITEMS_ID,
  updateItem,
  type Removal,
  type SyncItem,
  type SyncState,
} from './syncState';

// The part of the reducer that tracks each removal until the watch confirms it.

export function deleteRemoval(state: SyncState, itemId: string): SyncState {
  return { ...state, removals: state.removals.filter((removal) => removal.itemId !== itemId) };
}

function updateRemovals(
  state: SyncState,
  isAffected: (removal: Removal) => boolean,
  changes: Partial<Removal>,
): SyncState {
  const removals = state.removals.map((removal) =>
    isAffected(removal) ? { ...removal, ...changes } : removal,
  );
  return { ...state, removals };
}

function createRemoval(itemId: string, revision: number): Removal {
  return { itemId, revision, isQueued: false, storedBytes: 0 };
}

/** Adds a removal for the earlier copy of the failed `item`, if `item.hasRemovedContent`. */
export function addOutdatedCopyRemoval(state: SyncState, item: SyncItem): SyncState {
  if (!item.hasRemovedContent) return state;
  const removal = createRemoval(item.id, getOutdatedCopyRemovalRevision(item.revision));
  return { ...state, removals: [...deleteRemoval(state, item.id).removals, removal] };
}

export function issueRemovalRevisions(state: SyncState): SyncState {
  const isUnissued = (removal: Removal): boolean => removal.revision === 0;
  if (!state.removals.some(isUnissued)) return state;
  const nextState = issueRevision(state);
  return updateRemovals(nextState, isUnissued, { revision: nextState.lastRevision });
}

export function markRemovesQueued(state: SyncState, removals: readonly Removal[]): SyncState {
  const revisions = new Map(removals.map(({ itemId, revision }) => [itemId, revision]));
  return updateRemovals(state, ({ itemId, revision }) => revisions.get(itemId) === revision, {
    isQueued: true,
  });
}

/** Makes each of `state.removals` due again, since its message or its ack may be lost. */
export function requeueRemoves(state: SyncState): SyncState {
  return updateRemovals(state, (removal) => removal.isQueued, { isQueued: false });
}

export function applyAckToRemovals(state: SyncState, ack: AckMessage): SyncState {
  const { ack: itemId, requestRevision } = ack;
  const item = findItem(state, itemId);
  const removal = state.removals.find((candidate) => candidate.itemId === itemId);

  if (removal?.revision !== requestRevision) {
    // An earlier upsert can arrive after the remove of the outdated copy.
    const isEarlierCopyStored =
      item?.status === 'failed' &&
      ack.ok &&
      requestRevision < getOutdatedCopyRemovalRevision(item.revision);
    return isEarlierCopyStored ? addOutdatedCopyRemoval(state, item) : state;
  }
  // Only an inventory shows that the watch holds no unknown item.
  if (itemId === UNKNOWN_ITEMS_ID) return state;
  if (ack.ok) return updateItem(deleteRemoval(state, itemId), itemId, { storedBytes: 0 });
  if (ack.reason !== 'stale') return state;
  // The watch holds a later copy. It replaced the outdated one, or needs a later remove.
  if (item) return deleteRemoval(state, itemId);
  return updateRemovals(state, (other) => other === removal, { revision: 0, isQueued: false });
}

/** Adds a removal for each item of `inventory` that the phone does not have. */
export function applyInventoryToRemovals(state: SyncState, inventory: InventoryMessage): SyncState {
  const knownIds = new Set([
    ...state.items.map((item) => item.id),
    ...state.removals.map((removal) => removal.itemId),
  ]);
  const addedRemovals = Object.keys(inventory.items)
    .filter((itemId) => !knownIds.has(itemId))
    .map((itemId) => createRemoval(itemId, 0));
  const { removals } = requeueRemoves(deleteRemoval(state, UNKNOWN_ITEMS_ID));
  return { ...state, removals: [...removals, ...addedRemovals] };
}

/**
 * Resets `state.removals`, since an uninstalled or unpaired watch app loses its store and queue.
 */
export function resetRemovals(state: SyncState): SyncState {
  return updateRemovals(state, (removal) => removal.isQueued || removal.storedBytes > 0, {
    isQueued: false,
    storedBytes: 0,
  });
}
