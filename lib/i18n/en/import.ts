import {
  MAX_FILE_BYTE_COUNT,
  MAX_IMAGE_PIXEL_COUNT,
  MAX_PAGE_COUNT,
} from '@/lib/features/drafts/importError';

import { commonStrings } from './common';
import { formatPlural } from './plural';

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
    formatPlural(count, {
      one: '# photo was straightened and cleaned',
      other: '# photos were straightened and cleaned',
    }),
  interruptedCapture: {
    scan: 'Wristfolio was closed during your scan, so no pages were added. Please scan again.',
    photos: 'Wristfolio was closed before your photos were added. Please add them again.',
  },
  shareWaiting: 'File received. It opens when you finish here.',
  failureTitles: {
    unreadable: "This file can't be opened",
    tooLarge: 'File too large',
    expired: 'This file couldn’t be kept',
    pass: "This pass can't be opened",
  },
  formatFileFailure: {
    empty: (fileName: string) => `${fileName} is empty.`,
    unsupported: (fileName: string) =>
      `${fileName} is not a PDF, a supported image or a Wallet pass.`,
    backup: (fileName: string) =>
      `${fileName} is a backup. To restore it, open the menu, then Settings, then Backup and restore.`,
    password: (fileName: string) => `${fileName} is protected by a password.`,
    damaged: (fileName: string) => `${fileName} is damaged or incomplete.`,
    undecodable: (fileName: string) =>
      `${fileName} is a HEIC or AVIF image that this device can’t read.`,
    unsupportedTiff: (fileName: string) =>
      `${fileName} is a TIFF image that this device can’t read. Save it as a PDF or JPEG first.`,
    unavailable: (fileName: string) => `${fileName} couldn’t be read. Try choosing it again.`,
    storageFull: (fileName: string) =>
      `${fileName} doesn’t fit on this phone. Free up some space and add it again.`,
    expired: (fileName: string) =>
      `${fileName} wasn’t imported before the app closed. Add it again.`,
    invalidPass: (fileName: string) =>
      `${fileName} is a Wallet pass whose details are missing or damaged.`,
    unsupportedPassCode: (fileName: string) =>
      `${fileName} is a Wallet pass with a code that Wristfolio can’t draw.`,
    oversizedPass: (fileName: string) =>
      `${fileName} holds pictures or files that are too large for a Wallet pass.`,
    tooManyPasses: (fileName: string) =>
      `${fileName} holds more than ${MAX_PAGE_COUNT} Wallet passes.`,
    tooManyBytes: (fileName: string) =>
      `${fileName} is over ${commonStrings.formatByteCount(MAX_FILE_BYTE_COUNT)}.`,
    tooManyPages: (fileName: string) => `${fileName} has more than ${MAX_PAGE_COUNT} pages.`,
    tooManyPixels: (fileName: string) =>
      `${fileName} is over ${MAX_IMAGE_PIXEL_COUNT / 1e6} megapixels.`,
  },
  formatPassFailure: {
    password: (fileName: string, passNumber: number) =>
      `Pass ${passNumber} of ${fileName} is protected by a password.`,
    damaged: (fileName: string, passNumber: number) =>
      `Pass ${passNumber} of ${fileName} is damaged or incomplete.`,
    invalidPass: (fileName: string, passNumber: number) =>
      `Pass ${passNumber} of ${fileName} is a Wallet pass whose details are missing or damaged.`,
    unsupportedPassCode: (fileName: string, passNumber: number) =>
      `Pass ${passNumber} of ${fileName} is a Wallet pass with a code that Wristfolio can’t draw.`,
    oversizedPass: (fileName: string, passNumber: number) =>
      `Pass ${passNumber} of ${fileName} holds pictures or files that are too large for a Wallet pass.`,
  },
  formatMoreFailures: (count: number) =>
    formatPlural(count, { one: 'Show # more skipped file', other: 'Show # more skipped files' }),
};
