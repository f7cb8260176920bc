import { ensureVariant } from '@/lib/features/pages/pageFiles';
import { SWEEP_BATCH_SIZE, sweepStorage } from '@/lib/features/storage/sweepStorage';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

it.each(['sources/stray.jpg', 'derived/stray/r0.thumbnail.jpg', 'temporary/exports/Lease.pdf'])(
  'deletes the unreferenced file %s',
  async (path) => {
    const dependencies = await createTestDependencies();
    await dependencies.fileStore.writeBytes(path, new Uint8Array(1));

    await sweepStorage(dependencies);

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

  await sweepStorage(dependencies);

  expect(await Promise.all(paths.map(dependencies.fileStore.exists))).toEqual([true, true, true]);
});

it('deletes more unreferenced files than one batch holds', async () => {
  const dependencies = await createTestDependencies();
  for (let index = 0; index <= SWEEP_BATCH_SIZE; index++) {
    await dependencies.fileStore.writeBytes(`sources/stray-${index}.jpg`, new Uint8Array(1));
  }

  await sweepStorage(dependencies);

  expect(await dependencies.fileStore.list('sources')).toEqual([]);
});
