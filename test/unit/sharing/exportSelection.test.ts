import { unzipSync } from 'fflate';
import { saveDraft } from '@/lib/features/drafts/saveDraft';
import { listPages } from '@/lib/features/pages/pageRows';
import { NoReadableDocumentError } from '@/lib/features/sharing/exportErrors';
import { TEMPORARY_DIRECTORY } from '@/lib/features/storage/directories';
import { CancellationError } from '@/lib/foundation/errors/cancellation';
import { isStorageFullError } from '@/lib/foundation/errors/storageFull';
import { getRectangleCorners } from '@/lib/foundation/math/quadrilateral';
import { seedPdfDraft } from '@/test/support/drafts';
import { readPdf } from '@/test/support/readPdf';
import { seedDocument } from '@/test/support/seedDocument';
import {
  CSV_NAME,
  exportDocuments,
  exportPage,
  listPageTexts,
  seedTexts,
} from '@/test/support/sharedExports';
import { createTestDependencies } from '@/test/support/testDependencies';

let dependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

describe('one document', () => {
  it('writes the pages in their order and orientation', async () => {
    const seed = await seedDocument(dependencies, { pages: [{ rotation: 90 }, {}] });

    const { bytes } = await exportDocuments(dependencies, [seed]);

    expect((await readPdf(bytes)).pages).toMatchObject([
      { width: 841.89, height: 595.28 },
      { width: 595.28, height: 841.89 },
    ]);
  });

  it('embeds only the cropped area of a page, at full resolution', async () => {
    const corners = getRectangleCorners({ x: 100, y: 200, width: 900, height: 300 });
    const seed = await seedDocument(dependencies, { pages: [{ corners }] });
    const transformImage = jest.spyOn(dependencies.imageProcessor, 'transformImage');

    const { bytes } = await exportDocuments(dependencies, [seed]);

    expect(transformImage.mock.calls).toMatchObject([[expect.any(String), { corners }]]);
    expect(bytes.toString('latin1').match(/\/Width \d+ \/Height \d+/g)).toEqual([
      '/Width 900 /Height 300',
    ]);
  });

  it('scales a 200-megapixel page down to 50', async () => {
    const transformImage = jest.spyOn(dependencies.imageProcessor, 'transformImage');

    await exportPage(dependencies, { sourceWidth: 20_000, sourceHeight: 10_000 });

    expect(transformImage.mock.lastCall[1].outputSize).toEqual({ width: 10_000, height: 5000 });
  });

  it('reports each page before it renders the next', async () => {
    const seed = await seedTexts(dependencies, 'Lease', 'a', 'b', 'c');
    const transformImage = jest.spyOn(dependencies.imageProcessor, 'transformImage');
    const progress = [];

    await exportDocuments(dependencies, [seed], {
      onProgress: (pageCount) => progress.push([pageCount, transformImage.mock.calls.length]),
    });

    expect(progress).toEqual([
      [1, 1],
      [2, 2],
      [3, 3],
    ]);
  });

  it('names the page whose file is missing', async () => {
    const seed = await seedTexts(dependencies, 'Lease', 'a', 'b');
    await dependencies.fileStore.delete(seed.pages[1].sourcePath);

    await expect(exportDocuments(dependencies, [seed])).rejects.toMatchObject({ pageNumber: 2 });
  });

  it('shares one page alone, under its number', async () => {
    const seed = await seedTexts(dependencies, 'Lease', 'Rent', 'Deposit', 'Keys');

    const { path, bytes } = await exportDocuments(dependencies, [seed], { pageIndex: 1 });

    expect(path).toMatch(/\/Lease \(page 2\)\.pdf$/);
    expect(await listPageTexts(bytes)).toEqual(['Deposit']);
  });

  it('stores the size of an imported PDF page', async () => {
    const documentId = await saveDraft(dependencies, await seedPdfDraft(dependencies, 1));

    const [page] = await listPages(dependencies.database, documentId);

    expect(page.pdfPageSize).toEqual({ width: 595, height: 842 });
  });
});

