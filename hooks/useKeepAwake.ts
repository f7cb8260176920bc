import { useEffect, useId } from 'react';

import type { Dependencies } from '@/lib/foundation/dependencies';
import { logError } from '@/lib/services/logger';

/** Keeps the display on while `isActive`. A display timeout would suspend the app. */
export function useKeepAwake(
  { keepAwake, logger }: Dependencies<'keepAwake' | 'logger'>,
  isActive: boolean,
): void {
  const tag = useId();

  useEffect(() => {
    if (!isActive) return;
    const logFailure = (error: unknown): void => logError(logger, 'keepAwake', error);
    keepAwake.activate(tag).catch(logFailure);
    return () => void keepAwake.deactivate(tag).catch(logFailure);
  }, [isActive, keepAwake, logger, tag]);
}
