import { unzipSync, zipSync } from 'fflate';

import { createCategory } from '@/lib/features/categories/editCategories';
import { ensureVariant } from '@/lib/features/pages/pageFiles';
import { getPage } from '@/lib/features/pages/pageRows';
import { encodeFakePdf } from '@/test/fakes/fakeFiles';
import {
  corruptText,
  editEntry,
  exportBackupBytes,
  restoreBackupBytes,
} from '@/test/support/backups';
import { readLibrarySnapshot } from '@/test/support/librarySnapshot';
import { searchTitles } from '@/test/support/searchTitles';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

const ORIGINAL_PATH = 'sources/original.pdf';
const DIRECTORY_HEADER = { byteCount: 46, sizeOffset: 24, localHeaderOffset: 42 };

async function createLibrary() {
  const phone = await createTestDependencies();
  const category = await createCategory(phone, 'Home');
  await phone.fileStore.writeBytes(ORIGINAL_PATH, encodeFakePdf({ pages: [{}, {}] }));
  await seedDocument(phone, { title: 'First', categoryId: category.id, pages: [{ text: 'Rent' }] });
  const { pages } = await seedDocument(phone, {
    title: 'Second (2)',
    originalPath: ORIGINAL_PATH,
    pages: [{ text: 'Rent' }, { text: 'Terms' }],
  });
  return { phone, pages, bytes: Buffer.from(await exportBackupBytes(phone)) };
}

/** Overwrites a 32-bit field in the directory header of the last entry that ends with `suffix`. */
function setHeaderField(archive, suffix, fieldOffset, value) {
  const nameOffset = archive.lastIndexOf('documents/', archive.lastIndexOf(suffix));
  archive.writeUInt32LE(value, nameOffset - DIRECTORY_HEADER.byteCount + fieldOffset);
  return archive;
}

describe('a damaged entry', () => {
  const title = 'Second (2)';
  const imageOmission = { type: 'images', title, pageNumbers: [2] };
  const textOmission = { type: 'text', title, pageNumbers: [2] };
  const documentOmission = { type: 'document', title };
  const { sizeOffset, localHeaderOffset } = DIRECTORY_HEADER;

  it.each([
    ['a flipped bit in an image', imageOmission, (bytes) => corruptText(bytes, '"text":"Terms"')],
    ['a missing image', imageOmission, (bytes) => editEntry(bytes, '002.jpg', () => null)],
    [
      'an image past the limit',
      imageOmission,
      (bytes) => setHeaderField(bytes, '002.jpg', sizeOffset, 3e9),
    ],
    [
      'an image over its size',
      imageOmission,
      (bytes) => setHeaderField(bytes, '002.jpg', sizeOffset, 10),
    ],
    [
      'an image past the end',
      imageOmission,
      (bytes) => setHeaderField(bytes, '002.jpg', localHeaderOffset, 3e9),
    ],
    [
      'a flipped bit in a page record',
      textOmission,
      (bytes) => corruptText(bytes, '"ocrText":"Terms"'),
    ],
    [
      'a page record past the limit',
      textOmission,
      (bytes) => setHeaderField(bytes, '002.json', sizeOffset, 3e9),
    ],
    [
      'a flipped bit in an original',
      { type: 'original', title },
      (bytes) => corruptText(bytes, '%PDF'),
    ],
    [
      'a flipped bit in the manifest',
      { type: 'categories' },
      (bytes) => corruptText(bytes, '"documentCount"'),
    ],
    [
      'a missing record',
      documentOmission,
      (bytes) => editEntry(bytes, 'document.json', () => null),
    ],
    [
      'a record that is not JSON',
      documentOmission,
      (bytes) => editEntry(bytes, 'document.json', () => '{'),
    ],
    [
      'a record that names a file outside the sources directory',
      documentOmission,
      (bytes) =>
        editEntry(bytes, 'document.json', (json) => json.replaceAll('sources/', 'sources/../')),
    ],
    [
      'a missing directory',
      { type: 'unidentifiedDocuments', count: 1 },
      (bytes) => zipSync(unzipSync(bytes, { filter: ({ name }) => !name.includes(title) })),
    ],
  ])('reports %s and restores the rest', async (_description, expectedOmission, damageArchive) => {
    const { bytes } = await createLibrary();
    const newPhone = await createTestDependencies();

    const { omissions } = await restoreBackupBytes(newPhone, damageArchive(bytes));

    expect(omissions).toEqual([expectedOmission]);
    expect(await searchTitles(newPhone, 'rent')).toContain('First');
  });

  it('queues a page whose record is damaged for recognition', async () => {
    const { bytes, pages } = await createLibrary();
    const newPhone = await createTestDependencies();

    await restoreBackupBytes(newPhone, corruptText(bytes, '"ocrText":"Terms"'));

    expect(await getPage(newPhone.database, pages[1].id)).toMatchObject({
      ocrStatus: 'pending',
      codeScanStatus: 'pending',
    });
  });

  it('restores a skipped image from an intact backup later', async () => {
    const { phone, bytes } = await createLibrary();
    const newPhone = await createTestDependencies();
    await restoreBackupBytes(newPhone, corruptText(bytes, '"text":"Terms"'));

    await restoreBackupBytes(newPhone, bytes);

    expect(await readLibrarySnapshot(newPhone)).toEqual(await readLibrarySnapshot(phone));
  });
});

