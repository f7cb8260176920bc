import type { CalendarDate } from '@/lib/foundation/values/calendarDate';

import { commonStrings } from './common';
import { formatPlural } from './plural';
import { formatNumber, truncateNumberList } from '../format';

export const backupStrings = {
  title: 'Backup and restore',
  summaryTitle: 'A copy of your own',
  summaryMessage: 'One ZIP file that opens on any computer, and restores on iPhone or Android.',
  emptyTitle: 'Bring your documents back',
  emptyMessage: 'Choose a Wristfolio backup from an iPhone or an Android phone. It’s a ZIP file.',
  contentsSection: 'What a backup holds',
  pages: 'Pages, text and codes',
  pagesDescription: 'At full resolution, with titles, notes and categories',
  originals: 'Untouched originals',
  originalsDescription:
    'An imported original still holds the pages you removed, the areas you cropped away and where a photo was taken',
  noPassword: 'No password',
  noPasswordDescription: 'Anyone with the file can read it, so keep it somewhere safe',
  mergeNote:
    'Restoring never deletes anything. If a document differs from the backup, you choose what to keep. Recently Deleted, watch items and settings aren’t part of a backup.',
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
  formatShowMore: (count: number) => `Show ${formatNumber(count)} more`,

  stopExport: {
    title: 'Stop the export?',
    message: 'No backup will be created.',
    confirmLabel: 'Stop exporting',
    cancelLabel: 'Keep exporting',
  },
  stopRestore: {
    title: 'Stop the restore?',
    message: 'No documents will be added to your library.',
    confirmLabel: 'Stop restoring',
    cancelLabel: 'Keep restoring',
  },

  formatConflictTitle: (count: number) =>
    formatPlural(count, { one: '# document differs', other: '# documents differ' }),
  conflictMessage: 'The backup’s version isn’t the same as yours.',
  differences: {
    pages: 'Different pages',
    title: 'Different title',
    notes: 'Different notes',
    details: 'Different date, amount or expiry',
    codes: 'Different typed codes',
  },
  isOnWatch: 'On your watch',
  hasDraft: 'Unsaved page edits',
  resolutions: {
    keepBoth: { label: 'Keep both', description: 'Adds the backup’s version next to yours' },
    keepMine: { label: 'Keep mine', description: 'Leaves out the backup’s version' },
    useBackup: { label: 'Use the backup’s', description: 'Moves yours to Recently Deleted' },
  },
  useBackupOnWatch: 'Moves yours to Recently Deleted, and takes it off your watch',
  continue: 'Continue',
  formatCopyTitle: (title: string) => `${title} (from backup)`,

  formatFileName: (date: CalendarDate) => `Wristfolio backup ${date}`,
  textFile: {
    formatDate: (date: CalendarDate) => `Date: ${date}`,
    formatAmount: (amount: string) => `Amount: ${amount}`,
    formatExpiry: (date: CalendarDate) => `Expires: ${date}`,
    formatCategory: (name: string) => `Category: ${name}`,
    formatNotes: (notes: string) => `Notes: ${notes}`,
    formatCode: (format: string, value: string) => `Code (${format}): ${value}`,
  },

  exportedTitle: 'Backup created',
  exportedPartlyTitle: 'Backup created, with parts missing',
  formatExportedMessage: (count: number) =>
    formatPlural(count, {
      one: 'It holds # document. If you didn’t save or send it just now, export again.',
      other: 'It holds # documents. If you didn’t save or send it just now, export again.',
    }),
  exportFailedTitle: 'The backup couldn’t be created',

  restoredTitle: 'Backup restored',
  restoredPartlyTitle: 'Backup partly restored',
  nothingRestoredTitle: 'No documents were added',
  emptyBackupMessage: 'The backup holds no documents.',
  formatOutcome: {
    added: (count: number) =>
      formatPlural(count, { one: '# document added.', other: '# documents added.' }),
    undeleted: (count: number) =>
      formatPlural(count, {
        one: '# document brought back from Recently Deleted.',
        other: '# documents brought back from Recently Deleted.',
      }),
    keepBoth: (count: number) =>
      formatPlural(count, {
        one: 'Kept both versions of # document.',
        other: 'Kept both versions of # documents.',
      }),
    useBackup: (count: number) =>
      formatPlural(count, {
        one: 'Used the backup’s version of # document, and moved yours to Recently Deleted.',
        other: 'Used the backup’s version of # documents, and moved yours to Recently Deleted.',
      }),
    keepMine: (count: number) =>
      formatPlural(count, {
        one: 'Kept your version of # document.',
        other: 'Kept your version of # documents.',
      }),
    identical: (count: number) =>
      formatPlural(count, {
        one: '# document was already in your library.',
        other: '# documents were already in your library.',
      }),
  },
  formatRepairedFiles: (count: number) =>
    formatPlural(count, {
      one: '# missing or damaged file repaired.',
      other: '# missing or damaged files repaired.',
    }),

  omissionsSection: 'Skipped: missing or damaged',
  omissions: {
    categories: 'Categories',
    categoriesDescription: 'The list of categories',
    formatUnidentified: commonStrings.formatDocumentCount,
    unidentifiedDescription: 'Not even the title could be read',
    document: 'The whole document',
    original: 'The imported original',
    formatImages(pageNumbers: readonly number[]): string {
      const { list, remainingCount } = truncateNumberList(pageNumbers);
      if (remainingCount > 0) {
        return `The pictures of pages ${list} and ${formatNumber(remainingCount)} more`;
      }
      return formatPlural(pageNumbers.length, {
        one: `The picture of page ${list}`,
        other: `The pictures of pages ${list}`,
      });
    },
    formatText(pageNumbers: readonly number[]): string {
      const { list, remainingCount } = truncateNumberList(pageNumbers);
      if (remainingCount > 0) {
        return `The text and codes of pages ${list} and ${formatNumber(remainingCount)} more. A restored page is read again.`;
      }
      return formatPlural(pageNumbers.length, {
        one: `The text and codes of page ${list}. A restored page is read again.`,
        other: `The text and codes of pages ${list}. A restored page is read again.`,
      });
    },
  },

  restoreFailedTitle: 'This backup can’t be restored',
  restoreInterruptedTitle: 'The restore didn’t finish',
  restoreInterruptedMessage: 'No documents were added or removed. Please try again.',
  unchanged: 'Your library is unchanged.',
  failures: {
    foreign: 'The file isn’t a Wristfolio backup.',
    truncated: 'The file is incomplete. Download or copy it again.',
    damaged: 'The file is damaged.',
    newerVersion: 'It was made by a newer version of Wristfolio. Update the app first.',
    passwordProtected:
      'The ZIP file is password-protected. Unpack it, then zip it again without a password.',
    severalBackups: 'The ZIP file holds several backups. Unpack it, then zip each on its own.',
    unsafePath: 'It holds a file that points outside the backup.',
    unsupportedCompression:
      'It was zipped in a way that Wristfolio can’t read. Zip it again with Deflate compression.',
    tooLarge: 'It holds more than a Wristfolio backup can.',
  },
};
