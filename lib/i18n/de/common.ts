import { formatPlural } from './plural';
import type { Dictionary } from '../dictionary';
import { formatInByteUnits } from '../format';

export const commonStrings: Dictionary['commonStrings'] = {
  appName: 'Wristfolio',
  back: 'Zurück',
  cancel: 'Abbrechen',
  close: 'Schließen',
  delete: 'Löschen',
  discard: 'Verwerfen',
  dismiss: 'Ausblenden',
  done: 'Fertig',
  import: 'Importieren',
  keepEditing: 'Weiter bearbeiten',
  loading: 'Wird geladen',
  notes: 'Notizen',
  openMenu: 'Menü öffnen',
  retry: 'Wiederholen',
  save: 'Sichern',
  scan: 'Scannen',
  selectAll: 'Alle wählen',
  selectNone: 'Keine wählen',
  uncategorized: 'Ohne Kategorie',
  undo: 'Widerrufen',

  categories: 'Kategorien',
  settings: 'Einstellungen',
  syncToWatch: 'An Watch senden',
  watchItems: 'Auf der Watch',

  formatDocumentCount: (count) => formatPlural(count, { one: '# Dokument', other: '# Dokumente' }),
  formatPageCount: (count) => formatPlural(count, { one: '# Seite', other: '# Seiten' }),
  formatPageNumber: (pageNumber) => `Seite ${pageNumber}`,
  formatPagePosition: (pageNumber, pageCount) => `Seite ${pageNumber} von ${pageCount}`,
  pageMissing: 'Seite nicht verfügbar',
  formatByteCount: (byteCount) =>
    formatInByteUnits(byteCount, { kilobytes: '# KB', megabytes: '# MB', gigabytes: '# GB' }),
  yesterday: 'Gestern',
  today: 'Heute',
  tomorrow: 'Morgen',

  recognizing: 'Texterkennung …',
  findingCodes: 'Codesuche …',
  noText: 'Kein lesbarer Text gefunden',

  changesSaved: 'Änderungen gesichert',
  discardChangesTitle: 'Änderungen verwerfen?',
  storageFull: {
    title: 'Nicht genug Speicher',
    message:
      'Gib Speicher auf deinem Smartphone frei und versuche es erneut. Es ging nichts verloren.',
  },
  actionFailed: 'Das hat nicht geklappt. Bitte versuche es erneut.',
  loadFailedTitle: 'Laden fehlgeschlagen',
  loadFailedMessage: 'Deine Dokumente sind sicher. Versuche es gleich noch einmal.',
};
