// Hebrew, Arabic, Syriac, Thaana and their presentation forms, without the Arabic digits.
const RTL_RANGES = '\\u0590-\\u065f\\u066d-\\u06ef\\u06fa-\\u08ff\\ufb1d-\\ufdff\\ufe70-\\ufefc';
const RTL_LETTER = `[${RTL_RANGES}]`;
const LTR_LETTER = `(?!${RTL_LETTER})\\p{L}`;
const NUMBER = '\\p{N}(?:[.,:/]?\\p{N})*';

const RTL_LETTER_PATTERN = new RegExp(RTL_LETTER);
const RTL_LINE_PATTERN = new RegExp(`^\\P{L}*${RTL_LETTER}`, 'u');
const RTL_SPAN_PATTERN = new RegExp(
  `${RTL_LETTER}(?:[^\\p{L}\\p{N}]*[${RTL_RANGES}\\p{N}])*`,
  'gu',
);
// The parts that keep their inner order: a left-to-right phrase, a number or one code point.
const TOKEN_PATTERN = new RegExp(
  `${LTR_LETTER}(?:[^${RTL_RANGES}]*(?:${LTR_LETTER}|\\p{N}))?|${NUMBER}|[^]`,
  'gu',
);

function reverseTokens(text: string): string {
  return (text.match(TOKEN_PATTERN) ?? []).reverse().join('');
}

/**
 * Orders the characters of `line` from left to right, as they are printed. A PDF stores that order,
 * and its reader restores the logical one.
 */
export function convertToVisualOrder(line: string): string {
  if (!RTL_LETTER_PATTERN.test(line)) return line;
  return RTL_LINE_PATTERN.test(line)
    ? reverseTokens(line)
    : line.replace(RTL_SPAN_PATTERN, reverseTokens);
}
