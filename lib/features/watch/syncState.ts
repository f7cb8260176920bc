import type { TransferMetadata } from '@/lib/services/watchLink';

import type { AckMessage, InventoryMessage } from './messages';
import type { SyncError, WatchItemState } from './watchItem';

export interface SyncItem extends WatchItemState {
  /** Identifies the content of `revision`. */
  fingerprint: string;
  /** True once `revision` was handed to the system. No revision is queued twice. */
  isQueued: boolean;
}

/** The part of the state that is in the database. */
export interface StoredSyncState {
  /** The last revision that was issued. It is also the revision of the current manifest. */
  lastRevision: number;
  items: readonly SyncItem[];
  /** The transfers whose payload files the system may still read. */
  transfers: readonly TransferMetadata[];
}

/** The countdown of a pending item whose revision is queued. */
interface AckTimeout extends TransferMetadata {
  remainingMs: number;
  /** False for a transfer of an earlier launch, whose end the system will not report. */
  isTransferring: boolean;
}

/** The part of the state that ends with the process. */
interface SessionSyncState {
  /** The time of the last event. */
  time: number;
  isReachable: boolean;
  ackTimeouts: readonly AckTimeout[];
}

export type SyncState = StoredSyncState & SessionSyncState;

export type SyncEvent =
  | { type: 'launched'; isReachable: boolean }
  | { type: 'linkChanged'; isReachable: boolean }
  | { type: 'timerFired' }
  | { type: 'contentRead'; itemId: string; fingerprint: string }
  | { type: 'retryRequested'; itemId: string }
  | { type: 'itemsRemoved' }
  | { type: 'transferQueued'; metadata: TransferMetadata; payloadBytes: number }
  | { type: 'transferProgressed' }
  | { type: 'transferFinished'; metadata: TransferMetadata }
  | { type: 'sendFailed'; metadata: TransferMetadata; error: SyncError }
  | { type: 'ackReceived'; ack: AckMessage }
  | { type: 'inventoryReceived'; inventory: InventoryMessage };

export const INITIAL_SESSION_STATE: SessionSyncState = {
  time: 0,
  isReachable: false,
  ackTimeouts: [],
};

export function getTransferMetadata(item: SyncItem): TransferMetadata {
  return { itemId: item.id, revision: item.revision };
}

export function isSameTransfer(first: TransferMetadata, second: TransferMetadata): boolean {
  return first.itemId === second.itemId && first.revision === second.revision;
}

/** Returns the item of `metadata`, unless it was removed or has another revision by now. */
export function findCurrentItem(
  state: StoredSyncState,
  metadata: TransferMetadata,
): SyncItem | undefined {
  return state.items.find((item) => isSameTransfer(getTransferMetadata(item), metadata));
}
