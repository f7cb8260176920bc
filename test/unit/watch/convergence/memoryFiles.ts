import { SOURCES_DIRECTORY } from '@/lib/features/storage/directories';
import { encodeFakeImage } from '@/test/fakes/fakeFiles';

/**
 * The file store and image processor that the sync engine needs, in memory: a schedule runs too
 * often for a directory. Every source file exists, and a rendered page holds only its source
 * path, rotation and corners.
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
      readBase64: async (path: string) => Buffer.from(files.get(path)).toString('base64'),
      openReader: async (path: string) => ({
        read: async (offset, length) => files.get(path).subarray(offset, offset + length),
        close: async () => undefined,
      }),
      writeBytes: async (path: string, bytes: Uint8Array) => void files.set(path, bytes),
      moveIn: async (text: string, path: string) => void files.set(path, encodeFakeImage({ text })),
      delete: async (path: string) => void files.delete(path),
    },
    imageProcessor: {
      transformImage: async (sourcePath: string, edits) => describeImage({ sourcePath, ...edits }),
      readPixels: async (_uri, { width, height }) => new Uint8Array(4 * width * height),
    },
  };
}

export function describeImage({ sourcePath, rotation, corners }) {
  return `${sourcePath} at ${rotation} in ${JSON.stringify(corners)}`;
}
