import type { Size } from '@/lib/services/geometry';

export interface JpegHeader extends Size {
  componentCount: number;
  /** False if an EXIF orientation rotates or mirrors the stored pixels. */
  isStoredUpright: boolean;
}

const START_OF_IMAGE_MARKER = 0xffd8;
const METADATA_MARKER = 0xffe1;
// Baseline, extended sequential and progressive: the encodings that PDF's DCTDecode filter reads.
const START_OF_FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];

// "Exif" and "II" in ASCII.
const EXIF_SIGNATURE = 0x45786966;
const LITTLE_ENDIAN_SIGNATURE = 0x4949;
const ORIENTATION_TAG = 0x0112;
const UPRIGHT_ORIENTATION = 1;

/** `tiffOffset` is the start of the EXIF segment's TIFF structure, whose entries have 12 bytes. */
function readOrientation(view: DataView, tiffOffset: number): number {
  const isLittleEndian = view.getUint16(tiffOffset) === LITTLE_ENDIAN_SIGNATURE;
  const directoryOffset = tiffOffset + view.getUint32(tiffOffset + 4, isLittleEndian);
  const entryCount = view.getUint16(directoryOffset, isLittleEndian);
  for (let entryIndex = 0; entryIndex < entryCount; entryIndex++) {
    const entryOffset = directoryOffset + 2 + 12 * entryIndex;
    if (view.getUint16(entryOffset, isLittleEndian) === ORIENTATION_TAG) {
      return view.getUint16(entryOffset + 8, isLittleEndian);
    }
  }
  return UPRIGHT_ORIENTATION;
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
    if (isExif) isStoredUpright &&= readOrientation(view, offset + 10) === UPRIGHT_ORIENTATION;
    offset += 2 + view.getUint16(offset + 2);
  }
  return {
    height: view.getUint16(offset + 5),
    width: view.getUint16(offset + 7),
    componentCount: view.getUint8(offset + 9),
    isStoredUpright,
  };
}
