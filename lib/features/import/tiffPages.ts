import {
  ImportError,
  MAX_IMAGE_PIXEL_COUNT,
  MAX_PAGE_COUNT,
} from '@/lib/features/drafts/importError';
import type { Size } from '@/lib/services/geometry';
import type { TiffDecoder, TiffPageHeader } from '@/lib/services/imageProcessor';

// A fax's pixels are at most about four times as long as wide. A larger ratio is a wrong header.
const MAX_PIXEL_ASPECT_RATIO = 4.5;

/** Stretches the axis with the lower resolution, so that the pixels become square. */
function getProportionalSize({ width, height, horizontalDpi, verticalDpi }: TiffPageHeader): Size {
  const ratio = horizontalDpi / verticalDpi;
  const isPlausible = Math.max(ratio, 1 / ratio) <= MAX_PIXEL_ASPECT_RATIO;
  if (!isPlausible) return { width, height };
  return ratio >= 1
    ? { width, height: Math.round(height * ratio) }
    : { width: Math.round(width / ratio), height };
}

/** Reads only headers. Rejects with `ImportError` if the file or any page exceeds a limit. */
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
