export const WATCH_TABLES = `
  CREATE TABLE watch_items (
    id TEXT PRIMARY KEY,
    document_id TEXT NOT NULL UNIQUE REFERENCES documents (id) ON DELETE CASCADE,
    include_text INTEGER NOT NULL,
    include_notes INTEGER NOT NULL,
    quality TEXT NOT NULL CHECK (quality IN ('standard', 'compact')),
    status TEXT NOT NULL CHECK (status IN ('pending', 'sent', 'failed')),
    error TEXT,
    revision INTEGER NOT NULL,
    -- A hash of the content of that revision.
    fingerprint TEXT NOT NULL,
    is_queued INTEGER NOT NULL,
    payload_bytes INTEGER NOT NULL,
    last_synced_at INTEGER
  ) STRICT;

  CREATE TABLE watch_item_pages (
    page_id TEXT PRIMARY KEY REFERENCES pages (id) ON DELETE CASCADE,
    item_id TEXT NOT NULL REFERENCES watch_items (id) ON DELETE CASCADE
  ) STRICT;

  CREATE TABLE watch_item_codes (
    code_id TEXT PRIMARY KEY REFERENCES codes (id) ON DELETE CASCADE,
    item_id TEXT NOT NULL REFERENCES watch_items (id) ON DELETE CASCADE
  ) STRICT;

  CREATE INDEX watch_item_pages_by_item ON watch_item_pages (item_id);
  CREATE INDEX watch_item_codes_by_item ON watch_item_codes (item_id);

  -- File transfers that the system has queued and that have not ended.
  CREATE TABLE watch_transfers (
    item_id TEXT NOT NULL REFERENCES watch_items (id) ON DELETE CASCADE,
    revision INTEGER NOT NULL,
    PRIMARY KEY (item_id, revision)
  ) STRICT;

  -- Removed items whose remove message has not been queued yet.
  CREATE TABLE watch_removals (item_id TEXT PRIMARY KEY) STRICT;

  CREATE TRIGGER record_watch_removal AFTER DELETE ON watch_items BEGIN
    INSERT OR IGNORE INTO watch_removals VALUES (old.id);
  END;

  -- One row: the last revision that was issued. It survives Delete All Data.
  CREATE TABLE watch_counter (revision INTEGER NOT NULL) STRICT;
  INSERT INTO watch_counter VALUES (0);
`;
