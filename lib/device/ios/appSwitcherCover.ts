import {
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
} from 'expo-screen-capture';

import type { AppSwitcherCover } from '@/lib/services/appLock';

const MAX_BLUR_INTENSITY = 1;

export const appSwitcherCover: AppSwitcherCover = {
  setEnabled: (isEnabled) =>
    isEnabled
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync(),
};
