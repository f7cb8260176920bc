import { throwIfCancelled } from '@/lib/foundation/errors/cancellation';
import type { FileStore, FileWriter } from '@/lib/services/fileStore';

import { ExportTooLargeError } from './exportErrors';

// ZIP offsets have 32 bits.
const MAX_EXPORT_BYTE_COUNT = 4e9;

/** Unlike that of a `FileWriter`, `copyFrom` rejects unless it has copied the entire range. */
export type ExportOutput = Pick<FileWriter, 'write' | 'copyFrom'>;

/** Calls `writeContent` with an output that appends to a new file at `path`, until `signal` aborts. */
export async function streamToFile(
  fileStore: FileStore,
  path: string,
  signal: AbortSignal,
  writeContent: (output: ExportOutput) => Promise<void>,
): Promise<void> {
  const writer = await fileStore.openWriter(path);
  let byteCount = 0;

  function reserveBytes(length: number): void {
    throwIfCancelled(signal);
    byteCount += length;
    if (byteCount > MAX_EXPORT_BYTE_COUNT) throw new ExportTooLargeError(MAX_EXPORT_BYTE_COUNT);
  }

  await writeContent({
    async write(bytes) {
      reserveBytes(bytes.length);
      await writer.write(bytes);
    },
    async copyFrom(reader, offset, length) {
      reserveBytes(length);
      const copy = await writer.copyFrom(reader, offset, length);
      if (copy.byteCount < length) {
        throw new Error(`Copied ${copy.byteCount} of ${length} bytes, readError ${copy.readError}`);
      }
      return copy;
    },
  }).finally(() => writer.close());
}
