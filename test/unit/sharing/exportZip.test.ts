import { unzipSync } from 'fflate';
import { createCategory } from '@/lib/features/categories/editCategories';
import { writeDetails } from '@/lib/features/details/detailRows';
import { NO_DETAILS } from '@/lib/features/details/details';
import { createExifSegment, LOCATION_MARK } from '@/test/support/locatedFiles';
import { seedDocument } from '@/test/support/seedDocument';
import { CSV_NAME, exportDocuments, listPageTexts, seedTexts } from '@/test/support/sharedExports';
import { createTestDependencies } from '@/test/support/testDependencies';

let dependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

describe("the ZIP's spreadsheet", () => {
  const AMOUNT = { thousandths: 1_114_600, currency: 'EUR' };

  async function seedReceipt(title, details = {}, fields = {}) {
    const seed = await seedDocument(dependencies, { title, ...fields });
    await dependencies.database.runTransaction((transaction) =>
      writeDetails(transaction, seed.document.id, { ...NO_DETAILS, ...details }),
    );
    return seed;
  }

  async function exportZip(seeds) {
    const { [CSV_NAME]: csv, ...pdfs } = unzipSync(
      (await exportDocuments(dependencies, seeds, { format: 'zip' })).bytes,
    );
    return { rows: Buffer.from(csv).toString().split('\r\n'), fileNames: Object.keys(pdfs) };
  }

  it('lists the documents by date, after a byte order mark and a header', async () => {
    const { id: categoryId } = await createCategory(dependencies, 'Büro');
    const seeds = [
      await seedReceipt('Manual'),
      await seedReceipt('Café "Sol"', { date: '2026-03-21', amount: AMOUNT }, { categoryId }),
      await seedReceipt('Refund', {
        date: '2026-02-01',
        amount: { ...AMOUNT, thousandths: -5000 },
      }),
    ];

    const { rows } = await exportZip(seeds);

    expect(rows).toEqual([
      '\ufeffDate,Title,Category,Amount,Currency,File',
      '2026-02-01,"Refund",,-5.00,EUR,"2026-02-01 Refund.pdf"',
      '2026-03-21,"Café ""Sol""","Büro",1114.60,EUR,"2026-03-21 Café Sol.pdf"',
      ',"Manual",,,,"Manual.pdf"',
      '',
    ]);
  });

  it('has semicolons and decimal commas where the phone has a decimal comma', async () => {
    dependencies.locale.getDecimalSeparator.mockReturnValue(',');

    const { rows } = await exportZip([await seedReceipt('Sol', { amount: AMOUNT })]);

    expect(rows[1]).toBe(';"Sol";;1114,60;EUR;"Sol.pdf"');
  });

  it('numbers the files that share a date and a title', async () => {
    const details = { date: '2026-03-21' };
    const seeds = [await seedReceipt('Sol', details), await seedReceipt('Sol', details)];

    const { fileNames } = await exportZip(seeds);

    expect(fileNames).toEqual(['2026-03-21 Sol.pdf', '2026-03-21 Sol (2).pdf']);
  });

  it.each([
    ['=1+1', '_=1+1.pdf'],
    ['-5', '_-5.pdf'],
    ['@x', '_@x.pdf'],
    ['0012', '0012.pdf'],
    ['3/4', '3 4.pdf'],
  ])('keeps the title %s as text, and names its file exactly', async (title, expectedName) => {
    const zip = await exportZip([await seedReceipt(title)]);

    expect(zip.rows[1]).toBe(`,"'${title}",,,,"${expectedName}"`);
    expect(zip.fileNames).toEqual([expectedName]);
  });

  it('has no row for a skipped document', async () => {
    const seeds = [await seedReceipt('Lost'), await seedReceipt('Sol')];
    await dependencies.fileStore.delete(seeds[0].pages[0].sourcePath);

    const { rows } = await exportZip(seeds);

    expect(rows.slice(1)).toEqual([',"Sol",,,,"Sol.pdf"', '']);
  });
});

describe('an imported PDF in a ZIP', () => {
  const ORIGINAL = Buffer.from('%PDF-1.7 original');

  async function exportEntry({ bytes = ORIGINAL, embeddedText = 'Monthly rent', ...fields } = {}) {
    const originalPath = 'sources/lease.pdf';
    if (bytes) await dependencies.fileStore.writeBytes(originalPath, bytes);
    const pages = [{ text: 'Monthly rent', embeddedText }];
    const seeds = [
      await seedDocument(dependencies, { originalPath, pages, ...fields }),
      await seedTexts(dependencies, 'Bill', 'Total'),
    ];
    const zip = await exportDocuments(dependencies, seeds, { format: 'zip', quality: 'small' });
    return Buffer.from(unzipSync(zip.bytes)['Lease.pdf']);
  }

  it('is copied byte for byte if it is unedited', async () => {
    expect(await exportEntry()).toEqual(ORIGINAL);
  });

  it('is exported without the location of its photos', async () => {
    const entry = await exportEntry({ bytes: Buffer.concat([ORIGINAL, createExifSegment()]) });

    expect([entry.includes(ORIGINAL), entry.includes(LOCATION_MARK)]).toEqual([true, false]);
  });

  it.each([
    ['the document is edited', { isEdited: true }],
    ['it is a scan without text', { embeddedText: '' }],
    ['it is too large for email', { bytes: Buffer.alloc(300_000) }],
    ['it is missing', { bytes: null }],
  ])('is replaced by a new PDF if %s', async (_name, options) => {
    expect(await listPageTexts(await exportEntry(options))).toEqual(['Monthly rent']);
  });
});
