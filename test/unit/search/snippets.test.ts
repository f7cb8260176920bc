import { parseQuery } from '@/lib/features/search/parseQuery';
import { getSnippets } from '@/lib/features/search/snippets';
import { BOARDING_PASS } from '@/test/support/boardingPass';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

async function getSnippet(query, documentOptions) {
  const dependencies = await createTestDependencies();
  const { document } = await seedDocument(dependencies, documentOptions);
  return (await getSnippets(dependencies.database, [document.id], parseQuery(query))).get(
    document.id,
  );
}

it('shows the first matching page on one line, with the match marked', async () => {
  const pages = [{ text: 'reward' }, { text: 'Two-year\nwarranty' }, { text: 'warranty' }];

  const snippet = await getSnippet('war', { pages });

  expect(snippet).toMatchObject({
    text: 'Two-year warranty',
    matches: [{ start: 9, end: 12 }],
    source: { kind: 'text', pageNumber: 2 },
  });
});

it('follows the page order, not the order of insertion', async () => {
  const pages = [
    { text: 'gate last', orderIndex: 1 },
    { text: 'gate first', orderIndex: 0 },
  ];

  expect(await getSnippet('gate', { pages })).toMatchObject({ text: 'gate first' });
});

it('prefers a page that contains all the words', async () => {
  const pages = [{ text: 'boarding' }, { text: 'boarding pass' }];

  expect(await getSnippet('boarding pass', { pages })).toMatchObject({
    source: { kind: 'text', pageNumber: 2 },
  });
});

it('falls back to a page that contains one of the words', async () => {
  const pages = [{}, { text: 'deposit' }];

  expect(await getSnippet('lease deposit', { pages })).toMatchObject({
    source: { kind: 'text', pageNumber: 2 },
  });
});

it('truncates long text between words', async () => {
  const filler = 'filler '.repeat(100);

  const snippet = await getSnippet('deposit', { pages: [{ text: `${filler}deposit ${filler}` }] });

  expect(snippet.text).toMatch(/^…(filler ){1,3}deposit( filler){5,20}…$/);
});

it('never splits a surrogate pair', async () => {
  const filler = '𠮷'.repeat(100);

  const snippet = await getSnippet('東', { pages: [{ text: `${filler}の東の${filler}` }] });

  expect(snippet.text.isWellFormed()).toBe(true);
});

it("shows a code's value without its control characters", async () => {
  const pages = [{ text: 'Ticket', codes: [{ format: 'aztec', value: 'UT01\0Zurich' }] }];

  expect(await getSnippet('zur', { pages })).toMatchObject({ text: 'UT01 Zurich' });
});

it('shows the notes when no page matches', async () => {
  const snippet = await getSnippet('key', { notes: 'Spare key next door' });

  expect(snippet).toMatchObject({ text: 'Spare key next door', source: { kind: 'notes' } });
});

it('has no snippet when only the title matches', async () => {
  expect(await getSnippet('lease', { pages: [{ text: 'Rent is due' }] })).toBeNull();
});

it('prefers notes that contain all the words to a page that contains one', async () => {
  const snippet = await getSnippet('spare key', { notes: 'Spare key', pages: [{ text: 'key' }] });

  expect(snippet.source).toEqual({ kind: 'notes' });
});

it('names the code that matches', async () => {
  const codes = [
    { id: 'first', format: 'qr', value: 'Lisbon' },
    { id: 'second', format: 'qr', value: 'Zurich' },
  ];

  const snippet = await getSnippet('zur', { pages: [{ codes }] });

  expect(snippet.source).toMatchObject({ kind: 'code', codeId: 'second', pageNumber: 1 });
});

it("shows a boarding pass's details instead of its value", async () => {
  const codes = [{ format: 'aztec', value: BOARDING_PASS }];

  const snippet = await getSnippet('rivera', { pages: [{ codes }] });

  expect(snippet.text).toBe('Alex Rivera · LIS · AMS · NW 482 · 14A · X7K2QP');
});

it('shows the alternate text when only that matches', async () => {
  const pages = [{ text: 'Your ight', alternateText: 'Your flight' }];

  expect(await getSnippet('flight', { pages })).toMatchObject({
    text: 'Your flight',
    source: { kind: 'text' },
  });
});

it('marks a hyphenated word across its line break', async () => {
  const pages = [{ text: '  A  full reim-\n  bursement' }];

  const { text, matches } = await getSnippet('reimbursement', { pages });

  expect(matches.map(({ start, end }) => text.slice(start, end))).toEqual(['reim- bursement']);
});
