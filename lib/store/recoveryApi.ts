import { miniSerializeError } from '@reduxjs/toolkit';

import {
  createRecoveredDraft,
  listRecoveredFiles,
  type RecoveredFile,
} from '@/lib/features/drafts/recoveredFiles';
import type { Runtime } from '@/lib/runtime/runtime';
import { logError } from '@/lib/services/logger';

import { selectDrafts } from './draftSelectors';
import { draftActions } from './draftSlice';
import { storeDraft } from './draftThunks';
import { libraryApi } from './libraryApi';
import type { AppThunk, RootState } from './store';

export const recoveryApi = libraryApi.injectEndpoints({
  endpoints: (builder) => ({
    listRecoveredFiles: builder.query<RecoveredFile[], void>({
      async queryFn(_argument, { extra, getState }) {
        const runtime = extra as Runtime;
        const getOpenDrafts = (): ReturnType<typeof selectDrafts> =>
          selectDrafts(getState() as RootState);
        try {
          return { data: await listRecoveredFiles(runtime, getOpenDrafts) };
        } catch (error) {
          logError(runtime.logger, 'listRecoveredFiles', error);
          return { error: miniSerializeError(error) };
        }
      },
      // A change to the library adds only an unreadable file that was just reviewed. An empty list
      // is therefore read once a launch, which matters because the read checks every source file.
      providesTags: (files) =>
        files?.length === 0 ? ['RecoveredFiles'] : ['RecoveredFiles', 'DocumentList'],
      keepUnusedDataFor: Infinity,
    }),
  }),
});

export const { useListRecoveredFilesQuery } = recoveryApi;

/** Opens a draft of recovered files and resolves with its id, or with null if none is left. */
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
