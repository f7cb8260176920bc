import { MIGRATIONS } from '@/lib/database/migrations';
import { NewerDatabaseError, openDatabase } from '@/lib/database/openDatabase';
import { getDocument } from '@/lib/features/documents/documentRows';
import { listPageImages } from '@/lib/features/pages/pageRows';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

it('keeps stored rows when it opens a database again', async () => {
  const dependencies = await createTestDependencies();
  const { document } = await seedDocument(dependencies);

  const database = await openDatabase(dependencies.sqlDriver, dependencies.logger);

  expect(await getDocument(database, document.id)).toEqual(document);
});

it('rejects a database from a newer version without changing it', async () => {
  const { logger, sqlDriver } = await createTestDependencies();
  await sqlDriver.execute('PRAGMA user_version = 999');
  const bytesBefore = sqlDriver.exportBytes();

  await expect(openDatabase(sqlDriver, logger)).rejects.toThrow(NewerDatabaseError);

  expect(Buffer.compare(sqlDriver.exportBytes(), bytesBefore)).toBe(0);
});

describe('a migration', () => {
  let dependencies;
  let documentId;
  beforeEach(async () => {
    dependencies = await createTestDependencies();
    documentId = (await seedDocument(dependencies, { pages: [{}, {}] })).document.id;
  });

  function openWithMigration(sql) {
    const migrations = [...MIGRATIONS, [(transaction) => transaction.execute(sql)]];
    return openDatabase(dependencies.sqlDriver, dependencies.logger, { migrations });
  }

  it('keeps the pages when it rebuilds the documents table', async () => {
    const database = await openWithMigration(`
      CREATE TABLE new_documents (row_id INTEGER PRIMARY KEY, id TEXT UNIQUE);
      INSERT INTO new_documents SELECT row_id, id FROM documents;
      DROP TABLE documents;
      PRAGMA legacy_alter_table = ON;
      ALTER TABLE new_documents RENAME TO documents;
    `);

    expect(await listPageImages(database, documentId)).toHaveLength(2);
  });

  it('is rolled back if it leaves a page without its document', async () => {
    await expect(openWithMigration('DELETE FROM documents')).rejects.toThrow(
      'without its row of documents',
    );

    expect(await getDocument(dependencies.database, documentId)).not.toBeNull();
  });

  it('leaves foreign keys on', async () => {
    const database = await openWithMigration('SELECT 1');

    expect(await database.query('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
  });
});
