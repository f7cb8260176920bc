import type { SqlDriver } from '@/lib/services/sqlDriver';

import { createDatabase, type Database } from './database';
import { MIGRATIONS } from './migrations';

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number) {
    super(`user_version ${storedVersion} is above the supported version ${MIGRATIONS.length}`);
    this.name = 'NewerDatabaseError';
  }
}

const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
`;

/** Applies each outstanding migration in its own transaction. A newer database is left untouched. */
export async function openDatabase(driver: SqlDriver): Promise<Database> {
  const [row] = await driver.query<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) throw new NewerDatabaseError(storedVersion);

  await driver.execute(CONNECTION_PRAGMAS);
  const database = createDatabase(driver);
  for (const [index, migration] of MIGRATIONS.entries()) {
    const version = index + 1;
    if (version <= storedVersion) continue;
    await database.runTransaction(async (transaction) => {
      await transaction.execute(migration);
      await transaction.execute(`PRAGMA user_version = ${version}`);
    });
  }
  return database;
}
