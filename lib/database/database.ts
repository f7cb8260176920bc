import { Mutex } from 'async-mutex';

import { logError, type Logger } from '@/lib/services/logger';
import type { SqlDriver } from '@/lib/services/sqlDriver';

/** Accepted by read-only functions, so that they work inside and outside a transaction. */
export type SqlReader = Pick<SqlDriver, 'query'>;

export type Transaction = SqlDriver;

export interface Database extends SqlReader {
  /**
   * Commits if `operation` resolves and rolls back if it rejects. Other callers wait meanwhile, so
   * `operation` must use its `transaction` argument: a call to this `Database` would deadlock.
   */
  runTransaction<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /**
   * Runs `operation` while holding the connection's mutex. `operation` must use the driver
   * directly.
   */
  runExclusive<Result>(operation: () => Promise<Result>): Promise<Result>;
  /** Empties the write-ahead log, which keeps the previous content of deleted rows. */
  truncateLog(): Promise<void>;
  /** Rewrites the database with only its live rows. */
  vacuum(): Promise<void>;
}

export function createDatabase(driver: SqlDriver, logger: Logger): Database {
  const connectionMutex = new Mutex();

  return {
    query: (sql, parameters) => connectionMutex.runExclusive(() => driver.query(sql, parameters)),

    runTransaction: (operation) =>
      connectionMutex.runExclusive(async () => {
        await driver.execute('BEGIN IMMEDIATE');
        try {
          const result = await operation(driver);
          await driver.execute('COMMIT');
          return result;
        } catch (error) {
          // SQLite rolls back by itself on a full disk. ROLLBACK then fails and would mask `error`.
          await driver
            .execute('ROLLBACK')
            .catch((rollbackError) => logError(logger, 'rollBack', rollbackError));
          throw error;
        }
      }),

    runExclusive: (operation) => connectionMutex.runExclusive(operation),

    vacuum: () => connectionMutex.runExclusive(() => driver.execute('VACUUM')),

    truncateLog: () =>
      connectionMutex.runExclusive(() => driver.execute('PRAGMA wal_checkpoint(TRUNCATE)')),
  };
}
