import fs from 'node:fs';

import { analyzeQueuedDocuments } from '@/lib/features/analysis/analyzer';
import { listCategories } from '@/lib/features/categories/categoryRows';
import { getDetails } from '@/lib/features/details/detailRows';
import { listDrafts } from '@/lib/features/drafts/draftRows';
import { reindexStaleRows } from '@/lib/features/search/staleIndexRows';
import { getSettings } from '@/lib/features/settings/settings';
import { deleteOrphanedFiles } from '@/lib/features/storage/deleteOrphanedFiles';
import { getWatchItem } from '@/lib/features/watch/watchItemRows';
import { getRectangleCorners } from '@/lib/foundation/math/quadrilateral';
import { createRuntime } from '@/lib/runtime/runtime';
import { createFakeServices } from '@/test/fakes/fakeServices';
import version1Values from '@/test/fixtures/format-1/expected.json';
import { restoreBackupBytes } from '@/test/support/backups';
import { readLibrarySnapshot } from '@/test/support/librarySnapshot';
import { searchTitles } from '@/test/support/searchTitles';
import {
  expectCurrentSearchIndex,
  expectNoOrphanedOrMissingFile,
} from '@/test/support/storeConsistency';
import { createTestDependencies } from '@/test/support/testDependencies';

// Version 1 wrote these files. They never change: a later format needs a migration instead.
const FIXTURE_DIRECTORY = 'test/fixtures/format-1';

// The one crop, 1000x800 at (10, 20) of a 1240x1754 image that is rotated by 90 degrees.
const CROP_CORNERS = getRectangleCorners({ x: 20, y: 744, width: 800, height: 1000 });

const expected = JSON.parse(JSON.stringify(version1Values), (_key, value) => {
  if (value?.crop === undefined) return value;
  const { crop, ...page } = value;
  const isRotationManual = page.rotation !== 0;
  return { ...page, corners: crop && CROP_CORNERS, filter: 'original', isRotationManual };
});

function readFixture(name: string) {
  return fs.readFileSync(`${FIXTURE_DIRECTORY}/${name}`);
}

/** Launches on a copy of the stored library, in a directory other than the one that wrote it. */
async function openStoredLibrary() {
  const services = await createFakeServices(readFixture('library.db'));
  fs.cpSync(`${FIXTURE_DIRECTORY}/files`, `${services.baseDirectory}/files`, { recursive: true });
  await services.settingsStore.setItem('settings', readFixture('settings.json').toString());
  const runtime = await createRuntime(services);
  await deleteOrphanedFiles(runtime);
  return { ...services, ...runtime };
}

it('opens every document, page, code, category and source file', async () => {
  const library = await openStoredLibrary();

  expect(await readLibrarySnapshot(library)).toMatchObject(expected.library);
});

it('migrates to the schema of a new installation', async () => {
  const readSchema = ({ database }) =>
    database.query('SELECT name, sql FROM sqlite_schema ORDER BY name');

  const migratedSchema = await readSchema(await openStoredLibrary());

  expect(migratedSchema).toEqual(await readSchema(await createTestDependencies()));
});

it('keeps the color that version 1 showed for each category', async () => {
  const { database } = await openStoredLibrary();

  const categories = await listCategories(database);

  expect(categories.map(({ colorIndex }) => colorIndex)).toEqual([0, 2]);
});

it('has no orphaned or missing file', async () => {
  await expectNoOrphanedOrMissingFile(await openStoredLibrary());
});

it('finds the stored text', async () => {
  const library = await openStoredLibrary();

  expect(await searchTitles(library, 'hauptstrasse 12.99')).toEqual(['Receipt']);
});

it('gets the search index that the current tokenizer builds', async () => {
  const library = await openStoredLibrary();

  await reindexStaleRows(library.database, async () => true);

  await expectCurrentSearchIndex(library);
});

it("reads a receipt's total from its stored text, which has no line bounds", async () => {
  const library = await openStoredLibrary();
  const receipt = expected.library.documents.find(({ title }) => title === 'Receipt');

  await analyzeQueuedDocuments(library, async () => true);

  expect(await getDetails(library.database, receipt.id)).toMatchObject({
    amount: { thousandths: 12_990 },
  });
});

it('offers the unsaved draft', async () => {
  const { database } = await openStoredLibrary();

  expect(await listDrafts(database)).toMatchObject(expected.drafts);
});

it('keeps the watch item', async () => {
  const { database } = await openStoredLibrary();

  expect(await getWatchItem(database, expected.watchItem.documentId)).toMatchObject(
    expected.watchItem,
  );
});

it('keeps the settings', async () => {
  const library = await openStoredLibrary();

  expect(await getSettings(library)).toMatchObject({
    syncQuality: 'compact',
    diagnosticsEnabled: true,
    appearance: 'dark',
    librarySort: 'title',
  });
});

it('keeps the app lock', async () => {
  const { appLock } = await openStoredLibrary();

  expect(appLock.getState().status).toBe('locked');
});

it('restores the backup', async () => {
  const dependencies = await createTestDependencies();

  await restoreBackupBytes(dependencies, readFixture('backup.zip'));

  expect(await readLibrarySnapshot(dependencies)).toMatchObject(expected.library);
});
