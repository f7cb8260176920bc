import { commonStrings } from './common';
import { formatNumber } from '../format';

const { formatPageCount, formatDocumentCount } = commonStrings;

export const splitMergeStrings = {
  discardMessage: 'What you entered here will be lost.',

  split: 'Move to a new document',
  formatSplitTitle: (count: number) => `Move ${formatPageCount(count)} to a new document`,
  splitMessage: 'This also saves your other changes to these pages.',
  splitWatchMessage: 'Moved pages leave your watch until you send the new document.',
  formatSplitSubmit: (count: number) => `Move ${formatPageCount(count)}`,
  formatSplitDone: (count: number) => `${formatPageCount(count)} moved to a new document`,
  open: 'Open',

  merge: 'Merge',
  formatMergeTitle: (count: number) => `Merge ${formatDocumentCount(count)}`,
  formatPageRange: (firstNumber: number, count: number) =>
    count === 1 ? `Page ${firstNumber}` : `Pages ${firstNumber} to ${firstNumber + count - 1}`,
  formatMoveUp: (title: string) => `Move ${title} up`,
  formatMoveDown: (title: string) => `Move ${title} down`,
  formatMovedTo: (position: number, count: number) => `Moved to ${position} of ${count}`,
  mergeMessage: 'The separate documents go to Recently Deleted.',
  mergeOriginalsMessage: 'The separate documents and their imported files go to Recently Deleted.',
  mergeWatchMessage: 'Their pages leave your watch until you send the new document.',
  formatMergeSubmit: (count: number) => `Merge ${formatPageCount(count)}`,
  formatMergeDone: (count: number) => `${formatDocumentCount(count)} merged`,
  mergeUndone: 'Merge undone',
  formatMergeLimit: (maxDocumentCount: number, maxPageCount: number) =>
    `You can merge up to ${maxDocumentCount} documents, with ${formatNumber(maxPageCount)} pages in all.`,
  formatUnsavedEdits: (title: string) =>
    `“${title}” has unsaved page changes. Save or discard them first.`,
} as const;
