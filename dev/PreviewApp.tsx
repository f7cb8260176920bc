import { use, type ReactNode } from 'react';

import { AppRoot } from '@/context/AppRoot';
import { AppRouter } from '@/context/AppRouter';

import { loadOnce } from './engines/loadOnce';
import { FRAME_INSETS, SystemBars } from './frame/SystemBars';
import { PreviewBridge } from './PreviewBridge';
import { createPreviewServices } from './services/previewServices';

const getServices = loadOnce(createPreviewServices);

export function PreviewApp({ isFramed }: { isFramed: boolean }): ReactNode {
  const services = use(getServices());
  return (
    <AppRoot services={services} safeAreaInsets={isFramed ? FRAME_INSETS : undefined}>
      <AppRouter />
      {isFramed && <SystemBars />}
      <PreviewBridge />
    </AppRoot>
  );
}
