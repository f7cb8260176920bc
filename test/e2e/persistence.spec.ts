import { scanCodes } from './support/gestures';
import { expect, test } from './support/test';

test.beforeEach(async ({ app, device, inputFiles }) => {
  await device.stubTextRecognizer();
  await app.createDocument('Ferry ticket', [
    await inputFiles.createCodeImage('TICKET-4821'),
    await inputFiles.createPdf(['Timetable']),
  ]);
  await app.waitForRecognition();
  await app.launch();
});

test("a document's page image and code persist across a restart", async ({ app }) => {
  await app.getDocumentCard('Ferry ticket').click();
  await app.tap('Show pages');
  await app.tap(/^Codes/, 'tab');

  await expect.poll(() => scanCodes(app.getByRole('slider', 'Pages'))).toEqual(['TICKET-4821']);
  await expect(app.getByTestId('code-value')).toHaveText('TICKET-4821');
});

test("a document's text persists across a restart", async ({ app }) => {
  await app.getDocumentCard('Ferry ticket').click();
  await app.tap('Text', 'tab');

  await expect(app.getByTestId('page-text').last()).toContainText('Timetable');
});

test("a document's search entry persists across a restart", async ({ app }) => {
  await app.getByTestId('search-input').fill('timetable');

  await expect(app.getByText('1 result')).toBeVisible();
});
