import { renderPageJpegs, sumByteCounts } from '@/lib/features/sharing/pageJpegs';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

const PHOTO = { sourceWidth: 3000, sourceHeight: 4000 };
// 21 modules on a side.
const CODE = { format: 'qr', value: 'TICKET' };

/** Renders with an encoder that spends `bytesPerPixel` at quality 1, and less in proportion. */
async function renderSmallPage(pageOptions, bytesPerPixel = 0.1) {
  const dependencies = await createTestDependencies();
  const { pages } = await seedDocument(dependencies, { pages: [{ ...PHOTO, ...pageOptions }] });
  const transformImage = jest
    .spyOn(dependencies.imageProcessor, 'transformImage')
    .mockImplementation(async (_uri, { outputSize: { width, height }, encoding }) => {
      const byteCount = Math.ceil(width * height * bytesPerPixel * (encoding.quality ?? 1));
      return dependencies.createIncomingFile('page.jpg', new Uint8Array(byteCount)).uri;
    });
  const jpegs = await renderPageJpegs(dependencies, pages[0], 'small', 'temporary/page');
  return { jpegs, transforms: transformImage.mock.calls.map(([, transform]) => transform) };
}

function createCode(sideLength) {
  return {
    ...CODE,
    bounds: { x: 0.5, y: 0.5, width: sideLength / 3000, height: sideLength / 4000 },
  };
}

it('renders a clean page once, at about 150 dpi', async () => {
  const { transforms } = await renderSmallPage({});

  expect(transforms).toMatchObject([{ outputSize: { width: 1285, height: 1713 } }]);
});

it('reduces a noisy page until it fits 200 KB', async () => {
  const { jpegs } = await renderSmallPage({}, 2);

  expect(sumByteCounts(jpegs)).toBeLessThan(200_000);
});

it('draws a small code over its area, with 4 pixels for each module', async () => {
  const { jpegs, transforms } = await renderSmallPage({ codes: [createCode(21 * 8)] });

  expect(jpegs[1].bounds).toMatchObject({ x: expect.closeTo(0.48), width: expect.closeTo(0.1) });
  // The code and its margins are 37 modules wide.
  expect(transforms[0].outputSize.width / 37).toBeCloseTo(4, 1);
});

it('adds no image for a code that is large enough', async () => {
  const { jpegs } = await renderSmallPage({ codes: [createCode(21 * 20)] });

  expect(jpegs).toHaveLength(1);
});
