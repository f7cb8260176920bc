import type { WatchLinkEvent } from '@/lib/services/watchLink';

import { parseWatchMessage } from './messages';
import type { SyncEvent } from './syncState';

/** Returns null if `event` has a message that is neither an ack nor an inventory. */
export function mapLinkEvent(event: WatchLinkEvent): SyncEvent | null {
  switch (event.type) {
    case 'stateChanged':
      return { type: 'linkChanged', link: event.state };
    case 'transferProgressed':
      return { type: 'transferProgressed' };
    case 'transferFinished':
      return { type: 'transferFinished', metadata: event.metadata };
    case 'transferFailed':
      return { type: 'sendFailed', metadata: event.metadata, error: 'transferFailed' };
    case 'messageReceived': {
      const message = parseWatchMessage(event.json);
      if (!message) return null;
      return 'ack' in message
        ? { type: 'ackReceived', ack: message }
        : { type: 'inventoryReceived', inventory: message };
    }
  }
}
