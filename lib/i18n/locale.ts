export const LANGUAGES = ['en', 'de', 'es', 'fr'] as const;

export type Language = (typeof LANGUAGES)[number];

interface AppLocale {
  language: Language;
  /** The locale argument of `Intl` formatters. Undefined selects the runtime's default locale. */
  formatLocale: string | undefined;
}

let appLocale: AppLocale | null = null;

function parseLanguage(languageTag: string): Language | undefined {
  const [languageCode] = languageTag.split('-');
  return LANGUAGES.find((language) => language === languageCode);
}

function getDefaultLocale(): string {
  return new Intl.DateTimeFormat().resolvedOptions().locale;
}

/**
 * Selects the first of `languageTags` that has a dictionary, or else English. The formatters keep
 * `defaultLocale`, which has the user's region, if it is in the selected language.
 */
export function resolveAppLocale(
  languageTags: readonly string[],
  defaultLocale: string,
): AppLocale {
  const languageTag = languageTags.find(parseLanguage) ?? languageTags[0] ?? defaultLocale;
  const language = parseLanguage(languageTag) ?? 'en';
  const formatLocale = parseLanguage(defaultLocale) === language ? undefined : languageTag;
  return { language, formatLocale };
}

/** Resolves the locale from `languageTags`. Throws if a string or a formatter has already loaded. */
export function initializeAppLocale(languageTags: readonly string[]): void {
  if (appLocale) throw new Error(`The language is already resolved to "${appLocale.language}"`);
  appLocale = resolveAppLocale(languageTags, getDefaultLocale());
}

/** Without a call of `initializeAppLocale`, as in Node and the preview, follows the default locale. */
export function getAppLocale(): AppLocale {
  appLocale ??= resolveAppLocale([], getDefaultLocale());
  return appLocale;
}

// Creating a formatter is slow on Hermes, so callers keep those that they use often.

export function createDateFormat(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat(getAppLocale().formatLocale, options);
}

export function createNumberFormat(options?: Intl.NumberFormatOptions): Intl.NumberFormat {
  return new Intl.NumberFormat(getAppLocale().formatLocale, options);
}
