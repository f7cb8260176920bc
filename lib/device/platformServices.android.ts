import { appSwitcherCover } from './android/appSwitcherCover';
import { codeDetector } from './android/codeDetector';
import { screenBrightness } from './android/screenBrightness';
import { textRecognizer } from './android/textRecognizer';
import { unpairedWatchLink } from './android/watchLink';
import type { PlatformServices } from './platformServices';

export function createPlatformServices(): PlatformServices {
  return {
    appSwitcherCover,
    codeDetector,
    screenBrightness,
    textRecognizer,
    watchLink: unpairedWatchLink,
  };
}
