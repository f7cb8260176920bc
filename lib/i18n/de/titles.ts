import { formatPlural } from './plural';
import type { Dictionary } from '../dictionary';

export const titleStrings: Dictionary['titleStrings'] = {
  formatBanner: (count) =>
    formatPlural(count, { one: '# Titelvorschlag', other: '# Titelvorschläge' }),
  stillReading: 'Weitere werden gelesen …',
  review: 'Prüfen',
  reviewLabel: 'Titelvorschläge prüfen',
  dismissLabel: 'Titelvorschläge verwerfen',

  screenTitle: 'Titelvorschläge',
  stillReadingMessage: 'Weitere Dokumente werden noch gelesen. Ihre Titel erscheinen dann hier.',
  formatEditLabel: (title) => `„${title}“ bearbeiten`,
  editTitle: 'Titel bearbeiten',
  discardTitleMessage: 'Der eingegebene Titel wurde nicht gesichert.',
  discardEditsMessage: 'Die bearbeiteten Titel wurden nicht übernommen.',
  formatUseTitles: (count) =>
    formatPlural(count, { one: '# Titel verwenden', other: '# Titel verwenden' }),
  keepTitles: 'Aktuelle Titel behalten',
  emptyTitle: 'Keine Titelvorschläge',
  emptyMessage:
    'Wenn du ein Dokument ohne Namen sicherst, wird anhand seiner Seite ein Titel vorgeschlagen.',

  formatRenamed: (count) =>
    formatPlural(count, { one: '# Dokument umbenannt', other: '# Dokumente umbenannt' }),
  formatDismissed: (count) =>
    formatPlural(count, { one: 'Vorschlag verworfen', other: 'Vorschläge verworfen' }),
};
