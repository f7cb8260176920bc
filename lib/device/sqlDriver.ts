import { openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlDriver, SqlValue } from '@/lib/services/sqlDriver';

const DATABASE_NAME = 'library.db';

export function createSqlDriver(): SqlDriver {
  let connection: SQLiteDatabase | undefined;

  function getConnection(): SQLiteDatabase {
    // By default, closing also finalizes the statements that FTS5 owns, which then frees them again.
    connection ??= openDatabaseSync(DATABASE_NAME, {
      finalizeUnusedStatementsBeforeClosing: false,
    });
    return connection;
  }

  return {
    execute: async (sql) => getConnection().execAsync(sql),
    async run(sql, parameters = []) {
      const { changes } = await getConnection().runAsync(sql, [...parameters]);
      return { changeCount: changes };
    },
    query: async <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
      getConnection().getAllAsync<Row>(sql, [...parameters]),
  };
}
