import { Mutex } from 'async-mutex';

import type { Transaction } from '@/lib/database/database';
import type { Dependencies } from '@/lib/foundation/dependencies';

import { reduceSyncState } from './syncReducer';
import { getScope, type SyncScope } from './syncScope';
import {
  INITIAL_SESSION_STATE,
  type AckTimeout,
  type SyncEvent,
  type SyncState,
} from './syncState';
import { readSyncState, writeSyncState, type SyncStateChanges } from './syncStateRows';

/** Both functions resolve to the part of the state that is in the scope of their events. */
export interface SyncStore {
  /** Applies `event` in one transaction. If that fails, the state is unchanged. */
  dispatch(event: SyncEvent): Promise<SyncState>;
  /** Runs `createEvents` and applies its events, all in one transaction. */
  commit(createEvents: (transaction: Transaction) => Promise<SyncEvent[]>): Promise<SyncState>;
}

export interface SyncCommit extends SyncStateChanges {
  scope: SyncScope;
  state: SyncState;
}

/**
 * Runs the reducer against `database`, and calls `onCommit` after each transaction. The stored
 * state is read again for each event, because deleting a document deletes its item by foreign key.
 */
export function createSyncStore(
  { database, clock, events }: Dependencies<'database' | 'clock' | 'events'>,
  onCommit: (commit: SyncCommit) => void,
): SyncStore {
  const mutex = new Mutex();
  const ackTimeoutsByItemId = new Map<string, AckTimeout>();
  let sessionState = INITIAL_SESSION_STATE;

  function listAckTimeouts(scope: SyncScope): AckTimeout[] {
    if (scope === 'all') return [...ackTimeoutsByItemId.values()];
    return scope.flatMap((itemId) => ackTimeoutsByItemId.get(itemId) ?? []);
  }

  async function applyEvents(
    transaction: Transaction,
    syncEvents: SyncEvent[],
  ): Promise<SyncCommit> {
    const scope = getScope(syncEvents);
    const previousState: SyncState = {
      ...sessionState,
      ...(await readSyncState(transaction, scope)),
      ackTimeouts: listAckTimeouts(scope),
    };
    const state = syncEvents.reduce(
      (current, event) => reduceSyncState(current, event, clock.getTime()),
      previousState,
    );
    return { scope, state, ...(await writeSyncState(transaction, previousState, state)) };
  }

  function saveSessionState({ scope, state }: SyncCommit): void {
    const { time, isReachable, reachableMs, lastProgressMs, revisionGap } = state;
    sessionState = { time, isReachable, reachableMs, lastProgressMs, revisionGap };
    for (const { itemId } of listAckTimeouts(scope)) ackTimeoutsByItemId.delete(itemId);
    for (const timeout of state.ackTimeouts) ackTimeoutsByItemId.set(timeout.itemId, timeout);
  }

  const commit: SyncStore['commit'] = (createEvents) =>
    mutex.runExclusive(async () => {
      const result = await database.runTransaction(async (transaction) =>
        applyEvents(transaction, await createEvents(transaction)),
      );
      saveSessionState(result);
      const { isListChanged, documentIds } = result;
      if (isListChanged) events.emit('watchItemsChanged', { documentIds });
      onCommit(result);
      return result.state;
    });

  return { commit, dispatch: (event) => commit(async () => [event]) };
}
