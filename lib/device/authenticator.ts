import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from 'expo-local-authentication';

import type { Authenticator } from '@/lib/services/appLock';

const CANCELLATION_ERRORS: readonly LocalAuthenticationError[] = [
  'user_cancel',
  'system_cancel',
  'app_cancel',
];

export const authenticator: Authenticator = {
  async authenticate(promptMessage) {
    // The error codes do not decide this: `not_available` also reports a sensor that is only busy.
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unavailable';

    const result = await authenticateAsync({ promptMessage, disableDeviceFallback: false });
    if (result.success) return 'success';
    return CANCELLATION_ERRORS.includes(result.error) ? 'cancelled' : 'failed';
  },
};
