import { act, fireEvent, screen } from '@testing-library/react-native';

import { storeLockEnabled } from '@/lib/features/lock/lockSetting';
import { getSettings } from '@/lib/features/settings/settings';
import { encodeFakeImage } from '@/test/fakes/fakeFiles';
import { exportBytes } from '@/test/support/backups';
import { renderApp } from '@/test/support/renderApp';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

describe('Settings', () => {
  it('stores the sync image quality', async () => {
    const services = await createTestDependencies();
    renderApp(services, '/settings');

    fireEvent.press(await screen.findByRole('radio', { name: 'Compact' }));

    await screen.findByRole('radio', { name: 'Compact', checked: true });
    expect(await getSettings(services)).toMatchObject({ syncQuality: 'compact' });
  });

  it('shows no documents after Delete All Data is confirmed', async () => {
    const services = await createTestDependencies();
    await seedDocument(services);
    renderApp(services, '/settings');
    fireEvent.press(await screen.findByRole('button', { name: 'Delete All Data' }));
    await screen.findByText('Delete all data?');

    fireEvent.press(screen.getByRole('button', { name: 'Delete All Data' }));

    await screen.findByText('All data deleted');
    expect(await screen.findByText('0')).toBeOnTheScreen();
  });

  it('explains that the app lock needs a passcode', async () => {
    const services = await createTestDependencies();
    services.authenticator.authenticate.mockResolvedValue('unavailable');
    renderApp(services, '/settings');

    fireEvent.press(await screen.findByRole('switch', { name: 'App lock' }));

    expect(await screen.findByText('Set a passcode first')).toBeOnTheScreen();
  });
});

describe('Backup and restore', () => {
  it('hands the archive to the share sheet', async () => {
    const services = await createTestDependencies();
    await seedDocument(services);
    renderApp(services, '/backup');
    await screen.findByText('1 document');

    fireEvent.press(screen.getByRole('button', { name: 'Export backup' }));

    await screen.findByText('Backup created');
    expect(services.shareSheet.shareFile).toHaveBeenCalledWith(
      expect.stringMatching(/\.zip$/),
      'application/zip',
    );
  });

  it('says what a restore added', async () => {
    const oldPhone = await createTestDependencies();
    await seedDocument(oldPhone);
    const services = await createTestDependencies();
    const file = services.createIncomingFile('backup.zip', await exportBytes(oldPhone));
    services.filePicker.pickArchive.mockResolvedValue([file]);
    renderApp(services, '/backup');

    fireEvent.press(await screen.findByRole('button', { name: 'Restore from backup' }));

    expect(await screen.findByText('1 document added.')).toBeOnTheScreen();
  });

  it('names the cause when a file is not a backup', async () => {
    const services = await createTestDependencies();
    services.filePicker.pickArchive.mockResolvedValue([
      services.createIncomingFile('photo.zip', encodeFakeImage()),
    ]);
    renderApp(services, '/backup');

    fireEvent.press(await screen.findByRole('button', { name: 'Restore from backup' }));

    expect(await screen.findByText(/isn’t a Wristfolio backup/)).toBeOnTheScreen();
  });
});

describe('App lock', () => {
  async function createLockedServices() {
    const services = await createTestDependencies();
    await storeLockEnabled(services, true);
    services.authenticator.authenticate.mockResolvedValueOnce('cancelled');
    return services;
  }

  it('keeps a deep link behind the lock until it is unlocked', async () => {
    renderApp(await createLockedServices(), '/backup');
    const unlockButton = await screen.findByRole('button', { name: 'Unlock' });
    expect(screen.queryByText('Backup and restore')).toBeNull();

    fireEvent.press(unlockButton);

    expect(await screen.findByText('Backup and restore')).toBeOnTheScreen();
  });

  it('keeps a share behind the lock until it is unlocked', async () => {
    const services = await createLockedServices();
    renderApp(services);
    const unlockButton = await screen.findByRole('button', { name: 'Unlock' });
    const file = services.createIncomingFile('ticket.jpg', encodeFakeImage());
    await act(async () => services.shareReceiver.emit([file]));
    expect(screen.queryByText('Review pages', { includeHiddenElements: true })).toBeNull();

    fireEvent.press(unlockButton);

    expect(await screen.findByText('Review pages')).toBeOnTheScreen();
  });
});
