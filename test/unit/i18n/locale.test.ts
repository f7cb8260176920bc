import { resolveAppLocale } from '@/lib/i18n/locale';

it.each([
  [['de-AT'], 'de'],
  [['es-419'], 'es'],
  [['fr-CA'], 'fr'],
  [['en-DE', 'de-DE'], 'en'],
  [['it-IT', 'de-IT', 'en-US'], 'de'],
  [['it-IT', 'zh-Hans-CN'], 'en'],
  [['fry-NL'], 'en'],
])('resolves the language of %j to "%s"', (languageTags, expectedLanguage) => {
  expect(resolveAppLocale(languageTags, 'en-US').language).toBe(expectedLanguage);
});

it('follows defaultLocale if languageTags is empty', () => {
  expect(resolveAppLocale([], 'fr-FR').language).toBe('fr');
});

it('keeps the default locale for formatters if it has the selected language', () => {
  expect(resolveAppLocale(['de-DE'], 'de-CH').formatLocale).toBeUndefined();
});

it.each(['und', 'it-IT'])('formats with the selected tag if defaultLocale is "%s"', (locale) => {
  expect(resolveAppLocale(['it-IT', 'de-IT'], locale).formatLocale).toBe('de-IT');
});

describe('initializeAppLocale', () => {
  beforeEach(() => jest.resetModules());

  it('selects the dictionary and the number format', () => {
    jest.requireActual('@/lib/i18n/locale').initializeAppLocale(['de-DE']);

    const { commonStrings } = jest.requireActual('@/lib/i18n/strings');

    expect(commonStrings.formatPageCount(1200)).toBe('1.200 Seiten');
  });

  it('throws after the strings have loaded', () => {
    jest.requireActual('@/lib/i18n/strings');
    const { initializeAppLocale } = jest.requireActual('@/lib/i18n/locale');

    expect(() => initializeAppLocale(['de-DE'])).toThrow('already resolved');
  });
});
