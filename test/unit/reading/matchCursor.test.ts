import { createCursor, resolveCursor } from '@/lib/features/reading/matchCursor';

function createMatches(...pageIndexes) {
  return pageIndexes.map((pageIndex, start) => ({ pageIndex, start, end: start + 1 }));
}

it('stays on its match when an earlier page gains matches', () => {
  const cursor = createCursor(createMatches(5, 5), 1);

  expect(resolveCursor(createMatches(2, 3, 5, 5), cursor)).toBe(3);
});

it('stays on its page when that page loses the match', () => {
  const cursor = createCursor(createMatches(5, 5, 8), 1);

  expect(resolveCursor(createMatches(5, 8), cursor)).toBe(0);
});

it('moves to the next page with a match from a page without one', () => {
  expect(resolveCursor(createMatches(2, 8, 8), { pageIndex: 5, indexOnPage: 1 })).toBe(1);
});

it('wraps to the first match from a page after the last one', () => {
  expect(resolveCursor(createMatches(2, 3), { pageIndex: 5, indexOnPage: 0 })).toBe(0);
});
