import { formatRecentDate } from '@/lib/i18n/days';
import { DICTIONARIES } from '@/lib/i18n/dictionaries';
import { truncateNumberList } from '@/lib/i18n/format';

it.each([
  [0, '0 KB'],
  [1, '1 KB'],
  [999_000, '999 KB'],
  [999_001, '1 MB'],
  [4_000_000, '4 MB'],
  [2e9, '2 GB'],
])('formats %d bytes as %s', (byteCount, expectedText) => {
  expect(DICTIONARIES.en.commonStrings.formatByteCount(byteCount)).toBe(expectedText);
});

it('formats a byte count with French units', () => {
  expect(DICTIONARIES.fr.commonStrings.formatByteCount(4_000_000)).toBe('4\u00a0Mo');
});

it.each([
  ['2027-01-01', 'Today'],
  ['2026-12-31', 'Yesterday'],
  ['2026-12-30', 'Dec 30, 2026'],
  ['2027-01-02', 'Jan 2'],
])('formats %s as "%s" on 2027-01-01', (date, expectedText) => {
  expect(formatRecentDate(date, '2027-01-01')).toBe(expectedText);
});

it('lists ten numbers and counts the rest', () => {
  const numbers = Array.from({ length: 12 }, (_, index) => index + 1);

  expect(truncateNumberList(numbers)).toEqual({
    list: '1, 2, 3, 4, 5, 6, 7, 8, 9, 10',
    remainingCount: 2,
  });
});
