import type { FileReader, FileStore } from '@/lib/services/fileStore';

/** Calls `read` with a reader of the file at `path`, and closes that reader afterwards. */
export async function withReader<Result>(
  fileStore: FileStore,
  path: string,
  read: (reader: FileReader) => Promise<Result>,
): Promise<Result> {
  const reader = await fileStore.openReader(path);
  return read(reader).finally(() => reader.close());
}
