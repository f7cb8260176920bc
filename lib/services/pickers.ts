import type { IncomingFile } from './fileStore';

/** Each method resolves with the files in the order chosen, or with none on cancel. */
export interface FilePicker {
  pickDocuments(): Promise<IncomingFile[]>;
  pickArchive(): Promise<IncomingFile[]>;
}

/** Each method resolves with the images in the order chosen, or with none on cancel. */
export interface PhotoPicker {
  pickPhotos(): Promise<IncomingFile[]>;
  takePhoto(): Promise<IncomingFile[]>;
  /** Returns and clears the result of a call during which Android killed the app. */
  takePendingPhotos(): Promise<IncomingFile[]>;
}
