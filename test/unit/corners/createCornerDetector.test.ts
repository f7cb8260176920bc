import { createCornerDetector } from '@/lib/features/corners/createCornerDetector';
import { getRectangleCorners, mapCorners } from '@/lib/foundation/math/quadrilateral';
import { systemClock } from '@/lib/services/clock';
import { measureOverlap } from '@/test/support/photos/overlap';
import { generateScene, PHOTO_SIZE, renderScene, scaleToPhoto } from '@/test/support/photos/scenes';
import { BACKGROUNDS, createRandom, scaleColor } from '@/test/support/photos/textures';

const WHITE = [240, 240, 236];
const BLACK = [30, 30, 30];
const getDeskColor = () => [90, 60, 40];

function createCorners(...values: number[]) {
  return [0, 2, 4, 6].map((index) => ({ x: values[index], y: values[index + 1] }));
}

const TILTED_CORNERS = createCorners(0.22, 0.18, 0.76, 0.14, 0.86, 0.8, 0.16, 0.84);
const ALIGNED_CORNERS = getRectangleCorners({ x: 0.15, y: 0.2, width: 0.7, height: 0.6 });

function getTextColor(x: number, y: number) {
  const isInsideMargins = Math.min(x, y, 1 - x, 1 - y) > 0.1;
  return isInsideMargins && (y * 24) % 1 < 0.3 && (x * 14) % 1 < 0.7 ? BLACK : WHITE;
}

function createDeskScene(corners, print = getTextColor) {
  return { background: getDeskColor, papers: [{ corners, print }] };
}

function detectCorners(scene, { size = PHOTO_SIZE, segmentDocument = undefined } = {}) {
  const readPixels = async (_uri, sampleSize) => renderScene(scene, sampleSize);
  return createCornerDetector({ readPixels, segmentDocument }, systemClock).detectCorners('', size);
}

function expectCropTo(corners, detection) {
  expect(detection.isConfident).toBe(true);
  const overlap = measureOverlap(scaleToPhoto(corners), detection.corners);
  expect(overlap.intersectionOverUnion).toBeGreaterThan(0.93);
  expect(overlap.lostFraction).toBeLessThan(0.02);
}

describe('crops to the entire paper', () => {
  it.each(Object.keys(BACKGROUNDS).map((name, seed) => [name, seed]))(
    'on a %s background',
    async (_name, seed) => {
      const scene = generateScene(seed);

      expectCropTo(scene.corners, await detectCorners(scene));
    },
  );

  it.each([
    ['a fold', (x, y) => scaleColor(getTextColor(x, y), y > 0.6 ? 0.7 : 1)],
    [
      'a printed frame',
      (x, y) => (Math.abs(Math.min(x, y, 1 - x, 1 - y) - 0.08) < 0.01 ? BLACK : getTextColor(x, y)),
    ],
    [
      'a picture',
      (x, y) => (Math.min(x, y, 1 - x, 0.7 - y) > 0.15 ? [40, 90, 150] : getTextColor(x, y)),
    ],
  ])('that has %s', async (_description, print) => {
    expectCropTo(TILTED_CORNERS, await detectCorners(createDeskScene(TILTED_CORNERS, print)));
  });

  it('under the hard edge of a shadow', async () => {
    const scene = { ...createDeskScene(TILTED_CORNERS), getLight: (_x, y) => (y > 0.6 ? 0.55 : 1) };

    expectCropTo(TILTED_CORNERS, await detectCorners(scene));
  });

  it('of a receipt that extends past the frame at both ends', async () => {
    const corners = createCorners(0.3, 0, 0.7, 0, 0.76, 1, 0.26, 1);

    expectCropTo(corners, await detectCorners(createDeskScene(corners)));
  });
});

it('does not crop at a printed band where the paper leaves the frame', async () => {
  const corners = createCorners(0.2, -0.2, 0.8, -0.12, 0.84, 0.8, 0.1, 0.78);
  const isInBand = (x, y) => y < 0.21 && x > 0.06 && x < 0.94;
  const scene = createDeskScene(corners, (x, y) => (isInBand(x, y) ? BLACK : getTextColor(x, y)));

  const { isConfident, corners: crop } = await detectCorners(scene);

  expect(isConfident && Math.max(crop[0].y, crop[1].y) > 0).toBe(false);
});

