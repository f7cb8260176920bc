import { dragBy, swipeLeft } from '../support/gestures';
import { TITLES } from './support/profile';
import { test } from './support/test';

function createFile(name: string, content: string) {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
}

test('scan', async ({ app, device, inspect, simulator }) => {
  await device.setState({ cameraPermission: 'denied' });
  await app.tap('Scan');
  await inspect('scan-denied', 'Camera access is off');
  await app.tap('Close');
  await device.setState({ cameraPermission: 'granted', isScannerUnavailable: true });
  await app.tap('Scan');
  await inspect('scan-unavailable', 'The scanner isn’t available');
  await app.tap('Close');
  await simulator.injectFault('documentScanner.scanPages', 'stall');
  await app.tap('Scan');
  await inspect('scan-opening', 'Opening the scanner');
});

test('interrupted scan', async ({ app, device, inspect, simulator }) => {
  await device.setState({ cameraPermission: 'granted' });
  await app.tap('Scan');
  await device.scanner.waitFor();
  await simulator.holdLaunchToasts();
  await app.launch();
  await inspect('scan-interrupted', /closed during your scan/);
});

test('import progress', async ({ app, device, inputFiles, inspect, simulator }) => {
  await app.tap('Import');
  await inspect('import-sheet', 'Choose one or more images');
  // Background recognition moves files too, so the page at which the import stalls varies.
  await simulator.injectFault('fileStore.moveIn', 'stall', 13);
  const pdf = await inputFiles.createPdf(40, { name: 'Statement of account, January to June.pdf' });
  await device.pickFiles([pdf], () => app.tap('Files'));
  await inspect('import-progress', /Importing page [3-9] of 40/);

  await app.launch();
  await inspect('library-with-draft', 'Import not finished');
  await device.setState({ isStorageFull: true });
  await app.tap('Continue');
  await inspect('import-paused', 'Import paused');
});

test('import start', async ({ app, inputFiles, inspect, simulator }) => {
  await simulator.injectFault('fileStore.moveIn', 'stall');
  await app.importFiles([await inputFiles.createPdf(1)]);
  await inspect('import-loading', 'Importing…');
});

test('scan without storage', async ({ app, device, inspect }) => {
  await device.setState({ cameraPermission: 'granted', isStorageFull: true });
  await app.tap('Scan');
  await device.capturePages(1);
  await inspect('import-paused-no-pages', 'Not enough storage');
  await app.tap('Cancel');
  await inspect('import-cancel-sheet', 'Discard the waiting pages?');
});

test('recovered pages and several drafts', async ({
  app,
  device,
  inputFiles,
  inspect,
  simulator,
}) => {
  await device.setState({ cameraPermission: 'granted' });
  await app.tap('Scan');
  await simulator.injectFault('database.runTransaction', 'fail');
  await device.capturePages(2);
  await inspect('import-failed', 'The import stopped');
  await app.launch();
  await inspect('library-recovered-pages', 'Recovered pages');

  for (const name of ['Invoice', 'Warranty', 'Payslip', 'Timetable']) {
    await app.importFiles([await inputFiles.createPdf(1, { name: `${name}.pdf` })]);
    await app.getByRole('checkbox', 'Page 1').waitFor();
    await app.tap('Close');
    await app.tap('Finish later');
  }
  await inspect('library-several-drafts', 'Show all drafts');
  await app.tap('Show all drafts');
  await inspect('library-drafts-sheet', 'Invoice');
});

test('refused files', async ({ app, device, inputFiles, inspect }) => {
  await app.importFiles([
    await inputFiles.createPdf(1, { name: 'statement.pdf', userPassword: 'secret' }),
  ]);
  await inspect('import-refused', 'No pages');
  await device.shareFiles([
    await inputFiles.createPdf(201, { name: 'Collected works, volumes one to twelve.pdf' }),
    createFile('empty.pdf', ''),
    createFile('notes.txt', 'Plain text'),
    await inputFiles.createPdf(2),
  ]);
  await app.getByRole('checkbox', 'Page 2').waitFor();
  await inspect('import-refused-several', 'Show 1 more skipped file');
});

test('review', async ({ app, device, inspect }) => {
  await device.setState({ cameraPermission: 'granted' });
  await app.tap('Scan');
  await device.capturePages(5);
  await app.getByRole('checkbox', 'Page 5').waitFor();
  await inspect('review', '5 pages');
  await app.tap('Page 4', 'checkbox');
  await inspect('review-selection', '1 selected');
  await app.tap('Delete');
  await inspect('review-undo', '1 page deleted');
  await app.tap('Add pages');
  await inspect('review-add-sheet', 'Use the camera');
  await app.tap('Cancel');
  await app.tap('Close');
  await inspect('review-discard-sheet', 'Discard these pages?');
  await app.tap('Keep editing');
  await app.tap('Save');
  await inspect('info', 'Document info');
  await app.tap('Back');
  await app.tap('Select all');
  await app.tap('Delete');
  await inspect('review-no-pages', 'No pages');
});

