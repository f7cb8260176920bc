import { getMostFrequentValue } from './candidates';
import type { Origin } from './origin';

// ISO 4217 codes that are not also common words.
const CODES = (
  'aed ars aud bgn bhd brl cad chf clp cny cop czk dkk egp eur gbp hkd huf idr ils inr isk jod ' +
  'jpy krw kwd mxn myr nok nzd omr php pln qar ron sar sek sgd thb tnd twd uah usd vnd zar'
).split(' ');

const CODES_BY_SYMBOL: Record<string, string> = {
  '€': 'EUR',
  euro: 'EUR',
  euros: 'EUR',
  '£': 'GBP',
  us$: 'USD',
  a$: 'AUD',
  au$: 'AUD',
  c$: 'CAD',
  ca$: 'CAD',
  hk$: 'HKD',
  mx$: 'MXN',
  nz$: 'NZD',
  r$: 'BRL',
  s$: 'SGD',
  rm: 'MYR',
  rp: 'IDR',
  sfr: 'CHF',
  zl: 'PLN',
  kc: 'CZK',
  '₹': 'INR',
  '₩': 'KRW',
  '₺': 'TRY',
  '₪': 'ILS',
  '₱': 'PHP',
  '฿': 'THB',
};

/** The symbols that several currencies share, and each one's currency by region. */
const SHARED_SYMBOLS: Record<string, Record<string, string>> = {
  $: {
    AR: 'ARS',
    AU: 'AUD',
    CA: 'CAD',
    CL: 'CLP',
    CO: 'COP',
    HK: 'HKD',
    MX: 'MXN',
    NZ: 'NZD',
    SG: 'SGD',
    TW: 'TWD',
    US: 'USD',
  },
  '¥': { CN: 'CNY', JP: 'JPY' },
  kr: { DK: 'DKK', IS: 'ISK', NO: 'NOK', SE: 'SEK' },
};

/**
 * The currency of a shared symbol by language, if neither the page nor the region determines it.
 */
const DEFAULT_CODES: Record<string, Record<string, string>> = { $: { en: 'USD', fr: 'CAD' } };

/** The currency of a page that names none, for each region that `detectOrigin` detects. */
const CODES_BY_REGION: Record<string, string> = { ...SHARED_SYMBOLS.$, GB: 'GBP', MY: 'MYR' };

const MARKS = [...CODES, ...Object.keys(CODES_BY_SYMBOL), ...Object.keys(SHARED_SYMBOLS)];
// The other marks are also abbreviations, such as BHD for a company, or common OCR noise.
const STANDALONE_MARKS = new Set(
  '€ euro euros rm aud cad chf dkk eur gbp hkd jpy mxn myr nok nzd pln sek sgd usd'.split(' '),
);

/** The source of a pattern for a currency's code or symbol in folded text. */
export const CURRENCY_MARK = `(?:${MARKS.join('|').replaceAll('$', '\\$')})`;

const THREE_DECIMAL_MARKS = ['bhd', 'jod', 'kwd', 'omr', 'tnd'];

export function hasThreeDecimals(mark: string | null): boolean {
  return THREE_DECIMAL_MARKS.includes(mark ?? '');
}

function listStandaloneMarks(foldedText: string, wordPattern: RegExp): string[] {
  return (foldedText.match(wordPattern) ?? []).filter((word) => STANDALONE_MARKS.has(word));
}

/** Lists the marks of `foldedText` that are not next to an amount, as in `Total (EUR)`. */
export function listCurrencyWords(foldedText: string): string[] {
  return listStandaloneMarks(foldedText, /[a-z]+|€/g);
}

/**
 * Lists the marks of `foldedText` that end a cell or a sentence, unlike "Rm 214" or "Euro Parts".
 */
export function listStatedCurrencies(foldedText: string): string[] {
  return listStandaloneMarks(foldedText, /\b[a-z]{2,5}(?= ?\)|[.:]?(?: {2}|$))|€/gm);
}

/**
 * Returns the ISO 4217 code of `mark`, or of the most frequent of `pageMarks` if `mark` is null.
 * Without either, it is the currency of `origin`. A shared symbol is resolved by `pageMarks`, then
 * by `origin`, then by `phoneRegionCode`.
 */
export function resolveCurrency(
  mark: string | null,
  pageMarks: readonly string[],
  origin: Origin,
  phoneRegionCode: string | null,
): string | null {
  const symbol = mark ?? getMostFrequentValue(pageMarks);
  if (symbol === null) return CODES_BY_REGION[origin.regionCode ?? ''] ?? null;
  const getCode = (text: string): string => CODES_BY_SYMBOL[text] ?? text.toUpperCase();
  const codesByRegion = SHARED_SYMBOLS[symbol];
  if (!codesByRegion) return getCode(symbol);

  const statedCode =
    pageMarks.map(getCode).find((code) => Object.values(codesByRegion).includes(code)) ??
    codesByRegion[origin.regionCode ?? ''];
  const likelyCode =
    codesByRegion[phoneRegionCode ?? ''] ?? DEFAULT_CODES[symbol]?.[origin.language ?? 'en'];
  const isExcluded = likelyCode === 'USD' && origin.hasValueAddedTax;
  return statedCode ?? (isExcluded ? null : likelyCode) ?? null;
}
