import { getDocumentAsync } from 'expo-document-picker';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import scannerPlugin from 'react-native-document-scanner-plugin';

import { documentScanner } from '@/lib/device/camera';
import { pickFiles } from '@/lib/device/ios/documentPicker';
import { createFilePicker, photoPicker } from '@/lib/device/pickers';

import { hasContainerFile, setUpContainer, writeContainerFile } from './support/deviceContainer';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => jest.requireActual('./support/fakeExpoFileSystem'));
jest.mock('expo-image', () => ({}));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('react-native-document-scanner-plugin', () => ({ scanDocument: jest.fn() }));

const filePicker = createFilePicker(pickFiles);

setUpContainer();

it('returns no files when the document picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await filePicker.pickDocuments()).toEqual([]);
});

it('uses the display name of a picked document', async () => {
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: 'file:///cache/1.pdf', name: 'Lease.pdf', size: 0 }],
  });

  expect(await filePicker.pickDocuments()).toEqual([
    { uri: 'file:///cache/1.pdf', name: 'Lease.pdf' },
  ]);
});

it('deletes the inbox copy of a picked document', async () => {
  writeContainerFile('tmp/app.wristfolio-Inbox/Lease.pdf');
  getDocumentAsync.mockResolvedValue({ assets: [] });

  await filePicker.pickDocuments();

  expect(hasContainerFile('tmp/app.wristfolio-Inbox/Lease.pdf')).toBe(false);
});

it('requests photos in the order of selection, without re-encoding', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  await photoPicker.pickPhotos();

  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ orderedSelection: true, quality: 1 }),
  );
});

it('names a photo after its URI when the library returns no fileName', async () => {
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///cache/1.heic', fileName: null }],
  });

  expect(await photoPicker.pickPhotos()).toMatchObject([{ name: '1.heic' }]);
});

it('returns the photos of an interrupted picker', async () => {
  getPendingResultAsync.mockResolvedValue({
    assets: [{ uri: 'file:///cache/1.jpg', fileName: 'Receipt.jpg' }],
  });

  expect(await photoPicker.takePendingPhotos()).toEqual([
    { uri: 'file:///cache/1.jpg', name: 'Receipt.jpg' },
  ]);
});

it('returns no photos if no picker was interrupted', async () => {
  getPendingResultAsync.mockResolvedValue(null);

  expect(await photoPicker.takePendingPhotos()).toEqual([]);
});

it('returns no pages when the scanner is cancelled', async () => {
  scannerPlugin.scanDocument.mockResolvedValue({ status: 'cancel' });

  expect(await documentScanner.scanPages()).toEqual([]);
});
