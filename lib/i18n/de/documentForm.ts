import type { Dictionary } from '../dictionary';
import { formatNumber } from '../format';

export const documentFormStrings: Dictionary['documentFormStrings'] = {
  title: 'Titel',
  titleRequired: 'Gib einen Titel ein. Leerzeichen allein genügen nicht.',
  formatUseTitle: (title) => `„${title}“ verwenden`,
  category: 'Kategorie',
  notesPlaceholder: 'Was du dir merken möchtest',
  favorite: 'Favorit',
  formatCounter: (count, maxCount) => `${formatNumber(count)} / ${formatNumber(maxCount)}`,
  formatTooLong: (maxCount) => `Verwende höchstens ${formatNumber(maxCount)} Zeichen.`,
};
