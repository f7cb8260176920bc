import { listRangeBounds } from '@/lib/features/reading/lineRanges';
import { createPageWithLines } from '@/test/support/pageLines';

it('marks the line that contains the range, not an earlier one with the same text', () => {
  const { text, lines } = createPageWithLines('Tank', 'Valve', 'Tank');

  expect(listRangeBounds(text, lines, { start: 11, end: 15 })).toEqual([lines[2].bounds]);
});

it('marks both lines of a range that crosses a line break', () => {
  const { text, lines } = createPageWithLines('Full reim-', 'bursement', 'Total');

  const bounds = listRangeBounds(text, lines, { start: 5, end: 20 });

  expect(bounds).toEqual([lines[0].bounds, lines[1].bounds]);
});

it('marks one cell of a row', () => {
  const { lines } = createPageWithLines('Total', '19.00');

  expect(listRangeBounds('Total  19.00', lines, { start: 7, end: 12 })).toEqual([lines[1].bounds]);
});

it('marks nothing on a page without stored lines', () => {
  expect(listRangeBounds('Tank', [], { start: 0, end: 4 })).toEqual([]);
});
