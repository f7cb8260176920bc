import { listMarkedMatches, MAX_MARK_COUNT } from '@/lib/features/reading/textSegments';

const createMatches = (length) =>
  Array.from({ length }, (_, index) => ({ start: index, end: index + 1 }));

it('marks every match of a page that has few', () => {
  const matches = createMatches(MAX_MARK_COUNT);

  expect(listMarkedMatches(matches, MAX_MARK_COUNT - 1)).toEqual(matches);
});

it.each([
  [undefined, 0],
  [10, 0],
  [1000, 750],
  [1999, 1500],
])('marks 500 of 2,000 matches: with %j active, from %i', (activeStart, expectedIndex) => {
  const matches = createMatches(2000);

  const markedMatches = listMarkedMatches(matches, activeStart);

  expect(markedMatches).toEqual(matches.slice(expectedIndex, expectedIndex + 500));
});
