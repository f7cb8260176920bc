import { z } from 'zod';

import { watchStrings } from '@/lib/i18n/watch';

/** One-based and inclusive. */
export interface PageRange {
  firstPageNumber: number;
  lastPageNumber: number;
}

export type PageRangeInput = Record<keyof PageRange, string>;

export function createPageRangeSchema(pageCount: number): z.ZodType<PageRange, PageRangeInput> {
  const error = watchStrings.pageOutOfRange(pageCount);
  const pageNumberSchema = z
    .string()
    .trim()
    .regex(/^\d+$/, error)
    .transform(Number)
    .pipe(z.number({ error }).min(1, error).max(pageCount, error));

  return z
    .object({ firstPageNumber: pageNumberSchema, lastPageNumber: pageNumberSchema })
    .refine((range) => range.firstPageNumber <= range.lastPageNumber, {
      error: watchStrings.rangeReversed,
      path: ['lastPageNumber'],
    });
}
