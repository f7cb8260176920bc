import { appSwitcherCover } from './android/appSwitcherCover';
import { screenBrightness } from './android/screenBrightness';
import { textRecognizer } from './android/textRecognizer';
import { unpairedWatchLink } from './android/watchLink';
import type { PlatformServices } from './platformServices';

export function createPlatformServices(): PlatformServices {
  return {
    appSwitcherCover,
    screenBrightness,
    textRecognizer,
    watchLink: unpairedWatchLink,
  };
}
