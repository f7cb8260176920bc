import type { SyncEvent, SyncItem, SyncState } from './syncState';

// The rules for one item use only that item's entries of the state. The reducer therefore also
// works on a part of the state, which keeps the cost of an event independent of the item count.

/** The ids of the items whose entries a state holds. `all` is the complete state. */
export type SyncScope = readonly string[] | 'all';

function getEventScope(event: SyncEvent): SyncScope {
  if ('itemId' in event) return [event.itemId];
  if ('metadata' in event) return [event.metadata.itemId];
  if ('ack' in event) return [event.ack.ack];
  return event.type === 'transferProgressed' ? [] : 'all';
}

/** Returns the part of the state that the reducer needs for `events`. */
export function getScope(events: readonly SyncEvent[]): SyncScope {
  const scopes = events.map(getEventScope);
  return scopes.includes('all') ? 'all' : scopes.flat();
}

function groupByItemId<Entry extends { itemId: string }>(
  entries: readonly Entry[],
): Map<string, Entry[]> {
  const groups = new Map<string, Entry[]>();
  for (const entry of entries) {
    groups.set(entry.itemId, [...(groups.get(entry.itemId) ?? []), entry]);
  }
  return groups;
}

/** Calls `reduceItem` for each item, on a state with only that item's entries, and joins the results. */
export function reduceEachItem(
  state: SyncState,
  reduceItem: (itemState: SyncState, item: SyncItem) => SyncState,
): SyncState {
  const removals = groupByItemId(state.removals);
  const transfers = groupByItemId(state.transfers);
  const ackTimeouts = groupByItemId(state.ackTimeouts);
  const items: SyncItem[] = [];
  let { lastRevision } = state;

  for (const item of state.items) {
    const itemState = {
      ...state,
      lastRevision,
      items: [item],
      removals: removals.get(item.id) ?? [],
      transfers: transfers.get(item.id) ?? [],
      ackTimeouts: ackTimeouts.get(item.id) ?? [],
    };
    const nextState = reduceItem(itemState, item);
    lastRevision = nextState.lastRevision;
    items.push(...nextState.items);
    removals.set(item.id, [...nextState.removals]);
    transfers.set(item.id, [...nextState.transfers]);
    ackTimeouts.set(item.id, [...nextState.ackTimeouts]);
  }
  return {
    ...state,
    lastRevision,
    items,
    removals: [...removals.values()].flat(),
    transfers: [...transfers.values()].flat(),
    ackTimeouts: [...ackTimeouts.values()].flat(),
  };
}
