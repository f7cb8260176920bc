import { ALL_DOCUMENTS, getDocumentCount } from '@/lib/database/libraryFilter';
import { createCategory, deleteCategory } from '@/lib/features/categories/editCategories';
import { deleteDocuments } from '@/lib/features/documents/deleteDocuments';
import { markDocumentOpened, updateDocuments } from '@/lib/features/documents/updateDocuments';
import { listLibraryItems } from '@/lib/features/library/libraryItems';
import { listDocumentIds } from '@/lib/features/library/libraryView';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

const DEFAULT_VIEW = { filter: ALL_DOCUMENTS, sort: 'newest', query: '' };

let dependencies;
beforeEach(async () => {
  dependencies = await createTestDependencies();
});

async function listTitles(view) {
  const { items } = await listLibraryItems(dependencies.database, { ...DEFAULT_VIEW, ...view });
  return items.map((item) => item.title);
}

describe('sorts', () => {
  it('sorts Newest by creation time', async () => {
    await seedDocument(dependencies, { title: 'New', createdAt: 2 });
    await seedDocument(dependencies, { title: 'Restored', createdAt: 1 });

    expect(await listTitles({ sort: 'newest' })).toEqual(['New', 'Restored']);
  });

  it('sorts titles by the value of numbers, ignoring case, accents and punctuation', async () => {
    const expectedTitles = [
      'apple',
      '“Bank”',
      'École',
      'Lease',
      'Łódź',
      'Scan 09',
      'Scan 10',
      'Zoo',
    ];
    for (const title of [...expectedTitles].reverse()) await seedDocument(dependencies, { title });

    expect(await listTitles({ sort: 'title' })).toEqual(expectedTitles);
  });

  it('sorts by the time of opening, with unopened documents last', async () => {
    const { document } = await seedDocument(dependencies, { title: 'Just opened' });
    await seedDocument(dependencies, { title: 'Opened earlier', lastOpenedAt: 1 });
    await seedDocument(dependencies, { title: 'Never opened' });

    await markDocumentOpened(dependencies, document.id);

    expect(await listTitles({ sort: 'recentlyOpened' })).toEqual([
      'Just opened',
      'Opened earlier',
      'Never opened',
    ]);
  });
});

describe('filters', () => {
  let categoryFilter;
  let ticketId;
  beforeEach(async () => {
    const { id: categoryId } = await createCategory(dependencies, 'Travel');
    categoryFilter = { kind: 'category', categoryId };
    await seedDocument(dependencies, { title: 'Lease' });
    const ticket = await seedDocument(dependencies, { title: 'Ticket', categoryId });
    await seedDocument(dependencies, { title: 'Visa', categoryId, isFavorite: true });
    ticketId = ticket.document.id;
  });

  async function getCounts() {
    const getCount = (filter) => getDocumentCount(dependencies.database, filter);
    return {
      all: await getCount(ALL_DOCUMENTS),
      favorites: await getCount({ kind: 'favorites' }),
      uncategorized: await getCount({ kind: 'uncategorized' }),
      travel: await getCount(categoryFilter),
    };
  }

  it('lists favorites', async () => {
    expect(await listTitles({ filter: { kind: 'favorites' } })).toEqual(['Visa']);
  });

  it('lists a category', async () => {
    expect(await listTitles({ filter: categoryFilter })).toEqual(['Visa', 'Ticket']);
  });

  it('lists uncategorized documents', async () => {
    expect(await listTitles({ filter: { kind: 'uncategorized' } })).toEqual(['Lease']);
  });

  it('counts an updated document under its new filters', async () => {
    await updateDocuments(dependencies, [ticketId], { categoryId: null, isFavorite: true });

    expect(await getCounts()).toEqual({ all: 3, favorites: 2, uncategorized: 2, travel: 1 });
  });

  it('stops counting a deleted document', async () => {
    await deleteDocuments(dependencies, [ticketId]);

    expect(await getCounts()).toEqual({ all: 2, favorites: 1, uncategorized: 1, travel: 1 });
  });

  it("counts a deleted category's documents as uncategorized", async () => {
    await deleteCategory(dependencies, categoryFilter.categoryId);

    expect(await getCounts()).toEqual({ all: 3, favorites: 1, uncategorized: 3, travel: 0 });
  });
});

describe.each(['newest', 'title', 'recentlyOpened', 'documentDate'])('the %s sort', (sort) => {
  it.each(['all', 'favorites', 'uncategorized', 'category'])(
    'reads the %s filter from its own index, without sorting',
    async (kind) => {
      const querySpy = jest.spyOn(dependencies.sqlDriver, 'query');
      const view = { sort, filter: { kind, categoryId: 'travel' }, query: '' };
      await listDocumentIds(dependencies.database, view);
      const [sql, parameters] = querySpy.mock.calls[0];

      const plan = await dependencies.sqlDriver.query(`EXPLAIN QUERY PLAN ${sql}`, parameters);

      const indexPrefix = { all: 'documents', favorites: 'favorites' }[kind] ?? 'category';
      expect(plan.map((step) => step.detail)).toEqual([
        expect.stringContaining(`INDEX ${indexPrefix}_by_`),
      ]);
    },
  );
});

it.each(['', 'lease'])('lists each document once across pages for the query %j', async (query) => {
  for (let index = 0; index < 31; index++) await seedDocument(dependencies);
  const view = { ...DEFAULT_VIEW, query };

  const firstPage = await listLibraryItems(dependencies.database, view);
  const lastPage = await listLibraryItems(dependencies.database, view, firstPage.nextOffset);

  expect(new Set([...firstPage.items, ...lastPage.items].map((item) => item.id)).size).toBe(31);
  expect(lastPage).toMatchObject({ totalCount: 31, nextOffset: null });
});
