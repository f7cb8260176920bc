import { z } from 'zod';

import {
  CURRENCY_MARK,
  hasThreeDecimals,
  resolveCurrency,
} from '@/lib/features/extraction/currencies';
import { foldText } from '@/lib/features/search/foldText';
import { THOUSANDTHS_PER_UNIT, type Money } from '@/lib/foundation/values/money';
import { parseAmount } from '@/lib/foundation/values/parseAmount';
import { formatNumber } from '@/lib/i18n/format';
import { documentDetailsStrings as strings } from '@/lib/i18n/strings';

const MAX_TEXT_LENGTH = 40;
const MARK_PATTERN = new RegExp(`(?<![a-z])${CURRENCY_MARK}(?![a-z])`);
// The notations for a refund on receipts: (12.50) and 12.50-
const REFUND_PATTERN = /^\((.+)\)$|^(.+)-$/;

export interface AmountFormValues {
  text: string;
  /** Null if the amount has no currency. */
  currency: string | null;
}

/**
 * Returns the currency that `text` names by a symbol or a code, or else `selectedCurrency`. A symbol
 * that several currencies share is resolved by `selectedCurrency`, then by `regionCode`.
 */
export function getTypedCurrency(
  text: string,
  selectedCurrency: string | null,
  regionCode: string | null,
): string | null {
  const mark = MARK_PATTERN.exec(foldText(text))?.[0];
  if (!mark) return selectedCurrency;
  const selectedMarks = selectedCurrency ? [selectedCurrency.toLowerCase()] : [];
  const origin = { language: null, regionCode: null, hasValueAddedTax: false };
  return resolveCurrency(mark, selectedMarks, origin, regionCode) ?? selectedCurrency;
}

/** Returns the thousandths of `text` as an amount of `currency`, or null if it is not one amount. */
function parseTypedAmount(text: string, currency: string | null): number | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  const numberText = foldText(text)
    // A space, so that a mark between digits does not join them.
    .replace(MARK_PATTERN, ' ')
    .trim()
    // A dash instead of the decimals, as in "49,-", is not a sign.
    .replace(/[.,]-+$/, '')
    .replace(REFUND_PATTERN, '-$1$2');
  // "1.250" has decimals only in a currency with three of them, and thousands otherwise.
  const hasPointAsDecimal =
    numberText.includes('.') === hasThreeDecimals(currency?.toLowerCase() ?? null);
  return parseAmount(numberText, hasPointAsDecimal ? '.' : ',');
}

export const amountFormSchema = z
  .object({
    text: z.string(),
    currency: z
      .string()
      .trim()
      .toUpperCase()
      .regex(/^[A-Z]{3}$/, strings.currencyCodeInvalid)
      .nullable(),
  })
  .transform(({ text, currency }, context): Money => {
    const thousandths = parseTypedAmount(text, currency);
    if (thousandths !== null) return { thousandths, currency };
    context.issues.push({
      code: 'custom',
      path: ['text'],
      input: text,
      message: strings.amountInvalid,
    });
    return z.NEVER;
  });

/**
 * Formats `amount` without grouping and with the locale's decimal separator. If `amount` is null,
 * the text is empty and the currency is `phoneCurrency`.
 */
export function getInitialValues(
  amount: Money | null,
  phoneCurrency: string | null,
): AmountFormValues {
  if (amount === null) return { text: '', currency: phoneCurrency };
  const text = (amount.thousandths / THOUSANDTHS_PER_UNIT).toFixed(3).replace(/(\.00)?0$/, '');
  const decimalSeparator = formatNumber(0.5).includes(',') ? ',' : '.';
  return { text: text.replace('.', decimalSeparator), currency: amount.currency };
}
