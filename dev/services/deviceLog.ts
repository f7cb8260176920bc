import type { Services } from '@/lib/services/services';

import { getDeviceState } from './deviceState';

/** Records, for the tests, the service calls that have no visible effect in a browser. */
export const deviceLog = {
  isBrightnessMaximized: false,
  diagnosticsEvents: [] as object[],
};

export const loggedServices = {
  appSwitcherCover: { setEnabled: async () => undefined },
  authenticator: { authenticate: async () => getDeviceState().authenticationResult },
  diagnosticsSink: {
    async send(event) {
      deviceLog.diagnosticsEvents.push(event);
    },
  },
  keepAwake: { activate: async () => undefined, deactivate: async () => undefined },
  screenBrightness: {
    async maximize() {
      deviceLog.isBrightnessMaximized = true;
    },
    async restore() {
      deviceLog.isBrightnessMaximized = false;
    },
  },
} satisfies Partial<Services>;
