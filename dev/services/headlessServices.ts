import { codeDetector } from '@/dev/engines/codeDetector';
import { cornerDetector } from '@/dev/engines/cornerDetector';
import { imageProcessor, pageDrawer } from '@/dev/engines/imageProcessor';
import { pdfRenderer } from '@/dev/engines/pdfRenderer';
import { textRecognizer } from '@/dev/engines/textRecognizer';
import { databaseFiles, workerSqlDriver } from '@/dev/sqlite/sqliteServices';
import { createSimulatedWatchLink } from '@/dev/watch/createSimulatedWatchLink';
import { systemClock } from '@/lib/services/clock';
import { consoleLogger } from '@/lib/services/logger';
import type { Services } from '@/lib/services/services';

import { appLifecycle } from './appLifecycle';
import { checksum } from './checksum';
import { loggedServices } from './deviceLog';
import { fileStore, startFileServer } from './fileStore';
import { locale } from './locale';
import { notifier } from './notifier';
import { filePicker, photoPicker } from './pickers';
import { settingsStore } from './settingsStore';
import { shareReceiver, shareSheet } from './sharing';
import {
  wrapDatabaseFiles,
  wrapFileStore,
  wrapImageProcessor,
  wrapPageDrawer,
  wrapSqlDriver,
} from './storageFull';

/** Creates the services that draw no dialog, and so need no React. */
export async function createHeadlessServices(): Promise<
  Omit<
    Services,
    'cameraPermission' | 'datePicker' | 'documentScanner' | 'linkOpener' | 'notificationPermission'
  >
> {
  const [watchLink] = await Promise.all([createSimulatedWatchLink(), startFileServer()]);
  return {
    ...loggedServices,
    appLifecycle,
    checksum,
    clipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
    clock: systemClock,
    codeDetector,
    cornerDetector,
    databaseFiles: wrapDatabaseFiles(databaseFiles),
    filePicker,
    fileStore: wrapFileStore(fileStore),
    haptics: { play: () => undefined },
    idGenerator: { createId: () => crypto.randomUUID() },
    imageProcessor: wrapImageProcessor(imageProcessor),
    locale,
    logger: consoleLogger,
    notifier,
    pageDrawer: wrapPageDrawer(pageDrawer),
    pdfRenderer,
    photoPicker,
    settingsStore,
    shareReceiver,
    shareSheet,
    sqlDriver: wrapSqlDriver(workerSqlDriver),
    textRecognizer,
    watchLink,
  };
}
