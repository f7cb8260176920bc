import { commonStrings, detailStrings, libraryStrings, sharingStrings } from '@/lib/i18n/strings';

import { createCountPattern } from './support/labels';
import { TITLES } from './support/profile';
import { test } from './support/test';

/** Matches the text before an estimated size, with the plural form of `pageCount`. */
function createSizePattern(pageCount: number) {
  const [prefix] = sharingStrings
    .formatSize(pageCount, 1e6)
    .split(commonStrings.formatByteCount(1e6));
  return createCountPattern(prefix);
}

test('sharing one document', async ({ app, device, inspect, simulator }) => {
  await simulator.changeDocument(TITLES.manual, 'UPDATE documents SET is_edited = 1 WHERE id = ?1');
  await app.getDocumentCard(TITLES.manual).click();
  await app.tap(sharingStrings.shareOriginal);
  await inspect('share-document', createSizePattern(2));
  await device.setState({ isStorageFull: true });
  await app.getByTestId('share-submit').click();
  await inspect('share-storage-full', commonStrings.storageFull.title);
  await device.setState({ isStorageFull: false });
  await simulator.injectFault('fileStore.openWriter', 'stall');
  await app.getByTestId('share-submit').click();
  await inspect('share-progress', sharingStrings.preparing.pdf);
  await app.tap(commonStrings.cancel);
  await app.tap(detailStrings.openViewer);
  await app.tap(sharingStrings.sharePage);
  await inspect('share-page', createSizePattern(1));
});

test('sharing several documents', async ({ app, inspect, simulator }) => {
  await simulator.changeDocument(
    TITLES.receipt,
    `UPDATE pages SET source_path = 'sources/missing.jpg' WHERE document_id = ?1`,
  );
  await app.tap(libraryStrings.selectDocuments);
  await app.getDocumentCard(TITLES.boardingPass).click();
  await app.getDocumentCard(TITLES.receipt).click();
  await inspect('share-toolbar', libraryStrings.formatSelectedCount(2));
  await app.tap(sharingStrings.share);
  await inspect('share-several', createSizePattern(2));
  await simulator.setRecognitionStatus(TITLES.boardingPass, 'pending');
  await inspect('share-still-reading', sharingStrings.formatPendingDetails(1));
  await app.getByTestId('share-as-pdf').click();
  await app.getByTestId('share-submit').click();
  await inspect('share-left-out', sharingStrings.formatSkippedHeading(1));
});

test('sharing an unreadable page', async ({ app, inspect, simulator }) => {
  await simulator.changeDocument(
    TITLES.lease,
    `UPDATE pages SET source_path = 'sources/missing.jpg' WHERE document_id = ?1 AND order_index = 1`,
  );
  await app.getDocumentCard(TITLES.lease).click();
  await app.tap(sharingStrings.shareOriginal);
  await app.getByTestId('share-submit').click();
  await inspect('share-unreadable-page', sharingStrings.formatUnreadablePage(2).title);
});
