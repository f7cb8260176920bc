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

describe('in the background', () => {
  async function startAuthentication() {
    getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
    authenticateAsync.mockResolvedValue({ success: true });
    AppState.currentState = 'background';
    const result = authenticator.authenticate('Unlock');
    await waitUntil(() => AppState.addEventListener.mock.calls.length > 0);
    const [[, emitAppState]] = AppState.addEventListener.mock.calls;
    return { result, emitAppState };
  }

  it('does not show the prompt', async () => {
    await startAuthentication();

    expect(authenticateAsync).not.toHaveBeenCalled();
  });

  it('authenticates once the app is active', async () => {
    const { result, emitAppState } = await startAuthentication();

    emitAppState('active');

    expect(await result).toBe('success');
  });
});
