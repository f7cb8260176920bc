import type { Transaction } from '@/lib/database/database';
import { queryIds } from '@/lib/database/queryIds';
import type { Category } from '@/lib/features/categories/category';
import { findCategoryByName, insertCategory } from '@/lib/features/categories/categoryRows';

export interface MergedCategory {
  /** The category's id in the library. */
  id: string;
  /** True if the library had no category with the archived id. */
  wasMissing: boolean;
}

/**
 * Inserts those of `archivedCategories` that the library lacks, and maps each archived id to its
 * category.
 */
export async function mergeCategories(
  transaction: Transaction,
  archivedCategories: readonly Category[],
): Promise<Map<string, MergedCategory>> {
  const storedIds = new Set(await queryIds(transaction, 'SELECT id FROM categories'));
  const mergedCategories = new Map<string, MergedCategory>();
  for (const category of archivedCategories) {
    if (mergedCategories.has(category.id)) continue;
    const sameNameCategory = await findCategoryByName(transaction, category.name);
    const wasMissing = !storedIds.has(category.id);
    // A stored id under another name is the same category, renamed since the backup.
    if (wasMissing && !sameNameCategory) await insertCategory(transaction, category);
    mergedCategories.set(category.id, { id: (sameNameCategory ?? category).id, wasMissing });
  }
  return mergedCategories;
}
