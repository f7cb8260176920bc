import { WATCH_TRANSFERS_DIRECTORY } from '@/lib/features/storage/directories';
import type { Dependencies } from '@/lib/foundation/dependencies';
import type { TransferMetadata } from '@/lib/services/watchLink';

import { listTransfers } from './syncStateRows';

export function getPayloadPath({ itemId, revision }: TransferMetadata): string {
  return `${WATCH_TRANSFERS_DIRECTORY}/${itemId}.${revision}.json`;
}

/** Deletes the payloads of ended transfers and of removed items. */
export async function deleteObsoletePayloads({
  database,
  fileStore,
}: Dependencies<'database' | 'fileStore'>): Promise<void> {
  const names = await fileStore.list(WATCH_TRANSFERS_DIRECTORY);
  if (names.length === 0) return;
  const outstandingPaths = new Set((await listTransfers(database)).map(getPayloadPath));
  for (const name of names) {
    const path = `${WATCH_TRANSFERS_DIRECTORY}/${name}`;
    if (!outstandingPaths.has(path)) await fileStore.delete(path);
  }
}
