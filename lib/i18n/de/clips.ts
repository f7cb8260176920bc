import type { Dictionary } from '../dictionary';
import { formatNumber, formatPercent } from '../format';

export const clipStrings: Dictionary['clipStrings'] = {
  title: 'Ausschnitt wählen',
  formatHint: (pageNumber) => `Seite ${pageNumber} · Tippe oder zieh einen Rahmen`,
  formatMoveHint: (pageNumber) => `Seite ${pageNumber} · Zum Bewegen ziehen`,
  formatName: (clipNumber) => `Ausschnitt ${formatNumber(clipNumber)}`,
  showAs: 'Anzeigen als',
  kinds: { text: 'Text', picture: 'Bild' },
  notes: {
    noArea: 'Wähle einen Teil der Seite.',
    ready: 'Erscheint auf der Watch zuerst.',
    wholeLines: 'Text umfasst ganze Zeilen, ein Bild nur deinen Rahmen.',
    noText: 'Dort ist kein Text, daher wird ein Bild gesendet.',
    recognizing: 'Bis die Seite gelesen ist, wird ein Bild gesendet.',
  },
  send: 'An Watch senden',
  add: 'Hinzufügen',

  zoomIn: 'Vergrößern',
  zoomOut: 'Ganze Seite anzeigen',
  movePage: 'Seite durch Ziehen bewegen',
  selectWithButtons: 'Mit Tasten auswählen',
  previousParagraph: 'Vorheriger Absatz',
  nextParagraph: 'Nächster Absatz',
  edgeNames: { top: 'Oben', right: 'Rechts', bottom: 'Unten', left: 'Links' },
  formatEdgeLabel: (edgeName) => `${edgeName}, Nächste Kante wählen`,
  formatArea: ({ x, y, width, height }) =>
    `Waagerecht von ${formatPercent(x)} bis ${formatPercent(x + width)}, senkrecht von ${formatPercent(y)} bis ${formatPercent(y + height)}`,

  addClip: 'Ausschnitt',
  formatHeader: (clipCount) => `Ausschnitte · ${formatNumber(clipCount)}`,
  formatRowLabel: (clipNumber, pageNumber) =>
    `Ausschnitt ${formatNumber(clipNumber)} · Seite ${pageNumber}`,
  formatRemoveLabel: (clipNumber) => `Ausschnitt ${formatNumber(clipNumber)} entfernen`,
};
