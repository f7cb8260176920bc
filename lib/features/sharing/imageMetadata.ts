import { createView, readLatin1 } from './bytes';

// The chunks that a decoder needs. Any other is treated as metadata, which can contain a location.
const PNG_PIXEL_CHUNK_TYPES = new Set(
  'IHDR PLTE IDAT IEND tRNS cHRM gAMA iCCP sBIT sRGB cICP bKGD pHYs'.split(' '),
);
const PNG_SIGNATURE_BYTE_COUNT = 8;
// The length, the type and the checksum.
const PNG_CHUNK_OVERHEAD_BYTE_COUNT = 12;

const JPEG_PIXEL_SEGMENT_PATTERN = /^(JFIF|ICC_PROFILE|Adobe)/;
const FIRST_APPLICATION_MARKER = 0xffe0;
const START_OF_SCAN_MARKER = 0xffda;
const END_OF_IMAGE_MARKER = 0xffd9;

/** Returns true if the PNG in `bytes` contains only its pixels and their color space. */
export function isMetadataFreePng(bytes: Uint8Array): boolean {
  const view = createView(bytes);
  let offset = PNG_SIGNATURE_BYTE_COUNT;
  while (PNG_PIXEL_CHUNK_TYPES.has(readLatin1(bytes, offset + 4, 4))) {
    offset += PNG_CHUNK_OVERHEAD_BYTE_COUNT + view.getUint32(offset);
  }
  return offset === bytes.length;
}

/** Returns true if the JPEG in `bytes` contains only its pixels and their color space. */
export function isMetadataFreeJpeg(bytes: Uint8Array): boolean {
  const view = createView(bytes);
  // A segment is a two-byte marker, then a length that counts itself and the content.
  for (let offset = 2; offset + 4 <= bytes.length; offset += 2 + view.getUint16(offset + 2)) {
    const marker = view.getUint16(offset);
    // A motion photo appends its video, with the location, after the image.
    if (marker === START_OF_SCAN_MARKER) {
      return view.getUint16(bytes.length - 2) === END_OF_IMAGE_MARKER;
    }
    const isMetadata =
      marker >= FIRST_APPLICATION_MARKER &&
      !JPEG_PIXEL_SEGMENT_PATTERN.test(readLatin1(bytes, offset + 4, 11));
    if (isMetadata) return false;
  }
  return false;
}
