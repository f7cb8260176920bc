import type { Transaction } from '@/lib/database/database';

/** Adds a draft's save mode, import failures and recovery flag, and each file's incoming URI. */
export function addDraftState(transaction: Transaction): Promise<void> {
  return transaction.execute(`
    ALTER TABLE drafts ADD COLUMN save_mode_json TEXT NOT NULL
      DEFAULT '{"isSeparate":false,"usesFileNames":false}';
    ALTER TABLE drafts ADD COLUMN refusals_json TEXT NOT NULL DEFAULT '[]';
    ALTER TABLE drafts ADD COLUMN is_recovered INTEGER NOT NULL DEFAULT 0;

    -- The temporary copy to take the file from, while there is none at its path.
    ALTER TABLE draft_files ADD COLUMN incoming_uri TEXT;
  `);
}
