import type { TransferMetadata } from '@/lib/services/watchLink';

import { reduceEachItem } from './syncScope';
import {
  findCurrentItem,
  getTransferMetadata,
  isSameTransfer,
  updateItem,
  type AckTimeout,
  type SyncItem,
  type SyncState,
} from './syncState';
import { failPendingItem } from './syncStatuses';

// The part of the reducer that tracks each transfer and the timeout of its ack.

export const ACK_TIMEOUT_MS = 60_000;

/** True if `item` is about to be queued, or the system is known to be transferring it. */
export function isInTransit(state: SyncState, item: SyncItem): boolean {
  if (item.status !== 'pending') return false;
  if (!item.isQueued) return true;
  return state.ackTimeouts.some(
    ({ itemId, isTransferring }) => itemId === item.id && isTransferring,
  );
}

/**
 * Records the transfer `metadata` before the system gets its file, so that a kill cannot lose it.
 */
export function startTransfer(
  state: SyncState,
  metadata: TransferMetadata,
  payloadBytes: number,
): SyncState {
  if (!findCurrentItem(state, metadata)) return state;
  return {
    ...updateItem(state, metadata.itemId, { mayBeOnWatch: true, payloadBytes }),
    transfers: [...endTransfer(state, metadata).transfers, metadata],
  };
}

export function markQueued(state: SyncState, metadata: TransferMetadata): SyncState {
  if (!findCurrentItem(state, metadata)) return state;
  const isTransferring = state.transfers.some((transfer) => isSameTransfer(transfer, metadata));
  const timeout = { ...metadata, startMs: state.reachableMs, isTransferring };
  return {
    ...updateItem(state, metadata.itemId, { isQueued: true }),
    ackTimeouts: [...state.ackTimeouts, timeout],
  };
}

export function endTransfer(state: SyncState, metadata: TransferMetadata): SyncState {
  return {
    ...state,
    transfers: state.transfers.filter((transfer) => !isSameTransfer(transfer, metadata)),
    ackTimeouts: state.ackTimeouts.map((timeout) =>
      isSameTransfer(timeout, metadata) ? { ...timeout, isTransferring: false } : timeout,
    ),
  };
}

/** Once the watch has seen `revision`, that payload and the item's earlier ones are obsolete. */
export function endTransfersUpTo(state: SyncState, itemId: string, revision: number): SyncState {
  return state.transfers
    .filter((transfer) => transfer.itemId === itemId && transfer.revision <= revision)
    .reduce(endTransfer, state);
}

function getRemainingMs({ reachableMs, lastProgressMs }: SyncState, timeout: AckTimeout): number {
  return Math.max(timeout.startMs, lastProgressMs) + ACK_TIMEOUT_MS - reachableMs;
}

/**
 * Returns the milliseconds until the first of `state.ackTimeouts` expires, or null if none runs.
 */
export function getTimeoutDelay(state: SyncState): number | null {
  if (!state.isReachable || state.ackTimeouts.length === 0) return null;
  return Math.min(...state.ackTimeouts.map((timeout) => getRemainingMs(state, timeout)));
}

/**
 * Restarts all of `state.ackTimeouts` on the progress of any transfer, since transfers are serial.
 */
export function restartAckTimeouts(state: SyncState): SyncState {
  return { ...state, lastProgressMs: state.reachableMs };
}

function failIfTimedOut(itemState: SyncState): SyncState {
  const [timeout] = itemState.ackTimeouts;
  const isTimedOut = timeout && getRemainingMs(itemState, timeout) <= 0;
  return isTimedOut ? failPendingItem(itemState, timeout, 'timeout') : itemState;
}

/**
 * Advances `reachableMs` to `time` if the watch is reachable, and fails the items that time out.
 */
export function advanceTime(state: SyncState, time: number): SyncState {
  const elapsedMs = state.isReachable ? Math.max(0, time - state.time) : 0;
  const reachableMs = state.reachableMs + elapsedMs;
  return reduceEachItem({ ...state, time, reachableMs }, failIfTimedOut);
}

/** Leaves exactly one of `state.ackTimeouts` for each item that awaits an ack. */
export function reconcileAckTimeouts(state: SyncState): SyncState {
  const timeoutsByItemId = new Map(state.ackTimeouts.map((timeout) => [timeout.itemId, timeout]));
  const ackTimeouts = state.items
    .filter((item) => item.status === 'pending' && item.isQueued)
    .map((item) => {
      const timeout = timeoutsByItemId.get(item.id);
      if (timeout?.revision === item.revision) return timeout;
      return { ...getTransferMetadata(item), startMs: state.reachableMs, isTransferring: false };
    });
  return { ...state, ackTimeouts };
}
