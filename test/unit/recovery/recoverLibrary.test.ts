import fs from 'node:fs';

import { isDatabaseDamagedError } from '@/lib/database/damage';
import {
  createCategory,
  deleteCategory,
  renameCategory,
} from '@/lib/features/categories/editCategories';
import { deleteDocuments } from '@/lib/features/documents/deleteDocuments';
import { getDocument } from '@/lib/features/documents/documentRows';
import { updateDocuments } from '@/lib/features/documents/updateDocuments';
import { isLockEnabled, storeLockEnabled } from '@/lib/features/lock/lockSetting';
import { listPages } from '@/lib/features/pages/pageRows';
import { recoverLibrary } from '@/lib/features/recovery/recoverLibrary';
import { deleteOrphanedFiles } from '@/lib/features/storage/deleteOrphanedFiles';
import { createRuntime } from '@/lib/runtime/runtime';
import { createFakeServices } from '@/test/fakes/fakeServices';
import expected from '@/test/fixtures/format-1/expected.json';
import { registerCleanup } from '@/test/support/cleanups';
import { DAMAGE_FUNCTIONS, zeroPageWithText, zeroRootPage } from '@/test/support/databaseDamage';
import { readLibrarySnapshot } from '@/test/support/librarySnapshot';
import { searchTitles } from '@/test/support/searchTitles';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

let dependencies;
let document;
let pages;
beforeEach(async () => {
  dependencies = await createTestDependencies();
  const category = await createCategory(dependencies, 'Home');
  ({ document, pages } = await seedDocument(dependencies, {
    categoryId: category.id,
    notes: 'Signed in March',
    pages: [{ text: 'Zeppelin', codes: [{ format: 'qr', value: 'ticket' }] }, {}],
  }));
});

describe.each(Object.entries(DAMAGE_FUNCTIONS))(
  'with a database that is %s',
  (_description, damageDatabase) => {
    beforeEach(() => damageDatabase(dependencies));

    it('classifies a failed read as damage', async () => {
      const error = await getDocument(dependencies.database, document.id).catch((reason) => reason);

      expect(isDatabaseDamagedError(error)).toBe(true);
    });

    it('keeps every source file through the next launch', async () => {
      await recoverLibrary(dependencies);
      await deleteOrphanedFiles(dependencies);

      expect(await dependencies.fileStore.list('sources')).toHaveLength(pages.length);
    });

    it('leaves a database that accepts new documents', async () => {
      await recoverLibrary(dependencies);

      await seedDocument(dependencies, { title: 'Passport' });

      expect(await searchTitles(dependencies, 'passport')).toEqual(['Passport']);
    });
  },
);

it('seeks no row of a table whose schema is lost', async () => {
  const { sqlDriver } = dependencies;
  const bytes = sqlDriver.exportBytes();
  sqlDriver.replaceBytes(bytes.slice(0, bytes.length / 10));
  const querySpy = jest.spyOn(sqlDriver, 'query');

  await recoverLibrary(dependencies);

  expect(querySpy.mock.calls.filter(([sql]) => sql.includes('sourceRowId'))).toEqual([]);
});

it.each([
  'search_text_data',
  'pages_by_document',
  'documents_by_created',
  'document_counts',
  'drafts',
])('salvages the entire library if %s is damaged', async (name) => {
  const snapshot = await readLibrarySnapshot(dependencies);
  await zeroRootPage(dependencies, name);

  await recoverLibrary(dependencies);

  expect(await readLibrarySnapshot(dependencies)).toEqual(snapshot);
});

it('finds the salvaged text', async () => {
  await zeroRootPage(dependencies, 'search_text_data');

  await recoverLibrary(dependencies);

  expect(await searchTitles(dependencies, 'zeppelin march')).toEqual(['Lease']);
});

