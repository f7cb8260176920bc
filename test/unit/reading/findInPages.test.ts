import { CancellationError } from '@/lib/features/errors/cancellation';
import { findInPages } from '@/lib/features/reading/findInPages';
import { createFakeClock } from '@/test/fakes/fakeClock';

function createPages(...texts) {
  return texts.map((text, index) => ({ pageId: `page-${index}`, status: 'done', text }));
}

function findQuery(pages, query, signal = new AbortController().signal) {
  return findInPages({ clock: createFakeClock() }, pages, query, signal);
}

it('lists the matches of every page in reading order', async () => {
  const pages = createPages('Café, cafe', 'tea', 'CAFE');

  const { matches } = await findQuery(pages, 'cafe');

  expect(matches).toEqual([
    { pageIndex: 0, start: 0, end: 4 },
    { pageIndex: 0, start: 6, end: 10 },
    { pageIndex: 2, start: 0, end: 4 },
  ]);
});

it('reuses the ranges of a page that did not change', async () => {
  const [unchangedPage, oldPage, newPage] = createPages('rent', '', 'rent due');
  const previousResult = await findQuery([unchangedPage, oldPage], 'rent');

  const result = await findQuery([unchangedPage, newPage], 'rent');

  expect(result.pageRanges[0]).toBe(previousResult.pageRanges[0]);
});

it('searches a page again for another query', async () => {
  const pages = createPages('rent due');
  await findQuery(pages, 'rent');

  const { matches } = await findQuery(pages, 'due');

  expect(matches).toEqual([{ pageIndex: 0, start: 5, end: 8 }]);
});

it('stops a search of long pages when the signal aborts', async () => {
  const pages = createPages('word '.repeat(5000), 'word');
  const controller = new AbortController();

  const result = findQuery(pages, 'word', controller.signal);
  controller.abort();

  await expect(result).rejects.toThrow(CancellationError);
});