describe('a damaged file in the library', () => {
  async function editFile({ fileStore }, path, edit) {
    await fileStore.writeBytes(path, edit(await fileStore.readBytes(path)));
  }
  const truncateFile = (phone, path) => editFile(phone, path, (bytes) => bytes.subarray(0, 20));

  it.each([
    ['missing', (phone, path) => phone.fileStore.delete(path)],
    ['empty', (phone, path) => editFile(phone, path, () => new Uint8Array(0))],
    ['truncated', truncateFile],
    [
      'too long',
      (phone, path) =>
        editFile(phone, path, (bytes) => Buffer.concat([bytes, bytes.subarray(0, 9)])),
    ],
  ])('is repaired when it is %s', async (_description, damageFile) => {
    const { phone, pages, bytes } = await createLibrary();
    const expectedSnapshot = await readLibrarySnapshot(phone);
    await damageFile(phone, pages[0].sourcePath);
    await damageFile(phone, ORIGINAL_PATH);

    const { repairedFileCount } = await restoreBackupBytes(phone, bytes);

    expect(repairedFileCount).toBe(2);
    expect(await readLibrarySnapshot(phone)).toEqual(expectedSnapshot);
  });

  it('has its derived images deleted', async () => {
    const { phone, pages, bytes } = await createLibrary();
    const thumbnailPath = await ensureVariant(phone, pages[0], 'thumbnail');
    await truncateFile(phone, pages[0].sourcePath);

    await restoreBackupBytes(phone, bytes);

    expect(await phone.fileStore.exists(thumbnailPath)).toBe(false);
  });

  it('has its failed recognition queued again', async () => {
    const { phone, pages, bytes } = await createLibrary();
    await truncateFile(phone, pages[0].sourcePath);
    await phone.sqlDriver.run("UPDATE pages SET ocr_status = 'failed'");

    await restoreBackupBytes(phone, bytes);

    expect(await getPage(phone.database, pages[0].id)).toMatchObject({ ocrStatus: 'pending' });
  });

  it('never replaces an intact file with a backup of a truncated one', async () => {
    const { phone, pages, bytes } = await createLibrary();
    const intactPhone = await createTestDependencies();
    await restoreBackupBytes(intactPhone, bytes);
    const expectedSnapshot = await readLibrarySnapshot(intactPhone);
    await truncateFile(phone, pages[0].sourcePath);
    await truncateFile(phone, ORIGINAL_PATH);

    await restoreBackupBytes(intactPhone, await exportBackupBytes(phone));

    expect(await readLibrarySnapshot(intactPhone)).toEqual(expectedSnapshot);
  });
});
