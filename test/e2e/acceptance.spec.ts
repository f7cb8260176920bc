import type { App } from './support/app';
import { dragTile, scanCodes, swipeLeft } from './support/gestures';
import { sendPreselection } from './support/syncSteps';
import { expect, test } from './support/test';
import { openWatch } from './support/watch';

const RECOGNITION_TIMEOUT_MS = 60_000;
const LONG_IMPORT_TIMEOUT_MS = 180_000;

/** From Detail: has `app` open Watch Items. */
async function openWatchItems(app: App) {
  await app.tap('Back');
  await app.openFromDrawer('Watch Items');
}

test('Empty start', async ({ app }) => {
  await expect(app.getByText('Scan or import your first document')).toBeVisible();
  await expect(app.getByRole('button', 'Scan')).toBeVisible();
  await expect(app.getByRole('button', 'Import')).toBeVisible();
});

test('Scan and save', async ({ app, device }) => {
  await device.setState({ cameraPermission: 'granted' });

  await app.tap('Scan');
  await device.capturePages(3);
  await expect(app.getByTestId('page-tile')).toHaveCount(3);
  await app.tap('Page 2', 'checkbox');
  await app.tap('Delete');
  await app.saveDraft('Lease');
  await app.tap('Back');

  await expect(app.getDocumentCard('Lease')).toContainText('2 pages');
});

test('Reorder pages', async ({ app, inputFiles }) => {
  // Each page is a QR code, so the test can read which one the carousel shows.
  const pageValues = ['first', 'second', 'third'];
  const pages = await Promise.all(pageValues.map((value) => inputFiles.createCodeImage(value)));
  await app.createDocument('Three pages', pages);

  await app.tap('Edit Pages');
  await dragTile(app.getByRole('checkbox', 'Page 3'), app.getByRole('checkbox', 'Page 1'));
  await app.tap('Save');

  const carousel = app.getByRole('slider', 'Pages');
  await expect.poll(() => scanCodes(carousel)).toEqual(['third']);
  await swipeLeft(carousel);
  await expect.poll(() => scanCodes(carousel)).toEqual(['first']);
  await swipeLeft(carousel);
  await expect.poll(() => scanCodes(carousel)).toEqual(['second']);
});

test('Recognize text', async ({ app, inputFiles }) => {
  const text = 'The ferry leaves the harbor at noon';

  await app.createDocument('Timetable', [await inputFiles.createTextImage(text)]);

  await expect(app.getByTestId('page-text')).toContainText(text, {
    timeout: RECOGNITION_TIMEOUT_MS,
  });
  await app.tap('Back');
  await app.getByTestId('search-input').fill('ferry');
  await expect(app.getByText('1 result')).toBeVisible();
  await expect(app.getDocumentCard('Timetable')).toContainText('ferry');
});

test('Open a link from a code', async ({ app, device, inputFiles }) => {
  const url = 'https://example.com/menu?table=4';
  await app.createDocument('Menu', [await inputFiles.createCodeImage(url)]);

  await app.tap(/^Codes/, 'tab');
  await expect(app.getByTestId('code-format')).toHaveText('QR');
  await app.tap('Open');

  await expect(device.browserSheet).toContainText(url);
});

test('Denied camera', async ({ app, device, inputFiles }) => {
  await device.setState({ cameraPermission: 'denied' });

  await app.tap('Scan');

  await expect(app.getByText('Wristfolio needs the camera to scan paper.')).toBeVisible();
  await expect(app.getByRole('button', 'Open Settings')).toBeVisible();
  await app.importFiles([await inputFiles.createPdf(1)]);
  await expect(app.getByTestId('page-tile')).toHaveCount(1);
});

