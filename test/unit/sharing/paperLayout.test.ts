import { buildPage } from '@/dev/samples/records';
import { layOutPaper } from '@/lib/features/sharing/paperLayout';
import { getRectangleCorners } from '@/lib/foundation/math/quadrilateral';

function layOutPage([sourceWidth, sourceHeight], options = {}) {
  const { regionCode = 'DE', sourceType = 'scan', pageCount = 1, ...fields } = options;
  const page = buildPage({ id: 'page', documentId: 'lease', sourceWidth, sourceHeight, ...fields });
  return layOutPaper(page, { sourceType, pageCount }, regionCode);
}

function getMillimeters(pixelSize, options) {
  const { width, height } = layOutPage(pixelSize, options).paperSize;
  return [width, height].map((points) => Math.round((points / 72) * 25.4));
}

const A5 = { width: 419.5, height: 595.3 };

it.each([
  ['an A4 scan in the US', [2480, 3508], { regionCode: 'US' }, [210, 297]],
  ['a Letter scan in Germany', [2550, 3300], {}, [216, 279]],
  ['a photo in Germany', [3000, 4000], {}, [210, 297]],
  ['a photo in Canada', [3000, 4000], { regionCode: 'CA' }, [216, 279]],
  ['a landscape photo in no region', [4000, 3000], { regionCode: null }, [297, 210]],
  ['a bank card', [1586, 1000], {}, [86, 54]],
  ['a receipt', [800, 2400], {}, [80, 240]],
  ['a very long receipt', [500, 5000], {}, [30, 297]],
  ['a boarding pass', [2400, 1000], {}, [192, 80]],
])('chooses the paper for %s', (_name, pixelSize, options, expectedSize) => {
  expect(getMillimeters(pixelSize, options)).toEqual(expectedSize);
});

it.each([
  ['keeps its size', {}, [148, 210]],
  ['swaps its sides when rotated', { rotation: 90 }, [210, 148]],
  [
    'keeps its scale in a crop',
    { corners: getRectangleCorners({ x: 0, y: 0, width: 874, height: 620 }) },
    [74, 53],
  ],
])('an imported page %s', (_name, edits, expectedSize) => {
  expect(getMillimeters([1748, 2480], { pdfPageSize: A5, ...edits })).toEqual(expectedSize);
});

it.each([
  ['an A5 page of a short PDF', [1748, 2480], 3, [148, 210]],
  ['a Legal page of a long PDF', [1700, 2800], 40, [216, 356]],
  ['an A4 page that remains of a long PDF', [1654, 2339], 2, [210, 297]],
])('derives the size of %s from version 1', (_name, pixelSize, pageCount, expectedSize) => {
  expect(getMillimeters(pixelSize, { sourceType: 'pdf', pageCount })).toEqual(expectedSize);
});

it('centers a square photo on the sheet without distortion', () => {
  const { x, y, width, height } = layOutPage([1000, 1000]).imageBounds;

  expect([x, y, width, height].map(Math.round)).toEqual([0, 123, 595, 595]);
});
