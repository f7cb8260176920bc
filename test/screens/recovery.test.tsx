import { screen } from '@testing-library/react-native';

import { storeLockEnabled } from '@/lib/features/lock/lockSetting';
import { DAMAGE_FUNCTIONS, zeroRootPage } from '@/test/support/databaseDamage';
import { pressControl } from '@/test/support/pressControl';
import { renderApp } from '@/test/support/renderApp';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

let services;
beforeEach(async () => {
  services = await createTestDependencies();
  await seedDocument(services);
});

async function confirmDeleteAllData() {
  await pressControl('Delete All Data');
  await screen.findByText('Delete all data?');
  await pressControl('Delete All Data');
}

describe.each([
  ['stops the launch', DAMAGE_FUNCTIONS['without its header']],
  ['the running app finds', (damagedServices) => zeroRootPage(damagedServices, 'documents')],
])('damage that %s', (_description, damageDatabase) => {
  beforeEach(async () => {
    await damageDatabase(services);
    renderApp(services);
  });

  it('reports that no document could be read after Recover my pages', async () => {
    await pressControl('Recover my pages');

    expect(await screen.findByText(/^No document could be read/)).toBeOnTheScreen();
  });

  it('opens Backup and restore after Restore a backup', async () => {
    await screen.findByText('Your library is damaged');

    await pressControl('Restore a backup');

    expect(await screen.findByRole('heading', { name: 'Backup and restore' })).toBeOnTheScreen();
  });

  it('starts empty after Delete All Data', async () => {
    await confirmDeleteAllData();

    await screen.findByText('Scan or import your first document');
    expect(await services.fileStore.list('sources')).toEqual([]);
  });
});

it('lists the salvaged documents', async () => {
  await zeroRootPage(services, 'documents_by_created');
  renderApp(services);

  await pressControl('Recover my pages');

  expect(await screen.findByTestId('document-card')).toHaveTextContent(/Lease/);
});

it('recovers nothing without authentication if the lock’s flag cannot be read', async () => {
  await storeLockEnabled(services, true);
  await zeroRootPage(services, 'preferences');
  services.authenticator.authenticate.mockResolvedValue('cancelled');
  renderApp(services);

  await pressControl('Recover my pages');

  await screen.findByRole('button', { name: 'Recover my pages' });
  expect(await services.fileStore.exists('damaged-databases')).toBe(false);
});

it('reports a recovery that fails because storage is full', async () => {
  await DAMAGE_FUNCTIONS['without its header'](services);
  jest.spyOn(services.databaseFiles, 'createReplacement').mockRejectedValue(new Error('ENOSPC'));
  renderApp(services);

  await pressControl('Recover my pages');

  expect(await screen.findByText('Not enough storage')).toBeOnTheScreen();
});
