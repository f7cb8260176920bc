import { loadSqlite } from '@/test/fakes/memorySqlDriver';
import { registerCleanup } from '@/test/support/cleanups';

/** Real SQLite in memory that compiles each statement once. Compiling dominates a schedule's cost. */
export async function createCachingSqlDriver() {
  const sqlite = await loadSqlite();
  const connection = new sqlite.oo1.DB(':memory:');
  registerCleanup(() => connection.close());
  const statements = new Map();

  async function query(sql: string, parameters = []) {
    if (!statements.has(sql)) statements.set(sql, connection.prepare(sql));
    const statement = statements.get(sql);
    const rows = [];
    try {
      if (parameters.length > 0) statement.bind(parameters);
      while (statement.step()) rows.push(statement.get({}));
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
