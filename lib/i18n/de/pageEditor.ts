import { formatPlural } from './plural';
import type { Dictionary } from '../dictionary';

export const pageEditorStrings: Dictionary['pageEditorStrings'] = {
  formatEditPage: (pageNumber) => `Seite ${pageNumber} bearbeiten`,
  swipeHint: 'Streichen blättert',
  pages: 'Seiten',
  rotate: 'Drehen',
  crop: 'Zuschnitt',
  filter: 'Filter',

  findEdges: 'Kanten finden',
  edgesFound: 'Kanten gefunden',
  noEdgesFound: 'Keine Kanten gefunden. Ziehe die Ecken selbst.',
  wholePhoto: 'Ganzes Foto',
  moveInSteps: 'Ecken mit Tasten bewegen',
  cornerNames: ['Oben links', 'Oben rechts', 'Unten rechts', 'Unten links'],
  nextCornerHint: 'Wählt die nächste Ecke',
  directions: { left: 'Nach links', up: 'Nach oben', down: 'Nach unten', right: 'Nach rechts' },
  formatCornerPosition: (cornerName, leftPercent, topPercent) =>
    `${cornerName}: ${leftPercent} % von links, ${topPercent} % von oben`,

  filterNames: {
    original: 'Original',
    clean: 'Klar',
    gray: 'Grau',
    blackAndWhite: 'S/W',
  },
  formatApplyToAll: (count) =>
    formatPlural(count, { one: 'Auf # Seite anwenden', other: 'Auf alle # Seiten anwenden' }),
  formatAppliedToAll: (count) =>
    formatPlural(count, {
      one: '# Seite hat diesen Filter',
      other: 'Alle # Seiten haben diesen Filter',
    }),

  formatDeleteTitle: (pageNumber) => `Seite ${pageNumber} löschen?`,
  deleteMessage: 'Bis zum Sichern kannst du sie mit „Widerrufen“ unter den Seiten zurückholen.',
  discardMessage: 'Die Seiten sind dann wieder so wie beim Öffnen des Editors.',
};
