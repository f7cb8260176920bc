import { updateDocuments } from '@/lib/features/documents/updateDocuments';
import { createEditDraft } from '@/lib/features/drafts/draft';
import { listDrafts } from '@/lib/features/drafts/draftRows';
import { deleteRecordedFiles } from '@/lib/features/storage/fileDeletions';
import { editEntry, exportBackupBytes, restoreBackupBytes } from '@/test/support/backups';
import { storeEdits } from '@/test/support/drafts';
import { readLibrarySnapshot } from '@/test/support/librarySnapshot';
import {
  createBackedUpLibrary,
  createConflictOptions,
  createEditedLibrary,
  editPages,
  listDocuments,
  PAGES,
} from '@/test/support/restoreConflicts';
import { seedDocument } from '@/test/support/seedDocument';
import {
  expectCurrentSearchIndex,
  expectNoOrphanedOrMissingFile,
} from '@/test/support/storeConsistency';
import { createTestDependencies } from '@/test/support/testDependencies';
import { setUpWatchSync } from '@/test/support/watchSync';

describe('Keep both', () => {
  it('keeps the library’s edits although the backup’s copy was updated later', async () => {
    const { phone: phoneA, id, pages, bytes } = await createBackedUpLibrary();
    const phoneB = await createTestDependencies();
    await restoreBackupBytes(phoneB, bytes);
    await updateDocuments(phoneB, [id], { notes: 'Mine' });
    await editPages(phoneB, id, { type: 'delete', pageIds: [pages[1].id] });
    phoneA.clock.advance(60_000);
    await updateDocuments(phoneA, [id], { isFavorite: true });

    await restoreBackupBytes(
      phoneB,
      await exportBackupBytes(phoneA),
      createConflictOptions('keepBoth'),
    );

    expect(await listDocuments(phoneB)).toMatchObject([
      { id, title: 'Lease', notes: 'Mine', pageCount: 1, isInTrash: 0 },
      { title: 'Lease (from backup)', notes: '', pageCount: 2, isInTrash: 0 },
    ]);
    await expectNoOrphanedOrMissingFile(phoneB);
    await expectCurrentSearchIndex(phoneB);
  });

  it('gives each copy its own codes', async () => {
    const { phone, bytes } = await createEditedLibrary();

    await restoreBackupBytes(phone, bytes, createConflictOptions('keepBoth'));

    expect((await readLibrarySnapshot(phone)).documents).toMatchObject([
      { codes: [{ value: 'REF-7' }] },
      { codes: [{ value: 'REF-7' }] },
    ]);
  });

  it('keeps the shared files when one copy is deleted permanently', async () => {
    const { phone, id, bytes } = await createEditedLibrary();
    await restoreBackupBytes(phone, bytes, createConflictOptions('keepBoth'));

    await phone.sqlDriver.run('DELETE FROM documents WHERE id = ?', [id]);
    await deleteRecordedFiles(phone);

    expect(await phone.fileStore.list('sources')).toHaveLength(PAGES.length);
  });

  it('omits the suffix if the title would exceed the limit', async () => {
    const phone = await createTestDependencies();
    const title = 'A'.repeat(80);
    const { document } = await seedDocument(phone, { title });
    const bytes = await exportBackupBytes(phone);
    await updateDocuments(phone, [document.id], { notes: 'Mine' });

    await restoreBackupBytes(phone, bytes, createConflictOptions('keepBoth'));

    expect(await listDocuments(phone)).toMatchObject([{ title }, { title }]);
  });

  it('adds only the missing copy when a backup of both is restored on the first phone', async () => {
    const { phone: phoneB, bytes } = await createEditedLibrary();
    const phoneA = await createTestDependencies();
    await restoreBackupBytes(phoneA, bytes);
    await restoreBackupBytes(phoneB, bytes, createConflictOptions('keepBoth'));

    await restoreBackupBytes(phoneA, await exportBackupBytes(phoneB));

    expect(await listDocuments(phoneA)).toMatchObject([{ notes: '' }, { notes: 'Mine' }]);
  });
});

