import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { deleteAsync, getInfoAsync, readDirectoryAsync } from 'expo-file-system/legacy';

import type { FileReader, FileStore, FileWriter } from '@/lib/services/fileStore';
import type { FileAccessModule } from '@/modules/file-access';

import { clearExternalCopies } from './externalCopies';
import { runWrite } from './storageSpace';

// A subdirectory, because SQLite and the iOS scanner also write to the document directory.
const ROOT_DIRECTORY_NAME = 'library';

function openReader(file: File): FileReader {
  const handle = file.open(FileMode.ReadOnly);
  return {
    uri: file.uri,
    byteCount: file.size,
    async read(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close: async () => handle.close(),
  };
}

function openWriter(fileAccess: FileAccessModule, file: File): FileWriter {
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  return {
    write: (bytes) => runWrite(() => handle.writeBytes(bytes)),
    async copyFrom({ uri }, offset, length) {
      const result = await runWrite(() => fileAccess.appendRange(uri, offset, length, file.uri));
      handle.offset = handle.size;
      return result;
    },
    close: async () => handle.close(),
  };
}

function copyOrMoveFile(
  operation: 'copy' | 'move',
  source: File,
  destination: File,
): Promise<void> {
  return runWrite(() => {
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    return source[operation](destination, { overwrite: true });
  });
}

export function createFileStore(fileAccess: FileAccessModule): FileStore {
  const rootUri = Paths.join(Paths.document, ROOT_DIRECTORY_NAME);

  // `Paths.join` leaves characters such as `[` and `|` unescaped, and Android rejects such a URI.
  const getUri = (path: string): string =>
    [rootUri, ...path.split('/').map(encodeURIComponent)].join('/');
  const getFile = (path: string): File => new File(getUri(path));

  const isDirectory = (path: string): boolean => new Directory(getUri(path)).exists;

  // `Directory` lists, measures and deletes on the JavaScript thread, which a large library would
  // block for seconds. Only the legacy functions do that work on another thread.
  return {
    getUri,
    exists: async (path) => getFile(path).exists || isDirectory(path),
    async getByteCount(path) {
      const info = await getInfoAsync(getUri(path));
      return info.exists ? info.size : 0;
    },
    getModificationTime: async (path) => getFile(path).lastModified ?? 0,
    getAvailableByteCount: () => fileAccess.getAvailableByteCount(),
    list: async (path) => (isDirectory(path) ? readDirectoryAsync(getUri(path)) : []),
    createDirectory: (path) =>
      runWrite(() => new Directory(getUri(path)).create({ intermediates: true, idempotent: true })),
    readBytes: async (path) => getFile(path).bytes(),
    readBase64: async (path) => getFile(path).base64(),
    // On Android, `File.write` does not report a partial write to a full disk.
    async writeBytes(path, bytes) {
      const writer = await runWrite(() => openWriter(fileAccess, getFile(path)));
      await writer.write(bytes).finally(writer.close);
    },
    openReader: async (path) => openReader(getFile(path)),
    openWriter: (path) => runWrite(() => openWriter(fileAccess, getFile(path))),
    copy: (sourcePath, destinationPath) =>
      copyOrMoveFile('copy', getFile(sourcePath), getFile(destinationPath)),
    move: (sourcePath, destinationPath) =>
      copyOrMoveFile('move', getFile(sourcePath), getFile(destinationPath)),
    openIncoming: async (uri) => openReader(new File(uri)),
    async deleteIncoming(uri) {
      const file = new File(uri);
      if (file.exists) file.delete();
    },
    moveIn: async (uri, destinationPath) =>
      copyOrMoveFile('move', new File(uri), getFile(destinationPath)),
    delete: (path) => deleteAsync(getUri(path), { idempotent: true }),
    clearExternalCopies,
  };
}
