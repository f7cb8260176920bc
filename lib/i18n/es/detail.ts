import { commonStrings } from './common';
import { formatPlural } from './plural';
import type { Dictionary } from '../dictionary';
import { formatNumber } from '../format';

export const detailStrings: Dictionary['detailStrings'] = {
  title: 'Documento',
  notFoundTitle: 'No se encontró el documento',
  notFoundMessage: 'Puede que se haya eliminado. Tus otros documentos están en la Biblioteca.',
  formatSubtitle: (categoryName, pageCount) =>
    `${categoryName} · ${commonStrings.formatPageCount(pageCount)}`,
  addFavorite: 'Añadir a favoritos',
  removeFavorite: 'Quitar de favoritos',
  editPages: 'Editar páginas',
  copy: 'Copiar',
  copied: 'Copiado',
  unsupportedLink: 'Enlace no admitido',

  suggestedTitle: 'Título sugerido',
  useSuggestedTitle: 'Usar',
  dismissSuggestedTitle: 'Descartar el título sugerido',

  pages: 'Páginas',
  formatPageCounter: (pageNumber, pageCount) => `${pageNumber} / ${pageCount}`,
  showPages: 'Mostrar páginas',
  hidePages: 'Ocultar páginas',
  formatViewPage: (pageNumber) => `Ver la página ${formatNumber(pageNumber)}`,
  openViewer: 'Ver en pantalla completa',
  zoomHint: 'Pellizca para ampliar',
  previousPage: 'Página anterior',
  nextPage: 'Página siguiente',
  goToPage: 'Ir a la página',
  formatGoToPageLabel: (counter) => `${counter}, Ir a la página`,
  pageNumber: 'Número de página',
  formatPageRange: (pageCount) => `De 1 a ${pageCount}`,
  formatInvalidPageNumber: (pageCount) => `Escribe un número de página de 1 a ${pageCount}.`,
  go: 'Ir',

  tabs: 'Contenido del documento',
  textTab: 'Texto',
  formatCodesTab: (codeCount) => (codeCount > 0 ? `Códigos · ${codeCount}` : 'Códigos'),
  infoTab: 'Datos',

  formatProgress: (finishedPageCount, pageCount) =>
    formatPlural(pageCount, {
      one: `${finishedPageCount} de # página`,
      other: `${finishedPageCount} de # páginas`,
    }),
  formatFailedPages: (count) =>
    formatPlural(count, {
      one: 'No se pudo leer # página.',
      other: 'No se pudieron leer # páginas.',
    }),
  ocr: {
    running: commonStrings.recognizing,
    done: 'Reconocimiento de texto terminado',
    failed: 'Error al reconocer el texto',
  },
  codeScan: {
    running: commonStrings.findingCodes,
    done: 'Detección de códigos terminada',
    failed: 'Error al detectar códigos',
  },

  copyAll: 'Copiar todo',
  formatCopyPage: (pageNumber) => `Copiar la página ${formatNumber(pageNumber)}`,
  pageLinks: 'Enlaces de esta página',
  selectText: 'Seleccionar texto',
  noTextMessage:
    'Si la página tiene texto, recórtala en “Editar páginas” o vuelve a escanearla con buena luz.',
  pageWithoutText: {
    pending: 'Aún no se ha leído',
    done: 'Esta página no tiene texto',
    failed: 'Falta el texto de esta página',
  },

  find: 'Buscar en el documento',
  findPlaceholder: 'Buscar',
  closeFind: 'Cerrar la búsqueda',
  previousMatch: 'Coincidencia anterior',
  nextMatch: 'Coincidencia siguiente',
  noMatches: 'Sin resultados',
  approximateMatches: 'No hay coincidencias exactas. Estas son similares.',
  formatQueryPosition: (query, matchNumber, matchCount) =>
    `“${query}” · ${formatNumber(matchNumber)} de ${formatNumber(matchCount)}`,
  formatMatchPosition: (matchNumber, matchCount) =>
    `${formatNumber(matchNumber)} de ${formatNumber(matchCount)}`,

  saveChanges: 'Guardar',
  discardMessage: 'Lo que cambiaste en la pestaña Datos no se ha guardado.',
  properties: {
    title: 'Acerca de este documento',
    source: 'Origen',
    created: 'Añadido',
    updated: 'Modificado',
    watch: 'Reloj',
    notSynced: 'Sin enviar',
    sourceTypes: {
      scan: 'Escaneo',
      pdf: 'PDF',
      image: 'Imagen',
      wallet: 'Pase de Wallet',
      mixed: 'Varios orígenes',
    },
  },
};
