import { useEffect } from 'react';

import { useAppDispatch } from '@/hooks/useStore';
import { draftActions } from '@/lib/store/draftSlice';

/**
 * Defers the opening of incoming shares while `isDeferred`. Saving a share would close the calling
 * screen.
 */
export function useDeferShares(isDeferred: boolean): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    if (!isDeferred) return;
    dispatch(draftActions.shareDeferralStarted());
    return () => void dispatch(draftActions.shareDeferralEnded());
  }, [dispatch, isDeferred]);
}
