import { CancellationError } from '@/lib/foundation/errors/cancellation';
import { findInPages } from '@/lib/features/reading/findInPages';
import { createFakeClock } from '@/test/fakes/fakeClock';

function createPages(...texts) {
  return texts.map((text, index) => ({ pageId: `page-${index}`, status: 'done', text }));
}

const RENT = { text: 'rent', mode: 'phrase' };

function findQuery(pages, query, signal = new AbortController().signal) {
  return findInPages({ clock: createFakeClock() }, pages, query, signal);
}

it('lists the matches of every page in reading order', async () => {
  const pages = createPages('Café, cafe', 'tea', 'CAFE');

  const { matches } = await findQuery(pages, { text: 'cafe', mode: 'phrase' });

  expect(matches).toEqual([
    { pageIndex: 0, start: 0, end: 4 },
    { pageIndex: 0, start: 6, end: 10 },
    { pageIndex: 2, start: 0, end: 4 },
  ]);
});

it.each([
  ['phrase', [{ start: 11, end: 20 }]],
  [
    'words',
    [
      { start: 0, end: 4 },
      { start: 11, end: 15 },
      { start: 16, end: 20 },
    ],
  ],
])('matches two words in %s mode', async (mode, expectedRanges) => {
  const pages = createPages('Rent, then late\nrent');

  const { pageRanges } = await findQuery(pages, { text: 'late rent', mode });

  expect(pageRanges).toEqual([expectedRanges]);
});

it.each(['', '  ', '"', '*'])('finds nothing in plain words for the phrase %j', async (text) => {
  const { matches } = await findQuery(createPages('Rent is due'), { text, mode: 'phrase' });

  expect(matches).toEqual([]);
});

it('reuses the ranges of a page that did not change', async () => {
  const [unchangedPage, oldPage, newPage] = createPages('rent', '', 'rent due');
  const previousResult = await findQuery([unchangedPage, oldPage], RENT);

  const result = await findQuery([unchangedPage, newPage], RENT);

  expect(result.pageRanges[0]).toBe(previousResult.pageRanges[0]);
});

it('searches a page again for another query', async () => {
  const pages = createPages('rent due');
  await findQuery(pages, RENT);

  const { matches } = await findQuery(pages, { text: 'due', mode: 'phrase' });

  expect(matches).toEqual([{ pageIndex: 0, start: 5, end: 8 }]);
});

it('stops a search of long pages when the signal aborts', async () => {
  const pages = createPages('word '.repeat(5000), 'word');
  const controller = new AbortController();

  const result = findQuery(pages, { text: 'word', mode: 'phrase' }, controller.signal);
  controller.abort();

  await expect(result).rejects.toThrow(CancellationError);
});
