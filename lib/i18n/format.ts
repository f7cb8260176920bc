import { createDateFormat, createNumberFormat } from './locale';

// The dictionaries import this file and values.ts, so neither can import strings.ts.

const MAX_LISTED_NUMBER_COUNT = 10;

const numberFormat = createNumberFormat({ maximumFractionDigits: 1 });
const percentFormat = createNumberFormat({ style: 'percent' });
const dateFormat = createDateFormat({ day: 'numeric', month: 'short', year: 'numeric' });
const timeFormat = createDateFormat({ hour: 'numeric', minute: '2-digit' });

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

export function formatPercent(fraction: number): string {
  return percentFormat.format(fraction);
}

/**
 * Replaces the `#` in the entry of `patterns` that suits `byteCount`. The units are decimal, as on
 * iOS and Android: 1 MB is 1,000,000 bytes.
 */
export function formatInByteUnits(
  byteCount: number,
  patterns: { kilobytes: string; megabytes: string; gigabytes: string },
): string {
  const kilobyteCount = Math.ceil(byteCount / 1e3);
  if (kilobyteCount < 1000) return patterns.kilobytes.replace('#', formatNumber(kilobyteCount));
  if (byteCount < 1e9) return patterns.megabytes.replace('#', formatNumber(byteCount / 1e6));
  return patterns.gigabytes.replace('#', formatNumber(byteCount / 1e9));
}

export function formatDateTime(time: number): string {
  return `${dateFormat.format(time)} ${timeFormat.format(time)}`;
}

/** Joins the first `MAX_LISTED_NUMBER_COUNT` of `numbers`, and counts the rest. */
export function truncateNumberList(numbers: readonly number[]): {
  list: string;
  remainingCount: number;
} {
  const listedNumbers = numbers.slice(0, MAX_LISTED_NUMBER_COUNT);
  return { list: listedNumbers.join(', '), remainingCount: numbers.length - listedNumbers.length };
}

/** Joins the `fields` that are neither missing nor empty with a middle dot. */
export function joinFields(fields: readonly (string | null | undefined)[]): string {
  return fields.filter(Boolean).join(' · ');
}
