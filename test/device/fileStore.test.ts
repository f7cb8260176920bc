import { createFileStore } from '@/lib/device/fileStore';
import { StorageFullError } from '@/lib/foundation/errors/storageFull';

import { hasContainerFile, setUpContainer, writeContainerFile } from './support/deviceContainer';
import { device, fakeFileAccess } from './support/fakeExpoFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./support/fakeExpoFileSystem'));
jest.mock('expo-file-system/legacy', () => jest.requireActual('./support/fakeExpoFileSystem'));
jest.mock('expo-image', () => ({ Image: { clearMemoryCache: async () => true } }));

setUpContainer();

let fileStore;
beforeEach(() => {
  fileStore = createFileStore(fakeFileAccess);
});

it.each(['Ticket [2] | 50% #1?.pdf', 'Café 🎫.pdf'])('stores a file named %s', async (name) => {
  await fileStore.writeBytes(`exports/${name}`, Uint8Array.of(1));

  expect(await fileStore.list('exports')).toEqual([name]);
});

it('replaces a longer file completely', async () => {
  await fileStore.writeBytes('file', Uint8Array.of(1, 2, 3));

  await fileStore.writeBytes('file', Uint8Array.of(4));

  expect([...(await fileStore.readBytes('file'))]).toEqual([4]);
});

it('reads a file as base64', async () => {
  await fileStore.writeBytes('file', Uint8Array.of(255, 216, 255, 224));

  expect(await fileStore.readBase64('file')).toBe('/9j/4A==');
});

it('reads from an offset up to the end of the file', async () => {
  await fileStore.writeBytes('file', Uint8Array.of(1, 2, 3));
  const reader = await fileStore.openReader('file');

  const bytes = await reader.read(1, 10).finally(reader.close);

  expect([...bytes]).toEqual([2, 3]);
});

it('writes after the bytes that native code has copied', async () => {
  await fileStore.writeBytes('source', Uint8Array.of(1, 2, 3, 4));
  const reader = await fileStore.openReader('source');
  const writer = await fileStore.openWriter('destination');

  await writer.write(Uint8Array.of(8));
  await writer.copyFrom(reader, 1, 2).finally(reader.close);
  await writer.write(Uint8Array.of(9)).finally(writer.close);

  expect([...(await fileStore.readBytes('destination'))]).toEqual([8, 2, 3, 9]);
});

it('moves an incoming file into a directory that does not exist yet', async () => {
  const uri = writeContainerFile('Caches/picked.pdf');

  await fileStore.moveIn(uri, 'sources/a.pdf');

  expect(hasContainerFile('Documents/library/sources/a.pdf')).toBe(true);
  expect(hasContainerFile('Caches/picked.pdf')).toBe(false);
});

it('copies over an existing file', async () => {
  writeContainerFile('Documents/library/source', 'new content');
  writeContainerFile('Documents/library/destination', 'old');

  await fileStore.copy('source', 'destination');

  expect(await fileStore.getByteCount('destination')).toBe('new content'.length);
});

it('excludes the database from the byte count of the root', async () => {
  writeContainerFile('Documents/library/sources/a', '12345');
  writeContainerFile('Documents/SQLite/library.db');

  expect(await fileStore.getByteCount('')).toBe(5);
});

it('lists no entries for a missing directory', async () => {
  expect(await fileStore.list('missing')).toEqual([]);
});

it('deletes a missing path without an error', async () => {
  await expect(fileStore.delete('missing')).resolves.toBeUndefined();
});

it('reports a write that fails on a full disk as storage full', async () => {
  device.availableByteCount = 0;

  await expect(fileStore.writeBytes('file', Uint8Array.of(1))).rejects.toThrow(StorageFullError);
});

it('keeps the original error when the disk has space', async () => {
  await expect(fileStore.move('missing', 'file')).rejects.toThrow('ENOENT');
});

it.each([
  'Caches/DocumentPicker/a.pdf',
  'tmp/app.wristfolio-Inbox/a.pdf',
  'Documents/DOCUMENT_SCAN_0_20270110_120000.jpg',
  'AppGroup/shared-file',
])('clears the external copy %s', async (path) => {
  writeContainerFile(path);

  await fileStore.clearExternalCopies();

  expect(hasContainerFile(path)).toBe(false);
});

it.each([
  'Documents/SQLite/library.db',
  'Documents/library/sources/a.pdf',
  'AppGroup/.metadata.plist',
  'AppGroup/Library/Preferences/group.plist',
])('keeps %s when it clears external copies', async (path) => {
  writeContainerFile(path);

  await fileStore.clearExternalCopies();

  expect(hasContainerFile(path)).toBe(true);
});
