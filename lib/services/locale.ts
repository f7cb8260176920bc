export interface Locale {
  /** Returns the ISO 3166-1 code of the region in the phone's settings, such as "US". */
  getRegionCode(): string | null;
  /** Returns the ISO 4217 code of that region's currency, such as "USD". */
  getCurrencyCode(): string | null;
  /** Returns the decimal separator of the phone's number format. */
  getDecimalSeparator(): '.' | ',';
  /** Lists the BCP 47 tags of the user's languages, the preferred one first. */
  listLanguageTags(): string[];
}
