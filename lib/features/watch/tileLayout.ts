import { scaleSize } from '@/lib/features/pages/pageGeometry';
import type { SyncQuality } from '@/lib/features/settings/settings';
import type { Rectangle, Size } from '@/lib/services/geometry';

export const MAX_TILE_SIDES: Record<SyncQuality, number> = { standard: 768, compact: 512 };

/** An image over 17 times as long as wide gets narrower instead of more tiles. */
export const MAX_TILE_COUNT = 12;

export interface TileLayout {
  /** The size of the tiles together. */
  size: Size;
  /** From top to bottom, in pixels of `size`. */
  areas: Rectangle[];
}

/**
 * Returns the pixel width of an A4 page in one tile at `quality`. A longer image keeps that width.
 */
export function getReadableWidth(quality: SyncQuality): number {
  return Math.round(MAX_TILE_SIDES[quality] / Math.SQRT2);
}

/** Scales an image of `imageSize` for the watch, and cuts it into tiles of equal height. */
export function getTileLayout(imageSize: Size, quality: SyncQuality): TileLayout {
  const maxSide = MAX_TILE_SIDES[quality];
  const scale = Math.min(
    1,
    maxSide / imageSize.width,
    Math.max(maxSide / imageSize.height, getReadableWidth(quality) / imageSize.width),
    (MAX_TILE_COUNT * maxSide) / imageSize.height,
  );
  const size = scaleSize(imageSize, scale);
  const tileCount = Math.ceil(size.height / maxSide);
  const getTop = (tileIndex: number): number => Math.round((tileIndex * size.height) / tileCount);
  const areas = Array.from({ length: tileCount }, (_, index) => ({
    x: 0,
    y: getTop(index),
    width: size.width,
    height: getTop(index + 1) - getTop(index),
  }));
  return { size, areas };
}
