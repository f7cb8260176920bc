import { THOUSANDTHS_PER_UNIT } from './money';

export type DecimalSeparator = '.' | ',';

// With three decimals this is 15 digits, which a double represents exactly.
const MAX_INTEGER_DIGIT_COUNT = 12;
const SIGN_PATTERN = /^[-−–]\s*/;
// Digits that are ungrouped, or grouped in thousands or lakhs by one kind of separator.
const INTEGER_PATTERN = /^(?:\d*|[1-9]\d{0,2}([.,'’\s])(?:\d{2,3}\1)*\d{3})$/;

function parseWithSeparator(text: string, decimalSeparator: DecimalSeparator): number | null {
  const [integer = '', fraction = '', ...otherParts] = text.split(decimalSeparator);
  const digits = integer.replace(/\D/g, '');
  const isValid =
    otherParts.length === 0 &&
    digits + fraction !== '' &&
    digits.length <= MAX_INTEGER_DIGIT_COUNT &&
    INTEGER_PATTERN.test(integer) &&
    /^\d{0,3}$/.test(fraction);
  return isValid ? Number(digits) * THOUSANDTHS_PER_UNIT + Number(fraction.padEnd(3, '0')) : null;
}

/**
 * Returns the value of `text` in thousandths, or null if it is not a number in either decimal
 * style. `decimalSeparator` only disambiguates a number that is valid in both styles, such as
 * `1.250`.
 */
export function parseAmount(text: string, decimalSeparator: DecimalSeparator): number | null {
  const unsignedText = text.trim().replace(SIGN_PATTERN, '');
  const thousandths =
    parseWithSeparator(unsignedText, decimalSeparator) ??
    parseWithSeparator(unsignedText, decimalSeparator === '.' ? ',' : '.');
  if (thousandths === null || thousandths === 0) return thousandths;
  return SIGN_PATTERN.test(text.trim()) ? -thousandths : thousandths;
}
