import { TITLES } from './support/profile';
import { test } from './support/test';

test('backup and restore', async ({ app, device, inputFiles, inspect, page, simulator }) => {
  // With fewer pages, the export takes a moment.
  await simulator.changeDocument(TITLES.longDocument, 'DELETE FROM documents WHERE id = ?1');
  await app.openFromDrawer('Settings');
  await app.tap('Backup and restore');
  await inspect('backup', 'A copy of your own');
  const archive = await device.receiveSharedFile(() => app.tap('Export backup'));
  await inspect('backup-exported', 'Backup created');

  const restoreFile = (file) => device.pickFiles([file], () => app.tap('Restore from backup'));
  await restoreFile(await inputFiles.createPdf(1));
  await inspect('backup-refused', 'The file isn’t a Wristfolio backup.');
  await simulator.changeDocument(TITLES.receipt, 'DELETE FROM documents WHERE id = ?1');
  await restoreFile(archive);
  await inspect('backup-restored', 'Backup restored');

  for (const title of [TITLES.lease, TITLES.boardingPass, TITLES.rightToLeft])
    await simulator.changeDocument(title, "UPDATE documents SET notes = 'Mine' WHERE id = ?1");
  await simulator.changeDocument(TITLES.receipt, 'DELETE FROM documents WHERE id = ?1');
  await simulator.changeDocument(TITLES.wifiCard, 'DELETE FROM documents WHERE id = ?1');
  const buffer = Buffer.from(archive.buffer);
  for (const title of [TITLES.receipt, TITLES.lease])
    buffer[buffer.indexOf('"ocrText"', buffer.indexOf(`documents/${title} (`))] ^= 1;
  await restoreFile({ ...archive, buffer });
  await inspect('backup-conflicts', '3 documents differ');
  await app.tapInSheet('Continue');
  await inspect('backup-restored-partly', 'Backup partly restored');

  await device.setState({ isStorageFull: true });
  await app.tap('Export backup');
  await inspect('backup-storage-full', 'Not enough storage');

  await device.setState({ isStorageFull: false });
  await page.evaluate(() => window.preview.runtime.deleteAllData());
  await simulator.injectFault('fileStore.openWriter', 'stall', 12);
  await restoreFile(archive);
  await inspect('backup-restoring', 'Copying pages');
});

test('export progress', async ({ app, inspect, simulator }) => {
  await app.openFromDrawer('Settings');
  await app.tap('Backup and restore');
  await simulator.injectFault('fileStore.openReader', 'stall', 8);
  await app.tap('Export backup');
  await inspect('backup-exporting', /^[1-9]\d*%/);
  await app.tap('Back');
  await inspect('backup-stop-sheet', 'Stop the export?');
});
