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
  /** Returns, once, the result of a call that was interrupted because Android ended the app. */
  takePendingPhotos(): Promise<IncomingFile[]>;
}
