import { parseAmount } from '@/lib/foundation/values/parseAmount';

describe.each(['.', ','])('with the decimal separator "%s"', (decimalSeparator) => {
  it.each([
    ['12', 12_000],
    ['12.5', 12_500],
    ['12,50', 12_500],
    [' .5 ', 500],
    ['0,125', 125],
    ['1,234.56', 1_234_560],
    ['1.234,56', 1_234_560],
    ['1\u202f234,56', 1_234_560],
    ['1.234.567', 1_234_567_000],
    ['−4.20', -4200],
    ['-0', 0],
    ['999999999999.999', 999_999_999_999_999],
  ])('parses %j', (text, thousandths) => {
    expect(parseAmount(text, decimalSeparator)).toBe(thousandths);
  });

  it.each(['', '-', '.', 'ten', '1.2.3', '1,23,4', '1.2345', '1e3', '1000000000000'])(
    'rejects %j',
    (text) => {
      expect(parseAmount(text, decimalSeparator)).toBeNull();
    },
  );
});

it.each([
  ['.', 1250],
  [',', 1_250_000],
])('resolves 1.250 by the decimal separator "%s"', (decimalSeparator, thousandths) => {
  expect(parseAmount('1.250', decimalSeparator)).toBe(thousandths);
});
