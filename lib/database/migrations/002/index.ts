import type { Transaction } from '@/lib/database/database';

import { addCategoryColors } from './categoryColors';
import { addDeletionRecords } from './deletionRecords';
import { addPageText } from './pageText';
import { addTrash } from './trash';

export async function migrateToVersion2(transaction: Transaction): Promise<void> {
  await addCategoryColors(transaction);
  await addTrash(transaction);
  await addPageText(transaction);
  // Last, because rebuilding a table drops its triggers.
  await addDeletionRecords(transaction);
}
