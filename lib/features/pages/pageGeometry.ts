import type { Rotation, Size } from '@/lib/services/geometry';

import type { PageImage } from './page';

/** Returns the size of the source image after `page.rotation`, before `page.crop`. */
export function getRotatedSize(page: PageImage): Size {
  const isSideways = page.rotation % 180 !== 0;
  return isSideways
    ? { width: page.sourceHeight, height: page.sourceWidth }
    : { width: page.sourceWidth, height: page.sourceHeight };
}

/** Returns the full-resolution size of the page after rotation and crop. */
export function getEditedSize(page: PageImage): Size {
  return page.crop ? { width: page.crop.width, height: page.crop.height } : getRotatedSize(page);
}

/** Returns the same part of the page, rotated clockwise by `rotation`. */
export function rotatePageBy<Image extends PageImage>(page: Image, rotation: Rotation): Image {
  if (rotation === 0) return page;
  const { crop } = page;
  const rotatedPage = {
    ...page,
    rotation: ((page.rotation + 90) % 360) as Rotation,
    crop: crop && {
      x: getRotatedSize(page).height - crop.y - crop.height,
      y: crop.x,
      width: crop.height,
      height: crop.width,
    },
  };
  return rotatePageBy(rotatedPage, (rotation - 90) as Rotation);
}

export function scaleSize(size: Size, scale: number): Size {
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}

/** Scales `size` down to `maxLongSide`. It never enlarges. */
export function limitLongSide(size: Size, maxLongSide: number): Size {
  return scaleSize(size, Math.min(1, maxLongSide / Math.max(size.width, size.height)));
}

/** Scales `size` down to about `maxPixelCount`, which keeps a long receipt wide enough to read. */
export function limitPixelCount(size: Size, maxPixelCount: number): Size {
  return scaleSize(size, Math.min(1, Math.sqrt(maxPixelCount / (size.width * size.height))));
}

/** Identifies the page's pixels: the key changes exactly when its rotation or crop does. */
export function getEditKey({ rotation, crop }: PageImage): string {
  return crop ? `r${rotation}_${crop.x}_${crop.y}_${crop.width}_${crop.height}` : `r${rotation}`;
}
