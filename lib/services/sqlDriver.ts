export type SqlValue = string | number | Uint8Array | null;

export interface SqlRunResult {
  changeCount: number;
}

/** One SQLite connection with FTS5. It opens on first use, so any method can reject on open. */
export interface SqlDriver {
  /** Executes `sql`, which is one or more statements without parameters. */
  execute(sql: string): Promise<void>;
  run(sql: string, parameters?: readonly SqlValue[]): Promise<SqlRunResult>;
  query<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
}
