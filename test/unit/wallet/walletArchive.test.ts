import { importFiles } from '@/dev/samples/importFiles';
import { listPendingFiles } from '@/lib/features/drafts/draft';
import { listDrafts } from '@/lib/features/drafts/draftRows';
import { encodeFakeImage } from '@/test/fakes/fakeFiles';
import { createImageFile } from '@/test/support/drafts';
import { createTestDependencies } from '@/test/support/testDependencies';
import {
  BOARDING_PASS,
  buildPass,
  createPkpass,
  createPkpasses,
  createZip,
} from '@/test/support/walletFiles';

const PASS_JSON = JSON.stringify(BOARDING_PASS);

let dependencies;
beforeEach(async () => {
  dependencies = await createTestDependencies();
});

function importBytes(bytes, name = 'ticket.pkpass') {
  return importFiles(dependencies, [dependencies.createIncomingFile(name, bytes)]);
}

/** Overwrites the declared size of the last entry in the ZIP file `bytes` with `byteCount`. */
function setLastEntrySize(bytes, byteCount) {
  const buffer = Buffer.from(bytes);
  buffer.writeUInt32LE(byteCount, buffer.lastIndexOf('PK\x01\x02') + 24);
  return buffer;
}

describe('a bundle with a damaged pass', () => {
  it.each([1, 2, 3])('imports the others, and reports pass %d', async (passNumber) => {
    const passes = [1, 2, 3].map((number) => (number === passNumber ? '{' : BOARDING_PASS));

    const { draft, failures } = await importBytes(createPkpasses(passes), 'Trip.pkpasses');

    expect(draft.pages).toHaveLength(2);
    expect(failures).toEqual([{ fileName: 'Trip.pkpasses', cause: 'invalidPass', passNumber }]);
  });

  it('is complete after a restart, and keeps its failure', async () => {
    await importBytes(createPkpasses([BOARDING_PASS, '{']));

    const [draft] = await listDrafts(dependencies.database);

    expect(listPendingFiles(draft)).toEqual([]);
    expect(draft.failures).toMatchObject([{ passNumber: 2 }]);
  });

  it('leaves no file if all its passes are damaged', async () => {
    await importBytes(createPkpasses(['{', '{']));

    expect(await dependencies.fileStore.list('sources')).toEqual([]);
  });
});

describe('a file', () => {
  it.each([
    ['a wrong extension', createPkpass(), 1],
    [
      'a top directory',
      createZip({ '__MACOSX/._pass.json': '\0', 'A.pass/pass.json': PASS_JSON }),
      1,
    ],
    ['a logo that is not an image', createPkpass(BOARDING_PASS, { 'logo.png': '' }), 1],
    ['three passes', createPkpasses(Array(3).fill(BOARDING_PASS)), 3],
    [
      'resource forks beside its passes',
      createZip({ 'A.PKPASS': createPkpass(), '__MACOSX/._A.pkpass': '\0' }),
      1,
    ],
  ])('with %s has one page for each pass', async (_name, bytes, expectedPageCount) => {
    const { draft } = await importBytes(bytes, 'download.pdf');

    expect(draft.pages).toHaveLength(expectedPageCount);
  });

  const unknownCode = { barcodes: [{ format: 'PKBarcodeFormatHologram', message: '1' }] };
  const createPassWithLogoSize = (byteCount) =>
    createPkpass(BOARDING_PASS, { 'logo.png': new Uint8Array(byteCount) });

  it.each([
    ['is truncated', () => createPkpass().subarray(0, 300), 'damaged'],
    ['has a corrupt entry', () => createPkpass().fill(7, 100, 110), 'damaged'],
    ['is a .docx', () => createZip({ 'word/document.xml': '<w/>' }), 'unsupported'],
    ['is a backup', () => createZip({ 'wristfolio-backup.json': '{}' }), 'backup'],
    [
      'has a pass two directories deep',
      () => createZip({ 'documents/a/original.pkpass': createPkpass() }),
      'unsupported',
    ],
    ['lacks pass.json', () => createZip({ 'manifest.json': '{}', signature: '' }), 'invalidPass'],
    ['has no JSON', () => createPkpass('<html>'), 'invalidPass'],
    ['has JSON of another kind', () => createPkpass({ name: 'a' }), 'invalidPass'],
    [
      'has an unknown code',
      () => createPkpass(buildPass('coupon', {}, unknownCode)),
      'unsupportedPassCode',
    ],
    ['is a bundle of one damaged pass', () => createPkpasses(['{']), 'invalidPass'],
    ['declares 2 GB', () => setLastEntrySize(createPassWithLogoSize(10), 2e9), 'oversizedPass'],
    [
      'unpacks to more than it declares',
      () => setLastEntrySize(createPassWithLogoSize(5e6), 1000),
      'damaged',
    ],
    ['has a pass.json of 2 MB', () => createPkpass(PASS_JSON + ' '.repeat(2e6)), 'oversizedPass'],
    [
      'has an image of 900 megapixels',
      () =>
        createPkpass(BOARDING_PASS, { 'strip.png': encodeFakeImage({ width: 3e4, height: 3e4 }) }),
      'oversizedPass',
    ],
    ['has 201 passes', () => createPkpasses(Array(201).fill('{}')), 'tooManyPasses'],
  ])('that %s fails, and the next file is imported', async (_name, createBytes, cause) => {
    const file = dependencies.createIncomingFile('ticket.pkpass', createBytes());

    const { draft, failures } = await importFiles(dependencies, [
      file,
      createImageFile(dependencies),
    ]);

    expect(failures).toEqual([{ fileName: 'ticket.pkpass', cause }]);
    expect(await dependencies.fileStore.list('sources')).toEqual([
      draft.pages[0].sourcePath.replace('sources/', ''),
    ]);
  });
});
