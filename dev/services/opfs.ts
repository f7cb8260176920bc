import { loadOnce } from '@/dev/engines/loadOnce';

/** The store's directory in the origin private file system, which fileServiceWorker.js serves. */
const ROOT_DIRECTORY_NAME = 'files';

const getOriginDirectory = loadOnce(() => navigator.storage.getDirectory());

export function splitPath(path: string): string[] {
  return [ROOT_DIRECTORY_NAME, ...path.split('/').filter((name) => name !== '')];
}

/** Returns the directory that holds `path`, and the name of `path` in it. */
export async function openParent(
  path: string,
  options?: { create: boolean },
): Promise<{ directory: FileSystemDirectoryHandle; name: string }> {
  const names = splitPath(path);
  const name = names.pop() ?? ROOT_DIRECTORY_NAME;
  let directory = await getOriginDirectory();
  for (const parentName of names) {
    directory = await directory.getDirectoryHandle(parentName, options);
  }
  return { directory, name };
}

export async function openFile(
  path: string,
  options?: { create: boolean },
): Promise<FileSystemFileHandle> {
  const { directory, name } = await openParent(path, options);
  return directory.getFileHandle(name, options);
}

function isDomException(error: unknown, name: string): boolean {
  return error instanceof DOMException && error.name === name;
}

export function ignoreNotFound(error: unknown): null {
  if (isDomException(error, 'NotFoundError')) return null;
  throw error;
}

type Entry = FileSystemFileHandle | FileSystemDirectoryHandle;

async function openEntry(path: string): Promise<Entry> {
  const { directory, name } = await openParent(path);
  return directory.getFileHandle(name).catch((error: unknown) => {
    if (isDomException(error, 'TypeMismatchError')) return directory.getDirectoryHandle(name);
    throw error;
  });
}

/** Returns the file or directory at `path`, or null if there is none. */
export function findEntry(path: string): Promise<Entry | null> {
  return openEntry(path).catch(ignoreNotFound);
}

export async function listEntries(entry: Entry | null): Promise<Entry[]> {
  const children: Entry[] = [];
  if (entry?.kind === 'directory') for await (const child of entry.values()) children.push(child);
  return children;
}

export async function getEntryByteCount(entry: Entry | null): Promise<number> {
  if (entry?.kind === 'file') return (await entry.getFile().catch(ignoreNotFound))?.size ?? 0;
  const byteCounts = await Promise.all((await listEntries(entry)).map(getEntryByteCount));
  return byteCounts.reduce((total, byteCount) => total + byteCount, 0);
}
