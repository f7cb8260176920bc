import type { SqlReader, Transaction } from '@/lib/database/database';
import { MIGRATIONS } from '@/lib/database/migrations';
import { getFormatVersion, openDatabase } from '@/lib/database/openDatabase';
import { queryIds } from '@/lib/database/queryIds';
import { indexCategory, indexDocumentsInfo, indexPage } from '@/lib/features/search/searchIndex';
import type { Logger } from '@/lib/services/logger';
import type { SqlDriver } from '@/lib/services/sqlDriver';

import { copyReadableRows } from './copyReadableRows';

async function copyLibrary(
  source: SqlReader,
  transaction: Transaction,
  logger: Logger,
): Promise<void> {
  const copyTable = (tableName: string): Promise<boolean> =>
    copyReadableRows(source, transaction, tableName, logger);

  await transaction.execute('PRAGMA defer_foreign_keys = ON');
  for (const tableName of ['preferences', 'categories', 'documents', 'pages']) {
    await copyTable(tableName);
  }
  if (!(await copyTable('codes'))) {
    await transaction.execute(`UPDATE pages SET code_scan_status = 'pending'`);
  }
  // A document is salvaged only with all of its pages. The source files of the others remain
  // without a row.
  await transaction.execute(`
    UPDATE documents SET category_id = NULL WHERE category_id NOT IN (SELECT id FROM categories);
    DELETE FROM documents
    WHERE page_count <> (SELECT count(*) FROM pages WHERE document_id = documents.id);
    DELETE FROM pages WHERE document_id NOT IN (SELECT id FROM documents);
    DELETE FROM codes WHERE page_id NOT IN (SELECT id FROM pages);
  `);
}

async function copyTrashAndRebuildIndex(
  source: SqlReader,
  transaction: Transaction,
  logger: Logger,
): Promise<void> {
  await copyReadableRows(source, transaction, 'trash_entries', logger);
  // The rows that `copyLibrary` dropped were lost, not deleted, so their files must stay.
  await transaction.execute(`
    DELETE FROM file_deletions;
    UPDATE documents SET deleted_at = NULL
    WHERE deleted_at IS NOT NULL AND id NOT IN (SELECT document_id FROM trash_entries);
  `);
  for (const categoryId of await queryIds(transaction, 'SELECT id FROM categories')) {
    await indexCategory(transaction, categoryId);
  }
  await indexDocumentsInfo(transaction, await queryIds(transaction, 'SELECT id FROM documents'));
  for (const pageId of await queryIds(transaction, 'SELECT id FROM pages')) {
    await indexPage(transaction, pageId);
  }
}

/**
 * Fills the empty database of `replacementDriver`, in the current format, with the documents and
 * categories that are readable through `damagedDriver`. Drafts and watch items are not copied.
 */
export async function salvageLibrary(
  damagedDriver: SqlDriver,
  replacementDriver: SqlDriver,
  logger: Logger,
): Promise<void> {
  // With this pragma, SQLite also reads a file that is shorter than the size in its header.
  await damagedDriver.execute('PRAGMA writable_schema = ON');
  try {
    const storedMigrations = MIGRATIONS.slice(0, await getFormatVersion(damagedDriver));
    const storedFormatDatabase = await openDatabase(replacementDriver, logger, {
      migrations: storedMigrations,
    });
    await storedFormatDatabase.runTransaction((transaction) =>
      copyLibrary(damagedDriver, transaction, logger),
    );
    const currentFormatDatabase = await openDatabase(replacementDriver, logger);
    await currentFormatDatabase.runTransaction((transaction) =>
      copyTrashAndRebuildIndex(damagedDriver, transaction, logger),
    );
  } finally {
    await damagedDriver.execute('PRAGMA writable_schema = OFF');
  }
}
