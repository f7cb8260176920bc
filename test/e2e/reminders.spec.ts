import { expect, test } from './support/test';

test.beforeEach(({ device }) => device.stallTextRecognizer());

test('A reminder from before a restart opens its document after the unlock', async ({
  app,
  device,
  inputFiles,
}) => {
  await app.createDocument('Passport', [await inputFiles.createPdf(1)]);
  await app.tap('Info', 'tab');
  await app.tap('Remind me', 'switch');
  await app.tap('Next year');
  await app.tapInSheet('Save');
  await app.tap('Allow');
  await app.launch('/settings');
  await app.tap('App lock', 'switch');
  const listNotifications = () => app.page.evaluate(() => window.preview.runtime.notifier.list());
  await expect.poll(listNotifications).toMatchObject([{ title: 'Expiry reminder' }]);
  await device.setLifecycleState('background');
  await device.deliverNextNotification();

  await app.tap(/Expiry reminder/);
  await device.setLifecycleState('active');

  await expect(app.getByRole('heading', 'Passport')).toBeVisible();
});
