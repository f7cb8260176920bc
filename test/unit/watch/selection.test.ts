import { createPass } from '@/lib/features/passes/pass';
import { createPageRangeSchema } from '@/lib/features/watch/pageRange';
import { resolveSelection } from '@/lib/features/watch/selection';
import { estimatePayloadBytes } from '@/lib/features/watch/sizeEstimate';
import { getSyncOptions } from '@/lib/features/watch/syncOptions';
import { findBudgetError } from '@/lib/features/watch/watchBudget';
import { BOARDING_PASS } from '@/test/support/boardingPass';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';
import { createFullSelection, setUpWatchSync } from '@/test/support/watchSync';

const QR_CODE = { format: 'qr', value: 'ADMIT ONE' };

async function createOptions(documentOptions) {
  const dependencies = await createTestDependencies();
  const { document } = await seedDocument(dependencies, documentOptions);
  return getSyncOptions(dependencies.database, document.id);
}

describe('resolveSelection', () => {
  it('preselects all of a short document except its notes', async () => {
    const options = await createOptions({ notes: 'PIN 1234', pages: [{ codes: [QR_CODE] }, {}] });

    expect(resolveSelection(options, 'standard', {})).toEqual(createFullSelection(options));
  });

  it('preselects only the ticket of a long document', async () => {
    const options = await createOptions({ pages: [{ codes: [QR_CODE] }, ...Array(5).fill({})] });

    expect(resolveSelection(options, 'compact', {})).toEqual(
      createFullSelection(options, { pageIds: [], includeText: false, quality: 'compact' }),
    );
  });

  it('preselects neither the barcode nor the link of a manual', async () => {
    const codes = [
      { format: 'ean13', value: '2001234567893' },
      { format: 'qr', value: 'https://example.com/support' },
    ];
    const options = await createOptions({ pages: [{ codes }, ...Array(5).fill({})] });

    expect(resolveSelection(options, 'standard', {}).codeIds).toEqual([]);
  });

  it('preselects every boarding pass of a large group', async () => {
    const pages = Array.from({ length: 12 }, (_, index) => ({
      codes: [{ format: 'aztec', value: BOARDING_PASS.replace('014A', `0${10 + index}A`) }],
    }));
    const options = await createOptions({ pages });

    expect(resolveSelection(options, 'standard', {}).codeIds).toHaveLength(12);
  });

  it('preselects a pass of a long document whose code is a link', async () => {
    const codes = [{ format: 'qr', value: 'https://example.com/t/42' }];
    const options = await createOptions({ pages: [{ codes }, ...Array(5).fill({})] });
    const [{ id }] = options.codes;
    const passesByCodeId = { [id]: [createPass({ style: 'eventTicket', title: 'Jazz' })] };

    expect(resolveSelection({ ...options, passesByCodeId }, 'standard', {}).codeIds).toEqual([id]);
  });

  it('preselects a code that is found after another was deselected', async () => {
    const options = await createOptions({ pages: [{ codes: [QR_CODE] }, { codes: [QR_CODE] }] });
    const [firstCode, laterCode] = options.codes;

    const selection = resolveSelection(options, 'standard', {
      codeChoices: { [firstCode.id]: false },
    });

    expect(selection.codeIds).toEqual([laterCode.id]);
  });
});

describe('estimatePayloadBytes', () => {
  it.each([
    ['standard', 'itemOverBudget'],
    ['compact', null],
  ])('gives 60 unmeasured %s pages the budget error %s', async (quality, expectedError) => {
    const options = await createOptions({ pages: Array(60).fill({}) });

    const byteCount = estimatePayloadBytes(options, createFullSelection(options, { quality }));

    expect(findBudgetError(byteCount, 0)).toBe(expectedError);
  });

  it.each([
    [18_000, 70_500],
    [126_000, 126_500],
  ])(
    'counts a page measured at %i bytes, with the envelope, as %i',
    async (measuredByteCount, expectedByteCount) => {
      const options = await createOptions({});
      const measuredByteCounts = new Map([[options.pages[0].id, measuredByteCount]]);

      expect(estimatePayloadBytes(options, createFullSelection(options), measuredByteCounts)).toBe(
        expectedByteCount,
      );
    },
  );

  it('is within 5% of the true size of truncated multi-byte text', async () => {
    const { sendDocument, getItem, database, documentId } = await setUpWatchSync({
      pages: [{ text: '説明書'.repeat(10_000) }],
    });
    await sendDocument({ pageIds: [] });
    const item = await getItem();

    const byteCount = estimatePayloadBytes(await getSyncOptions(database, documentId), item);

    expect(Math.abs(byteCount / item.payloadBytes - 1)).toBeLessThan(0.05);
  });
});

it.each([
  [4_000_000, 21_000_000, null],
  [4_000_001, 0, 'itemOverBudget'],
  [1, 25_000_000, 'totalOverBudget'],
])('gives %i bytes beside %i the budget error %s', (byteCount, otherByteCount, expectedError) => {
  expect(findBudgetError(byteCount, otherByteCount)).toBe(expectedError);
});

it.each([
  ['', '3', 'Enter a page from 1 to 20.'],
  ['0', '3', 'Enter a page from 1 to 20.'],
  ['1.5', '3', 'Enter a page from 1 to 20.'],
  ['1', '21', 'Enter a page from 1 to 20.'],
  ['5', '3', 'Can’t be before the first page.'],
])('rejects the page range "%s" to "%s"', (firstPageNumber, lastPageNumber, message) => {
  const result = createPageRangeSchema(20).safeParse({ firstPageNumber, lastPageNumber });

  expect(result.error.issues.map((issue) => issue.message)).toEqual([message]);
});
