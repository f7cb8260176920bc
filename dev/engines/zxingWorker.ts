import { expose } from 'comlink';
import {
  prepareZXingModule,
  readBarcodes,
  type ReaderOptions,
  type ReadResult,
} from 'zxing-wasm/reader';

import { createCanvasContext } from './canvas';

prepareZXingModule({ overrides: { locateFile: (name: string) => `/engines/${name}` } });

const zxingWorker = {
  async readCodes(image: Blob, options: ReaderOptions): Promise<ReadResult[]> {
    const bitmap = await createImageBitmap(image);
    const context = createCanvasContext(bitmap);
    context.drawImage(bitmap, 0, 0);
    const pixels = context.getImageData(0, 0, bitmap.width, bitmap.height);
    bitmap.close();
    return readBarcodes(pixels, options);
  },
};

export type ZxingWorker = typeof zxingWorker;

expose(zxingWorker);
