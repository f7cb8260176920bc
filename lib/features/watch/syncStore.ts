import { Mutex } from 'async-mutex';

import type { Transaction } from '@/lib/database/database';
import type { Dependencies } from '@/lib/foundation/dependencies';

import { reduceSyncState } from './syncReducer';
import { INITIAL_SESSION_STATE, type SyncEvent, type SyncState } from './syncState';
import { readSyncState, writeSyncState } from './syncStateRows';

export interface SyncStore {
  /** Applies `event` in one transaction. If that fails, the state is unchanged. */
  dispatch(event: SyncEvent): Promise<SyncState>;
  /** Runs `createEvents` and applies its events, all in one transaction. */
  commit(createEvents: (transaction: Transaction) => Promise<SyncEvent[]>): Promise<SyncState>;
}

/**
 * Runs the reducer against the database. The stored state is read again for each event, because
 * deleting a document deletes its item by foreign key.
 */
export function createSyncStore(
  { database, clock, events }: Dependencies<'database' | 'clock' | 'events'>,
  onCommit: (state: SyncState, isStoredStateChanged: boolean) => void,
): SyncStore {
  const mutex = new Mutex();
  let sessionState = INITIAL_SESSION_STATE;

  const commit: SyncStore['commit'] = (createEvents) =>
    mutex.runExclusive(async () => {
      const { state, isChanged, isListChanged, documentIds } = await database.runTransaction(
        async (transaction) => {
          const syncEvents = await createEvents(transaction);
          const previousState = { ...sessionState, ...(await readSyncState(transaction)) };
          const nextState = syncEvents.reduce(
            (current, event) => reduceSyncState(current, event, clock.getTime()),
            previousState,
          );
          const changes = await writeSyncState(transaction, previousState, nextState);
          return { state: nextState, ...changes };
        },
      );
      const { time, isReachable, revisionGap, ackTimeouts } = state;
      sessionState = { time, isReachable, revisionGap, ackTimeouts };
      if (isListChanged) events.emit('watchItemsChanged', { documentIds });
      onCommit(state, isChanged);
      return state;
    });

  return { commit, dispatch: (event) => commit(async () => [event]) };
}
