import { formatPlural } from './plural';
import type { Dictionary } from '../dictionary';
import { formatNumber } from '../format';

export const libraryStrings: Dictionary['libraryStrings'] = {
  emptyTitle: 'Scanne oder importiere dein erstes Dokument',
  emptyMessage:
    'Bewahre Belege, Tickets und Anleitungen auf dem Smartphone auf und nimm das Wichtige am Handgelenk mit.',
  restoreBackup: 'Backup wiederherstellen',
  useDarkTheme: 'Zum Dunkelmodus wechseln',
  useLightTheme: 'Zum Hellmodus wechseln',

  searchLabel: 'Suchen',
  searchPlaceholder: 'Titel, Text und Codes suchen',
  clearSearch: 'Suche löschen',
  recentSearches: 'Zuletzt gesucht',
  clearRecentSearches: 'Suchverlauf löschen',
  formatResultCount: (count) => formatPlural(count, { one: '# Ergebnis', other: '# Ergebnisse' }),
  formatPartialCount: (count) => `${formatNumber(count)}+ Ergebnisse`,
  noExactResults: 'Keine genauen Treffer',
  similarMatches: 'Ähnliche Treffer',
  similarMatchesHint: 'In einem längeren Wort oder etwas anders geschrieben.',
  formatSimilarCount: (count) =>
    formatPlural(count, { one: '# ähnlicher Treffer', other: '# ähnliche Treffer' }),
  formatCodeSource: (pageNumber) => `Code auf Seite ${formatNumber(pageNumber)}`,
  recognitionFailed: 'Nicht erkannt',
  formatDateMatch: (date) => `Vom ${date}`,
  noResultsTitle: 'Keine Ergebnisse',
  noResultsMessage: 'Prüfe die Schreibweise oder versuche weniger oder kürzere Wörter.',
  noFilteredResultsMessage: 'Mit diesem Filter passt nichts zu deiner Suche.',
  searchAllDocuments: 'In allen Dokumenten suchen',

  filters: 'Filter',
  all: 'Alle',
  favorites: 'Favoriten',
  expiring: 'Läuft ab',
  showAllDocuments: 'Alle Dokumente anzeigen',
  emptyFilters: {
    favorites: {
      title: 'Noch keine Favoriten',
      message: 'Tippe bei einem Dokument auf den Stern, damit es hier erscheint.',
    },
    category: {
      title: 'Diese Kategorie ist leer',
      message: 'Halte ein Dokument gedrückt, wähle „Auswählen“ und bewege es hierher.',
    },
    uncategorized: {
      title: 'Alles ist einsortiert',
      message: 'Dokumente ohne Kategorie erscheinen hier.',
    },
  },

  sortBy: 'Sortieren nach',
  formatSortLabel: (sortName) => `Sortierung: ${sortName}`,
  sorts: {
    newest: 'Neueste',
    title: 'Titel A–Z',
    recentlyOpened: 'Zuletzt geöffnet',
    documentDate: 'Dokumentdatum',
  },
  bestMatch: 'Relevanz',
  showGrid: 'Als Raster anzeigen',
  showList: 'Als Liste anzeigen',

  noDate: 'Ohne Datum',
  formatAddedDate: (date) => `Hinzugefügt am ${date}`,
  formatTotal: (sums) => `Summe ${sums}`,
  expired: 'Abgelaufen',
  formatExpiring(remainingDayCount) {
    if (remainingDayCount === 0) return 'Läuft heute ab';
    if (remainingDayCount === 1) return 'Läuft morgen ab';
    return `Läuft in ${formatNumber(remainingDayCount)} Tagen ab`;
  },
  formatWarranty: (end) => `Garantie bis ${end}`,

  watchStatuses: {
    pending: 'Senden an Watch ausstehend',
    sent: 'Auf der Watch',
    failed: 'Senden an Watch fehlgeschlagen',
    empty: 'Objekt auf der Watch ist leer',
  },
  favorite: 'Favorit',
  unfavorite: 'Kein Favorit',
  formatFavoriteLabel: (title) => `${title} zu Favoriten hinzufügen`,
  formatUnfavoriteLabel: (title) => `${title} aus Favoriten entfernen`,
  moreActions: 'Weitere Aktionen',
  select: 'Auswählen',

  formatSelectedCount: (count) => `${formatNumber(count)} ausgewählt`,
  formatUnlistedCount: (count) => `${formatNumber(count)} ausgeblendet`,
  selectDocuments: 'Dokumente auswählen',
  move: 'Bewegen',
  formatMoveTitle: (count) =>
    formatPlural(count, { one: '# Dokument bewegen', other: '# Dokumente bewegen' }),
  formatMoved: (count) =>
    formatPlural(count, { one: '# Dokument bewegt', other: '# Dokumente bewegt' }),
  formatFavorited: (count) =>
    formatPlural(count, {
      one: '# Dokument zu Favoriten hinzugefügt',
      other: '# Dokumente zu Favoriten hinzugefügt',
    }),
  formatUnfavorited: (count) =>
    formatPlural(count, {
      one: '# Dokument aus Favoriten entfernt',
      other: '# Dokumente aus Favoriten entfernt',
    }),

  formatDeleteNamedTitle: (title) => `„${title}“ löschen?`,
  formatDeleteTitle: (count) =>
    formatPlural(count, { one: '# Dokument löschen?', other: '# Dokumente löschen?' }),
  formatDeleted: (count) =>
    formatPlural(count, { one: 'Dokument gelöscht', other: '# Dokumente gelöscht' }),
};
