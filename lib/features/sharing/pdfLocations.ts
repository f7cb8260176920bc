import { findExifValue } from '@/lib/features/pages/jpegHeader';
import { throwIfCancelled } from '@/lib/foundation/errors/cancellation';
import type { FileStore, FileWriter } from '@/lib/services/fileStore';

import { createView, listSignatureOffsets, readLatin1 } from './bytes';

export const CHUNK_BYTE_COUNT = 1024 * 1024;
// The largest JPEG segment with its marker. Chunks overlap by this much, so that none is cut.
const MAX_SEGMENT_BYTE_COUNT = 0x10002;

const METADATA_MARKER = 0xffe1;
const EXIF_SIGNATURE = 'Exif\0\0';
const GPS_DIRECTORY_TAG = 0x8825;
// An XMP property, as an attribute or an element, up to the end of its value. The group is its name.
const XMP_POSITION_PATTERN = /^(GPS(?:Dest)?(?:Latitude|Longitude)(?:=["']|>))[-+\d][\d.,]*[NSEW]?/;
const MAX_XMP_PROPERTY_LENGTH = 100;
const SPACE_BYTE = 0x20;

export interface ByteRange {
  start: number;
  end: number;
}

/** Lists the content of each JPEG segment in `bytes` that holds EXIF data with a GPS directory. */
function listExifRanges(bytes: Uint8Array): ByteRange[] {
  const view = createView(bytes);
  return listSignatureOffsets(bytes, EXIF_SIGNATURE)
    .filter((start) => start >= 4 && view.getUint16(start - 4) === METADATA_MARKER)
    .map((start) => ({ start, end: start - 2 + view.getUint16(start - 2) }))
    .filter(({ start, end }) => {
      const tiffView = createView(bytes.subarray(start + EXIF_SIGNATURE.length, end));
      return findExifValue(tiffView, GPS_DIRECTORY_TAG) !== null;
    });
}

function listXmpRanges(bytes: Uint8Array): ByteRange[] {
  return listSignatureOffsets(bytes, 'GPS').flatMap((offset) => {
    const [property, name] =
      XMP_POSITION_PATTERN.exec(readLatin1(bytes, offset, MAX_XMP_PROPERTY_LENGTH)) ?? [];
    return property && name ? [{ start: offset + name.length, end: offset + property.length }] : [];
  });
}

/** Calls `handleChunk` with each chunk of the file, followed by `overlapByteCount` more bytes. */
async function readChunks(
  fileStore: FileStore,
  path: string,
  overlapByteCount: number,
  handleChunk: (bytes: Uint8Array, offset: number) => void | Promise<void>,
): Promise<void> {
  const reader = await fileStore.openReader(path);
  try {
    for (let offset = 0; offset < reader.byteCount; offset += CHUNK_BYTE_COUNT) {
      const length = Math.min(CHUNK_BYTE_COUNT + overlapByteCount, reader.byteCount - offset);
      await handleChunk(await reader.read(offset, length), offset);
    }
  } finally {
    await reader.close();
  }
}

/** Lists the GPS positions in the photos and the metadata of the PDF at `path`. */
export async function listLocationRanges(
  fileStore: FileStore,
  path: string,
  signal: AbortSignal,
): Promise<ByteRange[]> {
  const ranges: ByteRange[] = [];
  await readChunks(fileStore, path, MAX_SEGMENT_BYTE_COUNT, (bytes, offset) => {
    throwIfCancelled(signal);
    for (const { start, end } of [...listExifRanges(bytes), ...listXmpRanges(bytes)]) {
      ranges.push({ start: offset + start, end: offset + end });
    }
  });
  return ranges;
}

/** Streams the file with spaces in place of `ranges`. No offset changes, so a PDF stays valid. */
export function writeWithBlanks(
  fileStore: FileStore,
  path: string,
  ranges: readonly ByteRange[],
  write: FileWriter['write'],
): Promise<void> {
  return readChunks(fileStore, path, 0, (bytes, offset) => {
    for (const { start, end } of ranges) {
      bytes.fill(SPACE_BYTE, Math.max(0, start - offset), Math.max(0, end - offset));
    }
    return write(bytes);
  });
}

/** Copies the PDF at `sourcePath`. A PDF without a location is copied byte for byte. */
export async function copyPdfWithoutLocations(
  fileStore: FileStore,
  sourcePath: string,
  outputPath: string,
  signal: AbortSignal,
): Promise<void> {
  const ranges = await listLocationRanges(fileStore, sourcePath, signal);
  if (ranges.length === 0) return fileStore.copy(sourcePath, outputPath);
  const writer = await fileStore.openWriter(outputPath);
  await writeWithBlanks(fileStore, sourcePath, ranges, (bytes) => writer.write(bytes)).finally(() =>
    writer.close(),
  );
}
