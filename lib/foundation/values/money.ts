export const THOUSANDTHS_PER_UNIT = 1000;

export interface Money {
  /** An integer, so that sums are exact. Some currencies have three decimals. 12.50 is 12,500. */
  thousandths: number;
  /** An ISO 4217 code, or null if the currency is unknown. */
  currency: string | null;
}
