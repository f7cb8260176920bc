import { commonStrings } from './common';
import { formatPlural } from './plural';
import type { Dictionary } from '../dictionary';
import { formatNumber, truncateNumberList } from '../format';

export const backupStrings: Dictionary['backupStrings'] = {
  title: 'Copia de seguridad',
  summaryTitle: 'Tu propia copia',
  summaryMessage:
    'Un archivo ZIP que se abre en cualquier equipo y se restaura en iPhone o Android.',
  emptyTitle: 'Recupera tus documentos',
  emptyMessage:
    'Elige una copia de Wristfolio de un iPhone o un teléfono Android. Es un archivo ZIP.',
  contentsSection: 'Qué incluye una copia',
  pages: 'Páginas, texto y códigos',
  pagesDescription: 'En resolución completa, con títulos, notas y categorías',
  originals: 'Originales intactos',
  originalsDescription:
    'Un original importado conserva las páginas que quitaste, las zonas que recortaste y el lugar donde se tomó la foto',
  noPassword: 'Sin contraseña',
  noPasswordDescription: 'Quien tenga el archivo puede leerlo: guárdalo en un lugar seguro',
  mergeNote:
    'Restaurar nunca elimina nada. Si un documento difiere de la copia, tú eliges qué conservar. La copia no incluye “Eliminados”, los elementos del reloj ni los ajustes.',
  export: 'Exportar copia',
  restore: 'Restaurar una copia',
  exporting: 'Exportando',
  restoring: 'Restaurando',
  steps: {
    packing: 'Comprimiendo tus documentos',
    checking: 'Comprobando la copia',
    copying: 'Copiando las páginas',
    merging: 'Añadiendo a tu biblioteca',
  },
  formatShowMore: (count) => `Mostrar ${formatNumber(count)} más`,

  stopExport: {
    title: '¿Detener la exportación?',
    message: 'No se creará ninguna copia.',
    confirmLabel: 'Detener',
    cancelLabel: 'Seguir exportando',
  },
  stopRestore: {
    title: '¿Detener la restauración?',
    message: 'No se añadirá ningún documento a tu biblioteca.',
    confirmLabel: 'Detener',
    cancelLabel: 'Seguir restaurando',
  },

  formatConflictTitle: (count) =>
    formatPlural(count, { one: '# documento es distinto', other: '# documentos son distintos' }),
  conflictMessage: 'La versión de la copia no es igual a la tuya.',
  differences: {
    pages: 'Páginas distintas',
    title: 'Título distinto',
    notes: 'Notas distintas',
    details: 'Fecha, importe o vencimiento distintos',
    codes: 'Códigos escritos distintos',
  },
  isOnWatch: 'En tu reloj',
  hasDraft: 'Cambios de páginas sin guardar',
  resolutions: {
    keepBoth: {
      label: 'Conservar ambas',
      description: 'Añade la versión de la copia junto a la tuya',
    },
    keepMine: { label: 'Conservar la mía', description: 'Omite la versión de la copia' },
    useBackup: {
      label: 'Usar la de la copia',
      description: 'Mueve la tuya a “Eliminados”',
    },
  },
  useBackupOnWatch: 'Mueve la tuya a “Eliminados” y la quita del reloj',
  continue: 'Continuar',
  formatCopyTitle: (title) => `${title} (de la copia)`,

  formatFileName: (date) => `Copia de Wristfolio ${date}`,
  textFile: {
    formatDate: (date) => `Fecha: ${date}`,
    formatAmount: (amount) => `Importe: ${amount}`,
    formatExpiry: (date) => `Vence: ${date}`,
    formatCategory: (name) => `Categoría: ${name}`,
    formatNotes: (notes) => `Notas: ${notes}`,
    formatCode: (format, value) => `Código (${format}): ${value}`,
  },

  exportedTitle: 'Copia creada',
  exportedPartlyTitle: 'Copia creada, pero incompleta',
  formatExportedMessage: (count) =>
    formatPlural(count, {
      one: 'Contiene # documento. Si no la guardaste ni la enviaste, vuelve a exportarla.',
      other: 'Contiene # documentos. Si no la guardaste ni la enviaste, vuelve a exportarla.',
    }),
  exportFailedTitle: 'No se pudo crear la copia',

  restoredTitle: 'Copia restaurada',
  restoredPartlyTitle: 'Copia restaurada en parte',
  nothingRestoredTitle: 'No se añadió ningún documento',
  emptyBackupMessage: 'La copia no contiene documentos.',
  formatOutcome: {
    added: (count) =>
      formatPlural(count, { one: '# documento añadido.', other: '# documentos añadidos.' }),
    undeleted: (count) =>
      formatPlural(count, {
        one: '# documento recuperado de “Eliminados”.',
        other: '# documentos recuperados de “Eliminados”.',
      }),
    keepBoth: (count) =>
      formatPlural(count, {
        one: 'Se conservaron ambas versiones de # documento.',
        other: 'Se conservaron ambas versiones de # documentos.',
      }),
    useBackup: (count) =>
      formatPlural(count, {
        one: 'Para # documento se usó la versión de la copia. La tuya está en “Eliminados”.',
        other: 'Para # documentos se usó la versión de la copia. Las tuyas están en “Eliminados”.',
      }),
    keepMine: (count) =>
      formatPlural(count, {
        one: 'Se conservó tu versión de # documento.',
        other: 'Se conservó tu versión de # documentos.',
      }),
    identical: (count) =>
      formatPlural(count, {
        one: '# documento ya estaba en tu biblioteca.',
        other: '# documentos ya estaban en tu biblioteca.',
      }),
  },
  formatRepairedFiles: (count) =>
    formatPlural(count, {
      one: 'Se reparó # archivo que faltaba o estaba dañado.',
      other: 'Se repararon # archivos que faltaban o estaban dañados.',
    }),

  omissionsSection: 'Omitido: falta o está dañado',
  omissions: {
    categories: 'Categorías',
    categoriesDescription: 'La lista de categorías',
    formatUnidentified: commonStrings.formatDocumentCount,
    unidentifiedDescription: 'No se pudo leer ni el título',
    document: 'Todo el documento',
    original: 'El original importado',
    formatImages(pageNumbers) {
      const { list, remainingCount } = truncateNumberList(pageNumbers);
      if (remainingCount > 0) {
        return `Las imágenes de las páginas ${list} y ${formatNumber(remainingCount)} más`;
      }
      return formatPlural(pageNumbers.length, {
        one: `La imagen de la página ${list}`,
        other: `Las imágenes de las páginas ${list}`,
      });
    },
    formatText(pageNumbers) {
      const { list, remainingCount } = truncateNumberList(pageNumbers);
      if (remainingCount > 0) {
        return `El texto y los códigos de las páginas ${list} y ${formatNumber(remainingCount)} más. Una página restaurada se vuelve a leer.`;
      }
      return formatPlural(pageNumbers.length, {
        one: `El texto y los códigos de la página ${list}. Una página restaurada se vuelve a leer.`,
        other: `El texto y los códigos de las páginas ${list}. Una página restaurada se vuelve a leer.`,
      });
    },
  },

  restoreFailedTitle: 'Esta copia no se puede restaurar',
  restoreInterruptedTitle: 'La restauración no terminó',
  restoreInterruptedMessage: 'No se añadió ni se quitó ningún documento. Vuelve a intentarlo.',
  unchanged: 'Tu biblioteca no ha cambiado.',
  failures: {
    foreign: 'El archivo no es una copia de Wristfolio.',
    truncated: 'El archivo está incompleto. Vuelve a descargarlo o copiarlo.',
    damaged: 'El archivo está dañado.',
    newerVersion: 'Se creó con una versión más reciente de Wristfolio. Actualiza la app primero.',
    passwordProtected:
      'El archivo ZIP tiene contraseña. Descomprímelo y vuelve a comprimirlo sin contraseña.',
    severalBackups:
      'El archivo ZIP contiene varias copias. Descomprímelo y comprime cada una por separado.',
    unsafePath: 'Contiene un archivo que apunta fuera de la copia.',
    unsupportedCompression:
      'Se comprimió de una forma que Wristfolio no puede leer. Vuelve a comprimirla con Deflate.',
    tooLarge: 'Contiene más de lo que admite una copia de Wristfolio.',
  },
};
