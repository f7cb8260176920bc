import { strToU8, unzipSync, zipSync } from 'fflate';

import { StorageFullError } from '@/lib/foundation/errors/storageFull';
import { editEntry, exportBackupBytes, restoreBackupBytes } from '@/test/support/backups';
import { readLibrarySnapshot } from '@/test/support/librarySnapshot';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

const DIRECTORY_HEADER_SIGNATURE = 'PK\x01\x02';

async function createArchive() {
  const dependencies = await createTestDependencies();
  await seedDocument(dependencies, { title: 'First' });
  await seedDocument(dependencies, { title: 'Second' });
  return Buffer.from(await exportBackupBytes(dependencies));
}

function addEntry(archive, name) {
  return zipSync({ ...unzipSync(archive), [name]: strToU8('content') });
}

function setFirstHeaderFields(archive, { flags = 0, compressionMethod = 0 }) {
  const headerOffset = archive.indexOf(DIRECTORY_HEADER_SIGNATURE);
  archive.writeUInt16LE(flags, headerOffset + 8);
  archive.writeUInt16LE(compressionMethod, headerOffset + 10);
  return archive;
}

function removeDocuments(archive) {
  return zipSync(unzipSync(archive, { filter: ({ name }) => !name.endsWith('document.json') }));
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
    (archive) => editEntry(archive, 'backup.json', () => '{"version":3}'),
  ],
  ['a parent path', 'unsafePath', (archive) => addEntry(archive, 'documents/../../outside')],
  ['a Windows parent path', 'unsafePath', (archive) => addEntry(archive, '..\\outside')],
  ['an absolute path', 'unsafePath', (archive) => addEntry(archive, '/outside')],
  ['a Windows absolute path', 'unsafePath', (archive) => addEntry(archive, '\\outside')],
  ['a path with a drive', 'unsafePath', (archive) => addEntry(archive, 'C:\\outside')],
  ['a parent path with mixed separators', 'unsafePath', (archive) => addEntry(archive, 'a/..\\b')],
  ['ZipCrypto', 'passwordProtected', (archive) => setFirstHeaderFields(archive, { flags: 1 })],
  [
    'AES',
    'passwordProtected',
    (archive) => setFirstHeaderFields(archive, { flags: 1, compressionMethod: 99 }),
  ],
  [
    'bzip2',
    'unsupportedCompression',
    (archive) => setFirstHeaderFields(archive, { compressionMethod: 12 }),
  ],
  [
    'two backups in one ZIP',
    'severalBackups',
    (archive) => zipSync({ first: unzipSync(archive), second: unzipSync(archive) }),
  ],
  ['an archive without an intact document', 'damaged', removeDocuments],
])(
  'rejects %s as %s and leaves the library unchanged',
  async (_description, reason, alterArchive) => {
    const dependencies = await createTestDependencies();
    await seedDocument(dependencies);
    const expectedSnapshot = await readLibrarySnapshot(dependencies);

    const restorePromise = restoreBackupBytes(dependencies, alterArchive(await createArchive()));

    await expect(restorePromise).rejects.toMatchObject({ reason });
    expect(await readLibrarySnapshot(dependencies)).toEqual(expectedSnapshot);
  },
);

it('rejects a backup that exceeds the free space before it extracts a file', async () => {
  const dependencies = await createTestDependencies();
  jest.spyOn(dependencies.fileStore, 'getAvailableByteCount').mockResolvedValue(100);
  const openWriter = jest.spyOn(dependencies.fileStore, 'openWriter');

  await expect(restoreBackupBytes(dependencies, await createArchive())).rejects.toThrow(
    StorageFullError,
  );

  expect(openWriter).not.toHaveBeenCalled();
});
