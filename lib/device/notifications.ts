import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  getPresentedNotificationsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationRequest,
  type NotificationResponse,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { reminderStrings } from '@/lib/i18n/strings';
import { createBufferedEmitter } from '@/lib/services/bufferedEmitter';
import type { LocalNotification, Notifier } from '@/lib/services/notifier';
import type { Permission, PermissionStatus } from '@/lib/services/permission';

const CHANNEL_ID = 'reminders';

/** Creates the Android channel if it is missing. Resolves to false if the user has turned it off. */
async function ensureChannel(): Promise<boolean> {
  if (Platform.OS !== 'android') return true;
  const channel = await setNotificationChannelAsync(CHANNEL_ID, {
    name: reminderStrings.channelName,
    importance: AndroidImportance.DEFAULT,
  });
  return channel?.importance !== AndroidImportance.NONE;
}

async function getPermissionStatus(): Promise<PermissionStatus> {
  const { status, granted, canAskAgain } = await getPermissionsAsync();
  if (status === 'granted') return (await ensureChannel()) ? 'granted' : 'denied';
  // Android 13 reports `denied` before the first request too.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

export const notificationPermission: Permission = {
  getStatus: getPermissionStatus,
  async request() {
    await ensureChannel();
    await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    return getPermissionStatus();
  },
  openSettings: () => Linking.openSettings(),
};

/** Returns no entry if `content.data.time` is missing, as in Android's summary of a group. */
function parseRequest({ identifier, content }: NotificationRequest): LocalNotification[] {
  const time = content.data?.time;
  if (typeof time !== 'number') return [];
  return [{ id: identifier, title: content.title ?? '', body: content.body ?? '', time }];
}

/** Registers global listeners, so it must be called once, at launch. */
export function createNotifier(): Notifier {
  const taps = createBufferedEmitter<string>();

  function emitTap({ notification }: NotificationResponse): void {
    // A reload of the JavaScript would read the same response again.
    clearLastNotificationResponse();
    taps.emit(notification.request.identifier);
  }

  addNotificationResponseReceivedListener(emitTap);
  const launchResponse = getLastNotificationResponse();
  if (launchResponse) emitTap(launchResponse);

  // Without a handler, a notification that is due while the app is open is dropped.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async schedule({ id, title, body, time }) {
      await scheduleNotificationAsync({
        identifier: id,
        // iOS reports a date trigger back as an interval, so `data` keeps the time.
        content: { title, body, sound: true, data: { time } },
        trigger: { type: SchedulableTriggerInputTypes.DATE, date: time, channelId: CHANNEL_ID },
      });
    },
    async list() {
      // In this order, a notification that is delivered between the two calls is not missed.
      const pendingRequests = await getAllScheduledNotificationsAsync();
      const delivered = await getPresentedNotificationsAsync();
      return [...pendingRequests, ...delivered.map(({ request }) => request)].flatMap(parseRequest);
    },
    async remove(id) {
      await cancelScheduledNotificationAsync(id);
      await dismissNotificationAsync(id);
    },
    subscribeToTaps: taps.subscribe,
  };
}
