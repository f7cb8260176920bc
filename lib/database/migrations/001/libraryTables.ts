export const LIBRARY_TABLES = `
  CREATE TABLE categories (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    -- The case-folded name. NOCASE folds ASCII only.
    name_key TEXT NOT NULL UNIQUE,
    created_at INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE documents (
    -- A rowid that VACUUM preserves, for the search index.
    row_id INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    title TEXT NOT NULL,
    title_sort_key TEXT NOT NULL,
    has_default_title INTEGER NOT NULL,
    category_id TEXT REFERENCES categories (id) ON DELETE SET NULL,
    notes TEXT NOT NULL,
    is_favorite INTEGER NOT NULL,
    page_count INTEGER NOT NULL,
    source_type TEXT NOT NULL CHECK (source_type IN ('scan', 'pdf', 'image', 'mixed')),
    original_path TEXT,
    is_edited INTEGER NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    last_opened_at INTEGER
  ) STRICT;

  CREATE TABLE pages (
    row_id INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    document_id TEXT NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
    order_index INTEGER NOT NULL,
    source_path TEXT NOT NULL,
    source_width INTEGER NOT NULL,
    source_height INTEGER NOT NULL,
    rotation INTEGER NOT NULL CHECK (rotation IN (0, 90, 180, 270)),
    crop_json TEXT,
    code_scan_status TEXT NOT NULL CHECK (code_scan_status IN ('pending', 'running', 'done', 'failed')),
    ocr_status TEXT NOT NULL CHECK (ocr_status IN ('pending', 'running', 'done', 'failed')),
    ocr_language TEXT,
    -- The long columns are last, so that reading the others skips their overflow pages.
    ocr_text TEXT NOT NULL,
    embedded_text TEXT
  ) STRICT;

  CREATE INDEX pages_by_document ON pages (document_id, order_index);
  CREATE INDEX pages_by_source ON pages (source_path);
  CREATE INDEX documents_by_original ON documents (original_path);

  CREATE TABLE codes (
    id TEXT PRIMARY KEY,
    document_id TEXT NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
    page_id TEXT NOT NULL REFERENCES pages (id) ON DELETE CASCADE,
    format TEXT NOT NULL,
    -- A JSON string, because a payload can hold NUL, at which SQLite drivers truncate text.
    value_json TEXT NOT NULL,
    payload_base64 TEXT,
    symbology_identifier TEXT,
    is_url INTEGER NOT NULL,
    bounds_json TEXT NOT NULL
  ) STRICT;

  CREATE INDEX codes_by_document ON codes (document_id);
  CREATE INDEX codes_by_page ON codes (page_id);
`;
