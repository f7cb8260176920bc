import fc from 'fast-check';

import { getSourceIndex, moveCorner, unrotateVector } from '@/lib/features/drafts/cornerMoves';
import { isValidQuadrilateral } from '@/lib/features/pages/pageCorners';
import { getRectangleCorners } from '@/lib/foundation/math/quadrilateral';

const IMAGE_SIZE = { width: 1000, height: 2000 };
const CORNERS = getRectangleCorners({ x: 100, y: 200, width: 600, height: 800 });

it('moves one corner and leaves the others', () => {
  const corners = moveCorner(CORNERS, 2, { x: 50, y: -30 }, IMAGE_SIZE);

  expect(corners).toEqual([CORNERS[0], CORNERS[1], { x: 750, y: 970 }, CORNERS[3]]);
});

it('clamps a corner to the edge of the image', () => {
  expect(moveCorner(CORNERS, 0, { x: -500, y: 40 }, IMAGE_SIZE)[0]).toEqual({ x: 0, y: 240 });
});

it('stops a corner at the minimum side length', () => {
  const [corner] = moveCorner(CORNERS, 0, { x: 900, y: 0 }, IMAGE_SIZE);

  expect(corner).toEqual({ x: 650, y: 200 });
});

it('keeps the corners valid after any sequence of moves', () => {
  const distance = fc.integer({ min: -3000, max: 3000 });
  const move = fc.record({ index: fc.nat(3), x: distance, y: distance });

  fc.assert(
    fc.property(fc.array(move), (moves) => {
      const corners = moves.reduce(
        (previous, { index, ...offset }) => moveCorner(previous, index, offset, IMAGE_SIZE),
        CORNERS,
      );
      expect(isValidQuadrilateral(corners, IMAGE_SIZE)).toBe(true);
    }),
  );
});

it('maps the top left corner of a page rotated by 90 degrees to the source’s bottom left', () => {
  expect(getSourceIndex(0, 90)).toBe(3);
});

it('maps a rightward vector on a page rotated by 90 degrees to an upward one in the source', () => {
  expect(unrotateVector({ x: 5, y: 1 }, 90)).toEqual({ x: 1, y: -5 });
});
