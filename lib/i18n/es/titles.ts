import { formatPlural } from './plural';
import type { Dictionary } from '../dictionary';

export const titleStrings: Dictionary['titleStrings'] = {
  formatBanner: (count) =>
    formatPlural(count, { one: '# título sugerido', other: '# títulos sugeridos' }),
  stillReading: 'Leyendo más…',
  review: 'Revisar',
  reviewLabel: 'Revisar los títulos sugeridos',
  dismissLabel: 'Descartar los títulos sugeridos',

  screenTitle: 'Títulos sugeridos',
  stillReadingMessage: 'Aún se están leyendo más documentos. Sus títulos aparecerán aquí.',
  formatEditLabel: (title) => `Editar “${title}”`,
  editTitle: 'Editar título',
  discardTitleMessage: 'El título que escribiste no se ha guardado.',
  discardEditsMessage: 'Los títulos que editaste no se han aplicado.',
  formatUseTitles: (count) =>
    formatPlural(count, { one: 'Usar # título', other: 'Usar # títulos' }),
  keepTitles: 'Conservar los títulos actuales',
  emptyTitle: 'No hay títulos sugeridos',
  emptyMessage:
    'Cuando guardas un documento sin nombre, se sugiere un título a partir de su página.',

  formatRenamed: (count) =>
    formatPlural(count, { one: '# documento renombrado', other: '# documentos renombrados' }),
  formatDismissed: (count) =>
    formatPlural(count, { one: 'Sugerencia descartada', other: 'Sugerencias descartadas' }),
};
