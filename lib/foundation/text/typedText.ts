import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

const CONTROL_OR_SPACE_PATTERN = /[\u0000-\u001f\u007f-\u009f\u2028\u2029 ]+/g;
const VISIBLE_CHARACTER_PATTERN = /[^\s\u200b-\u200f\u202a-\u202e\u2060-\u2069]/;

/**
 * Counts the grapheme clusters of `text`: a flag, a joined emoji or an accented letter counts as 1.
 */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

/** Trims `text`, and replaces each run of spaces, line breaks and control characters by one space. */
export function normalizeLine(text: string): string {
  return text.replace(CONTROL_OR_SPACE_PATTERN, ' ').trim();
}

/**
 * Returns the schema of a required single-line field of at most `maxCharacterCount` characters. Its
 * output is the result of `normalizeLine`.
 */
export function createLineSchema(
  maxCharacterCount: number,
  messages: { required: string; tooLong: string },
): z.ZodString {
  return z
    .string()
    .overwrite(normalizeLine)
    .regex(VISIBLE_CHARACTER_PATTERN, messages.required)
    .refine((line) => countCharacters(line) <= maxCharacterCount, messages.tooLong);
}
