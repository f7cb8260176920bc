import { findDates } from '@/lib/features/extraction/dateFormats';
import { extractValues } from '@/lib/features/extraction/extractValues';
import type { WalletPass } from '@/lib/features/pages/walletPass';
import { foldText } from '@/lib/features/search/foldText';
import { getLocalDate, type CalendarDate } from '@/lib/foundation/values/calendarDate';
import { formatZonedTime } from '@/lib/i18n/wallet';

import type { LocalDateTime } from './passDates';
import type { PassText, ShownField } from './passFields';
import type { PassJson } from './passJson';

export type CardValues = Pick<WalletPass, 'heading' | 'title'> & Partial<WalletPass>;

/** A card's values, and the fields that they were taken from. */
export type Card = [values: CardValues, usedFields: (ShownField | undefined)[]];

export interface CardSource {
  json: PassJson;
  text: PassText;
  /** The front's fields that have a value. */
  fields: ShownField[];
  /** When the issuer wants the pass on the lock screen, which can be hours before it is used. */
  relevantTime: LocalDateTime | null;
  parseTime: (timestamp: string | undefined) => LocalDateTime | null;
  /** The time of the import. It settles the year of a date that has none. */
  currentTime: number;
}

/**
 * Returns the card's time. The card calls it `defaultLabel` and gives no zone, unless one of its
 * other fields starts with that time.
 */
export function describeTime(
  source: Pick<LocalDateTime, 'time' | 'zoneName'> | null | undefined,
  label: string,
  defaultLabel: string,
): Pick<WalletPass, 'time' | 'otherFields'> {
  if (!source?.time) return { time: null, otherFields: [] };
  const { time, zoneName } = source;
  const value = formatZonedTime(time, zoneName);
  return { time, otherFields: label === defaultLabel && !zoneName ? [] : [{ label, value }] };
}

function hasYear(text: string): boolean {
  return findDates(foldText(text)).some(({ readings }) =>
    readings.every(({ year }) => year !== null),
  );
}

/** Reads the day that `fields` hold as free text, such as `14.01.2027`. Null if it is ambiguous or has no year. */
export function readTextDate(
  fields: readonly ShownField[],
  currentTime: number,
): CalendarDate | null {
  const datedFields = fields.filter(({ value }) => hasYear(value));
  // The heading and the label make each date an event's, which can be in the future.
  const ocrText = ['Ticket', ...datedFields.map(({ value }) => `Event date: ${value}`)].join('\n');
  const options = { regionCode: null, referenceDate: getLocalDate(currentTime) };
  return extractValues([{ ocrText, lines: [], ocrLanguage: null }], options).date;
}
