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
  ['specks and dates', '~ a\n10/01/2027 09:41\nCorner Market', 'Corner Market'],
  ['a page number and a link', 'Page 1 of 3\nwww.example.com\nInvoice', 'Invoice'],
  ['decoration', '*** CORNER   MARKET ***', 'CORNER MARKET'],
  ['nothing in Japanese', '領収書\n合計 1,200', '領収書'],
])('skips %s before the heading', async (_description, text, expectedTitle) => {
  expect(await suggestTitleForPages([{ text }])).toBe(expectedTitle);
});

it.each([
  ['no text', ''],
  [
    'running prose',
    'and the tenant shall pay\nThe rent is due on the first day of each month to us',
  ],
])('suggests nothing for a page with %s', async (_description, text) => {
  expect(await suggestTitleForPages([{ text }])).toBeNull();
});
