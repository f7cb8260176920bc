import { expose } from 'comlink';

import type { Size } from '@/lib/services/geometry';
import type { ImageTransform } from '@/lib/services/imageProcessor';

import { createCanvasContext } from './canvas';

function drawTransformed(bitmap: ImageBitmap, transform: ImageTransform): OffscreenCanvas {
  const { rotation, outputSize, isGrayscale } = transform;
  const { width, height } = bitmap;
  const rotatedSize = rotation % 180 === 0 ? { width, height } : { width: height, height: width };
  const crop = transform.crop ?? { x: 0, y: 0, ...rotatedSize };

  const context = createCanvasContext(outputSize);
  context.imageSmoothingQuality = 'high';
  context.save();
  context.scale(outputSize.width / crop.width, outputSize.height / crop.height);
  context.translate(rotatedSize.width / 2 - crop.x, rotatedSize.height / 2 - crop.y);
  context.rotate((rotation * Math.PI) / 180);
  context.drawImage(bitmap, -width / 2, -height / 2);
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
};

export type ImageWorker = typeof imageWorker;

expose(imageWorker);
