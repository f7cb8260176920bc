import type { SqlReader } from '@/lib/database/database';
import { queryIds } from '@/lib/database/queryIds';
import type { Dependencies } from '@/lib/foundation/dependencies';
import { isStorageFullError } from '@/lib/foundation/errors/storageFull';
import { logError } from '@/lib/services/logger';
import type { TransferMetadata } from '@/lib/services/watchLink';

import { createContentEvent } from './contentHash';
import type { ManifestMessage, RemoveMessage } from './messages';
import { deleteEndedPayloads, deleteOrphanedPayloads, getPayloadPath } from './payloadFiles';
import {
  findCurrentItem,
  getTransferMetadata,
  isLinkAvailable,
  type Removal,
  type SyncItem,
} from './syncState';
import { getLastRevision, listDueItems, listRemovals } from './syncStateRows';
import type { SyncStore } from './syncStore';
import { findBudgetError } from './watchBudget';
import { refreshWatchContent, type WatchContent } from './watchContent';
import type { WatchCopyDependencies } from './watchCopies';
import type { SyncError } from './watchItem';
import { getOtherItemsByteCount } from './watchItemRows';
import { buildPayload } from './watchPayload';

export type OutboxDependencies = WatchCopyDependencies &
  Dependencies<'database' | 'logger' | 'watchLink'>;

interface SyncOutbox {
  /** Queues the removes, the manifest and the payloads that are due. Calls must not overlap. */
  flush(): Promise<void>;
  /** Makes the next flush delete the payloads of `transfers`, unless they are outstanding. */
  releasePayloads(transfers: readonly TransferMetadata[]): void;
  /** Makes the next flush check every payload file. Call it when items may have been deleted. */
  releaseAllPayloads(): void;
}

export function createSyncOutbox(
  dependencies: OutboxDependencies,
  store: SyncStore,
  isStopped: () => boolean,
): SyncOutbox {
  const { database, fileStore, logger, watchLink } = dependencies;
  const releasedTransfers: TransferMetadata[] = [];
  let areAllPayloadsReleased = false;
  let sentManifestRevision = 0;

  async function deleteReleasedPayloads(): Promise<void> {
    const transfers = releasedTransfers.splice(0);
    const isFullCheckDue = areAllPayloadsReleased;
    areAllPayloadsReleased = false;
    try {
      if (isFullCheckDue) await deleteOrphanedPayloads(dependencies);
      else await deleteEndedPayloads(dependencies, transfers);
    } catch (error) {
      areAllPayloadsReleased = true;
      throw error;
    }
  }

  async function sendRemoves(): Promise<void> {
    if ((await listRemovals(database)).every((removal) => removal.isQueued)) return;
    const { removals } = await store.dispatch({ type: 'itemsRemoved' });
    const queuedRemovals: Removal[] = [];
    for (const removal of removals.filter(({ isQueued }) => !isQueued)) {
      const { itemId, revision } = removal;
      const message: RemoveMessage = { op: 'remove', itemId, revision };
      try {
        await watchLink.transferUserInfo(JSON.stringify(message));
        queuedRemovals.push(removal);
      } catch (error) {
        // The next flush tries again.
        logError(logger, 'sendWatchRemove', error);
      }
    }
    await store.dispatch({ type: 'removesQueued', removals: queuedRemovals });
  }

  async function readDueManifest(reader: SqlReader): Promise<ManifestMessage | null> {
    const revision = await getLastRevision(reader);
    if (revision === sentManifestRevision) return null;
    const itemIds = await queryIds(reader, 'SELECT id FROM watch_items');
    return { op: 'manifest', revision, itemIds };
  }

  async function sendManifest(message: ManifestMessage): Promise<void> {
    try {
      await watchLink.updateApplicationContext(JSON.stringify(message));
      sentManifestRevision = message.revision;
    } catch (error) {
      // The next flush tries again. The items do not depend on the manifest.
      logError(logger, 'sendWatchManifest', error);
    }
  }

  async function reportFailure(metadata: TransferMetadata, error: SyncError): Promise<void> {
    await store.dispatch({ type: 'sendFailed', metadata, error });
  }

  /**
   * Writes `content` to the payload file of `item`. Returns the file's byte count, or null on a
   * failure or a stop.
   */
  async function writePayload(item: SyncItem, content: WatchContent): Promise<number | null> {
    const metadata = getTransferMetadata(item);
    try {
      const bytes = await buildPayload(dependencies, content, item.revision, isStopped);
      if (!bytes) return null;
      const otherItemsByteCount = await getOtherItemsByteCount(database, item.documentId);
      const budgetError = findBudgetError(bytes.length, otherItemsByteCount);
      if (budgetError) {
        await reportFailure(metadata, budgetError);
        return null;
      }
      // The file is obsolete if its transfer never starts.
      releasedTransfers.push(metadata);
      await fileStore.writeBytes(getPayloadPath(metadata), bytes);
      return bytes.length;
    } catch (error) {
      logError(logger, 'writeWatchPayload', error);
      await reportFailure(
        metadata,
        isStorageFullError(error) ? 'phoneStorageFull' : 'payloadFailed',
      );
      return null;
    }
  }

  async function sendUpsert(item: SyncItem): Promise<void> {
    const content = await database.runTransaction((transaction) =>
      refreshWatchContent(transaction, item.documentId),
    );
    if (content?.itemId !== item.id) return;
    const contentEvent = createContentEvent(content);
    if (contentEvent.fingerprint !== item.fingerprint) {
      // A revision identifies one content. The next flush sends this content under a new one.
      await store.dispatch(contentEvent);
      return;
    }
    if (content.isAwaitingCodes) return;

    const payloadBytes = await writePayload(item, content);
    if (payloadBytes === null) return;
    const metadata = getTransferMetadata(item);
    const state = await store.dispatch({ type: 'payloadWritten', metadata, payloadBytes });
    if (!findCurrentItem(state, metadata)) return;
    try {
      await watchLink.transferFile(fileStore.getUri(getPayloadPath(metadata)), metadata);
    } catch (error) {
      logError(logger, 'transferWatchPayload', error);
      return reportFailure(metadata, 'transferFailed');
    }
    await store.dispatch({ type: 'transferQueued', metadata });
  }

  return {
    async flush() {
      await deleteReleasedPayloads();
      if (!isLinkAvailable(await watchLink.getState())) return;
      await sendRemoves();

      const { manifest, dueItems } = await database.runTransaction(async (transaction) => ({
        manifest: await readDueManifest(transaction),
        dueItems: await listDueItems(transaction),
      }));
      if (manifest) await sendManifest(manifest);
      for (const item of dueItems) {
        if (!isStopped()) await sendUpsert(item);
      }
    },
    releasePayloads(transfers) {
      releasedTransfers.push(...transfers);
    },
    releaseAllPayloads() {
      areAllPayloadsReleased = true;
    },
  };
}
