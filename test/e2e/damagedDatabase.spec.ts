import { damageDatabase } from './support/damageDatabase';
import { expect, test } from './support/test';

test.beforeEach(async ({ app, device, inputFiles }) => {
  await device.stubTextRecognizer();
  await app.createDocument('Ticket', [await inputFiles.createCodeImage('row 12')]);
  await app.waitForRecognition();
  await app.tap('Back');
});

test('the pages of an emptied database are offered', async ({ app, page }) => {
  await damageDatabase(page, { keptFraction: 0 });

  await expect(app.getByText('Recovered pages')).toBeVisible();
});

test('a backup restores over a truncated database', async ({ app, device, page }) => {
  await app.openFromDrawer('Settings');
  await app.tap('Backup and restore');
  const backup = await device.receiveSharedFile(() => app.tap('Export backup'));
  await damageDatabase(page, { keptFraction: 0.1 });

  await app.tap('Restore a backup');
  await device.pickFiles([backup], () => app.tap('Restore from backup'));
  await app.getByText('Backup restored').waitFor();
  await app.tap('Back');

  await expect(app.getDocumentCard('Ticket')).toBeVisible();
  await expect(app.getByText('Recovered pages')).toBeHidden();
});

test('a document recovered from a zeroed index page persists across a restart', async ({
  app,
  page,
}) => {
  await damageDatabase(page, { zeroedRootPage: 'documents_by_created' });

  await app.tap('Recover my pages');
  await app.getByText('1 document recovered').waitFor();
  await app.launch();

  await expect(app.getDocumentCard('Ticket')).toBeVisible();
});

test('Delete All Data works on a damaged database', async ({ app, page }) => {
  await damageDatabase(page, { zeroedRootPage: 'documents' });

  await app.tap('Delete All Data');
  await app.tapInSheet('Delete All Data');

  await expect(app.getByText('Scan or import your first document')).toBeVisible();
});
