import { createCornerDetector } from '@/lib/features/corners/createCornerDetector';
import { systemClock } from '@/lib/services/clock';
import { cornerDetectorModule } from '@/modules/corner-detector';
import { fileAccessModule } from '@/modules/file-access';
import { imageFilterModule } from '@/modules/image-filter';

import { appSwitcherCover } from './android/appSwitcherCover';
import { createDatePicker } from './android/datePicker';
import { createDocumentPicker } from './android/documentPicker';
import { screenBrightness } from './android/screenBrightness';
import { shareSheet } from './android/shareSheet';
import { textRecognizer } from './android/textRecognizer';
import { unpairedWatchLink } from './android/watchLink';
import { appLifecycle } from './appLifecycle';
import { createPixelEngine } from './cornerEngines';
import { createImageProcessor } from './imageProcessor';
import { createFilePicker } from './pickers';
import type { PlatformServices } from './platformServices';

export function createPlatformServices(): PlatformServices {
  return {
    appSwitcherCover,
    cornerDetector: createCornerDetector(createPixelEngine(cornerDetectorModule), systemClock),
    datePicker: createDatePicker(appLifecycle),
    filePicker: createFilePicker(createDocumentPicker(fileAccessModule)),
    imageProcessor: createImageProcessor(imageFilterModule, cornerDetectorModule),
    screenBrightness,
    shareSheet,
    textRecognizer,
    watchLink: unpairedWatchLink,
  };
}
