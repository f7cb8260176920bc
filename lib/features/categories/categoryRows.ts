import type { SqlReader, Transaction } from '@/lib/database/database';

import { getCategoryNameKey, type Category, type CountedCategory } from './category';

const nameCollator = new Intl.Collator(undefined, { numeric: true });

/** Lists the categories in the alphabetical order of the device's locale. */
export async function listCategories(reader: SqlReader): Promise<CountedCategory[]> {
  const categories = await reader.query<CountedCategory>(
    `SELECT id, name, created_at AS createdAt, coalesce(document_count, 0) AS documentCount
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
    'SELECT id, name, created_at AS createdAt FROM categories WHERE name_key = ?',
    [getCategoryNameKey(name)],
  );
  return category ?? null;
}

export async function insertCategory(transaction: Transaction, category: Category): Promise<void> {
  await transaction.run(
    'INSERT INTO categories (id, name, name_key, created_at) VALUES (?, ?, ?, ?)',
    [category.id, category.name, getCategoryNameKey(category.name), category.createdAt],
  );
}
