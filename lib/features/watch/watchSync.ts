import { Mutex } from 'async-mutex';
import mitt from 'mitt';

import { createBackgroundTasks } from '@/lib/foundation/async/backgroundTasks';
import type { Dependencies } from '@/lib/foundation/dependencies';
import type { Worker } from '@/lib/foundation/async/worker';
import type { WatchLinkEvent, WatchState } from '@/lib/services/watchLink';

import { observeContent } from './contentObserver';
import { mapLinkEvent } from './linkEvents';
import { filterDrawableCodes } from './selection';
import { createSyncOutbox, type OutboxDependencies } from './syncOutbox';
import { getTimeoutDelay } from './syncReducer';
import type { SyncState } from './syncState';
import { createSyncStore } from './syncStore';
import { getFingerprint, readWatchContent } from './watchContent';
import type { WatchSelection } from './watchItem';
import { deleteWatchItem, getWatchItem, saveSelection } from './watchItemRows';

/** The three actions resolve once they are stored. The watch is updated in the background. */
export interface WatchSync extends Worker {
  /** Creates or updates the document's item. Its size is `estimatedByteCount` until it is built. */
  sendItem(
    documentId: string,
    selection: WatchSelection,
    estimatedByteCount?: number,
  ): Promise<void>;
  retryItem(documentId: string): Promise<void>;
  removeItem(documentId: string): Promise<void>;
  /** Calls `listener` at each start and on each change. */
  addLinkStateListener(listener: (state: WatchState) => void): void;
  /** Resolves when nothing is left to do but wait for the watch. */
  waitUntilIdle(): Promise<void>;
}

type WatchSyncDependencies = OutboxDependencies &
  Dependencies<'appLifecycle' | 'clock' | 'events' | 'idGenerator' | 'logger'>;

export function createWatchSync(dependencies: WatchSyncDependencies): WatchSync {
  const { clock, database, events, idGenerator, watchLink } = dependencies;
  const linkEvents = mitt<{ stateChanged: WatchState }>();
  // A background task fails only if storage does. The stored state then still says what is due, and
  // the next event, foreground or launch picks it up.
  const tasks = createBackgroundTasks(dependencies.logger, 'syncWatch');
  const store = createSyncStore(dependencies, handleCommit);
  const outbox = createSyncOutbox(dependencies, store, () => !isRunning);
  const flushMutex = new Mutex();
  let isRunning = false;
  let isFlushQueued = false;
  let cancelTimer: (() => void) | null = null;
  let unsubscribeFunctions: (() => void)[] = [];

  function requestFlush(): void {
    if (!isRunning || isFlushQueued) return;
    isFlushQueued = true;
    tasks.add(
      flushMutex.runExclusive(async () => {
        isFlushQueued = false;
        if (isRunning) await outbox.flush();
      }),
    );
  }

  function handleCommit(state: SyncState, isStoredStateChanged: boolean): void {
    if (!isRunning) return;
    cancelTimer?.();
    const delayMs = getTimeoutDelay(state);
    const fireTimer = (): void => tasks.add(store.dispatch({ type: 'timerFired' }));
    cancelTimer = delayMs === null ? null : clock.schedule(fireTimer, delayMs);
    if (isStoredStateChanged) requestFlush();
  }

  function handleLinkEvent(linkEvent: WatchLinkEvent): void {
    if (linkEvent.type === 'stateChanged') linkEvents.emit('stateChanged', linkEvent.state);
    const event = mapLinkEvent(linkEvent);
    if (event) tasks.add(store.dispatch(event));
  }

  async function dispatchLaunch(): Promise<void> {
    const state = await watchLink.getState();
    linkEvents.emit('stateChanged', state);
    await store.dispatch({ type: 'launched', isReachable: state.isReachable });
  }

  return {
    async start() {
      if (isRunning) return;
      isRunning = true;
      tasks.add(dispatchLaunch());
      // Deleting a document removes its item without an event of the reducer.
      events.on('documentsChanged', requestFlush);
      unsubscribeFunctions = [
        () => events.off('documentsChanged', requestFlush),
        watchLink.subscribe(handleLinkEvent),
        observeContent(dependencies, store, tasks),
      ];
      requestFlush();
    },

    async stop() {
      isRunning = false;
      cancelTimer?.();
      unsubscribeFunctions.splice(0).forEach((unsubscribe) => unsubscribe());
      await tasks.waitUntilIdle();
    },

    async sendItem(documentId, selection, estimatedByteCount = 0) {
      const codeIds = await filterDrawableCodes(database, documentId, selection.codeIds);
      await store.commit(async (transaction) => {
        const item = { newItemId: idGenerator.createId(), documentId, estimatedByteCount };
        await saveSelection(transaction, item, { ...selection, codeIds });
        const content = await readWatchContent(transaction, documentId);
        if (!content) return [];
        const { itemId } = content;
        return [
          { type: 'contentRead', itemId, fingerprint: getFingerprint(content) },
          { type: 'retryRequested', itemId },
        ];
      });
      // The selection can change while the content stays the same.
      events.emit('watchItemsChanged', { documentIds: [documentId] });
    },

    async retryItem(documentId) {
      const item = await getWatchItem(database, documentId);
      if (item) await store.dispatch({ type: 'retryRequested', itemId: item.id });
    },

    async removeItem(documentId) {
      await database.runTransaction((transaction) => deleteWatchItem(transaction, documentId));
      events.emit('watchItemsChanged', { documentIds: [documentId] });
      requestFlush();
    },

    addLinkStateListener: (listener) => linkEvents.on('stateChanged', listener),
    waitUntilIdle: tasks.waitUntilIdle,
  };
}
