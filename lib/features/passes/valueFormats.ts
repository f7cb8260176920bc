import type { ValueFormat } from './pageLabels';
import { findLabels } from './passLabels';

// A value is a complete word, and not part of a time, a date, an amount or a duration.
const VALUE_START = String.raw`(?<![\p{L}\d]|\d[:.,/-])`;
const VALUE_END = String.raw`(?![\p{L}\d]|[:.,/-]\d| ?(?:min|MIN|Min))`;

function createValuePattern(source: string): RegExp {
  return new RegExp(`${VALUE_START}(?:${source})${VALUE_END}`, 'gu');
}

/** Converts a `text` such as `9:25 PM`, `21h25` or `2125` to `21:25`. */
function parseTime(text: string): string | null {
  const [, hourText, minute = '00'] = /^(\d\d?)\D?(\d\d)?(?!\d)/.exec(text) ?? [];
  const period = /[ap]/i.exec(text)?.[0].toLowerCase();
  const printedHour = Number(hourText);
  const hour = period ? (printedHour % 12) + (period === 'p' ? 12 : 0) : printedHour;
  const isValid = printedHour <= (period ? 12 : 23) && Number(minute) < 60;
  return isValid ? `${String(hour).padStart(2, '0')}:${minute}` : null;
}

export const TIME_FORMAT: ValueFormat = {
  pattern: createValuePattern(
    String.raw`(?:\d\d?[:.hH]\d\d|\d{4}|\d{3}(?= ?[AP]))(?: ?[AaPp]\.?[Mm]\.?|[AaPph])?|\d\d? ?(?:[AaPp][Mm]|Uhr|h)`,
  ),
  // Four digits from 1900 to 2099 are more often a year.
  parse: (text) => (/^(19|20)\d\d$/.test(text) ? null : parseTime(text)),
};

/** A gate or a seat: `B12`, `B 12`, `12A` or `7`. */
export const POSITION_FORMAT: ValueFormat = {
  pattern: createValuePattern(String.raw`(?:[A-Z][ -]|[A-Z]{1,2})?\d{1,3}[A-Za-z]?`),
  parse: (text) => text.replace(/[ -]/, ''),
};

/** Rejects a number before a word that is not a label, as in `2 bags` or `12 Jan`. */
export const GATE_FORMAT: ValueFormat = {
  pattern: POSITION_FORMAT.pattern,
  parse(text, followingText) {
    const isBeforeWord = /^\d+$/.test(text) && /^\.? \p{L}{2}/u.test(followingText);
    const isBeforeLabel = findLabels(followingText)[0]?.start === 1;
    return isBeforeWord && !isBeforeLabel ? null : POSITION_FORMAT.parse(text, followingText);
  },
};

export const ROW_FORMAT: ValueFormat = {
  pattern: createValuePattern(String.raw`[A-Z]{1,2}|\d{1,3}`),
  parse: (text) => text,
};
