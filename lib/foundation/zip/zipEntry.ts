import { DecodeUTF8, Inflate } from 'fflate';

import type { Checksum } from '@/lib/services/checksum';
import type { CopyResult, FileReader, FileWriter } from '@/lib/services/fileStore';

import { getDataOffset, type ByteSource, type ZipEntry } from './zipDirectory';
import { DamagedEntryError } from './zipErrors';
import { STORED_METHOD } from './zipRecords';

/**
 * Exceeds the import limit, which bounds every source file, and equals Hermes's maximum string
 * length, which bounds every JSON entry that a phone wrote.
 */
export const MAX_ENTRY_BYTE_COUNT = 256 * 2 ** 20;

const DEFLATED_METHOD = 8;

const CHUNK_BYTE_COUNT = 512 * 1024;
// Deflate expands up to 1,032 times, so this bounds one chunk's output at about 17 MB.
const DEFLATED_CHUNK_BYTE_COUNT = 16 * 1024;

export interface ZipSource<Reader extends ByteSource = FileReader> {
  reader: Reader;
  checksum: Checksum;
}

export function hasSupportedCompression({ compressionMethod }: ZipEntry): boolean {
  return compressionMethod === STORED_METHOD || compressionMethod === DEFLATED_METHOD;
}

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

function assertContentMatches(
  entry: ZipEntry,
  { byteCount, crc32 }: Pick<CopyResult, 'byteCount' | 'crc32'>,
): void {
  if (byteCount !== entry.byteCount || crc32 !== entry.crc32) {
    throw new DamagedEntryError(`The entry at offset ${entry.headerOffset} fails its CRC-32`);
  }
}

/**
 * Passes the content of `entry` to `onChunk`. Rejects with `DamagedEntryError`, possibly after the
 * last chunk, if the content does not match the declared size and checksum.
 */
async function streamZipEntry(
  { reader, checksum }: ZipSource<ByteSource>,
  entry: ZipEntry,
  onChunk: (chunk: Uint8Array) => Promise<void> | void,
): Promise<void> {
  const inflateChunk = entry.compressionMethod === STORED_METHOD ? null : createInflater();
  const chunkByteCount = inflateChunk ? DEFLATED_CHUNK_BYTE_COUNT : CHUNK_BYTE_COUNT;
  const crc32 = checksum.createCrc32();
  let byteCount = 0;

  const startOffset = await getDataOffset(reader, entry);
  const endOffset = Math.min(reader.byteCount, startOffset + entry.compressedByteCount);
  for (let offset = startOffset; offset < endOffset; offset += chunkByteCount) {
    const input = await reader.read(offset, Math.min(chunkByteCount, endOffset - offset));
    for (const chunk of inflateChunk?.(input, offset + input.length === endOffset) ?? [input]) {
      crc32.update(chunk);
      byteCount += chunk.length;
      if (byteCount > entry.byteCount) {
        throw new DamagedEntryError(`An entry exceeds its declared ${entry.byteCount} bytes`);
      }
      await onChunk(chunk);
    }
  }
  assertContentMatches(entry, { byteCount, crc32: crc32.getValue() });
}

/**
 * Writes the content of `entry` to `writer`, and awaits `onProgress` with the size of each chunk.
 */
export async function extractZipEntry(
  source: ZipSource,
  entry: ZipEntry,
  writer: FileWriter,
  onProgress: (byteCount: number) => Promise<void>,
): Promise<void> {
  if (entry.compressionMethod !== STORED_METHOD) {
    return streamZipEntry(source, entry, async (chunk) => {
      await writer.write(chunk);
      await onProgress(chunk.length);
    });
  }
  const { reader } = source;
  const copy = await writer.copyFrom(reader, await getDataOffset(reader, entry), entry.byteCount);
  if (copy.readError !== null) throw new Error(copy.readError);
  await onProgress(copy.byteCount);
  assertContentMatches(entry, copy);
}

/**
 * Returns the content of `entry`. The caller must limit `entry.byteCount`, which is allocated up
 * front.
 */
export async function readZipBytes(
  source: ZipSource<ByteSource>,
  entry: ZipEntry,
): Promise<Uint8Array> {
  const bytes = new Uint8Array(entry.byteCount);
  let offset = 0;
  await streamZipEntry(source, entry, (chunk) => {
    bytes.set(chunk, offset);
    offset += chunk.length;
  });
  return bytes;
}

export async function readZipText(source: ZipSource, entry: ZipEntry): Promise<string> {
  if (entry.byteCount > MAX_ENTRY_BYTE_COUNT)
    throw new DamagedEntryError(`A text entry has ${entry.byteCount} bytes`);
  // Incremental decoding avoids holding the entry in memory as both bytes and text.
  const parts: string[] = [];
  const decoder = new DecodeUTF8((part) => void parts.push(part));
  await streamZipEntry(source, entry, (chunk) => decoder.push(chunk));
  return parts.join('');
}
