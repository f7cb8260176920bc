import { z } from 'zod';

import { createPageNumberSchema } from '@/lib/features/pages/pageNumberSchema';
import { watchStrings } from '@/lib/i18n/strings';

/** One-based and inclusive. */
export interface PageRange {
  firstPageNumber: number;
  lastPageNumber: number;
}

export type PageRangeInput = Record<keyof PageRange, string>;

export function createPageRangeSchema(pageCount: number): z.ZodType<PageRange, PageRangeInput> {
  const pageNumberSchema = createPageNumberSchema(
    pageCount,
    watchStrings.formatPageOutOfRange(pageCount),
  );

  return z
    .object({ firstPageNumber: pageNumberSchema, lastPageNumber: pageNumberSchema })
    .refine((range) => range.firstPageNumber <= range.lastPageNumber, {
      error: watchStrings.rangeReversed,
      path: ['lastPageNumber'],
    });
}
