import { deleteDocuments } from '@/lib/features/documents/deleteDocuments';
import { getDocument } from '@/lib/features/documents/documentRows';
import { ensureVariant } from '@/lib/features/pages/pageFiles';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

// The index stores a token without the prefix that it shares with the previous one, so the test
// looks for the suffix.
const UNIQUE_WORD = 'Quixzvorbelwump';
const UNIQUE_SUFFIX = 'vorbelwump';

let dependencies;
beforeEach(async () => {
  dependencies = await createTestDependencies();
});

function isUniqueWordStored() {
  return Buffer.from(dependencies.sqlDriver.exportBytes()).includes(UNIQUE_SUFFIX);
}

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

it('succeeds when the log cannot be truncated', async () => {
  const { document } = await seedDocument(dependencies);
  jest.spyOn(dependencies.database, 'truncateLog').mockRejectedValue(new Error('disk I/O error'));

  await deleteDocuments(dependencies, [document.id]);

  expect(await dependencies.fileStore.getByteCount('')).toBe(0);
});

it.each([
  ['a large part of the library', 1],
  ['a small part of the library', 450],
])('leaves no byte of a unique word after deleting %s', async (_, otherPageCount) => {
  const { document } = await seedDocument(dependencies, {
    title: `${UNIQUE_WORD} title`,
    notes: `${UNIQUE_WORD} notes`,
    pages: [{ text: `${UNIQUE_WORD} text`, codes: [{ format: 'qr', value: UNIQUE_WORD }] }],
  });
  await seedDocument(dependencies, {
    pages: Array.from({ length: otherPageCount }, (_, index) => ({ text: `quiet text ${index}` })),
  });
  expect(isUniqueWordStored()).toBe(true);

  await deleteDocuments(dependencies, [document.id]);

  expect(isUniqueWordStored()).toBe(false);
});

it('leaves no byte of a unique word after a bulk delete from over 5,000 pages', async () => {
  const createPages = (length, text) => Array.from({ length }, () => ({ text }));
  await seedDocument(dependencies, { pages: createPages(5001, 'quiet text') });
  const { document } = await seedDocument(dependencies, { pages: createPages(60, UNIQUE_WORD) });

  await deleteDocuments(dependencies, [document.id]);

  expect(isUniqueWordStored()).toBe(false);
});

it('leaves no byte of a deleted page, also after a bulk delete', async () => {
  const { pages } = await seedDocument(dependencies, { pages: [{ text: UNIQUE_WORD }, {}] });
  const { document: otherDocument } = await seedDocument(dependencies);
  await deleteDocuments(dependencies, [otherDocument.id]);

  await dependencies.sqlDriver.run('DELETE FROM pages WHERE id = ?', [pages[0].id]);

  expect(isUniqueWordStored()).toBe(false);
});
