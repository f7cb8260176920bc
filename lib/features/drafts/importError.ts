import type { ImportFailureCause } from './draft';

export const MAX_FILE_BYTE_COUNT = 100e6;
export const MAX_PAGE_COUNT = 200;
export const MAX_IMAGE_PIXEL_COUNT = 200e6;

export class ImportError extends Error {
  constructor(readonly failureCause: ImportFailureCause) {
    super(`The import failed with failureCause ${failureCause}`);
    this.name = 'ImportError';
  }
}
