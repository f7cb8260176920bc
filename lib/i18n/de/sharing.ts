import { commonStrings } from './common';
import { formatPlural } from './plural';
import type { Dictionary } from '../dictionary';

export const sharingStrings: Dictionary['sharingStrings'] = {
  share: 'Teilen',
  shareOriginal: 'Original teilen',
  sharePage: 'Diese Seite teilen',
  formatDocumentHeading: (title) => `„${title}“ teilen`,
  formatDocumentsHeading: (count) =>
    formatPlural(count, { one: '# Dokument teilen', other: '# Dokumente teilen' }),
  formatPageHeading: (pageNumber) => `Seite ${pageNumber} teilen`,
  formatSize: (count, byteCount) =>
    `${commonStrings.formatPageCount(count)} · etwa ${commonStrings.formatByteCount(byteCount)}`,
  formatPendingSize: (count) => `${commonStrings.formatPageCount(count)} · Größe wird geschätzt …`,
  formatFileSize: (byteCount) =>
    `Importierte Datei · etwa ${commonStrings.formatByteCount(byteCount)}`,
  pendingFileSize: 'Importierte Datei · Größe wird geschätzt …',

  format: 'Format',
  pdf: 'PDF',
  pdfDescription: 'Durchsuchbar, wie hier zu sehen',
  combinedPdf: 'Ein PDF',
  combinedPdfDescription: 'Durchsuchbar, mit Lesezeichen pro Dokument',
  zip: 'Einzelne PDFs als ZIP',
  zipDescription: 'Mit einer Tabelle für Datum und Betrag',
  originalFile: 'Originaldatei',
  originalFileDescription: 'Wie importiert, ohne Ortsangabe',
  walletFile: 'Originaldatei',
  walletFileDescription: 'Die Wallet-Datei, genau wie ausgestellt',
  uneditedFile: 'Unbearbeitete Datei',
  uneditedFileDescription: 'Wie importiert, mit allem, was du entfernt oder weggeschnitten hast',

  fileSize: 'Dateigröße',
  small: 'Klein, für E-Mail',
  full: 'Volle Qualität',
  formatPendingText: (count) =>
    formatPlural(count, {
      one: '# Seite wird noch gelesen. Wenn du jetzt teilst, ist ihr Text nicht durchsuchbar.',
      other: '# Seiten werden noch gelesen. Wenn du jetzt teilst, ist ihr Text nicht durchsuchbar.',
    }),
  formatPendingDetails: (count) =>
    formatPlural(count, {
      one: '# Dokument wird noch gelesen. Wenn du jetzt teilst, können Datum, Betrag und Text fehlen.',
      other:
        '# Dokumente werden noch gelesen. Wenn du jetzt teilst, können jeweils Datum, Betrag und Text fehlen.',
    }),
  formatMissingAmounts: (count) =>
    formatPlural(count, {
      one: '# Dokument hat keinen Betrag. Du kannst ihn im Tab „Infos“ hinzufügen.',
      other: '# Dokumente haben keinen Betrag. Du kannst ihn jeweils im Tab „Infos“ hinzufügen.',
    }),

  preparing: {
    pdf: 'PDF wird erstellt …',
    zip: 'ZIP wird erstellt …',
    original: 'Datei wird vorbereitet …',
  },
  collectionTitle: 'Wristfolio-Dokumente',
  indexColumns: ['Datum', 'Titel', 'Kategorie', 'Betrag', 'Währung', 'Datei'],
  formatPageTitle: (title, pageNumber) => `${title} (Seite ${pageNumber})`,

  formatUnreadablePage: (pageNumber) => ({
    title: `Seite ${pageNumber} ist nicht lesbar`,
    message: 'Entferne sie in „Seiten bearbeiten“ und teile dann erneut.',
  }),
  noReadableDocument: {
    title: 'Keines dieser Dokumente ist lesbar',
    message:
      'Öffne jedes, entferne in „Seiten bearbeiten“ die nicht verfügbaren Seiten und teile dann erneut.',
  },
  tooLarge: {
    title: 'Das ist zu viel für eine Datei',
    message: 'Eine Datei fasst bis zu 4 GB. Teile weniger Dokumente oder wähle „Klein“.',
  },
  formatSkippedHeading: (count) =>
    formatPlural(count, {
      one: '# Dokument wurde ausgelassen',
      other: '# Dokumente wurden ausgelassen',
    }),
  skippedMessage:
    'Ein Dokument wird ausgelassen, wenn eine seiner Seiten nicht lesbar ist. Die übrigen sind in der Datei.',
  formatUnlistedCount: (count) =>
    formatPlural(count, { one: 'Und # weiteres', other: 'Und # weitere' }),
};
