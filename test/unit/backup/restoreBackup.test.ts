import { strToU8, unzipSync, zipSync } from 'fflate';

import { listCategories } from '@/lib/features/categories/categoryRows';
import {
  createCategory,
  deleteCategory,
  renameCategory,
} from '@/lib/features/categories/editCategories';
import { updateDocuments } from '@/lib/features/documents/updateDocuments';
import { CancellationError } from '@/lib/foundation/errors/cancellation';
import { getRectangleCorners } from '@/lib/foundation/math/quadrilateral';
import { exportBackupBytes, restoreBackupBytes } from '@/test/support/backups';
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
      {
        text: 'Lisbon',
        codes: [{ format: 'aztec', value: 'A\u0000B' }],
        embeddedText: 'Lisbon',
        lines: [{ text: 'Lisbon', bounds: { x: 0.1, y: 0.2, width: 0.3, height: 0.1 } }],
      },
      {
        text: 'Terms',
        rotation: 90,
        corners: getRectangleCorners({ x: 1, y: 2, width: 300, height: 400 }),
      },
    ],
  });
  await seedDocument(dependencies, { isRecognized: false });
  return { dependencies, category, ...seeded };
}

it('reproduces the entire library in an empty app', async () => {
  const oldPhone = await createOldPhone();
  const newPhone = await createTestDependencies();

  await restoreBackupBytes(newPhone, await exportBackupBytes(oldPhone.dependencies));

  expect(await readLibrarySnapshot(newPhone)).toEqual(
    await readLibrarySnapshot(oldPhone.dependencies),
  );
});

it('keeps the ECIs of a code', async () => {
  const [oldPhone, newPhone] = [await createTestDependencies(), await createTestDependencies()];
  const code = { format: 'qr', value: 'Gate', eciMarkers: [{ offset: 0, eci: 26 }] };
  await seedDocument(oldPhone, { pages: [{ codes: [code] }] });

  await restoreBackupBytes(newPhone, await exportBackupBytes(oldPhone));

  expect((await readLibrarySnapshot(newPhone)).documents).toMatchObject([{ codes: [code] }]);
});

it('makes the restored text searchable', async () => {
  const oldPhone = await createOldPhone();
  const newPhone = await createTestDependencies();

  await restoreBackupBytes(newPhone, await exportBackupBytes(oldPhone.dependencies));

  expect(await searchTitles(newPhone, 'lisb ecole')).toEqual([oldPhone.document.title]);
});

function renameEntries(entries, rename) {
  return Object.fromEntries(Object.entries(entries).map(([name, bytes]) => [rename(name), bytes]));
}

it.each([
  ['inside a directory', (entries) => ({ 'My backup': entries })],
  [
    'with backslash paths',
    (entries) => renameEntries(entries, (name) => `Backup/${name}`.replaceAll('/', '\\')),
  ],
  [
    'with the metadata files of macOS',
    (entries) => ({
      ...entries,
      'documents/.DS_Store': strToU8('metadata'),
      __MACOSX: renameEntries(entries, (name) => name.replace(/[^/]+$/, '._$&')),
    }),
  ],
])('restores a backup that was unpacked and zipped again %s', async (_description, rearrange) => {
  const oldPhone = await createOldPhone();
  const newPhone = await createTestDependencies();
  const bytes = zipSync(rearrange(unzipSync(await exportBackupBytes(oldPhone.dependencies))));

  const { omissions } = await restoreBackupBytes(newPhone, bytes);

  expect(omissions).toEqual([]);
  expect(await readLibrarySnapshot(newPhone)).toEqual(
    await readLibrarySnapshot(oldPhone.dependencies),
  );
});

it('adds nothing when the same backup is restored again', async () => {
  const { dependencies } = await createOldPhone();

  const result = await restoreBackupBytes(dependencies, await exportBackupBytes(dependencies));

  expect(result).toMatchObject({ documentCounts: { added: 0, identical: 2 }, omissions: [] });
});

it('assigns documents to an existing category whose name differs only in case', async () => {
  const oldPhone = await createOldPhone();
  const newPhone = await createTestDependencies();
  await createCategory(newPhone, 'ÉCOLE');

  await restoreBackupBytes(newPhone, await exportBackupBytes(oldPhone.dependencies));

  expect(await listCategories(newPhone.database)).toMatchObject([
    { name: 'ÉCOLE', documentCount: 1 },
    { name: 'Unused' },
  ]);
});

it('does not restore the previous name of a renamed category', async () => {
  const { dependencies, category } = await createOldPhone();
  const bytes = await exportBackupBytes(dependencies);
  await renameCategory(dependencies, category.id, 'School');

  await restoreBackupBytes(dependencies, bytes);

  expect(await listCategories(dependencies.database)).toMatchObject([
    { name: 'School' },
    { name: 'Unused' },
  ]);
});

it('restores a deleted category with its documents', async () => {
  const { dependencies, category } = await createOldPhone();
  const bytes = await exportBackupBytes(dependencies);
  await deleteCategory(dependencies, category.id);

  await restoreBackupBytes(dependencies, bytes);

  expect(await listCategories(dependencies.database)).toMatchObject([
    { ...category, documentCount: 1 },
    { name: 'Unused' },
  ]);
  expect(await searchTitles(dependencies, 'ecole')).toEqual(['Ticket 🎫']);
});

it('does not reassign a category that the user removed from a document', async () => {
  const { dependencies, document } = await createOldPhone();
  const bytes = await exportBackupBytes(dependencies);
  await updateDocuments(dependencies, [document.id], { categoryId: null });

  await restoreBackupBytes(dependencies, bytes);

  expect((await listCategories(dependencies.database))[0].documentCount).toBe(0);
});

it('restores the text of a page whose file was missing', async () => {
  const { dependencies: oldPhone, pages } = await createOldPhone();
  const newPhone = await createTestDependencies();
  await oldPhone.fileStore.delete(pages[0].sourcePath);

  await restoreBackupBytes(newPhone, await exportBackupBytes(oldPhone));

  expect(await readLibrarySnapshot(newPhone)).toEqual(await readLibrarySnapshot(oldPhone));
});

it.each(['checking', 'copying', 'merging'])(
  'changes nothing when cancelled while %s',
  async (cancelledStep) => {
    const oldPhone = await createOldPhone();
    const newPhone = await createTestDependencies();
    const controller = new AbortController();

    const restorePromise = restoreBackupBytes(
      newPhone,
      await exportBackupBytes(oldPhone.dependencies),
      {
        signal: controller.signal,
        onProgress: ({ step }) => step === cancelledStep && controller.abort(),
      },
    );

    await expect(restorePromise).rejects.toThrow(CancellationError);
    expect(await readLibrarySnapshot(newPhone)).toEqual({
      documents: [],
      categories: [],
      fileHashes: {},
    });
  },
);
