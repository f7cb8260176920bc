import { WATCH_TRANSFERS_DIRECTORY } from '@/lib/features/storage/directories';
import type { Dependencies } from '@/lib/foundation/dependencies';
import type { TransferMetadata } from '@/lib/services/watchLink';

import { listTransfers } from './syncStateRows';

type PayloadFileDependencies = Dependencies<'database' | 'fileStore'>;

export function getPayloadPath({ itemId, revision }: TransferMetadata): string {
  return `${WATCH_TRANSFERS_DIRECTORY}/${itemId}.${revision}.json`;
}

async function deleteOtherPaths(
  { fileStore }: PayloadFileDependencies,
  paths: readonly string[],
  outstandingTransfers: readonly TransferMetadata[],
): Promise<void> {
  const outstandingPaths = new Set(outstandingTransfers.map(getPayloadPath));
  for (const path of paths) {
    if (!outstandingPaths.has(path)) await fileStore.delete(path);
  }
}

/** Deletes the payload of each of `transfers` that is not outstanding. */
export async function deleteEndedPayloads(
  dependencies: PayloadFileDependencies,
  transfers: readonly TransferMetadata[],
): Promise<void> {
  if (transfers.length === 0) return;
  const itemIds = transfers.map((transfer) => transfer.itemId);
  const outstandingTransfers = await listTransfers(dependencies.database, itemIds);
  await deleteOtherPaths(dependencies, transfers.map(getPayloadPath), outstandingTransfers);
}

/** Deletes every file that belongs to no outstanding transfer, such as a removed item's payload. */
export async function deleteOrphanedPayloads(dependencies: PayloadFileDependencies): Promise<void> {
  const names = await dependencies.fileStore.list(WATCH_TRANSFERS_DIRECTORY);
  if (names.length === 0) return;
  const paths = names.map((name) => `${WATCH_TRANSFERS_DIRECTORY}/${name}`);
  await deleteOtherPaths(dependencies, paths, await listTransfers(dependencies.database));
}
