import { useEffect, useState } from 'react';

// Longer than the interval of a double tap. It also applies when Reduce Motion skips an animation.
const APPEARING_DURATION_MS = 500;

/**
 * Returns true for `APPEARING_DURATION_MS` after mount, while a tap can be the second tap of a
 * double tap.
 */
export function useIsAppearing(): boolean {
  const [isAppearing, setIsAppearing] = useState(true);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsAppearing(false), APPEARING_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return isAppearing;
}
