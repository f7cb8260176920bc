import type { Logger } from '@/lib/services/logger';
import type { SqlDriver } from '@/lib/services/sqlDriver';

import { createDatabase, type Database, type SqlReader, type Transaction } from './database';
import { MIGRATIONS, type Migration } from './migrations';

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`user_version ${storedVersion} is above the supported version ${supportedVersion}`);
    this.name = 'NewerDatabaseError';
  }
}

/**
 * Receives the completed `fraction`, from 0 to 1, of an upgrade. It is not called for a new
 * database.
 */
export type UpgradeListener = (fraction: number) => void;

interface OpenOptions {
  migrations?: readonly Migration[];
  onUpgradeProgress?: UpgradeListener;
}

export async function getFormatVersion(reader: SqlReader): Promise<number> {
  const [row] = await reader.query<{ user_version: number }>('PRAGMA user_version');
  return row?.user_version ?? 0;
}

async function assertNoForeignKeyViolation(
  transaction: Transaction,
  version: number,
): Promise<void> {
  const [violation] = await transaction.query<{ table: string; parent: string }>(
    'PRAGMA foreign_key_check',
  );
  if (!violation) return;
  throw new Error(
    `Migration ${version} leaves a row of ${violation.table} without its row of ${violation.parent}`,
  );
}

/**
 * Applies each outstanding entry of `migrations` in its own transaction. Rejects with
 * `NewerDatabaseError`, and writes nothing, if the stored version is above the last entry's.
 */
export async function openDatabase(
  driver: SqlDriver,
  logger: Logger,
  { migrations = MIGRATIONS, onUpgradeProgress }: OpenOptions = {},
): Promise<Database> {
  const storedVersion = await getFormatVersion(driver);
  if (storedVersion > migrations.length) {
    throw new NewerDatabaseError(storedVersion, migrations.length);
  }

  // With foreign keys on, dropping a table to rebuild it would delete every row that refers to it.
  await driver.execute(`
    PRAGMA journal_mode = WAL;
    PRAGMA foreign_keys = OFF;
  `);
  const database = createDatabase(driver, logger);
  const stepCount = migrations.slice(storedVersion).flat().length;
  let finishedStepCount = 0;
  for (const [index, steps] of migrations.entries()) {
    const version = index + 1;
    if (version <= storedVersion) continue;
    await database.runTransaction(async (transaction) => {
      for (const runStep of steps) {
        if (storedVersion > 0) onUpgradeProgress?.(finishedStepCount++ / stepCount);
        await runStep(transaction);
      }
      await assertNoForeignKeyViolation(transaction, version);
      await transaction.execute(`PRAGMA user_version = ${version}`);
    });
  }
  await driver.execute('PRAGMA foreign_keys = ON');
  return database;
}
