import { useEffect, useEffectEvent } from 'react';

import { useGoBack } from './useGoBack';

// The second tap of a double tap must hit this screen, not a button of the previous one.
const LEAVE_DELAY_MS = 300;

/** Navigates back `LEAVE_DELAY_MS` after `isLeaving` becomes true. */
export function useDelayedGoBack(isLeaving: boolean): void {
  const goBack = useEffectEvent(useGoBack());
  useEffect(() => {
    if (!isLeaving) return;
    const timeoutId = setTimeout(() => goBack(), LEAVE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isLeaving]);
}
