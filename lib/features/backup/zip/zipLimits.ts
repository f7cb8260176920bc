export const CHUNK_BYTE_COUNT = 512 * 1024;

/** About 400,000 entries, which is ten times what 10,000 one-page documents need. */
export const MAX_DIRECTORY_BYTE_COUNT = 64e6;

/** Twice the import limit, which bounds every source file. */
export const MAX_ENTRY_BYTE_COUNT = 200e6;

/** Applies to the entries that are read into memory whole. */
export const MAX_JSON_BYTE_COUNT = 32e6;
