export interface Crc32 {
  update(bytes: Uint8Array): void;
  /** Returns the unsigned checksum of all the bytes so far. */
  getValue(): number;
}

/** Native code, because Hermes checksums only about 18 MB a second. */
export interface Checksum {
  createCrc32(): Crc32;
}
