import { act, screen } from '@testing-library/react-native';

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
  it('keeps a deep link behind the lock until it is unlocked', async () => {
    await renderLockedApp(services, '/backup');
    expect(screen.queryByText('Backup and restore')).toBeNull();

    await pressControl('Unlock');

    expect(await screen.findByText('Backup and restore')).toBeOnTheScreen();
  });

  it('keeps a share behind the lock until it is unlocked', async () => {
    await renderLockedApp(services);
    const file = services.createIncomingFile('ticket.jpg', encodeFakeImage());
    await act(async () => services.shareReceiver.emit([file]));
    expect(screen.queryByText('Review pages', { includeHiddenElements: true })).toBeNull();

    await pressControl('Unlock');

    expect(await screen.findByText('Review pages')).toBeOnTheScreen();
  });
});
