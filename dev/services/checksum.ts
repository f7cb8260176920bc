import { buf as updateCrc32 } from 'crc-32';

import type { Checksum } from '@/lib/services/checksum';

export const checksum: Checksum = {
  createCrc32() {
    let value = 0;
    return {
      update(bytes) {
        value = updateCrc32(bytes, value);
      },
      getValue: () => value >>> 0,
    };
  },
};
