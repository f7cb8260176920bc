import type { PageImage } from '@/lib/features/pages/page';
import { cropPage, cropToFractions, getUneditedPage } from '@/lib/features/pages/pageBounds';
import { getDerivedDirectory, renderPage } from '@/lib/features/pages/pageFiles';
import {
  getEditedSize,
  getEditKey,
  limitLongSide,
  limitPixelCount,
} from '@/lib/features/pages/pageGeometry';
import type { SyncQuality } from '@/lib/features/settings/settings';
import { TEMPORARY_DIRECTORY } from '@/lib/features/storage/directories';
import type { Dependencies } from '@/lib/foundation/dependencies';
import type { Size } from '@/lib/services/geometry';
import { MAX_SAMPLE_SIDE } from '@/lib/services/imageProcessor';

import { findContentArea } from './contentArea';
import { getReadableWidth, getTileLayout } from './tileLayout';

export type WatchCopyDependencies = Dependencies<
  'fileStore' | 'idGenerator' | 'imageProcessor' | 'storageMutex'
>;

/** The copy shows `page` without its margins, or only `image`, a part of it. */
export interface CopySource {
  page: PageImage;
  image?: PageImage;
}

const TILE_JPEG_QUALITY = 0.6;
// 0.7 mm for each pixel of an A4 page, at which a hairline still shows.
const MAX_SAMPLE_PIXEL_COUNT = 120_000;

/**
 * Returns a name that starts with the edit key of `page`, so that saving another edit deletes the
 * copy.
 */
export function getCopyName({ page, image }: CopySource, quality: SyncQuality): string {
  const clipName = image ? `.clip-${getEditKey(image)}` : '';
  return `${getEditKey(page)}${clipName}.watch-${quality}`;
}

function renderGrayJpeg(
  dependencies: WatchCopyDependencies,
  image: PageImage,
  { width, height }: Size,
  quality: number,
  path: string,
): Promise<void> {
  const encoding = { format: 'jpeg', quality } as const;
  const output = { outputSize: { width, height }, isGrayscale: true, encoding };
  return renderPage(dependencies, image, output, path);
}

/**
 * Calls `readRendering` with `image` as an unedited page of `size`, whose file lasts for that call.
 */
async function withRendering<Result>(
  dependencies: WatchCopyDependencies,
  image: PageImage,
  size: Size,
  readRendering: (rendering: PageImage) => Promise<Result>,
): Promise<Result> {
  const sourcePath = `${TEMPORARY_DIRECTORY}/${dependencies.idGenerator.createId()}.jpg`;
  const source = { sourcePath, sourceWidth: size.width, sourceHeight: size.height };
  try {
    await renderGrayJpeg(dependencies, image, size, 1, sourcePath);
    return await readRendering({ ...getUneditedPage(image), ...source });
  } finally {
    await dependencies.fileStore.delete(sourcePath);
  }
}

async function trimMargins(
  dependencies: WatchCopyDependencies,
  page: PageImage,
): Promise<PageImage> {
  const { fileStore, imageProcessor } = dependencies;
  const size = getEditedSize(page);
  const sampleSize = limitLongSide(limitPixelCount(size, MAX_SAMPLE_PIXEL_COUNT), MAX_SAMPLE_SIDE);
  const rgba = await withRendering(dependencies, page, sampleSize, ({ sourcePath }) =>
    imageProcessor.readPixels(fileStore.getUri(sourcePath), sampleSize),
  );
  // A narrower area would be enlarged on the watch without gaining detail.
  const minWidth = getReadableWidth('standard') / size.width;
  return cropToFractions(page, findContentArea(rgba, sampleSize, minWidth));
}

/**
 * Renders the tiles of `image`. `getTilePath(0)` is written last, and marks the copy as complete.
 */
async function renderTiles(
  dependencies: WatchCopyDependencies,
  image: PageImage,
  quality: SyncQuality,
  getTilePath: (tileIndex: number) => string,
): Promise<void> {
  const { size, areas } = getTileLayout(getEditedSize(image), quality);
  if (areas.length === 1) {
    return renderGrayJpeg(dependencies, image, size, TILE_JPEG_QUALITY, getTilePath(0));
  }

  // Tiles are cut from one rendering. A filter would give each its own light, and show the seams.
  await withRendering(dependencies, image, size, async (rendering) => {
    for (const [tileIndex, area] of [...areas.entries()].reverse()) {
      const tile = cropPage(rendering, area);
      await renderGrayJpeg(dependencies, tile, area, TILE_JPEG_QUALITY, getTilePath(tileIndex));
    }
  });
}

/** Returns the paths of the tiles of `source` from top to bottom. Renders them unless cached. */
export function ensureWatchCopy(
  dependencies: WatchCopyDependencies,
  source: CopySource,
  quality: SyncQuality,
): Promise<string[]> {
  const { fileStore, storageMutex } = dependencies;
  const getTilePath = (tileIndex: number): string =>
    `${getDerivedDirectory(source.page.id)}/${getCopyName(source, quality)}.${tileIndex}.jpg`;

  // Without the mutex, a copy could be written just after its document's files were deleted.
  return storageMutex.runExclusive(async () => {
    if (!(await fileStore.exists(getTilePath(0)))) {
      const image = source.image ?? (await trimMargins(dependencies, source.page));
      await renderTiles(dependencies, image, quality, getTilePath);
    }
    const paths = [getTilePath(0)];
    while (await fileStore.exists(getTilePath(paths.length))) paths.push(getTilePath(paths.length));
    return paths;
  });
}
