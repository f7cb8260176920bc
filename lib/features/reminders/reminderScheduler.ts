import type { AppLock } from '@/lib/features/lock/appLock';
import { createBackgroundLoop, type BackgroundLoop } from '@/lib/foundation/async/backgroundLoop';
import type { Dependencies } from '@/lib/foundation/dependencies';
import { reminderStrings } from '@/lib/i18n/strings';
import { logError } from '@/lib/services/logger';
import type { LocalNotification } from '@/lib/services/notifier';

import {
  listDocumentsAwaitingExpiry,
  listReminders,
  writeSchedule,
  type Reminder,
} from './reminders';

/** The number of pending notifications that iOS keeps for an app. */
export const MAX_PENDING_COUNT = 64;

type SchedulerDependencies = Dependencies<
  | 'appLifecycle'
  | 'clock'
  | 'database'
  | 'events'
  | 'logger'
  | 'notificationPermission'
  | 'notifier'
  | 'settingsStore'
>;

export interface ReminderScheduler extends BackgroundLoop {
  /** True if the last attempt to schedule the notification of `documentId` failed. */
  hasFailed(documentId: string): boolean;
}

function getNotificationTitle(documentTitle: string, isLockEnabled: boolean): string {
  return isLockEnabled ? reminderStrings.lockedNotificationTitle : documentTitle;
}

function buildNotification(reminder: Reminder, isLockEnabled: boolean): LocalNotification {
  return {
    id: reminder.documentId,
    title: getNotificationTitle(reminder.title, isLockEnabled),
    body: isLockEnabled
      ? reminderStrings.lockedNotificationBody
      : reminderStrings.formatNotificationBody(reminder.expiryDate),
    time: reminder.time,
  };
}

/**
 * Removes each notification that differs from its entry in `reminders`, or has none. Returns the ids
 * of those that remain.
 */
async function removeOutdatedNotifications(
  { database, notifier }: SchedulerDependencies,
  reminders: readonly Reminder[],
  isLockEnabled: boolean,
): Promise<Set<string>> {
  const expectedFieldsById = new Map<string, Partial<LocalNotification>>();
  // The app can be closed before the expiry is read again, so the earlier notification stays.
  for (const { id, title } of await listDocumentsAwaitingExpiry(database)) {
    expectedFieldsById.set(id, { title: getNotificationTitle(title, isLockEnabled) });
  }
  for (const reminder of reminders) {
    expectedFieldsById.set(reminder.documentId, buildNotification(reminder, isLockEnabled));
  }

  const notifications = await notifier.list();
  const remainingIds = new Set(notifications.map(({ id }) => id));
  for (const { id, title, body, time } of notifications) {
    const expectedFields = { body, time, ...expectedFieldsById.get(id) };
    if (
      expectedFields.title === title &&
      expectedFields.body === body &&
      expectedFields.time === time
    )
      continue;
    await notifier.remove(id);
    remainingIds.delete(id);
  }
  return remainingIds;
}

/** Returns the document ids of the `reminders` that the notifier rejected. */
async function scheduleNotifications(
  { logger, notifier }: SchedulerDependencies,
  reminders: readonly Reminder[],
  isLockEnabled: boolean,
): Promise<string[]> {
  const rejectedIds: string[] = [];
  for (const reminder of reminders) {
    await notifier.schedule(buildNotification(reminder, isLockEnabled)).catch((error: unknown) => {
      logError(logger, 'scheduleNotification', error);
      rejectedIds.push(reminder.documentId);
    });
  }
  return rejectedIds;
}

/**
 * Reconciles the phone's pending and delivered notifications with the reminders in the database.
 * While `appLock` is enabled, they show no document content.
 */
export function createReminderScheduler(
  dependencies: SchedulerDependencies,
  appLock: AppLock,
): ReminderScheduler {
  const { appLifecycle, clock, events, notificationPermission } = dependencies;
  // A force stop on Android cancels the alarms, while their notifications are still listed.
  let hasScheduledSinceLaunch = false;
  let failedIds: readonly string[] = [];

  function setFailedIds(newIds: readonly string[]): void {
    const documentIds = [...failedIds, ...newIds];
    failedIds = newIds;
    if (documentIds.length > 0) events.emit('reminderStatusChanged', { documentIds });
  }

  /** Returns the document ids of the `nextReminders` that the notifier rejected. */
  async function updateNotifications(
    trackedReminders: readonly Reminder[],
    nextReminders: readonly Reminder[],
  ): Promise<string[]> {
    const isLockEnabled = appLock.getState().isEnabled;
    const remainingIds = await removeOutdatedNotifications(
      dependencies,
      trackedReminders,
      isLockEnabled,
    );
    const missingReminders = hasScheduledSinceLaunch
      ? nextReminders.filter(({ documentId }) => !remainingIds.has(documentId))
      : nextReminders;
    if (missingReminders.length === 0) return [];
    if ((await notificationPermission.getStatus()) !== 'granted') return [];

    const rejectedIds = await scheduleNotifications(dependencies, missingReminders, isLockEnabled);
    hasScheduledSinceLaunch ||= rejectedIds.length === 0;
    return rejectedIds;
  }

  async function reconcileNotifications(): Promise<void> {
    const reminders = await listReminders(dependencies);
    const currentTime = clock.getTime();
    const passedReminders = reminders.filter(({ time }) => time <= currentTime);
    const nextReminders = reminders
      .filter(({ time }) => time > currentTime)
      .slice(0, MAX_PENDING_COUNT);
    const trackedReminders = [...passedReminders, ...nextReminders];

    try {
      setFailedIds(await updateNotifications(trackedReminders, nextReminders));
    } catch (error) {
      setFailedIds(nextReminders.map(({ documentId }) => documentId));
      throw error;
    }
    await writeSchedule(dependencies, trackedReminders);
    // The loop retries a pass that rejects.
    if (failedIds.length > 0)
      throw new Error(`${failedIds.length} notifications could not be scheduled`);
  }

  const loop = createBackgroundLoop(dependencies, 'reconcileNotifications', reconcileNotifications);
  events.on('documentsChanged', loop.requestPass);
  events.on('detailsChanged', loop.requestPass);
  appLock.subscribe(loop.requestPass);
  // The permission and the time zone change while the app is in the background.
  appLifecycle.subscribe((state) => {
    if (state === 'active') loop.requestPass();
  });
  return { ...loop, hasFailed: (documentId) => failedIds.includes(documentId) };
}
