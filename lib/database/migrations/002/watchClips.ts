import type { Transaction } from '@/lib/database/database';

/** Adds the pin and the clips of a watch item. */
export function addWatchClips(transaction: Transaction): Promise<void> {
  return transaction.execute(`
    ALTER TABLE watch_items ADD COLUMN is_pinned INTEGER NOT NULL DEFAULT 0;

    CREATE TABLE watch_item_clips (
      item_id TEXT NOT NULL REFERENCES watch_items (id) ON DELETE CASCADE,
      order_index INTEGER NOT NULL,
      page_id TEXT NOT NULL REFERENCES pages (id) ON DELETE CASCADE,
      -- In pixels of the page's source image.
      corners_json TEXT NOT NULL,
      kind TEXT NOT NULL CHECK (kind IN ('text', 'picture')),
      PRIMARY KEY (item_id, order_index)
    ) STRICT;

    CREATE INDEX watch_item_clips_by_page ON watch_item_clips (page_id);
  `);
}
