import {
  captureStrings,
  commonStrings,
  detailStrings,
  documentFormStrings,
  importStrings,
  pageEditorStrings,
  splitMergeStrings,
} from '@/lib/i18n/strings';

import { dragBy, swipeLeft } from '../support/gestures';
import { createCountPattern } from './support/labels';
import { TITLES } from './support/profile';
import { test } from './support/test';

function createFile(name: string, content: string) {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
}

test('scan', async ({ app, device, inspect, simulator }) => {
  await device.setState({ cameraPermission: 'denied' });
  await app.tap(commonStrings.scan);
  await inspect('scan-denied', captureStrings.cameraDeniedTitle);
  await app.tap(commonStrings.close);
  await device.setState({ cameraPermission: 'granted', isScannerUnavailable: true });
  await app.tap(commonStrings.scan);
  await inspect('scan-unavailable', captureStrings.scannerUnavailableTitle);
  await app.tap(commonStrings.close);
  await simulator.injectFault('documentScanner.scanPages', 'stall');
  await app.tap(commonStrings.scan);
  await inspect('scan-opening', captureStrings.scannerOpeningTitle);
});

test('interrupted scan', async ({ app, device, inspect, simulator }) => {
  await device.setState({ cameraPermission: 'granted' });
  await app.tap(commonStrings.scan);
  await device.scanner.waitFor();
  await simulator.holdLaunchToasts();
  await app.launch();
  await inspect('scan-interrupted', importStrings.interruptedCapture.scan);
});

test('import progress', async ({ app, device, inputFiles, inspect, simulator }) => {
  await app.tap(commonStrings.import);
  await inspect('import-sheet', importStrings.photosDescription);
  // Background recognition moves files too, so the page at which the import stalls varies.
  await simulator.injectFault('fileStore.moveIn', 'stall', 13);
  const pdf = await inputFiles.createPdf(40, { name: 'Statement of account, January to June.pdf' });
  await device.pickFiles([pdf], () => app.tap(importStrings.files));
  await app.getByRole('checkbox', commonStrings.formatPageNumber(2)).waitFor();
  await inspect('import-progress', createCountPattern(importStrings.formatImportingPage(3, 40)));

  await app.launch();
  await inspect('library-with-draft', captureStrings.importUnfinished);
  await device.setState({ isStorageFull: true });
  await app.tap(captureStrings.continueDraft);
  await inspect('import-paused', importStrings.importPaused);
});

test('import start', async ({ app, inputFiles, inspect, simulator }) => {
  await simulator.injectFault('fileStore.moveIn', 'stall');
  await app.importFiles([await inputFiles.createPdf(1)]);
  await inspect('import-loading', importStrings.importing);
});

test('scan without storage', async ({ app, device, inspect }) => {
  await device.setState({ cameraPermission: 'granted', isStorageFull: true });
  await app.tap(commonStrings.scan);
  await device.capturePages(1);
  await inspect('import-paused-no-pages', commonStrings.storageFull.title);
  await app.tap(commonStrings.cancel);
  await inspect('import-cancel-sheet', importStrings.cancelImportTitle);
});

test('recovered pages and several drafts', async ({
  app,
  device,
  inputFiles,
  inspect,
  simulator,
}) => {
  await device.setState({ cameraPermission: 'granted' });
  await app.tap(commonStrings.scan);
  await simulator.injectFault('database.runTransaction', 'fail');
  await device.capturePages(2);
  await inspect('import-failed', importStrings.importFailed.title);
  await app.launch();
  await inspect('library-recovered-pages', captureStrings.recoveredPages);

  for (const name of ['Invoice', 'Warranty', 'Payslip', 'Timetable']) {
    await app.importFiles([await inputFiles.createPdf(1, { name: `${name}.pdf` })]);
    await app.getByRole('checkbox', commonStrings.formatPageNumber(1)).waitFor();
    await app.tap(commonStrings.close);
    await app.tap(captureStrings.finishLater);
  }
  await inspect('library-several-drafts', captureStrings.showAllDrafts);
  await app.tap(captureStrings.showAllDrafts);
  await inspect('library-drafts-sheet', 'Invoice');
});

