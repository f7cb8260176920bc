import type { Dictionary } from '../dictionary';
import { formatNumber } from '../format';

export const documentFormStrings: Dictionary['documentFormStrings'] = {
  title: 'Titre',
  titleRequired: 'Saisissez un titre. Des espaces seuls ne suffisent pas.',
  formatUseTitle: (title) => `Utiliser « ${title} »`,
  category: 'Catégorie',
  notesPlaceholder: 'Tout ce qui est bon à retenir',
  favorite: 'Favori',
  formatCounter: (count, maxCount) => `${formatNumber(count)} / ${formatNumber(maxCount)}`,
  formatTooLong: (maxCount) => `Utilisez ${formatNumber(maxCount)} caractères au maximum.`,
};
