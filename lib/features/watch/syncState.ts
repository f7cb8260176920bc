import type { TransferMetadata, WatchState } from '@/lib/services/watchLink';

import type { AckMessage, InventoryMessage } from './messages';
import type { SyncError, WatchItemState } from './watchItem';

export interface SyncItem extends WatchItemState {
  /** Identifies the content of `revision`. */
  fingerprint: string;
  /** A hash for each clip, page image, page text, code and note of `revision`. */
  partHashes: readonly string[];
  /** True once `revision` was handed to the system. No revision is queued twice. */
  isQueued: boolean;
}

/** The `itemId` of a removal that represents the items of a database that could not be read. */
export const UNKNOWN_ITEMS_ID = 'unknown-items';

/** A remove that the watch has not confirmed. If the item exists, it is for an outdated copy. */
export interface Removal {
  itemId: string;
  /** 0 until one is issued. */
  revision: number;
  isQueued: boolean;
  /** The size of a deleted item's copy on the watch, or 0 if it is unknown. */
  storedBytes: number;
}

/** The part of the state that is in the database. */
export interface StoredSyncState {
  /** The last revision that was issued. It is also the revision of the current manifest. */
  lastRevision: number;
  items: readonly SyncItem[];
  removals: readonly Removal[];
  /** The transfers whose payload files the system may still read. */
  transfers: readonly TransferMetadata[];
}

/** The timeout of a pending item whose revision is queued. */
export interface AckTimeout extends TransferMetadata {
  /** The state's `reachableMs` when the timeout started. */
  startMs: number;
  /** False for a transfer of an earlier launch, whose end the system will not report. */
  isTransferring: boolean;
}

/** The part of the state that ends with the process. */
interface SessionSyncState {
  /** The time of the last event. */
  time: number;
  isReachable: boolean;
  /** The total time for which the watch has been reachable. Timeouts run on this clock. */
  reachableMs: number;
  /** `reachableMs` at the last progress of any transfer. */
  lastProgressMs: number;
  /** A random number. See `issueRevisionAbove`. */
  revisionGap: number;
}

export interface SyncState extends StoredSyncState, SessionSyncState {
  /** These end with the process too. */
  ackTimeouts: readonly AckTimeout[];
}

export type SyncEvent =
  | { type: 'launched'; link: WatchState; revisionGap: number }
  | { type: 'linkChanged'; link: WatchState }
  | { type: 'timerFired' }
  | { type: 'contentRead'; itemId: string; fingerprint: string; partHashes: readonly string[] }
  | { type: 'retryRequested'; itemId: string }
  | { type: 'itemsRemoved' }
  | { type: 'removesQueued'; removals: readonly Removal[] }
  | { type: 'payloadWritten'; metadata: TransferMetadata; payloadBytes: number }
  | { type: 'transferQueued'; metadata: TransferMetadata }
  | { type: 'transferProgressed' }
  | { type: 'transferFinished'; metadata: TransferMetadata }
  | { type: 'sendFailed'; metadata: TransferMetadata; error: SyncError }
  | { type: 'ackReceived'; ack: AckMessage }
  | { type: 'inventoryReceived'; inventory: InventoryMessage };

export const INITIAL_SESSION_STATE: SessionSyncState = {
  time: 0,
  isReachable: false,
  reachableMs: 0,
  lastProgressMs: 0,
  revisionGap: 0,
};

/**
 * True if transfers can be queued. Unlike `isReachable`, it holds while the watch is out of range.
 */
export function isLinkAvailable({ isPaired, isAppInstalled }: WatchState): boolean {
  return isPaired && isAppInstalled;
}

export function findItem(state: SyncState, itemId: string): SyncItem | undefined {
  return state.items.find((item) => item.id === itemId);
}

export function updateItem(
  state: SyncState,
  itemId: string,
  changes: Partial<SyncItem>,
): SyncState {
  const items = state.items.map((item) => (item.id === itemId ? { ...item, ...changes } : item));
  return { ...state, items };
}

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
