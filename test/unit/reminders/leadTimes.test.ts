import { chooseLeadDayCount } from '@/lib/features/reminders/leadTimes';
import { getLocalTime } from '@/lib/foundation/values/calendarDate';

it.each([
  ['2027-01-01', 12, 30],
  ['2027-05-31', 8, 30],
  ['2027-05-31', 9, 7],
  ['2027-06-28', 12, 1],
  ['2027-06-30', 8, 0],
  ['2027-06-30', 9, null],
  ['2027-07-01', 8, null],
])('on %s at %i:00, chooses %s days before 30 June', (date, hour, expectedDayCount) => {
  expect(chooseLeadDayCount('2027-06-30', getLocalTime(date, hour))).toBe(expectedDayCount);
});
