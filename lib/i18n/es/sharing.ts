import { commonStrings } from './common';
import { formatPlural } from './plural';
import type { Dictionary } from '../dictionary';
import { formatNumber } from '../format';

export const sharingStrings: Dictionary['sharingStrings'] = {
  share: 'Compartir',
  shareOriginal: 'Compartir original',
  sharePage: 'Compartir esta página',
  formatDocumentHeading: (title) => `Compartir “${title}”`,
  formatDocumentsHeading: (count) =>
    formatPlural(count, { one: 'Compartir # documento', other: 'Compartir # documentos' }),
  formatPageHeading: (pageNumber) => `Compartir la página ${pageNumber}`,
  formatSize: (count, byteCount) =>
    `${commonStrings.formatPageCount(count)} · aprox. ${commonStrings.formatByteCount(byteCount)}`,
  formatPendingSize: (count) => `${commonStrings.formatPageCount(count)} · calculando el tamaño…`,
  formatFileSize: (byteCount) =>
    `Archivo importado · aprox. ${commonStrings.formatByteCount(byteCount)}`,
  pendingFileSize: 'Archivo importado · calculando el tamaño…',

  format: 'Formato',
  pdf: 'PDF',
  pdfDescription: 'Con búsqueda de texto, como lo ves aquí',
  combinedPdf: 'Un solo PDF',
  combinedPdfDescription: 'Con búsqueda de texto y un marcador por documento',
  zip: 'Un PDF por documento, en un ZIP',
  zipDescription: 'Con una hoja de cálculo de fechas e importes',
  originalFile: 'Archivo original',
  originalFileDescription: 'Tal como lo importaste, sin su ubicación',
  walletFile: 'Archivo original',
  walletFileDescription: 'El archivo de Wallet, tal como se emitió',
  uneditedFile: 'Archivo sin editar',
  uneditedFileDescription: 'Tal como lo importaste, con todo lo que quitaste o recortaste',

  fileSize: 'Tamaño del archivo',
  small: 'Pequeño (correo)',
  full: 'Calidad máxima',
  formatPendingText: (count) =>
    formatPlural(count, {
      one: 'Aún se está leyendo # página. Si compartes ahora, no se podrá buscar en su texto.',
      other: 'Aún se están leyendo # páginas. Si compartes ahora, no se podrá buscar en su texto.',
    }),
  formatPendingDetails: (count) =>
    formatPlural(count, {
      one: 'Aún se está leyendo # documento. Si compartes ahora, pueden faltar su fecha, importe y texto.',
      other:
        'Aún se están leyendo # documentos. Si compartes ahora, pueden faltar sus fechas, importes y texto.',
    }),
  formatMissingAmounts: (count) =>
    formatPlural(count, {
      one: '# documento no tiene importe. Puedes añadirlo en su pestaña Datos.',
      other: '# documentos no tienen importe. Puedes añadirlo en la pestaña Datos de cada uno.',
    }),

  preparing: {
    pdf: 'Preparando el PDF…',
    zip: 'Preparando el ZIP…',
    original: 'Preparando el archivo…',
  },
  collectionTitle: 'Documentos de Wristfolio',
  indexColumns: ['Fecha', 'Título', 'Categoría', 'Importe', 'Moneda', 'Archivo'],
  formatPageTitle: (title, pageNumber) => `${title} (página ${pageNumber})`,

  formatUnreadablePage: (pageNumber) => ({
    title: `No se puede leer la página ${pageNumber}`,
    message: 'Quítala en “Editar páginas” y vuelve a compartir.',
  }),
  noReadableDocument: {
    title: 'No se puede leer ninguno de estos documentos',
    message:
      'Abre cada uno, quita sus páginas no disponibles en “Editar páginas” y vuelve a compartir.',
  },
  tooLarge: {
    title: 'Es demasiado para un solo archivo',
    message: 'Un archivo admite hasta 4 GB. Comparte menos documentos o elige “Pequeño”.',
  },
  formatSkippedHeading: (count) =>
    formatPlural(count, { one: 'Se omitió # documento', other: 'Se omitieron # documentos' }),
  skippedMessage:
    'Un documento se omite si no se puede leer alguna de sus páginas. Los demás están en el archivo.',
  formatUnlistedCount: (count) => `Y ${formatNumber(count)} más`,
};
