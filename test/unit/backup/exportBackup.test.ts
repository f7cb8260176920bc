import { strFromU8, unzipSync } from 'fflate';

import { exportBackup } from '@/lib/features/backup/exportBackup';
import { EXPORTS_DIRECTORY } from '@/lib/features/storage/directories';
import { deleteRecordedFiles, recordFileDeletions } from '@/lib/features/storage/fileDeletions';
import { moveToTrash } from '@/lib/features/trash/trashRows';
import { CancellationError } from '@/lib/foundation/errors/cancellation';
import { StorageFullError } from '@/lib/foundation/errors/storageFull';
import { createBackupOptions, exportBackupBytes, restoreBackupBytes } from '@/test/support/backups';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

it('names each directory after its document, with unsafe characters removed', async () => {
  const dependencies = await createTestDependencies();
  const { document } = await seedDocument(dependencies, { title: '../Café: 1/2' });

  const entries = unzipSync(await exportBackupBytes(dependencies));

  const directory = `documents/Café 1 2 (${document.id})`;
  expect(Object.keys(entries)).toEqual([
    `${directory}/text.txt`,
    `${directory}/page-001.json`,
    `${directory}/page-001.jpg`,
    `${directory}/document.json`,
    'wristfolio-backup.json',
  ]);
});

