import { act, screen } from '@testing-library/react-native';

import { shellStrings } from '@/lib/i18n/strings';
import { createImageFile } from '@/test/support/drafts';
import { pressControl } from '@/test/support/pressControl';
import { renderApp } from '@/test/support/renderApp';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

it('explains a database from a newer version', async () => {
  const services = await createTestDependencies();
  await services.sqlDriver.execute('PRAGMA user_version = 999');

  renderApp(services);

  expect(await screen.findByText('Update Wristfolio')).toBeOnTheScreen();
});

it('explains a database that fails to open, and deletes no file', async () => {
  const services = await createTestDependencies();
  const { pages } = await seedDocument(services);
  jest.spyOn(services.sqlDriver, 'query').mockRejectedValue(new Error('disk I/O error'));

  renderApp(services);

  expect(await screen.findByText(shellStrings.openFailedTitle)).toBeOnTheScreen();
  expect(await services.fileStore.exists(pages[0].sourcePath)).toBe(true);
});

it('opens the Library when Retry follows a failed launch', async () => {
  const services = await createTestDependencies();
  jest.spyOn(services.sqlDriver, 'query').mockRejectedValueOnce(new Error('disk I/O error'));
  renderApp(services);

  await pressControl('Retry');

  expect(await screen.findByText('Scan or import your first document')).toBeOnTheScreen();
});

it('returns from an unknown link to the Library', async () => {
  renderApp(await createTestDependencies(), '/no-such-screen');

  await pressControl('Back to Library');

  expect(await screen.findByText('Scan or import your first document')).toBeOnTheScreen();
});

describe('a screen that throws while it renders', () => {
  async function renderCrashingDetail() {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const services = await createTestDependencies();
    // The Info tab cannot format this date.
    const { document } = await seedDocument(services, { updatedAt: 9e15 });
    renderApp(services, `/documents/${document.id}`);
    await pressControl('Info', 'tab');
  }

  afterEach(() => jest.mocked(console.error).mockRestore());

  it('is replaced by an explanation', async () => {
    await renderCrashingDetail();

    expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  });

  it('returns to the Library', async () => {
    await renderCrashingDetail();

    await pressControl('Back to Library');

    expect(await screen.findByTestId('document-card')).toBeOnTheScreen();
  });
});

it('opens a share after Android has recreated the activity', async () => {
  const services = await createTestDependencies();
  renderApp(services);
  await screen.findByText('Scan or import your first document');
  screen.unmount();
  renderApp(services);
  await screen.findByText('Scan or import your first document');

  await act(async () => services.shareReceiver.emit([createImageFile(services)]));

  expect(await screen.findByTestId('page-tile')).toBeOnTheScreen();
});
