import { formatPlural } from './plural';
import { formatNumber } from '../format';

export const categoryStrings = {
  add: 'Add category',
  newCategory: 'New category',
  newCategoryChip: 'New category…',
  rename: 'Rename category',
  formatRenameLabel: (name: string) => `Rename ${name}`,
  formatDeleteLabel: (name: string) => `Delete ${name}`,
  name: 'Name',
  namePlaceholder: 'Receipts, Travel…',
  nameRequired: 'Enter a name. It can’t be only spaces.',
  formatNameTaken: (name: string) => `“${name}” is already there. Choose another name.`,
  discardNameMessage: 'The name that you typed hasn’t been saved.',
  formatDeleteTitle: (name: string) => `Delete “${name}”?`,
  formatDeleteMessage(documentCount: number): string {
    if (documentCount === 0) return 'It has no documents.';
    return formatPlural(documentCount, {
      one: 'Its # document moves to Uncategorized.',
      other: 'Its # documents move to Uncategorized.',
    });
  },
  added: 'Category added',
  deleted: 'Category deleted',
  emptyTitle: 'No categories yet',
  emptyMessage: 'Group your documents, say as Receipts or Travel, then filter the Library by them.',
  formatShowAll: (count: number) => `All ${formatNumber(count)} categories…`,
  choose: 'Choose a category',
  find: 'Find a category',
  noMatches: 'No category has that name.',
};
