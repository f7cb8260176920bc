import { expect, test } from './support/test';

test.beforeEach(async ({ app, device }) => {
  await app.openFromDrawer('Settings');
  await app.tap('App lock', 'switch');
  await expect(app.getByRole('switch', 'App lock')).toBeChecked();
  await device.setState({ authenticationResult: 'cancelled' });
});

test('The app lock requires authentication at launch', async ({ app }) => {
  await app.launch();

  await expect(app.getByRole('button', 'Unlock')).toBeVisible();
  await expect(app.getByRole('button', 'Scan')).toBeHidden();
});

test('The app lock requires authentication on return to the foreground', async ({
  app,
  device,
}) => {
  await device.setLifecycleState('background');
  await device.setLifecycleState('active');

  await expect(app.getByRole('button', 'Unlock')).toBeVisible();
  await expect(app.getByRole('switch', 'App lock')).toBeHidden();
});

test('The app lock covers the content in the app switcher', async ({ app, device }) => {
  await device.setLifecycleState('inactive');

  await expect(app.getByText('Wristfolio is locked')).toBeVisible();
});

test('A share is deferred until the app is unlocked', async ({ app, device, inputFiles, page }) => {
  await app.launch();
  await device.shareFiles([await inputFiles.createPdf(1)]);
  await expect(app.getByRole('button', 'Unlock')).toBeVisible();
  await expect(page.getByTestId('page-tile')).toHaveCount(0);
  await device.setState({ authenticationResult: 'success' });

  await app.tap('Unlock');

  await expect(app.getByRole('checkbox', 'Page 1')).toBeVisible();
});
