import { deleteAllTemporaryUris, deleteTemporaryUri, readBlob } from '@/dev/engines/blobs';
import { TEMPORARY_DIRECTORY } from '@/lib/features/storage/directories';
import type { FileReader, FileStore, IncomingFile } from '@/lib/services/fileStore';

import { checksum } from './checksum';
import { createRangeCopier } from './copyRange';
import {
  findEntry,
  ignoreNotFound,
  listEntries,
  getEntryByteCount,
  openFile,
  openParent,
  splitPath,
} from './opfs';

declare global {
  // Browsers implement it for the origin private file system. TypeScript's DOM types lack it.
  interface FileSystemFileHandle {
    move(directory: FileSystemDirectoryHandle, name: string): Promise<void>;
  }
}

// Stands in for the phone's cache directory, whose files persist across launches. It is in the
// store's directory so that its files are served, but `list` omits it.
const PICKER_CACHE_DIRECTORY = 'picker-cache';

/** Returns null if `uri` is an object URL. */
function getCachePath(uri: string): string | null {
  const path = uri.slice(location.origin.length).replace(/^\/files\//, '');
  return path.startsWith(`${PICKER_CACHE_DIRECTORY}/`) ? path : null;
}

async function readFile(path: string): Promise<File> {
  return (await openFile(path)).getFile();
}

function encodeBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new window.FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^[^,]*,?/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

function createReader(uri: string, blob: Blob): FileReader {
  return {
    uri,
    byteCount: blob.size,
    read: async (offset, length) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
    close: async () => undefined,
  };
}

async function openStream(path: string): Promise<FileSystemWritableFileStream> {
  return (await openFile(path, { create: true })).createWritable();
}

async function writeFile(path: string, content: Blob | Uint8Array): Promise<void> {
  const stream = await openStream(path);
  await stream.write(content as FileSystemWriteChunkType);
  await stream.close();
}

async function moveFile(sourcePath: string, destinationPath: string): Promise<void> {
  const { directory, name } = await openParent(destinationPath, { create: true });
  await (await openFile(sourcePath)).move(directory, name);
}

async function deleteEntry(path: string): Promise<void> {
  const { directory, name } = await openParent(path);
  await directory.removeEntry(name, { recursive: true });
}

/** Resolves once the URIs from `fileStore.getUri` can be fetched. */
export async function startFileServer(): Promise<void> {
  const { serviceWorker } = navigator;
  if (serviceWorker.controller) return;
  await serviceWorker.register('/fileServiceWorker.js');
  const { active } = await serviceWorker.ready;
  await new Promise((resolve) => {
    serviceWorker.addEventListener('controllerchange', resolve, { once: true });
    active?.postMessage('claim');
  });
}

/** Copies `file` as the phone's pickers do before they return. */
export async function copyToPickerCache(file: File): Promise<IncomingFile> {
  const path = `${PICKER_CACHE_DIRECTORY}/${crypto.randomUUID()}`;
  await writeFile(path, file);
  return { name: file.name, uri: fileStore.getUri(path) };
}

export const fileStore: FileStore = {
  getUri: (path) => [location.origin, ...splitPath(path).map(encodeURIComponent)].join('/'),
  exists: async (path) => (await findEntry(path)) !== null,
  getByteCount: async (path) => getEntryByteCount(await findEntry(path)),
  getModificationTime: async (path) => (await readFile(path)).lastModified,

  async getAvailableByteCount() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },

  async list(directoryPath) {
    const entries = await listEntries(await findEntry(directoryPath));
    return entries.map(({ name }) => name).filter((name) => name !== PICKER_CACHE_DIRECTORY);
  },

  async createDirectory(path) {
    const { directory, name } = await openParent(path, { create: true });
    await directory.getDirectoryHandle(name, { create: true });
  },

  readBytes: async (path) => new Uint8Array(await (await readFile(path)).arrayBuffer()),
  readBase64: async (path) => encodeBase64(await readFile(path)),
  writeBytes: writeFile,

  openReader: async (path) => createReader(fileStore.getUri(path), await readFile(path)),

  async openWriter(path) {
    const stream = await openStream(path);
    const writeChunk = (bytes: Uint8Array): Promise<void> =>
      stream.write(bytes as FileSystemWriteChunkType);
    return {
      write: writeChunk,
      copyFrom: createRangeCopier(writeChunk, checksum.createCrc32),
      close: () => stream.close(),
    };
  },

  copy: async (sourcePath, destinationPath) =>
    writeFile(destinationPath, await readFile(sourcePath)),
  move: moveFile,

  async openIncoming(uri) {
    const cachePath = getCachePath(uri);
    return createReader(uri, await (cachePath === null ? readBlob(uri) : readFile(cachePath)));
  },

  async deleteIncoming(uri) {
    const cachePath = getCachePath(uri);
    return cachePath === null ? deleteTemporaryUri(uri) : fileStore.delete(cachePath);
  },

  async moveIn(uri, destinationPath) {
    const cachePath = getCachePath(uri);
    if (cachePath !== null) return moveFile(cachePath, destinationPath);
    // The staging file makes the move atomic, as a rename is on the phone.
    const stagingPath = `${TEMPORARY_DIRECTORY}/${crypto.randomUUID()}`;
    await writeFile(stagingPath, await readBlob(uri));
    await moveFile(stagingPath, destinationPath);
    deleteTemporaryUri(uri);
  },

  async delete(path) {
    await deleteEntry(path).catch(ignoreNotFound);
  },

  async clearExternalCopies() {
    deleteAllTemporaryUris();
    await fileStore.delete(PICKER_CACHE_DIRECTORY);
  },
};
