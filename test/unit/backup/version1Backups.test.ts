import fs from 'node:fs';

import { editEntry, restoreBackupBytes } from '@/test/support/backups';
import { readLibrarySnapshot } from '@/test/support/librarySnapshot';
import { createTestDependencies } from '@/test/support/testDependencies';

const CROP = { x: 0, y: 0, width: 100, height: 100 };

/** Restores the stored backup with `fields` in its receipt's page, and returns that document. */
async function restoreReceipt(fields) {
  const phone = await createTestDependencies();
  const fixture = fs.readFileSync('test/fixtures/format-1/backup.zip');
  const bytes = editEntry(fixture, 'document.json', (json) => {
    const record = JSON.parse(json);
    return JSON.stringify({ ...record, pages: [{ ...record.pages[0], ...fields }] });
  });
  await restoreBackupBytes(phone, bytes);
  return (await readLibrarySnapshot(phone)).documents.find(({ title }) => title === 'Receipt');
}

it('queues a page for the background passes', async () => {
  const { pages } = await restoreReceipt({});

  expect(pages).toMatchObject([
    { ocrStatus: 'done', backgroundOcrStatus: 'pending', backgroundCodeScanStatus: 'pending' },
  ]);
});

it('drops the embedded text of a cropped page', async () => {
  const { pages } = await restoreReceipt({ crop: CROP, embeddedText: 'Cropped away' });

  expect(pages).toMatchObject([{ embeddedText: null }]);
});

it('drops the codes of a cropped page whose rescan failed', async () => {
  const receipt = await restoreReceipt({ crop: CROP, codeScanStatus: 'failed' });

  expect(receipt).toMatchObject({ codes: [], pages: [{ codeScanStatus: 'pending' }] });
});

it('restores a record of more than 32 MB', async () => {
  const embeddedText = 'a'.repeat(33e6);

  const { pages } = await restoreReceipt({ crop: null, embeddedText });

  expect(pages[0].embeddedText.length).toBe(embeddedText.length);
});
