import { captureStrings, commonStrings } from '@/lib/i18n/strings';
import { getUnstoredWork } from '@/lib/store/draftSelectors';
import type { DraftSession } from '@/lib/store/draftSlice';

/**
 * Returns the storage-full alert, which says "Nothing was lost" only if `session` has no unstored
 * work.
 */
export function describeFullStorage(session: DraftSession): { title: string; message: string } {
  const { title, message } = commonStrings.storageFull;
  const unstoredWork = getUnstoredWork(session);
  return {
    title,
    message: unstoredWork === null ? message : captureStrings.storageFullMessages[unstoredWork],
  };
}
