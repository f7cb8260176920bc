import zlib from 'node:zlib';

import type { Checksum } from '@/lib/services/checksum';

export const nodeChecksum: Checksum = {
  createCrc32() {
    let value = 0;
    return {
      update: (bytes) => void (value = zlib.crc32(bytes, value)),
      getValue: () => value,
    };
  },
};
