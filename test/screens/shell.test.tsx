import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '@/test/support/renderApp';
import { createTestDependencies } from '@/test/support/testDependencies';

it('explains a database from a newer version', async () => {
  const services = await createTestDependencies();
  await services.sqlDriver.execute('PRAGMA user_version = 999');

  renderApp(services);

  expect(await screen.findByText('Update Wristfolio')).toBeOnTheScreen();
});

it('opens the Library when Retry follows a failed launch', async () => {
  const services = await createTestDependencies();
  jest.spyOn(services.sqlDriver, 'query').mockRejectedValueOnce(new Error('disk I/O error'));
  renderApp(services);

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Scan or import your first document')).toBeOnTheScreen();
});

it('leads from an unknown link back to the Library', async () => {
  renderApp(await createTestDependencies(), '/no-such-screen');

  fireEvent.press(await screen.findByRole('button', { name: 'Back to Library' }));

  expect(await screen.findByText('Scan or import your first document')).toBeOnTheScreen();
});
