import { formatPlural } from './plural';

export const titleStrings = {
  formatBanner: (count: number) =>
    formatPlural(count, { one: '# suggested title', other: '# suggested titles' }),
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
  formatUseTitles: (count: number) =>
    formatPlural(count, { one: 'Use # title', other: 'Use # titles' }),
  keepTitles: 'Keep the current titles',
  emptyTitle: 'No suggested titles',
  emptyMessage: 'When you save a document without naming it, a title is suggested from its page.',

  formatRenamed: (count: number) =>
    formatPlural(count, { one: '# document renamed', other: '# documents renamed' }),
  formatDismissed: (count: number) =>
    formatPlural(count, { one: 'Suggestion dismissed', other: 'Suggestions dismissed' }),
};
