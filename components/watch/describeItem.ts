import { getItemNotice } from '@/lib/features/watch/itemStatus';
import type { WatchItem } from '@/lib/features/watch/watchItem';
import { watchStrings } from '@/lib/i18n/strings';

/** Returns the message of `item.error`, otherwise that of the item's notice, otherwise null. */
export function describeItem(item: WatchItem): string | null {
  if (item.error) return watchStrings.syncErrors[item.error];
  const notice = getItemNotice(item);
  return notice && watchStrings.notices[notice];
}
