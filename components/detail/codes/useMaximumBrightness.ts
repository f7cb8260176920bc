import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useLockState } from '@/hooks/useLockState';
import { useRuntime } from '@/hooks/useRuntime';
import { logError } from '@/lib/services/logger';

/** Keeps the display at maximum brightness while the screen has the focus and is in view. */
export function useMaximumBrightness(): void {
  const { appLifecycle, logger, screenBrightness } = useRuntime();
  const isUnlocked = useLockState().status === 'unlocked';

  useFocusEffect(
    useCallback(() => {
      if (!isUnlocked) return;

      function setMaximized(isMaximized: boolean): void {
        const change = isMaximized ? screenBrightness.maximize() : screenBrightness.restore();
        // The code can still be scanned at the current brightness.
        change.catch((error) => logError(logger, 'setBrightness', error));
      }

      setMaximized(true);
      const unsubscribe = appLifecycle.subscribe((state) => setMaximized(state === 'active'));
      return () => {
        unsubscribe();
        setMaximized(false);
      };
    }, [appLifecycle, logger, screenBrightness, isUnlocked]),
  );
}
