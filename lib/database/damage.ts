import type { SqlDriver, SqlValue } from '@/lib/services/sqlDriver';

// SQLite's messages for SQLITE_CORRUPT and SQLITE_NOTADB. expo-sqlite's errors have no usable code.
const DAMAGE_PATTERN =
  /database disk image is malformed|file is not a database|malformed database schema|fts5: (corrupt|missing row)|vtable constructor failed/;

export function isDatabaseDamagedError(error: unknown): boolean {
  return DAMAGE_PATTERN.test(String(error));
}

/** Wraps `driver` so that `onDamage` is called for each statement that finds the database damaged. */
export function observeDamage(driver: SqlDriver, onDamage: () => void): SqlDriver {
  function reportAndRethrow(error: unknown): never {
    if (isDatabaseDamagedError(error)) onDamage();
    throw error;
  }

  return {
    execute: (sql) => driver.execute(sql).catch(reportAndRethrow),
    run: (sql, parameters) => driver.run(sql, parameters).catch(reportAndRethrow),
    query: <Row>(sql: string, parameters?: readonly SqlValue[]) =>
      driver.query<Row>(sql, parameters).catch(reportAndRethrow),
  };
}
