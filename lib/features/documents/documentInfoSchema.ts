import { z } from 'zod';

import { countCharacters, createLineSchema } from '@/lib/foundation/text/typedText';
import { documentFormStrings } from '@/lib/i18n/strings';

import type { DocumentInfo } from './document';

export const MAX_TITLE_LENGTH = 80;
export const MAX_NOTES_LENGTH = 2000;

export const documentInfoSchema = z.object({
  title: createLineSchema(MAX_TITLE_LENGTH, {
    required: documentFormStrings.titleRequired,
    tooLong: documentFormStrings.formatTooLong(MAX_TITLE_LENGTH),
  }),
  categoryId: z.string().nullable(),
  notes: z
    .string()
    // SQLite drivers truncate text at NUL.
    .overwrite((notes) => notes.replaceAll('\0', ''))
    .refine(
      (notes) => countCharacters(notes) <= MAX_NOTES_LENGTH,
      documentFormStrings.formatTooLong(MAX_NOTES_LENGTH),
    ),
  isFavorite: z.boolean(),
}) satisfies z.ZodType<DocumentInfo>;
