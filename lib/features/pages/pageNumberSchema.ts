import { z } from 'zod';

/** Parses a typed page number from 1 to `pageCount`. `error` is the message for any other text. */
export function createPageNumberSchema(
  pageCount: number,
  error: string,
): z.ZodType<number, string> {
  return z
    .string()
    .trim()
    .regex(/^\d+$/, error)
    .transform(Number)
    .pipe(z.number({ error }).min(1, error).max(pageCount, error));
}
