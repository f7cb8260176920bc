import type { FileReader } from '@/lib/services/fileStore';
import type { Size } from '@/lib/services/geometry';

export interface JpegHeader extends Size {
  componentCount: number;
  /** False if an EXIF orientation rotates or mirrors the stored pixels. */
  isStoredUpright: boolean;
}

// Covers an encoder's tables and a typical color profile.
const TYPICAL_HEADER_BYTE_COUNT = 4096;

const START_OF_IMAGE_MARKER = 0xffd8;
const METADATA_MARKER = 0xffe1;
// Baseline, extended sequential and progressive: the encodings that PDF's DCTDecode filter reads.
const START_OF_FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];

// "Exif" and "II" in ASCII.
const EXIF_SIGNATURE = 0x45786966;
const LITTLE_ENDIAN_SIGNATURE = 0x4949;
const ORIENTATION_TAG = 0x0112;
const UPRIGHT_ORIENTATION = 1;
const EXIF_ENTRY_BYTE_COUNT = 12;

/**
 * Returns the first 16 bits of the value of `tag` in the first directory of `tiffView`, the TIFF
 * structure of an EXIF segment. Returns null if the tag is absent or the structure is truncated.
 */
export function findExifValue(tiffView: DataView, tag: number): number | null {
  if (tiffView.byteLength < 8) return null;
  const isLittleEndian = tiffView.getUint16(0) === LITTLE_ENDIAN_SIGNATURE;
  const firstEntryOffset = tiffView.getUint32(4, isLittleEndian) + 2;
  if (firstEntryOffset > tiffView.byteLength) return null;
  const entryCount = tiffView.getUint16(firstEntryOffset - 2, isLittleEndian);
  for (let entryIndex = 0; entryIndex < entryCount; entryIndex++) {
    const entryOffset = firstEntryOffset + EXIF_ENTRY_BYTE_COUNT * entryIndex;
    if (entryOffset + EXIF_ENTRY_BYTE_COUNT > tiffView.byteLength) return null;
    if (tiffView.getUint16(entryOffset, isLittleEndian) === tag) {
      return tiffView.getUint16(entryOffset + 8, isLittleEndian);
    }
  }
  return null;
}

function readOrientation(bytes: Uint8Array, tiffOffset: number): number {
  const tiffView = new DataView(
    bytes.buffer,
    bytes.byteOffset + tiffOffset,
    bytes.length - tiffOffset,
  );
  return findExifValue(tiffView, ORIENTATION_TAG) ?? UPRIGHT_ORIENTATION;
}

/** Throws `RangeError` if `bytes` does not hold a JPEG up to its frame header. */
export function readJpegHeader(bytes: Uint8Array): JpegHeader {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  if (view.getUint16(0) !== START_OF_IMAGE_MARKER) throw new RangeError('bytes is not a JPEG');

  let isStoredUpright = true;
  let offset = 2;
  // A segment is a two-byte marker, then a length that counts itself and the content.
  while (!START_OF_FRAME_MARKERS.includes(view.getUint16(offset))) {
    const isExif =
      view.getUint16(offset) === METADATA_MARKER && view.getUint32(offset + 4) === EXIF_SIGNATURE;
    if (isExif) isStoredUpright &&= readOrientation(bytes, offset + 10) === UPRIGHT_ORIENTATION;
    offset += 2 + view.getUint16(offset + 2);
  }
  return {
    height: view.getUint16(offset + 5),
    width: view.getUint16(offset + 7),
    componentCount: view.getUint8(offset + 9),
    isStoredUpright,
  };
}

/**
 * Reads the JPEG header from `reader`. It reads the entire file only if the header exceeds
 * `TYPICAL_HEADER_BYTE_COUNT`.
 */
export async function readJpegFileHeader(reader: FileReader): Promise<JpegHeader> {
  const leadingBytes = await reader.read(0, TYPICAL_HEADER_BYTE_COUNT);
  try {
    return readJpegHeader(leadingBytes);
  } catch {
    return readJpegHeader(await reader.read(0, reader.byteCount));
  }
}