it('writes the notes, text and codes as plain text', async () => {
  const dependencies = await createTestDependencies();
  const pages = [{ text: 'Rent is due', codes: [{ format: 'qr', value: 'REF-7' }] }];
  const { document } = await seedDocument(dependencies, { notes: 'Renew', pages });

  const entries = unzipSync(await exportBackupBytes(dependencies));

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

it('rejects if the source files exceed the free storage', async () => {
  const dependencies = await createTestDependencies();
  await seedDocument(dependencies);
  jest.spyOn(dependencies.fileStore, 'getAvailableByteCount').mockResolvedValue(10);

  await expect(exportBackupBytes(dependencies)).rejects.toThrow(StorageFullError);
});

async function seedTrashedDocument(dependencies, fields = {}) {
  const seeded = await seedDocument(dependencies, fields);
  await dependencies.database.runTransaction((transaction) =>
    moveToTrash(transaction, [seeded.document.id], dependencies.clock.getTime()),
  );
  return seeded;
}

function failQueries({ sqlDriver }, shouldFail) {
  const { query } = sqlDriver;
  sqlDriver.query = async (sql, parameters = []) => {
    if (shouldFail(sql, parameters)) throw new Error('database disk image is malformed');
    return query(sql, parameters);
  };
}

it('excludes Recently Deleted', async () => {
  const dependencies = await createTestDependencies();
  await seedTrashedDocument(dependencies);

  const entries = unzipSync(await exportBackupBytes(dependencies));

  expect(Object.keys(entries)).toEqual(['wristfolio-backup.json']);
});

it('needs no space for the files of Recently Deleted', async () => {
  const dependencies = await createTestDependencies();
  await seedDocument(dependencies);
  await seedTrashedDocument(dependencies, { pages: [{ text: 'word '.repeat(10_000) }] });
  jest.spyOn(dependencies.fileStore, 'getAvailableByteCount').mockResolvedValue(10_000);

  const result = await exportBackup(dependencies, createBackupOptions());

  expect(result.documentCount).toBe(1);
});

describe('an unreadable part', () => {
  it.each([
    ['missing', ({ fileStore }, path) => fileStore.delete(path)],
    ['empty', ({ fileStore }, path) => fileStore.writeBytes(path, new Uint8Array(0))],
    [
      'unreadable',
      ({ fileStore }, path) => {
        const { openReader } = fileStore;
        fileStore.openReader = async (openedPath) => ({
          ...(await openReader(openedPath)),
          ...(openedPath === path && { read: () => Promise.reject(new Error('EIO')) }),
        });
      },
    ],
  ])('reports a page whose file is %s, and exports the rest', async (_description, damageFile) => {
    const [oldPhone, newPhone] = [await createTestDependencies(), await createTestDependencies()];
    const { pages } = await seedDocument(oldPhone, { pages: [{}, {}, {}] });
    await damageFile(oldPhone, pages[1].sourcePath);

    const { path, omissions } = await exportBackup(oldPhone, createBackupOptions());
    await restoreBackupBytes(newPhone, await oldPhone.fileStore.readBytes(path));

    expect(omissions).toEqual([{ type: 'images', title: 'Lease', pageNumbers: [2] }]);
    expect(await newPhone.fileStore.list('sources')).toHaveLength(2);
  });

  it('reports a missing original', async () => {
    const dependencies = await createTestDependencies();
    await seedDocument(dependencies, { originalPath: 'sources/original.pdf' });

    const { omissions } = await exportBackup(dependencies, createBackupOptions());

    expect(omissions).toEqual([{ type: 'original', title: 'Lease' }]);
  });

  it('reports a page whose row cannot be read', async () => {
    const dependencies = await createTestDependencies();
    const { pages } = await seedDocument(dependencies, { pages: [{}, {}] });
    failQueries(dependencies, (_sql, [id]) => id === pages[1].id);

    const { omissions } = await exportBackup(dependencies, createBackupOptions());

    expect(omissions).toEqual([{ type: 'text', title: 'Lease', pageNumbers: [2] }]);
  });

  it('reports a document whose pages cannot be listed', async () => {
    const dependencies = await createTestDependencies();
    const { document } = await seedDocument(dependencies);
    failQueries(dependencies, (sql, [id]) => id === document.id && sql.includes('FROM pages'));

    const { omissions } = await exportBackup(dependencies, createBackupOptions());

    expect(omissions).toEqual([{ type: 'document', title: 'Lease' }]);
  });

  it('counts a document whose own row cannot be read', async () => {
    const dependencies = await createTestDependencies();
    const { document } = await seedDocument(dependencies);
    await seedDocument(dependencies);
    failQueries(dependencies, (_sql, [id]) => id === document.id);

    const result = await exportBackup(dependencies, createBackupOptions());

    expect(result).toMatchObject({
      documentCount: 1,
      omissions: [{ type: 'unidentifiedDocuments', count: 1 }],
    });
  });
});

describe('a deletion', () => {
  it('keeps the archive when a document expires from Recently Deleted', async () => {
    const dependencies = await createTestDependencies();
    const { document } = await seedTrashedDocument(dependencies);
    const { path } = await exportBackup(dependencies, createBackupOptions());

    await dependencies.sqlDriver.run('DELETE FROM documents WHERE id = ?', [document.id]);
    await deleteRecordedFiles(dependencies);

    expect(await dependencies.fileStore.exists(path)).toBe(true);
  });

  it('keeps the archive when the record of an earlier deletion is processed', async () => {
    const dependencies = await createTestDependencies();
    await recordFileDeletions(dependencies.sqlDriver, [EXPORTS_DIRECTORY]);
    const { path } = await exportBackup(dependencies, createBackupOptions());

    await deleteRecordedFiles(dependencies);

    expect(await dependencies.fileStore.exists(path)).toBe(true);
  });

  it('deletes the archive when a document moves to Recently Deleted', async () => {
    const dependencies = await createTestDependencies();
    const { path } = await exportBackup(dependencies, createBackupOptions());

    await seedTrashedDocument(dependencies);
    await deleteRecordedFiles(dependencies);

    expect(await dependencies.fileStore.exists(path)).toBe(false);
  });

  it('fails an export whose file it deleted', async () => {
    const dependencies = await createTestDependencies();
    await seedDocument(dependencies);
    const { openReader } = dependencies.fileStore;
    dependencies.fileStore.openReader = async (path) => {
      await dependencies.fileStore.delete(EXPORTS_DIRECTORY);
      return openReader(path);
    };

    await expect(exportBackup(dependencies, createBackupOptions())).rejects.toThrow('was deleted');
  });
});
