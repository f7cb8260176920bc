import { screen, waitFor } from '@testing-library/react-native';

import { takeInterruptedCapture, trackCapture } from '@/lib/features/import/interruptedCapture';
import { createImageFile } from '@/test/support/drafts';
import { pressControl } from '@/test/support/pressControl';
import { renderApp, renderLockedApp } from '@/test/support/renderApp';
import { createTestDependencies } from '@/test/support/testDependencies';

const SCAN_MESSAGE = /closed during your scan/;

let services;

beforeEach(async () => {
  services = await createTestDependencies();
});

/** Starts a capture of `kind` that never finishes, and resolves once it is recorded. */
function interruptCapture(kind) {
  return new Promise((resolve) => {
    void trackCapture(services, kind, () => new Promise(() => resolve()));
  });
}

it('reports that a scan was lost when the activity is recreated behind the scanner', async () => {
  services.documentScanner.scanPages.mockReturnValue(new Promise(() => {}));
  renderApp(services, '/scan');
  await waitFor(() => expect(services.documentScanner.scanPages).toHaveBeenCalled());
  screen.unmount();

  renderApp(services);

  expect(await screen.findByText(SCAN_MESSAGE)).toBeOnTheScreen();
});

it('reports an interrupted scan after the unlock', async () => {
  await interruptCapture('scan');
  await renderLockedApp(services);

  await pressControl('Unlock');

  expect(await screen.findByText(SCAN_MESSAGE)).toBeOnTheScreen();
});

it('reports an interrupted scan only once', async () => {
  await interruptCapture('scan');

  renderApp(services);

  await screen.findByText(SCAN_MESSAGE);
  expect(await takeInterruptedCapture(services)).toBeNull();
});

it('does not count a finished scan as interrupted', async () => {
  services.documentScanner.scanPages.mockResolvedValue([createImageFile(services)]);

  renderApp(services, '/scan');

  await screen.findByTestId('page-tile');
  expect(await takeInterruptedCapture(services)).toBeNull();
});

it('reviews the photos of an interrupted picker', async () => {
  await interruptCapture('photos');
  services.photoPicker.takePendingPhotos.mockResolvedValue([createImageFile(services)]);

  renderApp(services);

  expect(await screen.findByTestId('page-tile')).toBeOnTheScreen();
});

it('reports that photos were lost if the picker has none', async () => {
  await interruptCapture('photos');

  renderApp(services);

  expect(await screen.findByText(/closed before your photos were added/)).toBeOnTheScreen();
});
