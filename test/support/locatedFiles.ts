export const LOCATION_MARK = '38,43.338N';

const GPS_DIRECTORY_TAG = 0x8825;
const APP1_MARKER = 0xffe1;

export function createJpegSegment(marker: number, content: Uint8Array | string) {
  const header = Buffer.alloc(4);
  header.writeUInt16BE(marker);
  header.writeUInt16BE(Buffer.byteLength(content) + 2, 2);
  return Buffer.concat([header, Buffer.from(content)]);
}

/** Returns an EXIF segment whose entry `tag` points at an empty directory and `LOCATION_MARK`. */
export function createExifSegment(tag = GPS_DIRECTORY_TAG) {
  const tiff = Buffer.from(
    `4d4d002a000000080001${tag.toString(16)}0004000000010000001a000000000000`,
    'hex',
  );
  return createJpegSegment(
    APP1_MARKER,
    Buffer.concat([Buffer.from('Exif\0\0'), tiff, Buffer.from(LOCATION_MARK)]),
  );
}

export function insertJpegSegment(jpeg: Uint8Array, segment: Uint8Array) {
  return Buffer.concat([jpeg.subarray(0, 2), segment, jpeg.subarray(2)]);
}
