import type { App } from './support/app';
import { longPress } from './support/gestures';
import type { InputFiles } from './support/inputFiles';
import { expect, test } from './support/test';
import { holdTimers } from './support/timers';

// A sheet ignores taps for this long after it appears.
const APPEARING_DURATION_MS = 500;

async function createDocuments(app: App, inputFiles: InputFiles, titles: string[]) {
  for (const title of titles) {
    await app.createDocument(title, [await inputFiles.createPdf(1)]);
    await app.tap('Back');
  }
}

test.beforeEach(({ device }) => device.stallTextRecognizer());

test('a search result opens the page that matches', async ({ app, inputFiles }) => {
  const manual = await inputFiles.createPdf(['Setup', 'Cleaning', 'Warranty']);
  await app.createDocument('Manual', [manual]);
  await app.tap('Back');
  await app.getByTestId('search-input').fill('warr');
  await expect(app.getDocumentCard('Manual')).toContainText('Page 3 Warranty');

  await app.getDocumentCard('Manual').click();

  await expect(app.getByText('3 / 3')).toBeVisible();
});

test('multi-select moves documents to a new category', async ({ app, inputFiles }) => {
  await createDocuments(app, inputFiles, ['Lease', 'Ticket', 'Visa']);
  await longPress(app.getDocumentCard('Ticket'));
  await app.tap('Select');
  await app.getDocumentCard('Visa').click();

  await app.tap('Move');
  await app.tap('New category…');
  await app.page.getByRole('dialog').getByRole('textbox').fill('Travel');
  await app.page.keyboard.press('Enter');

  await expect(app.getByTestId('document-card')).toHaveText([
    /Visa.*Travel/,
    /Ticket.*Travel/,
    /Lease.*Uncategorized/,
  ]);
});

test('multi-select deletes every document', async ({ app, inputFiles }) => {
  await createDocuments(app, inputFiles, ['Lease', 'Ticket']);
  await app.tap('Select documents');
  await app.tap('Select all');

  await app.tap('Delete');
  await app.tapInSheet('Delete');

  await expect(app.getByText('Scan or import your first document')).toBeVisible();
});

test('a double tap on Delete leaves the confirmation open', async ({ app, inputFiles, page }) => {
  await createDocuments(app, inputFiles, ['Lease']);
  await longPress(app.getDocumentCard('Lease'));
  await expect(app.getByRole('button', 'Delete')).toBeEnabled();
  const releaseTimers = await holdTimers(page, APPEARING_DURATION_MS);

  await app.tap('Delete');
  await app.getByRole('button', 'Delete permanently').waitFor();
  await page.mouse.down();
  await page.mouse.up();
  await releaseTimers();

  await expect(app.getByRole('button', 'Delete permanently')).toBeEnabled();
  await app.tap('Cancel');
  await expect(app.getDocumentCard('Lease')).toBeVisible();
});

test('Recently opened follows the documents that are opened', async ({ app, inputFiles }) => {
  await createDocuments(app, inputFiles, ['Lease', 'Ticket']);
  await app.tap('Sort by Newest');
  await app.tap('Recently opened', 'radio');

  await app.getDocumentCard('Lease').click();
  await app.tap('Back');

  await expect(app.getByTestId('document-card')).toHaveText([/Lease/, /Ticket/]);
});
