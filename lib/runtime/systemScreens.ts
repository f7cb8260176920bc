import type { Eraser } from '@/lib/features/erasure/eraser';
import { waitUntilUnlocked, type AppLock } from '@/lib/features/lock/appLock';
import type { Dependencies } from '@/lib/foundation/dependencies';

type SystemScreens = Dependencies<'documentScanner' | 'filePicker' | 'photoPicker' | 'shareSheet'>;

/** Wraps the services that present a screen of the system with what the app must do around it. */
export function wrapSystemScreens(
  { documentScanner, filePicker, photoPicker, shareSheet }: SystemScreens,
  appLock: AppLock,
  eraser: Eraser,
): SystemScreens {
  return {
    documentScanner: { scanPages: () => eraser.pauseDuring(() => documentScanner.scanPages()) },
    filePicker: {
      pickArchive: () => eraser.pauseDuring(() => filePicker.pickArchive()),
      pickDocuments: () => eraser.pauseDuring(() => filePicker.pickDocuments()),
    },
    photoPicker: {
      pickPhotos: () => eraser.pauseDuring(() => photoPicker.pickPhotos()),
      takePhoto: () => eraser.pauseDuring(() => photoPicker.takePhoto()),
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
