import { loadWorkerOnce } from '@/dev/engines/loadOnce';
import type { SqlDriver, SqlValue } from '@/lib/services/sqlDriver';

const getWorker = loadWorkerOnce<SqlDriver>('sqliteWorker');

export const workerSqlDriver: SqlDriver = {
  execute: (sql) => getWorker().execute(sql),
  run: (sql, parameters) => getWorker().run(sql, parameters),
  query: <Row>(sql: string, parameters?: readonly SqlValue[]) =>
    getWorker().query(sql, parameters) as Promise<Row[]>,
};
