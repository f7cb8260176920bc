import { createLineSchema, normalizeLine } from '@/lib/features/text/typedText';
import { categoryStrings } from '@/lib/i18n/categories';
import { documentFormStrings } from '@/lib/i18n/documentForm';

export const MAX_CATEGORY_NAME_LENGTH = 40;

export interface Category {
  id: string;
  name: string;
  /** In milliseconds since the Unix epoch. */
  createdAt: number;
}

export interface CountedCategory extends Category {
  documentCount: number;
}

export const categoryNameSchema = createLineSchema(MAX_CATEGORY_NAME_LENGTH, {
  required: categoryStrings.nameRequired,
  tooLong: documentFormStrings.tooLong(MAX_CATEGORY_NAME_LENGTH),
});

/** Two names with the same key are the same category. Accents, unlike case, make a difference. */
export function getCategoryNameKey(name: string): string {
  // The round trip through upper case folds ß to ss and the final sigma to σ or ς alike.
  return normalizeLine(name).toLowerCase().toUpperCase().toLowerCase().normalize('NFC');
}

export class DuplicateCategoryError extends Error {
  constructor(readonly existingName: string) {
    super('name has the same key as an existing category');
    this.name = 'DuplicateCategoryError';
  }
}
