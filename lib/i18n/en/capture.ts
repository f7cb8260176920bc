import { commonStrings } from './common';
import { formatPlural } from './plural';
import { formatDateTime } from '../format';

export const captureStrings = {
  formatDefaultTitle: (time: number) => `Scan ${formatDateTime(time)}`,
  formatNumberedTitle: (title: string, documentNumber: number) => `${title} (${documentNumber})`,

  scannerOpeningTitle: 'Opening the scanner',
  scannerOpeningMessage: 'Lay the page flat in good light. You can scan several pages in a row.',
  cameraDeniedTitle: 'Camera access is off',
  cameraDeniedMessage:
    'Wristfolio needs the camera to scan paper. You can still import PDFs and photos.',
  openSettings: 'Open Settings',
  scannerUnavailableTitle: 'The scanner isn’t available',
  scannerUnavailableMessage:
    'This phone couldn’t start the document scanner. Take a photo and crop it, or import a file.',
  takePhoto: 'Take a photo',

  reviewTitle: 'Review pages',
  editTitle: 'Edit pages',
  formatReviewSubtitle: (pageCount: number, selectedCount: number) =>
    selectedCount > 0
      ? `${commonStrings.formatPageCount(pageCount)} · ${selectedCount} selected`
      : commonStrings.formatPageCount(pageCount),
  reviewHint: 'Tap to select. Hold and drag to reorder.',
  addPages: 'Add pages',
  scanDescription: 'Use the camera',
  moveEarlier: 'Move earlier',
  moveLater: 'Move later',
  formatMovedTo: (pageNumber: number) => `Moved to page ${pageNumber}`,
  moved: { earlier: 'Moved earlier', later: 'Moved later' },
  deleteUndone: 'Delete undone',
  formatPagesRotated: (count: number) =>
    formatPlural(count, { one: '# page rotated', other: '# pages rotated' }),
  formatPagesDeleted: (count: number) =>
    formatPlural(count, { one: '# page deleted', other: '# pages deleted' }),
  pagesWaitingTitle: 'Your pages are waiting',
  pagesWaitingMessage: 'They appear here when the import continues.',
  noPagesTitle: 'No pages',
  noPagesMessage: 'Scan or import at least one page to save.',
  missingDraftTitle: 'Nothing to review',
  missingDraftMessage: 'These pages were already saved or discarded.',
  draftNotStoredMessage: 'Your latest changes will be lost if you close the app before saving.',
  draftNotStoredTitle: 'Changes not kept yet',
  storageFullMessages: {
    files:
      'Free up some space on your phone, then try again. These files may be lost if you close the app first.',
    edits:
      'Free up some space on your phone, then try again. Your latest changes will be lost if you close the app first.',
  },
  documentDeleted: {
    title: 'This document was deleted',
    message: 'Restore it from Recently Deleted, then save again.',
  },

  finishLater: 'Finish later',
  discardDraftTitle: 'Discard these pages?',
  discardDraftMessage: 'They haven’t been saved to your library.',
  discardRecoveredMessage: 'They aren’t in your library, and this may be your only copy.',
  discardEditsMessage: 'The document stays as it was.',

  unsavedDraft: 'Unsaved document',
  unsavedEdits: 'Unsaved page changes',
  importUnfinished: 'Import not finished',
  continueDraft: 'Continue',
  showAllDrafts: 'Show all drafts',
  allDraftsTitle: 'Unsaved drafts',

  recoveredPages: 'Recovered pages',
  formatRecoveryOffer: (count: number) =>
    formatPlural(count, {
      one: '# page on this phone isn’t in your library.',
      other: '# pages on this phone aren’t in your library.',
    }),
  formatRecoveredName: (fileNumber: number) => `Recovered file ${fileNumber}`,

  infoTitle: 'Document info',
  saveSeparately: 'Save as separate documents',
  formatSeparateFiles: (count: number) =>
    formatPlural(count, {
      one: '# document, one for each file',
      other: '# documents, one for each file',
    }),
  formatSeparatePages: (count: number) =>
    formatPlural(count, {
      one: '# document, one for each page',
      other: '# documents, one for each page',
    }),
  formatSeparateParts: (count: number) =>
    formatPlural(count, {
      one: '# document, one for each file or scanned page',
      other: '# documents, one for each file or scanned page',
    }),
  useFileNames: 'Use file names as titles',
  formatMoreDocuments: (count: number) =>
    formatPlural(count, { one: 'and # more document', other: 'and # more documents' }),
  formatDocumentsSaved: (count: number) =>
    formatPlural(count, { one: '# document saved', other: '# documents saved' }),
  saveFailedTitle: 'This couldn’t be saved',
  saveFailedMessage: 'Your pages are still here. Please try again.',
};
