import { formatPlural } from './plural';
import type { Dictionary } from '../dictionary';
import { formatInByteUnits } from '../format';

export const commonStrings: Dictionary['commonStrings'] = {
  appName: 'Wristfolio',
  back: 'Atrás',
  cancel: 'Cancelar',
  close: 'Cerrar',
  delete: 'Eliminar',
  discard: 'Descartar',
  dismiss: 'Ocultar',
  done: 'Listo',
  import: 'Importar',
  keepEditing: 'Seguir editando',
  loading: 'Cargando',
  notes: 'Notas',
  openMenu: 'Abrir el menú',
  retry: 'Reintentar',
  save: 'Guardar',
  scan: 'Escanear',
  selectAll: 'Marcar todo',
  selectNone: 'Desmarcar todo',
  uncategorized: 'Sin categoría',
  undo: 'Deshacer',

  categories: 'Categorías',
  settings: 'Ajustes',
  syncToWatch: 'Enviar al reloj',
  watchItems: 'En el reloj',

  formatDocumentCount: (count) =>
    formatPlural(count, { one: '# documento', other: '# documentos' }),
  formatPageCount: (count) => formatPlural(count, { one: '# página', other: '# páginas' }),
  formatPageNumber: (pageNumber) => `Página ${pageNumber}`,
  formatPagePosition: (pageNumber, pageCount) => `Página ${pageNumber} de ${pageCount}`,
  pageMissing: 'Página no disponible',
  formatByteCount: (byteCount) =>
    formatInByteUnits(byteCount, { kilobytes: '# KB', megabytes: '# MB', gigabytes: '# GB' }),
  yesterday: 'Ayer',
  today: 'Hoy',
  tomorrow: 'Mañana',

  recognizing: 'Reconociendo…',
  findingCodes: 'Buscando códigos…',
  noText: 'No se encontró texto legible',

  changesSaved: 'Cambios guardados',
  discardChangesTitle: '¿Descartar los cambios?',
  storageFull: {
    title: 'No hay espacio suficiente',
    message: 'Libera espacio en tu teléfono y vuelve a intentarlo. No se perdió nada.',
  },
  actionFailed: 'No funcionó. Vuelve a intentarlo.',
  loadFailedTitle: 'No se pudo cargar',
  loadFailedMessage: 'Tus documentos están a salvo. Vuelve a intentarlo en un momento.',
};
