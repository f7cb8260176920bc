import { listQueryWords } from '@/lib/features/search/parseQuery';
import { listDatePatterns } from '@/lib/features/search/queryDates';

const DATES = Array.from(
  { length: 12 },
  (_, monthIndex) => new Date(Date.UTC(2027, monthIndex, 21)),
);

describe.each(['en-US', 'de-DE', 'de-AT', 'es-ES', 'es-419', 'fr-FR', 'fr-CA'])('%s', (locale) => {
  it.each(['short', 'long'] as const)('parses a displayed date with a %s month', (month) => {
    const options = { day: 'numeric', month, year: 'numeric', timeZone: 'UTC' } as const;
    const queries = DATES.map((date) => date.toLocaleDateString(locale, options));

    const patterns = queries.map((query) => listDatePatterns(listQueryWords(query))[0]);

    expect(patterns).toEqual(DATES.map((date) => [date.toISOString().slice(0, 10)]));
  });
});
