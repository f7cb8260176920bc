import type { Page, PageImage } from '@/lib/features/pages/page';
import { createBoundsMapping } from '@/lib/features/pages/pageBounds';
import { renderPage } from '@/lib/features/pages/pageFiles';
import { getEditedSize, limitPixelCount, scaleSize } from '@/lib/features/pages/pageGeometry';
import type { Dependencies } from '@/lib/foundation/dependencies';
import type { Rectangle, Size } from '@/lib/services/geometry';

import { listCodeAreas, type CodeArea, type CodeAreaDependencies } from './codeAreas';
import { MAX_EXPORT_PIXEL_COUNT } from './exportedFile';

export type ShareQuality = 'small' | 'full';

export interface PageJpeg {
  path: string;
  byteCount: number;
  /** In fractions of the edited page. */
  bounds: Rectangle;
}

export const MAX_SMALL_PAGE_BYTE_COUNT = 200_000;
// The rest is for the text layer.
const MAX_SMALL_JPEG_BYTE_COUNT = MAX_SMALL_PAGE_BYTE_COUNT - 15_000;
// A page of many dense codes exceeds the limit, rather than lose its text.
const MIN_BACKGROUND_BYTE_COUNT = 80_000;
// A larger image of a code has sharp modules, which survive the reduced quality.
const MAX_CODE_BYTE_COUNT = 20_000;
// A4 at 150 dpi.
const SMALL_PIXEL_COUNT = 2.2e6;
const MAX_REDUCTION_COUNT = 5;
// The byte count falls more slowly than the pixel count, as a downscaled image has more detail per
// pixel.
const REDUCTION_MARGIN = 0.92;

const JPEG_QUALITIES = { full: 0.9, small: 0.5, reduced: 0.3, code: 0.8 };
// The byte count at `reduced` quality relative to that at `small` quality, for a page of text.
const REDUCED_BYTE_RATIO = 0.75;

// In pixels. A code with smaller modules on the downscaled page gets a separate image.
const MIN_UNPROTECTED_MODULE_SIZE = 6;
const PROTECTED_MODULE_SIZE = 4;
// Below this, compression artifacts are as large as the modules.
const FINE_MODULE_SIZE = 2.5;

const FULL_PAGE_BOUNDS = { x: 0, y: 0, width: 1, height: 1 };

type RenderDependencies = Dependencies<'fileStore' | 'imageProcessor'>;

/** Always re-encodes `image`: its source file would disclose the cropped area and the metadata. */
async function renderJpeg(
  dependencies: RenderDependencies,
  image: PageImage,
  outputSize: Size,
  quality: number,
  path: string,
): Promise<PageJpeg> {
  const encoding = { format: 'jpeg', quality } as const;
  await renderPage(dependencies, image, { outputSize, isGrayscale: false, encoding }, path);
  return {
    path,
    byteCount: await dependencies.fileStore.getByteCount(path),
    bounds: FULL_PAGE_BOUNDS,
  };
}

async function renderCode(
  dependencies: RenderDependencies,
  page: Page,
  { image, moduleSize }: CodeArea,
  path: string,
): Promise<PageJpeg> {
  const size = scaleSize(getEditedSize(image), Math.min(1, PROTECTED_MODULE_SIZE / moduleSize));
  let jpeg = await renderJpeg(dependencies, image, size, JPEG_QUALITIES.code, path);
  if (jpeg.byteCount > MAX_CODE_BYTE_COUNT && moduleSize >= FINE_MODULE_SIZE) {
    jpeg = await renderJpeg(dependencies, image, size, JPEG_QUALITIES.reduced, path);
  }
  return { ...jpeg, bounds: createBoundsMapping(image, page)(FULL_PAGE_BOUNDS) };
}

export function sumByteCounts(jpegs: readonly PageJpeg[]): number {
  return jpegs.reduce((sum, { byteCount }) => sum + byteCount, 0);
}

/**
 * Lowers the quality, then the resolution, until `page` fits `MAX_SMALL_JPEG_BYTE_COUNT`. A code
 * that this would blur gets a separate image, which is drawn over the page.
 */
async function renderSmallJpegs(
  dependencies: CodeAreaDependencies,
  page: Page,
  pathPrefix: string,
): Promise<PageJpeg[]> {
  const codeAreas = await listCodeAreas(dependencies, page);
  const fullSize = getEditedSize(page);
  const codeJpegs: PageJpeg[] = [];
  let size = limitPixelCount(fullSize, SMALL_PIXEL_COUNT);
  let quality = JPEG_QUALITIES.small;

  for (let reductionCount = 0; ; reductionCount++) {
    const minModuleSize = (MIN_UNPROTECTED_MODULE_SIZE * fullSize.width) / size.width;
    // The densest code is last, so that the margin of no coarser one covers it.
    for (const area of codeAreas.slice(0, codeAreas.length - codeJpegs.length).reverse()) {
      if (area.moduleSize >= minModuleSize) break;
      const path = `${pathPrefix}.code-${codeJpegs.length}.jpg`;
      codeJpegs.unshift(await renderCode(dependencies, page, area, path));
    }
    const background = await renderJpeg(dependencies, page, size, quality, `${pathPrefix}.jpg`);
    const maxByteCount = Math.max(
      MIN_BACKGROUND_BYTE_COUNT,
      MAX_SMALL_JPEG_BYTE_COUNT - sumByteCounts(codeJpegs),
    );
    if (background.byteCount <= maxByteCount || reductionCount === MAX_REDUCTION_COUNT) {
      return [background, ...codeJpegs];
    }
    const nextByteCount = background.byteCount * (reductionCount === 0 ? REDUCED_BYTE_RATIO : 1);
    if (nextByteCount > maxByteCount) {
      size = scaleSize(size, REDUCTION_MARGIN * Math.sqrt(maxByteCount / nextByteCount));
    }
    quality = JPEG_QUALITIES.reduced;
  }
}

/** Writes the images that draw `page`, bottom first, to paths that start with `pathPrefix`. */
export async function renderPageJpegs(
  dependencies: CodeAreaDependencies,
  page: Page,
  quality: ShareQuality,
  pathPrefix: string,
): Promise<PageJpeg[]> {
  if (quality === 'small') return renderSmallJpegs(dependencies, page, pathPrefix);
  const size = limitPixelCount(getEditedSize(page), MAX_EXPORT_PIXEL_COUNT);
  return [await renderJpeg(dependencies, page, size, JPEG_QUALITIES.full, `${pathPrefix}.jpg`)];
}
