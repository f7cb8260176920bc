import type { SyncQuality } from '@/lib/features/settings/settings';

import type { RefusalReason } from './messages';

/** A removed item has no status: its row is deleted, and its id waits in `watch_removals`. */
export type WatchItemStatus = 'pending' | 'sent' | 'failed';

export type BudgetError = 'itemOverBudget' | 'totalOverBudget';

/** The watch's refusal, or the cause that the phone found. */
export type SyncError =
  | Exclude<RefusalReason, 'stale'>
  | BudgetError
  | 'timeout'
  | 'transferFailed'
  | 'phoneStorageFull'
  | 'payloadFailed';

/** What the owner chose on Sync to Watch. */
export interface WatchSelection {
  pageIds: readonly string[];
  codeIds: readonly string[];
  includeText: boolean;
  includeNotes: boolean;
  quality: SyncQuality;
}

export interface WatchItemState {
  id: string;
  documentId: string;
  status: WatchItemStatus;
  /** Null unless `status` is `failed`. */
  error: SyncError | null;
  revision: number;
  /** The size of the last payload that was queued. Before the first one, an estimate. */
  payloadBytes: number;
  lastSyncedAt: number | null;
}

export type WatchItem = WatchItemState & WatchSelection;
