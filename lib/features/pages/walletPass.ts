import { z } from 'zod';

const colorSchema = z.string().regex(/^#[\da-f]{6}$/);

/** The values of one pass, in the device's language at the time of the import. */
export const walletPassSchema = z.object({
  style: z.enum(['boardingPass', 'eventTicket', 'coupon', 'storeCard', 'generic']),
  organization: z.string(),
  /** The flight, such as `NW 482`, or the issuer. */
  heading: z.string().nullable(),
  title: z.string(),
  route: z
    .object({
      origin: z.string(),
      destination: z.string(),
      transitType: z.enum(['air', 'train', 'bus', 'boat', 'generic']),
    })
    .nullable(),
  /** The day of use, in the time zone of the departure or the event. */
  date: z.iso.date().nullable(),
  /** The last day of use, if that is after `date`. */
  endDate: z.iso.date().optional(),
  /** The boarding or start time as `HH:MM`, in that time zone. */
  time: z.iso.time({ precision: -1 }).nullable(),
  passenger: z.string().nullable(),
  gate: z.string().nullable(),
  seat: z.string().nullable(),
  /** The front's fields that no property above holds, in the issuer's order. */
  otherFields: z.array(z.object({ label: z.string(), value: z.string() })),
  /** `foreground` and `label` meet WCAG AA on `background`. Null if the issuer names no background. */
  colors: z
    .object({ background: colorSchema, foreground: colorSchema, label: colorSchema })
    .nullable(),
  expiryDate: z.iso.date().nullable(),
  /** True if the issuer marked the pass as used or cancelled. */
  isVoided: z.boolean(),
});

export type WalletPass = z.infer<typeof walletPassSchema>;

/** The extensions of a stored Wallet file with one pass, and with several. */
export const WALLET_FORMATS = ['pkpass', 'pkpasses'] as const;

export type WalletFormat = (typeof WALLET_FORMATS)[number];

/** Returns null unless `path` is a stored Wallet file. */
export function getWalletFormat(path: string): WalletFormat | null {
  return WALLET_FORMATS.find((format) => path.endsWith(`.${format}`)) ?? null;
}
