import { LANGUAGES } from '@/lib/i18n/locale';
import { createPluralFormatter } from '@/lib/i18n/plurals';

const COUNTS = [...Array(1002).keys(), 999_999, 1e6, 1e6 + 1, 2e6];
const CATEGORY_FORMS = { one: 'one', many: 'many', other: 'other' };

it.each(LANGUAGES)('selects the same category as Intl.PluralRules in "%s"', (language) => {
  const formatPlural = createPluralFormatter(language);
  const pluralRules = new Intl.PluralRules(language);

  const categories = COUNTS.map((count) => formatPlural(count, CATEGORY_FORMS));

  expect(categories).toEqual(COUNTS.map((count) => pluralRules.select(count)));
});

it('replaces # with the formatted count', () => {
  const formatPlural = createPluralFormatter('en');

  expect(formatPlural(1200, { one: '# page', other: '# pages' })).toBe('1,200 pages');
});

it('falls back to the "other" form if "many" is missing', () => {
  const formatPlural = createPluralFormatter('fr');

  expect(formatPlural(1e6, { one: 'page', other: 'pages' })).toBe('pages');
});
