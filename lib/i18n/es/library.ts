import { formatPlural } from './plural';
import type { Dictionary } from '../dictionary';
import { formatNumber } from '../format';

export const libraryStrings: Dictionary['libraryStrings'] = {
  emptyTitle: 'Escanea o importa tu primer documento',
  emptyMessage:
    'Guarda recibos, entradas y manuales en tu teléfono y lleva en la muñeca la parte que necesitas.',
  restoreBackup: 'Restaurar una copia',
  useDarkTheme: 'Cambiar al modo oscuro',
  useLightTheme: 'Cambiar al modo claro',

  searchLabel: 'Buscar',
  searchPlaceholder: 'Buscar títulos, texto y códigos',
  clearSearch: 'Borrar la búsqueda',
  recentSearches: 'Búsquedas recientes',
  clearRecentSearches: 'Borrar las búsquedas recientes',
  formatResultCount: (count) => formatPlural(count, { one: '# resultado', other: '# resultados' }),
  formatPartialCount: (count) => `${formatNumber(count)}+ resultados`,
  noExactResults: 'Sin resultados exactos',
  similarMatches: 'Resultados similares',
  similarMatchesHint: 'Dentro de una palabra más larga o con otra ortografía.',
  formatSimilarCount: (count) =>
    formatPlural(count, { one: '# resultado similar', other: '# resultados similares' }),
  formatCodeSource: (pageNumber) => `Código en la página ${formatNumber(pageNumber)}`,
  recognitionFailed: 'Error de lectura',
  formatDateMatch: (date) => `Del ${date}`,
  noResultsTitle: 'Sin resultados',
  noResultsMessage: 'Revisa la ortografía o prueba con menos palabras o más cortas.',
  noFilteredResultsMessage: 'Con este filtro, nada coincide con tu búsqueda.',
  searchAllDocuments: 'Buscar en todos',

  filters: 'Filtros',
  all: 'Todos',
  favorites: 'Favoritos',
  expiring: 'Por vencer',
  showAllDocuments: 'Ver todos los documentos',
  emptyFilters: {
    favorites: {
      title: 'Aún no hay favoritos',
      message: 'Toca la estrella de un documento para tenerlo aquí.',
    },
    category: {
      title: 'No hay nada en esta categoría',
      message: 'Mantén presionado un documento, elige “Seleccionar” y muévelo aquí.',
    },
    uncategorized: {
      title: 'Todo está clasificado',
      message: 'Aquí aparecen los documentos sin categoría.',
    },
  },

  sortBy: 'Ordenar por',
  formatSortLabel: (sortName) => `Orden: ${sortName}`,
  sorts: {
    newest: 'Más recientes',
    title: 'Título A–Z',
    recentlyOpened: 'Última apertura',
    documentDate: 'Fecha del documento',
  },
  bestMatch: 'Relevancia',
  showGrid: 'Ver como cuadrícula',
  showList: 'Ver como lista',

  noDate: 'Sin fecha',
  formatAddedDate: (date) => `Añadido el ${date}`,
  formatTotal: (sums) => `Total: ${sums}`,
  expired: 'Vencido',
  formatExpiring(remainingDayCount) {
    if (remainingDayCount === 0) return 'Vence hoy';
    if (remainingDayCount === 1) return 'Vence mañana';
    return `Vence en ${formatNumber(remainingDayCount)} días`;
  },
  formatWarranty: (end) => `Fin de garantía: ${end}`,

  watchStatuses: {
    pending: 'Envío al reloj pendiente',
    sent: 'En el reloj',
    failed: 'Error al enviar al reloj',
    empty: 'Elemento del reloj vacío',
  },
  favorite: 'Favorito',
  unfavorite: 'No favorito',
  formatFavoriteLabel: (title) => `Añadir ${title} a favoritos`,
  formatUnfavoriteLabel: (title) => `Quitar ${title} de favoritos`,
  moreActions: 'Más acciones',
  select: 'Seleccionar',

  formatSelectedCount: (count) =>
    formatPlural(count, { one: '# seleccionado', other: '# seleccionados' }),
  formatUnlistedCount: (count) => `${formatNumber(count)} fuera de la lista`,
  selectDocuments: 'Seleccionar documentos',
  move: 'Mover',
  formatMoveTitle: (count) =>
    formatPlural(count, { one: 'Mover # documento', other: 'Mover # documentos' }),
  formatMoved: (count) =>
    formatPlural(count, { one: '# documento movido', other: '# documentos movidos' }),
  formatFavorited: (count) =>
    formatPlural(count, {
      one: '# documento añadido a Favoritos',
      other: '# documentos añadidos a Favoritos',
    }),
  formatUnfavorited: (count) =>
    formatPlural(count, {
      one: 'Se quitó # documento de Favoritos',
      other: 'Se quitaron # documentos de Favoritos',
    }),

  formatDeleteNamedTitle: (title) => `¿Eliminar “${title}”?`,
  formatDeleteTitle: (count) =>
    formatPlural(count, { one: '¿Eliminar # documento?', other: '¿Eliminar # documentos?' }),
  formatDeleted: (count) =>
    formatPlural(count, { one: 'Documento eliminado', other: '# documentos eliminados' }),
};
