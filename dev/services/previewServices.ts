import { linkOpener } from '@/dev/system/BrowserSheet';
import { cameraPermission } from '@/dev/system/cameraPermission';
import { documentScanner } from '@/dev/system/Scanner';
import { createSimulatedWatchLink } from '@/dev/watch/createSimulatedWatchLink';
import type { Services } from '@/lib/services/services';

import { appLifecycle } from './appLifecycle';
import { loggedServices } from './deviceLog';
import { engineServices } from './engineServices';
import { startFileServer } from './fileStore';
import { filePicker, photoPicker } from './pickers';
import { shareReceiver, shareSheet } from './sharing';

export async function createPreviewServices(): Promise<Services> {
  const [watchLink] = await Promise.all([createSimulatedWatchLink(), startFileServer()]);
  return {
    ...engineServices,
    ...loggedServices,
    appLifecycle,
    cameraPermission,
    clipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
    documentScanner,
    filePicker,
    haptics: { play: () => undefined },
    linkOpener,
    photoPicker,
    shareReceiver,
    shareSheet,
    watchLink,
  };
}
