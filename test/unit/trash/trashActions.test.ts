import { getDocumentCount } from '@/lib/database/libraryFilter';
import { listCategories } from '@/lib/features/categories/categoryRows';
import { createCategory, deleteCategory } from '@/lib/features/categories/editCategories';
import { deleteDocuments } from '@/lib/features/documents/deleteDocuments';
import { getDocument } from '@/lib/features/documents/documentRows';
import { listDocumentIds } from '@/lib/features/library/libraryView';
import { ensureVariant } from '@/lib/features/pages/pageFiles';
import { deleteOrphanedFiles } from '@/lib/features/storage/deleteOrphanedFiles';
import { restoreDocuments, trashDocuments } from '@/lib/features/trash/trashActions';
import { getTrashCount, listTrashItems } from '@/lib/features/trash/trashItems';
import { readLibrarySnapshot } from '@/test/support/librarySnapshot';
import { searchTitles } from '@/test/support/searchTitles';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';
import { readLastManifest, setUpWatchSync } from '@/test/support/watchSync';

describe('a favorite in a category', () => {
  let dependencies, database, categoryId, documentId, page;

  beforeEach(async () => {
    dependencies = { ...(await createTestDependencies()), watchSync: { sendItem: jest.fn() } };
    database = dependencies.database;
    categoryId = (await createCategory(dependencies, 'Home')).id;
    const { document, pages } = await seedDocument(dependencies, {
      categoryId,
      isFavorite: true,
      pages: [{ text: 'Monthly rent' }],
    });
    documentId = document.id;
    [page] = pages;
  });

  async function getCounts() {
    return {
      all: await getDocumentCount(database),
      favorites: await getDocumentCount(database, { kind: 'favorites' }),
      uncategorized: await getDocumentCount(database, { kind: 'uncategorized' }),
      categories: (await listCategories(database)).map(({ documentCount }) => documentCount),
      trash: await getTrashCount(database),
    };
  }

  it.each(['all', 'favorites', 'category'])(
    'is excluded from the filter %s when deleted',
    async (kind) => {
      await trashDocuments(dependencies, [documentId]);

      const view = { filter: { kind, categoryId }, sort: 'newest', query: '' };
      expect(await listDocumentIds(database, view)).toMatchObject({
        documentIds: [],
        totalCount: 0,
      });
    },
  );

  it('is excluded from search when deleted', async () => {
    await trashDocuments(dependencies, [documentId]);

    expect(await searchTitles(dependencies, 'rent')).toEqual([]);
  });

  it('cannot be opened by its id when deleted', async () => {
    await trashDocuments(dependencies, [documentId]);

    expect(await getDocument(database, documentId)).toBeNull();
  });

  it('is counted once when deleted twice', async () => {
    await trashDocuments(dependencies, [documentId]);

    await trashDocuments(dependencies, [documentId]);

    expect(await getCounts()).toEqual({
      all: 0,
      favorites: 0,
      uncategorized: 0,
      categories: [0],
      trash: 1,
    });
  });

  it('is not subtracted again when deleted permanently', async () => {
    await trashDocuments(dependencies, [documentId]);

    await deleteDocuments(dependencies, [documentId]);

    expect(await getCounts()).toEqual({
      all: 0,
      favorites: 0,
      uncategorized: 0,
      categories: [0],
      trash: 0,
    });
  });

  it('is deleted on storage that is full until the derived images are deleted', async () => {
    const { fileStore, sqlDriver } = dependencies;
    const { run } = sqlDriver;
    const thumbnailPath = await ensureVariant(dependencies, page, 'thumbnail');
    sqlDriver.run = async (sql, parameters) => {
      if (await fileStore.exists(thumbnailPath)) throw new Error('database or disk is full');
      return run(sql, parameters);
    };

    await trashDocuments(dependencies, [documentId]);

    expect(await getTrashCount(database)).toBe(1);
  });

  it('is restored unchanged after deleteOrphanedFiles', async () => {
    const expectedSnapshot = await readLibrarySnapshot(dependencies);
    await trashDocuments(dependencies, [documentId]);
    await deleteOrphanedFiles(dependencies);

    await restoreDocuments(dependencies, [documentId]);

    expect(await readLibrarySnapshot(dependencies)).toEqual(expectedSnapshot);
  });

  it('is found again when restored', async () => {
    await trashDocuments(dependencies, [documentId]);

    await restoreDocuments(dependencies, [documentId]);

    expect(await searchTitles(dependencies, 'rent')).toEqual(['Lease']);
  });

  it('is restored as uncategorized if its category was deleted meanwhile', async () => {
    await trashDocuments(dependencies, [documentId]);
    await deleteCategory(dependencies, categoryId);

    await restoreDocuments(dependencies, [documentId]);

    expect(await getCounts()).toEqual({
      all: 1,
      favorites: 1,
      uncategorized: 1,
      categories: [],
      trash: 0,
    });
  });
});

describe('a document on the watch', () => {
  async function deleteSyncedDocument() {
    const context = await setUpWatchSync({ pages: [{}, {}] });
    await context.sendDocument({ pageIds: [context.pages[1].id], quality: 'compact' });
    await trashDocuments(context, [context.documentId]);
    await context.watchSync.waitUntilIdle();
    return context;
  }

  it('is removed from the manifest when deleted', async () => {
    const { watchLink } = await deleteSyncedDocument();

    expect(readLastManifest(watchLink).itemIds).toEqual([]);
  });

  it('has its former selection when restored', async () => {
    const context = await deleteSyncedDocument();

    await restoreDocuments(context, [context.documentId]);

    expect(await context.getItem()).toMatchObject({
      pageIds: [context.pages[1].id],
      quality: 'compact',
      status: 'pending',
    });
  });
});

describe('listTrashItems', () => {
  it('lists the latest deletion first, even if the clock was set back', async () => {
    const dependencies = await createTestDependencies();
    for (const title of ['Lease', 'Visa']) {
      const { document } = await seedDocument(dependencies, { title });
      await trashDocuments(dependencies, [document.id]);
      dependencies.clock.advance(-1000);
    }

    const { items } = await listTrashItems(dependencies.database);

    expect(items.map(({ title }) => title)).toEqual(['Visa', 'Lease']);
  });

  it('continues on a second page', async () => {
    const dependencies = await createTestDependencies();
    for (let index = 0; index < 31; index++) {
      const { document } = await seedDocument(dependencies, { title: `Receipt ${index}` });
      await trashDocuments(dependencies, [document.id]);
    }
    const { nextOffset } = await listTrashItems(dependencies.database);

    const secondPage = await listTrashItems(dependencies.database, nextOffset);

    expect(secondPage).toMatchObject({ items: [{ title: 'Receipt 0' }], nextOffset: null });
  });
});
