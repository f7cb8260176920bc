import { BOARDING_PASS } from '@/test/support/boardingPass';

import type { App } from './support/app';
import { dragBy } from './support/gestures';
import { expect, test } from './support/test';
import { openWatch } from './support/watch';

const LONG_IMPORT_TIMEOUT_MS = 180_000;

/** From Detail: sends the preselection, and comes back to Detail. */
async function sendPreselection(app: App) {
  await app.tap('Sync to Watch');
  await app.tap('Send');
  await expect(app.getByRole('button', 'Edit Pages')).toBeVisible();
}

/** From Detail. */
async function openWatchItems(app: App) {
  await app.tap('Back');
  await app.openFromDrawer('Watch Items');
}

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

test('A shared ticket reaches the wrist in four taps', async ({
  app,
  page,
  device,
  inputFiles,
}) => {
  const watch = await openWatch(page);
  await device.shareFiles([await inputFiles.createCodeImage(BOARDING_PASS, { bcid: 'azteccode' })]);

  await app.tap('Save');
  await expect(app.getByTestId('title-input')).toBeVisible();
  await app.tap('Save');
  await app.tap('Sync to Watch');
  await app.tap('Send');

  await watch.items.click();
  await expect(watch.code).toBeVisible();
  await expect(watch.screen).toContainText('Alex Rivera');
});

test('A page range goes to the watch', async ({ app, page, inputFiles }) => {
  const watch = await openWatch(page);
  await app.createDocument('Manual', [await inputFiles.createPdf(8)]);
  await app.tap('Sync to Watch');

  await app.tap('Page range');
  await app.getByRole('textbox', 'From page').fill('5');
  await app.getByRole('textbox', 'To page').fill('7');
  await app.tap('Select these pages');
  await app.tap('Send');

  await watch.openItem('Manual');
  expect(await watch.listScreens()).toEqual(['Page 5', 'Page 6', 'Page 7']);
});

test('A selection saved without a watch is sent after pairing', async ({
  app,
  page,
  inputFiles,
}) => {
  const watch = await openWatch(page);
  await watch.setControl('Paired', false);
  await app.createDocument('Lease', [await inputFiles.createPdf(1)]);
  await sendPreselection(app);
  await app.launch();

  await watch.setControl('Paired', true);

  await expect(watch.items).toContainText('Lease');
});

test('A box that is dragged in the viewer reaches the watch', async ({ app, page, inputFiles }) => {
  const watch = await openWatch(page);
  await app.createDocument('Manual', [await inputFiles.createPdf(1)]);
  await app.waitForText();
  await app.tap('View full screen');
  await app.tap('Clip for watch');

  await dragBy(app.getByTestId('clip-canvas'), -180, -300);
  await app.tap('Send to watch');

  await watch.openItem('Manual');
  await expect(watch.text).toContainText('Sheet 1');
});
