export const MAX_FILE_BYTE_COUNT = 100e6;
export const MAX_PAGE_COUNT = 200;
export const MAX_IMAGE_PIXEL_COUNT = 200e6;

export type RefusalCause =
  | 'empty'
  | 'unsupported'
  | 'password'
  | 'damaged'
  /** A HEIC or AVIF image, which not every device can decode. */
  | 'undecodable'
  /** The temporary copy could not be read. */
  | 'unavailable'
  | 'tooManyBytes'
  | 'tooManyPages'
  | 'tooManyPixels';

/** A file that was skipped. */
export interface Refusal {
  fileName: string;
  cause: RefusalCause;
}

export class FileRefusedError extends Error {
  constructor(readonly refusalCause: RefusalCause) {
    super(`The file was refused with cause "${refusalCause}"`);
    this.name = 'FileRefusedError';
  }
}
