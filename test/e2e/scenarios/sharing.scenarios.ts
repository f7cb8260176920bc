import { TITLES } from './support/profile';
import { test } from './support/test';

test('sharing one document', async ({ app, device, inspect, simulator }) => {
  await simulator.changeDocument(TITLES.manual, 'UPDATE documents SET is_edited = 1 WHERE id = ?1');
  await app.getDocumentCard(TITLES.manual).click();
  await app.tap('Share original');
  await inspect('share-document', /pages · about/);
  await device.setState({ isStorageFull: true });
  await app.getByTestId('share-submit').click();
  await inspect('share-storage-full', 'Not enough storage');
  await device.setState({ isStorageFull: false });
  await simulator.injectFault('fileStore.openWriter', 'stall');
  await app.getByTestId('share-submit').click();
  await inspect('share-progress', 'Preparing the PDF…');
  await app.tap('Cancel');
  await app.tap('View full screen');
  await app.tap('Share this page');
  await inspect('share-page', /1 page · about/);
});

test('sharing several documents', async ({ app, inspect, simulator }) => {
  await simulator.changeDocument(
    TITLES.receipt,
    `UPDATE pages SET source_path = 'sources/missing.jpg' WHERE document_id = ?1`,
  );
  await app.tap('Select documents');
  await app.getDocumentCard(TITLES.boardingPass).click();
  await app.getDocumentCard(TITLES.receipt).click();
  await inspect('share-toolbar', '2 selected');
  await app.tap('Share');
  await inspect('share-several', /pages · about/);
  await simulator.setRecognitionStatus(TITLES.boardingPass, 'pending');
  await inspect('share-still-reading', 'still being read');
  await app.getByTestId('share-as-pdf').click();
  await app.getByTestId('share-submit').click();
  await inspect('share-left-out', '1 document was left out');
});
