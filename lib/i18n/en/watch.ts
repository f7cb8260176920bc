import { commonStrings } from './common';
import { formatPlural } from './plural';
import { formatNumber } from '../format';

export const watchStrings = {
  status: { pending: 'Pending', sent: 'Sent', failed: 'Failed', empty: 'Empty' },
  badge: { pending: 'Pending', sent: 'On watch', failed: 'Failed', empty: 'Empty' },
  formatStatusLabel: (status: string, detail: string) => `Watch status: ${status}. ${detail}`,
  notices: {
    awaitingCodes: 'Waiting for its codes to be found.',
    empty: 'This item is now empty. Choose what to send instead.',
    codesDeleted: 'It has no code now. The one you sent is no longer in the document.',
  },
  outdatedCopy: 'Your watch won’t keep the earlier copy, which has content that you removed.',
  syncErrors: {
    timeout: 'The watch didn’t answer. Open Wristfolio on your watch.',
    transferFailed: 'The transfer was interrupted.',
    storageFull: 'The watch is out of storage. Remove an item or free up space on it.',
    writeFailed: 'The watch couldn’t save it.',
    malformed: 'It arrived damaged.',
    unsupportedVersion: 'Update Wristfolio on your watch.',
    tooLarge: 'Remove pages or choose Compact',
    itemOverBudget: 'Remove pages or choose Compact',
    totalOverBudget: 'Remove another item from your watch to make room',
    phoneStorageFull: 'Not enough storage on your phone to prepare it.',
    payloadFailed: 'A page couldn’t be prepared. Try again, or leave the page out.',
  },
  contents: {
    formatClipCount: (count: number) => formatPlural(count, { one: '# clip', other: '# clips' }),
    text: 'text',
    notes: 'notes',
    formatCodeCount: (count: number) => formatPlural(count, { one: '# code', other: '# codes' }),
    titleOnly: 'Title only',
  },
  formatUsage: (byteCount: number, maxByteCount: number) =>
    `${commonStrings.formatByteCount(byteCount)} of ${commonStrings.formatByteCount(maxByteCount)}`,

  pairAdvice: 'Send saves your selection for later. It goes to your Apple Watch once you pair one.',
  appleWatchOnly: 'The watch app is for Apple Watch with an iPhone.',
  installAdvice:
    'Install Wristfolio from the Watch app on your iPhone. What you send waits until then.',

  previewTitle: 'How it will look',
  previewMessages: {
    clip: 'Clips come first. Works without your phone.',
    code: 'Opens on the code. Works without your phone.',
    denseCode: 'This code is too dense to scan reliably from a watch.',
    page: 'Fits the width and scrolls. Works without your phone.',
    text: 'Opens on the text. Works without your phone.',
    empty: 'Tick what you want on your wrist, or add a clip.',
  },
  formatNextDate: (date: string) => `Moves to the top of your watch in the week before ${date}.`,
  formatCodesHeader: (selectedCount: number, codeCount: number) =>
    `Codes · ${formatNumber(selectedCount)} of ${formatNumber(codeCount)}`,
  formatMoreCodes: (count: number) => `${formatNumber(count)} more`,
  pin: 'Pin to the top',
  pinned: 'Pinned',
  unpin: 'Unpin',
  formatPagesHeader: (selectedCount: number, pageCount: number) =>
    `Pages · ${formatNumber(selectedCount)} of ${formatNumber(pageCount)}`,
  selectAllCodes: 'Select all codes',
  selectNoCodes: 'Select none of the codes',
  range: 'Range',
  rangeTitle: 'Page range',
  rangeFirst: 'From page',
  rangeLast: 'To page',
  rangeSelect: 'Select these pages',
  rangeAdd: 'Add to selection',
  rangeReversed: 'Can’t be before the first page.',
  formatPageOutOfRange: (pageCount: number) => `Enter a page from 1 to ${formatNumber(pageCount)}.`,
  imageQuality: 'Image quality',
  extractedText: 'Extracted text',
  textScopes: { wholeDocument: 'Whole document', selectedPages: 'Ticked pages only' },
  formatTextDescription: (scope: string, detail: string) => `${scope} · ${detail}`,
  followsAddedPages: 'Pages and codes you add later are sent too.',
  textRecognizing: 'Recognizing… The watch gets it when it’s ready.',
  textFailed: 'The text couldn’t be recognized',
  formatTextLength: (count: number) =>
    formatPlural(count, { one: '# character', other: '# characters' }),
  formatTextCut: (maxCount: number, count: number) =>
    `Cut to ${formatNumber(maxCount)} of ${formatNumber(count)} characters`,
  formatCodeName: (formatName: string, pageNumber: number) => `${formatName} · Page ${pageNumber}`,
  codeTooDense: 'Too dense for the watch',
  codeTooDenseAdvice: 'It may not scan from your wrist. Keep your phone at hand.',
  formatSendPageInstead: (pageNumber: number) => `Send page ${pageNumber} instead`,
  formatCodeNotRedrawable: (formatName: string) =>
    `Its ${formatName} code can’t be redrawn on the watch.`,
  codes: 'Codes',
  lookingForCodes: 'Looking for codes',
  formatFindingProgress: (finishedCount: number, pageCount: number) =>
    formatPlural(pageCount, {
      one: `${formatNumber(finishedCount)} of # page checked`,
      other: `${formatNumber(finishedCount)} of # pages checked`,
    }),
  codeScanFailed: 'Some pages couldn’t be checked for codes',
  sizeMeter: 'Size on the watch',
  formatFreeSpace: (byteCount: number) =>
    `${commonStrings.formatByteCount(byteCount)} free for the watch`,
  formatOtherItemsUsage: (byteCount: number, maxByteCount: number) =>
    `Your other watch items use ${commonStrings.formatByteCount(byteCount)} of ${commonStrings.formatByteCount(maxByteCount)}.`,
  send: 'Send',
  sendWithoutWaiting: 'Send without waiting',
  sending: 'Sending to your watch',
  sendingAfterCodes: 'It goes to your watch once its codes are found',
  savedForLater: 'Selection saved for later',
  toolbarAction: 'Watch',
  formatSendingCount: (count: number) =>
    formatPlural(count, {
      one: 'Sending # document to your watch',
      other: 'Sending # documents to your watch',
    }),
  formatTooManyDocuments: (maxCount: number) =>
    `Select up to ${formatNumber(maxCount)} documents to send to your watch`,
  formatAddedCount: (addedCount: number, documentCount: number) =>
    `${formatNumber(addedCount)} of ${formatNumber(documentCount)} added to Watch Items`,
  sendOutcomes: {
    totalOverBudget: 'Not sent. Remove another item from your watch to make room.',
    itemOverBudget: 'Not sent. It’s too large, so choose what to send.',
    needsSelection: 'Not sent. It’s long, so choose its pages or a clip.',
    stillScanning: 'Not sent. It’s long and still being read. Try again soon, or choose its pages.',
    awaitingCodes: 'Still being read. It goes once its codes are found.',
    hasItem: 'Already in Watch Items. What you chose for it is kept.',
  },
  removeFromWatch: 'Remove from Watch',
  removing: 'Removing from your watch',
  removedUnsent: 'Removed from Watch Items',
  formatWaitingRemovals: (count: number) =>
    formatPlural(count, { one: '# removal is waiting', other: '# removals are waiting' }),
  removalAdvice: 'Your watch may still show what you removed. Open Wristfolio on it to finish.',
  removalAdviceWithoutWatch: 'This finishes when Wristfolio on your watch next connects.',

  linkTitles: {
    unknown: 'Apple Watch',
    notPaired: 'No paired watch',
    appNotInstalled: 'Watch app not installed',
    paired: 'Watch paired',
    reachable: 'Watch connected',
  },
  linkAdvice: {
    notPaired: 'Your items go to your Apple Watch once you pair one.',
    appNotInstalled: 'Install Wristfolio from the Watch app on your iPhone.',
  },
  pendingAdvice: 'Open Wristfolio on your watch to speed up pending items.',
  formatUsed: (byteCount: number, maxByteCount: number) =>
    `${commonStrings.formatByteCount(byteCount)} of ${commonStrings.formatByteCount(maxByteCount)} used`,
  formatItemCount: (count: number) => formatPlural(count, { one: '# item', other: '# items' }),
  formatStatusCounts: (sentCount: number, pendingCount: number, failedCount: number) =>
    `${sentCount} sent, ${pendingCount} pending, ${failedCount} failed`,
  emptyTitle: 'Nothing on your watch yet',
  emptyTitleWhileRemoving: 'No watch items',
  emptyMessage:
    'Open a document and choose Sync to Watch to put its pages, text or codes on your wrist.',
  emptyMessageOnAndroid:
    'To use a watch, back up your library in Settings and restore it on an iPhone.',
  openLibrary: 'Go to Library',
  remove: 'Remove',
  change: 'Change',
  changeSelection: 'Change what’s synced',
  openDocument: 'Open document',
  formatLastSent: (dateTime: string) => `Last sent ${dateTime}`,
  formatActionsLabel: (title: string) => `More actions for ${title}`,
  formatChangeLabel: (title: string) => `Change ${title}`,
  formatRetryLabel: (title: string) => `Retry ${title}`,
  formatRemoveLabel: (title: string) => `Remove ${title}`,
};
