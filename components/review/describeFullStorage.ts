import { captureStrings, commonStrings } from '@/lib/i18n/strings';
import { getUnstoredWork } from '@/lib/store/draftSelectors';
import type { DraftSession } from '@/lib/store/draftSlice';

/** Says that nothing was lost only if the draft would survive a restart. */
export function describeFullStorage(session: DraftSession): { title: string; message: string } {
  const { title, message } = commonStrings.storageFull;
  const unstoredWork = getUnstoredWork(session);
  return {
    title,
    message: unstoredWork === null ? message : captureStrings.storageFullMessages[unstoredWork],
  };
}
