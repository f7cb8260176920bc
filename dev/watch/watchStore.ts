import { z } from 'zod';

import {
  type AckMessage,
  type InventoryMessage,
  type ManifestMessage,
  manifestMessageSchema,
  MAX_ITEM_BYTES,
  MAX_TOTAL_BYTES,
  parseMessage,
  PROTOCOL_VERSION,
  type RejectionReason,
  removeMessageSchema,
  type UpsertMessage,
  upsertMessageSchema,
} from '@/lib/features/watch/messages';
import type { TransferMetadata } from '@/lib/services/watchLink';

// The Swift counterpart of this file is targets/watch/Core/ItemStore.swift. Both are tested against
// test/watch/support/storeScenarios.ts.

/** Everything that the watch keeps across a restart. It survives `JSON.stringify`. */
export interface WatchSnapshot {
  items: { message: UpsertMessage; byteCount: number }[];
  /** The removals that are newer than the manifest. */
  removals: TransferMetadata[];
  manifest: ManifestMessage | null;
}

export interface WatchStore {
  /** Applies an upsert. `bytes` is the transferred file. */
  receiveFile(bytes: Uint8Array, metadata: TransferMetadata): AckMessage;
  /**
   * Applies the remove in `json`. Returns null if it is malformed, since an ack needs an item id.
   */
  receiveUserInfo(json: string): AckMessage | null;
  /** Applies the manifest in `json`, unless it is malformed or outdated. */
  receiveApplicationContext(json: string): void;
  getInventory(): InventoryMessage;
  /** Returns the items with the latest revision first, which `orderItems` refines. */
  listItems(): UpsertMessage[];
  getSnapshot(): WatchSnapshot;
  /** While `isStorageFull`, an upsert that needs a write is rejected with `storageFull`. */
  setStorageFull(isStorageFull: boolean): void;
}

const EMPTY_SNAPSHOT: WatchSnapshot = { items: [], removals: [], manifest: null };

const versionSchema = z.object({ version: z.int32() });

function decodeUpsert(
  bytes: Uint8Array,
  metadata: TransferMetadata,
): UpsertMessage | RejectionReason {
  if (bytes.length > MAX_ITEM_BYTES) return 'tooLarge';
  const json = new TextDecoder().decode(bytes);
  const message = parseMessage(upsertMessageSchema, json);
  if (message?.itemId === metadata.itemId && message.revision === metadata.revision) return message;
  const version = parseMessage(versionSchema, json)?.version ?? PROTOCOL_VERSION;
  return version === PROTOCOL_VERSION ? 'malformed' : 'unsupportedVersion';
}

/** Creates the store of a newly installed watch app, or of a restarted one from its `snapshot`. */
export function createWatchStore(snapshot = EMPTY_SNAPSHOT): WatchStore {
  let { items, removals, manifest } = snapshot;
  let isStorageFull = false;

  const findItem = (itemId: string): UpsertMessage | undefined =>
    items.find(({ message }) => message.itemId === itemId)?.message;

  function getStoredRevision(itemId: string): number {
    return Math.max(
      findItem(itemId)?.revision ?? 0,
      removals.find((removal) => removal.itemId === itemId)?.revision ?? 0,
      manifest && !manifest.itemIds.includes(itemId) ? manifest.revision : 0,
    );
  }

  function createAck({ itemId, revision }: TransferMetadata, reason?: RejectionReason): AckMessage {
    return {
      ack: itemId,
      ok: !reason,
      ...(reason && { reason }),
      requestRevision: revision,
      storedRevision: getStoredRevision(itemId),
    };
  }

  return {
    receiveFile(bytes, metadata) {
      const { itemId, revision } = metadata;
      if (findItem(itemId)?.revision === revision) return createAck(metadata);
      if (revision <= getStoredRevision(itemId)) return createAck(metadata, 'stale');

      const message = decodeUpsert(bytes, metadata);
      if (typeof message === 'string') return createAck(metadata, message);

      const otherItems = items.filter((item) => item.message.itemId !== itemId);
      const totalByteCount = otherItems.reduce((sum, item) => sum + item.byteCount, bytes.length);
      if (isStorageFull || totalByteCount > MAX_TOTAL_BYTES) {
        return createAck(metadata, 'storageFull');
      }

      items = [...otherItems, { message, byteCount: bytes.length }];
      removals = removals.filter((removal) => removal.itemId !== itemId);
      return createAck(metadata);
    },

    receiveUserInfo(json) {
      const message = parseMessage(removeMessageSchema, json);
      if (!message) return null;
      const { itemId, revision } = message;

      if (revision > getStoredRevision(itemId)) {
        items = items.filter((item) => item.message.itemId !== itemId);
        removals = [...removals.filter((other) => other.itemId !== itemId), { itemId, revision }];
      }
      return createAck(message, findItem(itemId) ? 'stale' : undefined);
    },

    receiveApplicationContext(json) {
      const message = parseMessage(manifestMessageSchema, json);
      if (!message || message.revision <= (manifest?.revision ?? 0)) return;

      manifest = message;
      items = items.filter(
        ({ message: { itemId, revision } }) =>
          message.itemIds.includes(itemId) || revision > message.revision,
      );
      removals = removals.filter(({ revision }) => revision > message.revision);
    },

    getInventory() {
      const entries = items.map(({ message }) => [message.itemId, message.revision] as const);
      const highestRevision = Math.max(
        manifest?.revision ?? 0,
        ...entries.map(([, revision]) => revision),
        ...removals.map(({ revision }) => revision),
      );
      return { op: 'inventory', items: Object.fromEntries(entries), highestRevision };
    },

    listItems: () =>
      items.map(({ message }) => message).sort((first, second) => second.revision - first.revision),
    getSnapshot: () => ({ items, removals, manifest }),
    setStorageFull(value) {
      isStorageFull = value;
    },
  };
}
