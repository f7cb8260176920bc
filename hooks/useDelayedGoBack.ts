import { useEffect, useEffectEvent } from 'react';

import { useGoBack } from './useGoBack';

// The second tap of a double tap must land on this screen, not on a button of the one below.
const LEAVE_DELAY_MS = 300;

/** Goes back shortly after `isLeaving` becomes true. */
export function useDelayedGoBack(isLeaving: boolean): void {
  const goBack = useEffectEvent(useGoBack());
  useEffect(() => {
    if (!isLeaving) return;
    const timer = setTimeout(() => goBack(), LEAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isLeaving]);
}
