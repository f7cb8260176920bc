import { linkOpener } from '@/dev/system/BrowserSheet';
import { cameraPermission } from '@/dev/system/cameraPermission';
import { documentScanner } from '@/dev/system/Scanner';
import type { Services } from '@/lib/services/services';

import { appLifecycle } from './appLifecycle';
import { loggedServices } from './deviceLog';
import { engineServices } from './engineServices';
import { filePicker, photoPicker } from './pickers';
import { shareReceiver, shareSheet } from './sharing';

export function createPreviewServices(): Services {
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
    watchLink: {
      getState: async () => ({ isPaired: false, isAppInstalled: false, isReachable: false }),
      subscribe: () => () => undefined,
      transferFile: async () => undefined,
      transferUserInfo: async () => undefined,
      updateApplicationContext: async () => undefined,
    },
  };
}
