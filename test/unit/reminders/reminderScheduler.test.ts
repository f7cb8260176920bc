import { setExpiryDate, setReminder } from '@/lib/features/details/updateDetails';
import { updateDocuments } from '@/lib/features/documents/updateDocuments';
import { listReminders, writeSchedule } from '@/lib/features/reminders/reminders';
import { MAX_PENDING_COUNT } from '@/lib/features/reminders/reminderScheduler';
import { restoreDocuments, trashDocuments } from '@/lib/features/trash/trashActions';
import { addDays, getLocalTime } from '@/lib/foundation/values/calendarDate';
import { formatCalendarDate } from '@/lib/i18n/values';
import { createRuntime } from '@/lib/runtime/runtime';
import { createFakeServices } from '@/test/fakes/fakeServices';
import { exportBytes, restoreBytes } from '@/test/support/backups';
import { registerCleanup } from '@/test/support/cleanups';
import { seedDetails } from '@/test/support/details';
import { seedDocument } from '@/test/support/seedDocument';

const HOUR_MS = 3_600_000;
const EXPIRY_DATE = '2027-06-30';
const REMINDER_TIME = getLocalTime('2027-05-31', 9);

let services;
let runtime;
let notifier;

async function launchApp() {
  const launchedRuntime = await createRuntime(services);
  registerCleanup(launchedRuntime.stopBackgroundWork);
  runtime = launchedRuntime;
  await runtime.reminderScheduler.start();
  await waitForScheduler();
}

function waitForScheduler() {
  return runtime.reminderScheduler.waitUntilIdle();
}

async function returnToForeground() {
  services.appLifecycle.emit('active');
  await waitForScheduler();
}

function advanceTo(time: number) {
  services.clock.advance(time - services.clock.getTime());
}

async function addReminder({ date = EXPIRY_DATE, isExpiryManual = true } = {}) {
  const { document } = await seedDocument(runtime, { title: 'Passport' });
  await seedDetails(runtime, document.id, { expiry: { date, wording: null }, isExpiryManual });
  await setReminder(runtime, document.id, 30);
  await waitForScheduler();
  return document.id;
}

/** Leaves the state of a reminder that was scheduled for `time`, in another time zone. */
async function addReminderInOtherZone(time: number) {
  await addReminder();
  const [notification] = notifier.listPending();
  const [reminder] = await listReminders(runtime);
  await notifier.schedule({ ...notification, time });
  await writeSchedule(runtime, [{ ...reminder, time }]);
}

const listPendingTimes = () => notifier.listPending().map(({ time }) => time);

beforeEach(async () => {
  services = await createFakeServices();
  notifier = services.notifier;
  await launchApp();
});

describe('scheduling', () => {
  it('schedules nothing for an expiry without a reminder', async () => {
    const { document } = await seedDocument(runtime);

    await setExpiryDate(runtime, document.id, EXPIRY_DATE);
    await waitForScheduler();

    expect(await notifier.list()).toEqual([]);
  });

  it('schedules the title and expiry for 9:00 local time on the chosen day', async () => {
    const id = await addReminder();

    expect(notifier.listPending()).toEqual([
      {
        id,
        title: 'Passport',
        body: `Expires on ${formatCalendarDate(EXPIRY_DATE)}.`,
        time: REMINDER_TIME,
      },
    ]);
  });

  it('schedules nothing for a reminder time that has passed', async () => {
    await addReminder({ date: '2027-01-20' });

    expect(notifier.schedule).not.toHaveBeenCalled();
  });

  it('leaves an unchanged notification alone', async () => {
    await addReminder();

    await returnToForeground();

    expect(notifier.schedule).toHaveBeenCalledTimes(1);
  });

  it('schedules again at launch, in case a force stop cancelled the alarm', async () => {
    await addReminder();

    await launchApp();

    expect(notifier.schedule).toHaveBeenCalledTimes(2);
  });

  it('does not repeat a notification that was delivered and cleared', async () => {
    const id = await addReminder();
    advanceTo(REMINDER_TIME + HOUR_MS);
    await notifier.remove(id);

    await launchApp();

    expect(notifier.schedule).toHaveBeenCalledTimes(1);
  });

  it('schedules the other reminders when the phone refuses one', async () => {
    const scheduleNotification = notifier.schedule.getMockImplementation();
    notifier.schedule.mockImplementation((notification) =>
      notification.time === REMINDER_TIME
        ? Promise.reject(new Error('Too many alarms'))
        : scheduleNotification(notification),
    );
    await addReminder();

    const laterId = await addReminder({ date: '2027-09-30' });

    expect(notifier.listPending()).toMatchObject([{ id: laterId }]);
  });

  it("reports a reminder as failed when the phone's notifications cannot be listed", async () => {
    notifier.list = () => Promise.reject(new Error('Service unavailable'));

    const documentId = await addReminder();

    expect(runtime.reminderScheduler.hasFailed(documentId)).toBe(true);
  });

  it('keeps a delivered notification', async () => {
    await addReminder();
    advanceTo(REMINDER_TIME + HOUR_MS);

    await returnToForeground();

    expect(notifier.listDelivered()).toHaveLength(1);
  });

  it('schedules when the phone is too full to record the schedule', async () => {
    jest.spyOn(services.settingsStore, 'setItem').mockRejectedValue(new Error('Disk is full'));

    await addReminder();

    expect(listPendingTimes()).toEqual([REMINDER_TIME]);
  });
});

