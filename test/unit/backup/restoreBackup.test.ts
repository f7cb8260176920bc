import { unzipSync, zipSync } from 'fflate';

import { listCategories } from '@/lib/features/categories/categoryRows';
import { createCategory, renameCategory } from '@/lib/features/categories/editCategories';
import { getDocument } from '@/lib/features/documents/documentRows';
import { updateDocuments } from '@/lib/features/documents/updateDocuments';
import { createEditDraft } from '@/lib/features/drafts/draft';
import { savePageEdits } from '@/lib/features/drafts/savePageEdits';
import { CancellationError } from '@/lib/foundation/errors/cancellation';
import { importFiles } from '@/dev/samples/importFiles';
import { listPages } from '@/lib/features/pages/pageRows';
import { exportBytes, restoreBytes } from '@/test/support/backups';
import { createImageFile, storeEdits } from '@/test/support/drafts';
import { readLibrarySnapshot } from '@/test/support/librarySnapshot';
import { searchTitles } from '@/test/support/searchTitles';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

const ZIP_SIGNATURES = 'PK\x03\x04PK\x07\x08PK\x01\x02PK\x05\x06';

async function createOldPhone() {
  const dependencies = await createTestDependencies();
  const category = await createCategory(dependencies, 'École');
  await createCategory(dependencies, 'Unused');
  // Larger than one chunk, and full of the bytes that end a ZIP entry.
  await dependencies.fileStore.writeBytes(
    'sources/original.pdf',
    Buffer.from(ZIP_SIGNATURES.repeat(50_000)),
  );
  const seeded = await seedDocument(dependencies, {
    title: 'Ticket 🎫',
    notes: 'Gate B12',
    categoryId: category.id,
    isFavorite: true,
    sourceType: 'pdf',
    originalPath: 'sources/original.pdf',
    lastOpenedAt: 5,
    pages: [
      { text: 'Lisbon', codes: [{ format: 'aztec', value: 'A\u0000B' }], embeddedText: 'Lisbon' },
      { text: 'Terms', rotation: 90, crop: { x: 1, y: 2, width: 300, height: 400 } },
    ],
  });
  await seedDocument(dependencies, { isRecognized: false });
  return { dependencies, category, ...seeded };
}

it('reproduces the whole library in an empty app', async () => {
  const oldPhone = await createOldPhone();
  const newPhone = await createTestDependencies();

  await restoreBytes(newPhone, await exportBytes(oldPhone.dependencies));

  expect(await readLibrarySnapshot(newPhone)).toEqual(
    await readLibrarySnapshot(oldPhone.dependencies),
  );
});

it('keeps the ECIs of a code', async () => {
  const [oldPhone, newPhone] = [await createTestDependencies(), await createTestDependencies()];
  const code = { format: 'qr', value: 'Gate', eciMarkers: [{ offset: 0, eci: 26 }] };
  await seedDocument(oldPhone, { pages: [{ codes: [code] }] });

  await restoreBytes(newPhone, await exportBytes(oldPhone));

  expect((await readLibrarySnapshot(newPhone)).documents).toMatchObject([{ codes: [code] }]);
});

it('makes the restored text searchable', async () => {
  const oldPhone = await createOldPhone();
  const newPhone = await createTestDependencies();

  await restoreBytes(newPhone, await exportBytes(oldPhone.dependencies));

  expect(await searchTitles(newPhone, 'lisb ecole')).toEqual([oldPhone.document.title]);
});

it('restores a backup that was unpacked and zipped again inside a directory', async () => {
  const oldPhone = await createOldPhone();
  const newPhone = await createTestDependencies();
  const bytes = zipSync({ 'My backup': unzipSync(await exportBytes(oldPhone.dependencies)) });

  await restoreBytes(newPhone, bytes);

  expect(await readLibrarySnapshot(newPhone)).toEqual(
    await readLibrarySnapshot(oldPhone.dependencies),
  );
});

it('adds nothing when the same backup is restored again', async () => {
  const { dependencies } = await createOldPhone();

  const result = await restoreBytes(dependencies, await exportBytes(dependencies));

  expect(result).toEqual({ added: 0, updated: 0, kept: 2 });
});

it('keeps a document that was edited after the backup', async () => {
  const { dependencies, document } = await createOldPhone();
  const bytes = await exportBytes(dependencies);
  dependencies.clock.advance(1000);
  await updateDocuments(dependencies, [document.id], { title: 'Newer title' });

  await restoreBytes(dependencies, bytes);

  expect(await getDocument(dependencies.database, document.id)).toMatchObject({
    title: 'Newer title',
  });
});

it('keeps an edit that was made on a phone whose clock is behind', async () => {
  const { dependencies: oldPhone, document } = await createOldPhone();
  const bytes = await exportBytes(oldPhone);
  const newPhone = await createTestDependencies();
  newPhone.clock.advance(-60_000);
  await restoreBytes(newPhone, bytes);
  await updateDocuments(newPhone, [document.id], { title: 'Newer title' });

  await restoreBytes(newPhone, bytes);

  expect(await getDocument(newPhone.database, document.id)).toMatchObject({ title: 'Newer title' });
});