it('salvages the documents on both sides of a damaged page', async () => {
  for (let index = 0; index < 40; index++) {
    await seedDocument(dependencies, { notes: `Note ${index}!`.padEnd(1900, '.') });
  }
  await dependencies.database.vacuum();
  zeroPageWithText(dependencies, 'Note 20!');

  const documentCount = await recoverLibrary(dependencies);

  // A database page holds up to four of these rows.
  expect(documentCount).toBeGreaterThanOrEqual(37);
});

it('keeps the imported file of a document whose pages were lost', async () => {
  await dependencies.fileStore.writeBytes('sources/original.pdf', Uint8Array.of(1));
  await seedDocument(dependencies, { originalPath: 'sources/original.pdf' });
  await zeroRootPage(dependencies, 'pages');

  await recoverLibrary(dependencies);
  await deleteOrphanedFiles(dependencies);

  expect(await dependencies.fileStore.exists('sources/original.pdf')).toBe(true);
});

it('leaves a document uncategorized if its category was lost', async () => {
  await zeroRootPage(dependencies, 'categories');

  await recoverLibrary(dependencies);

  expect(await getDocument(dependencies.database, document.id)).toEqual({
    ...document,
    categoryId: null,
  });
});

it('scans the pages again if their codes were lost', async () => {
  await zeroRootPage(dependencies, 'codes');

  await recoverLibrary(dependencies);

  const [firstPage] = await listPages(dependencies.database, document.id);
  expect(firstPage.codeScanStatus).toBe('pending');
});

it('salvages a version 1 library', async () => {
  const services = await createFakeServices(fs.readFileSync('test/fixtures/format-1/library.db'));
  await zeroRootPage(services, 'search_text_data');

  expect(await recoverLibrary(services)).toBe(expected.library.documents.length);
});

it('moves the damaged file to damaged-databases', async () => {
  await zeroRootPage(dependencies, 'documents');
  const damagedByteCount = dependencies.sqlDriver.exportBytes().length;

  await recoverLibrary(dependencies);

  expect(await dependencies.fileStore.getByteCount('damaged-databases')).toBe(damagedByteCount);
});

it('deletes the damaged file when a document that it holds is deleted permanently', async () => {
  await recoverLibrary(dependencies);

  await deleteDocuments(dependencies, [document.id]);

  expect(await dependencies.fileStore.exists('damaged-databases')).toBe(false);
});

it('deletes the damaged file when a note that it holds is cleared', async () => {
  await recoverLibrary(dependencies);

  await updateDocuments(dependencies, [document.id], { notes: '' });
  await deleteOrphanedFiles(dependencies);

  expect(await dependencies.fileStore.exists('damaged-databases')).toBe(false);
});

it.each([
  ['renamed', () => renameCategory(dependencies, document.categoryId, 'Flat')],
  ['deleted', () => deleteCategory(dependencies, document.categoryId)],
])(
  'deletes the damaged file when a category that it holds is %s',
  async (_description, removeName) => {
    await recoverLibrary(dependencies);

    await removeName();
    await deleteOrphanedFiles(dependencies);

    expect(await dependencies.fileStore.exists('damaged-databases')).toBe(false);
  },
);

it('changes nothing on full storage', async () => {
  const bytesBefore = dependencies.sqlDriver.exportBytes();
  jest
    .spyOn(dependencies.databaseFiles, 'createReplacement')
    .mockRejectedValue(new Error('ENOSPC'));

  await expect(recoverLibrary(dependencies)).rejects.toThrow('ENOSPC');

  expect(Buffer.compare(dependencies.sqlDriver.exportBytes(), bytesBefore)).toBe(0);
});

it('keeps the app lock of a running app, although its row was lost', async () => {
  await storeLockEnabled(dependencies, true);
  const runtime = await createRuntime(dependencies);
  registerCleanup(runtime.stopBackgroundWork);
  await zeroRootPage(dependencies, 'preferences');

  await runtime.recoverLibrary();

  expect(await isLockEnabled(runtime.database)).toBe(true);
});
