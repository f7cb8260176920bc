import { createCategory } from '@/lib/features/categories/editCategories';
import { listFrequentWords } from '@/lib/features/search/frequentWords';
import { parseQuery } from '@/lib/features/search/parseQuery';
import { searchTitles } from '@/test/support/searchTitles';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

let dependencies;
beforeEach(async () => {
  dependencies = await createTestDependencies();
  const pages = Array(10).fill({ text: 'Marching orders, form W-2, 1,249.50' });
  await seedDocument(dependencies, { title: 'Manual', pages });
});

it('lists the words that occur on many pages', async () => {
  await seedDocument(dependencies, { pages: [{ text: 'zeppelin' }] });

  const words = await listFrequentWords(dependencies.database, parseQuery('zeppelin march w-2'));

  expect(words).toEqual(parseQuery('march w-2'));
});

it('lists no word if two frequent words share no page', async () => {
  await seedDocument(dependencies, { pages: Array(10).fill({ text: 'Rechnung' }) });

  const words = await listFrequentWords(dependencies.database, parseQuery('march rechnung'));

  expect(words).toEqual([]);
});

it.each([
  ['march', { pages: [{}, { text: 'Marches' }] }],
  ['march', { notes: 'Due in March' }],
  ['w-2', { pages: [{ text: 'W-2' }] }],
  ['1249.50', { pages: [{ text: '1.249,50' }] }],
])('finds the frequent word %j in %j', async (word, options) => {
  await seedDocument(dependencies, { title: 'Zeppelin', ...options });

  expect(await searchTitles(dependencies, `zeppelin ${word}`)).toEqual(['Zeppelin']);
});

it('finds a frequent word in the category', async () => {
  const { id: categoryId } = await createCategory(dependencies, 'Orders');
  await seedDocument(dependencies, { title: 'Zeppelin', categoryId });

  expect(await searchTitles(dependencies, 'zeppelin orders')).toEqual(['Zeppelin']);
});

it('finds a frequent word in the date', async () => {
  await seedDocument(dependencies, { title: 'Zeppelin' });
  await dependencies.sqlDriver.run(`UPDATE documents SET document_date = '2026-03-21'`);

  expect(await searchTitles(dependencies, 'zeppelin march')).toEqual(['Zeppelin']);
});

it('does not find a frequent word inside another word', async () => {
  await seedDocument(dependencies, { title: 'Zeppelin', pages: [{ text: 'borders' }] });

  expect(await searchTitles(dependencies, 'zeppelin orders')).toEqual([]);
});
