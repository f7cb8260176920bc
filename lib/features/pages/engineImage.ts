import { TEMPORARY_DIRECTORY } from '@/lib/features/storage/directories';
import type { Dependencies } from '@/lib/foundation/dependencies';
import { withReader } from '@/lib/foundation/files/withReader';
import type { FileStore } from '@/lib/services/fileStore';
import type { Size } from '@/lib/services/geometry';

import { readJpegHeader } from './jpegHeader';
import { isPageEdited, type PageImage } from './page';
import { renderPage } from './pageFiles';
import { getEditedSize, limitPixelCount, scaleSize } from './pageGeometry';

export type EngineImageDependencies = Dependencies<'fileStore' | 'idGenerator' | 'imageProcessor'>;

// A 24-megapixel source is read directly, and a copy is limited to 12 megapixels, because encoding
// it takes seconds.
const MAX_SOURCE_PIXEL_COUNT = 25e6;
const MAX_COPY_PIXEL_COUNT = 12.5e6;

const HEADER_BYTE_COUNT = 128 * 1024;
const CMYK_COMPONENT_COUNT = 4;

/**
 * True if an engine can read the source file of `page` directly: an unedited, upright, non-CMYK
 * JPEG. Most scans and rendered PDF pages are.
 */
async function canReadSource(fileStore: FileStore, page: PageImage): Promise<boolean> {
  if (isPageEdited(page) || page.sourceWidth * page.sourceHeight > MAX_SOURCE_PIXEL_COUNT)
    return false;

  const bytes = await withReader(fileStore, page.sourcePath, (reader) =>
    reader.read(0, HEADER_BYTE_COUNT),
  );
  try {
    const { isStoredUpright, componentCount } = readJpegHeader(bytes);
    return isStoredUpright && componentCount !== CMYK_COMPONENT_COUNT;
  } catch {
    // The source is not a JPEG.
    return false;
  }
}

/**
 * Calls `readImage` with the edited `page`, at `scale` times its full size within the pixel limits.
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
