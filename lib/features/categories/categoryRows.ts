import type { SqlReader, Transaction } from '@/lib/database/database';
import { insertRow } from '@/lib/database/rowWrites';
import { indexCategory } from '@/lib/features/search/searchIndex';

import { getCategoryNameKey, type Category, type CountedCategory } from './category';

const CATEGORY_COLUMNS = 'id, name, color_index AS colorIndex, created_at AS createdAt';

const nameCollator = new Intl.Collator(undefined, { numeric: true });

/** Lists the categories in the alphabetical order of the device's locale. */
export async function listCategories(reader: SqlReader): Promise<CountedCategory[]> {
  const categories = await reader.query<CountedCategory>(
    `SELECT ${CATEGORY_COLUMNS}, coalesce(document_count, 0) AS documentCount
     FROM categories LEFT JOIN document_counts ON filter_key = categories.id`,
  );
  return categories.sort((first, second) => nameCollator.compare(first.name, second.name));
}

/** Returns the category whose name has the same key as `name`. */
export async function findCategoryByName(
  reader: SqlReader,
  name: string,
): Promise<Category | null> {
  const [category] = await reader.query<Category>(
    `SELECT ${CATEGORY_COLUMNS} FROM categories WHERE name_key = ?`,
    [getCategoryNameKey(name)],
  );
  return category ?? null;
}

export async function insertCategory(transaction: Transaction, category: Category): Promise<void> {
  await insertRow(transaction, 'categories', {
    id: category.id,
    name: category.name,
    name_key: getCategoryNameKey(category.name),
    color_index: category.colorIndex,
    created_at: category.createdAt,
  });
  await indexCategory(transaction, category.id);
}
