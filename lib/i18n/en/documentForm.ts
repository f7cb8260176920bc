import { formatNumber } from '../format';

export const documentFormStrings = {
  title: 'Title',
  titleRequired: 'Enter a title. It can’t be only spaces.',
  formatUseTitle: (title: string) => `Use “${title}”`,
  category: 'Category',
  notesPlaceholder: 'Anything worth remembering',
  favorite: 'Favorite',
  formatCounter: (count: number, maxCount: number) =>
    `${formatNumber(count)} / ${formatNumber(maxCount)}`,
  formatTooLong: (maxCount: number) => `Use ${formatNumber(maxCount)} characters or fewer.`,
};
