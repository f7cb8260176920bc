import { importFiles } from '@/dev/samples/importFiles';
import { listRecoveredFiles } from '@/lib/features/drafts/recoveredFiles';
import { describeImportFailure } from '@/lib/i18n/importFailures';
import { decodeFakeFile, encodeFakeTiff } from '@/test/fakes/fakeFiles';
import { listStoredFiles } from '@/test/support/storeConsistency';
import { createTestDependencies } from '@/test/support/testDependencies';

let dependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

function importBytes(bytes) {
  return importFiles(dependencies, [dependencies.createIncomingFile('scan.tif', bytes)]);
}

async function readPageText({ sourcePath }) {
  return decodeFakeFile(await dependencies.fileStore.readBytes(sourcePath)).text;
}

it.each(['II*\0', 'MM\0*', 'II+\0'])('imports every page after the header %j', async (header) => {
  const { draft } = await importBytes(encodeFakeTiff([{ text: 'One' }, { text: 'Two' }], header));

  expect(await Promise.all(draft.pages.map(readPageText))).toEqual(['One', 'Two']);
});

it.each([
  ['a page without a resolution', { width: 1653, height: 1167 }, [1653, 1167]],
  ['a fax', { width: 1728, height: 1100, horizontalDpi: 204, verticalDpi: 98 }, [1728, 2290]],
  [
    'a rotated fax',
    { width: 1100, height: 1728, horizontalDpi: 98, verticalDpi: 204 },
    [2290, 1728],
  ],
  [
    'a page with an invalid resolution',
    { width: 800, height: 600, horizontalDpi: 300, verticalDpi: 1 },
    [800, 600],
  ],
  ['a 144-megapixel page', { width: 12_000, height: 12_000 }, [3000, 3000]],
])('computes the size of %s', async (_description, page, expectedSize) => {
  const { draft } = await importBytes(encodeFakeTiff([page]));

  expect([draft.pages[0].sourceWidth, draft.pages[0].sourceHeight]).toEqual(expectedSize);
});

it.each([
  ['201 pages', encodeFakeTiff(Array(201).fill({})), 'tooManyPages'],
  ['a huge last page', encodeFakeTiff([{}, { width: 20_100, height: 10_000 }]), 'tooManyPixels'],
  ['no page', encodeFakeTiff([]), 'damaged'],
  ['only a header', Buffer.from('II*\0'), 'damaged'],
])('rejects a TIFF with %s before it decodes a page', async (_description, bytes, cause) => {
  const renderPage = jest.spyOn(dependencies.imageProcessor.tiffDecoder, 'renderPage');

  const { failures } = await importBytes(bytes);

  expect(failures).toEqual([{ fileName: 'scan.tif', cause }]);
  expect(renderPage).not.toHaveBeenCalled();
  expect(listStoredFiles(dependencies)).toEqual([]);
});

it('offers a TIFF that lost its rows once, instead of its pages', async () => {
  const { draft } = await importBytes(encodeFakeTiff([{}, {}]));
  await dependencies.database.runTransaction((transaction) =>
    transaction.execute('DELETE FROM drafts; DELETE FROM file_deletions'),
  );

  const files = await listRecoveredFiles(dependencies, () => []);

  expect(files).toMatchObject([{ path: draft.files[0].path, estimatedPageCount: 2 }]);
});

it('names the format in the message if the platform has no TIFF decoder', async () => {
  delete dependencies.imageProcessor.tiffDecoder;

  const { failures } = await importBytes(encodeFakeTiff([{}]));

  expect(describeImportFailure(failures[0]).message).toContain('is a TIFF image');
});
