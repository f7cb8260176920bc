import { expose } from 'comlink';
import { prepareZXingModule } from 'zxing-wasm/reader';

import type { CodeDetection } from '@/lib/services/codeDetector';

import { createCanvasContext } from './canvas';
import { readZxingPasses } from './readZxingPasses';

prepareZXingModule({ overrides: { locateFile: (name: string) => `/engines/${name}` } });

const zxingWorker = {
  async detectCodes(image: Blob): Promise<CodeDetection[]> {
    const bitmap = await createImageBitmap(image);
    const context = createCanvasContext(bitmap);
    context.drawImage(bitmap, 0, 0);
    const pixels = context.getImageData(0, 0, bitmap.width, bitmap.height);
    bitmap.close();
    return readZxingPasses(pixels);
  },
};

export type ZxingWorker = typeof zxingWorker;

expose(zxingWorker);
