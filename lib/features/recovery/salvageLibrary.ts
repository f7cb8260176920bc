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
  // A document is salvaged whole or not at all. The source files of the others are left without a row.
  await transaction.execute(`
    UPDATE documents SET category_id = NULL WHERE category_id NOT IN (SELECT id FROM categories);
    DELETE FROM documents
    WHERE page_count <> (SELECT count(*) FROM pages WHERE document_id = documents.id);
    DELETE FROM pages WHERE document_id NOT IN (SELECT id FROM documents);
    DELETE FROM codes WHERE page_id NOT IN (SELECT id FROM pages);
  `);
}

async function completeLibrary(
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
 * Fills the empty database `replacement` with the documents and categories that can still be read
 * from `damaged`, in the current format. Drafts and watch items are left out.
 */
export async function salvageLibrary(
  damaged: SqlDriver,
  replacement: SqlDriver,
  logger: Logger,
): Promise<void> {
  // With this pragma, SQLite also reads a file that is shorter than its header says.
  await damaged.execute('PRAGMA writable_schema = ON');
  try {
    const storedMigrations = MIGRATIONS.slice(0, await getFormatVersion(damaged));
    const storedFormat = await openDatabase(replacement, logger, { migrations: storedMigrations });
    await storedFormat.runTransaction((transaction) => copyLibrary(damaged, transaction, logger));
    const currentFormat = await openDatabase(replacement, logger);
    await currentFormat.runTransaction((transaction) =>
      completeLibrary(damaged, transaction, logger),
    );
  } finally {
    await damaged.execute('PRAGMA writable_schema = OFF');
  }
}
