import { createCategory } from '@/lib/features/categories/editCategories';
import { listDrafts } from '@/lib/features/drafts/draftRows';
import { storeLockEnabled } from '@/lib/features/lock/lockSetting';
import { deleteAllData, resumeDeleteAllData } from '@/lib/features/reset/deleteAllData';
import { DEFAULT_SETTINGS, getSettings, updateSettings } from '@/lib/features/settings/settings';
import { deleteOrphanedFiles } from '@/lib/features/storage/deleteOrphanedFiles';
import { createRuntime } from '@/lib/runtime/runtime';
import { registerCleanup } from '@/test/support/cleanups';
import { DAMAGE_FUNCTIONS } from '@/test/support/databaseDamage';
import { seedPdfDraft } from '@/test/support/drafts';
import { FAULT_KINDS, runWithEachFault } from '@/test/support/faultInjection';
import { readLibrarySnapshot } from '@/test/support/librarySnapshot';
import { seedDocument } from '@/test/support/seedDocument';
import {
  expectCurrentSearchIndex,
  expectNoOrphanedOrMissingFile,
  listStoredFiles,
} from '@/test/support/storeConsistency';
import { createTestDependencies } from '@/test/support/testDependencies';

const EMPTY_STATE = { documents: [], categories: [], fileHashes: {}, drafts: [] };

async function readState(dependencies) {
  return {
    ...(await readLibrarySnapshot(dependencies)),
    drafts: await listDrafts(dependencies.database),
  };
}

async function seedLibrary(dependencies) {
  const category = await createCategory(dependencies, 'Zanzibar');
  await seedDocument(dependencies, {
    categoryId: category.id,
    pages: [{ text: 'Zanzibar ferry' }],
  });
  await seedPdfDraft(dependencies, [{ embeddedText: 'Zanzibar' }], 'Zanzibar.pdf');
  await updateSettings(dependencies, { diagnosticsEnabled: true });
  return readState(dependencies);
}

it('leaves no word of the content in the database', async () => {
  const dependencies = await createTestDependencies();
  await seedLibrary(dependencies);

  await deleteAllData(dependencies);

  expect(Buffer.from(dependencies.sqlDriver.exportBytes()).toString('latin1')).not.toMatch(
    /anzibar/,
  );
});

it('leaves no file', async () => {
  const dependencies = await createTestDependencies();
  await seedLibrary(dependencies);

  await deleteAllData(dependencies);

  expect(listStoredFiles(dependencies)).toEqual([]);
});

it('resets the settings', async () => {
  const dependencies = await createTestDependencies();
  await seedLibrary(dependencies);

  await deleteAllData(dependencies);

  expect(await getSettings(dependencies)).toEqual(DEFAULT_SETTINGS);
});

it('disables the app lock', async () => {
  const dependencies = await createTestDependencies();
  await storeLockEnabled(dependencies, true);
  const runtime = await createRuntime(dependencies);
  registerCleanup(runtime.stopBackgroundWork);

  await runtime.deleteAllData();

  expect(runtime.appLock.getState().isEnabled).toBe(false);
});

it.each(Object.entries(DAMAGE_FUNCTIONS))(
  'empties a library whose database is %s',
  async (_description, damageDatabase) => {
    const dependencies = await createTestDependencies();
    await seedLibrary(dependencies);
    await damageDatabase(dependencies);

    await deleteAllData(dependencies);

    expect(await readState(dependencies)).toEqual(EMPTY_STATE);
  },
);

it('succeeds if storage is too full for the marker', async () => {
  const dependencies = await createTestDependencies();
  await seedLibrary(dependencies);
  jest.spyOn(dependencies.fileStore, 'writeBytes').mockRejectedValue(new Error('ENOSPC'));

  await deleteAllData(dependencies);

  expect(await readState(dependencies)).toEqual(EMPTY_STATE);
});

it('finishes at the next launch after a kill', async () => {
  const dependencies = await createTestDependencies();
  await seedLibrary(dependencies);
  const failAsKilled = () => Promise.reject(new Error('The process was killed'));
  const { fileStore } = dependencies;
  const deleteUntilKilled = async (path) =>
    (await fileStore.exists('delete-all-data.marker')) ? failAsKilled() : fileStore.delete(path);
  await deleteAllData({
    ...dependencies,
    databaseFiles: { delete: failAsKilled },
    fileStore: { ...fileStore, delete: deleteUntilKilled },
  }).catch(() => undefined);

  const runtime = await createRuntime(dependencies);

  expect(await readState(runtime)).toEqual(EMPTY_STATE);
});

it.each(FAULT_KINDS)('leaves the entire library or nothing after %s at any write', async (kind) => {
  const faultCount = await runWithEachFault(kind, {
    arrange: seedLibrary,
    act: deleteAllData,
    async assert(dependencies, previousState, { error }) {
      await resumeDeleteAllData(dependencies);
      await deleteOrphanedFiles(dependencies);

      // Files that a reported failure leaves are offered as recovered pages, until it is repeated.
      expect([previousState.documents, []]).toContainEqual(
        (await readState(dependencies)).documents,
      );
      if (error) await deleteAllData(dependencies);
      expect(await readState(dependencies)).toEqual(EMPTY_STATE);
      await expectNoOrphanedOrMissingFile(dependencies);
      await expectCurrentSearchIndex(dependencies);
    },
  });

  expect(faultCount).toBeGreaterThan(10);
});
