import type { Transaction } from '@/lib/database/database';

import { DRAFT_TABLES } from './draftTables';
import { LIBRARY_TABLES } from './libraryTables';
import { PREFERENCE_TABLES } from './preferenceTables';
import { RECOGNITION_INDEXES } from './recognitionIndexes';
import { SEARCH_TABLES } from './searchTables';
import { WATCH_TABLES } from './watchTables';

export async function migrateToVersion1(transaction: Transaction): Promise<void> {
  await transaction.execute(LIBRARY_TABLES);
  await transaction.execute(RECOGNITION_INDEXES);
  await transaction.execute(SEARCH_TABLES);
  await transaction.execute(DRAFT_TABLES);
  await transaction.execute(WATCH_TABLES);
  await transaction.execute(PREFERENCE_TABLES);
}
