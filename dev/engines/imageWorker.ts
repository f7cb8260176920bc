import { expose } from 'comlink';

import { getBoundingBox, getImageCorners } from '@/lib/foundation/math/quadrilateral';
import { planWarp, type Warp } from '@/lib/imaging/warpPlan';
import type { Size } from '@/lib/services/geometry';
import type { ImageTransform } from '@/lib/services/imageProcessor';

import { createCanvasContext } from './canvas';

function drawTransformed(bitmap: ImageBitmap, transform: ImageTransform): OffscreenCanvas {
  const { rotation, outputSize, isGrayscale } = transform;
  const crop = getBoundingBox(transform.corners ?? getImageCorners(bitmap));
  const { width, height } =
    rotation % 180 === 0 ? outputSize : { width: outputSize.height, height: outputSize.width };

  const context = createCanvasContext(outputSize);
  context.imageSmoothingQuality = 'high';
  context.save();
  context.translate(outputSize.width / 2, outputSize.height / 2);
  context.rotate((rotation * Math.PI) / 180);
  context.scale(width / crop.width, height / crop.height);
  context.drawImage(bitmap, -crop.x - crop.width / 2, -crop.y - crop.height / 2);
  context.restore();
  if (isGrayscale) {
    // Blending with the white fill style takes its zero saturation and keeps the luminosity.
    context.globalCompositeOperation = 'saturation';
    context.fillRect(0, 0, outputSize.width, outputSize.height);
  }
  return context.canvas;
}

const imageWorker = {
  async getImageSize(image: Blob): Promise<Size> {
    const bitmap = await createImageBitmap(image);
    const size = { width: bitmap.width, height: bitmap.height };
    bitmap.close();
    return size;
  },

  async transformImage(image: Blob | ImageBitmap, transform: ImageTransform): Promise<Blob> {
    const bitmap = image instanceof Blob ? await createImageBitmap(image) : image;
    const canvas = drawTransformed(bitmap, transform);
    bitmap.close();
    const { format, ...options } = transform.encoding;
    return canvas.convertToBlob({ type: `image/${format}`, ...options });
  },

  async prepareWarp(image: Blob, transform: ImageTransform): Promise<{ input: Blob; warp: Warp }> {
    const bitmap = await createImageBitmap(image);
    const { inputTransform, warp } = planWarp(bitmap, transform);
    return { input: await imageWorker.transformImage(bitmap, inputTransform), warp };
  },
};

export type ImageWorker = typeof imageWorker;

expose(imageWorker);
