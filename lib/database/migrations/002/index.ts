import type { Transaction } from '@/lib/database/database';

import { addCategoryColors } from './categoryColors';
import { addDeletionRecords } from './deletionRecords';
import { addTrash } from './trash';

export async function migrateToVersion2(transaction: Transaction): Promise<void> {
  await addCategoryColors(transaction);
  await addTrash(transaction);
import { addPageText } from './pageText';

export async function migrateToVersion2(transaction: Transaction): Promise<void> {
  await addPageText(transaction);
  // Last, because rebuilding a table drops its triggers.
  await addDeletionRecords(transaction);
}
