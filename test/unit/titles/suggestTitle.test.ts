import { suggestTitle } from '@/lib/features/titles/suggestTitle';
import { BOARDING_PASS } from '@/test/support/boardingPass';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

async function suggestTitleForPages(pages) {
  const dependencies = await createTestDependencies();
  const { document } = await seedDocument(dependencies, { pages });
  return suggestTitle(dependencies.database, document.id);
}

it('prefers a boarding pass on any page to the heading', async () => {
  const title = await suggestTitleForPages([
    { text: 'Your itinerary' },
    { codes: [{ format: 'aztec', value: BOARDING_PASS }] },
  ]);

  expect(title).toMatch(/^LIS → AMS · NW 482 · .*14/);
});

it('takes the heading of the first page that has text', async () => {
  const title = await suggestTitleForPages([{}, { text: 'Residential Lease\n1. Rent' }]);

  expect(title).toBe('Residential Lease');
});

it.each([
  ['an event', { title: 'Jazz in the Park', route: null }, /^Jazz in the Park$/],
  [
    'a journey',
    { title: 'LIS → AMS', route: { origin: 'LIS' }, heading: 'NW 482', date: '2027-01-14' },
    /^LIS → AMS · NW 482 · .*14/,
  ],
  ['a long name', { title: 'x'.repeat(200), route: null }, /^x{79}…$/],
])('names the Wallet pass of %s', async (_description, walletPass, expectedPattern) => {
  const title = await suggestTitleForPages([{ text: 'Northwind', walletPass }]);

  expect(title).toMatch(expectedPattern);
});

it('suggests nothing for a document without text', async () => {
  expect(await suggestTitleForPages([{}])).toBeNull();
});
