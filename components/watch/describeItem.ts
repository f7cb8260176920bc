import { getItemNotice } from '@/lib/features/watch/itemStatus';
import type { WatchItem } from '@/lib/features/watch/watchItem';
import { watchStrings } from '@/lib/i18n/strings';

/** Returns the item's error, or else its notice, or else null. */
export function describeItem(item: WatchItem): string | null {
  if (item.error) return watchStrings.syncErrors[item.error];
  const notice = getItemNotice(item);
  return notice && watchStrings.notices[notice];
}
