import { findExifValue } from '@/lib/features/pages/jpegHeader';
import { throwIfCancelled } from '@/lib/foundation/errors/cancellation';
import { withReader } from '@/lib/foundation/files/withReader';
import type { FileStore } from '@/lib/services/fileStore';

import { createView, listSignatureOffsets, readLatin1 } from './bytes';
import { streamToFile } from './exportOutput';

export const CHUNK_BYTE_COUNT = 1024 * 1024;
// The largest JPEG segment with its marker. Chunks overlap by this much, so that none is split.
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

/** Lists the GPS positions in the photos and the metadata of the PDF at `path`, by their start. */
export function listLocationRanges(
  fileStore: FileStore,
  path: string,
  signal: AbortSignal,
): Promise<ByteRange[]> {
  return withReader(fileStore, path, async (reader) => {
    const ranges: ByteRange[] = [];
    for (let offset = 0; offset < reader.byteCount; offset += CHUNK_BYTE_COUNT) {
      throwIfCancelled(signal);
      const length = Math.min(CHUNK_BYTE_COUNT + MAX_SEGMENT_BYTE_COUNT, reader.byteCount - offset);
      const bytes = await reader.read(offset, length);
      for (const { start, end } of [...listExifRanges(bytes), ...listXmpRanges(bytes)]) {
        ranges.push({ start: offset + start, end: Math.min(offset + end, reader.byteCount) });
      }
    }
    return ranges.sort((first, second) => first.start - second.start);
  });
}

/**
 * Copies `sourcePath` with spaces instead of `ranges`, which are ordered by their start and can overlap.
 * No offset changes, so a PDF stays valid.
 */
export function copyWithBlanks(
  fileStore: FileStore,
  sourcePath: string,
  outputPath: string,
  ranges: readonly ByteRange[],
  signal: AbortSignal,
): Promise<void> {
  return withReader(fileStore, sourcePath, (reader) =>
    streamToFile(fileStore, outputPath, signal, async (output) => {
      let offset = 0;
      for (const { start, end } of ranges) {
        if (end <= offset) continue;
        if (start > offset) await output.copyFrom(reader, offset, start - offset);
        await output.write(new Uint8Array(end - Math.max(start, offset)).fill(SPACE_BYTE));
        offset = end;
      }
      await output.copyFrom(reader, offset, reader.byteCount - offset);
    }),
  );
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
  await copyWithBlanks(fileStore, sourcePath, outputPath, ranges, signal);
}
