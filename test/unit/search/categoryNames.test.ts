import {
  createCategory,
  deleteCategory,
  renameCategory,
} from '@/lib/features/categories/editCategories';
import { updateDocuments } from '@/lib/features/documents/updateDocuments';
import { listSimilarWords } from '@/lib/features/search/vocabulary';
import { isTextInDatabase, runErasure } from '@/test/support/erasure';
import { searchTitles } from '@/test/support/searchTitles';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

let dependencies;
let categoryId;
let documentId;
beforeEach(async () => {
  dependencies = await createTestDependencies();
  categoryId = (await createCategory(dependencies, 'Quixzvor Küche')).id;
  documentId = (await seedDocument(dependencies, { title: 'Oven', categoryId })).document.id;
});

it.each([
  ['kuche', []],
  ['garden', ['Oven']],
])('finds a moved document by its new category only: %j', async (query, expectedTitles) => {
  const garden = await createCategory(dependencies, 'Garden');

  await updateDocuments(dependencies, [documentId], { categoryId: garden.id });

  expect(await searchTitles(dependencies, query)).toEqual(expectedTitles);
});

it('moves a document without writing to the index', async () => {
  const run = jest.spyOn(dependencies.sqlDriver, 'run');

  await updateDocuments(dependencies, [documentId], { categoryId: null });

  expect(run.mock.calls.map(([sql]) => sql)).toEqual([expect.stringMatching(/^UPDATE documents/)]);
});

it("keeps a category's words for similar matches after an erasure", async () => {
  await updateDocuments(dependencies, [documentId], { title: 'Stove' });

  await runErasure(dependencies);

  expect(await listSimilarWords(dependencies.database, 'quixzvar')).toEqual(['quixzvor']);
});

it.each([
  ['renamed', () => renameCategory(dependencies, categoryId, 'Kitchen')],
  ['deleted', () => deleteCategory(dependencies, categoryId)],
])('erases the words of a %s category', async (_description, removeName) => {
  await removeName();

  await runErasure(dependencies);

  expect(isTextInDatabase(dependencies, 'quixzvor')).toBe(false);
});
