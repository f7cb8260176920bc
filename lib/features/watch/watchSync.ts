import { Mutex } from 'async-mutex';
import mitt from 'mitt';

import type { Transaction } from '@/lib/database/database';
import { getDocument } from '@/lib/features/documents/documentRows';
import { createBackgroundTasks } from '@/lib/foundation/async/backgroundTasks';
import type { Worker } from '@/lib/foundation/async/worker';
import type { Dependencies } from '@/lib/foundation/dependencies';
import type { WatchLinkEvent, WatchState } from '@/lib/services/watchLink';

import { createContentEvent } from './contentHash';
import { observeContent } from './contentObserver';
import { mapLinkEvent } from './linkEvents';
import { storeRequest } from './selectionUpdates';
import { createSyncOutbox, type OutboxDependencies } from './syncOutbox';
import { parseRevisionGap } from './syncRevisions';
import type { SyncEvent } from './syncState';
import { createSyncStore, type SyncCommit } from './syncStore';
import { getTimeoutDelay } from './syncTransfers';
import { refreshWatchContent } from './watchContent';
import type { SendRequest } from './watchItem';
import { deleteWatchItem, getWatchItem } from './watchItemRows';

export interface ItemRequest {
  documentId: string;
  request: SendRequest;
  estimatedByteCount: number;
}

/**
 * The functions that change items resolve once the change is stored. The watch is updated in the
 * background.
 */
export interface WatchSync extends Worker {
  /**
   * Creates or updates the item of `documentId`, unless the document is deleted. Its size is
   * `estimatedByteCount` until it is built.
   */
  sendItem(documentId: string, request: SendRequest, estimatedByteCount?: number): Promise<void>;
  /** `sendItem` for each of `itemRequests`, in one transaction. */
  sendItems(itemRequests: readonly ItemRequest[]): Promise<void>;
  retryItem(documentId: string): Promise<void>;
  removeItem(documentId: string): Promise<void>;
  /** Calls `listener` at each start and on each change. */
  addLinkStateListener(listener: (state: WatchState) => void): void;
  /** Resolves when nothing is left to do but wait for the watch. */
  waitUntilIdle(): Promise<void>;
}

export type WatchSyncDependencies = OutboxDependencies &
  Dependencies<'appLifecycle' | 'clock' | 'events'>;

export function createWatchSync(dependencies: WatchSyncDependencies): WatchSync {
  const { clock, database, events, idGenerator, watchLink } = dependencies;
  const linkEvents = mitt<{ stateChanged: WatchState }>();
  // A background task fails only if storage does. The stored state then still says what is due, and
  // the next event, foreground or launch retries it.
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

  function requestFullFlush(): void {
    outbox.releaseAllPayloads();
    requestFlush();
  }

  function handleTimer(): void {
    cancelTimer = null;
    tasks.add(store.dispatch({ type: 'timerFired' }));
  }

  function handleCommit({ scope, state, isChanged, endedTransfers }: SyncCommit): void {
    if (!isRunning) return;
    // An event of one item only postpones timeouts or adds a later one, so a running timer stays.
    if (scope === 'all' || !cancelTimer) {
      cancelTimer?.();
      const delayMs = getTimeoutDelay(state);
      cancelTimer = delayMs === null ? null : clock.schedule(handleTimer, delayMs);
    }
    outbox.releasePayloads(endedTransfers);
    if (isChanged) requestFlush();
  }

  function handleLinkEvent(linkEvent: WatchLinkEvent): void {
    if (linkEvent.type === 'stateChanged') linkEvents.emit('stateChanged', linkEvent.state);
    const event = mapLinkEvent(linkEvent);
    if (event) tasks.add(store.dispatch(event));
  }

  /** Stores `request`, and returns the events that send it. Returns none for a deleted document. */
  async function storeItemRequest(
    transaction: Transaction,
    { documentId, request, estimatedByteCount }: ItemRequest,
  ): Promise<SyncEvent[]> {
    if (!(await getDocument(transaction, documentId))) return [];
    const target = { newItemId: idGenerator.createId(), documentId, estimatedByteCount };
    await storeRequest(transaction, target, request);
    const content = await refreshWatchContent(transaction, documentId);
    if (!content) return [];
    return [createContentEvent(content), { type: 'retryRequested', itemId: content.itemId }];
  }

  async function sendItems(itemRequests: readonly ItemRequest[]): Promise<void> {
    await store.commit(async (transaction) => {
      const syncEvents: SyncEvent[] = [];
      for (const itemRequest of itemRequests) {
        syncEvents.push(...(await storeItemRequest(transaction, itemRequest)));
      }
      return syncEvents;
    });
    // The selection can change while the content stays the same.
    const documentIds = itemRequests.map(({ documentId }) => documentId);
    events.emit('watchItemsChanged', { documentIds });
  }

  return {
    async start() {
      const link = await watchLink.getState();
      if (isRunning) return;
      isRunning = true;
      linkEvents.emit('stateChanged', link);
      // First, so that every other revision of this launch follows the random gap.
      const revisionGap = parseRevisionGap(idGenerator.createId());
      tasks.add(store.dispatch({ type: 'launched', link, revisionGap }));
      // Deleting a document removes its item without an event of the reducer.
      events.on('documentsChanged', requestFullFlush);
      unsubscribeFunctions = [
        () => events.off('documentsChanged', requestFullFlush),
        watchLink.subscribe(handleLinkEvent),
        observeContent(dependencies, store, tasks),
      ];
      requestFullFlush();
    },

    async stop() {
      isRunning = false;
      cancelTimer?.();
      unsubscribeFunctions.splice(0).forEach((unsubscribe) => unsubscribe());
      await tasks.waitUntilIdle();
    },

    sendItem: (documentId, request, estimatedByteCount = 0) =>
      sendItems([{ documentId, request, estimatedByteCount }]),
    sendItems,

    async retryItem(documentId) {
      const item = await getWatchItem(database, documentId);
      if (item) await store.dispatch({ type: 'retryRequested', itemId: item.id });
    },

    async removeItem(documentId) {
      await database.runTransaction((transaction) => deleteWatchItem(transaction, documentId));
      events.emit('watchItemsChanged', { documentIds: [documentId] });
      requestFullFlush();
    },

    addLinkStateListener: (listener) => linkEvents.on('stateChanged', listener),
    waitUntilIdle: tasks.waitUntilIdle,
  };
}
