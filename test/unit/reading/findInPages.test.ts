import { findInPages } from '@/lib/features/reading/findInPages';
import { listPageTexts } from '@/lib/features/reading/pageText';
import { CancellationError } from '@/lib/foundation/errors/cancellation';
import { createFakeClock } from '@/test/fakes/fakeClock';
import { createPageWithLines } from '@/test/support/pageLines';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

function createPages(...texts) {
  return texts.map((text, index) => ({
    pageId: `page-${index}`,
    status: 'done',
    text,
    alternateText: '',
  }));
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

it.each([
  ['1249.50', 'Total $1,249.50'],
  ['18.40', 'Summe 18,40 €'],
  ['DE00123456780000123456', 'IBAN DE00 1234 5678 0000 1234 56'],
  ['reimbursement', 'Ask for a reim-\nbursement'],
])('finds %j in %j by the Library’s rules', async (text, pageText) => {
  const result = await findQuery(createPages(pageText), { text, mode: 'phrase' });

  expect(result).toMatchObject({ matches: [{ pageIndex: 0 }], isApproximate: false });
});

describe('similar words', () => {
  const RECHNUNG = { text: 'rechnung', mode: 'phrase' };

  it('are found when a phrase has no exact match', async () => {
    const result = await findQuery(createPages('Miete', 'Beitragsrechnung'), RECHNUNG);

    expect(result).toMatchObject({ matches: [{ pageIndex: 1 }], isApproximate: true });
  });

  it('are excluded when any page has an exact match', async () => {
    const result = await findQuery(createPages('Beitragsrechnung', 'Rechnung'), RECHNUNG);

    expect(result).toMatchObject({ matches: [{ pageIndex: 1 }], isApproximate: false });
  });

  it('are excluded when one of the words is nowhere in the document', async () => {
    const query = { text: 'rechnung zeppelin', mode: 'phrase' };

    expect((await findQuery(createPages('Beitragsrechnung'), query)).matches).toEqual([]);
  });

  it('are excluded for the words of an exact result, which can have matched the title', async () => {
    const query = { text: 'lease', mode: 'words' };

    expect((await findQuery(createPages('Please sign'), query)).matches).toEqual([]);
  });
});

describe('a line’s alternate reading', () => {
  async function findInLines(text, ...readings) {
    const dependencies = await createTestDependencies();
    const pages = [createPageWithLines(...readings)];
    const { document } = await seedDocument(dependencies, { pages });
    const pageTexts = await listPageTexts(dependencies.database, document.id);
    const { signal } = new AbortController();
    const { matches } = await findInPages(
      dependencies,
      pageTexts,
      { text, mode: 'phrase' },
      signal,
    );
    return matches.map(({ start, end }) => pageTexts[0].text.slice(start, end));
  }

  it('matches as the entire displayed line', async () => {
    const matchedTexts = await findInLines(
      'flight',
      'Gate 4',
      ['Your ight', 'Your flight'],
      'Seat',
    );

    expect(matchedTexts).toEqual(['Your ight']);
  });

  it('adds no second match for a word that both readings have', async () => {
    const matchedTexts = await findInLines('your', ['Your ight', 'Your flight']);

    expect(matchedTexts).toEqual(['Your']);
  });
});
