import { openDatabaseSync } from 'expo-sqlite';

import { createFileStore } from '@/lib/device/fileStore';
import { createSqliteServices } from '@/lib/device/sqlite';

import { hasContainerFile, setUpContainer, writeContainerFile } from './support/deviceContainer';
import { fakeFileAccess } from './support/fakeExpoFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./support/fakeExpoFileSystem'));
jest.mock('expo-file-system/legacy', () => jest.requireActual('./support/fakeExpoFileSystem'));
jest.mock('expo-sqlite', () => ({
  openDatabaseSync: jest.fn(() => ({ execAsync: async () => {}, closeAsync: async () => {} })),
}));

const LIBRARY_PATHS = ['Documents/SQLite/library.db', 'Documents/SQLite/library.db-wal'];

setUpContainer();

let fileStore;
let databaseFiles;
let sqlDriver;
beforeEach(() => {
  fileStore = createFileStore(fakeFileAccess);
  ({ databaseFiles, sqlDriver } = createSqliteServices(fileStore));
  for (const path of LIBRARY_PATHS) writeContainerFile(path);
});

it('deletes the database with its log', async () => {
  await databaseFiles.delete();

  expect(LIBRARY_PATHS.filter(hasContainerFile)).toEqual([]);
});

it('opens a new connection after the deletion', async () => {
  await sqlDriver.execute('SELECT 1');
  await databaseFiles.delete();
  jest.mocked(openDatabaseSync).mockClear();

  await sqlDriver.execute('SELECT 1');

  expect(openDatabaseSync).toHaveBeenCalledTimes(1);
});

describe('swapInReplacement', () => {
  beforeEach(() => writeContainerFile('Documents/SQLite/replacement.db'));

  it('moves the database and its log into the file store', async () => {
    await databaseFiles.swapInReplacement('damaged');

    expect((await fileStore.list('damaged')).sort()).toEqual(['library.db', 'library.db-wal']);
  });

  it('leaves the replacement under the database’s name, without the old log', async () => {
    await databaseFiles.swapInReplacement('damaged');

    expect(LIBRARY_PATHS.filter(hasContainerFile)).toEqual(['Documents/SQLite/library.db']);
  });
});
