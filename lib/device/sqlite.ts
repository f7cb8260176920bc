import { File, Paths } from 'expo-file-system';
import { openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';

import type { FileStore } from '@/lib/services/fileStore';
import type { Services } from '@/lib/services/services';
import type { SqlDriver, SqlValue } from '@/lib/services/sqlDriver';

// expo-sqlite's default, inside the document directory on both platforms.
const DIRECTORY_NAME = 'SQLite';
const DATABASE_NAME = 'library.db';
const REPLACEMENT_NAME = 'replacement.db';
// The database comes first: SQLite discards a log whose database is missing.
const FILE_SUFFIXES = ['', '-wal', '-shm', '-journal'];

interface Connection {
  driver: SqlDriver;
  /** Closes the connection, and lists the database's files. */
  close(): Promise<File[]>;
}

function getDatabaseFile(fileName: string): File {
  return new File(Paths.document, DIRECTORY_NAME, fileName);
}

function createConnection(databaseName: string): Connection {
  let database: SQLiteDatabase | undefined;

  function getDatabase(): SQLiteDatabase {
    // By default, closing also finalizes the statements that FTS5 owns, which then frees them again.
    database ??= openDatabaseSync(databaseName, { finalizeUnusedStatementsBeforeClosing: false });
    return database;
  }

  return {
    driver: {
      execute: async (sql) => getDatabase().execAsync(sql),
      async run(sql, parameters = []) {
        const { changes } = await getDatabase().runAsync(sql, [...parameters]);
        return { changeCount: changes };
      },
      query: async <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
        getDatabase().getAllAsync<Row>(sql, [...parameters]),
    },
    async close() {
      const closing = database?.closeAsync();
      database = undefined;
      await closing;
      return FILE_SUFFIXES.map((suffix) => getDatabaseFile(databaseName + suffix)).filter(
        (file) => file.exists,
      );
    },
  };
}

/**
 * Closes `connection` and deletes its files. `deleteDatabaseAsync` would leave the write-ahead log,
 * and rejects if the database is missing.
 */
async function deleteDatabase(connection: Connection): Promise<void> {
  for (const file of await connection.close()) file.delete();
}

export function createSqliteServices(
  fileStore: FileStore,
): Pick<Services, 'databaseFiles' | 'sqlDriver'> {
  const library = createConnection(DATABASE_NAME);
  const replacement = createConnection(REPLACEMENT_NAME);

  return {
    sqlDriver: library.driver,
    databaseFiles: {
      async createReplacement() {
        await deleteDatabase(replacement);
        return replacement.driver;
      },
      async swapInReplacement(directoryPath) {
        const replacementFiles = await replacement.close();
        for (const file of await library.close()) {
          await fileStore.moveIn(file.uri, `${directoryPath}/${file.name}`);
        }
        for (const file of replacementFiles) {
          await file.move(getDatabaseFile(file.name.replace(REPLACEMENT_NAME, DATABASE_NAME)), {
            overwrite: true,
          });
        }
      },
      async delete() {
        await deleteDatabase(replacement);
        await deleteDatabase(library);
      },
    },
  };
}
