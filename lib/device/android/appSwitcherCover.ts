import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';

import type { AppSwitcherCover } from '@/lib/services/appLock';

/** Sets the window's FLAG_SECURE, which also blocks screenshots. */
export const appSwitcherCover: AppSwitcherCover = {
  async setEnabled(isEnabled) {
    // The library skips a repeated `prevent`, although a recreated activity has lost the flag.
    await allowScreenCaptureAsync();
    if (isEnabled) await preventScreenCaptureAsync();
  },
};
