import { transfer } from 'comlink';

import type { ImageProcessor } from '@/lib/services/imageProcessor';

import { createTemporaryUri, readBlob } from './blobs';
import type { ImageWorker } from './imageWorker';
import { loadWorkerOnce } from './loadOnce';

const getWorker = loadWorkerOnce<ImageWorker>('imageWorker');

export const imageProcessor: ImageProcessor = {
  getImageSize: async (uri) => getWorker().getImageSize(await readBlob(uri)),
  transformImage: async (uri, transform) =>
    createTemporaryUri(await getWorker().transformImage(await readBlob(uri), transform)),
};

/** Encodes `canvas` off the main thread, and returns the URI of the temporary JPEG. */
export async function encodeJpeg(canvas: HTMLCanvasElement, quality: number): Promise<string> {
  const bitmap = await createImageBitmap(canvas);
  const jpeg = await getWorker().transformImage(transfer(bitmap, [bitmap]), {
    rotation: 0,
    corners: null,
    filter: 'original',
    outputSize: { width: canvas.width, height: canvas.height },
    isGrayscale: false,
    encoding: { format: 'jpeg', quality },
  });
  return createTemporaryUri(jpeg);
}
