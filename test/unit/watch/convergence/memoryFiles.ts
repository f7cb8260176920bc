import { SOURCES_DIRECTORY } from '@/lib/features/storage/directories';

/**
 * The file store and image processor that the sync engine needs, in memory: a schedule runs too
 * often for a directory. Every source file exists, and a rendered page holds only its source
 * path and rotation.
 */
export function createMemoryFiles() {
  const files = new Map<string, Uint8Array>();
  const isInside = (path: string, directory: string) => path.startsWith(`${directory}/`);

  return {
    files,
    fileStore: {
      getUri: (path: string) => path,
      exists: async (path: string) => files.has(path) || isInside(path, SOURCES_DIRECTORY),
      list: async (directory: string) =>
        [...files.keys()]
          .filter((path) => isInside(path, directory))
          .map((path) => path.slice(directory.length + 1)),
      readBytes: async (path: string) => files.get(path),
      writeBytes: async (path: string, bytes: Uint8Array) => void files.set(path, bytes),
      moveIn: async (uri: string, path: string) => void files.set(path, Buffer.from(uri)),
      delete: async (path: string) => void files.delete(path),
    },
    imageProcessor: {
      transformImage: async (uri: string, { rotation }) => describeImage(uri, rotation),
    },
  };
}

export function describeImage(sourcePath: string, rotation: number) {
  return `${sourcePath} at ${rotation}`;
}
