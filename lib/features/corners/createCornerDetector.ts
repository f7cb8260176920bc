import { isValidQuadrilateral } from '@/lib/features/pages/pageCorners';
import { limitLongSide } from '@/lib/features/pages/pageGeometry';
import { yieldToEventLoop } from '@/lib/foundation/async/yieldToEventLoop';
import { clamp } from '@/lib/foundation/math/clamp';
import { applyHomography, createHomography } from '@/lib/foundation/math/homography';
import { mapCorners } from '@/lib/foundation/math/quadrilateral';
import type { Clock } from '@/lib/services/clock';
import type { CornerDetection, CornerDetector } from '@/lib/services/cornerDetector';
import type { Quadrilateral, Size } from '@/lib/services/geometry';
import type { ImageProcessor } from '@/lib/services/imageProcessor';

import { createPhotoSample, type PhotoSample } from './colorImage';
import { isSafeToCrop, isSecondPaper } from './confidenceRules';
import { detectEdges } from './edges';
import { findPaper, type Paper } from './findPaper';
import { detectLines } from './houghLines';
import { listInkPoints } from './ink';
import { getOffset } from './lines';
import { orderCorners } from './outline';
import { proposeOutlines } from './proposeOutlines';
import { refineOutline } from './refineOutline';

/** The platform's functions. Each applies the image's EXIF orientation. */
export interface CornerEngine extends Pick<ImageProcessor, 'readPixels'> {
  /**
   * The platform's detector, which replaces the search for straight edges. The corners are
   * fractions of the size of the image at `uri`.
   */
  segmentDocument?(uri: string): Promise<Quadrilateral | null>;
}

// Every length in this directory is in pixels of a sample of this size.
const SAMPLE_LONG_SIDE = 256;
const MIN_SAMPLE_SHORT_SIDE = 32;
// A smaller image is an icon, a code or a clipping, and not a camera photo.
const MIN_PHOTO_LONG_SIDE = 500;

async function searchOutlines(clock: Clock, { surface }: PhotoSample): Promise<Quadrilateral[]> {
  const edges = detectEdges(surface);
  await yieldToEventLoop(clock);
  const lines = detectLines(edges);
  await yieldToEventLoop(clock);
  return proposeOutlines(edges, lines);
}

function hasCenterOutside(outline: Quadrilateral, { sides }: Paper): boolean {
  const center = applyHomography(createHomography(outline), { x: 0.5, y: 0.5 });
  return sides.some((side) => getOffset(side, center) > 0);
}

/** Selects the first of `outlines` that encloses paper, or else the first, as not confident. */
async function selectOutline(
  clock: Clock,
  sample: PhotoSample,
  outlines: readonly Quadrilateral[],
): Promise<CornerDetection | null> {
  const ink = listInkPoints(sample);
  let paper: Paper | null = null;
  let firstCorners: Quadrilateral | undefined;
  for (const outline of outlines) {
    if (paper && !hasCenterOutside(outline, paper)) continue;
    await yieldToEventLoop(clock);
    const corners = refineOutline(sample.surface, outline);
    const foundPaper = findPaper(sample, paper?.outerInk ?? ink, corners);
    if (paper && foundPaper && isSecondPaper(foundPaper, paper)) {
      return { corners: paper.corners, isConfident: false };
    }
    paper ??= foundPaper;
    firstCorners ??= corners;
  }
  if (paper) return { corners: paper.corners, isConfident: isSafeToCrop(sample, paper) };
  return firstCorners ? { corners: firstCorners, isConfident: false } : null;
}

function scaleCorners(corners: Quadrilateral, fromSize: Size, toSize: Size): Quadrilateral {
  return mapCorners(corners, ({ x, y }) => ({
    x: (x * toSize.width) / fromSize.width,
    y: (y * toSize.height) / fromSize.height,
  }));
}

/** Refines and validates outlines by the same rules, with or without `engine.segmentDocument`. */
export function createCornerDetector(engine: CornerEngine, clock: Clock): CornerDetector {
  async function listOutlines(uri: string, sample: PhotoSample): Promise<Quadrilateral[]> {
    if (!engine.segmentDocument) return searchOutlines(clock, sample);
    const corners = await engine.segmentDocument(uri);
    if (!corners) return [];
    return [orderCorners(scaleCorners(corners, { width: 1, height: 1 }, sample.surface))];
  }

  return {
    async detectCorners(uri, size) {
      const sampleSize = limitLongSide(size, SAMPLE_LONG_SIDE);
      if (Math.min(sampleSize.width, sampleSize.height) < MIN_SAMPLE_SHORT_SIDE) return null;
      const sample = createPhotoSample(await engine.readPixels(uri, sampleSize), sampleSize);
      await yieldToEventLoop(clock);
      const outlines = await listOutlines(uri, sample);
      const detection = await selectOutline(clock, sample, outlines);
      if (!detection) return null;

      const corners = mapCorners(scaleCorners(detection.corners, sampleSize, size), ({ x, y }) => ({
        x: clamp(Math.round(x), 0, size.width),
        y: clamp(Math.round(y), 0, size.height),
      }));
      if (!isValidQuadrilateral(corners, size)) return null;
      const isPhotoSized = Math.max(size.width, size.height) >= MIN_PHOTO_LONG_SIDE;
      return { corners, isConfident: detection.isConfident && isPhotoSized };
    },
  };
}