describe('several documents', () => {
  it('combines them in the selected order, with a bookmark for each', async () => {
    const receipt = await seedTexts(dependencies, 'Απόδειξη', 'Total');
    const lease = await seedTexts(dependencies, 'Lease', 'Rent', 'Deposit');

    const pdf = await readPdf((await exportDocuments(dependencies, [lease, receipt])).bytes);

    expect(pdf.pages.map((page) => page.text)).toEqual(['Rent', 'Deposit', 'Total']);
    expect(pdf.bookmarks).toEqual([
      { title: 'Lease', pageIndex: 0 },
      { title: 'Απόδειξη', pageIndex: 2 },
    ]);
  });

  it('writes a PDF for each into a ZIP, under safe and distinct names', async () => {
    const seeds = [
      await seedTexts(dependencies, '../Rent', 'May'),
      await seedTexts(dependencies, 'RENT', 'June'),
    ];

    const entries = unzipSync(
      (await exportDocuments(dependencies, seeds, { format: 'zip' })).bytes,
    );

    expect(Object.keys(entries)).toEqual(['Rent.pdf', 'RENT (2).pdf', CSV_NAME]);
    expect(await listPageTexts(entries['RENT (2).pdf'])).toEqual(['June']);
  });

  it.each(['pdf', 'zip'])('omits every page of an unreadable one from a %s', async (format) => {
    const seeds = [
      await seedTexts(dependencies, 'Lease', 'Rent', 'Deposit'),
      await seedTexts(dependencies, 'Bill', 'Total'),
    ];
    await dependencies.fileStore.delete(seeds[0].pages[1].sourcePath);

    const { bytes, skippedDocuments } = await exportDocuments(dependencies, seeds, { format });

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
    const seeds = [
      await seedTexts(dependencies, 'Lease', 'Rent'),
      await seedTexts(dependencies, 'Bill', 'Total'),
    ];
    const chunks = [];
    overrideWriters(({ write }) => ({
      write(bytes) {
        chunks.push(bytes);
        return write(bytes);
      },
    }));

    const { bytes } = await exportDocuments(dependencies, seeds, { format });

    expect(bytes.includes('"text":"Total"')).toBe(true);
    expect(Buffer.concat(chunks).includes('"text":"Total"')).toBe(false);
  });

  it.each(['pdf', 'zip'])('rejects if a copy into a %s ends early', async (format) => {
    const seeds = [
      await seedTexts(dependencies, 'Lease', 'Rent'),
      await seedTexts(dependencies, 'Bill', 'Total'),
    ];
    overrideWriters(({ copyFrom }) => ({
      copyFrom: (reader, offset) => copyFrom(reader, offset, 5),
    }));

    await expect(exportDocuments(dependencies, seeds, { format })).rejects.toThrow('Copied 5 of');
  });

  it('rejects if none can be read', async () => {
    const seeds = [
      await seedTexts(dependencies, 'Lease', 'Rent'),
      await seedTexts(dependencies, 'Bill', 'Total'),
    ];
    await dependencies.fileStore.delete('sources');

    await expect(exportDocuments(dependencies, seeds)).rejects.toThrow(NoReadableDocumentError);
  });

  it.each(['pdf', 'zip'])('leaves no file when a %s is cancelled', async (format) => {
    const seeds = [
      await seedTexts(dependencies, 'Lease', 'Rent'),
      await seedTexts(dependencies, 'Bill', 'Total'),
    ];
    const controller = new AbortController();
    const onProgress = () => controller.abort();

    const result = exportDocuments(dependencies, seeds, {
      format,
      signal: controller.signal,
      onProgress,
    });

    await expect(result).rejects.toThrow(CancellationError);
    expect(await dependencies.fileStore.getByteCount(TEMPORARY_DIRECTORY)).toBe(0);
  });

  it('reports a full disk as such, and leaves no file', async () => {
    const seeds = [
      await seedTexts(dependencies, 'Lease', 'Rent'),
      await seedTexts(dependencies, 'Bill', 'Total'),
    ];
    jest.spyOn(dependencies.fileStore, 'moveIn').mockRejectedValue(new Error('ENOSPC'));

    const error = await exportDocuments(dependencies, seeds).catch((reason) => reason);

    expect(isStorageFullError(error)).toBe(true);
    expect(await dependencies.fileStore.getByteCount(TEMPORARY_DIRECTORY)).toBe(0);
  });
});
