import { formatPlural } from './plural';
import type { Dictionary } from '../dictionary';

export const trashStrings: Dictionary['trashStrings'] = {
  title: 'Supprimés récemment',
  formatRetention: (dayCount) =>
    `Les documents restent ici ${dayCount} jours, puis sont définitivement effacés.`,
  formatDaysLeft: (dayCount) =>
    formatPlural(dayCount, { one: '# jour restant', other: '# jours restants' }),
  emptyTitle: 'Aucune suppression récente',
  formatEmptyMessage: (dayCount) =>
    `Un document supprimé reste ici ${dayCount} jours, au cas où vous voudriez le récupérer.`,

  restore: 'Restaurer',
  restoreAll: 'Tout restaurer',
  formatRestoreLabel: (title) => `Restaurer ${title}`,
  formatActionsLabel: (title) => `Autres actions pour ${title}`,
  formatRestored: (count) =>
    formatPlural(count, { one: 'Document restauré', other: '# documents restaurés' }),

  formatDeleteMessage: (count, dayCount) =>
    formatPlural(count, {
      one: `Il sera conservé ${dayCount} jours dans « Supprimés récemment ». Sa suppression définitive est irréversible.`,
      other: `Ils seront conservés ${dayCount} jours dans « Supprimés récemment ». Leur suppression définitive est irréversible.`,
    }),
  deletePermanently: 'Supprimer définitivement',
  formatPermanentTitle: (title) => `Supprimer définitivement « ${title} » ?`,
  permanentMessage:
    'Ses pages, son texte et ses codes seront effacés de ce téléphone. Cette action est irréversible.',
  formatDeletedPermanently: (count) =>
    formatPlural(count, {
      one: 'Document supprimé définitivement',
      other: '# documents supprimés définitivement',
    }),

  emptyTrash: 'Vider',
  emptyTrashLabel: 'Vider « Supprimés récemment »',
  emptyTrashTitle: 'Vider « Supprimés récemment » ?',
  formatEmptyTrashMessage: (count) =>
    formatPlural(count, {
      one: '# document sera effacé de ce téléphone. Cette action est irréversible.',
      other: '# documents seront effacés de ce téléphone. Cette action est irréversible.',
    }),
};
