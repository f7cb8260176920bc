import type { Transaction } from '@/lib/database/database';

import { addDeletionRecords } from './deletionRecords';

export async function migrateToVersion2(transaction: Transaction): Promise<void> {
  // Last, because rebuilding a table drops its triggers.
  await addDeletionRecords(transaction);
}
