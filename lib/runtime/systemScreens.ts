import type { Eraser } from '@/lib/features/erasure/eraser';
import { trackCapture, type CaptureKind } from '@/lib/features/import/interruptedCapture';
import { waitUntilUnlocked, type AppLock } from '@/lib/features/lock/appLock';
import type { Dependencies } from '@/lib/foundation/dependencies';
import type { IncomingFile } from '@/lib/services/fileStore';

type SystemScreens = Dependencies<'documentScanner' | 'filePicker' | 'photoPicker' | 'shareSheet'>;

/**
 * Wraps the services that present a system screen: a picker or the scanner pauses `eraser`, a
 * capture is tracked, and the share sheet waits for `appLock`.
 */
export function wrapSystemScreens(
  dependencies: SystemScreens & Dependencies<'logger' | 'settingsStore'>,
  appLock: AppLock,
  eraser: Eraser,
): SystemScreens {
  const { documentScanner, filePicker, photoPicker, shareSheet } = dependencies;

  function runCapture(
    kind: CaptureKind,
    presentScreen: () => Promise<IncomingFile[]>,
  ): Promise<IncomingFile[]> {
    return eraser.pauseDuring(() => trackCapture(dependencies, kind, presentScreen));
  }

  return {
    documentScanner: { scanPages: () => runCapture('scan', () => documentScanner.scanPages()) },
    filePicker: {
      pickArchive: () => eraser.pauseDuring(() => filePicker.pickArchive()),
      pickDocuments: () => eraser.pauseDuring(() => filePicker.pickDocuments()),
    },
    photoPicker: {
      pickPhotos: () => runCapture('photos', () => photoPicker.pickPhotos()),
      takePhoto: () => runCapture('photos', () => photoPicker.takePhoto()),
      takePendingPhotos: () => photoPicker.takePendingPhotos(),
    },
    shareSheet: {
      // The system's sheet opens above the lock, and an export can finish after the app has locked.
      async shareFile(uri, mimeType) {
        await waitUntilUnlocked(appLock);
        return shareSheet.shareFile(uri, mimeType);
      },
    },
  };
}
