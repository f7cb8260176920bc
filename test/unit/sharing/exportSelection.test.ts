import { unzipSync } from 'fflate';

import { createCategory } from '@/lib/features/categories/editCategories';
import { writeDetails } from '@/lib/features/details/detailRows';
import { NO_DETAILS } from '@/lib/features/details/details';
import { saveDraft } from '@/lib/features/drafts/saveDraft';
import { listPages } from '@/lib/features/pages/pageRows';
import { estimateByteCount } from '@/lib/features/sharing/estimateByteCount';
import { NoReadableDocumentError } from '@/lib/features/sharing/exportErrors';
import { exportSelection } from '@/lib/features/sharing/exportSelection';
import { loadShareSelection } from '@/lib/features/sharing/shareSelection';
import { TEMPORARY_DIRECTORY } from '@/lib/features/storage/directories';
import { CancellationError } from '@/lib/foundation/errors/cancellation';
import { isStorageFullError } from '@/lib/foundation/errors/storageFull';
import { getRectangleCorners } from '@/lib/foundation/math/quadrilateral';
import { seedPdfDraft } from '@/test/support/drafts';
import { createExifSegment, LOCATION_MARK } from '@/test/support/locatedFiles';
import { readPdf } from '@/test/support/readPdf';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

const CSV_NAME = 'Wristfolio documents.csv';

let dependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

async function runExport(run, seeds, { pageIndex, ...options } = {}) {
  const documentIds = seeds.map(({ document }) => document.id);
  const selection = await loadShareSelection(dependencies, { documentIds, pageIndex });
  const { signal } = new AbortController();
  const defaultOptions = { format: 'pdf', quality: 'full', signal, onProgress: () => {} };
  return run(dependencies, selection, { ...defaultOptions, ...options });
}

async function exportDocuments(seeds, options) {
  const result = await runExport(exportSelection, seeds, options);
  return { ...result, bytes: Buffer.from(await dependencies.fileStore.readBytes(result.path)) };
}

async function exportPage(pageOptions) {
  const seed = await seedDocument(dependencies, { pages: [pageOptions] });
  return (await readPdf((await exportDocuments([seed])).bytes)).pages[0];
}

function seedTexts(title, ...texts) {
  return seedDocument(dependencies, { title, pages: texts.map((text) => ({ text })) });
}

async function listPageTexts(bytes) {
  return (await readPdf(bytes)).pages.map((page) => page.text);
}

describe('one document', () => {
  it('writes the pages in their order and orientation', async () => {
    const seed = await seedDocument(dependencies, { pages: [{ rotation: 90 }, {}] });

    const { bytes } = await exportDocuments([seed]);

    expect((await readPdf(bytes)).pages).toMatchObject([
      { width: 841.89, height: 595.28 },
      { width: 595.28, height: 841.89 },
    ]);
  });

  it('embeds only the cropped area of a page, at full resolution', async () => {
    const corners = getRectangleCorners({ x: 100, y: 200, width: 900, height: 300 });
    const seed = await seedDocument(dependencies, { pages: [{ corners }] });
    const transformImage = jest.spyOn(dependencies.imageProcessor, 'transformImage');

    const { bytes } = await exportDocuments([seed]);

    expect(transformImage.mock.calls).toMatchObject([[expect.any(String), { corners }]]);
    expect(bytes.toString('latin1').match(/\/Width \d+ \/Height \d+/g)).toEqual([
      '/Width 900 /Height 300',
    ]);
  });

  it('scales a 200-megapixel page down to 50', async () => {
    const transformImage = jest.spyOn(dependencies.imageProcessor, 'transformImage');

    await exportPage({ sourceWidth: 20_000, sourceHeight: 10_000 });

    expect(transformImage.mock.lastCall[1].outputSize).toEqual({ width: 10_000, height: 5000 });
  });

  it('reports each page before it renders the next', async () => {
    const seed = await seedTexts('Lease', 'a', 'b', 'c');
    const transformImage = jest.spyOn(dependencies.imageProcessor, 'transformImage');
    const progress = [];

    await exportDocuments([seed], {
      onProgress: (pageCount) => progress.push([pageCount, transformImage.mock.calls.length]),
    });

    expect(progress).toEqual([
      [1, 1],
      [2, 2],
      [3, 3],
    ]);
  });

  it('names the page whose file is missing', async () => {
    const seed = await seedTexts('Lease', 'a', 'b');
    await dependencies.fileStore.delete(seed.pages[1].sourcePath);

    await expect(exportDocuments([seed])).rejects.toMatchObject({ pageNumber: 2 });
  });

  it('shares one page alone, under its number', async () => {
    const seed = await seedTexts('Lease', 'Rent', 'Deposit', 'Keys');

    const { path, bytes } = await exportDocuments([seed], { pageIndex: 1 });

    expect(path).toMatch(/\/Lease \(page 2\)\.pdf$/);
    expect(await listPageTexts(bytes)).toEqual(['Deposit']);
  });

  it('stores the size of an imported PDF page', async () => {
    const documentId = await saveDraft(dependencies, await seedPdfDraft(dependencies, 1));

    const [page] = await listPages(dependencies.database, documentId);

    expect(page.pdfPageSize).toEqual({ width: 595, height: 842 });
  });
});

