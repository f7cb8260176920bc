import type { DocumentPickerOptions } from 'expo-document-picker';
import { Paths } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';

import type { IncomingFile } from '@/lib/services/fileStore';
import type { FilePicker, PhotoPicker } from '@/lib/services/pickers';

import importedMimeTypes from './importedMimeTypes.json';
import { runWrite } from './storageSpace';

// This list and `importedMimeTypes` include the octet stream, which providers report for an unknown
// extension. The importer identifies a file by its content.
const ARCHIVE_TYPES = [
  'application/zip',
  'application/x-zip-compressed',
  'application/octet-stream',
];

// At any lower quality, the picker decodes and re-encodes the full image.
const PHOTO_OPTIONS: ImagePickerOptions = { mediaTypes: 'images', quality: 1 };

/** Presents the system's document picker. Each platform copies the picked files in its own way. */
export type DocumentPicker = (options: DocumentPickerOptions) => Promise<IncomingFile[]>;

async function pickImages(launchPicker: () => Promise<ImagePickerResult>): Promise<IncomingFile[]> {
  const { assets } = await runWrite(launchPicker);
  return (assets ?? []).map(({ uri, fileName }) => ({
    uri,
    name: fileName ?? Paths.basename(uri),
  }));
}

async function takePendingResult(): Promise<ImagePickerResult> {
  const result = await getPendingResultAsync();
  if (result && 'code' in result) throw new Error(`The picker failed with code ${result.code}`);
  return result ?? { canceled: true, assets: null };
}

export function createFilePicker(pickFiles: DocumentPicker): FilePicker {
  return {
    pickDocuments: () => pickFiles({ type: importedMimeTypes, multiple: true }),
    pickArchive: () => pickFiles({ type: ARCHIVE_TYPES }),
  };
}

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
  takePendingPhotos: () => pickImages(takePendingResult),
};
