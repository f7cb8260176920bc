import { createCategory } from '@/lib/features/categories/editCategories';
import { deleteOrphanedFiles } from '@/lib/features/storage/deleteOrphanedFiles';
import { exportBackupBytes, restoreBackupBytes } from '@/test/support/backups';
import { FAULT_KINDS, runWithEachFault } from '@/test/support/faultInjection';
import { readLibrarySnapshot } from '@/test/support/librarySnapshot';
import { seedDocument } from '@/test/support/seedDocument';
import {
  expectCurrentSearchIndex,
  expectNoOrphanedOrMissingFile,
} from '@/test/support/storeConsistency';
import { createTestDependencies } from '@/test/support/testDependencies';

it.each(FAULT_KINDS)('restores everything or nothing after %s at any write', async (kind) => {
  const oldPhone = await createTestDependencies();
  const category = await createCategory(oldPhone, 'Travel');
  await seedDocument(oldPhone, { categoryId: category.id, pages: [{ text: 'Ferry' }] });
  await seedDocument(oldPhone, { pages: [{ codes: [{ format: 'qr', value: 'SEAT-14A' }] }] });
  const archiveBytes = await exportBackupBytes(oldPhone);
  const restoredSnapshot = await readLibrarySnapshot(oldPhone);

  const faultCount = await runWithEachFault(kind, {
    arrange: readLibrarySnapshot,
    act: (dependencies) => restoreBackupBytes(dependencies, archiveBytes),
    async assert(dependencies, emptySnapshot, { error }) {
      await deleteOrphanedFiles(dependencies);

      expect(await readLibrarySnapshot(dependencies)).toEqual(
        error ? emptySnapshot : restoredSnapshot,
      );
      await expectNoOrphanedOrMissingFile(dependencies);
      await expectCurrentSearchIndex(dependencies);
    },
  });

  expect(faultCount).toBeGreaterThan(10);
});

it.each(FAULT_KINDS)('keeps the source files that have no row after %s', async (kind) => {
  const oldPhone = await createTestDependencies();
  const { pages } = await seedDocument(oldPhone, { pages: [{}, {}, {}] });
  const archiveBytes = await exportBackupBytes(oldPhone);
  const intactBytes = await oldPhone.fileStore.readBytes(pages[0].sourcePath);

  await runWithEachFault(kind, {
    async arrange({ fileStore }) {
      await fileStore.writeBytes(pages[0].sourcePath, intactBytes);
      await fileStore.writeBytes(pages[1].sourcePath, intactBytes.subarray(0, 20));
    },
    act: (dependencies) => restoreBackupBytes(dependencies, archiveBytes),
    async assert(dependencies, _context, { error }) {
      await deleteOrphanedFiles(dependencies);

      const existsFlags = await Promise.all(
        pages.map((page) => dependencies.fileStore.exists(page.sourcePath)),
      );
      expect(existsFlags).toEqual([true, true, error === null]);
    },
  });
});
