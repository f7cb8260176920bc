// The app tokenizes text itself and stores the tokens separated by spaces. With every ASCII
// punctuation mark as a token character, FTS5 splits at those spaces and nowhere else.
const FTS_OPTIONS = `
  tokenize = "ascii tokenchars '!""#$%&''()*+,-./:;<=>?@[\\]^_\`{|}~'",
  prefix = '1 2 3',
  columnsize = 0`;

// Both tables store their content. A contentless table cannot erase the tokens of a deleted row.
export const SEARCH_TABLES = `
  -- One row per page, and one for a document's title, notes and category name. The high 32 bits of
  -- the rowid are documents.row_id. The low 32 bits are pages.row_id, or 0 for the latter row.
  CREATE VIRTUAL TABLE search_text USING fts5 (tokens, ${FTS_OPTIONS});
  INSERT INTO search_text (search_text, rank) VALUES ('secure-delete', 1);

  -- Ranks the results. The rowid is documents.row_id.
  CREATE VIRTUAL TABLE search_titles USING fts5 (tokens, ${FTS_OPTIONS});
  INSERT INTO search_titles (search_titles, rank) VALUES ('secure-delete', 1);

  CREATE TRIGGER unindex_document AFTER DELETE ON documents BEGIN
    DELETE FROM search_titles WHERE rowid = old.row_id;
    DELETE FROM search_text WHERE rowid >= old.row_id << 32 AND rowid < (old.row_id + 1) << 32;
  END;

  CREATE TRIGGER unindex_page AFTER DELETE ON pages BEGIN
    DELETE FROM search_text
    WHERE rowid = (SELECT row_id << 32 FROM documents WHERE id = old.document_id) + old.row_id;
  END;
`;
