import type { SqlReader } from '@/lib/database/database';
import { queryIds } from '@/lib/database/queryIds';
import type { Dependencies } from '@/lib/foundation/dependencies';
import { indexDocumentsInfo } from '@/lib/features/search/searchIndex';
import { commonStrings } from '@/lib/i18n/common';

import {
  categoryNameSchema,
  DuplicateCategoryError,
  getCategoryNameKey,
  type Category,
} from './category';
import { createCategoryId } from './categoryColorIndex';
import { findCategoryByName, insertCategory, listCategories } from './categoryRows';

async function assertNameIsAvailable(
  reader: SqlReader,
  { id, name }: Omit<Category, 'createdAt'>,
): Promise<void> {
  if (getCategoryNameKey(name) === getCategoryNameKey(commonStrings.uncategorized)) {
    throw new DuplicateCategoryError(commonStrings.uncategorized);
  }
  const existingCategory = await findCategoryByName(reader, name);
  if (existingCategory && existingCategory.id !== id) {
    throw new DuplicateCategoryError(existingCategory.name);
  }
}

function listCategoryDocumentIds(reader: SqlReader, categoryId: string): Promise<string[]> {
  return queryIds(reader, 'SELECT id FROM documents WHERE category_id = ?', [categoryId]);
}

/** Rejects with `DuplicateCategoryError` if `name` is taken. */
export async function createCategory(
  {
    database,
    events,
    clock,
    idGenerator,
  }: Dependencies<'database' | 'events' | 'clock' | 'idGenerator'>,
  name: string,
): Promise<Category> {
  const existingIds = (await listCategories(database)).map(({ id }) => id);
  const category = {
    id: createCategoryId(idGenerator, existingIds),
    name: categoryNameSchema.parse(name),
    createdAt: clock.getTime(),
  };
  await database.runTransaction(async (transaction) => {
    await assertNameIsAvailable(transaction, category);
    await insertCategory(transaction, category);
  });
  events.emit('categoriesChanged');
  return category;
}

/** Rejects with `DuplicateCategoryError` if another category has `newName`. */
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
    await indexDocumentsInfo(transaction, await listCategoryDocumentIds(transaction, categoryId));
  });
  events.emit('categoriesChanged');
}

/** The category's documents become uncategorized. */
export async function deleteCategory(
  { database, events }: Dependencies<'database' | 'events'>,
  categoryId: string,
): Promise<void> {
  await database.runTransaction(async (transaction) => {
    const documentIds = await listCategoryDocumentIds(transaction, categoryId);
    await transaction.run('DELETE FROM categories WHERE id = ?', [categoryId]);
    await indexDocumentsInfo(transaction, documentIds);
  });
  events.emit('categoriesChanged');
}
