import type { WatchMessage } from '@/lib/features/watch/messages';
import type { Clock } from '@/lib/services/clock';
import type {
  TransferMetadata,
  WatchLink,
  WatchLinkEvent,
  WatchState,
} from '@/lib/services/watchLink';

import type { WatchControls, WatchStatus } from './watchChannel';
import { createWatchStore, type WatchSnapshot } from './watchStore';

/** Keeps the Pending status visible on the phone. */
export const DELIVERY_DELAY_MS = 1200;

const DEFAULT_CONTROLS: WatchControls = {
  isPaired: true,
  isAppInstalled: true,
  isReachable: true,
  isStorageFull: false,
  isUnresponsive: false,
};

type Transfer =
  | { type: 'file'; bytes: Uint8Array; metadata: TransferMetadata }
  | { type: 'userInfo' | 'applicationContext'; json: string };

/** What the watch and the system's queues keep while the phone app is not running. */
export interface SimulatedWatchData {
  controls: WatchControls;
  snapshot: WatchSnapshot;
  transfers: Transfer[];
  eventsForPhone: WatchLinkEvent[];
}

interface SimulatedWatchOptions {
  clock: Clock;
  readFile(uri: string): Promise<Uint8Array>;
  savedData?: SimulatedWatchData;
  /**
   * Stores `data` after each change. Events for the phone are emitted once the promise resolves.
   */
  saveData(data: SimulatedWatchData): Promise<void>;
}

export interface SimulatedWatch {
  link: WatchLink;
  getStatus(): WatchStatus;
  setControls(changes: Partial<WatchControls>): Promise<void>;
  /** Erases the watch app's data, as deleting and installing it again does. */
  reinstall(): Promise<void>;
}

/**
 * Restores the watch from `options.savedData`, behind a `WatchLink` with queues like the system's.
 */
export function createSimulatedWatch(options: SimulatedWatchOptions): SimulatedWatch {
  const { clock, readFile, savedData, saveData } = options;
  const listeners = new Set<(event: WatchLinkEvent) => void>();
  const eventsForPhone = savedData?.eventsForPhone ?? [];
  let controls = savedData?.controls ?? DEFAULT_CONTROLS;
  let transfers = savedData?.transfers ?? [];
  let store = createWatchStore(savedData?.snapshot);
  let isDeliveryScheduled = false;

  function getState(): WatchState {
    const isAppInstalled = controls.isPaired && controls.isAppInstalled;
    const isReachable = isAppInstalled && controls.isReachable;
    return { isPaired: controls.isPaired, isAppInstalled, isReachable };
  }

  const isResponsive = (): boolean => getState().isAppInstalled && !controls.isUnresponsive;
  const isAppOpen = (): boolean => isResponsive() && controls.isReachable;

  const saveState = (): Promise<void> =>
    saveData({ controls, snapshot: store.getSnapshot(), transfers, eventsForPhone });

  async function commitChanges(): Promise<void> {
    scheduleDelivery();
    await saveState();
    if (listeners.size === 0 || eventsForPhone.length === 0) return;
    for (const event of eventsForPhone.splice(0)) listeners.forEach((listener) => listener(event));
    await saveState();
  }

  function sendToPhone(message: WatchMessage | null): void {
    if (message) eventsForPhone.push({ type: 'messageReceived', json: JSON.stringify(message) });
  }

  function deliverTransfer(transfer: Transfer): void {
    if (transfer.type === 'file') {
      eventsForPhone.push({ type: 'transferFinished', metadata: transfer.metadata });
      store.setStorageFull(controls.isStorageFull);
      sendToPhone(store.receiveFile(transfer.bytes, transfer.metadata));
    } else if (transfer.type === 'userInfo') {
      sendToPhone(store.receiveUserInfo(transfer.json));
    } else {
      store.receiveApplicationContext(transfer.json);
    }
  }

  function scheduleDelivery(): void {
    if (isDeliveryScheduled || transfers.length === 0 || !isResponsive()) return;
    isDeliveryScheduled = true;
    clock.schedule(() => {
      isDeliveryScheduled = false;
      if (isResponsive()) transfers.splice(0).forEach(deliverTransfer);
      void commitChanges();
    }, DELIVERY_DELAY_MS);
  }

  async function queueTransfer(transfer: Transfer): Promise<void> {
    if (!getState().isAppInstalled) {
      throw new Error(`Cannot queue the ${transfer.type} transfer: the watch app is not installed`);
    }
    if (transfer.type === 'applicationContext') {
      transfers = transfers.filter(({ type }) => type !== 'applicationContext');
    }
    transfers.push(transfer);
    await commitChanges();
  }

  async function setControls(changes: Partial<WatchControls>): Promise<void> {
    const wasAppOpen = isAppOpen();
    controls = { ...controls, ...changes };
    if (!controls.isAppInstalled) store = createWatchStore();
    eventsForPhone.push({ type: 'stateChanged', state: getState() });
    if (isAppOpen() && !wasAppOpen) sendToPhone(store.getInventory());
    await commitChanges();
  }

  if (isAppOpen()) sendToPhone(store.getInventory());
  scheduleDelivery();

  return {
    link: {
      getState: async () => getState(),
      subscribe(listener) {
        listeners.add(listener);
        void commitChanges();
        return () => void listeners.delete(listener);
      },
      transferFile: async (uri, metadata) =>
        queueTransfer({ type: 'file', bytes: await readFile(uri), metadata }),
      transferUserInfo: (json) => queueTransfer({ type: 'userInfo', json }),
      updateApplicationContext: (json) => queueTransfer({ type: 'applicationContext', json }),
    },
    getStatus: () => ({ controls, items: store.listItems(), queuedCount: transfers.length }),
    setControls,
    async reinstall() {
      await setControls({ isAppInstalled: false });
      await setControls({ isAppInstalled: true });
    },
  };
}
