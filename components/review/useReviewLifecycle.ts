import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';

import { useAppDispatch } from '@/hooks/useStore';
import { draftActions } from '@/lib/store/draftSlice';
import { releaseDraft } from '@/lib/store/draftThunks';
import { runImport } from '@/lib/store/importThunks';

/**
 * Resumes the import of `draftId`, makes it the target of incoming shares while the screen is
 * focused, and dispatches `releaseDraft` at unmount.
 */
export function useReviewLifecycle(draftId: string): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    void dispatch(runImport(draftId));
    return () => dispatch(releaseDraft(draftId));
  }, [dispatch, draftId]);

  useFocusEffect(
    useCallback(() => {
      dispatch(draftActions.reviewFocused(draftId));
      return () => dispatch(draftActions.reviewBlurred(draftId));
    }, [dispatch, draftId]),
  );
}
