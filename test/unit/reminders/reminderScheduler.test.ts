import { setExpiryDate } from '@/lib/features/details/updateDetails';
import { MAX_PENDING_COUNT } from '@/lib/features/reminders/reminderScheduler';
import { addDays } from '@/lib/foundation/values/calendarDate';
import { formatCalendarDate } from '@/lib/i18n/values';
import {
  createReminderFixture,
  EXPIRY_DATE,
  HOUR_MS,
  REMINDER_TIME,
} from '@/test/support/reminderFixture';
import { seedDocument } from '@/test/support/seedDocument';

let fixture;
let notifier;
beforeEach(async () => {
  fixture = await createReminderFixture();
  notifier = fixture.notifier;
});

describe('scheduling', () => {
  it('schedules nothing for an expiry without a reminder', async () => {
    const { document } = await seedDocument(fixture.runtime);

    await setExpiryDate(fixture.runtime, document.id, EXPIRY_DATE);
    await fixture.waitForScheduler();

    expect(await notifier.list()).toEqual([]);
  });

  it('schedules the title and expiry for 9:00 local time on the chosen day', async () => {
    const id = await fixture.addReminder();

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
    await fixture.addReminder({ date: '2027-01-20' });

    expect(notifier.schedule).not.toHaveBeenCalled();
  });

  it('does not reschedule an unchanged notification', async () => {
    await fixture.addReminder();

    await fixture.returnToForeground();

    expect(notifier.schedule).toHaveBeenCalledTimes(1);
  });

  it('schedules again at launch, in case a force stop cancelled the alarm', async () => {
    await fixture.addReminder();

    await fixture.launchApp();

    expect(notifier.schedule).toHaveBeenCalledTimes(2);
  });

  it('does not repeat a notification that was delivered and cleared', async () => {
    const id = await fixture.addReminder();
    fixture.advanceClockTo(REMINDER_TIME + HOUR_MS);
    await notifier.remove(id);

    await fixture.launchApp();

    expect(notifier.schedule).toHaveBeenCalledTimes(1);
  });

  it('schedules the other reminders when the notifier rejects one', async () => {
    const scheduleNotification = notifier.schedule.getMockImplementation();
    notifier.schedule.mockImplementation((notification) =>
      notification.time === REMINDER_TIME
        ? Promise.reject(new Error('Too many alarms'))
        : scheduleNotification(notification),
    );
    await fixture.addReminder();

    const laterId = await fixture.addReminder({ date: '2027-09-30' });

    expect(notifier.listPending()).toMatchObject([{ id: laterId }]);
  });

  it("reports a reminder as failed when the phone's notifications cannot be listed", async () => {
    notifier.list = () => Promise.reject(new Error('Service unavailable'));

    const documentId = await fixture.addReminder();

    expect(fixture.runtime.reminderScheduler.hasFailed(documentId)).toBe(true);
  });

  it('keeps a delivered notification', async () => {
    await fixture.addReminder();
    fixture.advanceClockTo(REMINDER_TIME + HOUR_MS);

    await fixture.returnToForeground();

    expect(notifier.listDelivered()).toHaveLength(1);
  });

  it('schedules when the phone is too full to record the schedule', async () => {
    jest
      .spyOn(fixture.services.settingsStore, 'setItem')
      .mockRejectedValue(new Error('Disk is full'));

    await fixture.addReminder();

    expect(fixture.listPendingTimes()).toEqual([REMINDER_TIME]);
  });
});

describe('more reminders than iOS keeps', () => {
  let latestId;

  beforeEach(async () => {
    latestId = await fixture.addReminder({ date: addDays(EXPIRY_DATE, MAX_PENDING_COUNT) });
    for (let index = 0; index < MAX_PENDING_COUNT; index++) {
      await fixture.addReminder({ date: addDays(EXPIRY_DATE, index) });
    }
  });

  it('schedules only the nearest', () => {
    const pendingIds = notifier.listPending().map(({ id }) => id);

    expect(pendingIds).toHaveLength(MAX_PENDING_COUNT);
    expect(pendingIds).not.toContain(latestId);
  });

  it('schedules the next one after a delivery', async () => {
    fixture.advanceClockTo(REMINDER_TIME);

    await fixture.returnToForeground();

    expect(notifier.listPending().map(({ id }) => id)).toContain(latestId);
  });
});

describe('the permission', () => {
  beforeEach(() =>
    fixture.services.notificationPermission.getStatus.mockResolvedValue('undetermined'),
  );

  it('is never requested in the background', async () => {
    await fixture.addReminder();

    expect(fixture.services.notificationPermission.request).not.toHaveBeenCalled();
  });

  it('is needed to schedule', async () => {
    await fixture.addReminder();

    expect(notifier.schedule).not.toHaveBeenCalled();
  });

  it('takes effect on the return from Settings', async () => {
    await fixture.addReminder();
    fixture.services.notificationPermission.getStatus.mockResolvedValue('granted');

    await fixture.returnToForeground();

    expect(fixture.listPendingTimes()).toEqual([REMINDER_TIME]);
  });
});

describe('a change of time zone', () => {
  it('moves the notification to 9:00 in the new zone', async () => {
    await fixture.addReminderInOtherZone(REMINDER_TIME - 6 * HOUR_MS);

    await fixture.returnToForeground();

    expect(fixture.listPendingTimes()).toEqual([REMINDER_TIME]);
  });

  it('does not repeat a notification that was delivered further east', async () => {
    await fixture.addReminderInOtherZone(REMINDER_TIME - 6 * HOUR_MS);
    fixture.advanceClockTo(REMINDER_TIME - HOUR_MS);

    await fixture.returnToForeground();

    expect(fixture.listPendingTimes()).toEqual([]);
  });

  it('keeps the notification if 9:00 has already passed in the new zone', async () => {
    await fixture.addReminderInOtherZone(REMINDER_TIME + 6 * HOUR_MS);
    fixture.advanceClockTo(REMINDER_TIME + HOUR_MS);

    await fixture.returnToForeground();

    expect(fixture.listPendingTimes()).toEqual([REMINDER_TIME + 6 * HOUR_MS]);
  });
});
