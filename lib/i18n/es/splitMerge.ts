import { formatPlural } from './plural';
import type { Dictionary } from '../dictionary';
import { formatNumber } from '../format';

export const splitMergeStrings: Dictionary['splitMergeStrings'] = {
  discardMessage: 'Se perderá lo que escribiste aquí.',

  split: 'Mover a un documento nuevo',
  formatSplitTitle: (count) =>
    formatPlural(count, {
      one: 'Mover # página a un documento nuevo',
      other: 'Mover # páginas a un documento nuevo',
    }),
  splitMessage: 'También se guardan tus otros cambios en estas páginas.',
  splitWatchMessage:
    'Las páginas movidas no estarán en tu reloj hasta que envíes el documento nuevo.',
  formatSplitSubmit: (count) =>
    formatPlural(count, { one: 'Mover # página', other: 'Mover # páginas' }),
  formatSplitDone: (count) =>
    formatPlural(count, {
      one: '# página movida a un documento nuevo',
      other: '# páginas movidas a un documento nuevo',
    }),
  open: 'Abrir',

  merge: 'Unir',
  formatMergeTitle: (count) =>
    formatPlural(count, { one: 'Unir # documento', other: 'Unir # documentos' }),
  formatPageRange: (firstNumber, count) =>
    count === 1 ? `Página ${firstNumber}` : `Páginas ${firstNumber} a ${firstNumber + count - 1}`,
  formatMoveUp: (title) => `Subir ${title}`,
  formatMoveDown: (title) => `Bajar ${title}`,
  formatMovedTo: (position, count) => `Movido a la posición ${position} de ${count}`,
  mergeMessage: 'Los documentos separados pasan a “Eliminados”.',
  mergeOriginalsMessage: 'Los documentos separados y sus archivos importados pasan a “Eliminados”.',
  mergeWatchMessage: 'Sus páginas no estarán en tu reloj hasta que envíes el documento nuevo.',
  formatMergeSubmit: (count) =>
    formatPlural(count, { one: 'Unir # página', other: 'Unir # páginas' }),
  formatMergeDone: (count) =>
    formatPlural(count, { one: '# documento unido', other: '# documentos unidos' }),
  mergeUndone: 'Unión deshecha',
  formatMergeLimit: (maxDocumentCount, maxPageCount) =>
    `Puedes unir hasta ${maxDocumentCount} documentos, con ${formatNumber(maxPageCount)} páginas en total.`,
  formatUnsavedEdits: (title) =>
    `“${title}” tiene cambios de páginas sin guardar. Guárdalos o descártalos primero.`,
};