test('files that cannot be imported', async ({ app, device, inputFiles, inspect }) => {
  await app.importFiles([
    await inputFiles.createPdf(1, { name: 'statement.pdf', userPassword: 'secret' }),
  ]);
  await inspect('import-skipped', captureStrings.noPagesTitle);
  await device.shareFiles([
    await inputFiles.createPdf(201, { name: 'Collected works, volumes one to twelve.pdf' }),
    createFile('empty.pdf', ''),
    createFile('notes.txt', 'Plain text'),
    await inputFiles.createPdf(2),
  ]);
  await app.getByRole('checkbox', commonStrings.formatPageNumber(2)).waitFor();
  await inspect('import-skipped-several', importStrings.formatMoreFailures(1));
});

test('review', async ({ app, device, inspect }) => {
  await device.setState({ cameraPermission: 'granted' });
  await app.tap(commonStrings.scan);
  await device.capturePages(5);
  await app.getByRole('checkbox', commonStrings.formatPageNumber(5)).waitFor();
  await inspect('review', captureStrings.formatReviewSubtitle(5, 0));
  await app.tap(commonStrings.formatPageNumber(4), 'checkbox');
  await inspect('review-selection', captureStrings.formatReviewSubtitle(5, 1));
  await app.tap(commonStrings.delete);
  await inspect('review-undo', captureStrings.formatPagesDeleted(1));
  await app.tap(captureStrings.addPages);
  await inspect('review-add-sheet', captureStrings.scanDescription);
  await app.tap(commonStrings.cancel);
  await app.tap(commonStrings.close);
  await inspect('review-discard-sheet', captureStrings.discardDraftTitle);
  await app.tap(commonStrings.keepEditing);
  await app.tap(commonStrings.save);
  await inspect('info', captureStrings.infoTitle);
  await app.tap(commonStrings.back);
  await app.tap(commonStrings.selectAll);
  await app.tap(commonStrings.delete);
  await inspect('review-no-pages', captureStrings.noPagesTitle);
});

test('straightened photos', async ({ app, device, inputFiles, inspect, page }) => {
  const photo = await inputFiles.createPaperPhoto('Cafe Lumen');
  await app.importFiles([photo, { ...photo, name: 'second photo.jpg' }]);
  await inspect('review-straightened', importStrings.formatCorrectedPhotos(2));
  await page.evaluate(() => {
    window.preview.runtime.cornerDetector.detectCorners = () => new Promise(() => {});
  });
  await device.shareFiles([{ ...photo, name: 'third photo.jpg' }]);
  await app.getByRole('img', importStrings.formatPreparingPage(3)).waitFor();
  await inspect('review-pending-photo', importStrings.formatImportingFile(3, 3));
});

test('page editor', async ({ app, device, inspect, simulator }) => {
  await device.setState({ cameraPermission: 'granted' });
  await app.tap(commonStrings.scan);
  await device.capturePages(3);
  await app.getByRole('checkbox', commonStrings.formatPageNumber(3)).waitFor();
  await app.tap(pageEditorStrings.formatEditPage(1));
  await swipeLeft(app.getByRole('slider', pageEditorStrings.pages));
  await dragBy(app.getByTestId('corner-handle-0'), 40, 30);
  await dragBy(app.getByTestId('corner-handle-2'), -20, -50);
  await inspect('editor-crop', commonStrings.formatPagePosition(2, 3));
  await app.tap(pageEditorStrings.moveInSteps);
  await app.tap(pageEditorStrings.directions.down);
  await inspect('editor-corner-buttons', pageEditorStrings.cornerNames[0]);
  await app.tap(pageEditorStrings.filter);
  await app.tap(pageEditorStrings.filterNames.blackAndWhite, 'radio');
  await simulator.waitForPageImages();
  await inspect('editor-filter', pageEditorStrings.formatApplyToAll(3));
  await app.tap(commonStrings.delete);
  await inspect('editor-delete-sheet', pageEditorStrings.formatDeleteTitle(2));
  await app.tap(commonStrings.cancel);
  await app.tap(commonStrings.close);
  await inspect('editor-discard-sheet', commonStrings.discardChangesTitle);
  await app.tap(commonStrings.keepEditing);
  await app.tap(pageEditorStrings.crop);
  await device.setState({ isStorageFull: true });
  await app.tap(pageEditorStrings.rotate);
  await inspect('editor-storage-full', captureStrings.draftNotStoredTitle);
});

