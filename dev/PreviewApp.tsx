import { use, type ReactNode } from 'react';

import { AppRoot } from '@/context/AppRoot';
import { AppRouter } from '@/context/AppRouter';

import { PreviewBridge } from './PreviewBridge';
import { startFileServer } from './services/fileStore';
import { createPreviewServices } from './services/previewServices';
import { acceptDroppedFiles, shareFiles } from './services/sharing';

const fileServerPromise = startFileServer();
const services = createPreviewServices();
acceptDroppedFiles(shareFiles);

export function PreviewApp(): ReactNode {
  use(fileServerPromise);
  return (
    <AppRoot services={services}>
      <AppRouter />
      <PreviewBridge />
    </AppRoot>
  );
}
