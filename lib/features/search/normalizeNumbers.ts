// A full-width comma between ASCII digits separates the items of a list, so it is not included.
const FULL_WIDTH_NUMBER_PATTERN = /[０-９]+(?:[，．－／\u3000][０-９]+)*/g;
// Other currencies are excluded: "₹.50" is fifty rupees.
const OMITTED_ZERO_PATTERN = /[$£€](?<!\d.)(?=\.\d\d(?![.,]?\d))/g;
const EURO_SEPARATOR_PATTERN = /€(?<=\d€)(?=\d\d(?![.,]?\d|€))/g;

/**
 * Rewrites "１２．５０" in `text` as "12.50", "$.50" as "0.50" and "12€50" as "12,50", the forms that
 * the amount and long number patterns match. Character offsets are preserved.
 */
export function normalizeNumbers(text: string): string {
  return text
    .replace(FULL_WIDTH_NUMBER_PATTERN, (digits) => digits.normalize('NFKC'))
    .replace(OMITTED_ZERO_PATTERN, '0')
    .replace(EURO_SEPARATOR_PATTERN, ',');
}
