import { withEngineImage } from '@/lib/features/pages/engineImage';
import { encodeFakeImage } from '@/test/fakes/fakeFiles';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

const PNG_SIGNATURE = '89504e470d0a1a0a';
const CMYK_JPEG_HEADER = 'ffd8ffc00014080010001004';

/** Returns a JPEG header with an EXIF segment whose only entry is `orientation`. */
function createExifHeader(byteOrder, orientation) {
  const tiff =
    byteOrder === 'MM'
      ? `4d4d002a000000080001011200030000000100${orientation}0000`
      : `49492a000800000001001201030001000000${orientation}000000`;
  return `ffd8ffe1001e457869660000${tiff}ffc00011080010001003`;
}

/**
 * Returns the transform that `withEngineImage` applies to a page with `pageFields` whose file
 * starts with `headerHex`, or null if it reads the source directly.
 */
async function getEngineTransform({ headerHex = '', ...pageFields }) {
  const dependencies = await createTestDependencies();
  const [page] = (await seedDocument(dependencies, { pages: [pageFields] })).pages;
  const bytes = Buffer.concat([Buffer.from(headerHex, 'hex'), encodeFakeImage()]);
  await dependencies.fileStore.writeBytes(page.sourcePath, bytes);
  const transformImage = jest.spyOn(dependencies.imageProcessor, 'transformImage');

  await withEngineImage(dependencies, page, 1, async () => {});
  return transformImage.mock.lastCall?.[1] ?? null;
}

it.each([
  ['a JPEG without EXIF', {}],
  ['an upright big-endian JPEG', { headerHex: createExifHeader('MM', '01') }],
  ['an upright little-endian JPEG', { headerHex: createExifHeader('II', '01') }],
])('reads %s without a copy', async (_description, page) => {
  expect(await getEngineTransform(page)).toBeNull();
});

it.each([
  ['a JPEG that EXIF rotates', { headerHex: createExifHeader('MM', '06') }],
  ['a JPEG that EXIF mirrors', { headerHex: createExifHeader('II', '02') }],
  ['a CMYK JPEG', { headerHex: CMYK_JPEG_HEADER }],
  ['a PNG, which can be transparent', { headerHex: PNG_SIGNATURE }],
  ['a rotated page', { rotation: 180 }],
])('reads a lossless, full-size copy of %s', async (_description, page) => {
  expect(await getEngineTransform(page)).toMatchObject({
    encoding: { format: 'png' },
    outputSize: { width: 1240, height: 1754 },
  });
});

it('scales a 48-megapixel photo down', async () => {
  const { outputSize } = await getEngineTransform({ sourceWidth: 6000, sourceHeight: 8000 });

  expect(outputSize).toEqual({ width: 3062, height: 4082 });
});
