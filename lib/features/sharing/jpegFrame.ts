import type { Size } from '@/lib/services/geometry';

export interface JpegFrame extends Size {
  componentCount: number;
}

const START_OF_IMAGE_BYTE_COUNT = 2;
// Baseline, extended sequential and progressive: the encodings that PDF's DCTDecode filter reads.
const START_OF_FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];

/** Reads the frame header. Throws `RangeError` if `jpegBytes` has none. */
export function readJpegFrame(jpegBytes: Uint8Array): JpegFrame {
  const view = new DataView(jpegBytes.buffer, jpegBytes.byteOffset, jpegBytes.byteLength);
  let offset = START_OF_IMAGE_BYTE_COUNT;
  // A segment is a two-byte marker, then a length that counts itself and the content.
  while (!START_OF_FRAME_MARKERS.includes(view.getUint16(offset))) {
    offset += 2 + view.getUint16(offset + 2);
  }
  return {
    height: view.getUint16(offset + 5),
    width: view.getUint16(offset + 7),
    componentCount: view.getUint8(offset + 9),
  };
}
