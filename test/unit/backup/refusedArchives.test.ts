import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { StorageFullError } from '@/lib/foundation/errors/storageFull';
import { exportBytes, restoreBytes } from '@/test/support/backups';
import { readLibrarySnapshot } from '@/test/support/librarySnapshot';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

const DIRECTORY_HEADER_SIGNATURE = 'PK\x01\x02';
const DIRECTORY_HEADER_SIZE_OFFSET = 24;

async function createArchive() {
  const dependencies = await createTestDependencies();
  await seedDocument(dependencies, { title: 'First' });
  await seedDocument(dependencies, { title: 'Second' });
  return Buffer.from(await exportBytes(dependencies));
}

/** Replaces the last entry whose name ends with `suffix`. Returning null from `edit` removes it. */
function editEntry(archive, suffix, edit) {
  const entries = unzipSync(archive);
  const name = Object.keys(entries).findLast((entryName) => entryName.endsWith(suffix));
  const text = edit(strFromU8(entries[name]));
  if (text === null) delete entries[name];
  else entries[name] = strToU8(text);
  return zipSync(entries);
}

function addEntry(archive, name) {
  return zipSync({ ...unzipSync(archive), [name]: strToU8('content') });
}

function declareFirstEntrySize(archive, byteCount) {
  archive.writeUInt32LE(
    byteCount,
    archive.indexOf(DIRECTORY_HEADER_SIGNATURE) + DIRECTORY_HEADER_SIZE_OFFSET,
  );
  return archive;
}

function corruptLastImage(archive) {
  archive[archive.lastIndexOf('FAKE-CONTENT')] ^= 1;
  return archive;
}

it.each([
  ['an empty file', 'foreign', () => new Uint8Array(0)],
  ['a file that is not a ZIP', 'foreign', () => strToU8('%PDF-1.7 '.repeat(20))],
  ['another ZIP', 'foreign', () => zipSync({ 'photo.jpg': strToU8('image') })],
  ['half an archive', 'truncated', (archive) => archive.subarray(0, archive.length / 2)],
  ['an archive without its last byte', 'truncated', (archive) => archive.subarray(0, -1)],
  [
    'a newer version',
    'newerVersion',
    (archive) => editEntry(archive, 'backup.json', () => '{"version":2}'),
  ],
  ['a parent path', 'unsafePath', (archive) => addEntry(archive, 'documents/../../outside')],
  ['a Windows parent path', 'unsafePath', (archive) => addEntry(archive, '..\\outside')],
  ['an absolute path', 'unsafePath', (archive) => addEntry(archive, '/outside')],
  ['an entry past the size limit', 'tooLarge', (archive) => declareFirstEntrySize(archive, 3e9)],
  ['a record past the size limit', 'tooLarge', (archive) => declareFirstEntrySize(archive, 1e8)],
  ['an entry larger than it declares', 'damaged', (archive) => declareFirstEntrySize(archive, 10)],
  ['a flipped bit in the last image', 'damaged', corruptLastImage],
  ['a missing image', 'damaged', (archive) => editEntry(archive, '.jpg', () => null)],
  ['a missing record', 'damaged', (archive) => editEntry(archive, 'document.json', () => null)],
  [
    'a record that names a file outside the sources directory',
    'damaged',
    (archive) =>
      editEntry(archive, 'document.json', (json) => json.replaceAll('sources/', 'sources/../')),
  ],
])(
  'refuses %s as %s and leaves the library unchanged',
  async (_description, reason, alterArchive) => {
    const dependencies = await createTestDependencies();
    await seedDocument(dependencies);
    const expectedSnapshot = await readLibrarySnapshot(dependencies);

    const restorePromise = restoreBytes(dependencies, alterArchive(await createArchive()));

    await expect(restorePromise).rejects.toMatchObject({ reason });
    expect(await readLibrarySnapshot(dependencies)).toEqual(expectedSnapshot);
  },
);

it('refuses a backup that exceeds the free space before it extracts a file', async () => {
  const dependencies = await createTestDependencies();
  jest.spyOn(dependencies.fileStore, 'getAvailableByteCount').mockResolvedValue(100);
  const openWriter = jest.spyOn(dependencies.fileStore, 'openWriter');

  await expect(restoreBytes(dependencies, await createArchive())).rejects.toThrow(StorageFullError);

  expect(openWriter).not.toHaveBeenCalled();
});
