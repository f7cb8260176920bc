import { ALL_DOCUMENTS } from '@/lib/database/libraryFilter';
import { listSimilarItems } from '@/lib/features/library/libraryItems';
import { listViewIds } from '@/lib/features/library/libraryView';
import { findSimilarMatches } from '@/lib/features/search/findMatches';
import { SCAN_BATCH_WORD_COUNT } from '@/lib/features/search/vocabulary';
import { CancellationError } from '@/lib/foundation/errors/cancellation';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

let dependencies;
beforeEach(async () => {
  dependencies = await createTestDependencies();
});

function listItems(query, { filter = ALL_DOCUMENTS, offset = 0, signal } = {}) {
  const request = { query, filter };
  return listSimilarItems(
    dependencies.database,
    request,
    offset,
    signal ?? new AbortController().signal,
  );
}

async function listTitles(query, options?) {
  return (await listItems(query, options)).items.map((item) => item.title);
}

function seedText(title, text, fields = {}) {
  return seedDocument(dependencies, { title, pages: [{ text }], ...fields });
}

it.each([
  ['rechnung', 'Beitragsrechnung'],
  ['rechnung', 'Beitrags-\nrech-\nnungen'],
  ['4471', '0000004471'],
  ['warrenty', 'warranty'],
  ['varranty', 'warranty'],
  ['waranty', 'warranty'],
  ['arranty', 'warranty'],
  ['warrranty', 'warranty'],
  ['reciept', 'receipts'],
  ['leese', 'lease'],
  ['gtae', 'gate'],
  ['modern', 'modem'],
  ['payment', 'payrnent'],
  ['gültig', 'Giiltig'],
  ['invoice', '1NV0ICE'],
  ['bill', 'bi11'],
  ['2026', '2O26'],
  ['12345678', '12354678'],
  ['договор', 'доровор'],
])('treats %j as similar to %j, in the Library and in Find', async (query, text) => {
  await seedText('A', text);

  expect(await listTitles(query)).toEqual(['A']);
  expect(findSimilarMatches(text, query)).not.toEqual([]);
});

it.each([
  ['tax', 'syntax'],
  ['gate', 'date'],
  ['house', 'mousetrap'],
  ['2026', '2025'],
  ['447100', '447200'],
  ['werrenty', 'warranty'],
  ['12.99', '12.98'],
  ['c*at', 'coat'],
])('does not treat %j as similar to %j', async (query, text) => {
  await seedText('A', text);

  expect(await listTitles(query)).toEqual([]);
  expect(findSimilarMatches(text, query)).toEqual([]);
});

it('excludes the exact results', async () => {
  await seedText('Both', 'Rechnung Beitragsrechnung');
  await seedText('Similar', 'Beitragsrechnung');

  expect(await listTitles('rechnung')).toEqual(['Similar']);
});

it('requires each word, exact or similar', async () => {
  await seedText('Both', 'laptop warranty');
  await seedText('One', 'phone warranty');

  expect(await listTitles('lap warrenty')).toEqual(['Both']);
});

it('lists only the documents of the filter', async () => {
  await seedText('Favorite', 'warranty', { isFavorite: true });
  await seedText('Other', 'warranty');

  expect(await listTitles('warrenty', { filter: { kind: 'favorites' } })).toEqual(['Favorite']);
});

it('puts title matches first, then the most recent', async () => {
  await seedText('Warranty', '', { createdAt: 1 });
  await seedText('Old', 'warranty', { createdAt: 2 });
  await seedText('New', 'warranty', { createdAt: 3 });

  expect(await listTitles('warrenty')).toEqual(['Warranty', 'New', 'Old']);
});

it('marks the similar word in the snippet', async () => {
  await seedDocument(dependencies, { pages: [{ text: 'leases' }, { text: 'The lease ends' }] });

  const { items } = await listItems('leese');

  expect(items[0].snippet).toMatchObject({
    matches: [{ start: 4, end: 9 }],
    source: { pageNumber: 2 },
  });
});

it('continues on a second page', async () => {
  for (let index = 0; index < 31; index++) await seedText(`${index}`, 'warranty');

  const { nextOffset } = await listItems('warrenty');

  expect(await listTitles('warrenty', { offset: nextOffset })).toEqual(['0']);
});

it('reads past the first batch of a large vocabulary', async () => {
  const words = Array.from({ length: SCAN_BATCH_WORD_COUNT }, (_, index) => `a${index}x`);
  await seedText('A', `${words.join(' ')} warranty`);

  expect(await listTitles('warrenty')).toEqual(['A']);
});

it('starts no statement after its signal aborts', async () => {
  await seedText('A', 'warranty');
  const controller = new AbortController();
  const querySpy = jest.spyOn(dependencies.database, 'query');

  const result = listItems('warrenty', { signal: controller.signal });
  controller.abort();

  await expect(result).rejects.toThrow(CancellationError);
  expect(querySpy).toHaveBeenCalledTimes(1);
});

describe('Select all', () => {
  const listIds = (query) =>
    listViewIds(dependencies.database, { query, filter: ALL_DOCUMENTS, sort: 'newest' });

  it('excludes the similar matches that follow exact results', async () => {
    const exact = await seedText('Exact', 'Rechnung');
    const similar = await seedText('Similar', 'Beitragsrechnung');

    expect(await listIds('rechnung')).toEqual({
      listedIds: [exact.document.id, similar.document.id],
      primaryIds: [exact.document.id],
    });
  });

  it('selects the similar matches if nothing else is listed', async () => {
    const { document } = await seedText('Similar', 'Beitragsrechnung');

    expect((await listIds('rechnung')).primaryIds).toEqual([document.id]);
  });
});
