import { formatCount, formatNumber } from '../format';

const MAX_LISTED_PAGE_COUNT = 10;

function formatDocuments(count: number): string {
  return formatCount(count, 'document', 'documents');
}

function formatPages(pageNumbers: readonly number[]): string {
  const list = pageNumbers.slice(0, MAX_LISTED_PAGE_COUNT).join(', ');
  const remainingCount = pageNumbers.length - MAX_LISTED_PAGE_COUNT;
  if (remainingCount > 0) return `pages ${list} and ${formatNumber(remainingCount)} more`;
  return pageNumbers.length === 1 ? `page ${list}` : `pages ${list}`;
}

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
  formatPercent: (fraction: number) => `${formatNumber(Math.round(fraction * 100))}%`,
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
    formatCount(count, 'document differs', 'documents differ'),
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

  exportedTitle: 'Backup created',
  exportedPartlyTitle: 'Backup created, with parts missing',
  formatExportedMessage: (count: number) =>
    `It holds ${formatDocuments(count)}. If you didn’t save or send it just now, export again.`,
  exportFailedTitle: 'The backup couldn’t be created',

  restoredTitle: 'Backup restored',
  restoredPartlyTitle: 'Backup partly restored',
  nothingRestoredTitle: 'No documents were added',
  emptyBackupMessage: 'The backup holds no documents.',
  formatOutcome: {
    added: (count: number) => `${formatDocuments(count)} added.`,
    undeleted: (count: number) => `${formatDocuments(count)} brought back from Recently Deleted.`,
    keepBoth: (count: number) => `Kept both versions of ${formatDocuments(count)}.`,
    useBackup: (count: number) =>
      `Used the backup’s version of ${formatDocuments(count)}, and moved yours to Recently Deleted.`,
    keepMine: (count: number) => `Kept your version of ${formatDocuments(count)}.`,
    identical: (count: number) =>
      `${formatCount(count, 'document was', 'documents were')} already in your library.`,
  },
  formatRepairedFiles: (count: number) =>
    `${formatCount(count, 'missing or damaged file', 'missing or damaged files')} repaired.`,

  omissionsSection: 'Skipped: missing or damaged',
  omissions: {
    categories: 'Categories',
    categoriesDescription: 'The list of categories',
    formatUnidentified: formatDocuments,
    unidentifiedDescription: 'Not even the title could be read',
    document: 'The whole document',
    original: 'The imported original',
    formatImages: (pageNumbers: readonly number[]) =>
      `The ${pageNumbers.length === 1 ? 'picture' : 'pictures'} of ${formatPages(pageNumbers)}`,
    formatText: (pageNumbers: readonly number[]) =>
      `The text and codes of ${formatPages(pageNumbers)}. A restored page is read again.`,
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
} as const;
