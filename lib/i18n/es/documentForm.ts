import type { Dictionary } from '../dictionary';
import { formatNumber } from '../format';

export const documentFormStrings: Dictionary['documentFormStrings'] = {
  title: 'Título',
  titleRequired: 'Escribe un título. No puede tener solo espacios.',
  formatUseTitle: (title) => `Usar “${title}”`,
  category: 'Categoría',
  notesPlaceholder: 'Lo que quieras recordar',
  favorite: 'Favorito',
  formatCounter: (count, maxCount) => `${formatNumber(count)} / ${formatNumber(maxCount)}`,
  formatTooLong: (maxCount) => `Usa ${formatNumber(maxCount)} caracteres como máximo.`,
};
