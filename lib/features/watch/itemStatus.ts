import { isSelectionEmpty } from './selection';
import type { WatchItem, WatchItemStatus } from './watchItem';

/** `empty` is a sent item whose selected content was all deleted: the watch has only its title. */
export type DisplayStatus = WatchItemStatus | 'empty';

export type ItemNotice = 'awaitingCodes' | 'empty' | 'codesDeleted';

export function getDisplayStatus(item: WatchItem): DisplayStatus {
  return item.status === 'sent' && isSelectionEmpty(item) ? 'empty' : item.status;
}

/** Returns the notice about pending or deleted content to show with `item.status`, or null. */
export function getItemNotice(item: WatchItem): ItemNotice | null {
  if (item.isAwaitingCodes) return 'awaitingCodes';
  if (isSelectionEmpty(item)) return 'empty';
  return item.hadCodes && item.codeIds.length === 0 ? 'codesDeleted' : null;
}
