import { setExpiryDate, setReminder } from '@/lib/features/details/updateDetails';
import { updateDocuments } from '@/lib/features/documents/updateDocuments';
import { restoreDocuments, trashDocuments } from '@/lib/features/trash/trashActions';
import { getLocalTime } from '@/lib/foundation/values/calendarDate';
import { exportBackupBytes, restoreBackupBytes } from '@/test/support/backups';
import { createReminderFixture, HOUR_MS, REMINDER_TIME } from '@/test/support/reminderFixture';

let fixture;
let notifier;
beforeEach(async () => {
  fixture = await createReminderFixture();
  notifier = fixture.notifier;
});

describe('edits', () => {
  it('removes the notification when the reminder is turned off', async () => {
    const id = await fixture.addReminder();

    await setReminder(fixture.runtime, id, null);
    await fixture.waitForScheduler();

    expect(await notifier.list()).toEqual([]);
  });

  it('moves the notification with the expiry', async () => {
    const id = await fixture.addReminder();

    await setExpiryDate(fixture.runtime, id, '2028-06-30');
    await fixture.waitForScheduler();

    expect(fixture.listPendingTimes()).toEqual([getLocalTime('2028-05-31', 9)]);
  });

  it('reminds again when the expiry is extended after the delivery', async () => {
    const id = await fixture.addReminder();
    fixture.advanceClockTo(REMINDER_TIME + HOUR_MS);

    await setExpiryDate(fixture.runtime, id, '2028-06-30');
    await fixture.waitForScheduler();

    expect(await notifier.list()).toMatchObject([{ time: getLocalTime('2028-05-31', 9) }]);
  });

  it('updates the notification with a new title', async () => {
    const id = await fixture.addReminder();

    await updateDocuments(fixture.runtime, [id], { title: 'Old passport' });
    await fixture.waitForScheduler();

    expect(notifier.listPending()).toMatchObject([{ title: 'Old passport' }]);
  });

  it('keeps the notification while the expiry is read again after a page edit', async () => {
    await fixture.addReminder({ isExpiryManual: false });
    await fixture.runtime.database.query('DELETE FROM pages');

    await fixture.returnToForeground();

    expect(fixture.listPendingTimes()).toEqual([REMINDER_TIME]);
  });

  it('removes the notification when the edited pages have no expiry', async () => {
    await fixture.addReminder({ isExpiryManual: false });
    await fixture.runtime.database.query('DELETE FROM pages');
    await fixture.runtime.database.query('DELETE FROM unanalyzed_documents');

    await fixture.returnToForeground();

    expect(await notifier.list()).toEqual([]);
  });
});

describe('deletion and restore', () => {
  it.each([
    ['pending', REMINDER_TIME - HOUR_MS],
    ['delivered', REMINDER_TIME + HOUR_MS],
  ])('removes the %s notification of a deleted document', async (_state, time) => {
    const id = await fixture.addReminder();
    fixture.advanceClockTo(time);

    await trashDocuments(fixture.runtime, [id]);
    await fixture.waitForScheduler();

    expect(await notifier.list()).toEqual([]);
  });

  it('deletes the schedule of a deleted document', async () => {
    const id = await fixture.addReminder();

    await trashDocuments(fixture.runtime, [id]);
    await fixture.waitForScheduler();

    expect(await fixture.services.settingsStore.getItem('reminderSchedule')).toBe('{}');
  });

  it('schedules again after a restore from Recently Deleted', async () => {
    const id = await fixture.addReminder();
    await trashDocuments(fixture.runtime, [id]);
    await fixture.waitForScheduler();

    await restoreDocuments(fixture.runtime, [id]);
    await fixture.waitForScheduler();

    expect(fixture.listPendingTimes()).toEqual([REMINDER_TIME]);
  });

  it('schedules the reminders of a restored backup', async () => {
    await fixture.addReminder();
    const backupBytes = await exportBackupBytes(fixture.runtime);
    await fixture.runtime.deleteAllData();
    await fixture.waitForScheduler();

    await restoreBackupBytes({ ...fixture.services, ...fixture.runtime }, backupBytes);
    await fixture.waitForScheduler();

    expect(fixture.listPendingTimes()).toEqual([REMINDER_TIME]);
  });

  it('keeps the notification through a recovery', async () => {
    await fixture.addReminder();

    await fixture.runtime.recoverLibrary();
    await fixture.waitForScheduler();

    expect(fixture.listPendingTimes()).toEqual([REMINDER_TIME]);
  });

  it('removes every notification on Delete All Data', async () => {
    await fixture.addReminder();

    await fixture.runtime.deleteAllData();
    await fixture.waitForScheduler();

    expect(await notifier.list()).toEqual([]);
  });
});

describe('the app lock', () => {
  it('replaces the title and expiry of a pending notification', async () => {
    const id = await fixture.addReminder();

    await fixture.runtime.appLock.setEnabled(true);
    await fixture.waitForScheduler();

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
    await fixture.addReminder();
    fixture.advanceClockTo(REMINDER_TIME + HOUR_MS);

    await fixture.runtime.appLock.setEnabled(true);
    await fixture.waitForScheduler();

    expect(await notifier.list()).toEqual([]);
  });

  it('removes the titled notification of a document whose expiry is being read again', async () => {
    await fixture.addReminder({ isExpiryManual: false });
    await fixture.runtime.database.query('DELETE FROM pages');

    await fixture.runtime.appLock.setEnabled(true);
    await fixture.waitForScheduler();

    expect(await notifier.list()).toEqual([]);
  });

  it('restores the title when it is turned off', async () => {
    await fixture.runtime.appLock.setEnabled(true);
    await fixture.addReminder();

    await fixture.runtime.appLock.setEnabled(false);
    await fixture.waitForScheduler();

    expect(notifier.listPending()).toMatchObject([{ title: 'Passport' }]);
  });
});
