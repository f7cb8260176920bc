import type { IncomingFile } from '@/lib/services/fileStore';
import type { FilePicker, PhotoPicker } from '@/lib/services/pickers';

import { copyToPickerCache } from './fileStore';

export const DOCUMENT_TYPES = 'application/pdf,image/*,.pkpass,.pkpasses';

/** Opens the browser's file chooser for `options.accept`. Resolves with no files on cancel. */
export function chooseFiles(options: { accept: string; multiple: boolean }): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), options, {
    type: 'file',
    hidden: true,
  });
  // A detached input can be garbage-collected while its chooser is open.
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve([...(input.files ?? [])]);
    };
    input.click();
  });
}

async function pickFiles(accept: string, multiple: boolean): Promise<IncomingFile[]> {
  return Promise.all((await chooseFiles({ accept, multiple })).map(copyToPickerCache));
}

export const filePicker: FilePicker = {
  pickDocuments: () => pickFiles(DOCUMENT_TYPES, true),
  pickArchive: () => pickFiles('application/zip', false),
};

export const photoPicker: PhotoPicker = {
  pickPhotos: () => pickFiles('image/*', true),
  takePhoto: () => pickFiles('image/*', false),
  takePendingPhotos: async () => [],
};
