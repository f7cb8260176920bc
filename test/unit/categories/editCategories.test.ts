import { DuplicateCategoryError } from '@/lib/features/categories/category';
import { listCategories } from '@/lib/features/categories/categoryRows';
import {
  createCategory,
  deleteCategory,
  renameCategory,
} from '@/lib/features/categories/editCategories';
import { getDocument } from '@/lib/features/documents/documentRows';
import { getCategoryColor } from '@/lib/theme/categoryColor';
import { searchTitles } from '@/test/support/searchTitles';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

let dependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

async function listNames() {
  return (await listCategories(dependencies.database)).map(({ name }) => name);
}

async function seedCategoryWithDocument(name) {
  const category = await createCategory(dependencies, name);
  const { document } = await seedDocument(dependencies, { categoryId: category.id });
  return { category, document };
}

describe('createCategory', () => {
  it('stores the trimmed name', async () => {
    await createCategory(dependencies, '  Travel ');

    expect(await listNames()).toEqual(['Travel']);
  });

  it.each([
    ['École', ' école '],
    ['École', 'E\u0301COLE'],
    ['Straße', 'STRASSE'],
    ['Tax returns', 'tax   returns'],
    ['Tax returns', 'Tax\u00a0returns'],
    ['Tax returns', '\u200eTax returns\u200b'],
    ["Mum's recipes", 'Mum’s recipes'],
  ])('rejects a duplicate of %j named %j', async (existingName, name) => {
    await createCategory(dependencies, existingName);

    await expect(createCategory(dependencies, name)).rejects.toMatchObject({ existingName });
  });

  it('accepts a name that differs by an accent', async () => {
    await createCategory(dependencies, 'Résumé');

    await createCategory(dependencies, 'Resume');

    expect(await listNames()).toEqual(['Resume', 'Résumé']);
  });

  it.each([' uncategorized', 'All', 'ALL ', 'favorites', 'Expiring', 'Ｆavorites\u200b'])(
    'rejects the name of the built-in filter %j',
    async (name) => {
      await expect(createCategory(dependencies, name)).rejects.toThrow(DuplicateCategoryError);
    },
  );

  it.each([
    ['  ', 'Enter a name'],
    ['a'.repeat(41), 'Use 40 characters or fewer'],
  ])('rejects the name %j', async (name, expectedMessage) => {
    await expect(createCategory(dependencies, name)).rejects.toThrow(expectedMessage);
  });
});

describe('listCategories', () => {
  it('sorts alphabetically and numerically, ignoring case and accents', async () => {
    for (const name of ['Zoo', 'Box 10', 'école', 'Box 2'])
      await createCategory(dependencies, name);

    expect(await listNames()).toEqual(['Box 2', 'Box 10', 'école', 'Zoo']);
  });

  it('counts the documents of each category', async () => {
    await seedCategoryWithDocument('Home');
    await createCategory(dependencies, 'Travel');

    const categories = await listCategories(dependencies.database);

    expect(categories.map(({ documentCount }) => documentCount)).toEqual([1, 0]);
  });
});

describe('renameCategory', () => {
  it('accepts a change of case in its own name', async () => {
    const { id } = await createCategory(dependencies, 'travel');

    await renameCategory(dependencies, id, 'Travel');

    expect(await listNames()).toEqual(['Travel']);
  });

  it('rejects the name of another category', async () => {
    await createCategory(dependencies, 'Home');
    const { id } = await createCategory(dependencies, 'Travel');

    await expect(renameCategory(dependencies, id, 'HOME')).rejects.toThrow(DuplicateCategoryError);
  });

  it('makes its documents searchable by the new name only', async () => {
    const { category } = await seedCategoryWithDocument('Travel');

    await renameCategory(dependencies, category.id, 'Holidays');

    expect(await searchTitles(dependencies, 'holidays')).toEqual(['Lease']);
    expect(await searchTitles(dependencies, 'travel')).toEqual([]);
  });
});

describe('deleteCategory', () => {
  it('moves its documents to Uncategorized', async () => {
    const { category, document } = await seedCategoryWithDocument('Travel');

    await deleteCategory(dependencies, category.id);

    expect(await getDocument(dependencies.database, document.id)).toMatchObject({
      categoryId: null,
    });
  });

  it('removes its name from the search index', async () => {
    const { category } = await seedCategoryWithDocument('Travel');

    await deleteCategory(dependencies, category.id);

    expect(await searchTitles(dependencies, 'travel')).toEqual([]);
  });
});

it('gives the first five categories five different colors', async () => {
  const colors = new Set();

  for (const name of ['Events', 'Home', 'Receipts', 'Travel', 'Work']) {
    colors.add(getCategoryColor((await createCategory(dependencies, name)).colorIndex));
  }

  expect(colors.size).toBe(5);
});
