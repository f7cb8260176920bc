import { formatPlural } from './plural';

export const trashStrings = {
  title: 'Recently Deleted',
  formatRetention: (dayCount: number) =>
    `Documents stay here for ${dayCount} days, then are erased for good.`,
  formatDaysLeft: (dayCount: number) =>
    formatPlural(dayCount, { one: '# day left', other: '# days left' }),
  emptyTitle: 'Nothing deleted lately',
  formatEmptyMessage: (dayCount: number) =>
    `A document that you delete stays here for ${dayCount} days, in case you want it back.`,

  restore: 'Restore',
  restoreAll: 'Restore all',
  formatRestoreLabel: (title: string) => `Restore ${title}`,
  formatActionsLabel: (title: string) => `More actions for ${title}`,
  formatRestored: (count: number) =>
    formatPlural(count, { one: 'Document restored', other: '# documents restored' }),

  formatDeleteMessage: (count: number, dayCount: number) =>
    formatPlural(count, {
      one: `It stays in Recently Deleted for ${dayCount} days. Deleting it permanently can’t be undone.`,
      other: `They stay in Recently Deleted for ${dayCount} days. Deleting them permanently can’t be undone.`,
    }),
  deletePermanently: 'Delete permanently',
  formatPermanentTitle: (title: string) => `Delete “${title}” permanently?`,
  permanentMessage:
    'Its pages, text and codes will be erased from this phone. This can’t be undone.',
  formatDeletedPermanently: (count: number) =>
    formatPlural(count, {
      one: 'Document deleted permanently',
      other: '# documents deleted permanently',
    }),

  emptyTrash: 'Empty',
  emptyTrashLabel: 'Empty Recently Deleted',
  emptyTrashTitle: 'Empty Recently Deleted?',
  formatEmptyTrashMessage: (count: number) =>
    formatPlural(count, {
      one: '# document will be erased from this phone. This can’t be undone.',
      other: '# documents will be erased from this phone. This can’t be undone.',
    }),
};
