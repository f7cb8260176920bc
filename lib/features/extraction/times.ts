import type { TextRange } from '@/lib/features/search/tokens';

import { getMatchRange } from './textRows';

const MERIDIEM = ' ?([ap])\\.?m\\b\\.?';
// A period separates minutes only before a unit, since `19.30` is also an amount.
const MINUTES = '(?:[:h]|\\.(?=\\d\\d ?(?:uhr|h|[ap]m)\\b))([0-5]\\d)(?::\\d\\d)?(?!\\d)';
const TIME_PATTERN = new RegExp(
  `(?<![\\d:]\\d|\\d[:.]?)([01]?\\d|2[0-3])(?:${MINUTES}|(?= ?(?:[ap]\\.?m|uhr)\\b))(?:${MERIDIEM})?`,
  'g',
);

export interface TimeMatch extends TextRange {
  /** `HH:MM`, on the 24-hour clock. */
  time: string;
}

/** Finds times of day such as `09:25`, `9:25 pm`, `7 pm`, `19h30` and `19.30 uhr`. */
export function findTimes(foldedText: string): TimeMatch[] {
  return [...foldedText.matchAll(TIME_PATTERN)].map((match) => {
    const [, hourText, minutes = '00', meridiem] = match;
    const hour = meridiem ? (Number(hourText) % 12) + (meridiem === 'p' ? 12 : 0) : hourText;
    return { ...getMatchRange(match), time: `${String(hour).padStart(2, '0')}:${minutes}` };
  });
}
