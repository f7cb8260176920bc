import { commonStrings } from './common';
import { formatPlural } from './plural';
import { formatNumber } from '../format';

export const detailStrings = {
  title: 'Document',
  notFoundTitle: 'Document not found',
  notFoundMessage: 'It may have been deleted. Your other documents are in the Library.',
  formatSubtitle: (categoryName: string, pageCount: number) =>
    `${categoryName} · ${commonStrings.formatPageCount(pageCount)}`,
  addFavorite: 'Add to favorites',
  removeFavorite: 'Remove from favorites',
  editPages: 'Edit Pages',
  copy: 'Copy',
  copied: 'Copied',
  unsupportedLink: 'Unsupported link',

  suggestedTitle: 'Suggested title',
  useSuggestedTitle: 'Use',
  dismissSuggestedTitle: 'Dismiss suggested title',

  pages: 'Pages',
  formatPageCounter: (pageNumber: number, pageCount: number) => `${pageNumber} / ${pageCount}`,
  showPages: 'Show pages',
  hidePages: 'Hide pages',
  formatViewPage: (pageNumber: number) => `View page ${formatNumber(pageNumber)}`,
  openViewer: 'View full screen',
  zoomHint: 'Pinch to zoom',
  previousPage: 'Previous page',
  nextPage: 'Next page',
  goToPage: 'Go to page',
  formatGoToPageLabel: (counter: string) => `${counter}, Go to page`,
  pageNumber: 'Page number',
  formatPageRange: (pageCount: number) => `1 to ${pageCount}`,
  formatInvalidPageNumber: (pageCount: number) => `Enter a page number from 1 to ${pageCount}.`,
  go: 'Go',

  tabs: 'Document content',
  textTab: 'Text',
  formatCodesTab: (codeCount: number) => (codeCount > 0 ? `Codes · ${codeCount}` : 'Codes'),
  infoTab: 'Info',

  formatProgress: (finishedPageCount: number, pageCount: number) =>
    formatPlural(pageCount, {
      one: `${finishedPageCount} of # page`,
      other: `${finishedPageCount} of # pages`,
    }),
  formatFailedPages: (count: number) =>
    formatPlural(count, { one: '# page couldn’t be read.', other: '# pages couldn’t be read.' }),
  ocr: {
    running: commonStrings.recognizing,
    done: 'Text recognition finished',
    failed: 'Text recognition failed',
  },
  codeScan: {
    running: commonStrings.findingCodes,
    done: 'Code detection finished',
    failed: 'Code detection failed',
  },

  copyAll: 'Copy All',
  formatCopyPage: (pageNumber: number) => `Copy page ${formatNumber(pageNumber)}`,
  pageLinks: 'Links on this page',
  selectText: 'Select text',
  noTextMessage:
    'If the page has words, crop to them in Edit Pages or scan it again in good light.',
  pageWithoutText: {
    pending: 'Not read yet',
    done: 'No text on this page',
    failed: 'The text of this page is missing',
  },

  find: 'Find in document',
  findPlaceholder: 'Find',
  closeFind: 'Close find',
  previousMatch: 'Previous match',
  nextMatch: 'Next match',
  noMatches: 'No matches',
  approximateMatches: 'No exact match. These are similar.',
  formatQueryPosition: (query: string, matchNumber: number, matchCount: number) =>
    `“${query}” · ${formatNumber(matchNumber)} of ${formatNumber(matchCount)}`,
  formatMatchPosition: (matchNumber: number, matchCount: number) =>
    `${formatNumber(matchNumber)} of ${formatNumber(matchCount)}`,

  saveChanges: 'Save changes',
  discardMessage: 'What you changed on the Info tab hasn’t been saved.',
  properties: {
    title: 'About this document',
    source: 'Source',
    created: 'Added',
    updated: 'Last changed',
    watch: 'Watch',
    notSynced: 'Not synced',
    sourceTypes: {
      scan: 'Scan',
      pdf: 'PDF',
      image: 'Image',
      wallet: 'Wallet pass',
      mixed: 'Several sources',
    },
  },
};
