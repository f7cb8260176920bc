import type { Database } from '@sqlite.org/sqlite-wasm';

import type { SqlDriver, SqlValue } from '@/lib/services/sqlDriver';

/** Wraps `connection` for the preview's worker and for the tests. */
export function createWasmSqlDriver(connection: Database): SqlDriver {
  return {
    async execute(sql) {
      connection.exec(sql);
    },
    async run(sql, parameters = []) {
      connection.exec({ sql, bind: [...parameters] });
      return { changeCount: connection.changes() };
    },
    async query<Row>(sql: string, parameters: readonly SqlValue[] = []) {
      const rows = connection.selectObjects(sql, [...parameters]);
      return rows.map((row) => ({ ...row }) as Row);
    },
  };
}
