import type { DetectedCode } from '@/lib/features/codes/detectedCode';
import type { CalendarDate } from '@/lib/foundation/values/calendarDate';

import { findNextPassDay, type Pass } from './pass';

export interface RankedCode {
  code: DetectedCode;
  /** Empty unless the code is a pass. A boarding pass code has one for each leg. */
  passes: Pass[];
}

/** One card: a code with one of its passes, or a code that has none. */
export interface CodeEntry {
  /** Equals `code.id`, except for the second and later passes of a code. */
  id: string;
  code: DetectedCode;
  pass: Pass | null;
}

export type PassEntry = CodeEntry & { pass: Pass };

/** The passes of one flight or event. */
export type PassGroup = [PassEntry, ...PassEntry[]];

/** Returns a key of `date` and `route` or `title`, equal for the passes of one flight or event. */
export function getGroupKey({ date, heading, route, title }: Pass): string {
  const names = route ? [route.origin, route.destination, heading] : [title];
  return [date, ...names].join('|').replaceAll(' ', '').toLowerCase();
}

/** Orders `first` and `second`, both dates or both `HH:MM` times, ascending with null last. */
export function compareDates(first: string | null, second: string | null): number {
  if (first === second) return 0;
  return second === null || (first !== null && first < second) ? -1 : 1;
}

export function listPassEntries(rankedCodes: readonly RankedCode[]): PassEntry[] {
  return rankedCodes.flatMap(({ code, passes }) =>
    passes.map((pass, index) => ({
      id: index === 0 ? code.id : `${code.id}_${index}`,
      code,
      pass,
    })),
  );
}

/** Keeps the order of `entries`, both of the groups and within each. */
export function groupPassEntries(entries: readonly PassEntry[]): PassGroup[] {
  const groups = new Map<string, PassGroup>();
  for (const entry of entries) {
    const key = getGroupKey(entry.pass);
    const group = groups.get(key);
    if (group) group.push(entry);
    else groups.set(key, [entry]);
  }
  return [...groups.values()];
}

/** Lists passes by date and flight, those before `today` last, and then the other codes. */
export function listCodeEntries(
  rankedCodes: readonly RankedCode[],
  today: CalendarDate,
): CodeEntry[] {
  const isPast = (pass: Pass): boolean => pass.date !== null && !findNextPassDay(pass, today);
  const passGroups = groupPassEntries(listPassEntries(rankedCodes)).sort(
    ([{ pass: first }], [{ pass: second }]) =>
      Number(isPast(first)) - Number(isPast(second)) || compareDates(first.date, second.date),
  );
  const otherEntries = rankedCodes
    .filter(({ passes }) => passes.length === 0)
    .map(({ code }) => ({ id: code.id, code, pass: null }));
  return [...passGroups.flat(), ...otherEntries];
}
