import { expect, test } from './support/test';

function listLoadedWidths(images: HTMLImageElement[]) {
  return images.map((image) => image.naturalWidth).filter((width) => width > 0);
}

function deleteStoredFiles(page, paths: string[]) {
  return page.evaluate(
    (list) => Promise.all(list.map(window.preview.runtime.fileStore.delete)),
    paths,
  );
}

test.beforeEach(async ({ app, device, inputFiles }) => {
  await device.stubTextRecognizer();
  await app.createDocument('Lease', [await inputFiles.createPdf(1)]);
  await app.waitForRecognition();
  await app.tap('Back');
});

test('a page whose file is missing has a placeholder, and keeps its text', async ({
  app,
  page,
}) => {
  await deleteStoredFiles(page, ['sources', 'derived']);
  await app.launch();

  await app.getDocumentCard('Lease').click();

  await expect(app.getByText('Page unavailable')).toBeVisible();
  await expect(app.getByTestId('page-text')).toContainText('Sheet 1');
});

test('a page is shown when its preview cannot be written', async ({ app, device, page }) => {
  await deleteStoredFiles(page, ['derived']);
  await device.setState({ isStorageFull: true });
  await app.launch();

  await app.getDocumentCard('Lease').click();

  const images = page.locator('img[src*="/sources/"]').filter({ visible: true });
  await expect.poll(() => images.evaluateAll(listLoadedWidths)).toHaveLength(1);
});
