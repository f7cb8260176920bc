import { useEffect } from 'react';

import { useAppDispatch } from '@/hooks/useStore';
import { draftActions } from '@/lib/store/draftSlice';

/**
 * Defers the opening of incoming shares while `isDeferred`. Saving a share would close the calling
 * screen.
 */
export function useHoldShares(isHeld: boolean): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    if (!isHeld) return;
    dispatch(draftActions.shareHoldStarted());
    return () => void dispatch(draftActions.shareHoldEnded());
  }, [dispatch, isHeld]);
}
