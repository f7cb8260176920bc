import { createVisionEngine } from '@/lib/device/cornerEngines';
import { getRectangleCorners } from '@/lib/foundation/math/quadrilateral';

const VISION_CORNERS = [
  { x: 0.25, y: 0.75 },
  { x: 0.75, y: 0.75 },
  { x: 0.75, y: 0.5 },
  { x: 0.25, y: 0.5 },
];

function segmentDocument(observations) {
  return createVisionEngine({ segmentDocument: async () => observations }).segmentDocument('');
}

it("moves the origin of Vision's corners to the top left", async () => {
  const corners = await segmentDocument([{ corners: VISION_CORNERS, confidence: 0.9 }]);

  expect(corners).toEqual(getRectangleCorners({ x: 0.25, y: 0.25, width: 0.5, height: 0.25 }));
});

it.each([
  ['no observation', []],
  ['a low confidence', [{ corners: VISION_CORNERS, confidence: 0.1 }]],
])('finds no document with %s', async (_description, observations) => {
  expect(await segmentDocument(observations)).toBeNull();
});