describe('Keep mine', () => {
  it('adds neither the document nor its files', async () => {
    const { phone, id, pages, bytes } = await createBackedUpLibrary();
    await editPages(phone, id, { type: 'delete', pageIds: [pages[1].id] });
    const expectedSnapshot = await readLibrarySnapshot(phone);

    const { documentCounts } = await restoreBackupBytes(
      phone,
      bytes,
      createConflictOptions('keepMine'),
    );

    expect(documentCounts).toMatchObject({ keepMine: 1, added: 0 });
    expect(await readLibrarySnapshot(phone)).toEqual(expectedSnapshot);
  });
});

describe('Use the backup’s', () => {
  it('moves the library’s copy to Recently Deleted', async () => {
    const { phone, id, bytes } = await createEditedLibrary();

    await restoreBackupBytes(phone, bytes, createConflictOptions('useBackup'));

    expect(await listDocuments(phone)).toMatchObject([
      { id, notes: 'Mine', isInTrash: 1 },
      { title: 'Lease', notes: '', isInTrash: 0 },
    ]);
  });

  it('keeps the Edit Pages draft of the library’s copy', async () => {
    const { phone, id, pages, bytes } = await createEditedLibrary();
    await storeEdits(phone, await createEditDraft(phone, id), [
      { type: 'delete', pageIds: [pages[0].id] },
    ]);
    const expectedDrafts = await listDrafts(phone.database);

    await restoreBackupBytes(phone, bytes, createConflictOptions('useBackup'));
    await phone.sqlDriver.execute('UPDATE documents SET deleted_at = NULL');

    expect(await listDrafts(phone.database)).toEqual(expectedDrafts);
  });

  it('removes the library’s copy from the watch, after reporting it as isOnWatch', async () => {
    const { dependencies, documentId, sendDocument, getItem } = await setUpWatchSync();
    const bytes = await exportBackupBytes(dependencies);
    await updateDocuments(dependencies, [documentId], { notes: 'Mine' });
    await sendDocument();
    const options = createConflictOptions('useBackup');

    await restoreBackupBytes(dependencies, bytes, options);

    expect(options.resolveConflicts.mock.lastCall).toMatchObject([[{ isOnWatch: true }]]);
    expect(await getItem()).toBeNull();
  });

  it('keeps both when the backup’s copy lacks an image', async () => {
    const { phone, id, pages, bytes } = await createBackedUpLibrary();
    await editPages(phone, id, { type: 'delete', pageIds: [pages[1].id] });
    const damagedBytes = editEntry(bytes, 'page-002.jpg', () => null);

    const { documentCounts } = await restoreBackupBytes(
      phone,
      damagedBytes,
      createConflictOptions('useBackup'),
    );

    expect(documentCounts).toMatchObject({ keepBoth: 1, useBackup: 0 });
    expect(await listDocuments(phone)).toMatchObject([{ isInTrash: 0 }, { isInTrash: 0 }]);
  });

  it('compares a later backup with the copy that it added', async () => {
    const { phone: phoneB, id, bytes } = await createEditedLibrary();
    const phoneA = await createTestDependencies();
    await restoreBackupBytes(phoneA, bytes);
    await restoreBackupBytes(phoneB, bytes, createConflictOptions('useBackup'));
    await updateDocuments(phoneA, [id], { notes: 'Later' });

    await restoreBackupBytes(
      phoneB,
      await exportBackupBytes(phoneA),
      createConflictOptions('useBackup'),
    );

    expect(await listDocuments(phoneB)).toMatchObject([
      { notes: 'Mine', isInTrash: 1 },
      { notes: '', isInTrash: 1 },
      { notes: 'Later', isInTrash: 0 },
    ]);
  });
});
