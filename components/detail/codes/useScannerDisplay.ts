import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useLockState } from '@/hooks/useLockState';
import { useRuntime } from '@/hooks/useRuntime';
import { logError } from '@/lib/services/logger';

const KEEP_AWAKE_TAG = 'fullScreenCode';

/**
 * Keeps the display on at maximum brightness while the screen is focused and the app is active and
 * unlocked.
 */
export function useScannerDisplay(): void {
  const { appLifecycle, keepAwake, logger, screenBrightness } = useRuntime();
  const isUnlocked = useLockState().status === 'unlocked';

  useFocusEffect(
    useCallback(() => {
      if (!isUnlocked) return;

      function setActive(isActive: boolean): void {
        const changes = isActive
          ? [screenBrightness.maximize(), keepAwake.activate(KEEP_AWAKE_TAG)]
          : [screenBrightness.restore(), keepAwake.deactivate(KEEP_AWAKE_TAG)];
        // The error is only logged, because the code is scannable at the current brightness.
        Promise.all(changes).catch((error) => logError(logger, 'setScannerDisplay', error));
      }

      setActive(true);
      const unsubscribe = appLifecycle.subscribe((state) => setActive(state === 'active'));
      return () => {
        unsubscribe();
        setActive(false);
      };
    }, [appLifecycle, keepAwake, logger, screenBrightness, isUnlocked]),
  );
}
