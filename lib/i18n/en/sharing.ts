import { commonStrings } from './common';
import { formatPlural } from './plural';
import { formatNumber } from '../format';

export const sharingStrings = {
  share: 'Share',
  shareOriginal: 'Share original',
  sharePage: 'Share this page',
  formatDocumentHeading: (title: string) => `Share “${title}”`,
  formatDocumentsHeading: (count: number) =>
    formatPlural(count, { one: 'Share # document', other: 'Share # documents' }),
  formatPageHeading: (pageNumber: number) => `Share page ${pageNumber}`,
  formatSize: (count: number, byteCount: number) =>
    `${commonStrings.formatPageCount(count)} · about ${commonStrings.formatByteCount(byteCount)}`,
  formatPendingSize: (count: number) =>
    `${commonStrings.formatPageCount(count)} · estimating the size…`,
  formatFileSize: (byteCount: number) =>
    `Imported file · about ${commonStrings.formatByteCount(byteCount)}`,
  pendingFileSize: 'Imported file · estimating the size…',

  format: 'Format',
  pdf: 'PDF',
  pdfDescription: 'Searchable, as you see it here',
  combinedPdf: 'One PDF',
  combinedPdfDescription: 'Searchable, with a bookmark for each',
  zip: 'A PDF for each, in a ZIP',
  zipDescription: 'With a spreadsheet of dates and amounts',
  originalFile: 'Original file',
  originalFileDescription: 'As you imported it, without its location',
  walletFile: 'Original file',
  walletFileDescription: 'The Wallet file, exactly as it was issued',
  uneditedFile: 'Unedited file',
  uneditedFileDescription: 'As you imported it, with anything you removed or cropped',

  fileSize: 'File size',
  small: 'Small, for email',
  full: 'Full quality',
  formatPendingText: (count: number) =>
    formatPlural(count, {
      one: '# page is still being read. If you share now, its text won’t be searchable.',
      other: '# pages are still being read. If you share now, their text won’t be searchable.',
    }),
  formatPendingDetails: (count: number) =>
    formatPlural(count, {
      one: '# document is still being read. If you share now, its date, amount and text may be missing.',
      other:
        '# documents are still being read. If you share now, their dates, amounts and text may be missing.',
    }),
  formatMissingAmounts: (count: number) =>
    formatPlural(count, {
      one: '# document has no amount. You can add it in its Info tab.',
      other: '# documents have no amount. You can add each in its Info tab.',
    }),

  preparing: {
    pdf: 'Preparing the PDF…',
    zip: 'Preparing the ZIP…',
    original: 'Preparing the file…',
  },
  collectionTitle: 'Wristfolio documents',
  indexColumns: ['Date', 'Title', 'Category', 'Amount', 'Currency', 'File'],
  formatPageTitle: (title: string, pageNumber: number) => `${title} (page ${pageNumber})`,

  formatUnreadablePage: (pageNumber: number) => ({
    title: `Page ${pageNumber} can’t be read`,
    message: 'Remove it in Edit Pages, then share again.',
  }),
  noReadableDocument: {
    title: 'None of these documents can be read',
    message: 'Open each one, remove its unavailable pages in Edit Pages, then share again.',
  },
  tooLarge: {
    title: 'This is too much for one file',
    message: 'A file can hold up to 4 GB. Share fewer documents, or choose Small.',
  },
  formatSkippedHeading: (count: number) =>
    formatPlural(count, { one: '# document was left out', other: '# documents were left out' }),
  skippedMessage:
    'A document is left out when one of its pages can’t be read. The rest are in the file.',
  formatUnlistedCount: (count: number) => `And ${formatNumber(count)} more`,
};
