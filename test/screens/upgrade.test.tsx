import { act, screen } from '@testing-library/react-native';
import fs from 'node:fs';

import { createFakeServices } from '@/test/fakes/fakeServices';
import { renderApp } from '@/test/support/renderApp';

/**
 * Launches on a version 1 database, and pauses its upgrade until the returned function is called.
 */
async function launchWithPausedUpgrade() {
  const services = await createFakeServices(fs.readFileSync('test/fixtures/format-1/library.db'));
  const { execute } = services.sqlDriver;
  let resumeUpgrade;
  const resumption = new Promise((resolve) => (resumeUpgrade = resolve));
  services.sqlDriver.execute = async (sql) => {
    if (sql.startsWith('PRAGMA user_version =')) await resumption;
    return execute(sql);
  };
  renderApp(services);
  return resumeUpgrade;
}

it('shows progress while a stored library is upgraded', async () => {
  await launchWithPausedUpgrade();

  expect(await screen.findByRole('progressbar', { name: 'Updating your library' })).toBeVisible();
});

it('opens the Library when the upgrade has finished', async () => {
  const resumeUpgrade = await launchWithPausedUpgrade();
  await screen.findByText('Updating your library');

  await act(async () => resumeUpgrade());

  expect(await screen.findByTestId('search-input')).toBeVisible();
});
