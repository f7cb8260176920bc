import { backupStrings, commonStrings } from '@/lib/i18n/strings';

import { TITLES } from './support/profile';
import { test } from './support/test';

test('backup and restore', async ({ app, device, inputFiles, inspect, page, simulator }) => {
  // With fewer pages, the export takes a moment.
  await simulator.changeDocument(TITLES.longDocument, 'DELETE FROM documents WHERE id = ?1');
  await app.openFromDrawer(commonStrings.settings);
  await app.tap(backupStrings.title);
  await inspect('backup', backupStrings.summaryTitle);
  const archive = await device.receiveSharedFile(() => app.tap(backupStrings.export));
  await inspect('backup-exported', backupStrings.exportedTitle);

  const restoreFile = (file) => device.pickFiles([file], () => app.tap(backupStrings.restore));
  await restoreFile(await inputFiles.createPdf(1));
  await inspect('backup-invalid', backupStrings.failures.foreign);
  await simulator.changeDocument(TITLES.receipt, 'DELETE FROM documents WHERE id = ?1');
  await restoreFile(archive);
  await inspect('backup-restored', backupStrings.restoredTitle);

  for (const title of [TITLES.lease, TITLES.boardingPass, TITLES.rightToLeft])
    await simulator.changeDocument(title, "UPDATE documents SET notes = 'Mine' WHERE id = ?1");
  await simulator.changeDocument(TITLES.receipt, 'DELETE FROM documents WHERE id = ?1');
  await simulator.changeDocument(TITLES.wifiCard, 'DELETE FROM documents WHERE id = ?1');
  const buffer = Buffer.from(archive.buffer);
  for (const title of [TITLES.receipt, TITLES.lease])
    buffer[buffer.indexOf('"ocrText"', buffer.indexOf(`documents/${title} (`))] ^= 1;
  await restoreFile({ ...archive, buffer });
  await inspect('backup-conflicts', backupStrings.formatConflictTitle(3));
  await app.tapInSheet(backupStrings.continue);
  await inspect('backup-restored-partly', backupStrings.restoredPartlyTitle);

  await device.setState({ isStorageFull: true });
  await app.tap(backupStrings.export);
  await inspect('backup-storage-full', commonStrings.storageFull.title);

  await device.setState({ isStorageFull: false });
  await page.evaluate(() => window.preview.runtime.deleteAllData());
  await simulator.injectFault('fileStore.openWriter', 'stall', 12);
  await restoreFile(archive);
  await inspect('backup-restoring', backupStrings.steps.copying);
  await app.tap(commonStrings.back);
  await inspect('backup-stop-restore-sheet', backupStrings.stopRestore.title);
});

test('export progress', async ({ app, inspect, simulator }) => {
  await app.openFromDrawer(commonStrings.settings);
  await app.tap(backupStrings.title);
  await simulator.injectFault('fileStore.openReader', 'stall', 8);
  await app.tap(backupStrings.export);
  await inspect('backup-exporting', /^[1-9]\d*\s?%/);
  await app.tap(commonStrings.back);
  await inspect('backup-stop-sheet', backupStrings.stopExport.title);
});

test('failed export', async ({ app, inspect, simulator }) => {
  await app.launch('/backup');
  await simulator.injectFault('fileStore.openWriter', 'fail');
  await app.tap(backupStrings.export);
  await inspect('backup-export-failed', backupStrings.exportFailedTitle);
});
