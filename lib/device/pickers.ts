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
import { runWrite } from './storageSpace';

// Providers label a file with a missing or unknown extension like this. Import reads the content.
const UNKNOWN_TYPE = 'application/octet-stream';
const DOCUMENT_TYPES = ['application/pdf', 'image/*', UNKNOWN_TYPE];
const ARCHIVE_TYPES = ['application/zip', 'application/x-zip-compressed', UNKNOWN_TYPE];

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
  pickDocuments: () => pickFiles({ type: DOCUMENT_TYPES, multiple: true }),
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
