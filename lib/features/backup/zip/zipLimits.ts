export const CHUNK_BYTE_COUNT = 512 * 1024;

/** Two entries for each of at least 400,000 pages, which is more than a phone holds. */
export const MAX_DIRECTORY_BYTE_COUNT = 256e6;

/**
 * Above the import limit, which bounds every source file, and at the length of Hermes's longest
 * string, which bounds every JSON entry that a phone wrote.
 */
export const MAX_ENTRY_BYTE_COUNT = 256 * 2 ** 20;
