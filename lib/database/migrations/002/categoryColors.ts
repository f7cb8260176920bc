import type { Transaction } from '@/lib/database/database';
import { queryIds } from '@/lib/database/queryIds';

const VERSION_1_COLOR_COUNT = 5;

/** Format version 1 stored no color, and derived it from `categoryId`. */
export function getVersion1ColorIndex(categoryId: string): number {
  const checksum = [...categoryId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return checksum % VERSION_1_COLOR_COUNT;
}

export async function addCategoryColors(transaction: Transaction): Promise<void> {
  await transaction.execute(
    'ALTER TABLE categories ADD COLUMN color_index INTEGER NOT NULL DEFAULT 0',
  );
  for (const id of await queryIds(transaction, 'SELECT id FROM categories')) {
    await transaction.run('UPDATE categories SET color_index = ? WHERE id = ?', [
      getVersion1ColorIndex(id),
      id,
    ]);
  }
}
