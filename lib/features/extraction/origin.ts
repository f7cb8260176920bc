import { listHighestScoring } from './candidates';
import { compileWords, countDistinctMatches } from './vocabulary';

const LANGUAGE_WORDS = {
  en: ['the|and|of|you|your|thanks?|cash|receipt|invoice|tax|due|until|expires|warranty|paid'],
  de: ['und|der|das|fur|ihren?|summe|mwst|ust|datum|rechnung|betrag|danke?|gultig|bis|uhr|gmbh'],
  es: [
    'el|los|del|por|gracias|fecha|factura|iva|importe|efectivo|tarjeta|hasta|valid[oa]|garantia',
    'compra|pagar|precio|recibo|nacimiento|nacionalidad|validez|caducidad|vencimiento',
  ],
  fr: [
    "les?|du|et|votre|merci|facture|tva|ttc|montant|especes|carte|valable|jusqu'au|caisse",
    "date d[e']|achat|prix|pour|naissance|nationalite|echeance",
  ],
};
const LANGUAGE_PATTERNS = Object.entries(LANGUAGE_WORDS).map(([language, words]) => ({
  language,
  pattern: compileWords(words, 'g'),
}));

const US_STATES =
  'a[klrz]|c[aot]|d[ce]|fl|ga|hi|i[aln]|k[sy]|la|m[adeinost]|n[cdehjmvy]|o[hkr]|pa|ri|s[cd]|' +
  't[nx]|ut|v[at]|w[aivy]';

/** Taxes, company forms and postal codes that belong to one country. */
const REGION_PATTERNS = Object.entries({
  AU: 'abn|pty ltd',
  CA: 'hst|qst|tvq|[a-z]\\d[a-z]\\s\\d[a-z]\\d',
  GB: '[a-z]{1,2}\\d[a-z\\d]?\\s\\d[abd-hjlnp-uw-z]{2}(?=$|,|\\s\\s)',
  MX: 'rfc|de c v',
  MY: 'sdn bhd',
  NZ: 'new zealand',
  SG: 'pte ltd|singapore',
  US: `[a-z]{3,},?\\s(?:${US_STATES}),?\\s\\d{5}(?:-\\d{4})?(?=$|,|\\s\\s|\\sus)`,
}).map(([regionCode, words]) => ({ regionCode, pattern: compileWords([words], 'm') }));

const VALUE_ADDED_TAX_PATTERN = compileWords(['vat|gst']);

/** A document's language and country, inferred from its text. */
export interface Origin {
  /** An ISO 639-1 code. */
  language: string | null;
  regionCode: string | null;
  /** The United States has no such tax. */
  hasValueAddedTax: boolean;
}

/** The words of `foldedText` override `ocrLanguage`, which engines estimate from single lines. */
export function detectOrigin(foldedText: string, ocrLanguage: string | null): Origin {
  const [bestMatch, tiedMatch] = listHighestScoring(LANGUAGE_PATTERNS, ({ pattern }) =>
    countDistinctMatches(foldedText, pattern),
  );
  const [region, otherRegion] = REGION_PATTERNS.filter(({ pattern }) => pattern.test(foldedText));
  return {
    language: (tiedMatch ? ocrLanguage?.split('-')[0] : bestMatch?.language) ?? null,
    regionCode: region && !otherRegion ? region.regionCode : null,
    hasValueAddedTax: VALUE_ADDED_TAX_PATTERN.test(foldedText),
  };
}
