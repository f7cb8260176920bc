import { TEMPORARY_DIRECTORY } from '@/lib/features/storage/directories';
import type { Dependencies } from '@/lib/foundation/dependencies';
import type { FileStore } from '@/lib/services/fileStore';
import type { Size } from '@/lib/services/geometry';

import { readJpegHeader } from './jpegHeader';
import { isPageEdited, type PageImage } from './page';
import { renderPage } from './pageFiles';
import { getEditedSize, limitPixelCount, scaleSize } from './pageGeometry';

export type EngineImageDependencies = Dependencies<'fileStore' | 'idGenerator' | 'imageProcessor'>;

// A whole 24-megapixel photo, and a whole 12-megapixel one. Encoding a copy takes seconds.
const MAX_SOURCE_PIXEL_COUNT = 25e6;
const MAX_COPY_PIXEL_COUNT = 12.5e6;

const HEADER_BYTE_COUNT = 128 * 1024;
const CMYK_COMPONENT_COUNT = 4;

/** An engine needs opaque, upright pixels. Most scans and rendered PDF pages are stored so. */
async function canReadSource(fileStore: FileStore, page: PageImage): Promise<boolean> {
  if (isPageEdited(page) || page.sourceWidth * page.sourceHeight > MAX_SOURCE_PIXEL_COUNT)
    return false;

  const reader = await fileStore.openReader(page.sourcePath);
  const bytes = await reader.read(0, HEADER_BYTE_COUNT).finally(() => reader.close());
  try {
    const { isStoredUpright, componentCount } = readJpegHeader(bytes);
    return isStoredUpright && componentCount !== CMYK_COMPONENT_COUNT;
  } catch {
    // The source is in another format than JPEG.
    return false;
  }
}

/**
 * Calls `readImage` with the edited page, at `scale` times its full size within the pixel limits.
 * The URI is valid only during that call.
 */
export async function withEngineImage<Result>(
  dependencies: EngineImageDependencies,
  page: PageImage,
  scale: number,
  readImage: (uri: string, size: Size) => Promise<Result>,
): Promise<Result> {
  const { fileStore, idGenerator } = dependencies;
  const fullSize = getEditedSize(page);
  if (scale === 1 && (await canReadSource(fileStore, page))) {
    return readImage(fileStore.getUri(page.sourcePath), fullSize);
  }

  const outputSize = scaleSize(limitPixelCount(fullSize, MAX_COPY_PIXEL_COUNT), scale);
  const path = `${TEMPORARY_DIRECTORY}/${idGenerator.createId()}.png`;
  try {
    // The artifacts of a second JPEG encoding make small codes unreadable.
    const encoding = { format: 'png' } as const;
    await renderPage(dependencies, page, { outputSize, isGrayscale: false, encoding }, path);
    return await readImage(fileStore.getUri(path), outputSize);
  } finally {
    await fileStore.delete(path);
  }
}
