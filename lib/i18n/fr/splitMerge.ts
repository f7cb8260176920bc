import { formatPlural } from './plural';
import type { Dictionary } from '../dictionary';
import { formatNumber } from '../format';

export const splitMergeStrings: Dictionary['splitMergeStrings'] = {
  discardMessage: 'Ce que vous avez saisi ici sera perdu.',

  split: 'Déplacer vers un nouveau document',
  formatSplitTitle: (count) =>
    formatPlural(count, {
      one: 'Déplacer # page vers un nouveau document',
      other: 'Déplacer # pages vers un nouveau document',
    }),
  splitMessage: 'Vos autres modifications de ces pages sont aussi enregistrées.',
  splitWatchMessage:
    'Les pages déplacées quittent votre montre jusqu’à l’envoi du nouveau document.',
  formatSplitSubmit: (count) =>
    formatPlural(count, { one: 'Déplacer # page', other: 'Déplacer # pages' }),
  formatSplitDone: (count) =>
    formatPlural(count, {
      one: '# page déplacée vers un nouveau document',
      other: '# pages déplacées vers un nouveau document',
    }),
  open: 'Ouvrir',

  merge: 'Fusionner',
  formatMergeTitle: (count) =>
    formatPlural(count, { one: 'Fusionner # document', other: 'Fusionner # documents' }),
  formatPageRange: (firstNumber, count) =>
    count === 1 ? `Page ${firstNumber}` : `Pages ${firstNumber} à ${firstNumber + count - 1}`,
  formatMoveUp: (title) => `Monter ${title}`,
  formatMoveDown: (title) => `Descendre ${title}`,
  formatMovedTo: (position, count) => `Déplacé en position ${position} sur ${count}`,
  mergeMessage: 'Les documents d’origine sont placés dans « Supprimés récemment ».',
  mergeOriginalsMessage:
    'Les documents d’origine et leurs fichiers importés sont placés dans « Supprimés récemment ».',
  mergeWatchMessage: 'Leurs pages quittent votre montre jusqu’à l’envoi du nouveau document.',
  formatMergeSubmit: (count) =>
    formatPlural(count, { one: 'Fusionner # page', other: 'Fusionner # pages' }),
  formatMergeDone: (count) =>
    formatPlural(count, { one: '# document fusionné', other: '# documents fusionnés' }),
  mergeUndone: 'Fusion annulée',
  formatMergeLimit: (maxDocumentCount, maxPageCount) =>
    `Vous pouvez fusionner jusqu’à ${maxDocumentCount} documents, pour ${formatNumber(maxPageCount)} pages au total.`,
  formatUnsavedEdits: (title) =>
    `« ${title} » contient des modifications de pages non enregistrées. Enregistrez-les ou abandonnez-les d’abord.`,
};
