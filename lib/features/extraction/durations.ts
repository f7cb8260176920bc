import { addDays, addMonths, type CalendarDate } from '@/lib/foundation/values/calendarDate';

import type { TextRow } from './textRows';
import { compileWords } from './vocabulary';

const NUMBER_WORDS: Record<string, number> = Object.fromEntries(
  Object.entries({
    1: 'one a ein einem eines un una',
    2: 'two zwei dos deux',
    3: 'three drei tres trois',
    4: 'four vier cuatro quatre',
    5: 'five funf cinco cinq',
    6: 'six sechs seis',
    10: 'ten zehn diez dix',
    12: 'twelve zwolf doce douze',
    30: 'thirty treinta trente',
    90: 'ninety',
  }).flatMap(([count, words]) => words.split(' ').map((word) => [word, Number(count)])),
);

// A count can be repeated in digits, as in "twenty-four (24) months".
const COUNT = `(?<![\\w.,])(?:[a-z-]{3,12} \\()?(\\d{1,3}|${Object.keys(NUMBER_WORDS).join('|')})\\)?`;
const UNIT =
  '(?:(years?|yrs?|jahre?[ns]?|anos?|ans?|annees?)|(months?|monate?n?|mes|meses|mois)|days?|tagen?|dias?|jours?)';
const DURATION = `${COUNT}[ -]?${UNIT}(?![a-z])`;
const WARRANTY =
  '(?:warrant(?:y|ed)|guaranteed?|[a-z]*garanti[ae]?(?:zeit|dauer)?|gewahrleistung[a-z]*)';
const VALIDITY = '(?:valid(?:[oa]|ity|ez|ite)?|valable|gultig(?:keit)?(?:sdauer)?|expires?|caduca)';
const LINK_WORDS =
  "period|term|length|of|for|is|in|lasts|after|a|von|fur|betragt|gilt|de|es|por|durante|en|los|est|pendant|d'une|duree|" +
  "limited|full|standard|manufacturer'?s?|limitada|legal|legale|comercial|commerciale|constructeur|" +
  'parts|and|labou?r|pieces|et';
const LINK = `(?:[\\s:'(-]{1,4}(?:${LINK_WORDS})(?![a-z])){0,5}[\\s:'(-]{0,5}`;

const DURATION_PATTERNS = [
  `\\b(?:${WARRANTY}|${VALIDITY})${LINK}${DURATION}`,
  `${DURATION}${LINK}(?:${WARRANTY}|gultig|validez|validite)(?![a-z])`,
  `\\bwarrant(?:s|ed)\\b[^.]{0,120}\\sfor (?:a period of )?${DURATION}`,
].map((source) => new RegExp(source, 'g'));
const KEYWORD_PATTERN = /arant|arrant|gewahrl|val[ia]|gultig|expir|caduc/;
// A warranty offer or a return period is not an expiry.
const EXCLUSION_PATTERN = compileWords([
  'extend|up to|register|optional|money back|refunds?|returns?|exchanges?|bis zu|verlanger\\w+',
  "umtausch|ruckgabe|amplia\\w*|devolucion\\w*|prolongez|jusqu'a|retours?|rembours\\w+",
]);

export interface Duration {
  monthCount: number;
  dayCount: number;
  /** The words on the page, such as "Warranty 24 months". */
  wording: string;
}

export function addDuration(date: CalendarDate, { monthCount, dayCount }: Duration): CalendarDate {
  return addDays(addMonths(date, monthCount), dayCount);
}

function findDurationsInText(text: string, foldedText: string): Duration[] {
  if (!KEYWORD_PATTERN.test(foldedText)) return [];
  return DURATION_PATTERNS.flatMap((pattern) => [...foldedText.matchAll(pattern)]).flatMap(
    ({ 0: source, 1: countText = '', 2: years, 3: months, index }) => {
      const precedingClauses = foldedText.slice(0, index).split(/[.;!]| {2}/);
      const clause = precedingClauses.at(-1) + source;
      if (EXCLUSION_PATTERN.test(clause)) return [];
      const count = NUMBER_WORDS[countText] ?? Number(countText);
      const wording = text.slice(index, index + source.length);
      if (years) return { monthCount: 12 * count, dayCount: 0, wording };
      if (months) return { monthCount: count, dayCount: 0, wording };
      return { monthCount: 0, dayCount: count, wording };
    },
  );
}

/** Finds the warranty or validity periods within one of `rows`, or else those that span two. */
export function findDurations(rows: readonly TextRow[]): Duration[] {
  const durations = rows.flatMap((row) => findDurationsInText(row.text, row.foldedText));
  if (durations.length > 0) return durations;
  return rows.flatMap((row, index) => {
    const nextRow = rows[index + 1];
    return nextRow
      ? findDurationsInText(
          `${row.text} ${nextRow.text}`,
          `${row.foldedText} ${nextRow.foldedText}`,
        )
      : [];
  });
}
