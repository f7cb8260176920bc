import type { SqlReader } from '@/lib/database/database';
import { indexCategory } from '@/lib/features/search/searchIndex';
import type { Dependencies } from '@/lib/foundation/dependencies';
import { commonStrings, libraryStrings } from '@/lib/i18n/strings';

import {
  CATEGORY_COLOR_COUNT,
  categoryNameSchema,
  DuplicateCategoryError,
  getCategoryNameKey,
  type Category,
} from './category';
import { findCategoryByName, insertCategory, listCategories } from './categoryRows';

const BUILT_IN_FILTER_NAMES = [
  libraryStrings.all,
  libraryStrings.favorites,
  libraryStrings.expiring,
  commonStrings.uncategorized,
];

async function assertNameIsAvailable(
  reader: SqlReader,
  { id, name }: Pick<Category, 'id' | 'name'>,
): Promise<void> {
  const nameKey = getCategoryNameKey(name);
  const filterName = BUILT_IN_FILTER_NAMES.find((label) => getCategoryNameKey(label) === nameKey);
  if (filterName) throw new DuplicateCategoryError(filterName);
  const existingCategory = await findCategoryByName(reader, name);
  if (existingCategory && existingCategory.id !== id) {
    throw new DuplicateCategoryError(existingCategory.name);
  }
}

function getLeastUsedColorIndex(categories: readonly Category[]): number {
  const useCounts = Array.from(
    { length: CATEGORY_COLOR_COUNT },
    (_, index) => categories.filter(({ colorIndex }) => colorIndex === index).length,
  );
  return useCounts.indexOf(Math.min(...useCounts));
}

/**
 * Rejects with `DuplicateCategoryError` if a category or a built-in filter has the key of `name`.
 */
export async function createCategory(
  {
    database,
    events,
    clock,
    idGenerator,
  }: Dependencies<'database' | 'events' | 'clock' | 'idGenerator'>,
  name: string,
): Promise<Category> {
  const category = {
    id: idGenerator.createId(),
    name: categoryNameSchema.parse(name),
    colorIndex: getLeastUsedColorIndex(await listCategories(database)),
    createdAt: clock.getTime(),
  };
  await database.runTransaction(async (transaction) => {
    await assertNameIsAvailable(transaction, category);
    await insertCategory(transaction, category);
  });
  events.emit('categoriesChanged');
  return category;
}

/**
 * Rejects with `DuplicateCategoryError` if another category or a built-in filter has the key of
 * `newName`.
 */
export async function renameCategory(
  { database, events }: Dependencies<'database' | 'events'>,
  categoryId: string,
  newName: string,
): Promise<void> {
  const name = categoryNameSchema.parse(newName);
  await database.runTransaction(async (transaction) => {
    await assertNameIsAvailable(transaction, { id: categoryId, name });
    await transaction.run('UPDATE categories SET name = ?, name_key = ? WHERE id = ?', [
      name,
      getCategoryNameKey(name),
      categoryId,
    ]);
    await indexCategory(transaction, categoryId);
  });
  events.emit('categoriesChanged');
}

/** Deletes the category `categoryId`. Its documents become uncategorized. */
export async function deleteCategory(
  { database, events }: Dependencies<'database' | 'events'>,
  categoryId: string,
): Promise<void> {
  await database.runTransaction((transaction) =>
    transaction.run('DELETE FROM categories WHERE id = ?', [categoryId]),
  );
  events.emit('categoriesChanged');
}
