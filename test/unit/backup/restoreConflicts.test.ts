import { listCategories } from '@/lib/features/categories/categoryRows';
import { createCategory } from '@/lib/features/categories/editCategories';
import { updateDocuments } from '@/lib/features/documents/updateDocuments';
import { createEditDraft } from '@/lib/features/drafts/draft';
import { listDrafts } from '@/lib/features/drafts/draftRows';
import { savePageEdits } from '@/lib/features/drafts/savePageEdits';
import { deleteRecordedFiles } from '@/lib/features/storage/fileDeletions';
import { moveToTrash } from '@/lib/features/trash/trashRows';
import { CancellationError } from '@/lib/foundation/errors/cancellation';
import { editEntry, exportBytes, restoreBytes } from '@/test/support/backups';
import { storeEdits } from '@/test/support/drafts';
import { readLibrarySnapshot } from '@/test/support/librarySnapshot';
import { seedDocument } from '@/test/support/seedDocument';
import {
  expectCurrentSearchIndex,
  expectNoStrayOrMissingFile,
} from '@/test/support/storeConsistency';
import { createTestDependencies } from '@/test/support/testDependencies';
import { setUpWatchSync } from '@/test/support/watchSync';

const PAGES = [{ text: 'Rent', codes: [{ format: 'qr', value: 'REF-7' }] }, { text: 'Terms' }];

/** Returns a library of one document, and a backup of it. */
async function createLibrary() {
  const phone = await createTestDependencies();
  const { document, pages } = await seedDocument(phone, { pages: PAGES });
  return { phone, id: document.id, pages, bytes: await exportBytes(phone) };
}

/** Like `createLibrary`, with notes that were added after the backup. */
async function createEditedLibrary() {
  const library = await createLibrary();
  await updateDocuments(library.phone, [library.id], { notes: 'Mine' });
  return library;
}

function answer(resolution) {
  return { resolveConflicts: jest.fn().mockResolvedValue(resolution) };
}

function listDocuments({ database }) {
  return database.query(
    `SELECT id, title, notes, page_count AS pageCount, deleted_at IS NOT NULL AS isInTrash
     FROM documents ORDER BY row_id`,
  );
}

function trashDocument({ database, clock }, id) {
  return database.runTransaction((transaction) => moveToTrash(transaction, [id], clock.getTime()));
}

async function editPages(phone, id, edit) {
  await savePageEdits(phone, await storeEdits(phone, await createEditDraft(phone, id), [edit]));
}

describe('the question', () => {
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
  ])('names a difference in the %s (case %#)', async (difference, edit) => {
    const library = await createLibrary();
    await edit(library);
    const options = answer('keepMine');

    await restoreBytes(library.phone, library.bytes, options);

    expect(options.resolveConflicts.mock.calls).toMatchObject([[[{ differences: [difference] }]]]);
  });

  it('is asked once for several documents', async () => {
    const { phone, id } = await createLibrary();
    const { document } = await seedDocument(phone);
    const bytes = await exportBytes(phone);
    await updateDocuments(phone, [id, document.id], { notes: 'Mine' });
    const options = answer('keepBoth');

    await restoreBytes(phone, bytes, options);

    expect(options.resolveConflicts.mock.calls).toMatchObject([[[{ id }, { id: document.id }]]]);
  });

  it('is not asked for a star, a category or recognized text, which stay as they are', async () => {
    const { phone, id, bytes } = await createLibrary();
    const category = await createCategory(phone, 'Home');
    await updateDocuments(phone, [id], { isFavorite: true, categoryId: category.id });
    await phone.sqlDriver.execute("UPDATE pages SET ocr_text = 'Read again'; DELETE FROM codes");
    const expectedSnapshot = await readLibrarySnapshot(phone);

    await restoreBytes(phone, bytes);

    expect(await readLibrarySnapshot(phone)).toEqual(expectedSnapshot);
  });

  it('holds no lock while it waits', async () => {
    const { phone, bytes } = await createEditedLibrary();
    let isLocked;

    await restoreBytes(phone, bytes, {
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

    await expect(restoreBytes(phone, bytes, { resolveConflicts })).rejects.toThrow(
      CancellationError,
    );

    expect(await readLibrarySnapshot(phone)).toEqual(expectedSnapshot);
  });
});

