import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listDrafts } from '@/lib/features/drafts/draftRows';
import {
  createImageFile,
  createLockedPdfFile,
  createPdfFile,
  PAPER_PHOTO,
  pausePdfRendering,
} from '@/test/support/drafts';
import { pressControl } from '@/test/support/pressControl';
import { renderApp } from '@/test/support/renderApp';
import { createTestDependencies } from '@/test/support/testDependencies';

const STORAGE_FULL_ERROR = new Error('database or disk is full');

let services;

beforeEach(async () => {
  services = await createTestDependencies();
});

async function importFromLibrary(files) {
  services.filePicker.pickDocuments.mockResolvedValue(files);
  renderApp(services);
  await pressControl('Import');
  await pressControl('Files');
}

describe('Scan', () => {
  it('asks for the camera on first use, then reviews the scanned pages', async () => {
    services.cameraPermission.getStatus.mockResolvedValue('undetermined');
    services.documentScanner.scanPages.mockResolvedValue([createImageFile(services)]);

    renderApp(services, '/scan');

    expect(await screen.findByTestId('page-tile')).toBeOnTheScreen();
    expect(services.cameraPermission.request).toHaveBeenCalledTimes(1);
  });

  it('presents one scanner when Scan is tapped twice', async () => {
    services.documentScanner.scanPages.mockReturnValue(new Promise(() => {}));
    renderApp(services);
    const scanButton = await screen.findByRole('button', { name: 'Scan' });

    await act(async () => fireEvent.press(scanButton));
    await act(async () => fireEvent.press(scanButton));

    await screen.findByText('Opening the scanner', { exact: false });
    expect(services.documentScanner.scanPages).toHaveBeenCalledTimes(1);
  });

  it('opens Settings when the camera is denied', async () => {
    services.cameraPermission.getStatus.mockResolvedValue('denied');
    renderApp(services, '/scan');

    await pressControl('Open Settings');

    expect(services.cameraPermission.openSettings).toHaveBeenCalled();
  });

  it('scans once the app returns with camera access', async () => {
    services.cameraPermission.getStatus.mockResolvedValueOnce('denied');
    services.documentScanner.scanPages.mockResolvedValue([createImageFile(services)]);
    renderApp(services, '/scan');
    await screen.findByText('Camera access is off');

    await act(async () => services.appLifecycle.emit('active'));

    expect(await screen.findByTestId('page-tile')).toBeOnTheScreen();
  });

  it('takes a plain photo when the scanner is unavailable', async () => {
    services.documentScanner.scanPages.mockRejectedValue(new Error('No Play services'));
    services.photoPicker.takePhoto.mockResolvedValue([createImageFile(services)]);
    renderApp(services, '/scan');

    await pressControl('Take a photo');

    expect(await screen.findByTestId('page-tile')).toBeOnTheScreen();
  });

  it('straightens a plain photo of paper', async () => {
    services.documentScanner.scanPages.mockRejectedValue(new Error('No Play services'));
    services.photoPicker.takePhoto.mockResolvedValue([createImageFile(services, PAPER_PHOTO)]);
    renderApp(services, '/scan');

    await pressControl('Take a photo');

    expect(await screen.findByText(/straightened and cleaned/)).toBeOnTheScreen();
  });

  it('returns to the Library when the scan is cancelled', async () => {
    renderApp(services, '/scan');

    expect(await screen.findByText('Scan or import your first document')).toBeOnTheScreen();
  });
});

describe('Import', () => {
  it('names a rejected file and its cause, and creates nothing', async () => {
    await importFromLibrary([createLockedPdfFile(services)]);

    expect(await screen.findByText("This file can't be opened")).toBeOnTheScreen();
    expect(screen.getByText('statement.pdf is protected by a password.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    await waitFor(async () => expect(await listDrafts(services.database)).toEqual([]));
  });

  it('shows the imported pages and the progress while the rest render', async () => {
    pausePdfRendering(services, 1);

    await importFromLibrary([createPdfFile(services, 200)]);

    expect(await screen.findByText('Importing page 2 of 200')).toBeOnTheScreen();
    expect(screen.getAllByTestId('page-tile')).toHaveLength(1);
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('removes the unfinished file on Cancel', async () => {
    pausePdfRendering(services, 1);
    await importFromLibrary([createPdfFile(services, 200)]);
    await screen.findByText('Importing page 2 of 200');

    await pressControl('Cancel');

    expect(await screen.findByText('No pages')).toBeOnTheScreen();
  });

  it('asks before Cancel discards a paused import', async () => {
    jest.spyOn(services.imageProcessor, 'transformImage').mockRejectedValue(STORAGE_FULL_ERROR);
    await importFromLibrary([createImageFile(services)]);
    await screen.findByText('Import paused');

    await pressControl('Cancel');

    expect(await screen.findByText('Discard the waiting pages?')).toBeOnTheScreen();
    expect(await listDrafts(services.database)).toHaveLength(1);
  });

  it('does not report a failed database write as full storage', async () => {
    const file = createImageFile(services);
    jest.spyOn(services.sqlDriver, 'run').mockRejectedValue(new Error('disk I/O error'));

    await importFromLibrary([file]);

    expect(await screen.findByText('The import stopped')).toBeOnTheScreen();
    expect(screen.queryByText('Not enough storage')).toBeNull();
  });

  it('opens Page Review for a share that arrived before the launch', async () => {
    services.shareReceiver.subscribe = (listener) => listener([createPdfFile(services)]);

    renderApp(services);

    expect(await screen.findByTestId('page-tile')).toBeOnTheScreen();
  });
});
