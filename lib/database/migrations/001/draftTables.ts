export const DRAFT_TABLES = `
  CREATE TABLE drafts (
    id TEXT PRIMARY KEY,
    document_id TEXT UNIQUE REFERENCES documents (id) ON DELETE CASCADE,
    initial_pages_key TEXT NOT NULL,
    info_json TEXT,
    created_at INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE draft_files (
    row_id INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    draft_id TEXT NOT NULL REFERENCES drafts (id) ON DELETE CASCADE,
    name TEXT NOT NULL,
    path TEXT NOT NULL,
    source_type TEXT NOT NULL CHECK (source_type IN ('scan', 'pdf', 'image')),
    page_count INTEGER,
    imported_page_count INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE draft_pages (
    row_id INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    draft_id TEXT NOT NULL REFERENCES drafts (id) ON DELETE CASCADE,
    file_id TEXT REFERENCES draft_files (id) ON DELETE CASCADE,
    -- Null for a deleted page. Its row keeps its files and text for Undo.
    order_index INTEGER,
    page_json TEXT NOT NULL,
    embedded_text TEXT
  ) STRICT;

  CREATE INDEX draft_pages_by_draft ON draft_pages (draft_id, order_index);
`;
