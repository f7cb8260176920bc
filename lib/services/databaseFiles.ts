import type { SqlDriver } from './sqlDriver';

/**
 * The files of the `SqlDriver`'s database. No method executes SQL on it. After `swapInReplacement`
 * or `delete`, the driver's next statement opens a new connection with the default pragmas.
 */
export interface DatabaseFiles {
  /** Creates an empty second database. It overwrites a replacement that was not swapped in. */
  createReplacement(): Promise<SqlDriver>;
  /**
   * Moves the database to `directoryPath` in the `FileStore`, and the replacement to the database's
   * path.
   */
  swapInReplacement(directoryPath: string): Promise<void>;
  /** Deletes the database, its write-ahead log and any replacement. */
  delete(): Promise<void>;
}
