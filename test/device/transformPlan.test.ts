import { planTransform, scaleCrop } from '@/lib/device/transformPlan';
import { getRectangleCorners } from '@/lib/foundation/math/quadrilateral';

const PHOTO_48_MEGAPIXELS = { width: 8064, height: 6048 };

function createTransform(overrides) {
  return {
    rotation: 0,
    corners: null,
    filter: 'original',
    isGrayscale: false,
    encoding: { format: 'png' },
    ...overrides,
  };
}

it('exchanges the sides of the output size before a rotation of 90 degrees', () => {
  const transform = createTransform({ rotation: 90, outputSize: { width: 30, height: 40 } });

  expect(planTransform({ width: 400, height: 300 }, transform).scaledSize).toEqual({
    width: 40,
    height: 30,
  });
});

it('subsamples a thumbnail as far as its size allows', () => {
  const transform = createTransform({ outputSize: { width: 400, height: 300 } });

  expect(planTransform(PHOTO_48_MEGAPIXELS, transform).sampleSize).toBe(16);
});

it('never decodes a 48-megapixel photo at full size', () => {
  const corners = getRectangleCorners({ x: 0, y: 0, width: 1000, height: 1000 });
  const transform = createTransform({ corners, outputSize: { width: 1000, height: 1000 } });

  expect(planTransform(PHOTO_48_MEGAPIXELS, transform).sampleSize).toBe(2);
});

it('does not subsample an image that is enlarged', () => {
  const transform = createTransform({ outputSize: { width: 800, height: 600 } });

  expect(planTransform({ width: 400, height: 300 }, transform).sampleSize).toBe(1);
});

it('keeps a rounded crop inside the decoded bitmap', () => {
  const crop = scaleCrop(
    { x: 1, y: 1, width: 99, height: 99 },
    { width: 100, height: 100 },
    { width: 50, height: 50 },
  );

  expect(crop).toEqual({ x: 1, y: 1, width: 49, height: 49 });
});

it('keeps a crop at least 1 by 1', () => {
  const crop = scaleCrop(
    { x: 99, y: 99, width: 1, height: 1 },
    { width: 100, height: 100 },
    { width: 10, height: 10 },
  );

  expect(crop).toEqual({ x: 9, y: 9, width: 1, height: 1 });
});
