import { formatCount, formatNumber } from './format';

export const backupStrings = {
  title: 'Backup and restore',
  summaryTitle: 'A copy of your own',
  summaryMessage: 'One ZIP file that opens on any computer, and restores on iPhone or Android.',
  contentsSection: 'What a backup holds',
  pages: 'Pages and originals',
  pagesDescription: 'At full resolution',
  text: 'Text and codes',
  textDescription: 'With titles, notes and categories',
  noPassword: 'No password',
  noPasswordDescription: 'Anyone with the file can read it, so keep it somewhere safe',
  mergeNote:
    'Restoring adds to your library and never replaces a newer document. Watch items and settings aren’t part of a backup.',
  export: 'Export backup',
  restore: 'Restore from backup',
  exporting: 'Exporting',
  restoring: 'Restoring',
  steps: {
    packing: 'Packing your documents',
    checking: 'Checking the backup',
    copying: 'Copying pages',
    merging: 'Adding to your library',
  },
  percent: (fraction: number) => `${formatNumber(Math.round(fraction * 100))}%`,
  exportedTitle: 'Backup created',
  exportedMessage: 'If you didn’t save or send it just now, export again.',
  exportFailedTitle: 'The backup couldn’t be created',
  restoredTitle: 'Backup restored',
  restoredMessage: ({ added, updated, kept }: { added: number; updated: number; kept: number }) =>
    [
      `${formatCount(added, 'document', 'documents')} added`,
      updated > 0 && `${formatNumber(updated)} updated`,
      kept > 0 && `${formatNumber(kept)} already up to date`,
    ]
      .filter(Boolean)
      .join(', ') + '.',
  restoreFailedTitle: 'This backup can’t be restored',
  unchanged: 'Your library is unchanged.',
  refusals: {
    foreign: 'The file isn’t a Wristfolio backup.',
    truncated: 'The file is incomplete. Download or copy it again.',
    damaged: 'The file is damaged.',
    newerVersion: 'It was made by a newer version of Wristfolio. Update the app first.',
    unsafePath: 'It holds a file that points outside the backup.',
    tooLarge: 'It holds more than a Wristfolio backup can.',
  },
} as const;
