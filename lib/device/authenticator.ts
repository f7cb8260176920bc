import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from 'expo-local-authentication';
import { AppState } from 'react-native';

import type { Authenticator } from '@/lib/services/appLock';

const CANCELLATION_ERRORS: readonly LocalAuthenticationError[] = [
  'user_cancel',
  'system_cancel',
  'app_cancel',
];

/** In the background, iOS fails the prompt and Android drops it without a result. */
function waitUntilForeground(): Promise<void> {
  return new Promise((resolve) => {
    if (AppState.currentState !== 'background') return resolve();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

export const authenticator: Authenticator = {
  async authenticate(promptMessage) {
    // The error codes do not decide this: `not_available` also reports a sensor that is only busy.
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unavailable';

    await waitUntilForeground();
    const result = await authenticateAsync({ promptMessage, disableDeviceFallback: false });
    if (result.success) return 'success';
    return CANCELLATION_ERRORS.includes(result.error) ? 'cancelled' : 'failed';
  },
};
