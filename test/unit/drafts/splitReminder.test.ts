import { getDetails } from '@/lib/features/details/detailRows';
import { createEditDraft } from '@/lib/features/drafts/draft';
import { splitPages } from '@/lib/features/drafts/splitPages';
import { seedDetails } from '@/test/support/details';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

const INFO = { title: 'Annex', categoryId: null, notes: '', isFavorite: false };
const EXPIRY = { date: '2028-06-30', wording: null };
const EXPIRY_PAGE = { text: 'Valid until 30 June 2028' };
const OTHER_EXPIRY_PAGE = { text: 'Valid until 31 May 2029' };
const PLAIN_PAGE = { text: 'Terms and conditions' };
const UNREAD_PAGE = { text: '', ocrStatus: 'pending' };

/** Moves the second of `pages` to a new document, and returns each part's `reminderDayCount`. */
async function splitSecondPage(pages, isExpiryManual = false) {
  const dependencies = await createTestDependencies();
  const { document } = await seedDocument(dependencies, { pages });
  const details = { expiry: EXPIRY, isExpiryManual, reminderDayCount: 30 };
  await seedDetails(dependencies, document.id, details);
  const draft = await createEditDraft(dependencies, document.id);
  const newId = await splitPages(dependencies, draft, [draft.pages[1].id], INFO);
  return {
    kept: (await getDetails(dependencies.database, document.id)).reminderDayCount,
    moved: (await getDetails(dependencies.database, newId)).reminderDayCount,
  };
}

it('keeps the reminder on the remaining pages if they have the expiry', async () => {
  expect(await splitSecondPage([EXPIRY_PAGE, PLAIN_PAGE])).toEqual({ kept: 30, moved: null });
});

it('moves the reminder with the page that has the expiry', async () => {
  expect(await splitSecondPage([PLAIN_PAGE, EXPIRY_PAGE])).toEqual({ kept: null, moved: 30 });
});

it('sets no reminder for a different expiry', async () => {
  const dayCounts = await splitSecondPage([EXPIRY_PAGE, OTHER_EXPIRY_PAGE]);

  expect(dayCounts).toEqual({ kept: 30, moved: null });
});

it('keeps the reminder of a manual expiry on the remaining pages', async () => {
  expect(await splitSecondPage([PLAIN_PAGE, EXPIRY_PAGE], true)).toEqual({ kept: 30, moved: null });
});

it('sets the reminder on both parts if neither has the expiry yet', async () => {
  expect(await splitSecondPage([PLAIN_PAGE, UNREAD_PAGE])).toEqual({ kept: 30, moved: 30 });
});
