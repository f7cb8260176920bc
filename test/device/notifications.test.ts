import * as library from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifier, notificationPermission } from '@/lib/device/notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const NOTIFICATION = { id: 'document-1', title: 'Passport', body: 'Expires soon.', time: 2e12 };
const RESPONSE = { notification: { request: { identifier: 'document-1' } } };

beforeEach(() => {
  jest.resetAllMocks();
  library.getAllScheduledNotificationsAsync.mockResolvedValue([]);
  library.getPresentedNotificationsAsync.mockResolvedValue([]);
  library.setNotificationChannelAsync.mockResolvedValue({ importance: 5 });
});

describe('the permission', () => {
  it.each([
    ['granted', { status: 'granted', granted: true, canAskAgain: true }, 'granted'],
    [
      'not requested on iOS',
      { status: 'undetermined', granted: false, canAskAgain: true },
      'undetermined',
    ],
    [
      'not requested on Android 13',
      { status: 'denied', granted: false, canAskAgain: true },
      'undetermined',
    ],
    ['denied', { status: 'denied', granted: false, canAskAgain: false }, 'denied'],
    ['granted but disabled', { status: 'denied', granted: true, canAskAgain: true }, 'denied'],
  ])('reports one that is %s', async (_state, response, expectedStatus) => {
    library.getPermissionsAsync.mockResolvedValue(response);

    expect(await notificationPermission.getStatus()).toBe(expectedStatus);
  });

  it('is denied by a disabled channel only on Android', async () => {
    library.getPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
    library.setNotificationChannelAsync.mockResolvedValue({ importance: 2 });

    const status = await notificationPermission.getStatus();

    expect(status).toBe(Platform.OS === 'android' ? 'denied' : 'granted');
  });
});

describe('the notifier', () => {
  it('schedules one delivery on the reminders channel', async () => {
    await createNotifier().schedule(NOTIFICATION);

    const [[{ trigger }]] = library.scheduleNotificationAsync.mock.calls;
    expect(trigger).toEqual({ type: 'date', date: NOTIFICATION.time, channelId: 'reminders' });
  });

  it('lists a notification as it was scheduled', async () => {
    const notifier = createNotifier();
    await notifier.schedule(NOTIFICATION);
    const [[request]] = library.scheduleNotificationAsync.mock.calls;
    library.getAllScheduledNotificationsAsync.mockResolvedValue([request]);

    expect(await notifier.list()).toEqual([NOTIFICATION]);
  });

  it('does not list the summary of an Android group', async () => {
    const request = { identifier: 'summary', content: { title: null, body: null, data: {} } };
    library.getPresentedNotificationsAsync.mockResolvedValue([{ request }]);

    expect(await createNotifier().list()).toEqual([]);
  });

  it('removes both the pending and the delivered notification', async () => {
    await createNotifier().remove('document-1');

    expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith('document-1');
    expect(library.dismissNotificationAsync).toHaveBeenCalledWith('document-1');
  });

  it('buffers the tap that launched the app for the first subscriber', () => {
    library.getLastNotificationResponse.mockReturnValue(RESPONSE);
    const listener = jest.fn();

    createNotifier().subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([['document-1']]);
  });

  it('reports a tap while the app is running', () => {
    const listener = jest.fn();
    createNotifier().subscribeToTaps(listener);
    const [[emitResponse]] = library.addNotificationResponseReceivedListener.mock.calls;

    emitResponse(RESPONSE);

    expect(listener.mock.calls).toEqual([['document-1']]);
  });
});