describe('Keep both', () => {
  it('keeps my edits although the backup’s copy was starred later', async () => {
    const { phone: phoneA, id, pages, bytes } = await createLibrary();
    const phoneB = await createTestDependencies();
    await restoreBytes(phoneB, bytes);
    await updateDocuments(phoneB, [id], { notes: 'Mine' });
    await editPages(phoneB, id, { type: 'delete', pageIds: [pages[1].id] });
    phoneA.clock.advance(60_000);
    await updateDocuments(phoneA, [id], { isFavorite: true });

    await restoreBytes(phoneB, await exportBytes(phoneA), answer('keepBoth'));

    expect(await listDocuments(phoneB)).toMatchObject([
      { id, title: 'Lease', notes: 'Mine', pageCount: 1, isInTrash: 0 },
      { title: 'Lease (from backup)', notes: '', pageCount: 2, isInTrash: 0 },
    ]);
    await expectNoStrayOrMissingFile(phoneB);
    await expectCurrentSearchIndex(phoneB);
  });

  it('gives each copy its own codes', async () => {
    const { phone, bytes } = await createEditedLibrary();

    await restoreBytes(phone, bytes, answer('keepBoth'));

    expect((await readLibrarySnapshot(phone)).documents).toMatchObject([
      { codes: [{ value: 'REF-7' }] },
      { codes: [{ value: 'REF-7' }] },
    ]);
  });

  it('keeps the shared files when one copy is deleted permanently', async () => {
    const { phone, id, bytes } = await createEditedLibrary();
    await restoreBytes(phone, bytes, answer('keepBoth'));

    await phone.sqlDriver.run('DELETE FROM documents WHERE id = ?', [id]);
    await deleteRecordedFiles(phone);

    expect(await phone.fileStore.list('sources')).toHaveLength(PAGES.length);
  });

  it('keeps a title that has no room for the suffix', async () => {
    const phone = await createTestDependencies();
    const title = 'A'.repeat(80);
    const { document } = await seedDocument(phone, { title });
    const bytes = await exportBytes(phone);
    await updateDocuments(phone, [document.id], { notes: 'Mine' });

    await restoreBytes(phone, bytes, answer('keepBoth'));

    expect(await listDocuments(phone)).toMatchObject([{ title }, { title }]);
  });

  it('adds only the missing copy when both travel back to the first phone', async () => {
    const { phone: phoneB, bytes } = await createEditedLibrary();
    const phoneA = await createTestDependencies();
    await restoreBytes(phoneA, bytes);
    await restoreBytes(phoneB, bytes, answer('keepBoth'));

    await restoreBytes(phoneA, await exportBytes(phoneB));

    expect(await listDocuments(phoneA)).toMatchObject([{ notes: '' }, { notes: 'Mine' }]);
  });
});

describe('Keep mine', () => {
  it('adds neither the document nor its files', async () => {
    const { phone, id, pages, bytes } = await createLibrary();
    await editPages(phone, id, { type: 'delete', pageIds: [pages[1].id] });
    const expectedSnapshot = await readLibrarySnapshot(phone);

    const { documentCounts } = await restoreBytes(phone, bytes, answer('keepMine'));

    expect(documentCounts).toMatchObject({ keepMine: 1, added: 0 });
    expect(await readLibrarySnapshot(phone)).toEqual(expectedSnapshot);
  });
});

