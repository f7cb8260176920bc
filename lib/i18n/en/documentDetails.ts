import { formatExampleAmount } from '../values';

export const documentDetailsStrings = {
  title: 'Details',
  names: { date: 'Date', amount: 'Amount', expiry: 'Expires' },
  sheetTitles: { date: 'Document date', amount: 'Amount', expiry: 'Expiry date' },
  clear: 'Clear',
  clearLabels: { date: 'Clear date', amount: 'Clear amount', expiry: 'Clear expiry date' },
  statuses: {
    reading: 'Reading the page…',
    read: 'Read from the page',
    partlyRead: 'Partly read from the page',
    failed: 'The page couldn’t be read',
    notFound: 'None found on the page',
  },
  add: 'Add',
  setManually: 'Set by you',
  clearedManually: 'Cleared by you',
  formatWording: (wording: string) => `“${wording}”`,
  readAgain: 'Read from the page again',
  chooseDate: 'Choose a date',

  total: 'Total',
  amountInvalid: `Enter an amount, such as ${formatExampleAmount()}, or -${formatExampleAmount()} for a refund.`,
  discardAmountMessage: 'The amount that you typed hasn’t been saved.',
  currency: 'Currency',
  noCurrency: 'None',
  otherCurrency: 'Other…',
  currencyCode: 'Currency code',
  currencyCodeInvalid: 'Enter the currency’s three-letter code, such as CHF.',
};
