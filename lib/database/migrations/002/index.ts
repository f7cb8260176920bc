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

export const VERSION_2_STEPS = [
  addCategoryColors,
  addTrash,
  addPageEdits,
  addPageText,
  addWatchSyncState,
  addWatchClips,
  addSearchWords,
  addDraftState,
  addDrawnPages,
  addDetails,
  addDateIndexes,
  addPassDates,
  // Last, because rebuilding a table drops its triggers.
  addDeletionRecords,
];
