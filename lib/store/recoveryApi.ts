import {
  createRecoveredDraft,
  listRecoveredFiles,
  type RecoveredFile,
} from '@/lib/features/drafts/recoveredFiles';

import { selectDrafts } from './draftSelectors';
import { draftActions } from './draftSlice';
import { storeDraft } from './draftThunks';
import { createQueryFn, libraryApi } from './libraryApi';
import type { AppThunk, RootState } from './store';

export const recoveryApi = libraryApi.injectEndpoints({
  endpoints: (build) => ({
    listRecoveredFiles: build.query<RecoveredFile[], void>({
      queryFn: createQueryFn((runtime, _argument, { getState }) =>
        listRecoveredFiles(runtime, () => selectDrafts(getState() as RootState)),
      ),
      // A document change can add only an unreadable file that was just reviewed. An empty result
      // is therefore not invalidated by one, because the query checks every source file.
      providesTags: (files) =>
        files?.length === 0 ? ['RecoveredFiles'] : ['RecoveredFiles', 'DocumentList'],
      keepUnusedDataFor: Infinity,
    }),
  }),
});

export const { useListRecoveredFilesQuery } = recoveryApi;

/**
 * Opens a draft of the recovered files and resolves with its id, or with null if there are none.
 */
export function openRecoveredDraft(): AppThunk<Promise<string | null>> {
  return async (dispatch, getState, runtime) => {
    const files = await listRecoveredFiles(runtime, () => selectDrafts(getState()));
    const draft = files.length > 0 ? await createRecoveredDraft(runtime, files) : null;
    if (draft) {
      dispatch(draftActions.draftOpened(draft));
      await dispatch(storeDraft(draft.id));
    }
    dispatch(libraryApi.util.invalidateTags(['RecoveredFiles']));
    return draft?.id ?? null;
  };
}
