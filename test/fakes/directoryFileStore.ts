import fs from 'node:fs';
import nodePath from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { createRangeCopier } from '@/dev/services/copyRange';
import type { FileReader, FileStore } from '@/lib/services/fileStore';

import { nodeChecksum } from './nodeChecksum';

function getPathByteCount(absolutePath: string): number {
  const stats = fs.statSync(absolutePath, { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return stats?.size ?? 0;
  return fs
    .readdirSync(absolutePath)
    .reduce((total, name) => total + getPathByteCount(nodePath.join(absolutePath, name)), 0);
}

function openReader(absolutePath: string): FileReader {
  const descriptor = fs.openSync(absolutePath, 'r');
  return {
    uri: pathToFileURL(absolutePath).href,
    byteCount: fs.fstatSync(descriptor).size,
    async read(offset, length) {
      const bytes = new Uint8Array(length);
      return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, offset));
    },
    close: async () => fs.closeSync(descriptor),
  };
}

/** A `FileStore` in `rootDirectory`. Other services put their temporary files in `cacheDirectory`. */
export function createDirectoryFileStore(rootDirectory: string, cacheDirectory: string): FileStore {
  const resolvePath = (path: string) => nodePath.join(rootDirectory, path);
  const prepareOutputPath = (path: string) => {
    fs.mkdirSync(nodePath.dirname(resolvePath(path)), { recursive: true });
    return resolvePath(path);
  };

  return {
    getUri: (path) => pathToFileURL(resolvePath(path)).href,
    exists: async (path) => fs.existsSync(resolvePath(path)),
    getByteCount: async (path) => getPathByteCount(resolvePath(path)),
    getModificationTime: async (path) => fs.statSync(resolvePath(path)).mtimeMs,
    async getAvailableByteCount() {
      const { bavail, bsize } = fs.statfsSync(nodePath.dirname(rootDirectory));
      return bavail * bsize;
    },
    async list(directoryPath) {
      if (!fs.existsSync(resolvePath(directoryPath))) return [];
      return fs.readdirSync(resolvePath(directoryPath));
    },
    createDirectory: async (path) => void fs.mkdirSync(resolvePath(path), { recursive: true }),
    readBase64: async (path) => fs.readFileSync(resolvePath(path), 'base64'),
    readBytes: async (path) => new Uint8Array(fs.readFileSync(resolvePath(path))),
    writeBytes: async (path, bytes) => fs.writeFileSync(prepareOutputPath(path), bytes),
    openReader: async (path) => openReader(resolvePath(path)),
    async openWriter(path) {
      const descriptor = fs.openSync(prepareOutputPath(path), 'w');
      const write = async (bytes: Uint8Array) => fs.writeFileSync(descriptor, bytes);
      return {
        write,
        copyFrom: createRangeCopier(write, nodeChecksum.createCrc32),
        close: async () => fs.closeSync(descriptor),
      };
    },
    copy: async (sourcePath, destinationPath) =>
      fs.copyFileSync(resolvePath(sourcePath), prepareOutputPath(destinationPath)),
    move: async (sourcePath, destinationPath) =>
      fs.renameSync(resolvePath(sourcePath), prepareOutputPath(destinationPath)),
    openIncoming: async (uri) => openReader(fileURLToPath(uri)),
    deleteIncoming: async (uri) => fs.rmSync(fileURLToPath(uri), { force: true }),
    moveIn: async (uri, destinationPath) =>
      fs.renameSync(fileURLToPath(uri), prepareOutputPath(destinationPath)),
    delete: async (path) => fs.rmSync(resolvePath(path), { recursive: true, force: true }),
    clearExternalCopies: async () => fs.rmSync(cacheDirectory, { recursive: true, force: true }),
  };
}
