import {
  ImportError,
  MAX_IMAGE_PIXEL_COUNT,
  MAX_PAGE_COUNT,
} from '@/lib/features/drafts/importError';
import type { Size } from '@/lib/services/geometry';
import type { TiffDecoder, TiffPageHeader } from '@/lib/services/imageProcessor';

// A fax's pixel aspect ratio is at most about 4. A larger ratio indicates an invalid header.
const MAX_PIXEL_ASPECT_RATIO = 4.5;

/**
 * Returns the size with square pixels: the axis with the lower of `horizontalDpi` and `verticalDpi`
 * is scaled up.
 */
function getProportionalSize({ width, height, horizontalDpi, verticalDpi }: TiffPageHeader): Size {
  const ratio = horizontalDpi / verticalDpi;
  const isPlausible = Math.max(ratio, 1 / ratio) <= MAX_PIXEL_ASPECT_RATIO;
  if (!isPlausible) return { width, height };
  return ratio >= 1
    ? { width, height: Math.round(height * ratio) }
    : { width: Math.round(width / ratio), height };
}

/**
 * Lists the page sizes from the headers of the TIFF at `uri`. Rejects with `ImportError` above
 * `MAX_PAGE_COUNT` or `MAX_IMAGE_PIXEL_COUNT`.
 */
export async function listTiffPageSizes(tiffDecoder: TiffDecoder, uri: string): Promise<Size[]> {
  const pageCount = await tiffDecoder.getPageCount(uri);
  if (pageCount > MAX_PAGE_COUNT) throw new ImportError('tooManyPages');

  const sizes: Size[] = [];
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    const header = await tiffDecoder.getPageHeader(uri, pageIndex);
    if (header.width * header.height > MAX_IMAGE_PIXEL_COUNT) {
      throw new ImportError('tooManyPixels');
    }
    sizes.push(getProportionalSize(header));
  }
  return sizes;
}
