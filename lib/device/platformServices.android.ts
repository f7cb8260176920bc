import { imageFilterModule } from '@/modules/image-filter';

import { appSwitcherCover } from './android/appSwitcherCover';
import { screenBrightness } from './android/screenBrightness';
import { textRecognizer } from './android/textRecognizer';
import { unpairedWatchLink } from './android/watchLink';
import { createImageProcessor } from './imageProcessor';
import type { PlatformServices } from './platformServices';

export function createPlatformServices(): PlatformServices {
  return {
    appSwitcherCover,
    imageProcessor: createImageProcessor(imageFilterModule),
    screenBrightness,
    textRecognizer,
    watchLink: unpairedWatchLink,
  };
}
