import { listCategories } from '@/lib/features/categories/categoryRows';
import { createCategory } from '@/lib/features/categories/editCategories';
import { updateDocuments } from '@/lib/features/documents/updateDocuments';
import { deleteRecordedFiles } from '@/lib/features/storage/fileDeletions';
import { moveToTrash } from '@/lib/features/trash/trashRows';
import { CancellationError } from '@/lib/foundation/errors/cancellation';
import { exportBackupBytes, restoreBackupBytes } from '@/test/support/backups';
import { readLibrarySnapshot } from '@/test/support/librarySnapshot';
import {
  createBackedUpLibrary,
  createConflictOptions,
  createEditedLibrary,
  editPages,
  listDocuments,
} from '@/test/support/restoreConflicts';
import { seedDocument } from '@/test/support/seedDocument';
import { expectNoOrphanedOrMissingFile } from '@/test/support/storeConsistency';

function trashDocument({ database, clock }, id) {
  return database.runTransaction((transaction) => moveToTrash(transaction, [id], clock.getTime()));
}

describe('resolveConflicts', () => {
  it.each([
    ['title', ({ phone, id }) => updateDocuments(phone, [id], { title: 'Flat' })],
    ['notes', ({ phone, id }) => updateDocuments(phone, [id], { notes: 'Mine' })],
    [
      'pages',
      ({ phone, id, pages }) => editPages(phone, id, { type: 'delete', pageIds: [pages[1].id] }),
    ],
    [
      'pages',
      ({ phone, id, pages }) => editPages(phone, id, { type: 'rotate', pageIds: [pages[1].id] }),
    ],
    ['pages', ({ phone }) => phone.sqlDriver.run('UPDATE pages SET order_index = -order_index')],
  ])('receives a difference in the %s (case %#)', async (difference, edit) => {
    const library = await createBackedUpLibrary();
    await edit(library);
    const options = createConflictOptions('keepMine');

    await restoreBackupBytes(library.phone, library.bytes, options);

    expect(options.resolveConflicts.mock.calls).toMatchObject([[[{ differences: [difference] }]]]);
  });

  it('is called once for several documents', async () => {
    const { phone, id } = await createBackedUpLibrary();
    const { document } = await seedDocument(phone);
    const bytes = await exportBackupBytes(phone);
    await updateDocuments(phone, [id, document.id], { notes: 'Mine' });
    const options = createConflictOptions('keepBoth');

    await restoreBackupBytes(phone, bytes, options);

    expect(options.resolveConflicts.mock.calls).toMatchObject([[[{ id }, { id: document.id }]]]);
  });

  it('is not called for a favorite flag, a category or recognized text, which stay unchanged', async () => {
    const { phone, id, bytes } = await createBackedUpLibrary();
    const category = await createCategory(phone, 'Home');
    await updateDocuments(phone, [id], { isFavorite: true, categoryId: category.id });
    await phone.sqlDriver.execute("UPDATE pages SET ocr_text = 'Read again'; DELETE FROM codes");
    const expectedSnapshot = await readLibrarySnapshot(phone);

    await restoreBackupBytes(phone, bytes);

    expect(await readLibrarySnapshot(phone)).toEqual(expectedSnapshot);
  });

  it('is called without a lock being held', async () => {
    const { phone, bytes } = await createEditedLibrary();
    let isLocked;

    await restoreBackupBytes(phone, bytes, {
      async resolveConflicts() {
        isLocked = phone.storageMutex.isLocked();
        await listCategories(phone.database);
        return 'keepMine';
      },
    });

    expect(isLocked).toBe(false);
  });

  it('leaves the library unchanged when it is cancelled', async () => {
    const { phone, bytes } = await createEditedLibrary();
    const expectedSnapshot = await readLibrarySnapshot(phone);
    const resolveConflicts = () => Promise.reject(new CancellationError());

    await expect(restoreBackupBytes(phone, bytes, { resolveConflicts })).rejects.toThrow(
      CancellationError,
    );

    expect(await readLibrarySnapshot(phone)).toEqual(expectedSnapshot);
  });
});

it.each(['keepBoth', 'useBackup'])(
  'reports no conflict and adds nothing when the same backup is restored again after %s',
  async (resolution) => {
    const { phone, bytes } = await createEditedLibrary();
    await restoreBackupBytes(phone, bytes, createConflictOptions(resolution));
    const expectedDocuments = await listDocuments(phone);

    await restoreBackupBytes(phone, bytes);

    expect(await listDocuments(phone)).toEqual(expectedDocuments);
  },
);

describe('a copy in Recently Deleted', () => {
  it('is restored if it is identical', async () => {
    const { phone, id, bytes } = await createBackedUpLibrary();
    await trashDocument(phone, id);

    const { documentCounts } = await restoreBackupBytes(phone, bytes);

    expect(documentCounts.undeleted).toBe(1);
    expect(await listDocuments(phone)).toMatchObject([{ id, isInTrash: 0 }]);
  });

  it('stays there if it differs, and the backup’s is added without a conflict', async () => {
    const { phone, id, bytes } = await createEditedLibrary();
    await trashDocument(phone, id);

    await restoreBackupBytes(phone, bytes);

    expect(await listDocuments(phone)).toMatchObject([
      { id, notes: 'Mine', isInTrash: 1 },
      { title: 'Lease', notes: '', isInTrash: 0 },
    ]);
  });

  it('is added from the backup if it expires during resolveConflicts', async () => {
    const { phone, id } = await createBackedUpLibrary();
    const { document } = await seedDocument(phone, { title: 'Ticket' });
    const bytes = await exportBackupBytes(phone);
    await updateDocuments(phone, [id], { notes: 'Mine' });
    await trashDocument(phone, document.id);

    await restoreBackupBytes(phone, bytes, {
      async resolveConflicts() {
        await phone.sqlDriver.run('DELETE FROM documents WHERE id = ?', [document.id]);
        await deleteRecordedFiles(phone);
        return 'keepMine';
      },
    });

    expect(await listDocuments(phone)).toMatchObject([{ id }, { title: 'Ticket', isInTrash: 0 }]);
    await expectNoOrphanedOrMissingFile(phone);
  });
});
