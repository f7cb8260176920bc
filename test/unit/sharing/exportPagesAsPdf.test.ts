import { CancellationError } from '@/lib/foundation/errors/cancellation';
import { isStorageFullError } from '@/lib/foundation/errors/storageFull';
import { exportPagesAsPdf } from '@/lib/features/sharing/exportPagesAsPdf';
import { TEMPORARY_DIRECTORY } from '@/lib/features/storage/directories';
import { getRectangleCorners } from '@/lib/foundation/math/quadrilateral';
import { readPdf } from '@/test/support/readPdf';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

let dependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

function exportPdf(document, options = {}) {
  const defaultOptions = { signal: new AbortController().signal, onProgress: () => {} };
  return exportPagesAsPdf(dependencies, document, { ...defaultOptions, ...options });
}

it('writes the pages in their order and orientation', async () => {
  const { document } = await seedDocument(dependencies, { pages: [{ rotation: 90 }, {}] });

  const { path } = await exportPdf(document);

  expect((await readPdf(await dependencies.fileStore.readBytes(path))).pages).toMatchObject([
    { width: 842, height: 595 },
    { width: 595, height: 842 },
  ]);
});

it('embeds only the cropped area of a page, at full resolution', async () => {
  const corners = getRectangleCorners({ x: 100, y: 200, width: 900, height: 300 });
  const { document } = await seedDocument(dependencies, { pages: [{ corners }] });
  const transformImage = jest.spyOn(dependencies.imageProcessor, 'transformImage');

  const { path } = await exportPdf(document);

  const content = Buffer.from(await dependencies.fileStore.readBytes(path)).toString('latin1');
  expect(transformImage.mock.calls).toMatchObject([[expect.any(String), { corners }]]);
  expect(content.match(/\/Width \d+ \/Height \d+/g)).toEqual(['/Width 900 /Height 300']);
});

it('scales a 200-megapixel page down to 50', async () => {
  const page = { sourceWidth: 20_000, sourceHeight: 10_000 };
  const { document } = await seedDocument(dependencies, { pages: [page] });
  const transformImage = jest.spyOn(dependencies.imageProcessor, 'transformImage');

  await exportPdf(document);

  expect(transformImage.mock.lastCall[1].outputSize).toEqual({ width: 10_000, height: 5000 });
});

it('writes each page before it renders the next', async () => {
  const { document } = await seedDocument(dependencies, { pages: [{}, {}, {}] });
  const transformImage = jest.spyOn(dependencies.imageProcessor, 'transformImage');
  const progress = [];

  await exportPdf(document, {
    onProgress: (exportedPageCount) =>
      progress.push([exportedPageCount, transformImage.mock.calls.length]),
  });

  expect(progress).toEqual([
    [1, 1],
    [2, 2],
    [3, 3],
  ]);
});

it('leaves no file when it is cancelled', async () => {
  const { document } = await seedDocument(dependencies, { pages: [{}, {}] });
  const controller = new AbortController();

  const result = exportPdf(document, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(result).rejects.toThrow(CancellationError);
  expect(await dependencies.fileStore.getByteCount(TEMPORARY_DIRECTORY)).toBe(0);
});

it('names the page whose file is missing', async () => {
  const { document, pages } = await seedDocument(dependencies, { pages: [{}, {}] });
  await dependencies.fileStore.delete(pages[1].sourcePath);

  await expect(exportPdf(document)).rejects.toMatchObject({ pageNumber: 2 });
});

it('reports a full disk as such, not as an unreadable page', async () => {
  const { document } = await seedDocument(dependencies);
  jest.spyOn(dependencies.fileStore, 'moveIn').mockRejectedValue(new Error('ENOSPC'));

  const error = await exportPdf(document).catch((reason) => reason);

  expect(isStorageFullError(error)).toBe(true);
});