describe('the text layer', () => {
  function createLine(text, width, height) {
    return { ocrText: text, lines: [{ text, bounds: { x: 0.5, y: 0.25, width, height } }] };
  }

  it('puts a line over its bounds', async () => {
    const { textItems } = await exportPage(createLine('Deposit', 0.1, 0.02));

    const [x, y] = textItems[0].transform.slice(4);
    expect([x, y, textItems[0].width].map(Math.round)).toEqual([298, 618, 60]);
  });

  it.each([
    ['a sideways Latin line upwards', createLine('Deposit', 0.02, 0.1), [0, 1]],
    ['a vertical Japanese line downwards', createLine('領収書', 0.02, 0.1), [0, -1]],
    ['a narrow number upright', createLine('11', 0.01, 0.02), [1, 0]],
    [
      'a page that was turned clockwise downwards',
      { ...createLine('Deposit', 0.02, 0.1), rotation: 90, uprightRotation: 0 },
      [0, -1],
    ],
    [
      'an upside-down page leftwards',
      { ...createLine('Deposit', 0.1, 0.02), uprightRotation: 180 },
      [-1, 0],
    ],
  ])('sets %s', async (_name, page, expectedDirection) => {
    const { textItems } = await exportPage(page);

    expect(textItems[0].transform.slice(0, 2).map((value) => Math.sign(value) || 0)).toEqual(
      expectedDirection,
    );
  });

  it('includes every line of a long text without bounds', async () => {
    const text = Array.from({ length: 200 }, (_, index) => `Γραμμή ${index} 合同`).join('\n');

    expect((await exportPage({ text })).text).toBe(text);
  });

  it("includes a PDF's own text before the page is recognized", async () => {
    const page = await exportPage({ ocrStatus: 'pending', embeddedText: 'Monthly rent' });

    expect(page.text).toBe('Monthly rent');
  });
});

