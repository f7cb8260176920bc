import { transfer } from 'comlink';

import { needsWarp } from '@/lib/imaging/warpPlan';
import type { ImageProcessor, ImageTransform } from '@/lib/services/imageProcessor';
import type { PageDrawer } from '@/lib/services/pageDrawer';

import { createTemporaryUri, readBlob } from './blobs';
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

export const imageProcessor: ImageProcessor = {
  getImageSize: async (uri) => getWorker().getImageSize(await readBlob(uri)),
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
