import { toByteArray } from 'base64-js';

import { readCodes } from '@/lib/features/codes/readCodes';
import type { ZxingResult } from '@/lib/features/codes/zxing';
import type { CodeDetector } from '@/lib/services/codeDetector';
import type { CodeDetectorModule, NativeZxingResult } from '@/modules/code-detector';

function parseResults(json: string): ZxingResult[] {
  return (JSON.parse(json) as NativeZxingResult[]).map(
    ({ bytesBase64, bytesEciBase64, ...result }) => ({
      ...result,
      bytes: toByteArray(bytesBase64),
      bytesECI: toByteArray(bytesEciBase64),
    }),
  );
}

export function createCodeDetector(nativeModule: CodeDetectorModule): CodeDetector {
  return {
    detectCodes: (uri) =>
      readCodes(async (passes) => parseResults(await nativeModule.readBarcodes(uri, passes))),
  };
}
