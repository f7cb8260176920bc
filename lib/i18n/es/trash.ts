import { formatPlural } from './plural';
import type { Dictionary } from '../dictionary';

export const trashStrings: Dictionary['trashStrings'] = {
  title: 'Eliminados',
  formatRetention: (dayCount) =>
    `Los documentos se quedan aquí ${dayCount} días y luego se borran para siempre.`,
  formatDaysLeft: (dayCount) =>
    formatPlural(dayCount, { one: 'Queda # día', other: 'Quedan # días' }),
  emptyTitle: 'Nada eliminado recientemente',
  formatEmptyMessage: (dayCount) =>
    `Un documento que elimines se queda aquí ${dayCount} días, por si quieres recuperarlo.`,

  restore: 'Restaurar',
  restoreAll: 'Restaurar todo',
  formatRestoreLabel: (title) => `Restaurar ${title}`,
  formatActionsLabel: (title) => `Más acciones para ${title}`,
  formatRestored: (count) =>
    formatPlural(count, { one: 'Documento restaurado', other: '# documentos restaurados' }),

  formatDeleteMessage: (count, dayCount) =>
    formatPlural(count, {
      one: `Se queda ${dayCount} días en “Eliminados”. Eliminarlo definitivamente no se puede deshacer.`,
      other: `Se quedan ${dayCount} días en “Eliminados”. Eliminarlos definitivamente no se puede deshacer.`,
    }),
  deletePermanently: 'Eliminar definitivamente',
  formatPermanentTitle: (title) => `¿Eliminar “${title}” definitivamente?`,
  permanentMessage:
    'Sus páginas, texto y códigos se borrarán de este teléfono. Esto no se puede deshacer.',
  formatDeletedPermanently: (count) =>
    formatPlural(count, {
      one: 'Documento eliminado definitivamente',
      other: '# documentos eliminados definitivamente',
    }),

  emptyTrash: 'Vaciar',
  emptyTrashLabel: 'Vaciar “Eliminados”',
  emptyTrashTitle: '¿Vaciar “Eliminados”?',
  formatEmptyTrashMessage: (count) =>
    formatPlural(count, {
      one: 'Se borrará # documento de este teléfono. Esto no se puede deshacer.',
      other: 'Se borrarán # documentos de este teléfono. Esto no se puede deshacer.',
    }),
};
