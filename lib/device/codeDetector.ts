import { toByteArray } from 'base64-js';

import { mapZxingResult, ZXING_PASSES } from '@/lib/features/codes/zxing';
import type { CodeDetector } from '@/lib/services/codeDetector';
import type { CodeDetectorModule, NativeZxingResult } from '@/modules/code-detector';

export function createCodeDetector(nativeModule: CodeDetectorModule): CodeDetector {
  return {
    async detectCodes(uri) {
      const json = await nativeModule.readBarcodes(uri, ZXING_PASSES);
      return (JSON.parse(json) as NativeZxingResult[]).flatMap(
        ({ bytesBase64, bytesEciBase64, ...result }) =>
          mapZxingResult({
            ...result,
            bytes: toByteArray(bytesBase64),
            bytesECI: toByteArray(bytesEciBase64),
          }) ?? [],
      );
    },
  };
}
