import type { Size } from '@/lib/services/geometry';

/** Returns the context of a new white canvas of `width` by `height` pixels. */
export function createCanvasContext({ width, height }: Size): OffscreenCanvasRenderingContext2D {
  // `willReadFrequently` selects the software rasterizer, whose output is the same on every GPU.
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`No 2D context is available for a ${width}x${height} canvas`);
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  return context;
}
