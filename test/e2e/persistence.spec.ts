import { scanCodes } from './support/gestures';
import { expect, test } from './support/test';

test("a document's pages, text, codes and search entry survive a reload", async ({
  app,
  inputFiles,
}) => {
  await app.createDocument('Ferry ticket', [
    await inputFiles.createCodeImage('TICKET-4821'),
    await inputFiles.createPdf(['Timetable']),
  ]);
  await app.waitForRecognition();

  await app.launch();

  await app.getDocumentCard('Ferry ticket').click();
  await app.tap('Show pages');
  await expect.poll(() => scanCodes(app.getByRole('slider', 'Pages'))).toEqual(['TICKET-4821']);
  await app.tap('Text', 'tab');
  await expect(app.getByTestId('page-text').last()).toContainText('Timetable');
  await app.tap(/^Codes/, 'tab');
  await expect(app.getByTestId('code-value')).toHaveText('TICKET-4821');
  await app.tap('Back');
  await app.getByTestId('search-input').fill('timetable');
  await expect(app.getByText('1 result')).toBeVisible();
});
