import type { Dependencies } from '@/lib/foundation/dependencies';
import { isStorageFullError } from '@/lib/foundation/errors/storageFull';
import { logError } from '@/lib/services/logger';
import type { TransferMetadata } from '@/lib/services/watchLink';

import type { ManifestMessage, RemoveMessage } from './messages';
import { deleteObsoletePayloads, getPayloadPath } from './payloadFiles';
import {
  findCurrentItem,
  getTransferMetadata,
  isLinkAvailable,
  type Removal,
  type SyncItem,
} from './syncState';
import { listRemovals, readSyncState } from './syncStateRows';
import type { SyncStore } from './syncStore';
import { findBudgetError } from './watchBudget';
import { createContentEvent, refreshWatchContent, type WatchContent } from './watchContent';
import type { WatchCopyDependencies } from './watchCopies';
import type { SyncError } from './watchItem';
import { getOtherItemsByteCount } from './watchItemRows';
import { buildPayload } from './watchPayload';

export type OutboxDependencies = WatchCopyDependencies &
  Dependencies<'database' | 'logger' | 'watchLink'>;

interface SyncOutbox {
  /** Hands the system whatever the stored state says is due. Calls must not overlap. */
  flush(): Promise<void>;
}

export function createSyncOutbox(
  dependencies: OutboxDependencies,
  store: SyncStore,
  isStopped: () => boolean,
): SyncOutbox {
  const { database, fileStore, logger, watchLink } = dependencies;
  let sentManifestRevision = 0;

  async function sendRemoves(): Promise<void> {
    if ((await listRemovals(database)).every((removal) => removal.isQueued)) return;
    const { removals } = await store.dispatch({ type: 'itemsRemoved' });
    const queuedRemovals: Removal[] = [];
    for (const removal of removals.filter(({ isQueued }) => !isQueued)) {
      const { itemId, revision } = removal;
      const message: RemoveMessage = { op: 'remove', itemId, revision };
      await watchLink.transferUserInfo(JSON.stringify(message)).then(
        () => queuedRemovals.push(removal),
        // The next flush tries again.
        (error) => logError(logger, 'sendWatchRemove', error),
      );
    }
    await store.dispatch({ type: 'removesQueued', removals: queuedRemovals });
  }

  async function sendManifest(revision: number, items: readonly SyncItem[]): Promise<void> {
    if (revision === sentManifestRevision) return;
    const itemIds = items.map((item) => item.id);
    const message: ManifestMessage = { op: 'manifest', revision, itemIds };
    await watchLink.updateApplicationContext(JSON.stringify(message)).then(
      () => (sentManifestRevision = revision),
      // The next flush tries again. The items do not depend on the manifest.
      (error) => logError(logger, 'sendWatchManifest', error),
    );
  }

  async function reportFailure(metadata: TransferMetadata, error: SyncError): Promise<void> {
    await store.dispatch({ type: 'sendFailed', metadata, error });
  }

  /** Returns the size of the file that it wrote, or null if there is nothing to transfer. */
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
      // A revision stands for one content. The next flush sends this content under a new one.
      await store.dispatch(contentEvent);
      return;
    }
    if (content.isAwaitingCodes) return;

    const payloadBytes = await writePayload(item, content);
    if (payloadBytes === null) return;
    const metadata = getTransferMetadata(item);
    const state = await store.dispatch({ type: 'payloadWritten', metadata, payloadBytes });
    if (!findCurrentItem(state, metadata)) return;
    await watchLink.transferFile(fileStore.getUri(getPayloadPath(metadata)), metadata).then(
      () => store.dispatch({ type: 'transferQueued', metadata }),
      (error) => {
        logError(logger, 'transferWatchPayload', error);
        return reportFailure(metadata, 'transferFailed');
      },
    );
  }

  return {
    async flush() {
      await deleteObsoletePayloads(dependencies);
      if (!isLinkAvailable(await watchLink.getState())) return;
      await sendRemoves();

      const { lastRevision, items } = await database.runTransaction(readSyncState);
      await sendManifest(lastRevision, items);
      for (const item of items) {
        if (item.status === 'pending' && !item.isQueued && !isStopped()) await sendUpsert(item);
      }
    },
  };
}
