import { commonStrings } from './common';
import { formatPlural } from './plural';
import type { Dictionary } from '../dictionary';
import { truncateNumberList } from '../format';

export const backupStrings: Dictionary['backupStrings'] = {
  title: 'Backups',
  summaryTitle: 'Deine eigene Kopie',
  summaryMessage:
    'Eine ZIP-Datei, die sich auf jedem Computer öffnen und auf iPhone oder Android wiederherstellen lässt.',
  emptyTitle: 'Hol deine Dokumente zurück',
  emptyMessage:
    'Wähle ein Wristfolio-Backup von einem iPhone oder Android-Gerät. Es ist eine ZIP-Datei.',
  contentsSection: 'Inhalt eines Backups',
  pages: 'Seiten, Text und Codes',
  pagesDescription: 'In voller Auflösung, mit Titeln, Notizen und Kategorien',
  originals: 'Unveränderte Originale',
  originalsDescription:
    'Ein importiertes Original enthält weiterhin entfernte Seiten, weggeschnittene Bereiche und den Aufnahmeort eines Fotos',
  noPassword: 'Kein Passwort',
  noPasswordDescription: 'Wer die Datei hat, kann sie lesen. Bewahre sie sicher auf',
  mergeNote:
    'Beim Wiederherstellen wird nie etwas gelöscht. Weicht ein Dokument vom Backup ab, entscheidest du, was bleibt. „Zuletzt gelöscht“, Objekte auf der Watch und Einstellungen gehören nicht zum Backup.',
  export: 'Backup exportieren',
  restore: 'Backup wiederherstellen',
  exporting: 'Export läuft',
  restoring: 'Wiederherstellung läuft',
  steps: {
    packing: 'Dokumente packen',
    checking: 'Backup prüfen',
    copying: 'Seiten kopieren',
    merging: 'Zur Bibliothek hinzufügen',
  },
  formatShowMore: (count) =>
    formatPlural(count, {
      one: '# weiteren Eintrag anzeigen',
      other: '# weitere Einträge anzeigen',
    }),

  stopExport: {
    title: 'Export stoppen?',
    message: 'Es wird kein Backup erstellt.',
    confirmLabel: 'Export stoppen',
    cancelLabel: 'Fortfahren',
  },
  stopRestore: {
    title: 'Wiederherstellung stoppen?',
    message: 'Deiner Bibliothek werden keine Dokumente hinzugefügt.',
    confirmLabel: 'Stoppen',
    cancelLabel: 'Fortfahren',
  },

  formatConflictTitle: (count) =>
    formatPlural(count, { one: '# Dokument weicht ab', other: '# Dokumente weichen ab' }),
  conflictMessage: 'Die Version im Backup ist nicht dieselbe wie deine.',
  differences: {
    pages: 'Andere Seiten',
    title: 'Anderer Titel',
    notes: 'Andere Notizen',
    details: 'Datum, Betrag oder Ablauf anders',
    codes: 'Andere eingegebene Codes',
  },
  isOnWatch: 'Auf deiner Watch',
  hasDraft: 'Ungesicherte Seitenänderungen',
  resolutions: {
    keepBoth: {
      label: 'Beide behalten',
      description: 'Fügt die Backup-Version neben deiner hinzu',
    },
    keepMine: { label: 'Meine behalten', description: 'Lässt die Backup-Version aus' },
    useBackup: {
      label: 'Backup-Version verwenden',
      description: 'Bewegt deine nach „Zuletzt gelöscht“',
    },
  },
  useBackupOnWatch: 'Bewegt deine nach „Zuletzt gelöscht“ und entfernt sie von der Watch',
  continue: 'Fortfahren',
  formatCopyTitle: (title) => `${title} (aus Backup)`,

  formatFileName: (date) => `Wristfolio-Backup ${date}`,
  textFile: {
    formatDate: (date) => `Datum: ${date}`,
    formatAmount: (amount) => `Betrag: ${amount}`,
    formatExpiry: (date) => `Gültig bis: ${date}`,
    formatCategory: (name) => `Kategorie: ${name}`,
    formatNotes: (notes) => `Notizen: ${notes}`,
    formatCode: (format, value) => `Code (${format}): ${value}`,
  },

  exportedTitle: 'Backup erstellt',
  exportedPartlyTitle: 'Backup erstellt, aber unvollständig',
  formatExportedMessage: (count) =>
    formatPlural(count, {
      one: 'Es enthält # Dokument. Falls du es eben nicht gesichert oder gesendet hast, exportiere es erneut.',
      other:
        'Es enthält # Dokumente. Falls du es eben nicht gesichert oder gesendet hast, exportiere es erneut.',
    }),
  exportFailedTitle: 'Das Backup konnte nicht erstellt werden',

  restoredTitle: 'Backup wiederhergestellt',
  restoredPartlyTitle: 'Backup teilweise wiederhergestellt',
  nothingRestoredTitle: 'Keine Dokumente hinzugefügt',
  emptyBackupMessage: 'Das Backup enthält keine Dokumente.',
  formatOutcome: {
    added: (count) =>
      formatPlural(count, { one: '# Dokument hinzugefügt.', other: '# Dokumente hinzugefügt.' }),
    undeleted: (count) =>
      formatPlural(count, {
        one: '# Dokument aus „Zuletzt gelöscht“ zurückgeholt.',
        other: '# Dokumente aus „Zuletzt gelöscht“ zurückgeholt.',
      }),
    keepBoth: (count) =>
      formatPlural(count, {
        one: 'Von # Dokument wurden beide Versionen behalten.',
        other: 'Von # Dokumenten wurden beide Versionen behalten.',
      }),
    useBackup: (count) =>
      formatPlural(count, {
        one: 'Für # Dokument wurde die Backup-Version verwendet. Deine liegt in „Zuletzt gelöscht“.',
        other:
          'Für # Dokumente wurde die Backup-Version verwendet. Deine liegen in „Zuletzt gelöscht“.',
      }),
    keepMine: (count) =>
      formatPlural(count, {
        one: 'Für # Dokument wurde deine Version behalten.',
        other: 'Für # Dokumente wurde deine Version behalten.',
      }),
    identical: (count) =>
      formatPlural(count, {
        one: '# Dokument war schon in deiner Bibliothek.',
        other: '# Dokumente waren schon in deiner Bibliothek.',
      }),
  },
  formatRepairedFiles: (count) =>
    formatPlural(count, {
      one: '# fehlende oder beschädigte Datei repariert.',
      other: '# fehlende oder beschädigte Dateien repariert.',
    }),

  omissionsSection: 'Übersprungen: fehlt oder beschädigt',
  omissions: {
    categories: 'Kategorien',
    categoriesDescription: 'Die Liste der Kategorien',
    formatUnidentified: commonStrings.formatDocumentCount,
    unidentifiedDescription: 'Nicht einmal der Titel war lesbar',
    document: 'Das ganze Dokument',
    original: 'Das importierte Original',
    formatImages(pageNumbers) {
      const { list, remainingCount } = truncateNumberList(pageNumbers);
      if (remainingCount > 0) {
        return formatPlural(remainingCount, {
          one: `Die Bilder der Seiten ${list} und # weiteren Seite`,
          other: `Die Bilder der Seiten ${list} und # weiterer Seiten`,
        });
      }
      return formatPlural(pageNumbers.length, {
        one: `Das Bild der Seite ${list}`,
        other: `Die Bilder der Seiten ${list}`,
      });
    },
    formatText(pageNumbers) {
      const { list, remainingCount } = truncateNumberList(pageNumbers);
      if (remainingCount > 0) {
        return formatPlural(remainingCount, {
          one: `Text und Codes der Seiten ${list} und # weiteren Seite. Eine wiederhergestellte Seite wird neu gelesen.`,
          other: `Text und Codes der Seiten ${list} und # weiterer Seiten. Eine wiederhergestellte Seite wird neu gelesen.`,
        });
      }
      return formatPlural(pageNumbers.length, {
        one: `Text und Codes der Seite ${list}. Eine wiederhergestellte Seite wird neu gelesen.`,
        other: `Text und Codes der Seiten ${list}. Eine wiederhergestellte Seite wird neu gelesen.`,
      });
    },
  },

  restoreFailedTitle: 'Dieses Backup lässt sich nicht wiederherstellen',
  restoreInterruptedTitle: 'Wiederherstellung nicht abgeschlossen',
  restoreInterruptedMessage:
    'Es wurden keine Dokumente hinzugefügt oder entfernt. Bitte versuche es erneut.',
  unchanged: 'Deine Bibliothek ist unverändert.',
  failures: {
    foreign: 'Die Datei ist kein Wristfolio-Backup.',
    truncated: 'Die Datei ist unvollständig. Lade oder kopiere sie erneut.',
    damaged: 'Die Datei ist beschädigt.',
    newerVersion:
      'Es stammt von einer neueren Version von Wristfolio. Aktualisiere zuerst die App.',
    passwordProtected:
      'Die ZIP-Datei ist passwortgeschützt. Entpacke sie und komprimiere sie ohne Passwort neu.',
    severalBackups:
      'Die ZIP-Datei enthält mehrere Backups. Entpacke sie und komprimiere jedes einzeln.',
    unsafePath: 'Es enthält eine Datei, die aus dem Backup hinausverweist.',
    unsupportedCompression:
      'Wristfolio kann diese Komprimierung nicht lesen. Komprimiere das Backup mit Deflate neu.',
    tooLarge: 'Es enthält mehr, als in ein Wristfolio-Backup passt.',
  },
};
