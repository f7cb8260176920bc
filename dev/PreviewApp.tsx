import { use, type ReactNode } from 'react';

import { AppRoot } from '@/context/AppRoot';
import { AppRouter } from '@/context/AppRouter';

import { loadOnce } from './engines/loadOnce';
import { FRAME_INSETS, SystemBars } from './frame/SystemBars';
import { PreviewBridge } from './PreviewBridge';
import { createHeadlessServices } from './services/headlessServices';
import { linkOpener } from './system/BrowserSheet';
import { datePicker } from './system/Calendar';
import { NotificationBanners } from './system/NotificationBanners';
import { cameraPermission, notificationPermission } from './system/permissions';
import { documentScanner } from './system/Scanner';

const getServices = loadOnce(async () => ({
  ...(await createHeadlessServices()),
  cameraPermission,
  datePicker,
  documentScanner,
  linkOpener,
  notificationPermission,
}));

export function PreviewApp({ isFramed }: { isFramed: boolean }): ReactNode {
  const services = use(getServices());
  return (
    <>
      <AppRoot services={services} safeAreaInsets={isFramed ? FRAME_INSETS : undefined}>
        <AppRouter />
        {isFramed && <SystemBars />}
        <PreviewBridge />
      </AppRoot>
      <NotificationBanners />
    </>
  );
}
