import { formatCount } from '../format';

export const titleStrings = {
  formatBanner: (count: number) => formatCount(count, 'suggested title', 'suggested titles'),
  stillReading: 'Still reading more…',
  review: 'Review',
  reviewLabel: 'Review suggested titles',
  dismissLabel: 'Dismiss suggested titles',

  screenTitle: 'Suggested titles',
  stillReadingMessage: 'More documents are still being read. Their titles will appear here.',
  formatEditLabel: (title: string) => `Edit “${title}”`,
  editTitle: 'Edit title',
  discardTitleMessage: 'The title that you typed hasn’t been saved.',
  discardEditsMessage: 'The titles that you edited haven’t been used.',
  formatUseTitles: (count: number) => `Use ${formatCount(count, 'title', 'titles')}`,
  keepTitles: 'Keep the current titles',
  emptyTitle: 'No suggested titles',
  emptyMessage: 'When you save a document without naming it, a title is suggested from its page.',

  formatRenamed: (count: number) => formatCount(count, 'document renamed', 'documents renamed'),
  formatDismissed: (count: number) =>
    count === 1 ? 'Suggestion dismissed' : 'Suggestions dismissed',
} as const;
