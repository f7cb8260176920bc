import { formatPlural } from './plural';
import type { Dictionary } from '../dictionary';

export const trashStrings: Dictionary['trashStrings'] = {
  title: 'Zuletzt gelöscht',
  formatRetention: (dayCount) =>
    `Dokumente bleiben ${dayCount} Tage hier und werden dann endgültig gelöscht.`,
  formatDaysLeft: (dayCount) => formatPlural(dayCount, { one: 'Noch # Tag', other: 'Noch # Tage' }),
  emptyTitle: 'Zuletzt nichts gelöscht',
  formatEmptyMessage: (dayCount) =>
    `Ein gelöschtes Dokument bleibt ${dayCount} Tage hier, falls du es zurückhaben möchtest.`,

  restore: 'Zurückholen',
  restoreAll: 'Alle zurückholen',
  formatRestoreLabel: (title) => `${title} zurückholen`,
  formatActionsLabel: (title) => `Weitere Aktionen für ${title}`,
  formatRestored: (count) =>
    formatPlural(count, { one: 'Dokument zurückgeholt', other: '# Dokumente zurückgeholt' }),

  formatDeleteMessage: (count, dayCount) =>
    formatPlural(count, {
      one: `Es bleibt ${dayCount} Tage in „Zuletzt gelöscht“. Endgültiges Löschen lässt sich nicht widerrufen.`,
      other: `Sie bleiben ${dayCount} Tage in „Zuletzt gelöscht“. Endgültiges Löschen lässt sich nicht widerrufen.`,
    }),
  deletePermanently: 'Endgültig löschen',
  formatPermanentTitle: (title) => `„${title}“ endgültig löschen?`,
  permanentMessage:
    'Seine Seiten, Texte und Codes werden von diesem Smartphone gelöscht. Das lässt sich nicht widerrufen.',
  formatDeletedPermanently: (count) =>
    formatPlural(count, {
      one: 'Dokument endgültig gelöscht',
      other: '# Dokumente endgültig gelöscht',
    }),

  emptyTrash: 'Leeren',
  emptyTrashLabel: '„Zuletzt gelöscht“ leeren',
  emptyTrashTitle: '„Zuletzt gelöscht“ leeren?',
  formatEmptyTrashMessage: (count) =>
    formatPlural(count, {
      one: '# Dokument wird von diesem Smartphone gelöscht. Das lässt sich nicht widerrufen.',
      other: '# Dokumente werden von diesem Smartphone gelöscht. Das lässt sich nicht widerrufen.',
    }),
};
