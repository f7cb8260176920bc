import type { Locale } from '@/lib/services/locale';

// A browser does not report a region's currency. These regions cover the app's languages.
const CURRENCIES_BY_REGION: Partial<Record<string, string>> = {
  AT: 'EUR',
  AU: 'AUD',
  CA: 'CAD',
  CH: 'CHF',
  DE: 'EUR',
  ES: 'EUR',
  FR: 'EUR',
  GB: 'GBP',
  IE: 'EUR',
  MX: 'MXN',
  US: 'USD',
};

function getRegionCode(): string | null {
  return new Intl.Locale(navigator.language).region ?? null;
}

export const locale: Locale = {
  listLanguageTags: () => [...navigator.languages],
  getRegionCode,
  getDecimalSeparator: () => ((0.5).toLocaleString(navigator.language).includes(',') ? ',' : '.'),
  getCurrencyCode: () => CURRENCIES_BY_REGION[getRegionCode() ?? ''] ?? null,
};
