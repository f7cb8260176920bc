import { getDocumentAsync } from 'expo-document-picker';

import { createDocumentPicker } from '@/lib/device/android/documentPicker';
import { StorageFullError } from '@/lib/foundation/errors/storageFull';

import { hasContainerFile, setUpContainer, writeContainerFile } from './support/deviceContainer';
import { device } from './support/fakeExpoFileSystem';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'copy' }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => jest.requireActual('./support/fakeExpoFileSystem'));

const ASSET = { uri: 'content://downloads/document/7', name: 'Lease.pdf', size: 2048 };

setUpContainer();

async function pickFile(copyContent) {
  getDocumentAsync.mockResolvedValue({ assets: [ASSET] });
  const [file] = await createDocumentPicker({ copyContent })({});
  return file;
}

async function failAfterPartialCopy() {
  writeContainerFile('Caches/copy');
  throw new Error('write failed');
}

it('does not let the library copy on the main thread', async () => {
  await pickFile(jest.fn());

  expect(getDocumentAsync).toHaveBeenLastCalledWith({ copyToCacheDirectory: false });
});

it('returns a URI in the cache instead of the content URI', async () => {
  const file = await pickFile(jest.fn());

  expect(file).toMatchObject({ uri: expect.stringMatching(/Caches\/copy$/), name: 'Lease.pdf' });
});

it('reports the size without copying', async () => {
  const copyContent = jest.fn();

  const file = await pickFile(copyContent);

  expect(file.deferredCopy.byteCount).toBe(2048);
  expect(copyContent).not.toHaveBeenCalled();
});

it('copies the picked file to its URI on request', async () => {
  const copyContent = jest.fn();
  const file = await pickFile(copyContent);

  await file.deferredCopy.write();

  expect(copyContent).toHaveBeenCalledWith(ASSET.uri, file.uri);
});

it('leaves no partial copy', async () => {
  const file = await pickFile(failAfterPartialCopy);

  await expect(file.deferredCopy.write()).rejects.toThrow('write failed');

  expect(hasContainerFile('Caches/copy')).toBe(false);
});

it('rejects with StorageFullError if the copy fails on a full disk', async () => {
  const file = await pickFile(failAfterPartialCopy);
  device.availableByteCount = 0;

  await expect(file.deferredCopy.write()).rejects.toThrow(StorageFullError);
});