describe('more reminders than iOS keeps', () => {
  let latestId;

  beforeEach(async () => {
    latestId = await addReminder({ date: addDays(EXPIRY_DATE, MAX_PENDING_COUNT) });
    for (let index = 0; index < MAX_PENDING_COUNT; index++) {
      await addReminder({ date: addDays(EXPIRY_DATE, index) });
    }
  });

  it('schedules only the nearest', () => {
    const pendingIds = notifier.listPending().map(({ id }) => id);

    expect(pendingIds).toHaveLength(MAX_PENDING_COUNT);
    expect(pendingIds).not.toContain(latestId);
  });

  it('schedules the next one after a delivery', async () => {
    advanceTo(REMINDER_TIME);

    await returnToForeground();

    expect(notifier.listPending().map(({ id }) => id)).toContain(latestId);
  });
});

describe('the permission', () => {
  beforeEach(() => services.notificationPermission.getStatus.mockResolvedValue('undetermined'));

  it('is never requested in the background', async () => {
    await addReminder();

    expect(services.notificationPermission.request).not.toHaveBeenCalled();
  });

  it('is needed to schedule', async () => {
    await addReminder();

    expect(notifier.schedule).not.toHaveBeenCalled();
  });

  it('takes effect on the return from Settings', async () => {
    await addReminder();
    services.notificationPermission.getStatus.mockResolvedValue('granted');

    await returnToForeground();

    expect(listPendingTimes()).toEqual([REMINDER_TIME]);
  });
});

describe('edits', () => {
  it('removes the notification when the reminder is turned off', async () => {
    const id = await addReminder();

    await setReminder(runtime, id, null);
    await waitForScheduler();

    expect(await notifier.list()).toEqual([]);
  });

  it('moves the notification with the expiry', async () => {
    const id = await addReminder();

    await setExpiryDate(runtime, id, '2028-06-30');
    await waitForScheduler();

    expect(listPendingTimes()).toEqual([getLocalTime('2028-05-31', 9)]);
  });

  it('reminds again when the expiry is extended after the delivery', async () => {
    const id = await addReminder();
    advanceTo(REMINDER_TIME + HOUR_MS);

    await setExpiryDate(runtime, id, '2028-06-30');
    await waitForScheduler();

    expect(await notifier.list()).toMatchObject([{ time: getLocalTime('2028-05-31', 9) }]);
  });

  it('follows a new title', async () => {
    const id = await addReminder();

    await updateDocuments(runtime, [id], { title: 'Old passport' });
    await waitForScheduler();

    expect(notifier.listPending()).toMatchObject([{ title: 'Old passport' }]);
  });

  it('keeps the notification while the expiry is read again after a page edit', async () => {
    await addReminder({ isExpiryManual: false });
    await runtime.database.query('DELETE FROM pages');

    await returnToForeground();

    expect(listPendingTimes()).toEqual([REMINDER_TIME]);
  });

  it('removes the notification when the edited pages have no expiry', async () => {
    await addReminder({ isExpiryManual: false });
    await runtime.database.query('DELETE FROM pages');
    await runtime.database.query('DELETE FROM unanalyzed_documents');

    await returnToForeground();

    expect(await notifier.list()).toEqual([]);
  });
});

