import { formatDateTime } from '../format';

export const addCodeStrings = {
  title: 'Add a code',
  importDescription: 'Type the number of a card or ticket',
  valueLabel: 'Number or text',
  valuePlaceholder: 'As printed under the code',
  emptyPicture: 'The code appears here as you type',
  valueRequired: 'Enter the number or text of the code.',
  valueTooLong: 'This is too long for any code.',
  duplicate: 'This document already has this code.',
  keepSeparators: 'Keep spaces and dashes',
  keepSeparatorsDescription: 'Most cards leave them out of the code',
  formatLabel: 'Format',
  formatHint: 'Choose the one that looks like your card',
  formatFailedCheck: (formatName: string) =>
    `The last digit doesn’t fit ${formatName}. If that is your card’s format, check for a typo.`,
  formatDefaultTitle: (time: number) => `Code ${formatDateTime(time)}`,
  discardMessage: 'The code that you typed isn’t saved.',
  added: 'Code added',
  remove: 'Remove',
  removeLabel: 'Remove this code',
  removeTitle: 'Remove this code?',
  removeMessages: {
    code: 'You typed this code. The document’s pages stay as they are.',
    page: 'The page that shows it is removed too.',
    document: 'It is all that this document holds, so the document moves to Recently Deleted.',
  },
  removed: 'Code removed',
};
