import { act, screen, waitFor } from '@testing-library/react-native';

import { getSettings } from '@/lib/features/settings/settings';
import { encodeFakeImage } from '@/test/fakes/fakeFiles';
import { pressControl } from '@/test/support/pressControl';
import { renderApp, renderLockedApp } from '@/test/support/renderApp';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

let services;

beforeEach(async () => {
  services = await createTestDependencies();
});

describe('Settings', () => {
  it('stores the sync image quality', async () => {
    renderApp(services, '/settings');

    await pressControl('Compact', 'radio');

    await screen.findByRole('radio', { name: 'Compact', checked: true });
    expect(await getSettings(services)).toMatchObject({ syncQuality: 'compact' });
  });

  it('shows no documents after Delete All Data is confirmed', async () => {
    await seedDocument(services);
    renderApp(services, '/settings');
    await pressControl('Delete All Data');
    await screen.findByText('Delete all data?');

    await pressControl('Delete All Data');

    await screen.findByText('All data deleted');
    expect(await screen.findByText('0')).toBeOnTheScreen();
  });

  it('explains that the app lock needs a passcode', async () => {
    services.authenticator.authenticate.mockResolvedValue('unavailable');
    renderApp(services, '/settings');

    await pressControl('App lock', 'switch');

    expect(await screen.findByText('Set a passcode first')).toBeOnTheScreen();
  });
});

describe('App lock', () => {
  async function receiveShareWhileLocked() {
    await renderLockedApp(services);
    const file = services.createIncomingFile('ticket.jpg', encodeFakeImage());
    await act(async () => services.shareReceiver.emit([file]));
  }

  it('hides a deep link’s screen while locked', async () => {
    await renderLockedApp(services, '/backup');

    expect(screen.queryByText('Backup and restore')).toBeNull();
  });

  it('shows a deep link’s screen after the unlock', async () => {
    await renderLockedApp(services, '/backup');

    await pressControl('Unlock');

    expect(await screen.findByText('Backup and restore')).toBeOnTheScreen();
  });

  it('does not access the camera for a deep link to Scan while locked', async () => {
    await renderLockedApp(services, '/scan');

    expect(services.cameraPermission.getStatus).not.toHaveBeenCalled();
  });

  it('presents the scanner for a deep link to Scan after the unlock', async () => {
    await renderLockedApp(services, '/scan');

    await pressControl('Unlock');

    await waitFor(() => expect(services.documentScanner.scanPages).toHaveBeenCalledTimes(1));
  });

  it('does not open a share while locked', async () => {
    await receiveShareWhileLocked();

    expect(screen.queryByText('Review pages', { includeHiddenElements: true })).toBeNull();
  });

  it('opens a share after the unlock', async () => {
    await receiveShareWhileLocked();

    await pressControl('Unlock');

    expect(await screen.findByText('Review pages')).toBeOnTheScreen();
  });
});
