import { formatPlural } from './plural';
import { formatNumber } from '../format';

export const libraryStrings = {
  emptyTitle: 'Scan or import your first document',
  emptyMessage:
    'Keep receipts, tickets and manuals on your phone, and take the part you need on your wrist.',
  restoreBackup: 'Restore a backup',
  useDarkTheme: 'Switch to dark theme',
  useLightTheme: 'Switch to light theme',

  searchLabel: 'Search',
  searchPlaceholder: 'Search titles, text and codes',
  clearSearch: 'Clear search',
  recentSearches: 'Recent searches',
  clearRecentSearches: 'Clear recent searches',
  formatResultCount: (count: number) =>
    formatPlural(count, { one: '# result', other: '# results' }),
  formatPartialCount: (count: number) => `${formatNumber(count)}+ results`,
  noExactResults: 'No exact matches',
  similarMatches: 'Similar matches',
  similarMatchesHint: 'Inside a longer word, or spelled a little differently.',
  formatSimilarCount: (count: number) =>
    formatPlural(count, { one: '# similar match', other: '# similar matches' }),
  formatCodeSource: (pageNumber: number) => `Code on page ${formatNumber(pageNumber)}`,
  recognitionFailed: 'Recognition failed',
  formatDateMatch: (date: string) => `Dated ${date}`,
  noResultsTitle: 'No results',
  noResultsMessage: 'Check the spelling, or try fewer or shorter words.',
  noFilteredResultsMessage: 'Nothing under this filter matches your search.',
  searchAllDocuments: 'Search all documents',

  filters: 'Filters',
  all: 'All',
  favorites: 'Favorites',
  expiring: 'Expiring',
  showAllDocuments: 'Show all documents',
  emptyFilters: {
    favorites: {
      title: 'No favorites yet',
      message: 'Tap the star on a document to keep it here.',
    },
    category: {
      title: 'Nothing in this category',
      message: 'Touch and hold a document, choose Select, then move it here.',
    },
    uncategorized: {
      title: 'Everything is filed',
      message: 'Documents without a category show up here.',
    },
  },

  sortBy: 'Sort by',
  formatSortLabel: (sortName: string) => `Sort by ${sortName}`,
  sorts: {
    newest: 'Newest',
    title: 'Title A–Z',
    recentlyOpened: 'Recently opened',
    documentDate: 'Document date',
  },
  bestMatch: 'Best match',
  showGrid: 'Show as grid',
  showList: 'Show as list',

  noDate: 'No date',
  formatAddedDate: (date: string) => `Added ${date}`,
  formatTotal: (sums: string) => `Total ${sums}`,
  expired: 'Expired',
  formatExpiring(remainingDayCount: number): string {
    if (remainingDayCount === 0) return 'Expires today';
    if (remainingDayCount === 1) return 'Expires tomorrow';
    return `Expires in ${formatNumber(remainingDayCount)} days`;
  },
  formatWarranty: (end: string) => `Warranty to ${end}`,

  watchStatuses: {
    pending: 'Watch sync pending',
    sent: 'On watch',
    failed: 'Watch sync failed',
    empty: 'Watch item empty',
  },
  favorite: 'Favorite',
  unfavorite: 'Unfavorite',
  formatFavoriteLabel: (title: string) => `Favorite ${title}`,
  formatUnfavoriteLabel: (title: string) => `Unfavorite ${title}`,
  moreActions: 'More actions',
  select: 'Select',

  formatSelectedCount: (count: number) => `${formatNumber(count)} selected`,
  formatUnlistedCount: (count: number) => `${formatNumber(count)} not in these results`,
  selectDocuments: 'Select documents',
  move: 'Move',
  formatMoveTitle: (count: number) =>
    formatPlural(count, { one: 'Move # document', other: 'Move # documents' }),
  formatMoved: (count: number) =>
    formatPlural(count, { one: '# document moved', other: '# documents moved' }),
  formatFavorited: (count: number) =>
    formatPlural(count, {
      one: '# document added to Favorites',
      other: '# documents added to Favorites',
    }),
  formatUnfavorited: (count: number) =>
    formatPlural(count, {
      one: '# document removed from Favorites',
      other: '# documents removed from Favorites',
    }),

  formatDeleteNamedTitle: (title: string) => `Delete “${title}”?`,
  formatDeleteTitle: (count: number) =>
    formatPlural(count, { one: 'Delete # document?', other: 'Delete # documents?' }),
  formatDeleted: (count: number) =>
    formatPlural(count, { one: 'Document deleted', other: '# documents deleted' }),
};
