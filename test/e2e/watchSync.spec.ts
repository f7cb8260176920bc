import { BOARDING_PASS } from '@/test/support/boardingPass';

import { dragBy } from './support/gestures';
import { sendPreselection } from './support/syncSteps';
import { expect, test } from './support/test';
import { openWatch } from './support/watch';

test.beforeEach(({ device }) => device.stallTextRecognizer());

test('A shared ticket reaches the watch in four taps', async ({
  app,
  page,
  device,
  inputFiles,
}) => {
  await device.stubTextRecognizer();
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

test('A page range is sent to the watch', async ({ app, page, inputFiles }) => {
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
