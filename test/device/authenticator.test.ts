import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { AppState } from 'react-native';

import { authenticator } from '@/lib/device/authenticator';
import { waitUntil } from '@/test/support/waitUntil';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
});

it('is unavailable on a device without a passcode', async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);

  expect(await authenticator.authenticate('Unlock')).toBe('unavailable');
});

it.each([
  [{ success: true }, 'success'],
  [{ success: false, error: 'user_cancel' }, 'cancelled'],
  [{ success: false, error: 'system_cancel' }, 'cancelled'],
  [{ success: false, error: 'lockout' }, 'failed'],
  [{ success: false, error: 'not_available' }, 'failed'],
])('maps %o to %s on a device with a passcode', async (result, expectedResult) => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
  authenticateAsync.mockResolvedValue(result);

  expect(await authenticator.authenticate('Unlock')).toBe(expectedResult);
});

it('holds the prompt until the app is in the foreground', async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
  authenticateAsync.mockResolvedValue({ success: true });
  AppState.currentState = 'background';
  const result = authenticator.authenticate('Unlock');
  await waitUntil(() => AppState.addEventListener.mock.calls.length > 0);
  const [[, onChange]] = AppState.addEventListener.mock.calls;
  expect(authenticateAsync).not.toHaveBeenCalled();

  onChange('active');

  expect(await result).toBe('success');
});