test('Selective sync', async ({ app, page, inputFiles }) => {
  const watch = await openWatch(page);
  await app.createDocument('Lease', [await inputFiles.createPdf(3)]);
  await app.waitForRecognition();

  await app.tap('Sync to Watch');
  await app.tap('Select none');
  await app.tap('Page 2', 'checkbox');
  await expect(app.getByRole('checkbox', 'Extracted text')).toBeChecked();
  await app.tap('Send');

  await watch.openItem('Lease');
  expect(await watch.listScreens()).toEqual(['Page 2', 'Text']);
  await watch.showNextScreen();
  await expect(watch.text).toContainText('Sheet 2');
  await openWatchItems(app);
  await expect(app.getByTestId('watch-item')).toContainText('Sent');
});

test('Re-sync after edit', async ({ app, page, inputFiles }) => {
  const watch = await openWatch(page);
  await app.createDocument('Lease', [await inputFiles.createPdf(2)]);
  await app.waitForRecognition();
  await sendPreselection(app);
  await expect(watch.items).toHaveCount(1);
  // Holds the item in Pending until the test has seen that status.
  await watch.setControl('No answer', true);

  await app.tap('Edit Pages');
  await app.getByTestId('page-tile').nth(1).click();
  await app.tap('Delete');
  await app.tap('Save');
  await expect(app.getByRole('button', 'Edit Pages')).toBeVisible();

  await openWatchItems(app);
  await expect(app.getByTestId('watch-item')).toContainText('Pending');
  await watch.setControl('No answer', false);
  await expect(app.getByTestId('watch-item')).toContainText('Sent');
  await watch.openItem('Lease');
  expect(await watch.listScreens()).toEqual(['Page 1', 'Text']);
});

test('Size budget', async ({ app, inputFiles }) => {
  test.slow();
  await app.importFiles([await inputFiles.createPdf(60)]);
  await expect(app.getByRole('button', 'Save')).toBeEnabled({ timeout: LONG_IMPORT_TIMEOUT_MS });
  await app.saveDraft('Manual');
  await app.tap('Sync to Watch');

  await app.tap('Select all');

  await expect(app.getByRole('radio', 'Standard')).toBeChecked();
  await expect(app.getByText('Remove pages or choose Compact')).toBeVisible();
  await expect(app.getByRole('button', 'Send')).toBeDisabled();
});

test('Delete a document', async ({ app, page, inputFiles }) => {
  const watch = await openWatch(page);
  await app.createDocument('Lease', [await inputFiles.createPdf(1)]);
  await sendPreselection(app);
  await expect(watch.items).toHaveCount(1);

  await app.tap('Delete');
  await app.tapInSheet('Delete');

  await expect(app.getByText('Scan or import your first document')).toBeVisible();
  await expect(watch.screen).toContainText('Send items from your phone');
  await app.openFromDrawer('Watch Items');
  await expect(app.getByText('Nothing on your watch yet')).toBeVisible();
  await app.openFromDrawer('Recently Deleted');
  await expect(app.getByTestId('trash-card')).toHaveText([/Lease.*30 days left/]);
});

test('Delete a category', async ({ app, inputFiles }) => {
  await app.openFromDrawer('Categories');
  await app.tap('New category');
  await app.getByRole('textbox', 'Name').fill('Travel');
  await app.tap('Add category');
  await app.openFromDrawer('Library');
  for (const title of ['Visa', 'Hotel']) {
    await app.importFiles([await inputFiles.createPdf(1)]);
    await app.saveDraft(title, 'Travel');
    await app.tap('Back');
  }
  await expect(app.getByTestId('document-card')).toContainText(['Travel', 'Travel']);

  await app.openFromDrawer('Categories');
  await app.tap('Delete Travel');
  await app.tap('Delete');
  await app.openFromDrawer('Library');

  await expect(app.getByTestId('document-card')).toContainText(['Uncategorized', 'Uncategorized']);
});

test('Unreadable PDF', async ({ app, inputFiles }) => {
  const pdf = await inputFiles.createPdf(1, { name: 'statement.pdf', userPassword: 'secret' });

  await app.importFiles([pdf]);

  await expect(app.getByText("This file can't be opened")).toBeVisible();
  await expect(app.getByText('statement.pdf is protected by a password.')).toBeVisible();
  await app.tap('Close');
  await expect(app.getByText('Scan or import your first document')).toBeVisible();
});
