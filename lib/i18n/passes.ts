import { getGroupKey, type CodeEntry, type PassGroup } from '@/lib/features/passes/codeEntries';
import type { Pass, PassField } from '@/lib/features/passes/pass';
import { countDays, type CalendarDate } from '@/lib/foundation/values/calendarDate';

import { createDateFormat } from './locale';
import { commonStrings, passStrings } from './strings';

// A `CalendarDate` parses as midnight UTC.
const DAY_OPTIONS = { weekday: 'short', day: 'numeric', month: 'short', timeZone: 'UTC' } as const;
const dayFormat = createDateFormat(DAY_OPTIONS);
const dateFormat = createDateFormat({ ...DAY_OPTIONS, year: 'numeric' });

/** Returns `date` with its weekday, and with its year unless that is the year of `today`. */
export function formatPassDate(date: CalendarDate, today: CalendarDate): string {
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return (isCurrentYear ? dayFormat : dateFormat).format(new Date(date));
}

/** Returns `date`, or the range from it to `endDate`. The result is null if `date` is. */
export function formatPassDays({ date, endDate }: Pass, today: CalendarDate): string | null {
  if (date === null) return null;
  const firstDay = formatPassDate(date, today);
  return endDate ? `${firstDay} – ${formatPassDate(endDate, today)}` : firstDay;
}

export function formatUpcomingDate(date: CalendarDate, today: CalendarDate): string {
  const dayCount = countDays(today, date);
  if (dayCount === 0) return commonStrings.today;
  return dayCount === 1 ? commonStrings.tomorrow : formatPassDate(date, today);
}

export function formatPassTitle({ route, title }: Pass): string {
  return route ? passStrings.formatRoute(route.origin, route.destination) : title;
}

/** Lists the fields of `pass` that have a value, in display order. */
export function listPassFields(pass: Omit<Pass, 'isFromWallet'>): PassField[] {
  const { labels } = passStrings;
  const timeField = pass.otherFields.find(({ value }) => pass.time && value.startsWith(pass.time));
  const timeLabel = pass.style === 'boardingPass' ? labels.boarding : labels.start;
  return [
    { label: labels.passenger, value: pass.passenger },
    timeField ?? { label: timeLabel, value: pass.time },
    { label: labels.gate, value: pass.gate },
    { label: labels.seat, value: pass.seat },
    ...pass.otherFields.filter((field) => field !== timeField),
  ].filter((field): field is PassField => field.value !== null);
}

/** Lists the fields of `pass` without its passenger, and adds the count of `otherEntries` to its seat. */
export function listGroupFields([{ pass }, ...otherEntries]: PassGroup): PassField[] {
  const otherCount = otherEntries.length;
  const seat =
    pass.seat !== null && otherCount > 0
      ? passStrings.formatSeats(pass.seat, otherCount)
      : pass.seat;
  return listPassFields({ ...pass, passenger: null, seat });
}

/** Numbers `entries[index]` among the passengers of its flight if there are several, else among `entries`. */
export function formatPassPosition(entries: readonly CodeEntry[], index: number): string {
  const groupKeys = entries.map(({ pass }) => (pass?.route ? getGroupKey(pass) : null));
  const groupKey = groupKeys[index] ?? null;
  const passengerCount = groupKeys.filter((key) => key === groupKey).length;
  return groupKey !== null && passengerCount > 1
    ? passStrings.formatPassengerPosition(index - groupKeys.indexOf(groupKey) + 1, passengerCount)
    : passStrings.formatPassPosition(index + 1, entries.length);
}
