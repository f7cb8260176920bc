import type { SqlDriver } from './sqlDriver';

/**
 * The files of the `SqlDriver`'s database. No method needs working SQL. After `swapInReplacement` or
 * `delete`, the driver's next statement opens a new connection, without the pragmas of the old one.
 */
export interface DatabaseFiles {
  /** Creates a second, empty database, in place of any earlier one that was not swapped in. */
  createReplacement(): Promise<SqlDriver>;
  /** Moves the database to `directoryPath` in the `FileStore`, and the replacement to its place. */
  swapInReplacement(directoryPath: string): Promise<void>;
  /** Deletes the database, its log and any replacement. */
  delete(): Promise<void>;
}
