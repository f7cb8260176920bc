import { commonStrings } from './common';
import { formatCount, formatNumber } from './format';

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
  resultCount: (count: number) => formatCount(count, 'result', 'results'),
  formatPartialCount: (count: number) => `${formatNumber(count)}+ results`,
  noExactResults: 'No exact matches',
  similarMatches: 'Similar matches',
  similarMatchesHint: 'Inside a longer word, or spelled a little differently.',
  formatSimilarCount: (count: number) => formatCount(count, 'similar match', 'similar matches'),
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
  sortButton: (sortName: string) => `Sort by ${sortName}`,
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
  formatExpiring(remainingDayCount: number) {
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
  favoriteDocument: (title: string) => `Favorite ${title}`,
  unfavoriteDocument: (title: string) => `Unfavorite ${title}`,
  moreActions: 'More actions',
  select: 'Select',

  selectedCount: (count: number) => `${formatNumber(count)} selected`,
  formatUnlistedCount: (count: number) => `${formatNumber(count)} not in these results`,
  selectDocuments: 'Select documents',
  move: 'Move',
  moveTitle: (count: number) => `Move ${commonStrings.documentCount(count)}`,
  moved: (count: number) => `${commonStrings.documentCount(count)} moved`,
  favorited: (count: number) => `${commonStrings.documentCount(count)} added to Favorites`,
  unfavorited: (count: number) => `${commonStrings.documentCount(count)} removed from Favorites`,

  deleteNamedTitle: (title: string) => `Delete “${title}”?`,
  deleteTitle: (count: number) => `Delete ${commonStrings.documentCount(count)}?`,
  deleted: (count: number) =>
    count === 1 ? 'Document deleted' : `${commonStrings.documentCount(count)} deleted`,
} as const;
