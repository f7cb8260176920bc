import { commonStrings } from './common';
import { formatPlural } from './plural';
import type { Dictionary } from '../dictionary';
import { formatDateTime } from '../format';

export const captureStrings: Dictionary['captureStrings'] = {
  formatDefaultTitle: (time) => `Scan ${formatDateTime(time)}`,
  formatNumberedTitle: (title, documentNumber) => `${title} (${documentNumber})`,

  scannerOpeningTitle: 'Scanner wird geöffnet',
  scannerOpeningMessage:
    'Lege die Seite bei gutem Licht flach hin. Du kannst mehrere Seiten nacheinander scannen.',
  cameraDeniedTitle: 'Kein Kamerazugriff',
  cameraDeniedMessage:
    'Wristfolio braucht die Kamera, um Papier zu scannen. PDFs und Fotos kannst du weiterhin importieren.',
  openSettings: 'Einstellungen öffnen',
  scannerUnavailableTitle: 'Der Scanner ist nicht verfügbar',
  scannerUnavailableMessage:
    'Der Dokumentenscanner konnte nicht gestartet werden. Nimm ein Foto auf und schneide es zu oder importiere eine Datei.',
  takePhoto: 'Foto aufnehmen',

  reviewTitle: 'Seiten prüfen',
  editTitle: 'Seiten bearbeiten',
  formatReviewSubtitle: (pageCount, selectedCount) =>
    selectedCount > 0
      ? `${commonStrings.formatPageCount(pageCount)} · ${selectedCount} ausgewählt`
      : commonStrings.formatPageCount(pageCount),
  reviewHint: 'Tippen wählt aus. Halten und Ziehen sortiert.',
  addPages: 'Seiten hinzufügen',
  scanDescription: 'Mit der Kamera',
  moveEarlier: 'Nach vorn',
  moveLater: 'Nach hinten',
  formatMovedTo: (pageNumber) => `Jetzt Seite ${pageNumber}`,
  moved: { earlier: 'Nach vorn bewegt', later: 'Nach hinten bewegt' },
  deleteUndone: 'Löschen widerrufen',
  formatPagesRotated: (count) =>
    formatPlural(count, { one: '# Seite gedreht', other: '# Seiten gedreht' }),
  formatPagesDeleted: (count) =>
    formatPlural(count, { one: '# Seite gelöscht', other: '# Seiten gelöscht' }),
  pagesWaitingTitle: 'Deine Seiten warten',
  pagesWaitingMessage: 'Sie erscheinen hier, sobald der Import weiterläuft.',
  noPagesTitle: 'Keine Seiten',
  noPagesMessage: 'Scanne oder importiere mindestens eine Seite, um zu sichern.',
  missingDraftTitle: 'Nichts zu prüfen',
  missingDraftMessage: 'Diese Seiten wurden schon gesichert oder verworfen.',
  draftNotStoredMessage:
    'Deine letzten Änderungen gehen verloren, wenn du die App vor dem Sichern schließt.',
  draftNotStoredTitle: 'Änderungen noch nicht gesichert',
  storageFullMessages: {
    files:
      'Gib Speicher auf deinem Smartphone frei und versuche es erneut. Wenn du die App vorher schließt, können diese Dateien verloren gehen.',
    edits:
      'Gib Speicher auf deinem Smartphone frei und versuche es erneut. Wenn du die App vorher schließt, gehen deine letzten Änderungen verloren.',
  },
  documentDeleted: {
    title: 'Dieses Dokument wurde gelöscht',
    message: 'Stelle es aus „Zuletzt gelöscht“ wieder her und sichere dann erneut.',
  },

  finishLater: 'Später fortsetzen',
  discardDraftTitle: 'Diese Seiten verwerfen?',
  discardDraftMessage: 'Sie wurden nicht in deiner Bibliothek gesichert.',
  discardRecoveredMessage:
    'Sie sind nicht in deiner Bibliothek, und dies ist vielleicht deine einzige Kopie.',
  discardEditsMessage: 'Das Dokument bleibt, wie es war.',

  unsavedDraft: 'Ungesichertes Dokument',
  unsavedEdits: 'Ungesicherte Änderungen',
  importUnfinished: 'Import nicht abgeschlossen',
  continueDraft: 'Weiter',
  showAllDrafts: 'Alle Entwürfe anzeigen',
  allDraftsTitle: 'Ungesicherte Entwürfe',

  recoveredPages: 'Gerettete Seiten',
  formatRecoveryOffer: (count) =>
    formatPlural(count, {
      one: '# Seite auf diesem Smartphone ist nicht in deiner Bibliothek.',
      other: '# Seiten auf diesem Smartphone sind nicht in deiner Bibliothek.',
    }),
  formatRecoveredName: (fileNumber) => `Gerettete Datei ${fileNumber}`,

  infoTitle: 'Dokumentinfos',
  saveSeparately: 'Als einzelne Dokumente sichern',
  formatSeparateFiles: (count) =>
    formatPlural(count, {
      one: '# Dokument, eines pro Datei',
      other: '# Dokumente, eines pro Datei',
    }),
  formatSeparatePages: (count) =>
    formatPlural(count, {
      one: '# Dokument, eines pro Seite',
      other: '# Dokumente, eines pro Seite',
    }),
  formatSeparateParts: (count) =>
    formatPlural(count, {
      one: '# Dokument, eines pro Datei oder gescannter Seite',
      other: '# Dokumente, eines pro Datei oder gescannter Seite',
    }),
  useFileNames: 'Dateinamen als Titel verwenden',
  formatMoreDocuments: (count) =>
    formatPlural(count, { one: 'und # weiteres Dokument', other: 'und # weitere Dokumente' }),
  formatDocumentsSaved: (count) =>
    formatPlural(count, { one: '# Dokument gesichert', other: '# Dokumente gesichert' }),
  saveFailedTitle: 'Sichern fehlgeschlagen',
  saveFailedMessage: 'Deine Seiten sind noch da. Bitte versuche es erneut.',
};
