import { NewerDatabaseError, openDatabase } from '@/lib/database/openDatabase';
import { getDocument } from '@/lib/features/documents/documentRows';
import { createTestDependencies } from '@/test/support/testDependencies';
import { seedDocument } from '@/test/support/seedDocument';

it('keeps stored rows when it opens a database again', async () => {
  const dependencies = await createTestDependencies();
  const { document } = await seedDocument(dependencies);

  const database = await openDatabase(dependencies.sqlDriver);

  expect(await getDocument(database, document.id)).toEqual(document);
});

it('refuses a database from a newer version without changing it', async () => {
  const { sqlDriver } = await createTestDependencies();
  await sqlDriver.execute('PRAGMA user_version = 999');
  const bytesBefore = sqlDriver.exportBytes();

  await expect(openDatabase(sqlDriver)).rejects.toThrow(NewerDatabaseError);

  expect(Buffer.compare(sqlDriver.exportBytes(), bytesBefore)).toBe(0);
});
