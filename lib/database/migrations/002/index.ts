import type { Transaction } from '@/lib/database/database';

import { addCategoryColors } from './categoryColors';
import { addDateIndexes } from './dateIndexes';
import { addDeletionRecords } from './deletionRecords';
import { addDetails } from './details';
import { addDraftState } from './draftState';
import { addDrawnPages } from './drawnPages';
import { addPageEdits } from './pageEdits';
import { addPageText } from './pageText';
import { addPassDates } from './passDates';
import { addSearchWords } from './searchWords';
import { addTrash } from './trash';
import { addWatchClips } from './watchClips';
import { addWatchSyncState } from './watchSync';

export async function migrateToVersion2(transaction: Transaction): Promise<void> {
  await addCategoryColors(transaction);
  await addTrash(transaction);
  await addPageEdits(transaction);
  await addPageText(transaction);
  await addWatchSyncState(transaction);
  await addWatchClips(transaction);
  await addSearchWords(transaction);
  await addDraftState(transaction);
  await addDrawnPages(transaction);
  await addDetails(transaction);
  await addDateIndexes(transaction);
  await addPassDates(transaction);
  // Last, because rebuilding a table drops its triggers.
  await addDeletionRecords(transaction);
}
