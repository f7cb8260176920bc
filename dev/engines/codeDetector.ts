import { mapZxingResult, ZXING_READER_OPTIONS } from '@/lib/features/codes/zxing';
import type { CodeDetector } from '@/lib/services/codeDetector';

import { readBlob } from './blobs';
import { loadWorkerOnce } from './loadOnce';
import type { ZxingWorker } from './zxingWorker';

const getWorker = loadWorkerOnce<ZxingWorker>('zxingWorker');

export const codeDetector: CodeDetector = {
  async detectCodes(uri) {
    const results = await getWorker().readCodes(await readBlob(uri), ZXING_READER_OPTIONS);
    return results.map(mapZxingResult).filter((detection) => detection !== null);
  },
};
