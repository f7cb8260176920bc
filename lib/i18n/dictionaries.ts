import { germanDictionary } from './de';
import type { Dictionary } from './dictionary';
import { englishDictionary } from './en';
import { spanishDictionary } from './es';
import { frenchDictionary } from './fr';
import type { Language } from './locale';

export const DICTIONARIES: Record<Language, Dictionary> = {
  en: englishDictionary,
  de: germanDictionary,
  es: spanishDictionary,
  fr: frenchDictionary,
};
