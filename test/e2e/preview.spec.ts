import { expect, isolatedTest, test } from './support/test';

test('a wide window shows the phone in a frame, beside its controls and the watch', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 900 });

  await page.goto('/');

  const phone = page.getByTitle('Phone').contentFrame();
  await expect(phone.getByText('Scan or import your first document')).toBeVisible();
  await expect(page.getByRole('region', { name: 'Phone controls' })).toBeVisible();
  await expect(page.getByText('Send items from your phone')).toBeVisible();
});

test('a second tab waits until the first one is closed', async ({ app, context }) => {
  const secondTab = await context.newPage();
  await secondTab.goto('/');
  await expect(secondTab.getByText('Wristfolio is open in another tab.')).toBeVisible();

  await app.page.close();

  await expect(secondTab.getByText('Scan or import your first document')).toBeVisible();
});

test(
  'the sample documents are imported into the library',
  { tag: '@slow' },
  async ({ app, page }) => {
    await page.evaluate(() => window.preview.loadSamples());

    await expect(app.getByText('8 documents')).toBeVisible();
    await expect(app.getDocumentCard('Lisbon to Amsterdam')).toContainText('Travel');
  },
);

isolatedTest(
  'sample documents that are requested before the launch are imported after it',
  { tag: '@slow' },
  async ({ page }) => {
    await page.setViewportSize({ width: 1280, height: 900 });
    let resumeLaunch;
    const resumption = new Promise((resolve) => (resumeLaunch = resolve));
    await page.context().route('**/sqliteWorker.js', async (route) => {
      await resumption;
      await route.continue();
    });
    await page.goto('/');

    await page.getByRole('button', { name: 'Load sample documents' }).click();
    resumeLaunch();

    await expect(page.getByTitle('Phone').contentFrame().getByText('Cabin Wi-Fi')).toBeVisible();
  },
);

test('a file that is dropped on the window is shared to the app', async ({
  app,
  page,
  inputFiles,
}) => {
  const { buffer } = await inputFiles.createPdf(2);
  const dataTransfer = await page.evaluateHandle((bytes) => {
    const transfer = new DataTransfer();
    transfer.items.add(new File([bytes], 'dropped.pdf'));
    return transfer;
  }, new Uint8Array(buffer));

  await page.dispatchEvent('body', 'drop', { dataTransfer });

  await expect(app.getByTestId('page-tile')).toHaveCount(2);
});
