import { analyzeQueuedDocuments } from '@/lib/features/analysis/analyzer';
import { getDetails } from '@/lib/features/details/detailRows';
import { createEditDraft } from '@/lib/features/drafts/draft';
import { savePageEdits } from '@/lib/features/drafts/savePageEdits';
import { seedDetails } from '@/test/support/details';
import { storeEdits } from '@/test/support/drafts';
import { createMoney, createPositionedPage } from '@/test/support/extraction';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

const RECEIPT = 'Harbor Hardware\n21/03/2026 10:15\nTotal €114.60\nWarranty 24 months';
const OTHER_RECEIPT = 'Ridge Fuel\n14/05/2026 08:02\nTotal €73.25';

let dependencies;
beforeEach(async () => {
  dependencies = await createTestDependencies();
});

async function analyzeAndGetDetails({ id }) {
  await analyzeQueuedDocuments(dependencies, async () => true);
  return getDetails(dependencies.database, id);
}

async function editPages({ id }, edit) {
  const draft = await createEditDraft(dependencies, id);
  await savePageEdits(dependencies, await storeEdits(dependencies, draft, [edit]));
}

function createWalletPage(fields) {
  const walletPass = { style: 'coupon', date: null, expiryDate: null, ...fields };
  return { text: 'Terms\nDate: 01/01/2026\nTotal €5.00', walletPass };
}

it("stores a saved receipt's date, amount and expiry", async () => {
  const { document } = await seedDocument(dependencies, { pages: [{ text: RECEIPT }] });

  expect(await analyzeAndGetDetails(document)).toMatchObject({
    date: '2026-03-21',
    amount: createMoney(114.6, 'EUR'),
    expiry: { date: '2028-03-21', wording: 'Warranty 24 months' },
  });
});

it("resolves an ambiguous date by the phone's region", async () => {
  dependencies.locale.getRegionCode.mockReturnValue('US');
  const { document } = await seedDocument(dependencies, { pages: [{ text: '03/04/2026' }] });

  expect(await analyzeAndGetDetails(document)).toMatchObject({ date: '2026-03-04' });
});

it('completes a date without a year from the day on which the document was saved', async () => {
  const { document } = await seedDocument(dependencies, {
    createdAt: Date.UTC(2024, 0, 15),
    pages: [{ text: 'Valid until 3 February' }],
  });

  expect(await analyzeAndGetDetails(document)).toMatchObject({ expiry: { date: '2024-02-03' } });
});

describe('after a page edit', () => {
  let document;
  let pages;
  beforeEach(async () => {
    ({ document, pages } = await seedDocument(dependencies, {
      pages: [{ text: RECEIPT }, { text: OTHER_RECEIPT }],
    }));
    await analyzeAndGetDetails(document);
  });

  it('reads the values of the page that remains', async () => {
    await editPages(document, { type: 'delete', pageIds: [pages[0].id] });

    expect(await analyzeAndGetDetails(document)).toMatchObject({
      date: '2026-05-14',
      amount: createMoney(73.25, 'EUR'),
      expiry: null,
    });
  });

  it('reads the date of the page that was moved to the front', async () => {
    await editPages(document, { type: 'move', pageId: pages[1].id, toIndex: 0 });

    expect(await analyzeAndGetDetails(document)).toMatchObject({ date: '2026-05-14' });
  });

  it('keeps a value that the user set, and one that the user cleared', async () => {
    const manualValues = {
      date: '2025-01-02',
      isDateManual: true,
      amount: null,
      isAmountManual: true,
    };
    await seedDetails(dependencies, document.id, manualValues);

    await editPages(document, { type: 'delete', pageIds: [pages[0].id] });

    expect(await analyzeAndGetDetails(document)).toMatchObject(manualValues);
  });
});

it('counts a warranty from the date that the user set', async () => {
  const { document } = await seedDocument(dependencies, { pages: [{ text: RECEIPT }] });
  await seedDetails(dependencies, document.id, { date: '2026-04-01', isDateManual: true });
  await dependencies.sqlDriver.run('UPDATE pages SET ocr_text = ocr_text');

  expect(await analyzeAndGetDetails(document)).toMatchObject({ expiry: { date: '2028-04-01' } });
});

it('reads a page that the user rotated upside down in its reading order', async () => {
  const { ocrText, lines } = createPositionedPage([
    ['Valid until', 10, 9],
    ['3 February 2027', 10, 8],
  ]);
  const page = { text: ocrText, lines, rotation: 180, uprightRotation: 0 };
  const { document } = await seedDocument(dependencies, { pages: [page] });

  expect(await analyzeAndGetDetails(document)).toMatchObject({ expiry: { date: '2027-02-03' } });
});

it("takes a Wallet coupon's expiry, and no value from its terms", async () => {
  const pages = [createWalletPage({ expiryDate: '2027-02-03' })];
  const { document } = await seedDocument(dependencies, { pages });

  expect(await analyzeAndGetDetails(document)).toMatchObject({
    date: null,
    amount: null,
    expiry: { date: '2027-02-03' },
  });
});

it("takes a Wallet ticket's date, and not its expiry", async () => {
  const pass = { style: 'eventTicket', date: '2027-01-16', expiryDate: '2027-01-17' };
  const { document } = await seedDocument(dependencies, { pages: [createWalletPage(pass)] });

  expect(await analyzeAndGetDetails(document)).toMatchObject({ date: '2027-01-16', expiry: null });
});
