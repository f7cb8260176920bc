import { toByteArray } from 'base64-js';

import { mapZxingResult, ZXING_READER_OPTIONS } from '@/lib/features/codes/zxing';
import type { CodeDetector } from '@/lib/services/codeDetector';
import type { CodeDetectorModule, NativeZxingResult } from '@/modules/code-detector';

export function createCodeDetector(nativeModule: CodeDetectorModule): CodeDetector {
  return {
    async detectCodes(uri) {
      const json = await nativeModule.readBarcodes(uri, ZXING_READER_OPTIONS);
      return (JSON.parse(json) as NativeZxingResult[]).flatMap(
        ({ bytesBase64, bytesEciHex, extra, ...result }) =>
          mapZxingResult({
            ...result,
            bytes: toByteArray(bytesBase64),
            bytesECI: Uint8Array.from(bytesEciHex.split(' '), (digits) => parseInt(digits, 16)),
            extra: JSON.stringify(extra),
          }) ?? [],
      );
    },
  };
}
