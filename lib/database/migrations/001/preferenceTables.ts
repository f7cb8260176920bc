/** Holds what must survive a device restore: iOS backups leave async-storage out. */
export const PREFERENCE_TABLES = `
  CREATE TABLE preferences (
    key TEXT PRIMARY KEY,
    value TEXT NOT NULL
  ) STRICT;
`;
