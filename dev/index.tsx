import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { HostPage } from './frame/HostPage';
import { Workbench } from './frame/Workbench';
import { PreviewApp } from './PreviewApp';
import { acceptDroppedFiles, shareFiles } from './services/sharing';
import { SingleTabGate } from './SingleTabGate';
import { WatchPanel } from './watch/WatchPanel';

const MIN_WORKBENCH_WIDTH = 760;

const isFramed = window.frameElement !== null;

if (new URLSearchParams(location.search).has('watch')) {
  registerRootComponent(() => (
    <HostPage>
      <WatchPanel />
    </HostPage>
  ));
} else if (!isFramed && window.innerWidth >= MIN_WORKBENCH_WIDTH) {
  // The workbench loads this same page again, in a phone-size iframe.
  registerRootComponent(Workbench);
} else {
  acceptDroppedFiles(shareFiles);
  registerRootComponent(() => (
    <SingleTabGate>
      <PreviewApp isFramed={isFramed} />
    </SingleTabGate>
  ));
}
