import { DRAFT_TABLES } from './001/draftTables';
import { LIBRARY_TABLES } from './001/libraryTables';
import { PREFERENCE_TABLES } from './001/preferenceTables';
import { RECOGNITION_INDEXES } from './001/recognitionIndexes';
import { SEARCH_TABLES } from './001/searchTables';
import { WATCH_TABLES } from './001/watchTables';

/** Entry `n` upgrades `user_version` from `n` to `n + 1`. A released entry never changes. */
export const MIGRATIONS: readonly string[] = [
  LIBRARY_TABLES +
    RECOGNITION_INDEXES +
    SEARCH_TABLES +
    DRAFT_TABLES +
    WATCH_TABLES +
    PREFERENCE_TABLES,
];
