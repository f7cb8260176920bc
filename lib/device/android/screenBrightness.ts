import { restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';

import type { ScreenBrightness } from '@/lib/services/screenBrightness';

/** Overrides the brightness of the app's window only, which needs no permission. */
export const screenBrightness: ScreenBrightness = {
  maximize: () => setBrightnessAsync(1),
  restore: () => restoreSystemBrightnessAsync(),
};
