export interface Crc32 {
  update(bytes: Uint8Array): void;
  /** Returns the unsigned CRC-32 of all bytes that were passed to `update`. */
  getValue(): number;
}

/** Implemented natively, because Hermes computes a CRC-32 at only about 18 MB per second. */
export interface Checksum {
  createCrc32(): Crc32;
}
