import { createWatchStore } from '@/dev/watch/watchStore';
import type { WatchLinkEvent } from '@/lib/services/watchLink';

type Fault = 'none' | 'duplicate' | 'loss';

/**
 * Puts the watch's store behind a link that reads payloads from `files`. A message arrives only
 * when `deliverMessage` selects it, with a fault.
 */
export function createFaultyChannel(files: Map<string, Uint8Array>) {
  let watch = createWatchStore();
  let isReachable = false;
  let isAppInstalled = true;
  let launchCount = 0;
  let listener: ((event: WatchLinkEvent) => void) | null = null;
  let context: string | null = null;
  const deliveries: ((fault: Fault) => void)[] = [];
  /** Every upsert that any installation of the watch app has stored. */
  const storedUpserts = new Map();

  const getState = () => ({ isPaired: true, isAppInstalled, isReachable });

  function queueMessage(receive: () => void) {
    deliveries.push((fault) => {
      if (fault !== 'loss') receive();
      if (fault === 'duplicate') queueMessage(receive);
    });
  }

  function sendToPhone(message: object) {
    const json = JSON.stringify(message);
    queueMessage(() => listener?.({ type: 'messageReceived', json }));
  }

  function receiveFile(bytes: Uint8Array, metadata) {
    sendToPhone(watch.receiveFile(bytes, metadata));
    for (const upsert of watch.listItems()) {
      storedUpserts.set(`${upsert.itemId} ${upsert.revision}`, upsert);
    }
  }

  const watchLink = {
    getState: async () => getState(),
    subscribe(newListener) {
      listener = newListener;
      return () => (listener = null);
    },
    async transferFile(path: string, metadata) {
      const queuedLaunchCount = launchCount;
      deliveries.push((fault) => {
        const bytes = fault === 'loss' ? undefined : files.get(path);
        if (bytes) receiveFile(bytes, metadata);
        if (bytes && fault === 'duplicate') queueMessage(() => receiveFile(bytes, metadata));
        // The library reports no event for a transfer of an earlier launch.
        if (queuedLaunchCount !== launchCount) return;
        listener?.({ type: bytes ? 'transferFinished' : 'transferFailed', metadata });
      });
    },
    async transferUserInfo(json: string) {
      queueMessage(() => sendToPhone(watch.receiveUserInfo(json)));
    },
    async updateApplicationContext(json: string) {
      context = json;
      queueMessage(() => context === json && watch.receiveApplicationContext(json));
    },
  };

  function setReachable(value: boolean) {
    isReachable = value;
    listener?.({ type: 'stateChanged', state: getState() });
  }

  return {
    watchLink,
    getQueueLength: () => (isAppInstalled ? deliveries.length : 0),
    deliverMessage(index: number, fault: Fault) {
      if (isAppInstalled) deliveries.splice(index % deliveries.length, 1)[0]?.(fault);
    },
    openWatchApp() {
      isAppInstalled = true;
      setReachable(false);
      setReachable(true);
      sendToPhone(watch.getInventory());
    },
    closeWatchApp: () => setReachable(false),
    restartWatch: () => (watch = createWatchStore(JSON.parse(JSON.stringify(watch.getSnapshot())))),
    reinstallWatch: () => (watch = createWatchStore()),
    uninstallWatchApp() {
      watch = createWatchStore();
      isAppInstalled = false;
      setReachable(false);
    },
    isAppInstalled: () => isAppInstalled,
    setStorageFull: (isFull: boolean) => watch.setStorageFull(isFull),
    discardTransferCallbacks: () => launchCount++,
    listWatchItems: () => watch.listItems(),
    findStoredUpsert: ({ id, revision }) => storedUpserts.get(`${id} ${revision}`),
  };
}
