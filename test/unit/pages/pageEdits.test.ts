import { upgradeVersion1Image } from '@/lib/database/migrations/002/pageEdits';
import { isPageEdited, NO_EDITS } from '@/lib/features/pages/page';
import { createPointMapping, cropPage, getUneditedPage } from '@/lib/features/pages/pageBounds';
import { isValidQuadrilateral } from '@/lib/features/pages/pageCorners';
import { getEditedSize, getEditKey } from '@/lib/features/pages/pageGeometry';

const SOURCE_SIZE = { width: 3000, height: 4000 };
const PAGE = { sourceWidth: 3000, sourceHeight: 4000, ...NO_EDITS };

function createCorners(...values) {
  return [0, 2, 4, 6].map((index) => ({ x: values[index], y: values[index + 1] }));
}

const TILTED_PAGE = { ...PAGE, corners: createCorners(600, 400, 2500, 500, 2800, 3600, 200, 3500) };

/**
 * Returns the corners of an A4 sheet at `pitch` and `yaw` degrees, projected with `focalLength`
 * pixels.
 */
function projectSheet(pitch, yaw, focalLength) {
  const [pitchRadians, yawRadians] = [pitch, yaw].map((angle) => (angle * Math.PI) / 180);
  return createCorners(-105, -148.5, 105, -148.5, 105, 148.5, -105, 148.5).map(({ x, y }) => {
    const pitchDepth = y * Math.sin(pitchRadians);
    const depth = focalLength / 8 + pitchDepth * Math.cos(yawRadians) - x * Math.sin(yawRadians);
    const scale = focalLength / depth;
    return {
      x: Math.round(1500 + scale * (x * Math.cos(yawRadians) + pitchDepth * Math.sin(yawRadians))),
      y: Math.round(2000 + scale * y * Math.cos(pitchRadians)),
    };
  });
}

it.each([
  [{ rotation: 90 }, true],
  [{ corners: TILTED_PAGE.corners }, true],
  [{ filter: 'gray' }, true],
  [{ isRotationManual: true }, false],
])('classifies a page with %j as edited: %s', (edits, expected) => {
  expect(isPageEdited({ ...PAGE, ...edits })).toBe(expected);
});

it.each([
  ['tilted', TILTED_PAGE.corners, true],
  ['crossed', createCorners(0, 0, 900, 900, 900, 0, 0, 900), false],
  ['concave', createCorners(0, 0, 900, 0, 300, 300, 0, 900), false],
  ['mirrored', createCorners(0, 0, 0, 900, 900, 900, 900, 0), false],
  ['nearly triangular', createCorners(0, 0, 900, 0, 460, 460, 0, 900), false],
  ['tiny', createCorners(0, 0, 90, 0, 90, 90, 0, 90), false],
  ['outside', createCorners(0, 0, 3001, 0, 900, 900, 0, 900), false],
])('validates a quadrilateral that is %s', (_, corners, expected) => {
  expect(isValidQuadrilateral(corners, SOURCE_SIZE)).toBe(expected);
});

it.each([
  [0, 0, 3500],
  [40, 0, 3500],
  [35, 20, 3000],
  [-30, 30, 7000],
])(
  'recovers the aspect ratio of A4 at a pitch of %i and a yaw of %i degrees',
  (pitch, yaw, focalLength) => {
    const { width, height } = getEditedSize({
      ...PAGE,
      corners: projectSheet(pitch, yaw, focalLength),
    });

    expect(height / width).toBeCloseTo(Math.SQRT2, 1);
  },
);

it('limits a filtered 48-megapixel page to 16 megapixels', () => {
  const page = { ...PAGE, sourceWidth: 8064, sourceHeight: 6048, filter: 'clean' };

  expect(getEditedSize(page)).toEqual({ width: 4619, height: 3464 });
});

it('maps the top left of a rotated page to the bottom left corner in the source', () => {
  const page = { ...TILTED_PAGE, rotation: 90 };

  const point = createPointMapping(page, getUneditedPage(page))({ x: 0, y: 0 });

  expect(point).toEqual({ x: expect.closeTo(200 / 3000), y: expect.closeTo(3500 / 4000) });
});

it('keeps the corners of a rotated page that is cropped to its full size', () => {
  const page = { ...TILTED_PAGE, rotation: 270 };

  expect(cropPage(page, { x: 0, y: 0, ...getEditedSize(page) })).toEqual(page);
});

it('gives each filter its own edit key', () => {
  expect(getEditKey({ ...PAGE, filter: 'clean' })).not.toBe(
    getEditKey({ ...PAGE, filter: 'gray' }),
  );
});

describe.each([0, 90, 180, 270])('a version 1 crop at %i degrees', (rotation) => {
  const crop = { x: 10, y: 20, width: 1001, height: 703 };
  const page = upgradeVersion1Image({ sourceWidth: 3000, sourceHeight: 4000, rotation, crop });

  it('keeps its edit key', () => {
    expect(getEditKey(page)).toBe(`r${rotation}_10_20_1001_703`);
  });

  it('keeps its size', () => {
    expect(getEditedSize(page)).toEqual({ width: 1001, height: 703 });
  });
});
