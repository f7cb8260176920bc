import { deleteDocuments } from '@/lib/features/documents/deleteDocuments';
import { getDocument } from '@/lib/features/documents/documentRows';
import { ensureVariant } from '@/lib/features/pages/pageFiles';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

let dependencies;
beforeEach(async () => {
  dependencies = await createTestDependencies();
});

it('deletes only the given documents', async () => {
  const { document: deletedDocument } = await seedDocument(dependencies);
  const { document: keptDocument } = await seedDocument(dependencies);

  await deleteDocuments(dependencies, [deletedDocument.id]);

  expect(await getDocument(dependencies.database, deletedDocument.id)).toBeNull();
  expect(await getDocument(dependencies.database, keptDocument.id)).toEqual(keptDocument);
});

it('deletes the original, the source images and the derived images', async () => {
  await dependencies.fileStore.writeBytes('sources/original.pdf', new Uint8Array(8));
  const { document, pages } = await seedDocument(dependencies, {
    originalPath: 'sources/original.pdf',
  });
  await ensureVariant(dependencies, pages[0], 'thumbnail');

  await deleteDocuments(dependencies, [document.id]);

  expect(await dependencies.fileStore.getByteCount('')).toBe(0);
});

it('leaves no derived image that was being rendered meanwhile', async () => {
  const { imageProcessor } = dependencies;
  const { transformImage } = imageProcessor;
  const { document, pages } = await seedDocument(dependencies);
  imageProcessor.transformImage = (uri, transform) =>
    transformImage(uri, transform).finally(() => deleteDocuments(dependencies, [document.id]));

  await expect(ensureVariant(dependencies, pages[0], 'preview')).rejects.toThrow('was deleted');

  expect(await dependencies.fileStore.getByteCount('')).toBe(0);
});

it('succeeds on storage that is full until the derived images are deleted', async () => {
  const { fileStore, sqlDriver } = dependencies;
  const { run } = sqlDriver;
  const { document, pages } = await seedDocument(dependencies);
  const thumbnailPath = await ensureVariant(dependencies, pages[0], 'thumbnail');
  sqlDriver.run = async (sql, parameters) => {
    if (await fileStore.exists(thumbnailPath)) throw new Error('database or disk is full');
    return run(sql, parameters);
  };

  await deleteDocuments(dependencies, [document.id]);

  expect(await getDocument(dependencies.database, document.id)).toBeNull();
});

it('accepts more ids than SQLite allows parameters', async () => {
  const { document } = await seedDocument(dependencies);
  const unknownIds = Array.from({ length: 40_000 }, (_, index) => `unknown-${index}`);

  await deleteDocuments(dependencies, [...unknownIds, document.id]);

  expect(await getDocument(dependencies.database, document.id)).toBeNull();
});
