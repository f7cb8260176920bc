export function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Returns up to `length` bytes from `offset`, one character for each. */
export function readLatin1(bytes: Uint8Array, offset: number, length: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + length));
}

/** Lists the offset of each occurrence of the ASCII string `signature` in `bytes`. */
export function listSignatureOffsets(bytes: Uint8Array, signature: string): number[] {
  const offsets: number[] = [];
  const firstByte = signature.charCodeAt(0);
  const secondByte = signature.charCodeAt(1);
  let offset = bytes.indexOf(firstByte);
  while (offset >= 0) {
    // Testing the second byte first avoids creating a string at most offsets.
    const isMatch =
      bytes[offset + 1] === secondByte && readLatin1(bytes, offset, signature.length) === signature;
    if (isMatch) offsets.push(offset);
    offset = bytes.indexOf(firstByte, offset + 1);
  }
  return offsets;
}
