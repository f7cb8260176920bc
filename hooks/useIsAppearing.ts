import { useEffect, useState } from 'react';

// Longer than the interval of a double tap. It also applies when Reduce Motion skips an animation.
const APPEARING_DURATION_MS = 500;

/** True just after the component mounts, when a tap can be the second half of a double tap. */
export function useIsAppearing(): boolean {
  const [isAppearing, setIsAppearing] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsAppearing(false), APPEARING_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  return isAppearing;
}