test('a photo without edges', async ({ app, inputFiles, inspect, simulator }) => {
  await app.importFiles([await inputFiles.createTextImage('Notes')]);
  await app.tap(pageEditorStrings.formatEditPage(1));
  await simulator.holdToasts();
  await app.tap(pageEditorStrings.findEdges);
  await inspect('editor-no-edges', pageEditorStrings.noEdgesFound);
});

test('document info', async ({ app, device, inputFiles, inspect }) => {
  await app.importFiles([
    await inputFiles.createPdf(2, { name: `${TITLES.longDocument}.pdf` }),
    await inputFiles.createPdf(1, { name: 'Invoice.pdf' }),
  ]);
  await app.tap(commonStrings.save);
  await app.getByTestId('title-input').fill(' ');
  await inspect('info-invalid-title', documentFormStrings.titleRequired);
  await app.getByTestId('title-input').fill(TITLES.longDocument);
  await app.tap(captureStrings.saveSeparately, 'switch');
  await inspect('info-numbered-titles', '(2)');
  await app.tap(captureStrings.useFileNames, 'switch');
  await inspect('info-separate-documents', 'Invoice');
  await app.tap(captureStrings.saveSeparately, 'switch');
  await device.setState({ isStorageFull: true });
  await app.tap(commonStrings.save);
  await inspect('info-storage-full', commonStrings.storageFull.title);
});

test('edit pages', async ({ app, device, inputFiles, inspect, simulator }) => {
  await app.getDocumentCard(TITLES.lease).click();
  await app.tap(detailStrings.editPages);
  await app.tap(commonStrings.formatPageNumber(2), 'checkbox');
  await simulator.holdToasts();
  await device.shareFiles([await inputFiles.createPdf(1)]);
  await inspect('review-share-waiting', importStrings.shareWaiting);
});

test('split pages', async ({ app, inspect, simulator }) => {
  await app.getDocumentCard(TITLES.lease).click();
  await app.tap(detailStrings.editPages);
  await app.tap(commonStrings.formatPageNumber(2), 'checkbox');
  await inspect('review-split', splitMergeStrings.split);
  await app.tap(splitMergeStrings.split);
  await inspect('review-split-sheet', splitMergeStrings.formatSplitTitle(1));
  await simulator.holdToasts();
  await app.tap(splitMergeStrings.formatSplitSubmit(1));
  await inspect('detail-split-toast', splitMergeStrings.formatSplitDone(1));
});

test('edit pages without storage', async ({ app, device, inspect }) => {
  await app.getDocumentCard(TITLES.lease).click();
  await app.tap(detailStrings.editPages);
  await app.tap(commonStrings.formatPageNumber(2), 'checkbox');
  await device.setState({ isStorageFull: true });
  await app.tap(captureStrings.moveEarlier);
  await inspect('review-edit-not-stored', captureStrings.draftNotStoredTitle);
  await app.tap(commonStrings.save);
  await inspect('review-storage-full', commonStrings.storageFull.title);
  await app.tap(commonStrings.close);
  await inspect('review-discard-edits-sheet', commonStrings.discardChangesTitle);
});

test('edit 200 pages', async ({ app, inspect, simulator }) => {
  await app.launch(`/documents/${await simulator.getDocumentId(TITLES.longDocument)}`);
  await app.tap(detailStrings.editPages);
  await app.getByRole('checkbox', commonStrings.formatPageNumber(200)).waitFor();
  await inspect('review-200-pages', captureStrings.reviewHint);
});
