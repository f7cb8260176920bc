import type { englishDictionary } from './en';

/** The keys and parameters that every language must have. */
export type Dictionary = typeof englishDictionary;
