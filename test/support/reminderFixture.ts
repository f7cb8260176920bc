import { setReminder } from '@/lib/features/details/updateDetails';
import { listReminders, writeSchedule } from '@/lib/features/reminders/reminders';
import { getLocalTime } from '@/lib/foundation/values/calendarDate';
import { createRuntime } from '@/lib/runtime/runtime';
import { createFakeServices } from '@/test/fakes/fakeServices';
import { registerCleanup } from '@/test/support/cleanups';
import { seedDetails } from '@/test/support/details';
import { seedDocument } from '@/test/support/seedDocument';

export const HOUR_MS = 3_600_000;
export const EXPIRY_DATE = '2027-06-30';
export const REMINDER_TIME = getLocalTime('2027-05-31', 9);

/** Launches a runtime whose only started worker is the reminder scheduler. */
export async function createReminderFixture() {
  const services = await createFakeServices();
  const { notifier } = services;
  let runtime;

  async function launchApp() {
    runtime = await createRuntime(services);
    registerCleanup(runtime.stopBackgroundWork);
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

  function advanceClockTo(time: number) {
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

  await launchApp();
  return {
    services,
    notifier,
    /** The runtime of the latest `launchApp`. */
    get runtime() {
      return runtime;
    },
    launchApp,
    waitForScheduler,
    returnToForeground,
    advanceClockTo,
    addReminder,
    addReminderInOtherZone,
    listPendingTimes,
  };
}
