import {
  createCalendarDate,
  getLocalDate,
  type CalendarDate,
} from '@/lib/foundation/values/calendarDate';
import { formatUtcOffset } from '@/lib/i18n/wallet';

/** The local date and time at the location where a pass is used. */
export interface LocalDateTime {
  date: CalendarDate;
  /** `HH:MM`, or null for a date alone. */
  time: string | null;
  /**
   * Set if the location's zone is unknown. `time` is then in the device's zone at the time of the
   * import.
   */
  zoneName?: string;
}

const TIMESTAMP_PATTERN =
  /^(\d{4})-(\d\d)-(\d\d)(?:[T ]([01]\d|2[0-3]):([0-5]\d)(?::\d\d(?:[.,]\d+)?)?)?\s?(Z|[+-]\d\d(?::?\d\d)?)?$/i;
const UTC_OFFSET_PATTERN = /^(Z|[+-]00(:?00)?)$/i;
// `9:25`, `09h25`, `5:10 PM` or `8 pm`, alone or beside a date. `9.25` only alone: dates have dots too.
const TIME_PATTERN =
  /(?:^|[^\d:./-])(\d{1,2})(?:(?:[:h]|(?<=^\d{1,2})\.(?=\d\d(?![\d.])))([0-5]\d)(?::\d\d)?(?!\d)|(?=\s?[ap]\.?m\b))\s?(?:([ap])\.?\s?m\b)?/i;

function formatTime(hour: number, minute: number): string {
  return [hour, minute].map((value) => String(value).padStart(2, '0')).join(':');
}

/** Returns null if the device does not support `timeZone`. */
function createZoneFormat(timeZone: string): Intl.DateTimeFormat | null {
  const options = { month: 'numeric', day: 'numeric', hour: 'numeric', minute: 'numeric' } as const;
  try {
    return new Intl.DateTimeFormat('en-US', { ...options, year: 'numeric', timeZone });
  } catch {
    return null;
  }
}

/** Returns the first time of day in `text` as `HH:MM`, or null. */
export function findTime(text: string): string | null {
  const [, hourDigits, minuteDigits = '0', period] = TIME_PATTERN.exec(text) ?? [];
  const hour = Number(hourDigits);
  if (hourDigits === undefined || hour > 23) return null;
  const periodOffset = period?.toLowerCase() === 'p' ? 12 : 0;
  return formatTime(period && hour <= 12 ? (hour % 12) + periodOffset : hour, Number(minuteDigits));
}

function convertToPhoneZone(time: number): LocalDateTime {
  const date = new Date(time);
  return {
    date: getLocalDate(time),
    time: formatTime(date.getHours(), date.getMinutes()),
    zoneName: formatUtcOffset(-date.getTimezoneOffset()),
  };
}

function convertToZone(time: number, timeZone: string | undefined): LocalDateTime | null {
  const text = timeZone && createZoneFormat(timeZone)?.format(time);
  if (!text) return convertToPhoneZone(time);
  const [month = 0, day = 0, year = 0] = (text.match(/\d+/g) ?? []).map(Number);
  const date = createCalendarDate(year, month, day);
  return date === null ? null : { date, time: findTime(text) };
}

/**
 * Parses `text` as a W3C timestamp. One with a nonzero offset is not converted, because issuers use
 * the location's offset. One in UTC is converted to `timeZone`, or else to the device's zone,
 * unless `ignoresTimeZone` is true.
 */
export function parseTimestamp(
  text: string | undefined,
  { timeZone, ignoresTimeZone }: { timeZone?: string; ignoresTimeZone?: boolean } = {},
): LocalDateTime | null {
  const [, year, month, day, hour, minute, offset = ''] =
    TIMESTAMP_PATTERN.exec(text?.trim() ?? '') ?? [];
  const date = createCalendarDate(Number(year), Number(month), Number(day));
  if (date === null) return null;
  if (hour === undefined) return { date, time: null };
  const time = `${hour}:${minute}`;
  if (ignoresTimeZone || !UTC_OFFSET_PATTERN.test(offset)) return { date, time };
  return convertToZone(Date.parse(`${date}T${time}Z`), timeZone);
}
