import { importFiles } from '@/dev/samples/importFiles';
import { restoreBackup } from '@/lib/features/backup/restoreBackup';
import { MAX_FILE_BYTE_COUNT } from '@/lib/features/drafts/importError';
import { StorageFullError } from '@/lib/foundation/errors/storageFull';
import { encodeFakePdf } from '@/test/fakes/fakeFiles';
import { createBackupOptions, exportBackupBytes } from '@/test/support/backups';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

let dependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

/**
 * Returns the file `name` as Android's picker does: `bytes` reach its URI only on
 * `deferredCopy.write`.
 */
function createDeferredFile(name, bytes = encodeFakePdf({ pages: [{}] })) {
  const path = `picked/${name}`;
  const write = jest.fn(() => dependencies.fileStore.writeBytes(path, bytes));
  const deferredCopy = { byteCount: bytes.length, write };
  return { uri: dependencies.fileStore.getUri(path), name, deferredCopy };
}

it('imports the rest of a batch, and reports the file that cannot be read', async () => {
  const files = ['first.pdf', 'offline.pdf', 'last.pdf'].map((name) => createDeferredFile(name));
  files[1].deferredCopy.write.mockRejectedValue(new Error('The provider is offline'));

  const { draft } = await importFiles(dependencies, files);

  expect(draft.pages).toHaveLength(2);
  expect(draft.failures).toEqual([{ fileName: 'offline.pdf', cause: 'unavailable' }]);
});

it('rejects a file over the size limit without copying it', async () => {
  const file = createDeferredFile('huge.pdf');
  file.deferredCopy.byteCount = MAX_FILE_BYTE_COUNT + 1;

  const { draft } = await importFiles(dependencies, [file]);

  expect(draft.failures).toEqual([{ fileName: 'huge.pdf', cause: 'tooManyBytes' }]);
  expect(file.deferredCopy.write).not.toHaveBeenCalled();
});

it('reports a file whose copy fails on full storage', async () => {
  const file = createDeferredFile('lease.pdf');
  file.deferredCopy.write.mockRejectedValue(new StorageFullError(1, 0));

  const { draft } = await importFiles(dependencies, [file]);

  expect(draft.failures).toEqual([{ fileName: 'lease.pdf', cause: 'storageFull' }]);
});

it('restores a backup with a deferred copy', async () => {
  const oldPhone = await createTestDependencies();
  await seedDocument(oldPhone, { title: 'Lease' });
  const file = createDeferredFile('backup.zip', await exportBackupBytes(oldPhone));

  await restoreBackup(dependencies, file, createBackupOptions());

  const documents = await dependencies.database.query('SELECT title FROM documents');
  expect(documents).toEqual([{ title: 'Lease' }]);
});
