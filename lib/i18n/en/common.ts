import { formatPlural } from './plural';
import { formatInByteUnits } from '../format';

export const commonStrings = {
  appName: 'Wristfolio',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  discard: 'Discard',
  dismiss: 'Dismiss',
  done: 'Done',
  import: 'Import',
  keepEditing: 'Keep editing',
  loading: 'Loading',
  notes: 'Notes',
  openMenu: 'Open menu',
  retry: 'Retry',
  save: 'Save',
  scan: 'Scan',
  selectAll: 'Select all',
  selectNone: 'Select none',
  uncategorized: 'Uncategorized',
  undo: 'Undo',

  categories: 'Categories',
  settings: 'Settings',
  syncToWatch: 'Sync to Watch',
  watchItems: 'Watch Items',

  formatDocumentCount: (count: number) =>
    formatPlural(count, { one: '# document', other: '# documents' }),
  formatPageCount: (count: number) => formatPlural(count, { one: '# page', other: '# pages' }),
  formatPageNumber: (pageNumber: number) => `Page ${pageNumber}`,
  formatPagePosition: (pageNumber: number, pageCount: number) =>
    `Page ${pageNumber} of ${pageCount}`,
  pageMissing: 'Page unavailable',
  formatByteCount: (byteCount: number) =>
    formatInByteUnits(byteCount, { kilobytes: '# KB', megabytes: '# MB', gigabytes: '# GB' }),
  yesterday: 'Yesterday',
  today: 'Today',
  tomorrow: 'Tomorrow',

  recognizing: 'Recognizing…',
  findingCodes: 'Finding codes…',
  noText: 'No readable text found',

  changesSaved: 'Changes saved',
  discardChangesTitle: 'Discard your changes?',
  storageFull: {
    title: 'Not enough storage',
    message: 'Free up some space on your phone, then try again. Nothing was lost.',
  },
  actionFailed: 'That didn’t work. Please try again.',
  loadFailedTitle: 'This couldn’t be loaded',
  loadFailedMessage: 'Your documents are safe. Try again in a moment.',
};
