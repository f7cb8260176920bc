import { commonStrings } from './common';
import { formatPlural } from './plural';
import type { Dictionary } from '../dictionary';
import { formatDateTime } from '../format';

export const captureStrings: Dictionary['captureStrings'] = {
  formatDefaultTitle: (time) => `Escaneo ${formatDateTime(time)}`,
  formatNumberedTitle: (title, documentNumber) => `${title} (${documentNumber})`,

  scannerOpeningTitle: 'Abriendo el escáner',
  scannerOpeningMessage:
    'Coloca la página plana y con buena luz. Puedes escanear varias páginas seguidas.',
  cameraDeniedTitle: 'Sin acceso a la cámara',
  cameraDeniedMessage:
    'Wristfolio necesita la cámara para escanear papel. Aun así, puedes importar PDF y fotos.',
  openSettings: 'Abrir Ajustes',
  scannerUnavailableTitle: 'El escáner no está disponible',
  scannerUnavailableMessage:
    'Este teléfono no pudo iniciar el escáner de documentos. Toma una foto y recórtala, o importa un archivo.',
  takePhoto: 'Tomar una foto',

  reviewTitle: 'Revisar páginas',
  editTitle: 'Editar páginas',
  formatReviewSubtitle: (pageCount, selectedCount) =>
    selectedCount > 0
      ? formatPlural(selectedCount, {
          one: `${commonStrings.formatPageCount(pageCount)} · # seleccionada`,
          other: `${commonStrings.formatPageCount(pageCount)} · # seleccionadas`,
        })
      : commonStrings.formatPageCount(pageCount),
  reviewHint: 'Toca para seleccionar. Mantén y arrastra para ordenar.',
  addPages: 'Añadir páginas',
  scanDescription: 'Usa la cámara',
  moveEarlier: 'Mover antes',
  moveLater: 'Mover después',
  formatMovedTo: (pageNumber) => `Ahora es la página ${pageNumber}`,
  moved: { earlier: 'Se movió hacia el principio', later: 'Se movió hacia el final' },
  deleteUndone: 'Eliminación deshecha',
  formatPagesRotated: (count) =>
    formatPlural(count, { one: '# página girada', other: '# páginas giradas' }),
  formatPagesDeleted: (count) =>
    formatPlural(count, { one: '# página eliminada', other: '# páginas eliminadas' }),
  pagesWaitingTitle: 'Tus páginas están en espera',
  pagesWaitingMessage: 'Aparecerán aquí cuando continúe la importación.',
  noPagesTitle: 'No hay páginas',
  noPagesMessage: 'Escanea o importa al menos una página para guardar.',
  missingDraftTitle: 'Nada que revisar',
  missingDraftMessage: 'Estas páginas ya se guardaron o se descartaron.',
  draftNotStoredMessage: 'Tus últimos cambios se perderán si cierras la app antes de guardar.',
  draftNotStoredTitle: 'Cambios aún no almacenados',
  storageFullMessages: {
    files:
      'Libera espacio en tu teléfono y vuelve a intentarlo. Estos archivos podrían perderse si cierras la app antes.',
    edits:
      'Libera espacio en tu teléfono y vuelve a intentarlo. Tus últimos cambios se perderán si cierras la app antes.',
  },
  documentDeleted: {
    title: 'Este documento se eliminó',
    message: 'Restáuralo desde “Eliminados” y vuelve a guardar.',
  },

  finishLater: 'Terminar más tarde',
  discardDraftTitle: '¿Descartar estas páginas?',
  discardDraftMessage: 'No se han guardado en tu biblioteca.',
  discardRecoveredMessage: 'No están en tu biblioteca y esta podría ser tu única copia.',
  discardEditsMessage: 'El documento se queda como estaba.',

  unsavedDraft: 'Documento sin guardar',
  unsavedEdits: 'Cambios sin guardar',
  importUnfinished: 'Importación sin terminar',
  continueDraft: 'Continuar',
  showAllDrafts: 'Ver todos los borradores',
  allDraftsTitle: 'Borradores sin guardar',

  recoveredPages: 'Páginas recuperadas',
  formatRecoveryOffer: (count) =>
    formatPlural(count, {
      one: '# página de este teléfono no está en tu biblioteca.',
      other: '# páginas de este teléfono no están en tu biblioteca.',
    }),
  formatRecoveredName: (fileNumber) => `Archivo recuperado ${fileNumber}`,

  infoTitle: 'Datos del documento',
  saveSeparately: 'Guardar como documentos separados',
  formatSeparateFiles: (count) =>
    formatPlural(count, {
      one: '# documento, uno por archivo',
      other: '# documentos, uno por archivo',
    }),
  formatSeparatePages: (count) =>
    formatPlural(count, {
      one: '# documento, uno por página',
      other: '# documentos, uno por página',
    }),
  formatSeparateParts: (count) =>
    formatPlural(count, {
      one: '# documento, uno por archivo o página escaneada',
      other: '# documentos, uno por archivo o página escaneada',
    }),
  useFileNames: 'Usar los nombres de archivo como títulos',
  formatMoreDocuments: (count) =>
    formatPlural(count, { one: 'y # documento más', other: 'y # documentos más' }),
  formatDocumentsSaved: (count) =>
    formatPlural(count, { one: '# documento guardado', other: '# documentos guardados' }),
  saveFailedTitle: 'No se pudo guardar',
  saveFailedMessage: 'Tus páginas siguen aquí. Vuelve a intentarlo.',
};
