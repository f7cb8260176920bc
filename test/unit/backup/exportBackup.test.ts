import { strFromU8, unzipSync } from 'fflate';

import { exportBackup } from '@/lib/features/backup/exportBackup';
import { CancellationError } from '@/lib/foundation/errors/cancellation';
import { StorageFullError } from '@/lib/foundation/errors/storageFull';
import { EXPORTS_DIRECTORY } from '@/lib/features/storage/directories';
import { createBackupOptions, exportBytes } from '@/test/support/backups';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

it('names each directory after its document, whatever the title holds', async () => {
  const dependencies = await createTestDependencies();
  const { document } = await seedDocument(dependencies, { title: '../Café: 1/2' });

  const entries = unzipSync(await exportBytes(dependencies));

  const directory = `documents/Café 1 2 (${document.id})`;
  expect(Object.keys(entries)).toEqual([
    `${directory}/document.json`,
    `${directory}/text.txt`,
    `${directory}/page-001.jpg`,
    'wristfolio-backup.json',
  ]);
});

it('writes the notes, text and codes as plain text', async () => {
  const dependencies = await createTestDependencies();
  const pages = [{ text: 'Rent is due', codes: [{ format: 'qr', value: 'REF-7' }] }];
  const { document } = await seedDocument(dependencies, { notes: 'Renew', pages });

  const entries = unzipSync(await exportBytes(dependencies));

  expect(strFromU8(entries[`documents/Lease (${document.id})/text.txt`])).toBe(
    'Lease\n\nNotes: Renew\n\n--- Page 1 ---\n\nRent is due\n\nCode (qr): "REF-7"\n',
  );
});

it('leaves no file after a cancel', async () => {
  const dependencies = await createTestDependencies();
  await seedDocument(dependencies);
  const controller = new AbortController();
  const options = createBackupOptions({
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(exportBackup(dependencies, options)).rejects.toThrow(CancellationError);

  expect(await dependencies.fileStore.list(EXPORTS_DIRECTORY)).toEqual([]);
});

it('refuses to start when the archive would not fit', async () => {
  const dependencies = await createTestDependencies();
  await seedDocument(dependencies);
  jest.spyOn(dependencies.fileStore, 'getAvailableByteCount').mockResolvedValue(10);

  await expect(exportBytes(dependencies)).rejects.toThrow(StorageFullError);
});
