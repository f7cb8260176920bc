const MAX_DAY_OF_YEAR = 366;
// Four consecutive years include a leap year, which day 366 needs.
const YEAR_OFFSETS = [0, 1, -1, -2];
// Pages can be added to a document after `referenceTime`.
const MAX_ISSUE_YEAR_OFFSET = 2;

function parseDayOfYear(field: string): number | null {
  const dayOfYear = Number(field);
  return Number.isInteger(dayOfYear) && dayOfYear >= 1 && dayOfYear <= MAX_DAY_OF_YEAR
    ? dayOfYear
    : null;
}

/** `field` is the last digit of the year and the day of the year. Returns midnight UTC. */
export function parseIssueDate(field: string, referenceTime: number): number | null {
  const dayOfYear = /^\d{4}$/.test(field) ? parseDayOfYear(field.slice(1)) : null;
  if (dayOfYear === null) return null;
  const maxYear = new Date(referenceTime).getUTCFullYear() + MAX_ISSUE_YEAR_OFFSET;
  const year = maxYear - ((maxYear - Number(field[0])) % 10);
  return Date.UTC(year, 0, dayOfYear);
}

/**
 * `field` is a day of the year, whose month and day depend on leap years. Returns midnight UTC of
 * its occurrence nearest to `referenceTime`, on either side: a pass can be issued after its flight.
 */
export function parseFlightDate(field: string, referenceTime: number): number | null {
  const dayOfYear = parseDayOfYear(field);
  if (dayOfYear === null) return null;
  const referenceYear = new Date(referenceTime).getUTCFullYear();
  const dates = YEAR_OFFSETS.flatMap((offset) => {
    const date = Date.UTC(referenceYear + offset, 0, dayOfYear);
    return date < Date.UTC(referenceYear + offset + 1, 0, 1) ? [date] : [];
  });
  const getDistance = (date: number): number => Math.abs(date - referenceTime);
  return dates.sort((first, second) => getDistance(first) - getDistance(second))[0] ?? null;
}
