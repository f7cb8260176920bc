import { loadWorkerOnce } from '@/dev/engines/loadOnce';
import { fileStore } from '@/dev/services/fileStore';
import type { DatabaseFiles } from '@/lib/services/databaseFiles';
import type { SqlDriver, SqlRunResult, SqlValue } from '@/lib/services/sqlDriver';

import type { DatabaseName, SqliteWorker } from './sqliteWorker';

const getWorker = loadWorkerOnce<SqliteWorker>('sqliteWorker');

function createWorkerSqlDriver(databaseName: DatabaseName): SqlDriver {
  return {
    execute: (sql) => getWorker().runStatement(databaseName, 'execute', sql) as Promise<void>,
    run: (sql, parameters) =>
      getWorker().runStatement(databaseName, 'run', sql, parameters) as Promise<SqlRunResult>,
    query: <Row>(sql: string, parameters?: readonly SqlValue[]) =>
      getWorker().runStatement(databaseName, 'query', sql, parameters) as Promise<Row[]>,
  };
}

export const workerSqlDriver = createWorkerSqlDriver('library');

export const databaseFiles: DatabaseFiles = {
  async createReplacement() {
    await getWorker().discardReplacement();
    return createWorkerSqlDriver('replacement');
  },
  async swapInReplacement(directoryPath) {
    await fileStore.writeBytes(`${directoryPath}/library.db`, await getWorker().exportLibrary());
    await getWorker().swapInReplacement();
  },
  async delete() {
    await getWorker().discardReplacement();
    await getWorker().swapInReplacement();
  },
};
