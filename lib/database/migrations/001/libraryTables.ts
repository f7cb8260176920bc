/** The statement that adds (`+`) or subtracts (`-`) a trigger's row in each filter that lists it. */
function buildCountUpdate(row: 'new' | 'old', sign: '+' | '-'): string {
  return `
    INSERT INTO document_counts (filter_key, document_count)
    VALUES ('all', ${sign}1), ('favorites', ${sign}${row}.is_favorite),
      (coalesce(${row}.category_id, 'uncategorized'), ${sign}1)
    ON CONFLICT DO UPDATE SET document_count = document_count + excluded.document_count;`;
}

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

  -- One index for each sort of each Library filter, so that no list needs a sorting pass.
  CREATE INDEX documents_by_created ON documents (created_at);
  CREATE INDEX documents_by_title ON documents (title_sort_key);
  CREATE INDEX documents_by_opened ON documents (last_opened_at, created_at);
  CREATE INDEX favorites_by_created ON documents (created_at) WHERE is_favorite = 1;
  CREATE INDEX favorites_by_title ON documents (title_sort_key) WHERE is_favorite = 1;
  CREATE INDEX favorites_by_opened ON documents (last_opened_at, created_at) WHERE is_favorite = 1;
  CREATE INDEX category_by_created ON documents (category_id, created_at);
  CREATE INDEX category_by_title ON documents (category_id, title_sort_key);
  CREATE INDEX category_by_opened ON documents (category_id, last_opened_at, created_at);

  -- count(*) reads a whole index, so triggers keep the counts. A missing row stands for 0.
  CREATE TABLE document_counts (
    -- 'all', 'favorites', 'uncategorized' or a category id.
    filter_key TEXT PRIMARY KEY,
    document_count INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID;

  CREATE TRIGGER count_inserted_document AFTER INSERT ON documents BEGIN
    ${buildCountUpdate('new', '+')}
  END;
  CREATE TRIGGER count_deleted_document AFTER DELETE ON documents BEGIN
    ${buildCountUpdate('old', '-')}
  END;
  CREATE TRIGGER count_updated_document AFTER UPDATE OF category_id, is_favorite ON documents BEGIN
    ${buildCountUpdate('old', '-')}
    ${buildCountUpdate('new', '+')}
  END;
  CREATE TRIGGER delete_category_count AFTER DELETE ON categories BEGIN
    DELETE FROM document_counts WHERE filter_key = old.id;
  END;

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
    eci_markers_json TEXT,
    is_url INTEGER NOT NULL,
    bounds_json TEXT NOT NULL
  ) STRICT;

  CREATE INDEX codes_by_document ON codes (document_id);
  CREATE INDEX codes_by_page ON codes (page_id);
`;
