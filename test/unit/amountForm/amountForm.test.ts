import {
  amountFormSchema,
  getInitialValues,
  getTypedCurrency,
} from '@/lib/features/amountForm/amountForm';

describe('the amount', () => {
  it.each([
    ['12', 12_000],
    [' 12.5 ', 12_500],
    ['12,50', 12_500],
    ['1,249.50', 1_249_500],
    ['1.249,50', 1_249_500],
    ['1\u202f249,50', 1_249_500],
    ['1’249.50', 1_249_500],
    ['1.249', 1_249_000],
    ['1,249', 1_249_000],
    ['€12.50', 12_500],
    ['12,50 €', 12_500],
    ['eur 12.50', 12_500],
    ['US$12.50', 12_500],
    ['49,-', 49_000],
    ['１２.５０', 12_500],
    ['0', 0],
    ['-12.50', -12_500],
    ['−€12.50', -12_500],
    ['€ -12,50', -12_500],
    ['12.50-', -12_500],
    ['($12.50)', -12_500],
  ])('reads %j as %i thousandths', (text, thousandths) => {
    expect(amountFormSchema.parse({ text, currency: 'EUR' })).toEqual({
      thousandths,
      currency: 'EUR',
    });
  });

  it.each(['1.250', '1,250'])('reads %j as decimals in a currency with three', (text) => {
    expect(amountFormSchema.parse({ text, currency: 'KWD' }).thousandths).toBe(1250);
  });

  it.each(['', '€', 'twelve', '12abc', '1.2.3', '12+3', '12 50', '12€50', '--5', '9'.repeat(13)])(
    'rejects %j at the field',
    (text) => {
      const { error } = amountFormSchema.safeParse({ text, currency: 'EUR' });

      expect(error.issues).toMatchObject([{ path: ['text'] }]);
    },
  );

  it.each([114_600, 12_000, -4200, 1250, 0])('round-trips the text of %i', (thousandths) => {
    const amount = { thousandths, currency: 'EUR' };

    expect(amountFormSchema.parse(getInitialValues(amount, 'USD'))).toEqual(amount);
  });
});

describe('the currency', () => {
  it.each([
    ['12.50', 'GBP', 'GBP'],
    ['€12.50', 'GBP', 'EUR'],
    ['12.50 chf', 'GBP', 'CHF'],
    ['$12.50', 'GBP', 'USD'],
    ['$12.50', 'CAD', 'CAD'],
    ['12 kr', 'SEK', 'SEK'],
  ])('of %j with %s selected is %s', (text, selectedCurrency, expectedCurrency) => {
    expect(getTypedCurrency(text, selectedCurrency, 'GB')).toBe(expectedCurrency);
  });

  it('is the phone’s for a new amount', () => {
    expect(getInitialValues(null, 'GBP').currency).toBe('GBP');
  });

  it('accepts a code in lower case', () => {
    expect(amountFormSchema.parse({ text: '5', currency: ' chf' }).currency).toBe('CHF');
  });

  it('rejects a code that is not three letters', () => {
    const { error } = amountFormSchema.safeParse({ text: '5', currency: 'Fr' });

    expect(error.issues).toMatchObject([{ path: ['currency'] }]);
  });
});
