import { useEffect, useEffectEvent, useState } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import { waitUntilUnlocked } from '@/lib/features/lock/appLock';
import type { IncomingFile } from '@/lib/services/fileStore';
import { logError } from '@/lib/services/logger';
import type { Permission } from '@/lib/services/permission';

type ScannerStatus = 'opening' | 'denied' | 'unavailable';

async function requestCameraAccess(cameraPermission: Permission): Promise<boolean> {
  const status = await cameraPermission.getStatus();
  return (status === 'undetermined' ? await cameraPermission.request() : status) === 'granted';
}

/**
 * Requests the camera permission and presents the system scanner. After a denial, it retries when
 * the app becomes active with the permission. `onFinish` receives no files if the scan was
 * cancelled.
 */
export function useScanner(onFinish: (files: IncomingFile[]) => void): ScannerStatus {
  const { appLifecycle, appLock, cameraPermission, documentScanner, logger } = useRuntime();
  const [status, setStatus] = useState<ScannerStatus>('opening');
  const finishScan = useEffectEvent(onFinish);

  useEffect(() => {
    if (status !== 'opening') return;
    let isMounted = true;

    async function scanPages(): Promise<void> {
      // System UI opens above the lock screen, and a deep link can mount this screen while locked.
      await waitUntilUnlocked(appLock);
      if (!(await requestCameraAccess(cameraPermission))) return setStatus('denied');
      // On Android, the permission prompt pauses the app, which locks it.
      await waitUntilUnlocked(appLock);
      if (!isMounted) return;
      const files = await documentScanner.scanPages();
      if (isMounted) finishScan(files);
    }

    scanPages().catch((error) => {
      logError(logger, 'scanPages', error);
      setStatus('unavailable');
    });
    return () => {
      isMounted = false;
    };
  }, [status, appLock, cameraPermission, documentScanner, logger]);

  useEffect(() => {
    if (status !== 'denied') return;
    return appLifecycle.subscribe((state) => {
      if (state !== 'active') return;
      // `getStatus` only: a request would show Android's prompt again each time it is dismissed.
      cameraPermission.getStatus().then(
        (permission) => setStatus(permission === 'granted' ? 'opening' : 'denied'),
        (error) => {
          logError(logger, 'getCameraPermission', error);
          setStatus('unavailable');
        },
      );
    });
  }, [status, appLifecycle, cameraPermission, logger]);

  return status;
}