describe('deletion and restore', () => {
  it.each([
    ['pending', REMINDER_TIME - HOUR_MS],
    ['delivered', REMINDER_TIME + HOUR_MS],
  ])('removes the %s notification of a deleted document', async (_state, time) => {
    const id = await addReminder();
    advanceTo(time);

    await trashDocuments(runtime, [id]);
    await waitForScheduler();

    expect(await notifier.list()).toEqual([]);
  });

  it('forgets the schedule of a deleted document', async () => {
    const id = await addReminder();

    await trashDocuments(runtime, [id]);
    await waitForScheduler();

    expect(await services.settingsStore.getItem('reminderSchedule')).toBe('{}');
  });

  it('schedules again after a restore from Recently Deleted', async () => {
    const id = await addReminder();
    await trashDocuments(runtime, [id]);
    await waitForScheduler();

    await restoreDocuments(runtime, [id]);
    await waitForScheduler();

    expect(listPendingTimes()).toEqual([REMINDER_TIME]);
  });

  it('schedules the reminders of a restored backup', async () => {
    await addReminder();
    const backupBytes = await exportBytes(runtime);
    await runtime.deleteAllData();
    await waitForScheduler();

    await restoreBytes({ ...services, ...runtime }, backupBytes);
    await waitForScheduler();

    expect(listPendingTimes()).toEqual([REMINDER_TIME]);
  });

  it('keeps the notification through a recovery', async () => {
    await addReminder();

    await runtime.recoverLibrary();
    await waitForScheduler();

    expect(listPendingTimes()).toEqual([REMINDER_TIME]);
  });

  it('removes every notification on Delete All Data', async () => {
    await addReminder();

    await runtime.deleteAllData();
    await waitForScheduler();

    expect(await notifier.list()).toEqual([]);
  });
});

describe('the app lock', () => {
  it('replaces the title and expiry of a pending notification', async () => {
    const id = await addReminder();

    await runtime.appLock.setEnabled(true);
    await waitForScheduler();

    expect(await notifier.list()).toEqual([
      {
        id,
        title: 'Expiry reminder',
        body: 'Tap to see which document is expiring.',
        time: REMINDER_TIME,
      },
    ]);
  });

  it('removes a delivered notification that has the title', async () => {
    await addReminder();
    advanceTo(REMINDER_TIME + HOUR_MS);

    await runtime.appLock.setEnabled(true);
    await waitForScheduler();

    expect(await notifier.list()).toEqual([]);
  });

  it('removes the titled notification of a document whose expiry is being read again', async () => {
    await addReminder({ isExpiryManual: false });
    await runtime.database.query('DELETE FROM pages');

    await runtime.appLock.setEnabled(true);
    await waitForScheduler();

    expect(await notifier.list()).toEqual([]);
  });

  it('restores the title when it is turned off', async () => {
    await runtime.appLock.setEnabled(true);
    await addReminder();

    await runtime.appLock.setEnabled(false);
    await waitForScheduler();

    expect(notifier.listPending()).toMatchObject([{ title: 'Passport' }]);
  });
});

describe('a change of time zone', () => {
  it('moves the notification to 9:00 in the new zone', async () => {
    await addReminderInOtherZone(REMINDER_TIME - 6 * HOUR_MS);

    await returnToForeground();

    expect(listPendingTimes()).toEqual([REMINDER_TIME]);
  });

  it('does not repeat a notification that was delivered further east', async () => {
    await addReminderInOtherZone(REMINDER_TIME - 6 * HOUR_MS);
    advanceTo(REMINDER_TIME - HOUR_MS);

    await returnToForeground();

    expect(listPendingTimes()).toEqual([]);
  });

  it('keeps the notification if 9:00 has already passed in the new zone', async () => {
    await addReminderInOtherZone(REMINDER_TIME + 6 * HOUR_MS);
    advanceTo(REMINDER_TIME + HOUR_MS);

    await returnToForeground();

    expect(listPendingTimes()).toEqual([REMINDER_TIME + 6 * HOUR_MS]);
  });
});
