import { createCornerDetector } from '@/lib/features/corners/createCornerDetector';
import { systemClock } from '@/lib/services/clock';
import { cornerDetectorModule } from '@/modules/corner-detector';
import { imageFilterModule } from '@/modules/image-filter';
import { shareSheetModule } from '@/modules/share-sheet';
import { textRecognizerModule } from '@/modules/text-recognizer';

import { appLifecycle } from './appLifecycle';
import { createVisionEngine } from './cornerEngines';
import { createImageProcessor } from './imageProcessor';
import { appSwitcherCover } from './ios/appSwitcherCover';
import { datePicker } from './ios/datePicker';
import { pickFiles } from './ios/documentPicker';
import { createScreenBrightness } from './ios/screenBrightness';
import { createShareSheet } from './ios/shareSheet';
import { createTextRecognizer } from './ios/textRecognizer';
import { createWatchLink } from './ios/watchLink';
import { createFilePicker } from './pickers';
import type { PlatformServices } from './platformServices';

export function createPlatformServices(): PlatformServices {
  return {
    appSwitcherCover,
    cornerDetector: createCornerDetector(createVisionEngine(cornerDetectorModule), systemClock),
    datePicker,
    filePicker: createFilePicker(pickFiles),
    imageProcessor: createImageProcessor(
      imageFilterModule,
      cornerDetectorModule,
      imageFilterModule,
    ),
    screenBrightness: createScreenBrightness(),
    shareSheet: createShareSheet(shareSheetModule),
    textRecognizer: createTextRecognizer(textRecognizerModule),
    watchLink: createWatchLink(appLifecycle),
  };
}
