import { getDocumentAsync, type DocumentPickerOptions } from 'expo-document-picker';
import { Paths } from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';

import type { IncomingFile } from '@/lib/services/fileStore';
import type { FilePicker, PhotoPicker } from '@/lib/services/pickers';

import { clearPickerInbox } from './externalCopies';
import importedMimeTypes from './importedMimeTypes.json';
import { runWrite } from './storageSpace';

// Providers label a file with an unknown extension as an octet stream, which both lists therefore
// have. Mail apps have several names for a Wallet pass. The content decides what a file is.
const ARCHIVE_TYPES = [
  'application/zip',
  'application/x-zip-compressed',
  'application/octet-stream',
];

// At any lower quality, the picker decodes the whole image to encode it again.
const PHOTO_OPTIONS: ImagePickerOptions = { mediaTypes: 'images', quality: 1 };

async function pickFiles(options: DocumentPickerOptions): Promise<IncomingFile[]> {
  const { assets } = await runWrite(() =>
    getDocumentAsync({ ...options, copyToCacheDirectory: true }),
  ).finally(clearPickerInbox);
  return (assets ?? []).map(({ uri, name }) => ({ uri, name }));
}

async function pickImages(launchPicker: () => Promise<ImagePickerResult>): Promise<IncomingFile[]> {
  const { assets } = await runWrite(launchPicker);
  return (assets ?? []).map(({ uri, fileName }) => ({
    uri,
    name: fileName ?? Paths.basename(uri),
  }));
}

export const filePicker: FilePicker = {
  pickDocuments: () => pickFiles({ type: importedMimeTypes, multiple: true }),
  pickArchive: () => pickFiles({ type: ARCHIVE_TYPES }),
};

export const photoPicker: PhotoPicker = {
  pickPhotos: () =>
    pickImages(() =>
      launchImageLibraryAsync({
        ...PHOTO_OPTIONS,
        allowsMultipleSelection: true,
        orderedSelection: true,
      }),
    ),
  takePhoto: () => pickImages(() => launchCameraAsync(PHOTO_OPTIONS)),
};
