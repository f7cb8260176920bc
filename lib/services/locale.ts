export interface Locale {
  /** Returns the ISO 3166-1 code of the region in the phone's settings, such as "US". */
  getRegionCode(): string | null;
}
