import { deleteDocuments } from '@/lib/features/documents/deleteDocuments';
import { vacuumInBackground } from '@/lib/features/storage/vacuum';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';
import { waitUntil } from '@/test/support/waitUntil';

const UNIQUE_SUFFIX = 'vorbelwump';

/** Leaves the unique text in unused space, as SQLite does when it moves a row to another page. */
async function seedDocumentWithStaleCopy() {
  const dependencies = await createTestDependencies();
  const { document } = await seedDocument(dependencies, { notes: UNIQUE_SUFFIX });
  await dependencies.sqlDriver.execute(`
    PRAGMA secure_delete = OFF;
    CREATE TABLE filler (content);
    INSERT INTO filler VALUES ('kept'), (printf('%1000s', '${UNIQUE_SUFFIX}'));
    DELETE FROM filler WHERE content <> 'kept';
    PRAGMA secure_delete = ON;
  `);
  const isStored = () => Buffer.from(dependencies.sqlDriver.exportBytes()).includes(UNIQUE_SUFFIX);
  return { dependencies, document, isStored };
}

it('removes stale copies of a deleted document at once', async () => {
  const { dependencies, document, isStored } = await seedDocumentWithStaleCopy();

  await deleteDocuments(dependencies, [document.id]);

  expect(isStored()).toBe(false);
});

it('removes them from a large database when the app goes to the background', async () => {
  const { dependencies, document, isStored } = await seedDocumentWithStaleCopy();
  await dependencies.sqlDriver.execute('CREATE TABLE padding AS SELECT zeroblob(33000000)');
  vacuumInBackground(dependencies);
  await deleteDocuments(dependencies, [document.id]);
  expect(isStored()).toBe(true);

  dependencies.appLifecycle.emit('background');

  await waitUntil(() => !isStored());
});
