import type { SyncQuality } from '@/lib/features/settings/settings';

import type { Clip } from './clip';
import type { RejectionReason } from './messages';

/** A removed item has no status: its row is deleted, and `watch_removals` has its id. */
export type WatchItemStatus = 'pending' | 'sent' | 'failed';

export type BudgetError = 'itemOverBudget' | 'totalOverBudget';

/** The watch's rejection, or the cause that the phone found. */
export type SyncError =
  | Exclude<RejectionReason, 'stale'>
  | BudgetError
  | 'timeout'
  | 'transferFailed'
  | 'phoneStorageFull'
  | 'payloadFailed';

/** What the user chose on Sync to Watch. */
export interface WatchSelection {
  pageIds: readonly string[];
  codeIds: readonly string[];
  clips: readonly Clip[];
  includeText: boolean;
  includeNotes: boolean;
  isPinned: boolean;
  quality: SyncQuality;
}

/** How an item's selection follows its document. */
export interface FollowRules {
  /**
   * Every page and preselected code was selected, so added pages and their codes are selected too.
   */
  isWhole: boolean;
  /**
   * The item is not sent until the code scan ends, and selects the preselectable codes that it
   * finds.
   */
  isAwaitingCodes: boolean;
  /** The codes that were left out, and are never selected automatically. */
  declinedCodeIds: readonly string[];
  /** A code was selected, whether or not it still exists. */
  hadCodes: boolean;
}

/** A `WatchItem` is a valid request, which restores it. */
export type SendRequest = Omit<WatchSelection, 'clips' | 'isPinned'> &
  Partial<WatchSelection & FollowRules>;

export interface WatchItemState {
  id: string;
  documentId: string;
  status: WatchItemStatus;
  /** Null unless `status` is `failed`. */
  error: SyncError | null;
  revision: number;
  /** The size of the last payload that was queued. Before the first one, an estimate. */
  payloadBytes: number;
  /** The size of the copy that the watch has confirmed, or 0. */
  storedBytes: number;
  lastSyncedAt: number | null;
  /** A payload was handed to the system, so removing the item needs the watch's confirmation. */
  mayBeOnWatch: boolean;
  /** The watch may hold a copy with content that was deleted, cropped away or deselected since. */
  hasRemovedContent: boolean;
}

export type WatchItem = WatchItemState & WatchSelection & FollowRules;
