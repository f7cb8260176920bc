import { formatPlural } from './plural';
import type { Dictionary } from '../dictionary';

export const recoveryStrings: Dictionary['recoveryStrings'] = {
  screenTitle: 'Recuperar tu biblioteca',
  damagedTitle: 'Tu biblioteca está dañada',
  damagedMessage:
    'No se puede leer parte del archivo con la lista de tus documentos. Tus páginas se guardan aparte y no se eliminó ninguna.',
  recover: 'Recuperar mis páginas',
  recoverDescription:
    'Conserva lo que se puede leer y te ofrece guardar de nuevo las demás páginas',
  restore: 'Restaurar una copia',
  restoreDescription: 'Primero recupera y luego abre la restauración',
  footnote:
    'La recuperación conserva el archivo antiguo. Tendrás que volver a enviar los documentos de tu reloj.',
  recovering: 'Recuperando tu biblioteca…',
  open: 'Recuperar',
  formatOutcome(documentCount) {
    if (documentCount === 0) return 'No se pudo leer ningún documento. Tus páginas se conservaron.';
    return formatPlural(documentCount, {
      one: '# documento recuperado',
      other: '# documentos recuperados',
    });
  },
};