it('starts the corners at the top left', async () => {
  const { corners } = await detectCorners(createDeskScene(TILTED_CORNERS));

  expect(corners[0].x / PHOTO_SIZE.width).toBeCloseTo(0.22, 1);
  expect(corners[0].y / PHOTO_SIZE.height).toBeCloseTo(0.18, 1);
});

describe('is not confident of', () => {
  const left = createCorners(0.05, 0.2, 0.5, 0.16, 0.54, 0.8, 0.03, 0.84);
  const right = createCorners(0.62, 0.3, 0.92, 0.33, 0.95, 0.7, 0.6, 0.68);
  const getCodeColor = (x, y) => ((Math.floor(x * 9) * Math.floor(y * 9 + 3)) % 3 ? BLACK : WHITE);

  it.each([
    [
      'an axis-aligned card in a screenshot',
      { background: () => BLACK, papers: [{ corners: ALIGNED_CORNERS, print: getTextColor }] },
    ],
    ['a flat scan', { background: getTextColor, papers: [] }],
    [
      'a skewed scan on a black background',
      createDeskScene(createCorners(0.1, 0.1, 0.9, 0.11, 0.882, 0.91, 0.082, 0.9)),
    ],
    [
      'a picture in a flat page',
      {
        background: getTextColor,
        papers: [{ corners: TILTED_CORNERS, print: BACKGROUNDS.wood(createRandom(1)) }],
      },
    ],
    [
      'a code in a flat page',
      { background: () => WHITE, papers: [{ corners: TILTED_CORNERS, print: getCodeColor }] },
    ],
    [
      'a tinted table in a flat page',
      {
        background: getTextColor,
        papers: [{ corners: right, print: (x, y) => scaleColor(getTextColor(x, y), 0.88) }],
      },
    ],
    ['a blank panel', createDeskScene(TILTED_CORNERS, () => WHITE)],
    ['a desk without paper', { background: BACKGROUNDS.cluttered(createRandom(1)), papers: [] }],
    [
      'two papers',
      {
        background: getDeskColor,
        papers: [left, right].map((corners) => ({ corners, print: getTextColor })),
      },
    ],
    [
      'a paper with a corner outside the frame',
      createDeskScene(createCorners(0.3, 0.1, 1.15, 0.25, 0.8, 0.9, 0.05, 0.75)),
    ],
    [
      'the white part of a paper with a dark header',
      createDeskScene(TILTED_CORNERS, (x, y) => (y < 0.25 ? [20, 50, 140] : getTextColor(x, y))),
    ],
  ])('%s', async (_description, scene) => {
    expect((await detectCorners(scene))?.isConfident).toBeFalsy();
  });

  it('an image that is too small to be a photo', async () => {
    const detection = await detectCorners(createDeskScene(TILTED_CORNERS), {
      size: { width: 300, height: 400 },
    });

    expect(detection.isConfident).toBe(false);
  });
});

it('returns null for an image of one color', async () => {
  expect(await detectCorners({ background: getDeskColor, papers: [] })).toBeNull();
});

it('returns null for a strip of a few pixels', async () => {
  expect(
    await detectCorners(createDeskScene(TILTED_CORNERS), { size: { width: 3000, height: 4 } }),
  ).toBeNull();
});

describe("with the platform's own detector", () => {
  it('moves an imprecise outline onto the edges', async () => {
    const segmentDocument = async () =>
      mapCorners(TILTED_CORNERS, ({ x, y }) => ({ x: x + 0.012, y: y - 0.01 }));

    expectCropTo(
      TILTED_CORNERS,
      await detectCorners(createDeskScene(TILTED_CORNERS), { segmentDocument }),
    );
  });

  it('is not confident of an outline that cuts through the paper', async () => {
    const segmentDocument = async () =>
      createCorners(0.22, 0.18, 0.76, 0.14, 0.81, 0.47, 0.19, 0.51);

    const detection = await detectCorners(createDeskScene(TILTED_CORNERS), { segmentDocument });

    expect(detection.isConfident).toBe(false);
  });
});
