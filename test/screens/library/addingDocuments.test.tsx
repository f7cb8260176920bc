import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createPdfFile } from '@/test/support/drafts';
import { renderLibrary, typeQuery, waitForCards } from '@/test/support/libraryScreen';
import { pressControl } from '@/test/support/pressControl';
import { renderApp } from '@/test/support/renderApp';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

let services;

beforeEach(async () => {
  services = await createTestDependencies();
});

it('offers to restore a backup into an empty Library', async () => {
  renderApp(services);

  await pressControl('Restore a backup');

  expect(await screen.findByRole('heading', { name: 'Backup and restore' })).toBeOnTheScreen();
});

describe('a document that is saved', () => {
  beforeEach(async () => {
    await seedDocument(services, { title: 'Lease' });
    await seedDocument(services, { title: 'Visa', isFavorite: true });
    await renderLibrary(services);
  });

  async function saveSharedFile(title) {
    await act(async () => services.shareReceiver.emit([createPdfFile(services)]));
    await screen.findByTestId('page-tile');
    await pressControl('Save');
    fireEvent.changeText(await screen.findByTestId('title-input'), title);
    await pressControl('Save');
    await screen.findByRole('button', { name: 'Edit Pages' });
    await act(async () => router.back());
  }

  it('clears a filter that would hide it', async () => {
    await pressControl('Favorites', 'radio');
    await waitForCards(['Visa']);

    await saveSharedFile('Ticket');

    await waitForCards(['Ticket', 'Visa', 'Lease']);
  });

  it('clears a search that would hide it', async () => {
    typeQuery('visa');
    await waitForCards(['Visa']);

    await saveSharedFile('Ticket');

    await waitForCards(['Ticket', 'Visa', 'Lease']);
  });

  it('keeps a search that finds it', async () => {
    typeQuery('visa');
    await waitForCards(['Visa']);

    await saveSharedFile('Visa photo');

    await waitForCards(['Visa photo', 'Visa']);
  });
});
