import { findDates } from '@/lib/features/extraction/dateFormats';
import { extractValues } from '@/lib/features/extraction/extractValues';
import type { WalletPass } from '@/lib/features/pages/walletPass';
import { foldText } from '@/lib/features/search/foldText';
import { getLocalDate, type CalendarDate } from '@/lib/foundation/values/calendarDate';
import { formatZonedTime } from '@/lib/i18n/wallet';

import type { LocalDateTime } from './passDates';
import type { PassText, FormattedField } from './passFields';
import type { PassJson } from './passJson';

export type CardValues = Pick<WalletPass, 'heading' | 'title'> & Partial<WalletPass>;

export interface Card {
  values: CardValues;
  /** The fields that `values` were read from, which `otherFields` must not repeat. */
  usedFields: (FormattedField | undefined)[];
}

export interface CardSource {
  json: PassJson;
  text: PassText;
  /** The front's fields that have a value. */
  fields: FormattedField[];
  /**
   * The time at which Wallet shows the pass on the lock screen. It can be hours before the time of
   * use.
   */
  relevantTime: LocalDateTime | null;
  parseTime: (timestamp: string | undefined) => LocalDateTime | null;
  /** The time of the import, from which a missing year is inferred. */
  currentTime: number;
}

/**
 * Returns the card's time from `source`. The card labels it `defaultLabel` and shows no zone, so a
 * different `label` or a `zoneName` adds an entry to `otherFields`.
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

/**
 * Extracts the date in the free text of `fields`, such as `14.01.2027`. Returns null if it is
 * ambiguous or has no year.
 */
export function readTextDate(
  fields: readonly FormattedField[],
  currentTime: number,
): CalendarDate | null {
  const datedFields = fields.filter(({ value }) => hasYear(value));
  // With this heading and label, the extractor treats each date as an event date, which can be in
  // the future.
  const ocrText = ['Ticket', ...datedFields.map(({ value }) => `Event date: ${value}`)].join('\n');
  const options = { regionCode: null, referenceDate: getLocalDate(currentTime) };
  return extractValues([{ ocrText, lines: [], ocrLanguage: null }], options).date;
}
