import { z } from 'zod';

import type { CalendarDate } from '@/lib/foundation/values/calendarDate';
import type { Money } from '@/lib/foundation/values/money';

export interface Expiry {
  date: CalendarDate;
  /**
   * The text from which `date` was extracted, such as "Warranty 24 months". Null if it is manual.
   */
  wording: string | null;
}

/** The values that are read from a document's pages. Each is null if it is absent or uncertain. */
export interface DetailValues {
  date: CalendarDate | null;
  amount: Money | null;
  expiry: Expiry | null;
}

/** A manual value was set or cleared by the user, and is never replaced by a read one. */
export interface DocumentDetails extends DetailValues {
  isDateManual: boolean;
  isAmountManual: boolean;
  isExpiryManual: boolean;
  /** The number of days before the expiry at which to notify. Null if the reminder is off. */
  reminderDayCount: number | null;
}

export type DetailName = keyof DetailValues;

export const MANUAL_FLAG_NAMES = {
  date: 'isDateManual',
  amount: 'isAmountManual',
  expiry: 'isExpiryManual',
} as const satisfies Record<DetailName, keyof DocumentDetails>;

export const NO_DETAILS: DocumentDetails = {
  date: null,
  amount: null,
  expiry: null,
  isDateManual: false,
  isAmountManual: false,
  isExpiryManual: false,
  reminderDayCount: null,
};

export const documentDetailsSchema = z.object({
  date: z.iso.date().nullable(),
  amount: z
    .object({
      thousandths: z.int(),
      currency: z
        .string()
        .regex(/^[A-Z]{3}$/)
        .nullable(),
    })
    .nullable(),
  expiry: z.object({ date: z.iso.date(), wording: z.string().nullable() }).nullable(),
  isDateManual: z.boolean(),
  isAmountManual: z.boolean(),
  isExpiryManual: z.boolean(),
  reminderDayCount: z.int().min(0).max(366).nullable(),
}) satisfies z.ZodType<DocumentDetails>;

export function mentionsWarranty(foldedWording: string): boolean {
  return /warrant|gu?arant|gewahrleist/.test(foldedWording);
}

/** Replaces each value of `details` that is not manual with the one in `readValues`. */
export function applyReadValues(
  details: DocumentDetails,
  readValues: DetailValues,
): DocumentDetails {
  return {
    ...details,
    date: details.isDateManual ? details.date : readValues.date,
    amount: details.isAmountManual ? details.amount : readValues.amount,
    expiry: details.isExpiryManual ? details.expiry : readValues.expiry,
  };
}
