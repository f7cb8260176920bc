import { createStore, get, set } from 'idb-keyval';

import { readBlob } from '@/dev/engines/blobs';
import { systemClock } from '@/lib/services/clock';
import type { WatchLink } from '@/lib/services/watchLink';

import { createSimulatedWatch, type SimulatedWatchData } from './simulatedWatch';
import { WATCH_CHANNEL_NAME, type WatchChannelMessage } from './watchChannel';

const DATA_KEY = 'data';

async function readFile(uri: string): Promise<Uint8Array> {
  return new Uint8Array(await (await readBlob(uri)).arrayBuffer());
}

/**
 * Starts the simulated watch and serves it to any `WatchPanel` of this origin. Its data is in a
 * database of its own, so that nothing but the link can change what it shows.
 */
export async function createSimulatedWatchLink(): Promise<WatchLink> {
  const database = createStore('wristfolio-watch', 'watch');
  const channel = new BroadcastChannel(WATCH_CHANNEL_NAME);

  const watch = createSimulatedWatch({
    clock: systemClock,
    readFile,
    savedData: await get<SimulatedWatchData>(DATA_KEY, database),
    async saveData(data) {
      await set(DATA_KEY, data, database);
      postStatus();
    },
  });

  function postStatus(): void {
    const message: WatchChannelMessage = { type: 'status', status: watch.getStatus() };
    channel.postMessage(message);
  }

  channel.onmessage = ({ data: message }: MessageEvent<WatchChannelMessage>) => {
    if (message.type === 'requestStatus') postStatus();
    if (message.type === 'setControls') void watch.setControls(message.changes);
    if (message.type === 'reinstall') void watch.reinstall();
  };
  postStatus();
  return watch.link;
}
