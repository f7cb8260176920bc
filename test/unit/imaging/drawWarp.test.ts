import { drawWarp } from '@/lib/imaging/drawWarp';
import { planWarp } from '@/lib/imaging/warpPlan';
import {
  createRectangleInk,
  PAGE_SIZE,
  photographPage,
  renderPhotographedPage,
} from '@/test/support/photographedPage';
import { isolateWorklet } from '@/test/support/worklet';

const drawTopLeftMark = createRectangleInk({ x: 40, y: 40, width: 10, height: 10 }, [0, 0, 0]);

it.each([
  [0, PAGE_SIZE, [45, 45]],
  [90, { width: 640, height: 480 }, [595, 45]],
  [180, PAGE_SIZE, [435, 595]],
  [270, { width: 640, height: 480 }, [45, 435]],
])('straightens a page that is rotated by %i degrees', async (rotation, outputSize, markCenter) => {
  const page = await renderPhotographedPage(drawTopLeftMark, { rotation, outputSize });

  expect(Math.max(...page.getColor(...markCenter))).toBeLessThan(10);
});

it('excludes the background', async () => {
  const page = await renderPhotographedPage(() => null);

  const reds = [
    page.getColor(2, 2),
    page.getColor(477, 2),
    page.getColor(477, 637),
    page.getColor(2, 637),
  ].map(([red]) => red);
  expect(Math.min(...reds)).toBeGreaterThan(100);
});

it('draws an unfiltered page in gray for the watch', async () => {
  const page = await renderPhotographedPage(() => null, { isGrayscale: true });

  expect(new Set(page.getColor(100, 100)).size).toBe(1);
});

it('rejects an input that is not an image', async () => {
  const [library, , warp] = await photographPage(() => null);

  expect(() => drawWarp(library, new Uint8Array(10), warp)).toThrow('input image');
});

it("draws the same as a worklet, which has none of its module's scope", async () => {
  const parameters = await photographPage(drawTopLeftMark, { filter: 'blackAndWhite' });

  const bytes = isolateWorklet(drawWarp)(...parameters);

  expect(bytes).toEqual(drawWarp(...parameters));
});

describe('the input of a warp', () => {
  const photoSize = { width: 8064, height: 6048 };
  const edits = { corners: null, rotation: 0, filter: 'clean' };

  it('is as small as a thumbnail needs', () => {
    const outputSize = { width: 400, height: 300 };

    expect(planWarp(photoSize, { ...edits, outputSize }).inputTransform.outputSize).toEqual(
      outputSize,
    );
  });

  it('has 16 megapixels for an uncropped 48-megapixel photo', () => {
    const { inputTransform } = planWarp(photoSize, { ...edits, outputSize: photoSize });

    expect(inputTransform.outputSize).toEqual({ width: 4619, height: 3464 });
  });
});