it('brings back the missing file of a document that it keeps', async () => {
  const { dependencies, pages } = await createOldPhone();
  const bytes = await exportBytes(dependencies);
  const expectedSnapshot = await readLibrarySnapshot(dependencies);
  await dependencies.fileStore.delete(pages[0].sourcePath);

  await restoreBytes(dependencies, bytes);

  expect(await readLibrarySnapshot(dependencies)).toEqual(expectedSnapshot);
});

it('keeps a page that it added when an earlier Edit Pages draft is saved', async () => {
  const { dependencies: oldPhone, document, pages } = await createOldPhone();
  const newPhone = await createTestDependencies();
  await restoreBytes(newPhone, await exportBytes(oldPhone));
  const earlierDraft = await storeEdits(newPhone, await createEditDraft(newPhone, document.id), [
    { type: 'delete', pageIds: [pages[0].id] },
  ]);
  const { draft } = await importFiles(oldPhone, [createImageFile(oldPhone)], {
    draft: await createEditDraft(oldPhone, document.id),
  });
  await savePageEdits(oldPhone, draft);
  await restoreBytes(newPhone, await exportBytes(oldPhone));

  await savePageEdits(newPhone, earlierDraft);

  expect(await listPages(newPhone.database, document.id)).toMatchObject([
    { id: pages[1].id },
    { id: draft.pages[2].id },
  ]);
});

it('deletes an original that the newer copy no longer has', async () => {
  const { dependencies: oldPhone } = await createOldPhone();
  const newPhone = await createTestDependencies();
  await restoreBytes(newPhone, await exportBytes(oldPhone));
  await oldPhone.sqlDriver.run(
    'UPDATE documents SET original_path = NULL, updated_at = updated_at + 1',
  );

  await restoreBytes(newPhone, await exportBytes(oldPhone));

  expect(await newPhone.fileStore.exists('sources/original.pdf')).toBe(false);
});

it('replaces an older copy, and deletes the files of its removed pages', async () => {
  const { dependencies: oldPhone, document, pages } = await createOldPhone();
  const newPhone = await createTestDependencies();
  await restoreBytes(newPhone, await exportBytes(oldPhone));
  await oldPhone.sqlDriver.run('DELETE FROM pages WHERE id = ?', [pages[1].id]);
  await oldPhone.sqlDriver.run(
    'UPDATE documents SET page_count = 1, updated_at = updated_at + 1 WHERE id = ?',
    [document.id],
  );
  await oldPhone.fileStore.delete(pages[1].sourcePath);

  await restoreBytes(newPhone, await exportBytes(oldPhone));

  expect(await readLibrarySnapshot(newPhone)).toEqual(await readLibrarySnapshot(oldPhone));
});

it('files documents under an existing category whose name differs only in case', async () => {
  const oldPhone = await createOldPhone();
  const newPhone = await createTestDependencies();
  await createCategory(newPhone, 'ÉCOLE');

  await restoreBytes(newPhone, await exportBytes(oldPhone.dependencies));

  expect(await listCategories(newPhone.database)).toMatchObject([
    { name: 'ÉCOLE', documentCount: 1 },
    { name: 'Unused' },
  ]);
});

it('does not bring back the previous name of a renamed category', async () => {
  const { dependencies, category } = await createOldPhone();
  const bytes = await exportBytes(dependencies);
  await renameCategory(dependencies, category.id, 'School');

  await restoreBytes(dependencies, bytes);

  expect(await listCategories(dependencies.database)).toMatchObject([
    { name: 'School' },
    { name: 'Unused' },
  ]);
});

it('restores the text of a page whose file was missing', async () => {
  const { dependencies: oldPhone, pages } = await createOldPhone();
  const newPhone = await createTestDependencies();
  await oldPhone.fileStore.delete(pages[0].sourcePath);

  await restoreBytes(newPhone, await exportBytes(oldPhone));

  expect(await readLibrarySnapshot(newPhone)).toEqual(await readLibrarySnapshot(oldPhone));
});

it.each(['checking', 'copying', 'merging'])(
  'changes nothing when cancelled while %s',
  async (cancelledStep) => {
    const oldPhone = await createOldPhone();
    const newPhone = await createTestDependencies();
    const controller = new AbortController();

    const restorePromise = restoreBytes(newPhone, await exportBytes(oldPhone.dependencies), {
      signal: controller.signal,
      onProgress: ({ step }) => step === cancelledStep && controller.abort(),
    });

    await expect(restorePromise).rejects.toThrow(CancellationError);
    expect(await readLibrarySnapshot(newPhone)).toEqual({
      documents: [],
      categories: [],
      fileHashes: {},
    });
  },
);
