import { formatPlural } from './plural';
import type { Dictionary } from '../dictionary';

export const titleStrings: Dictionary['titleStrings'] = {
  formatBanner: (count) =>
    formatPlural(count, { one: '# titre suggéré', other: '# titres suggérés' }),
  stillReading: 'Lecture en cours…',
  review: 'Vérifier',
  reviewLabel: 'Vérifier les titres suggérés',
  dismissLabel: 'Ignorer les titres suggérés',

  screenTitle: 'Titres suggérés',
  stillReadingMessage:
    'D’autres documents sont en cours de lecture. Leurs titres apparaîtront ici.',
  formatEditLabel: (title) => `Modifier « ${title} »`,
  editTitle: 'Modifier le titre',
  discardTitleMessage: 'Le titre saisi n’a pas été enregistré.',
  discardEditsMessage: 'Les titres modifiés n’ont pas été appliqués.',
  formatUseTitles: (count) =>
    formatPlural(count, { one: 'Utiliser # titre', other: 'Utiliser # titres' }),
  keepTitles: 'Garder les titres actuels',
  emptyTitle: 'Aucun titre suggéré',
  emptyMessage:
    'Quand vous enregistrez un document sans le nommer, un titre est suggéré d’après sa page.',

  formatRenamed: (count) =>
    formatPlural(count, { one: '# document renommé', other: '# documents renommés' }),
  formatDismissed: (count) =>
    formatPlural(count, { one: 'Suggestion ignorée', other: 'Suggestions ignorées' }),
};
