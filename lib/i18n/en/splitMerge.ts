import { formatPlural } from './plural';
import { formatNumber } from '../format';

export const splitMergeStrings = {
  discardMessage: 'What you entered here will be lost.',

  split: 'Move to a new document',
  formatSplitTitle: (count: number) =>
    formatPlural(count, {
      one: 'Move # page to a new document',
      other: 'Move # pages to a new document',
    }),
  splitMessage: 'This also saves your other changes to these pages.',
  splitWatchMessage: 'Moved pages leave your watch until you send the new document.',
  formatSplitSubmit: (count: number) =>
    formatPlural(count, { one: 'Move # page', other: 'Move # pages' }),
  formatSplitDone: (count: number) =>
    formatPlural(count, {
      one: '# page moved to a new document',
      other: '# pages moved to a new document',
    }),
  open: 'Open',

  merge: 'Merge',
  formatMergeTitle: (count: number) =>
    formatPlural(count, { one: 'Merge # document', other: 'Merge # documents' }),
  formatPageRange: (firstNumber: number, count: number) =>
    count === 1 ? `Page ${firstNumber}` : `Pages ${firstNumber} to ${firstNumber + count - 1}`,
  formatMoveUp: (title: string) => `Move ${title} up`,
  formatMoveDown: (title: string) => `Move ${title} down`,
  formatMovedTo: (position: number, count: number) => `Moved to ${position} of ${count}`,
  mergeMessage: 'The separate documents go to Recently Deleted.',
  mergeOriginalsMessage: 'The separate documents and their imported files go to Recently Deleted.',
  mergeWatchMessage: 'Their pages leave your watch until you send the new document.',
  formatMergeSubmit: (count: number) =>
    formatPlural(count, { one: 'Merge # page', other: 'Merge # pages' }),
  formatMergeDone: (count: number) =>
    formatPlural(count, { one: '# document merged', other: '# documents merged' }),
  mergeUndone: 'Merge undone',
  formatMergeLimit: (maxDocumentCount: number, maxPageCount: number) =>
    `You can merge up to ${maxDocumentCount} documents, with ${formatNumber(maxPageCount)} pages in all.`,
  formatUnsavedEdits: (title: string) =>
    `“${title}” has unsaved page changes. Save or discard them first.`,
};
