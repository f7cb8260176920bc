import { createCornerDetector } from '@/lib/features/corners/createCornerDetector';
import { systemClock } from '@/lib/services/clock';
import type { Size } from '@/lib/services/geometry';

import { readBlob } from './blobs';
import { createCanvasContext } from './canvas';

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

export const cornerDetector = createCornerDetector({ readPixels }, systemClock);
