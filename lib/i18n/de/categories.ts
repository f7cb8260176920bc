import { formatPlural } from './plural';
import type { Dictionary } from '../dictionary';
import { formatNumber } from '../format';

export const categoryStrings: Dictionary['categoryStrings'] = {
  add: 'Kategorie hinzufügen',
  newCategory: 'Neue Kategorie',
  newCategoryChip: 'Neue Kategorie …',
  rename: 'Kategorie umbenennen',
  formatRenameLabel: (name) => `${name} umbenennen`,
  formatDeleteLabel: (name) => `${name} löschen`,
  name: 'Name',
  namePlaceholder: 'Belege, Reisen …',
  nameRequired: 'Gib einen Namen ein. Leerzeichen allein genügen nicht.',
  formatNameTaken: (name) => `„${name}“ gibt es schon. Wähle einen anderen Namen.`,
  discardNameMessage: 'Der eingegebene Name wurde nicht gesichert.',
  formatDeleteTitle: (name) => `„${name}“ löschen?`,
  formatDeleteMessage(documentCount) {
    if (documentCount === 0) return 'Sie enthält keine Dokumente.';
    return formatPlural(documentCount, {
      one: '# Dokument wird nach „Ohne Kategorie“ bewegt.',
      other: '# Dokumente werden nach „Ohne Kategorie“ bewegt.',
    });
  },
  added: 'Kategorie hinzugefügt',
  deleted: 'Kategorie gelöscht',
  emptyTitle: 'Noch keine Kategorien',
  emptyMessage:
    'Gruppiere deine Dokumente, etwa als Belege oder Reisen, und filtere die Bibliothek danach.',
  formatShowAll: (count) => `Alle ${formatNumber(count)} Kategorien …`,
  choose: 'Kategorie wählen',
  find: 'Kategorie suchen',
  noMatches: 'Keine Kategorie heißt so.',
};
