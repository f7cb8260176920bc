import { commonStrings } from './common';
import { formatPlural } from './plural';
import type { Dictionary } from '../dictionary';
import { formatNumber } from '../format';

export const detailStrings: Dictionary['detailStrings'] = {
  title: 'Dokument',
  notFoundTitle: 'Dokument nicht gefunden',
  notFoundMessage: 'Es wurde vielleicht gelöscht. Deine anderen Dokumente sind in der Bibliothek.',
  formatSubtitle: (categoryName, pageCount) =>
    `${categoryName} · ${commonStrings.formatPageCount(pageCount)}`,
  addFavorite: 'Zu Favoriten hinzufügen',
  removeFavorite: 'Aus Favoriten entfernen',
  editPages: 'Seiten bearbeiten',
  copy: 'Kopieren',
  copied: 'Kopiert',
  unsupportedLink: 'Linktyp unbekannt',

  suggestedTitle: 'Titelvorschlag',
  useSuggestedTitle: 'Verwenden',
  dismissSuggestedTitle: 'Titelvorschlag verwerfen',

  pages: 'Seiten',
  formatPageCounter: (pageNumber, pageCount) => `${pageNumber} / ${pageCount}`,
  showPages: 'Seiten einblenden',
  hidePages: 'Seiten ausblenden',
  formatViewPage: (pageNumber) => `Seite ${formatNumber(pageNumber)} ansehen`,
  openViewer: 'Im Vollbild ansehen',
  zoomHint: 'Doppeltippen zoomt',
  previousPage: 'Vorherige Seite',
  nextPage: 'Nächste Seite',
  goToPage: 'Gehe zu Seite',
  formatGoToPageLabel: (counter) => `${counter}, Gehe zu Seite`,
  pageNumber: 'Seitenzahl',
  formatPageRange: (pageCount) => `1 bis ${pageCount}`,
  formatInvalidPageNumber: (pageCount) => `Gib eine Seitenzahl von 1 bis ${pageCount} ein.`,
  go: 'Los',

  tabs: 'Dokumentinhalt',
  textTab: 'Text',
  formatCodesTab: (codeCount) => (codeCount > 0 ? `Codes · ${codeCount}` : 'Codes'),
  infoTab: 'Infos',

  formatProgress: (finishedPageCount, pageCount) =>
    formatPlural(pageCount, {
      one: `${finishedPageCount} von # Seite`,
      other: `${finishedPageCount} von # Seiten`,
    }),
  formatFailedPages: (count) =>
    formatPlural(count, {
      one: '# Seite konnte nicht gelesen werden.',
      other: '# Seiten konnten nicht gelesen werden.',
    }),
  ocr: {
    running: commonStrings.recognizing,
    done: 'Texterkennung abgeschlossen',
    failed: 'Texterkennung fehlgeschlagen',
  },
  codeScan: {
    running: commonStrings.findingCodes,
    done: 'Codesuche abgeschlossen',
    failed: 'Codesuche fehlgeschlagen',
  },

  copyAll: 'Alles kopieren',
  formatCopyPage: (pageNumber) => `Seite ${formatNumber(pageNumber)} kopieren`,
  pageLinks: 'Links auf dieser Seite',
  selectText: 'Text auswählen',
  noTextMessage:
    'Enthält die Seite Text, schneide sie in „Seiten bearbeiten“ darauf zu oder scanne sie bei gutem Licht neu.',
  pageWithoutText: {
    pending: 'Noch nicht gelesen',
    done: 'Kein Text auf dieser Seite',
    failed: 'Der Text dieser Seite fehlt',
  },

  find: 'Im Dokument suchen',
  findPlaceholder: 'Suchen',
  closeFind: 'Suche schließen',
  previousMatch: 'Vorheriger Treffer',
  nextMatch: 'Nächster Treffer',
  noMatches: 'Keine Treffer',
  approximateMatches: 'Kein genauer Treffer. Diese sind ähnlich.',
  formatQueryPosition: (query, matchNumber, matchCount) =>
    `„${query}“ · ${formatNumber(matchNumber)} von ${formatNumber(matchCount)}`,
  formatMatchPosition: (matchNumber, matchCount) =>
    `${formatNumber(matchNumber)} von ${formatNumber(matchCount)}`,

  saveChanges: 'Sichern',
  discardMessage: 'Deine Änderungen im Tab „Infos“ wurden nicht gesichert.',
  properties: {
    title: 'Über dieses Dokument',
    source: 'Quelle',
    created: 'Hinzugefügt',
    updated: 'Geändert',
    watch: 'Watch',
    notSynced: 'Nicht gesendet',
    sourceTypes: {
      scan: 'Scan',
      pdf: 'PDF',
      image: 'Bild',
      wallet: 'Wallet-Karte',
      mixed: 'Mehrere Quellen',
    },
  },
};
