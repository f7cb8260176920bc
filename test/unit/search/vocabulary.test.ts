import { listSimilarWords, PRUNE_BATCH_WORD_COUNT } from '@/lib/features/search/vocabulary';
import { isTextInDatabase, runErasure } from '@/test/support/erasure';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

let dependencies;
beforeEach(async () => {
  dependencies = await createTestDependencies();
  // These words fill the first batch, and sort before the others.
  const words = Array.from({ length: PRUNE_BATCH_WORD_COUNT }, (_, index) => `a${index}x`);
  const { pages } = await seedDocument(dependencies, {
    pages: [{ text: `${words.join(' ')} warranty` }, { text: 'warranty Quixzvor-\nbelwump' }],
  });
  await dependencies.sqlDriver.run('DELETE FROM pages WHERE id = ?', [pages[1].id]);
});

it("deletes a deleted page's words during erasure", async () => {
  await runErasure(dependencies);

  expect(isTextInDatabase(dependencies, 'belwump')).toBe(false);
});

it('keeps a word that also occurs on another page', async () => {
  await runErasure(dependencies);

  expect(await listSimilarWords(dependencies.database, 'warrenty')).toEqual(['warranty']);
});
