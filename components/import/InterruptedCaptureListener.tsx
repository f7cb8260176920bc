import { useEffect } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import { useShowToast } from '@/hooks/useShowToast';
import { useAppDispatch } from '@/hooks/useStore';
import { takeInterruptedCapture } from '@/lib/features/import/interruptedCapture';
import { waitUntilUnlocked } from '@/lib/features/lock/appLock';
import { importStrings } from '@/lib/i18n/strings';
import { logError } from '@/lib/services/logger';
import { receiveShare } from '@/lib/store/importThunks';

/**
 * Imports the photos of an interrupted picker, or reports that a capture was lost. It checks at
 * mount, so it must stay mounted while the app is locked: on Android each picker locks the app.
 */
export function InterruptedCaptureListener(): null {
  const runtime = useRuntime();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();

  useEffect(() => {
    async function recoverCapture(): Promise<void> {
      const kind = await takeInterruptedCapture(runtime);
      if (kind === null) return;
      const photos = await runtime.photoPicker.takePendingPhotos().catch((error) => {
        logError(runtime.logger, 'takePendingPhotos', error);
        return [];
      });
      if (photos.length > 0) return dispatch(receiveShare(photos));
      await waitUntilUnlocked(runtime.appLock);
      showToast({ message: importStrings.interruptedCapture[kind], tone: 'error' });
    }

    recoverCapture().catch((error) => logError(runtime.logger, 'recoverCapture', error));
  }, [dispatch, runtime, showToast]);

  return null;
}
