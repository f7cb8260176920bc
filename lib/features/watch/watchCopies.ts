import type { PageImage } from '@/lib/features/pages/page';
import { ensureVariant, type PageVariant } from '@/lib/features/pages/pageFiles';
import type { SyncQuality } from '@/lib/features/settings/settings';
import type { Dependencies } from '@/lib/foundation/dependencies';

export type WatchCopyDependencies = Dependencies<'fileStore' | 'imageProcessor' | 'storageMutex'>;

export function getWatchVariant(quality: SyncQuality): PageVariant {
  return `watch-${quality}`;
}

/** Returns the path of the page's watch copy, and renders the copy if it is not cached. */
export function ensureWatchCopy(
  dependencies: WatchCopyDependencies,
  page: PageImage,
  quality: SyncQuality,
): Promise<string> {
  // Without the mutex, a copy could be written just after its document's files were deleted.
  return dependencies.storageMutex.runExclusive(() =>
    ensureVariant(dependencies, page, getWatchVariant(quality)),
  );
}

/** Returns the size of the page's watch copy in base64, as it is in a payload. */
export async function measureWatchCopy(
  dependencies: WatchCopyDependencies,
  page: PageImage,
  quality: SyncQuality,
): Promise<number> {
  const path = await ensureWatchCopy(dependencies, page, quality);
  return 4 * Math.ceil((await dependencies.fileStore.getByteCount(path)) / 3);
}
