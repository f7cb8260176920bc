import { ALL_DOCUMENTS } from '@/lib/database/libraryFilter';
import { DEFAULT_SETTINGS } from '@/lib/features/settings/settings';
import { getLocalDate } from '@/lib/foundation/values/calendarDate';

import { libraryListApi } from './libraryListApi';
import { passesApi } from './passesApi';
import { settingsApi } from './settingsApi';
import type { AppThunk } from './store';

/** Prefetches the Library's queries at launch, so that the first frame shows its cards. */
export function prefetchLibrary(): AppThunk<Promise<void>> {
  const options = { subscribe: false };
  return async (dispatch, _getState, { clock }) => {
    const { getDocumentCount, getExpiringCount, listLibraryItems } = libraryListApi.endpoints;
    const { data: settings = DEFAULT_SETTINGS } = await dispatch(
      settingsApi.endpoints.getSettings.initiate(undefined, options),
    );
    const view = { filter: ALL_DOCUMENTS, sort: settings.librarySort, query: '' };
    const today = getLocalDate(clock.getTime());
    await Promise.all([
      dispatch(getDocumentCount.initiate(undefined, options)),
      dispatch(getExpiringCount.initiate(today, options)),
      dispatch(listLibraryItems.initiate(view, options)),
      dispatch(passesApi.endpoints.listUpNext.initiate(today, options)),
    ]);
  };
}
