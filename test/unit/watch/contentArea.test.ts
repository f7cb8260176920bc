import { findContentArea } from '@/lib/features/watch/contentArea';

const SIZE = { width: 200, height: 300 };
const TEXT_BLOCK = { x: 50, y: 60, width: 100, height: 120 };
const FULL_PAGE = { left: 0, top: 0, right: 200, bottom: 300 };
// The block, with 2.5% of its width and one pixel around it.
const PADDED_BLOCK = { left: 46, top: 56, right: 154, bottom: 184 };

function isInside({ x, y, width, height }, column: number, row: number) {
  return column >= x && column < x + width && row >= y && row < y + height;
}

/**
 * True if (`x`, `y`) is in a letter. Letters are 4 pixels square and 4 apart, and fill
 * `TEXT_BLOCK`.
 */
function isLetter(x: number, y: number) {
  return isInside(TEXT_BLOCK, x, y) && (x - 50) % 8 < 4 && ((y - 60) % 8 < 4 || y >= 176);
}

/**
 * Returns the content's edges, in pixels, of the image in which (x, y) has the luma `getLuma(x,
 * y)`.
 */
function findEdges(getLuma, minWidth = 0) {
  const rgba = new Uint8Array(4 * SIZE.width * SIZE.height).map((_, offset) => {
    const index = offset >> 2;
    return getLuma(index % SIZE.width, Math.floor(index / SIZE.width));
  });
  const { x, y, width, height } = findContentArea(rgba, SIZE, minWidth);
  return {
    left: Math.floor(x * SIZE.width + 0.1),
    top: Math.floor(y * SIZE.height + 0.1),
    right: Math.ceil((x + width) * SIZE.width - 0.1),
    bottom: Math.ceil((y + height) * SIZE.height - 0.1),
  };
}

it.each([
  ['white paper', () => 255, 0],
  ['gray paper with grain', (x, y) => 180 + ((7 * x + 13 * y) % 9), 40],
  ['uneven light', (x, y) => 240 - x / 3 - y / 4, 20],
  ['the shadow of a scanner’s lid', (x, y) => (x < 15 || y > 290 ? 30 : 235), 0],
  ['a sheet on a dark table', (x, y) => (x < 20 || x > 180 || y < 20 || y > 270 ? 50 : 220), 0],
  [
    'the edges of the sheet',
    (x, y) => (x === 5 || x === 193 || y === 4 || y === 295 ? 120 : 235),
    0,
  ],
  ['a speck of dust', (x, y) => (x === 20 && y === 270 ? 215 : 255), 0],
  ['faint pencil', () => 230, 205],
  ['a dark screen', () => 20, 230],
])('trims to the text with %s', (_name, getBackground, inkLuma) => {
  const edges = findEdges((x, y) => (isLetter(x, y) ? inkLuma : getBackground(x, y)));

  expect(edges).toEqual(PADDED_BLOCK);
});

it.each([
  ['a page number', { x: 100, y: 285, width: 1, height: 3 }],
  ['a hairline to sign on', { x: 60, y: 287, width: 80, height: 1 }],
  ['a solid picture', { x: 60, y: 220, width: 80, height: 68 }],
])('keeps %s below the text', (_name, mark) => {
  const edges = findEdges((x, y) => (isLetter(x, y) || isInside(mark, x, y) ? 170 : 255));

  expect(edges.bottom).toBeGreaterThanOrEqual(288);
});

it('keeps text that touches the edge', () => {
  const edges = findEdges((x, y) => (isLetter(x + 50, y + 60) ? 0 : 255));

  expect(edges).toMatchObject({ left: 0, top: 0 });
});

it('does not trim a blank page', () => {
  expect(findEdges(() => 255)).toEqual(FULL_PAGE);
});

it('widens narrow content to minWidth', () => {
  const { left, right } = findEdges((x, y) => (isLetter(x, y) ? 0 : 255), 0.8);

  expect(right - left).toBeGreaterThanOrEqual(160);
});
