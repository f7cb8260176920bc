import { loadSqlite } from '@/test/fakes/memorySqlDriver';
import { registerCleanup } from '@/test/support/cleanups';

/** Real SQLite in memory that compiles each statement once. Compiling dominates a schedule's cost. */
export async function createCachingSqlDriver() {
  const sqlite = await loadSqlite();
  const connection = new sqlite.oo1.DB(':memory:');
  registerCleanup(() => connection.close());
  const statements = new Map();

  function prepareStatement(sql: string) {
    const statement = connection.prepare(sql);
    return { statement, columnNames: statement.columnCount > 0 ? statement.getColumnNames() : [] };
  }

  async function query(sql: string, parameters = []) {
    if (!statements.has(sql)) statements.set(sql, prepareStatement(sql));
    const { statement, columnNames } = statements.get(sql);
    const rows = [];
    try {
      if (parameters.length > 0) statement.bind(parameters);
      while (statement.step()) {
        rows.push(
          Object.fromEntries(columnNames.map((name, index) => [name, statement.get(index)])),
        );
      }
    } finally {
      statement.reset();
    }
    return rows;
  }

  return {
    query,
    run: query,
    // Only the migrations and the pragmas hold several statements.
    execute: async (sql: string) => (sql.includes(';') ? connection.exec(sql) : query(sql)),
  };
}
