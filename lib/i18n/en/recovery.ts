import { formatPlural } from './plural';

export const recoveryStrings = {
  screenTitle: 'Recover your library',
  damagedTitle: 'Your library is damaged',
  damagedMessage:
    'Part of the file that lists your documents can’t be read. Your pages are stored separately, and none was deleted.',
  recover: 'Recover my pages',
  recoverDescription: 'Keeps what can be read, and offers the other pages to save again',
  restore: 'Restore a backup',
  restoreDescription: 'Recovers first, then opens Restore',
  footnote: 'Recovering keeps the old file. Documents on your watch have to be sent again.',
  recovering: 'Recovering your library…',
  open: 'Recover',
  formatOutcome(documentCount: number): string {
    if (documentCount === 0) return 'No document could be read. Your pages were kept.';
    return formatPlural(documentCount, {
      one: '# document recovered',
      other: '# documents recovered',
    });
  },
};
