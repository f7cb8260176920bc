import { formatAmountCell, formatTextCell } from '@/lib/features/sharing/csv';

it.each([
  '=1+1',
  '＝1+1',
  '+49 30 1234',
  '-5',
  '@x',
  '\t=1',
  '0012',
  '3/4',
  '1e5',
  '50%',
  '$5',
  '(5)',
  '12:30 PM',
  '2026-03-21',
  'March 2026',
  'Sept 2',
  '3 de marzo',
  'TRUE',
  '#N/A',
])('marks %j as text', (text) => {
  expect(formatTextCell(text)).toBe(`"'${text}"`);
});

it.each(['Café Müller', '7-Twelve', 'Market 24', 'May', 'a, b; c', 'two\nlines', '領収書 3'])(
  'only quotes %j',
  (text) => {
    expect(formatTextCell(text)).toBe(`"${text}"`);
  },
);

it('doubles quotation marks', () => {
  expect(formatTextCell('The "Oak"')).toBe('"The ""Oak"""');
});

it.each([
  [1_249_500, '.', '1249.50'],
  [1_249_500, ',', '1249,50'],
  [-500, '.', '-0.50'],
  [12_345, '.', '12.345'],
  [0, '.', '0.00'],
])('writes %d thousandths with %j as %s', (thousandths, decimalSeparator, expectedCell) => {
  expect(formatAmountCell(thousandths, decimalSeparator)).toBe(expectedCell);
});
