import type { Services } from '@/lib/services/services';

import { getDeviceState } from './deviceState';

/** What the app asked of the services that have no visible effect in a browser. Tests read it. */
export const deviceLog = {
  isBrightnessMaximized: false,
  diagnosticsEvents: [] as object[],
};

export const loggedServices = {
  appSwitcherCover: { setEnabled: async () => undefined },
  authenticator: { authenticate: async () => getDeviceState().authenticationResult },
  diagnosticsSink: { send: async (event) => void deviceLog.diagnosticsEvents.push(event) },
  keepAwake: { activate: async () => undefined, deactivate: async () => undefined },
  screenBrightness: {
    maximize: async () => void (deviceLog.isBrightnessMaximized = true),
    restore: async () => void (deviceLog.isBrightnessMaximized = false),
  },
} satisfies Partial<Services>;
