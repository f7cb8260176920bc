import { formatNumber } from './format';
import type { Language } from './locale';

/** A whole text for each CLDR plural category. `#` stands for the count. */
interface PluralForms {
  one: string;
  /** Multiples of a million in Spanish and French. Only a count that can reach one needs it. */
  many?: string;
  other: string;
}

type PluralCategory = keyof PluralForms;

function getLargeCountCategory(count: number): PluralCategory {
  return count > 0 && count % 1e6 === 0 ? 'many' : 'other';
}

// CLDR's rules for non-negative integers. Hermes has no `Intl.PluralRules`.
const PLURAL_RULES: Record<Language, (count: number) => PluralCategory> = {
  en: (count) => (count === 1 ? 'one' : 'other'),
  de: (count) => (count === 1 ? 'one' : 'other'),
  es: (count) => (count === 1 ? 'one' : getLargeCountCategory(count)),
  fr: (count) => (count <= 1 ? 'one' : getLargeCountCategory(count)),
};

/** The returned function replaces the first `#` of a form, so `forms` must hold no user text. */
export function createPluralFormatter(
  language: Language,
): (count: number, forms: PluralForms) => string {
  return (count, forms) => {
    const form = forms[PLURAL_RULES[language](count)] ?? forms.other;
    return form.replace('#', formatNumber(count));
  };
}
