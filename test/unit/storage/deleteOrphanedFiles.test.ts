import { ensureVariant } from '@/lib/features/pages/pageFiles';
import { deleteOrphanedFiles, ORPHAN_BATCH_SIZE } from '@/lib/features/storage/deleteOrphanedFiles';
import { recordFileDeletions } from '@/lib/features/storage/fileDeletions';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

it.each(['derived/orphan/r0.thumbnail.jpg', 'temporary/exports/Lease.pdf'])(
  'deletes the unreferenced file %s',
  async (path) => {
    const dependencies = await createTestDependencies();
    await dependencies.fileStore.writeBytes(path, new Uint8Array(1));

    await deleteOrphanedFiles(dependencies);

    expect(await dependencies.fileStore.exists(path)).toBe(false);
  },
);

it('keeps the original, the source and the thumbnail of a saved page', async () => {
  const dependencies = await createTestDependencies();
  const originalPath = 'sources/original.pdf';
  await dependencies.fileStore.writeBytes(originalPath, new Uint8Array(1));
  const { pages } = await seedDocument(dependencies, { originalPath });
  const paths = [
    originalPath,
    pages[0].sourcePath,
    await ensureVariant(dependencies, pages[0], 'thumbnail'),
  ];

  await deleteOrphanedFiles(dependencies);

  expect(await Promise.all(paths.map(dependencies.fileStore.exists))).toEqual([true, true, true]);
});

it('deletes more unreferenced files than ORPHAN_BATCH_SIZE', async () => {
  const dependencies = await createTestDependencies();
  for (let index = 0; index <= ORPHAN_BATCH_SIZE; index++) {
    await dependencies.fileStore.writeBytes(
      `derived/orphan-${index}/r0.thumbnail.jpg`,
      new Uint8Array(1),
    );
  }

  await deleteOrphanedFiles(dependencies);

  expect(await dependencies.fileStore.list('derived')).toEqual([]);
});

it('keeps a source file that has no row and was not recorded for deletion', async () => {
  const dependencies = await createTestDependencies();
  await dependencies.fileStore.writeBytes('sources/scan.jpg', new Uint8Array(1));

  await deleteOrphanedFiles(dependencies);

  expect(await dependencies.fileStore.list('sources')).toEqual(['scan.jpg']);
});

it('deletes the source file of a page whose deletion was killed after its commit', async () => {
  const dependencies = await createTestDependencies();
  await seedDocument(dependencies);
  await dependencies.sqlDriver.run('DELETE FROM documents');

  await deleteOrphanedFiles(dependencies);

  expect(await dependencies.fileStore.list('sources')).toEqual([]);
});

it('keeps a recorded file that a page refers to', async () => {
  const dependencies = await createTestDependencies();
  const { pages } = await seedDocument(dependencies);
  await recordFileDeletions(dependencies.sqlDriver, [pages[0].sourcePath]);

  await deleteOrphanedFiles(dependencies);

  expect(await dependencies.fileStore.exists(pages[0].sourcePath)).toBe(true);
});
