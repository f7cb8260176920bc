import type { Crc32 } from '@/lib/services/checksum';
import type { FileWriter } from '@/lib/services/fileStore';

const CHUNK_BYTE_COUNT = 512 * 1024;

/** Returns a `FileWriter.copyFrom` that passes the bytes through `write`. */
export function createRangeCopier(
  write: FileWriter['write'],
  createCrc32: () => Crc32,
): FileWriter['copyFrom'] {
  return async (reader, offset, length) => {
    const crc32 = createCrc32();
    let byteCount = 0;
    let readError: string | null = null;
    while (byteCount < length) {
      let chunk: Uint8Array;
      try {
        chunk = await reader.read(
          offset + byteCount,
          Math.min(CHUNK_BYTE_COUNT, length - byteCount),
        );
      } catch (error) {
        readError = String(error);
        break;
      }
      if (chunk.length === 0) break;
      await write(chunk);
      crc32.update(chunk);
      byteCount += chunk.length;
    }
    return { byteCount, crc32: crc32.getValue(), readError };
  };
}
