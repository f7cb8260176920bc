import {
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
} from 'expo-screen-capture';

import type { AppSwitcherCover } from '@/lib/services/appLock';

const MAX_BLUR_INTENSITY = 1;

export const appSwitcherCover: AppSwitcherCover = {
  async setEnabled(isEnabled) {
    // Each `enable` call registers the library's observers again.
    await disableAppSwitcherProtectionAsync();
    if (isEnabled) await enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
  },
};
