// The first import, because the modules below read the strings as they load.
import '@/lib/device/initializeLocale';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement, type ReactNode } from 'react';

import { AppRoot } from '@/context/AppRoot';
import { AppRouter } from '@/context/AppRouter';
import { createDeviceServices } from '@/lib/device/deviceServices';

// AppRoot hides the splash screen once the library is open and the fonts are loaded.
void preventAutoHideAsync();

const services = createDeviceServices();

function PhoneApp(): ReactNode {
  // eslint-disable-next-line react/no-children-prop -- AppRoot's props type requires `children`.
  return createElement(AppRoot, { services, children: createElement(AppRouter) });
}

registerRootComponent(PhoneApp);
