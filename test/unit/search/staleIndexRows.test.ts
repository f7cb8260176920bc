import { addSearchWords } from '@/lib/database/migrations/002/searchWords';
import { createCategory } from '@/lib/features/categories/editCategories';
import { REINDEX_BATCH_ROW_COUNT, reindexStaleRows } from '@/lib/features/search/staleIndexRows';
import { listSimilarWords } from '@/lib/features/search/vocabulary';
import { createRuntime } from '@/lib/runtime/runtime';
import { searchTitles } from '@/test/support/searchTitles';
import { seedDocument } from '@/test/support/seedDocument';
import { expectCurrentSearchIndex } from '@/test/support/storeConsistency';
import { createTestDependencies } from '@/test/support/testDependencies';
import { waitUntil } from '@/test/support/waitUntil';

const VERSION_1_TOKENS = 'total $ 1 , 249 . 50';

let dependencies;
beforeEach(async () => {
  dependencies = await createTestDependencies();
  const pages = Array(2 * REINDEX_BATCH_ROW_COUNT).fill({ text: 'Total $1,249.50' });
  const { id: categoryId } = await createCategory(dependencies, 'Garden');
  await seedDocument(dependencies, { title: 'Receipt', categoryId, pages });
  await dependencies.database.runTransaction(async (transaction) => {
    await transaction.run('UPDATE search_text SET tokens = ? WHERE rowid & 0xffffffff', [
      VERSION_1_TOKENS,
    ]);
    await transaction.execute(`
      DROP TABLE search_words; DROP TABLE stale_search_rows; ALTER TABLE categories DROP search_tokens`);
    await addSearchWords(transaction);
  });
});

const reindexAll = () => reindexStaleRows(dependencies.database, async () => true);

it.each(['total', '1,249.50', '$1,249.50', '249.50'])(
  'finds %j in a row that is not rewritten yet',
  async (query) => {
    expect(await searchTitles(dependencies, query)).toEqual(['Receipt']);
  },
);

it('rewrites the rows once background work starts', async () => {
  const runtime = await createRuntime(dependencies);

  await runtime.startBackgroundWork();

  await waitUntil(async () => (await searchTitles(runtime, '1249.50')).length === 1);
  await runtime.stopBackgroundWork();
});

it('adds the words of a row that needs no rewriting', async () => {
  await reindexAll();

  expect(await listSimilarWords(dependencies.database, 'reciept')).toEqual(['receipt']);
});

it('indexes the categories in its first batch', async () => {
  const shouldContinue = jest.fn(async () => false).mockResolvedValueOnce(true);

  await reindexStaleRows(dependencies.database, shouldContinue);

  expect(await searchTitles(dependencies, 'garden')).toEqual(['Receipt']);
});

it('resumes after an interruption', async () => {
  const shouldContinue = jest.fn(async () => false).mockResolvedValueOnce(true);
  await reindexStaleRows(dependencies.database, shouldContinue);

  await reindexAll();

  await expectCurrentSearchIndex(dependencies);
});

it('skips a document that was deleted after the migration', async () => {
  await dependencies.sqlDriver.run('DELETE FROM documents');

  await reindexAll();

  expect(await dependencies.database.query('SELECT 1 FROM search_text')).toEqual([]);
});
