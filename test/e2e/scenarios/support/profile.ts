import path from 'node:path';

/** The Chromium profile that `seed.setup.ts` fills. Each scenario runs in a copy of it. */
export const SEEDED_PROFILE_DIRECTORY = path.resolve(
  __dirname,
  '../../../../node_modules/.cache/wristfolio/seeded-profile',
);

/** The titles of the seeded documents. */
export const TITLES = {
  boardingPass: 'Lisbon to Amsterdam',
  receipt: 'Harbor Hardware',
  lease: 'Lease',
  manual: 'Espresso machine manual',
  eventTicket: 'Midnight Jazz Quartet',
  wifiCard: 'Cabin Wi-Fi',
  /** 80 characters, 200 pages, in a category with a 40-character name. */
  longDocument: 'Installation, operation and maintenance handbook for the WMX-4400 heat pump 2026',
  rightToLeft: 'عقد إيجار الشقة في شارع الميناء، الطابق الثالث (2026)',
  /** One code of each kind that the samples lack. */
  codes: 'Labels and coupons',
};

export const LONG_CATEGORY_NAME = 'Warranties, manuals and service booklets';
