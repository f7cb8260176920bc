import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { trashDocuments } from '@/lib/features/trash/trashActions';
import { RETRY_DELAY_MS } from '@/lib/foundation/async/backgroundLoop';
import { getLocalTime } from '@/lib/foundation/values/calendarDate';
import { exportBackupBytes } from '@/test/support/backups';
import { seedDetails } from '@/test/support/details';
import { pressControl } from '@/test/support/pressControl';
import { renderApp, renderLockedApp } from '@/test/support/renderApp';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

let services;

async function seedPassport(dependencies, { date = '2027-06-30', reminderDayCount = null } = {}) {
  const { document } = await seedDocument(dependencies, { title: 'Passport' });
  const expiry = date && { date, wording: null };
  await seedDetails(dependencies, document.id, { expiry, isExpiryManual: true, reminderDayCount });
  return document.id;
}

async function renderPassport(options) {
  renderApp(services, `/documents/${await seedPassport(services, options)}?tab=info`);
  await screen.findByText('Remind me');
}

function setPermission(status) {
  services.notificationPermission.getStatus.mockResolvedValue(status);
}

function setPromptResult(status) {
  setPermission('undetermined');
  services.notificationPermission.request.mockImplementation(async () => setPermission(status));
}

function waitForNotificationOn(date) {
  return waitFor(() =>
    expect(services.notifier.listPending()).toMatchObject([{ time: getLocalTime(date, 9) }]),
  );
}

beforeEach(async () => {
  services = await createTestDependencies();
});

describe('Remind me', () => {
  it('asks for no permission while it is off', async () => {
    setPermission('undetermined');

    await renderPassport();

    expect(screen.getByRole('switch', { name: 'Remind me' })).not.toBeChecked();
    expect(services.notificationPermission.request).not.toHaveBeenCalled();
  });

  it('schedules 30 days before, once the user allows notifications', async () => {
    setPromptResult('granted');
    await renderPassport();

    await pressControl('Remind me', 'switch');

    await waitForNotificationOn('2027-05-31');
    expect(await screen.findByText('30 days before')).toBeOnTheScreen();
  });

  it('reports that the system rejected the notification', async () => {
    services.notifier.schedule.mockRejectedValue(new Error('Too many alarms'));
    await renderPassport();

    await pressControl('Remind me', 'switch');

    expect(await screen.findByText('Not scheduled yet')).toBeOnTheScreen();
    expect(screen.queryByText('30 days before')).not.toBeOnTheScreen();
  });

  it('shows the lead time again once a retry has succeeded', async () => {
    services.notifier.schedule.mockRejectedValueOnce(new Error('Too many alarms'));
    await renderPassport();
    await pressControl('Remind me', 'switch');
    await screen.findByText('Not scheduled yet');

    await act(async () => services.clock.advance(RETRY_DELAY_MS));

    expect(await screen.findByText('30 days before')).toBeOnTheScreen();
  });

  it('reschedules for another lead time', async () => {
    await renderPassport({ reminderDayCount: 30 });
    await pressControl(/^Reminder,/);

    await pressControl('7 days before', 'radio');

    await waitForNotificationOn('2027-06-23');
  });

  it('is enabled after a missing expiry is chosen', async () => {
    services.datePicker.pickDate.mockResolvedValue('2027-06-30');
    await renderPassport({ date: null });
    await pressControl('Remind me', 'switch');

    await pressControl('Choose a date');

    await waitForNotificationOn('2027-05-31');
  });

  it('has no switch once the document has expired', async () => {
    await renderPassport({ date: '2026-12-31' });

    expect(screen.getByText('Too late for a reminder')).toBeOnTheScreen();
    expect(screen.queryByRole('switch', { name: 'Remind me' })).toBeNull();
  });

  it('shows a reminder whose day has passed as past', async () => {
    await renderPassport({ date: '2027-01-20', reminderDayCount: 30 });

    expect(screen.getByText(/^Was set for/)).toBeOnTheScreen();
  });
});

describe('without the permission', () => {
  it('opens the system settings after a denial', async () => {
    setPromptResult('denied');
    await renderPassport();
    await pressControl('Remind me', 'switch');

    await pressControl('Open Settings');

    expect(services.notificationPermission.openSettings).toHaveBeenCalled();
  });

  it('warns when it is revoked later', async () => {
    await renderPassport({ reminderDayCount: 30 });
    await waitForNotificationOn('2027-05-31');
    setPermission('denied');

    await act(async () => services.appLifecycle.emit('active'));

    expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
  });

  it('offers to allow the reminders of a restored backup', async () => {
    const sourceServices = await createTestDependencies();
    await seedPassport(sourceServices, { reminderDayCount: 30 });
    const file = services.createIncomingFile('backup.zip', await exportBackupBytes(sourceServices));
    services.filePicker.pickArchive.mockResolvedValue([file]);
    setPromptResult('granted');
    renderApp(services, '/backup');
    await pressControl('Restore from backup');

    await pressControl('Allow notifications');

    await waitForNotificationOn('2027-05-31');
  });
});

describe('a tapped notification', () => {
  it('opens its document when it launches the app', async () => {
    services.notifier.tap(await seedPassport(services));

    renderApp(services);

    expect(await screen.findByText('Remind me')).toBeOnTheScreen();
  });

  it('opens its document after the unlock', async () => {
    services.notifier.tap(await seedPassport(services));
    await renderLockedApp(services);

    await pressControl('Unlock');

    expect(await screen.findByText('Remind me')).toBeOnTheScreen();
  });

  it('waits while a form has unsaved text', async () => {
    const { document } = await seedDocument(services);
    await renderPassport();
    fireEvent.changeText(screen.getByTestId('title-input'), 'Old passport');
    await screen.findByRole('button', { name: 'Save changes' });

    await act(async () => services.notifier.tap(document.id));

    expect(await screen.findByText(/opens when you finish here/)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Passport' })).toBeOnTheScreen();
  });

  it('explains a document that was deleted since', async () => {
    const documentId = await seedPassport(services);
    await trashDocuments(services, [documentId]);
    services.notifier.tap(documentId);

    renderApp(services);

    expect(await screen.findByText('Document not found')).toBeOnTheScreen();
  });
});
