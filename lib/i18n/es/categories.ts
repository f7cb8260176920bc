import { formatPlural } from './plural';
import type { Dictionary } from '../dictionary';
import { formatNumber } from '../format';

export const categoryStrings: Dictionary['categoryStrings'] = {
  add: 'Añadir categoría',
  newCategory: 'Nueva categoría',
  newCategoryChip: 'Nueva categoría…',
  rename: 'Renombrar categoría',
  formatRenameLabel: (name) => `Renombrar ${name}`,
  formatDeleteLabel: (name) => `Eliminar ${name}`,
  name: 'Nombre',
  namePlaceholder: 'Recibos, Viajes…',
  nameRequired: 'Escribe un nombre. No puede tener solo espacios.',
  formatNameTaken: (name) => `“${name}” ya existe. Elige otro nombre.`,
  discardNameMessage: 'El nombre que escribiste no se ha guardado.',
  formatDeleteTitle: (name) => `¿Eliminar “${name}”?`,
  formatDeleteMessage(documentCount) {
    if (documentCount === 0) return 'No tiene documentos.';
    return formatPlural(documentCount, {
      one: 'Su documento pasa a “Sin categoría”.',
      other: 'Sus # documentos pasan a “Sin categoría”.',
    });
  },
  added: 'Categoría añadida',
  deleted: 'Categoría eliminada',
  emptyTitle: 'Aún no hay categorías',
  emptyMessage:
    'Agrupa tus documentos, por ejemplo en Recibos o Viajes, y filtra la Biblioteca por categoría.',
  formatShowAll: (count) => `Las ${formatNumber(count)} categorías…`,
  choose: 'Elegir una categoría',
  find: 'Buscar una categoría',
  noMatches: 'Ninguna categoría tiene ese nombre.',
};
