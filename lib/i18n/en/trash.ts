import { commonStrings } from './common';
import { formatCount } from '../format';

export const trashStrings = {
  title: 'Recently Deleted',
  formatRetention: (dayCount: number) =>
    `Documents stay here for ${dayCount} days, then are erased for good.`,
  formatDaysLeft: (dayCount: number) => `${formatCount(dayCount, 'day', 'days')} left`,
  emptyTitle: 'Nothing deleted lately',
  formatEmptyMessage: (dayCount: number) =>
    `A document that you delete stays here for ${dayCount} days, in case you want it back.`,

  restore: 'Restore',
  restoreAll: 'Restore all',
  formatRestoreLabel: (title: string) => `Restore ${title}`,
  formatActionsLabel: (title: string) => `More actions for ${title}`,
  formatRestored: (count: number) =>
    count === 1 ? 'Document restored' : `${commonStrings.formatDocumentCount(count)} restored`,

  formatDeleteMessage: (count: number, dayCount: number) =>
    count === 1
      ? `It stays in Recently Deleted for ${dayCount} days. Deleting it permanently can’t be undone.`
      : `They stay in Recently Deleted for ${dayCount} days. Deleting them permanently can’t be undone.`,
  deletePermanently: 'Delete permanently',
  formatPermanentTitle: (title: string) => `Delete “${title}” permanently?`,
  permanentMessage:
    'Its pages, text and codes will be erased from this phone. This can’t be undone.',
  formatDeletedPermanently: (count: number) =>
    count === 1
      ? 'Document deleted permanently'
      : `${commonStrings.formatDocumentCount(count)} deleted permanently`,

  emptyTrash: 'Empty',
  emptyTrashLabel: 'Empty Recently Deleted',
  emptyTrashTitle: 'Empty Recently Deleted?',
  formatEmptyTrashMessage: (count: number) =>
    `${commonStrings.formatDocumentCount(count)} will be erased from this phone. This can’t be undone.`,
} as const;
