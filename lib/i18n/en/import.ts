import type { ImportFailureCause } from '@/lib/features/drafts/draft';
import {
  MAX_FILE_BYTE_COUNT,
  MAX_IMAGE_PIXEL_COUNT,
  MAX_PAGE_COUNT,
} from '@/lib/features/drafts/importError';

import { commonStrings } from './common';
import { formatByteCount, formatCount } from '../format';

const CANNOT_OPEN = "This file can't be opened";
const TOO_LARGE = 'File too large';

/** Each `reason` completes a sentence that starts with the file's name. */
const FAILURES: Record<ImportFailureCause, { title: string; reason: string }> = {
  empty: { title: CANNOT_OPEN, reason: 'is empty' },
  unsupported: { title: CANNOT_OPEN, reason: 'is not a PDF, a supported image or a Wallet pass' },
  password: { title: CANNOT_OPEN, reason: 'is protected by a password' },
  damaged: { title: CANNOT_OPEN, reason: 'is damaged or incomplete' },
  undecodable: {
    title: CANNOT_OPEN,
    reason: 'is a HEIC or AVIF image that this device can’t read',
  },
  unsupportedTiff: {
    title: CANNOT_OPEN,
    reason: 'is a TIFF image that this device can’t read. Save it as a PDF or JPEG first',
  },
  unavailable: { title: CANNOT_OPEN, reason: 'couldn’t be read. Try choosing it again' },
  storageFull: {
    title: commonStrings.storageFull.title,
    reason: 'doesn’t fit on this phone. Free up some space and add it again',
  },
  expired: {
    title: 'This file couldn’t be kept',
    reason: 'wasn’t imported before the app closed. Add it again',
  },
  invalidPass: {
    title: CANNOT_OPEN,
    reason: 'is a Wallet pass whose details are missing or damaged',
  },
  unsupportedPassCode: {
    title: CANNOT_OPEN,
    reason: 'is a Wallet pass with a code that Wristfolio can’t draw',
  },
  oversizedPass: {
    title: CANNOT_OPEN,
    reason: 'holds pictures or files that are too large for a Wallet pass',
  },
  tooManyPasses: { title: CANNOT_OPEN, reason: `holds more than ${MAX_PAGE_COUNT} Wallet passes` },
  tooManyBytes: { title: TOO_LARGE, reason: `is over ${formatByteCount(MAX_FILE_BYTE_COUNT)}` },
  tooManyPages: { title: TOO_LARGE, reason: `has more than ${MAX_PAGE_COUNT} pages` },
  tooManyPixels: { title: TOO_LARGE, reason: `is over ${MAX_IMAGE_PIXEL_COUNT / 1e6} megapixels` },
};

export const importStrings = {
  files: 'Files',
  filesDescription: 'PDF, image or Wallet pass',
  photos: 'Photos',
  photosDescription: 'Choose one or more images',
  importing: 'Importing…',
  formatImportingPage: (pageNumber: number, count: number) =>
    `Importing page ${pageNumber} of ${count}`,
  formatImportingFile: (fileNumber: number, count: number) =>
    `Importing file ${fileNumber} of ${count}`,
  formatPreparingPage: (pageNumber: number) => `Preparing page ${pageNumber}`,
  importPaused: 'Import paused',
  importFailed: {
    title: 'The import stopped',
    message: 'Wristfolio couldn’t write to your library. Please try again.',
  },
  cancelImportTitle: 'Discard the waiting pages?',
  cancelImportMessage: 'Scans and files that haven’t finished importing are removed.',
  keepWaitingPages: 'Keep them',
  importFinished: 'Import finished',
  formatCorrectedPhotos: (count: number) =>
    `${formatCount(count, 'photo was', 'photos were')} straightened and cleaned`,
  interruptedCapture: {
    scan: 'Wristfolio was closed during your scan, so no pages were added. Please scan again.',
    photos: 'Wristfolio was closed before your photos were added. Please add them again.',
  },
  shareWaiting: 'File received. It opens when you finish here.',
  getFailureTitle: (cause: ImportFailureCause) => FAILURES[cause].title,
  formatFailureMessage: (fileName: string, cause: ImportFailureCause) =>
    `${fileName} ${FAILURES[cause].reason}.`,
  passFailureTitle: "This pass can't be opened",
  formatPassFailure: (fileName: string, passNumber: number, cause: ImportFailureCause) =>
    `Pass ${passNumber} of ${fileName} ${FAILURES[cause].reason}.`,
  formatMoreFailures: (count: number) =>
    `Show ${formatCount(count, 'more skipped file', 'more skipped files')}`,
} as const;
