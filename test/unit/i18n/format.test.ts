import { formatByteCount, formatDay } from '@/lib/i18n/format';

it.each([
  [0, '0 KB'],
  [1, '1 KB'],
  [999_000, '999 KB'],
  [999_001, '1 MB'],
  [4_000_000, '4 MB'],
  [2e9, '2 GB'],
])('formats %d bytes as %s', (byteCount, expectedText) => {
  expect(formatByteCount(byteCount)).toBe(expectedText);
});

it('calls the last minute of the previous year yesterday', () => {
  const time = new Date(2026, 11, 31, 23, 59).getTime();

  expect(formatDay(time, new Date(2027, 0, 1, 0, 1).getTime())).toBe('Yesterday');
});
