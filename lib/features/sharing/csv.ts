import { THOUSANDTHS_PER_UNIT } from '@/lib/foundation/values/money';

// Without it, Excel reads the file in the system's legacy encoding.
const BYTE_ORDER_MARK = '\ufeff';

// A formula, in ASCII or full-width signs, an error value, or the text marker itself.
const FORMULA_START_PATTERN = /^[\s=+\-@＝＋－＠−']|^#[A-Z]/;
const BOOLEAN_PATTERN = /^(?:true|false|wahr|falsch|vrai|faux|verdadero|falso)$/i;

// The words that a spreadsheet accepts in a number, an amount, a date or a time.
const VALUE_WORDS = [
  'a am p pm e t z de r kr rm chf eur gbp usd mrz',
  'january february march april may june july august september october november december',
  'januar februar märz mai juni juli oktober dezember',
  'enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre',
  'janvier février mars avril juin juillet août septembre octobre novembre décembre',
].flatMap((row) => row.split(' '));
const MIN_ABBREVIATION_LENGTH = 3;

function isValueWord(word: string): boolean {
  return word.length < MIN_ABBREVIATION_LENGTH
    ? VALUE_WORDS.includes(word)
    : VALUE_WORDS.some((valueWord) => valueWord.startsWith(word));
}

/** True if a spreadsheet would turn `text` into a formula, a number, a date or a boolean. */
export function isConvertedBySpreadsheet(text: string): boolean {
  if (FORMULA_START_PATTERN.test(text) || BOOLEAN_PATTERN.test(text)) return true;
  return /\d/.test(text) && (text.toLowerCase().match(/\p{L}+/gu) ?? []).every(isValueWord);
}

/** Quotes `text`. Quoting does not prevent conversion, so a convertible one gets an apostrophe. */
export function formatTextCell(text: string): string {
  const literalText = isConvertedBySpreadsheet(text) ? `'${text}` : text;
  return `"${literalText.replaceAll('"', '""')}"`;
}

/** Formats `thousandths` with two decimals, or three if the third is not 0, and no grouping. */
export function formatAmountCell(thousandths: number, decimalSeparator: string): string {
  const magnitude = Math.abs(thousandths);
  const units = Math.trunc(magnitude / THOUSANDTHS_PER_UNIT);
  const decimals = String(magnitude % THOUSANDTHS_PER_UNIT).padStart(3, '0');
  return `${thousandths < 0 ? '-' : ''}${units}${decimalSeparator}${decimals.replace(/0$/, '')}`;
}

/**
 * Joins `rows` of formatted cells. If `decimalSeparator` is a comma, spreadsheets expect
 * semicolons.
 */
export function formatCsv(rows: readonly (readonly string[])[], decimalSeparator: string): string {
  const delimiter = decimalSeparator === ',' ? ';' : ',';
  return BYTE_ORDER_MARK + rows.map((cells) => `${cells.join(delimiter)}\r\n`).join('');
}
