import {
  getIsPaired,
  getIsWatchAppInstalled,
  getReachability,
  startFileTransfer,
  transferUserInfo,
  updateApplicationContext,
  watchEvents,
  type WatchPayload,
} from 'react-native-watch-connectivity';

import { transferMetadataSchema } from '@/lib/features/watch/messages';
import type { AppLifecycle } from '@/lib/services/appLifecycle';
import { createBufferedEmitter } from '@/lib/services/bufferedEmitter';
import { consoleLogger, logError } from '@/lib/services/logger';
import type { WatchLink, WatchLinkEvent, WatchState } from '@/lib/services/watchLink';

const TRANSFER_EVENT_TYPES = {
  started: 'transferProgressed',
  progress: 'transferProgressed',
  finished: 'transferFinished',
  error: 'transferFailed',
} as const;

async function getState(): Promise<WatchState> {
  const [isPaired, isAppInstalled, isReachable] = await Promise.all([
    getIsPaired(),
    getIsWatchAppInstalled(),
    getReachability(),
  ]);
  return {
    isPaired,
    isAppInstalled: isPaired && isAppInstalled,
    isReachable: isPaired && isReachable,
  };
}

/** WCSession must not be used without a counterpart, and the library would not report the failure. */
async function assertAppInstalled(): Promise<void> {
  const { isPaired, isAppInstalled } = await getState();
  if (!isAppInstalled) {
    throw new Error(`Cannot transfer: isPaired is ${isPaired} and isAppInstalled is false`);
  }
}

/**
 * Forwards the library's events to `emit`. The library flushes its queued events when the first
 * listener is added, so all listeners are added synchronously.
 */
function addListeners(appLifecycle: AppLifecycle, emit: (event: WatchLinkEvent) => void): void {
  const emitState = (): void => {
    getState()
      .then((state) => emit({ type: 'stateChanged', state }))
      .catch((error) => logError(consoleLogger, 'emitWatchState', error));
  };
  const emitMessage = ({ json }: WatchPayload): void => {
    if (typeof json === 'string') emit({ type: 'messageReceived', json });
  };

  watchEvents.addListener('paired', emitState);
  watchEvents.addListener('installed', emitState);
  watchEvents.addListener('reachability', emitState);
  watchEvents.addListener('session-became-inactive', emitState);
  appLifecycle.subscribe((state) => {
    if (state === 'active') emitState();
  });

  watchEvents.addListener('user-info', (dictionaries) => dictionaries.forEach(emitMessage));
  watchEvents.addListener('message', (dictionary, reply) => {
    // A sender that passed a reply handler gets a timeout error unless `reply` is called.
    reply?.({});
    emitMessage(dictionary);
  });

  watchEvents.addListener('file', (transfer) => {
    const metadata = transferMetadataSchema.parse(JSON.parse(String(transfer.metadata.json)));
    emit({ type: TRANSFER_EVENT_TYPES[transfer.type], metadata });
  });
}

export function createWatchLink(appLifecycle: AppLifecycle): WatchLink {
  const events = createBufferedEmitter<WatchLinkEvent>();
  addListeners(appLifecycle, events.emit);

  return {
    getState,
    subscribe: events.subscribe,
    async transferFile(uri, metadata) {
      await assertAppInstalled();
      await startFileTransfer(uri, { json: JSON.stringify(metadata) });
    },
    async transferUserInfo(json) {
      await assertAppInstalled();
      transferUserInfo({ json });
    },
    async updateApplicationContext(json) {
      await assertAppInstalled();
      updateApplicationContext({ json });
    },
  };
}
