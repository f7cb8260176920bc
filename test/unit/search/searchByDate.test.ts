import { ALL_DOCUMENTS } from '@/lib/database/libraryFilter';
import { listLibraryItems, listSimilarItems } from '@/lib/features/library/libraryItems';
import { trashDocuments } from '@/lib/features/trash/trashActions';
import { searchTitles } from '@/test/support/searchTitles';
import { seedDocumentWithDetails, seedManualDetails } from '@/test/support/seedDocumentWithDetails';
import { createTestDependencies } from '@/test/support/testDependencies';

let dependencies;
let harborId;
beforeEach(async () => {
  dependencies = await createTestDependencies();
  await seedDocumentWithDetails(dependencies, { title: 'Undated' });
  await seedDocumentWithDetails(dependencies, { title: 'Cafe', date: '2025-03-21' });
  await seedDocumentWithDetails(dependencies, { title: 'Fuel', date: '2026-04-03' });
  await seedDocumentWithDetails(dependencies, { title: 'Paper', date: '2026-03-04' });
  harborId = await seedDocumentWithDetails(dependencies, { title: 'Harbor', date: '2026-03-21' });
});

it.each(['march', 'mar', 'marc', 'MARCH', 'Mar.', 'März', 'marz', 'mrz', 'marzo', 'mars'])(
  'finds March of every year by %j',
  async (query) => {
    expect(await searchTitles(dependencies, query)).toEqual(['Harbor', 'Paper', 'Cafe']);
  },
);

it.each([
  'march 2026',
  '2026 march',
  'March, 2026',
  'mar-2026',
  'marzo de 2026',
  '2026-03',
  '2026/3',
  '03/2026',
  '3/2026',
  '03.2026',
])('finds one month by %j', async (query) => {
  expect(await searchTitles(dependencies, query)).toEqual(['Harbor', 'Paper']);
});

it.each([
  '2026-03-21',
  '21/03/2026',
  '3/21/2026',
  '21.3.26',
  '21 march 2026',
  '21st of March 2026',
  'March 21, 2026',
  '21. März 2026',
  '21 de marzo de 2026',
  '21-Mar-26',
])('finds one day by %j', async (query) => {
  expect(await searchTitles(dependencies, query)).toEqual(['Harbor']);
});

it.each(['21 march', 'march 21', '21/03'])('finds a day of every year by %j', async (query) => {
  expect(await searchTitles(dependencies, query)).toEqual(['Harbor', 'Cafe']);
});

it('finds a year', async () => {
  expect(await searchTitles(dependencies, '2025')).toEqual(['Cafe']);
});

it('finds both interpretations of an ambiguous date', async () => {
  expect(await searchTitles(dependencies, '03/04/2026')).toEqual(['Paper', 'Fuel']);
});

it('parses a dotted date as day first', async () => {
  expect(await searchTitles(dependencies, '03.04.2026')).toEqual(['Fuel']);
});

it.each(['03', '3', '21', '21.03', 'ma', 'market', '13/2026', '????-03', '2026-*3'])(
  'matches no date by %j',
  async (query) => {
    expect(await searchTitles(dependencies, query)).toEqual([]);
  },
);

it.each(['harbor march', 'march 2026 harbor', '2026-03 harb'])(
  'combines a date with another word in %j',
  async (query) => {
    expect(await searchTitles(dependencies, query)).toEqual(['Harbor']);
  },
);

it('keeps the literal matches of the same words, with title matches first', async () => {
  await seedDocumentWithDetails(dependencies, { title: 'March Hare 2026', date: '2020-01-01' });
  await seedDocumentWithDetails(dependencies, { title: 'Flyer', pages: [{ text: '2026 march' }] });

  const titles = await searchTitles(dependencies, 'march 2026');

  expect(titles).toEqual(['March Hare 2026', 'Flyer', 'Harbor', 'Paper']);
});

it('does not take the month from the date and the year from the text', async () => {
  const pages = [{ text: 'Warranty until 2030' }];
  await seedDocumentWithDetails(dependencies, { title: 'Drill', date: '2028-03-01', pages });

  expect(await searchTitles(dependencies, 'march 2030')).toEqual([]);
});

it('matches by the new date after a change', async () => {
  await seedManualDetails(dependencies, harborId, { date: '2026-04-30' });

  expect(await searchTitles(dependencies, 'april')).toEqual(['Harbor', 'Fuel']);
});

it('no longer matches by a cleared date', async () => {
  await seedManualDetails(dependencies, harborId, { date: null });

  expect(await searchTitles(dependencies, 'march')).toEqual(['Paper', 'Cafe']);
});

it('excludes a deleted document', async () => {
  await trashDocuments(dependencies, [harborId]);

  expect(await searchTitles(dependencies, 'march')).toEqual(['Paper', 'Cafe']);
});

it('marks only the results whose date matched', async () => {
  await seedDocumentWithDetails(dependencies, { title: 'April fair', date: '2026-01-01' });
  const view = { query: 'april', filter: ALL_DOCUMENTS, sort: 'newest' };

  const { items } = await listLibraryItems(dependencies.database, view);

  expect(items).toMatchObject([
    { title: 'April fair', isDateMatch: false },
    { title: 'Fuel', isDateMatch: true },
  ]);
});

it('combines a date with a misspelled word in the similar matches', async () => {
  const request = { query: 'harbour march', filter: ALL_DOCUMENTS };
  const { signal } = new AbortController();

  const { items } = await listSimilarItems(dependencies.database, request, 0, signal);

  expect(items).toMatchObject([{ title: 'Harbor', isDateMatch: true }]);
});
