export const DRAFT_TABLES = `
  CREATE TABLE drafts (
    id TEXT PRIMARY KEY,
    draft_json TEXT NOT NULL
  ) STRICT;
`;
