import { analyzeQueuedDocuments } from '@/lib/features/analysis/analyzer';
import { getDetails } from '@/lib/features/details/detailRows';
import { getDetailsStatus } from '@/lib/features/details/detailsStatus';
import {
  resetDetail,
  setAmount,
  setDate,
  setExpiryDate,
  setReminder,
} from '@/lib/features/details/updateDetails';
import { getDocument } from '@/lib/features/documents/documentRows';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

const RECEIPT_TEXT = 'Harbor Hardware\nReceipt\n21 March 2026\nTotal  €114.60\nWarranty 24 months';
const MANUAL_AMOUNT = { thousandths: 5000, currency: 'CHF' };

let dependencies;
let documentId;

const analyzeDocuments = () => analyzeQueuedDocuments(dependencies, async () => true);
const readDetails = () => getDetails(dependencies.database, documentId);
const readStatus = async () =>
  getDetailsStatus(dependencies.database, documentId, await readDetails());

async function addDocument(page) {
  documentId = (await seedDocument(dependencies, { pages: [page] })).document.id;
  await analyzeDocuments();
}

async function recognizeAgain() {
  await dependencies.database.query("UPDATE pages SET ocr_text = ocr_text || ' '");
  await analyzeDocuments();
}

beforeEach(async () => {
  dependencies = await createTestDependencies();
  await addDocument({ text: RECEIPT_TEXT });
});

describe('a manual value', () => {
  it.each([
    ['date', setDate, '2025-01-02', '2025-01-02'],
    ['amount', setAmount, MANUAL_AMOUNT, MANUAL_AMOUNT],
    ['expiry', setExpiryDate, '2030-01-02', { date: '2030-01-02', wording: null }],
    ['date', setDate, null, null],
    ['amount', setAmount, null, null],
    ['expiry', setExpiryDate, null, null],
  ])('of %s survives another analysis (%#)', async (name, setValue, value, expectedValue) => {
    await setValue(dependencies, documentId, value);

    await recognizeAgain();

    expect((await readDetails())[name]).toEqual(expectedValue);
  });

  it('is replaced by the extracted one after a reset', async () => {
    await setAmount(dependencies, documentId, MANUAL_AMOUNT);

    await resetDetail(dependencies, documentId, 'amount');
    await analyzeDocuments();

    expect((await readDetails()).amount).toEqual({ thousandths: 114_600, currency: 'EUR' });
  });

  it('counts as an edit of the document', async () => {
    const { updatedAt } = await getDocument(dependencies.database, documentId);

    await setAmount(dependencies, documentId, MANUAL_AMOUNT);

    const document = await getDocument(dependencies.database, documentId);
    expect(document.updatedAt).toBeGreaterThan(updatedAt);
  });

  it('moves a warranty’s expiry with the date', async () => {
    await setDate(dependencies, documentId, '2026-05-01');
    await analyzeDocuments();

    expect((await readDetails()).expiry.date).toBe('2028-05-01');
  });
});

describe('a new expiry on 10 January 2027', () => {
  it.each([
    ['keeps a lead time that is still in the future', '2027-06-30', 30],
    ['shortens a lead time that has passed', '2027-01-20', 7],
    ['turns the reminder off if it is in the past', '2026-12-31', null],
    ['turns the reminder off if it is cleared', null, null],
  ])('%s', async (_behavior, expiryDate, expectedDayCount) => {
    await setReminder(dependencies, documentId, 30);

    await setExpiryDate(dependencies, documentId, expiryDate);

    expect((await readDetails()).reminderDayCount).toBe(expectedDayCount);
  });
});

describe('the status', () => {
  it('is `read` if every value is from the page', async () => {
    expect(await readStatus()).toBe('read');
  });

  it('is `partlyRead` if one value is manual', async () => {
    await setAmount(dependencies, documentId, MANUAL_AMOUNT);

    expect(await readStatus()).toBe('partlyRead');
  });

  it('is null if the only value is manual', async () => {
    await addDocument({ text: 'Dear neighbor' });

    await setAmount(dependencies, documentId, MANUAL_AMOUNT);

    expect(await readStatus()).toBeNull();
  });

  it('is `reading` while a page waits for recognition', async () => {
    await addDocument({ ocrStatus: 'pending' });

    expect(await readStatus()).toBe('reading');
  });

  it('is `notFound` for a page without values', async () => {
    await addDocument({ text: 'Dear neighbor' });

    expect(await readStatus()).toBe('notFound');
  });

  it('is `failed` if the page’s text could not be recognized', async () => {
    await addDocument({ ocrStatus: 'failed' });

    expect(await readStatus()).toBe('failed');
  });
});
