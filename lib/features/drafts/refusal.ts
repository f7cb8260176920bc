import type { RefusalCause } from './draft';

export const MAX_FILE_BYTE_COUNT = 100e6;
export const MAX_PAGE_COUNT = 200;
export const MAX_IMAGE_PIXEL_COUNT = 200e6;

export class FileRefusedError extends Error {
  constructor(readonly refusalCause: RefusalCause) {
    super(`The file was refused with cause "${refusalCause}"`);
    this.name = 'FileRefusedError';
  }
}