describe('Use the backup’s', () => {
  it('moves mine to Recently Deleted', async () => {
    const { phone, id, bytes } = await createEditedLibrary();

    await restoreBytes(phone, bytes, answer('useBackup'));

    expect(await listDocuments(phone)).toMatchObject([
      { id, notes: 'Mine', isInTrash: 1 },
      { title: 'Lease', notes: '', isInTrash: 0 },
    ]);
  });

  it('keeps the Edit Pages draft of mine', async () => {
    const { phone, id, pages, bytes } = await createEditedLibrary();
    await storeEdits(phone, await createEditDraft(phone, id), [
      { type: 'delete', pageIds: [pages[0].id] },
    ]);
    const expectedDrafts = await listDrafts(phone.database);

    await restoreBytes(phone, bytes, answer('useBackup'));
    await phone.sqlDriver.execute('UPDATE documents SET deleted_at = NULL');

    expect(await listDrafts(phone.database)).toEqual(expectedDrafts);
  });

  it('takes mine off the watch, after saying that it is there', async () => {
    const { dependencies, documentId, sendDocument, getItem } = await setUpWatchSync();
    const bytes = await exportBytes(dependencies);
    await updateDocuments(dependencies, [documentId], { notes: 'Mine' });
    await sendDocument();
    const options = answer('useBackup');

    await restoreBytes(dependencies, bytes, options);

    expect(options.resolveConflicts.mock.lastCall).toMatchObject([[{ isOnWatch: true }]]);
    expect(await getItem()).toBeNull();
  });

  it('keeps both when the backup’s copy lacks an image', async () => {
    const { phone, id, pages, bytes } = await createLibrary();
    await editPages(phone, id, { type: 'delete', pageIds: [pages[1].id] });
    const damagedBytes = editEntry(bytes, 'page-002.jpg', () => null);

    const { documentCounts } = await restoreBytes(phone, damagedBytes, answer('useBackup'));

    expect(documentCounts).toMatchObject({ keepBoth: 1, useBackup: 0 });
    expect(await listDocuments(phone)).toMatchObject([{ isInTrash: 0 }, { isInTrash: 0 }]);
  });

  it('compares a later backup with the copy that it added', async () => {
    const { phone: phoneB, id, bytes } = await createEditedLibrary();
    const phoneA = await createTestDependencies();
    await restoreBytes(phoneA, bytes);
    await restoreBytes(phoneB, bytes, answer('useBackup'));
    await updateDocuments(phoneA, [id], { notes: 'Later' });

    await restoreBytes(phoneB, await exportBytes(phoneA), answer('useBackup'));

    expect(await listDocuments(phoneB)).toMatchObject([
      { notes: 'Mine', isInTrash: 1 },
      { notes: '', isInTrash: 1 },
      { notes: 'Later', isInTrash: 0 },
    ]);
  });
});

it.each(['keepBoth', 'useBackup'])(
  'neither asks nor adds when the same backup is restored again after %s',
  async (resolution) => {
    const { phone, bytes } = await createEditedLibrary();
    await restoreBytes(phone, bytes, answer(resolution));
    const expectedDocuments = await listDocuments(phone);

    await restoreBytes(phone, bytes);

    expect(await listDocuments(phone)).toEqual(expectedDocuments);
  },
);

describe('a copy in Recently Deleted', () => {
  it('comes back if it is identical', async () => {
    const { phone, id, bytes } = await createLibrary();
    await trashDocument(phone, id);

    const { documentCounts } = await restoreBytes(phone, bytes);

    expect(documentCounts.undeleted).toBe(1);
    expect(await listDocuments(phone)).toMatchObject([{ id, isInTrash: 0 }]);
  });

  it('stays there if it differs, and the backup’s is added without a question', async () => {
    const { phone, id, bytes } = await createEditedLibrary();
    await trashDocument(phone, id);

    await restoreBytes(phone, bytes);

    expect(await listDocuments(phone)).toMatchObject([
      { id, notes: 'Mine', isInTrash: 1 },
      { title: 'Lease', notes: '', isInTrash: 0 },
    ]);
  });

  it('is added from the backup if it expires during the question', async () => {
    const { phone, id } = await createLibrary();
    const { document } = await seedDocument(phone, { title: 'Ticket' });
    const bytes = await exportBytes(phone);
    await updateDocuments(phone, [id], { notes: 'Mine' });
    await trashDocument(phone, document.id);

    await restoreBytes(phone, bytes, {
      async resolveConflicts() {
        await phone.sqlDriver.run('DELETE FROM documents WHERE id = ?', [document.id]);
        await deleteRecordedFiles(phone);
        return 'keepMine';
      },
    });

    expect(await listDocuments(phone)).toMatchObject([{ id }, { title: 'Ticket', isInTrash: 0 }]);
    await expectNoStrayOrMissingFile(phone);
  });
});
