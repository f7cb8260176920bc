import mitt from 'mitt';

import { createBufferedEmitter } from '@/lib/services/bufferedEmitter';
import type { LocalNotification, Notifier } from '@/lib/services/notifier';

import { getDeviceState } from './deviceState';

interface StoredNotification extends LocalNotification {
  isDelivered: boolean;
}

// In localStorage, the notifications survive a reload, as the phone's survive a restart.
const STORAGE_KEY = 'notifications';

const events = mitt<{ change: undefined }>();
const taps = createBufferedEmitter<string>();

export function listNotifications(): StoredNotification[] {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '[]');
}

/** A `notification` of undefined removes the one with `id`. */
function replaceNotification(id: string, notification?: StoredNotification): void {
  const notifications = listNotifications().filter((other) => other.id !== id);
  if (notification) notifications.push(notification);
  notifications.sort((first, second) => first.time - second.time);
  localStorage.setItem(STORAGE_KEY, JSON.stringify(notifications));
  events.emit('change');
}

/** Calls `listener` when `listNotifications` changes. Returns the unsubscribe function. */
export function subscribeToNotifications(listener: () => void): () => void {
  events.on('change', listener);
  return () => events.off('change', listener);
}

/** Delivers the earliest pending notification, if it is due by `maxTime` and is permitted. */
export function deliverNextNotification(maxTime = Infinity): void {
  const notification = listNotifications().find(({ isDelivered }) => !isDelivered);
  if (!notification || notification.time > maxTime) return;
  const isPermitted = getDeviceState().notificationPermission === 'granted';
  replaceNotification(
    notification.id,
    isPermitted ? { ...notification, isDelivered: true } : undefined,
  );
}

export function tapNotification(id: string): void {
  replaceNotification(id);
  taps.emit(id);
}

export const notifier: Notifier = {
  schedule: async (notification) =>
    replaceNotification(notification.id, { ...notification, isDelivered: false }),
  list: async () => listNotifications(),
  remove: async (id) => replaceNotification(id),
  subscribeToTaps: taps.subscribe,
};
