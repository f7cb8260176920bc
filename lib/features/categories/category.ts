import { createLineSchema, normalizeLine } from '@/lib/foundation/text/typedText';
import { categoryStrings, documentFormStrings } from '@/lib/i18n/strings';

export const MAX_CATEGORY_NAME_LENGTH = 40;
export const CATEGORY_COLOR_COUNT = 5;

export interface Category {
  id: string;
  name: string;
  /** In 0..`CATEGORY_COLOR_COUNT` - 1. */
  colorIndex: number;
  /** In milliseconds since the Unix epoch. */
  createdAt: number;
}

export interface CountedCategory extends Category {
  documentCount: number;
}

export const categoryNameSchema = createLineSchema(MAX_CATEGORY_NAME_LENGTH, {
  required: categoryStrings.nameRequired,
  tooLong: documentFormStrings.formatTooLong(MAX_CATEGORY_NAME_LENGTH),
});

// The soft hyphen, the zero-width space and the direction marks, which pasted text can hold.
const INVISIBLE_CHARACTER_PATTERN = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** Returns the key by which `name` is unique. It folds case and preserves accents. */
export function getCategoryNameKey(name: string): string {
  // NFKC maps no-break and ideographic spaces to U+0020.
  const plainName = name
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(/[‘’]/g, "'");
  // The round trip through upper case folds ß to ss and the final sigma to σ or ς alike.
  return normalizeLine(plainName).toLowerCase().toUpperCase().toLowerCase().normalize('NFC');
}

export class DuplicateCategoryError extends Error {
  constructor(readonly existingName: string) {
    super('name has the same key as an existing category');
    this.name = 'DuplicateCategoryError';
  }
}
