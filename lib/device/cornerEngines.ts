import type { CornerEngine } from '@/lib/features/corners/createCornerDetector';
import { mapCorners } from '@/lib/foundation/math/quadrilateral';
import type { CornerDetectorModule, SegmentationModule } from '@/modules/corner-detector';

// Vision can report an outline, with a low confidence, for an image without a document.
const MIN_VISION_CONFIDENCE = 0.5;

export function createPixelEngine(nativeModule: CornerDetectorModule): CornerEngine {
  return { readPixels: (uri, { width, height }) => nativeModule.readPixels(uri, width, height) };
}

export function createVisionEngine(
  nativeModule: CornerDetectorModule & SegmentationModule,
): CornerEngine {
  return {
    ...createPixelEngine(nativeModule),
    async segmentDocument(uri) {
      const [observation] = await nativeModule.segmentDocument(uri);
      if (!observation || observation.confidence < MIN_VISION_CONFIDENCE) return null;
      return mapCorners(observation.corners, ({ x, y }) => ({ x, y: 1 - y }));
    },
  };
}