describe('several documents', () => {
  it('combines them in the selected order, with a bookmark for each', async () => {
    const receipt = await seedTexts('Απόδειξη', 'Total');
    const lease = await seedTexts('Lease', 'Rent', 'Deposit');

    const pdf = await readPdf((await exportDocuments([lease, receipt])).bytes);

    expect(pdf.pages.map((page) => page.text)).toEqual(['Rent', 'Deposit', 'Total']);
    expect(pdf.bookmarks).toEqual([
      { title: 'Lease', pageIndex: 0 },
      { title: 'Απόδειξη', pageIndex: 2 },
    ]);
  });

  it('writes a PDF for each into a ZIP, under safe and distinct names', async () => {
    const seeds = [await seedTexts('../Rent', 'May'), await seedTexts('RENT', 'June')];

    const entries = unzipSync((await exportDocuments(seeds, { format: 'zip' })).bytes);

    expect(Object.keys(entries)).toEqual(['Rent.pdf', 'RENT (2).pdf', CSV_NAME]);
    expect(await listPageTexts(entries['RENT (2).pdf'])).toEqual(['June']);
  });

  it.each(['pdf', 'zip'])('leaves all of an unreadable one out of a %s', async (format) => {
    const seeds = [await seedTexts('Lease', 'Rent', 'Deposit'), await seedTexts('Bill', 'Total')];
    await dependencies.fileStore.delete(seeds[0].pages[1].sourcePath);

    const { bytes, skippedDocuments } = await exportDocuments(seeds, { format });

    // A fake image holds its text literally.
    expect(bytes.toString('latin1').match(/"text":"\w+"/g)).toEqual(['"text":"Total"']);
    expect(skippedDocuments).toMatchObject([{ title: 'Lease' }]);
  });

  function overrideWriters(getOverrides) {
    const { openWriter } = dependencies.fileStore;
    dependencies.fileStore.openWriter = async (path) => {
      const writer = await openWriter(path);
      return { ...writer, ...getOverrides(writer) };
    };
  }

  it.each(['pdf', 'zip'])('passes no image of a %s through JavaScript', async (format) => {
    const seeds = [await seedTexts('Lease', 'Rent'), await seedTexts('Bill', 'Total')];
    const chunks = [];
    overrideWriters(({ write }) => ({
      write(bytes) {
        chunks.push(bytes);
        return write(bytes);
      },
    }));

    const { bytes } = await exportDocuments(seeds, { format });

    expect(bytes.includes('"text":"Total"')).toBe(true);
    expect(Buffer.concat(chunks).includes('"text":"Total"')).toBe(false);
  });

  it.each(['pdf', 'zip'])('rejects if a copy into a %s ends early', async (format) => {
    const seeds = [await seedTexts('Lease', 'Rent'), await seedTexts('Bill', 'Total')];
    overrideWriters(({ copyFrom }) => ({
      copyFrom: (reader, offset) => copyFrom(reader, offset, 5),
    }));

    await expect(exportDocuments(seeds, { format })).rejects.toThrow('Copied 5 of');
  });

  it('rejects if none can be read', async () => {
    const seeds = [await seedTexts('Lease', 'Rent'), await seedTexts('Bill', 'Total')];
    await dependencies.fileStore.delete('sources');

    await expect(exportDocuments(seeds)).rejects.toThrow(NoReadableDocumentError);
  });

  it.each(['pdf', 'zip'])('leaves no file when a %s is cancelled', async (format) => {
    const seeds = [await seedTexts('Lease', 'Rent'), await seedTexts('Bill', 'Total')];
    const controller = new AbortController();
    const onProgress = () => controller.abort();

    const result = exportDocuments(seeds, { format, signal: controller.signal, onProgress });

    await expect(result).rejects.toThrow(CancellationError);
    expect(await dependencies.fileStore.getByteCount(TEMPORARY_DIRECTORY)).toBe(0);
  });

  it('reports a full disk as such, and leaves no file', async () => {
    const seeds = [await seedTexts('Lease', 'Rent'), await seedTexts('Bill', 'Total')];
    jest.spyOn(dependencies.fileStore, 'moveIn').mockRejectedValue(new Error('ENOSPC'));

    const error = await exportDocuments(seeds).catch((reason) => reason);

    expect(isStorageFullError(error)).toBe(true);
    expect(await dependencies.fileStore.getByteCount(TEMPORARY_DIRECTORY)).toBe(0);
  });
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
      (await exportDocuments(seeds, { format: 'zip' })).bytes,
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

  it('has no row for a document that is left out', async () => {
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
      await seedTexts('Bill', 'Total'),
    ];
    const zip = await exportDocuments(seeds, { format: 'zip', quality: 'small' });
    return Buffer.from(unzipSync(zip.bytes)['Lease.pdf']);
  }

  it('goes byte for byte if it is unedited', async () => {
    expect(await exportEntry()).toEqual(ORIGINAL);
  });

  it('loses the location of its photos', async () => {
    const entry = await exportEntry({ bytes: Buffer.concat([ORIGINAL, createExifSegment()]) });

    expect([entry.includes(ORIGINAL), entry.includes(LOCATION_MARK)]).toEqual([true, false]);
  });

  it.each([
    ['the document is edited', { isEdited: true }],
    ['it is a scan without text', { embeddedText: '' }],
    ['it is too large for email', { bytes: Buffer.alloc(300_000) }],
    ['it is missing', { bytes: null }],
  ])('gives way to the pages if %s', async (_name, options) => {
    expect(await listPageTexts(await exportEntry(options))).toEqual(['Monthly rent']);
  });
});

describe('the estimate', () => {
  it('is within a tenth for pages of different sizes, from four rendered pages', async () => {
    const texts = Array.from({ length: 80 }, (_, index) => 'x'.repeat(20_000 + 1000 * index));
    const pages = texts.map((text) => ({ text, ocrText: '' }));
    const seeds = [await seedDocument(dependencies, { pages })];
    const { bytes } = await exportDocuments(seeds);
    const transformImage = jest.spyOn(dependencies.imageProcessor, 'transformImage');

    const byteCount = await runExport(estimateByteCount, seeds);

    expect(Math.abs(byteCount / bytes.length - 1)).toBeLessThan(0.1);
    expect(transformImage).toHaveBeenCalledTimes(4);
  });

  it('leaves no file', async () => {
    await runExport(estimateByteCount, [await seedTexts('Lease', 'Rent')]);

    expect(await dependencies.fileStore.getByteCount(TEMPORARY_DIRECTORY)).toBe(0);
  });
});
