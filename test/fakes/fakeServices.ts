import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { registerCleanup } from '@/test/support/cleanups';

import { createDirectoryFileStore } from './directoryFileStore';
import { createEventSource } from './eventSource';
import { createFakeClock } from './fakeClock';
import { createFakeEngines } from './fakeEngines';
import { createFakeNotifier } from './fakeNotifier';
import { createFakePageDrawer } from './fakePageDrawer';
import { createFakeWatchLink } from './fakeWatchLink';
import { createMemoryDatabaseFiles, createMemorySqlDriver } from './memorySqlDriver';
import { nodeChecksum } from './nodeChecksum';

function createMemorySettingsStore() {
  const values = new Map<string, string>();
  return {
    getItem: async (key: string) => values.get(key) ?? null,
    setItem: async (key: string, value: string) => void values.set(key, value),
    clear: async () => values.clear(),
  };
}

function createGrantedPermission() {
  return {
    getStatus: jest.fn(async () => 'granted'),
    request: jest.fn(async () => 'granted'),
    openSettings: jest.fn(async () => {}),
  };
}

/**
 * Creates every service over real SQLite and a temporary directory. The database starts as a copy of
 * `databaseBytes`, or empty. To simulate a restart, create a second runtime from the same services.
 */
export async function createFakeServices(databaseBytes?: Uint8Array) {
  const baseDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'wristfolio-'));
  const cacheDirectory = path.join(baseDirectory, 'cache');
  const sqlDriver = await createMemorySqlDriver(databaseBytes);
  const fileStore = createDirectoryFileStore(path.join(baseDirectory, 'files'), cacheDirectory);
  const clock = createFakeClock();
  registerCleanup(() => {
    sqlDriver.close();
    fs.rmSync(baseDirectory, { recursive: true });
  });

  function writeCacheFile(bytes: Uint8Array) {
    const filePath = path.join(cacheDirectory, randomUUID());
    fs.mkdirSync(cacheDirectory, { recursive: true });
    fs.writeFileSync(filePath, bytes);
    return pathToFileURL(filePath).href;
  }

  return {
    ...createFakeEngines(writeCacheFile),
    appLifecycle: createEventSource(),
    appSwitcherCover: { setEnabled: jest.fn(async () => {}) },
    authenticator: { authenticate: jest.fn(async () => 'success') },
    cameraPermission: createGrantedPermission(),
    checksum: nodeChecksum,
    clipboard: { copyText: jest.fn(async () => {}) },
    clock,
    databaseFiles: createMemoryDatabaseFiles(sqlDriver, fileStore),
    datePicker: { kind: 'dialog', pickDate: jest.fn(async () => null) },
    diagnosticsSink: { send: jest.fn(async () => {}) },
    documentScanner: { scanPages: jest.fn(async () => []) },
    filePicker: { pickDocuments: jest.fn(async () => []), pickArchive: jest.fn(async () => []) },
    fileStore,
    haptics: { play: jest.fn() },
    idGenerator: { createId: () => randomUUID() },
    keepAwake: { activate: jest.fn(async () => {}), deactivate: jest.fn(async () => {}) },
    linkOpener: { openUrl: jest.fn(async () => {}) },
    locale: {
      getDecimalSeparator: jest.fn(() => '.'),
      getRegionCode: jest.fn(() => 'GB'),
      getCurrencyCode: jest.fn(() => 'GBP'),
      listLanguageTags: jest.fn(() => ['en-GB']),
    },
    logger: { write: jest.fn() },
    notificationPermission: createGrantedPermission(),
    notifier: createFakeNotifier(clock),
    pageDrawer: createFakePageDrawer(writeCacheFile),
    photoPicker: {
      pickPhotos: jest.fn(async () => []),
      takePhoto: jest.fn(async () => []),
      takePendingPhotos: jest.fn(async () => []),
    },
    screenBrightness: { maximize: jest.fn(async () => {}), restore: jest.fn(async () => {}) },
    settingsStore: createMemorySettingsStore(),
    shareReceiver: createEventSource(),
    shareSheet: { shareFile: jest.fn(async () => 'closed') },
    sqlDriver,
    watchLink: createFakeWatchLink(),

    /** Holds the file store and the cache directory. */
    baseDirectory,
    /** Returns a picker's result: a temporary copy of `bytes`, called `name`. */
    createIncomingFile: (name: string, bytes: Uint8Array) => ({ name, uri: writeCacheFile(bytes) }),
  };
}
