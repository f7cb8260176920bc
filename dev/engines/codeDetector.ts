import type { CodeDetector } from '@/lib/services/codeDetector';

import { readBlob } from './blobs';
import { loadWorkerOnce } from './loadOnce';
import type { ZxingWorker } from './zxingWorker';

const getWorker = loadWorkerOnce<ZxingWorker>('zxingWorker');

export const codeDetector: CodeDetector = {
  detectCodes: async (uri) => getWorker().detectCodes(await readBlob(uri)),
};
