import { DecodeUTF8, Inflate, ZipPassThrough } from 'fflate';

import type { FileReader } from '@/lib/services/fileStore';

import { DamagedEntryError } from '../backupError';
import { getDataOffset, type ZipEntry } from './zipDirectory';
import { CHUNK_BYTE_COUNT, MAX_ENTRY_BYTE_COUNT } from './zipLimits';

const STORED_METHOD = 0;
const DEFLATED_METHOD = 8;

// Deflate expands up to 1,032 times, so this bounds one chunk's output at about 17 MB.
const DEFLATED_CHUNK_BYTE_COUNT = 16 * 1024;

export function hasSupportedCompression({ compressionMethod }: ZipEntry): boolean {
  return compressionMethod === STORED_METHOD || compressionMethod === DEFLATED_METHOD;
}

/** Deflated entries occur when a backup was unpacked and zipped again. */
function createInflater(): (chunk: Uint8Array, isLast: boolean) => Uint8Array[] {
  const outputChunks: Uint8Array[] = [];
  const inflate = new Inflate((chunk) => void outputChunks.push(chunk));
  return (chunk, isLast) => {
    try {
      inflate.push(chunk, isLast);
    } catch (error) {
      throw new DamagedEntryError(`Inflating failed: ${String(error)}`);
    }
    return outputChunks.splice(0);
  };
}

/**
 * Passes the entry's content to `onChunk`. Rejects with `DamagedEntryError`, possibly after the last
 * chunk, if the content does not match the declared size and checksum.
 */
export async function streamZipEntry(
  reader: FileReader,
  entry: ZipEntry,
  onChunk: (chunk: Uint8Array) => Promise<void> | void,
): Promise<void> {
  const inflateChunk = entry.compressionMethod === STORED_METHOD ? null : createInflater();
  const chunkByteCount = inflateChunk ? DEFLATED_CHUNK_BYTE_COUNT : CHUNK_BYTE_COUNT;
  // fflate exposes its CRC-32 only through this stream.
  const checksum = new ZipPassThrough(entry.name);
  checksum.ondata = () => undefined;

  const startOffset = await getDataOffset(reader, entry);
  const endOffset = Math.min(reader.byteCount, startOffset + entry.compressedByteCount);
  for (let offset = startOffset; offset < endOffset; offset += chunkByteCount) {
    const input = await reader.read(offset, Math.min(chunkByteCount, endOffset - offset));
    for (const chunk of inflateChunk?.(input, offset + input.length === endOffset) ?? [input]) {
      checksum.push(chunk);
      if (checksum.size > entry.byteCount) {
        throw new DamagedEntryError(`An entry exceeds its declared ${entry.byteCount} bytes`);
      }
      await onChunk(chunk);
    }
  }

  checksum.push(new Uint8Array(0), true);
  if (checksum.size !== entry.byteCount || checksum.crc >>> 0 !== entry.crc32) {
    throw new DamagedEntryError(`The entry at offset ${entry.headerOffset} fails its CRC-32`);
  }
}

export async function readZipText(reader: FileReader, entry: ZipEntry): Promise<string> {
  if (entry.byteCount > MAX_ENTRY_BYTE_COUNT)
    throw new DamagedEntryError(`A text entry has ${entry.byteCount} bytes`);
  // Decoding chunk by chunk never holds the whole entry as bytes too.
  const parts: string[] = [];
  const decoder = new DecodeUTF8((part) => void parts.push(part));
  await streamZipEntry(reader, entry, (chunk) => decoder.push(chunk));
  return parts.join('');
}
