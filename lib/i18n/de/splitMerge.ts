import { formatPlural } from './plural';
import type { Dictionary } from '../dictionary';
import { formatNumber } from '../format';

export const splitMergeStrings: Dictionary['splitMergeStrings'] = {
  discardMessage: 'Deine Eingaben hier gehen verloren.',

  split: 'In neues Dokument bewegen',
  formatSplitTitle: (count) =>
    formatPlural(count, {
      one: '# Seite in ein neues Dokument bewegen',
      other: '# Seiten in ein neues Dokument bewegen',
    }),
  splitMessage: 'Dabei werden auch deine anderen Änderungen an diesen Seiten gesichert.',
  splitWatchMessage: 'Bewegte Seiten fehlen auf deiner Watch, bis du das neue Dokument sendest.',
  formatSplitSubmit: (count) =>
    formatPlural(count, { one: '# Seite bewegen', other: '# Seiten bewegen' }),
  formatSplitDone: (count) =>
    formatPlural(count, {
      one: '# Seite in ein neues Dokument bewegt',
      other: '# Seiten in ein neues Dokument bewegt',
    }),
  open: 'Öffnen',

  merge: 'Vereinen',
  formatMergeTitle: (count) =>
    formatPlural(count, { one: '# Dokument vereinen', other: '# Dokumente vereinen' }),
  formatPageRange: (firstNumber, count) =>
    count === 1 ? `Seite ${firstNumber}` : `Seiten ${firstNumber} bis ${firstNumber + count - 1}`,
  formatMoveUp: (title) => `${title} nach oben bewegen`,
  formatMoveDown: (title) => `${title} nach unten bewegen`,
  formatMovedTo: (position, count) => `Jetzt an Position ${position} von ${count}`,
  mergeMessage: 'Die einzelnen Dokumente werden nach „Zuletzt gelöscht“ bewegt.',
  mergeOriginalsMessage:
    'Die einzelnen Dokumente und ihre importierten Dateien werden nach „Zuletzt gelöscht“ bewegt.',
  mergeWatchMessage: 'Ihre Seiten fehlen auf deiner Watch, bis du das neue Dokument sendest.',
  formatMergeSubmit: (count) =>
    formatPlural(count, { one: '# Seite vereinen', other: '# Seiten vereinen' }),
  formatMergeDone: (count) =>
    formatPlural(count, { one: '# Dokument vereint', other: '# Dokumente vereint' }),
  mergeUndone: 'Vereinen widerrufen',
  formatMergeLimit: (maxDocumentCount, maxPageCount) =>
    `Du kannst bis zu ${maxDocumentCount} Dokumente mit insgesamt ${formatNumber(maxPageCount)} Seiten vereinen.`,
  formatUnsavedEdits: (title) =>
    `„${title}“ hat ungesicherte Seitenänderungen. Sichere oder verwirf sie zuerst.`,
};
