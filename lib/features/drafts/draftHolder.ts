import type { Draft } from './draft';

/**
 * Holds an open draft in memory. Its rows are written afterwards, and are stale while storage is
 * full.
 */
export interface DraftHolder {
  /** Returns null while the draft is being saved, and once it is closed. */
  getDraft(): Draft | null;
  /** Replaces the draft in memory with the result of `update`, unless `getDraft` returns null. */
  updateDraft(update: (draft: Draft) => Draft): void;
  /** Writes the draft with `writeDraft`. */
  storeDraft(): Promise<void>;
}
