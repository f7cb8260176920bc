import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { Workbench } from './frame/Workbench';
import { PreviewApp } from './PreviewApp';
import { acceptDroppedFiles, shareFiles } from './services/sharing';

const MIN_WORKBENCH_WIDTH = 760;

// A wide window shows the workbench, which loads this same page in a phone-size iframe.
if (window.innerWidth >= MIN_WORKBENCH_WIDTH && window.frameElement === null) {
  registerRootComponent(Workbench);
} else {
  acceptDroppedFiles(shareFiles);
  registerRootComponent(() => <PreviewApp isFramed={window.frameElement !== null} />);
}
