import type { Services } from '@/lib/services/services';

export type PlatformServices = Pick<
  Services,
  | 'appSwitcherCover'
  | 'cornerDetector'
  | 'datePicker'
  | 'filePicker'
  | 'imageProcessor'
  | 'screenBrightness'
  | 'shareSheet'
  | 'textRecognizer'
  | 'watchLink'
>;

/**
 * Implemented in `platformServices.ios.ts` and `platformServices.android.ts`, so that each bundle
 * holds only the libraries that are linked on its platform.
 */
export function createPlatformServices(): PlatformServices;
