import { transfer } from 'comlink';

import { needsWarp } from '@/lib/imaging/warpPlan';
import type { Size } from '@/lib/services/geometry';
import type { ImageProcessor, ImageTransform } from '@/lib/services/imageProcessor';
import type { PageDrawer } from '@/lib/services/pageDrawer';

import { createTemporaryUri, readBlob } from './blobs';
import { createCanvasContext } from './canvas';
import type { ImageWorker } from './imageWorker';
import { loadWorkerOnce } from './loadOnce';
import type { SkiaWorker } from './skiaWorker';

const getWorker = loadWorkerOnce<ImageWorker>('imageWorker');
const getSkiaWorker = loadWorkerOnce<SkiaWorker>('skiaWorker');

async function transformBlob(image: Blob, transform: ImageTransform): Promise<Blob> {
  if (!needsWarp(transform)) return getWorker().transformImage(image, transform);
  const { input, warp } = await getWorker().prepareWarp(image, transform);
  return getSkiaWorker().drawWarp(input, warp);
}

async function readPixels(uri: string, size: Size): Promise<Uint8Array> {
  const bitmap = await createImageBitmap(await readBlob(uri), {
    resizeWidth: size.width,
    resizeHeight: size.height,
    resizeQuality: 'high',
  });
  const context = createCanvasContext(size);
  context.drawImage(bitmap, 0, 0);
  bitmap.close();
  return new Uint8Array(context.getImageData(0, 0, size.width, size.height).data.buffer);
}

export const imageProcessor: ImageProcessor = {
  getImageSize: async (uri) => getWorker().getImageSize(await readBlob(uri)),
  readPixels,
  transformImage: async (uri, transform) =>
    createTemporaryUri(await transformBlob(await readBlob(uri), transform)),
};

export const pageDrawer: PageDrawer = {
  async drawPage(drawing) {
    const { jpeg, ...layout } = await getSkiaWorker().drawPage(drawing);
    return { ...layout, uri: createTemporaryUri(jpeg) };
  },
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