test('straightened photos', async ({ app, device, inputFiles, inspect, page }) => {
  const photo = await inputFiles.createPaperPhoto('Cafe Lumen');
  await app.importFiles([photo, { ...photo, name: 'second photo.jpg' }]);
  await inspect('review-straightened', '2 photos were straightened and cleaned');
  await page.evaluate(() => {
    window.preview.runtime.cornerDetector.detectCorners = () => new Promise(() => {});
  });
  await device.shareFiles([{ ...photo, name: 'third photo.jpg' }]);
  await app.getByRole('img', 'Preparing page 3').waitFor();
  await inspect('review-pending-photo', 'Importing file 3 of 3');
});

test('page editor', async ({ app, device, inspect }) => {
  await device.setState({ cameraPermission: 'granted' });
  await app.tap('Scan');
  await device.capturePages(3);
  await app.getByRole('checkbox', 'Page 3').waitFor();
  await app.tap('Edit page 1');
  await swipeLeft(app.getByRole('slider', 'Pages'));
  await dragBy(app.getByTestId('corner-handle-0'), 40, 30);
  await dragBy(app.getByTestId('corner-handle-2'), -20, -50);
  await inspect('editor-crop', 'Page 2 of 3');
  await app.tap('Move corners with buttons');
  await app.tap('Move down');
  await inspect('editor-corner-buttons', 'Top left');
  await app.tap('Filter');
  await app.tap('B&W', 'radio');
  await inspect('editor-filter', 'Apply to all 3 pages');
  await app.tap('Delete');
  await inspect('editor-delete-sheet', 'Delete page 2?');
  await app.tap('Cancel');
  await app.tap('Close');
  await inspect('editor-discard-sheet', 'Discard your changes?');
  await app.tap('Keep editing');
  await app.tap('Crop');
  await device.setState({ isStorageFull: true });
  await app.tap('Rotate');
  await inspect('editor-storage-full', 'Changes not kept yet');
});

test('document info', async ({ app, device, inputFiles, inspect }) => {
  await app.importFiles([
    await inputFiles.createPdf(2, { name: `${TITLES.longDocument}.pdf` }),
    await inputFiles.createPdf(1, { name: 'Invoice.pdf' }),
  ]);
  await app.tap('Save');
  await app.getByTestId('title-input').fill(' ');
  await inspect('info-invalid-title', 'Enter a title.');
  await app.getByTestId('title-input').fill(TITLES.longDocument);
  await app.tap('Save as separate documents', 'switch');
  await inspect('info-numbered-titles', '(2)');
  await app.tap('Use file names as titles', 'switch');
  await inspect('info-separate-documents', 'Invoice');
  await app.tap('Save as separate documents', 'switch');
  await device.setState({ isStorageFull: true });
  await app.tap('Save');
  await inspect('info-storage-full', 'Not enough storage');
});

test('edit pages', async ({ app, device, inputFiles, inspect, simulator }) => {
  await app.getDocumentCard(TITLES.lease).click();
  await app.tap('Edit Pages');
  await app.tap('Page 2', 'checkbox');
  await simulator.holdToasts();
  await device.shareFiles([await inputFiles.createPdf(1)]);
  await inspect('review-share-waiting', 'File received');
});

test('split pages', async ({ app, inspect, simulator }) => {
  await app.getDocumentCard(TITLES.lease).click();
  await app.tap('Edit Pages');
  await app.tap('Page 2', 'checkbox');
  await inspect('review-split', 'Move to a new document');
  await app.tap('Move to a new document');
  await inspect('review-split-sheet', 'Move 1 page to a new document');
  await simulator.holdToasts();
  await app.tap('Move 1 page');
  await inspect('detail-split-toast', '1 page moved to a new document');
});

test('edit pages without storage', async ({ app, device, inspect }) => {
  await app.getDocumentCard(TITLES.lease).click();
  await app.tap('Edit Pages');
  await app.tap('Page 2', 'checkbox');
  await device.setState({ isStorageFull: true });
  await app.tap('Move earlier');
  await inspect('review-edit-not-stored', 'Changes not kept yet');
  await app.tap('Save');
  await inspect('review-storage-full', 'Not enough storage');
  await app.tap('Close');
  await inspect('review-discard-edits-sheet', 'Discard your changes?');
});

test('edit 200 pages', async ({ app, inspect, simulator }) => {
  await app.launch(`/documents/${await simulator.getDocumentId(TITLES.longDocument)}`);
  await app.tap('Edit Pages');
  await app.getByRole('checkbox', 'Page 200').waitFor();
  await inspect('review-200-pages', 'Tap to select.');
});
