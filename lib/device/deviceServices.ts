import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { openBrowserAsync } from 'expo-web-browser';

import { systemClock } from '@/lib/services/clock';
import { consoleLogger } from '@/lib/services/logger';
import type { Services } from '@/lib/services/services';
import { codeDetectorModule } from '@/modules/code-detector';
import { fileAccessModule } from '@/modules/file-access';
import { pdfRendererModule } from '@/modules/pdf-renderer';

import { appLifecycle } from './appLifecycle';
import { authenticator } from './authenticator';
import { cameraPermission, documentScanner } from './camera';
import { createCodeDetector } from './codeDetector';
import { createDiagnosticsSink } from './diagnosticsSink';
import { createFileStore } from './fileStore';
import { haptics } from './haptics';
import { createNotifier, notificationPermission } from './notifications';
import { pageDrawer } from './pageDrawer';
import { createPdfRenderer } from './pdfRenderer';
import { photoPicker } from './pickers';
import { createPlatformServices } from './platformServices';
import { createShareReceiver } from './shareReceiver';
import { createSqliteServices } from './sqlite';

/** Must be called once, at launch: the watch link, share receiver and notifier add listeners. */
export function createDeviceServices(): Services {
  const fileStore = createFileStore(fileAccessModule);
  return {
    ...createPlatformServices(),
    ...createSqliteServices(fileStore),
    appLifecycle,
    authenticator,
    cameraPermission,
    checksum: { createCrc32: () => new fileAccessModule.Crc32() },
    clipboard: {
      async copyText(text) {
        await setStringAsync(text);
      },
    },
    clock: systemClock,
    codeDetector: createCodeDetector(codeDetectorModule),
    diagnosticsSink: createDiagnosticsSink(process.env.EXPO_PUBLIC_DIAGNOSTICS_URL),
    documentScanner,
    fileStore,
    haptics,
    idGenerator: { createId: () => randomUUID().toLowerCase() },
    keepAwake: { activate: activateKeepAwakeAsync, deactivate: deactivateKeepAwake },
    linkOpener: {
      async openUrl(url) {
        await openBrowserAsync(url);
      },
    },
    locale: {
      getDecimalSeparator: () => (getLocales()[0].decimalSeparator === ',' ? ',' : '.'),
      getRegionCode: () => getLocales()[0].regionCode,
      getCurrencyCode: () => getLocales()[0].currencyCode,
      listLanguageTags: () => getLocales().map((locale) => locale.languageTag),
    },
    logger: consoleLogger,
    notificationPermission,
    notifier: createNotifier(),
    pageDrawer,
    pdfRenderer: createPdfRenderer(pdfRendererModule),
    photoPicker,
    settingsStore: AsyncStorage,
    shareReceiver: createShareReceiver(appLifecycle),
  };
}
