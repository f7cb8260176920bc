import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { updateDocuments } from '@/lib/features/documents/updateDocuments';
import { formatDateTime } from '@/lib/i18n/format';
import { encodeFakeImage } from '@/test/fakes/fakeFiles';
import { editEntry, exportBackupBytes } from '@/test/support/backups';
import { pressControl } from '@/test/support/pressControl';
import { renderApp } from '@/test/support/renderApp';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

let services;

beforeEach(async () => {
  services = await createTestDependencies();
});

async function startRestore(bytes) {
  const file = services.createIncomingFile('backup.zip', bytes);
  services.filePicker.pickArchive.mockResolvedValue([file]);
  renderApp(services, '/backup');
  await pressControl('Restore from backup');
}

it('passes the archive to the share sheet', async () => {
  await seedDocument(services);
  renderApp(services, '/backup');
  await screen.findByText('1 document');

  await pressControl('Export backup');

  await screen.findByText('Backup created');
  expect(services.shareSheet.shareFile).toHaveBeenCalledWith(
    expect.stringMatching(/\.zip$/),
    'application/zip',
  );
});

describe('the last backup in Settings', () => {
  async function exportFromSettings() {
    await seedDocument(services);
    renderApp(services, '/settings');
    await pressControl('Backup and restore');
    await screen.findByText('1 document');
    await pressControl('Export backup');
  }

  it('is the time of the export', async () => {
    await exportFromSettings();
    await screen.findByText('Backup created');

    await pressControl('Back');

    const expectedText = `Last backup created ${formatDateTime(services.clock.getTime())}`;
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['is cancelled', async () => 'cancelled', 'Backup created'],
    ['fails', () => Promise.reject(new Error('No activity')), 'The backup couldn’t be created'],
  ])('stays "never" if the share sheet %s', async (_description, shareFile, outcomeTitle) => {
    services.shareSheet.shareFile.mockImplementation(shareFile);
    await exportFromSettings();
    await screen.findByText(outcomeTitle);

    await pressControl('Back');

    expect(await screen.findByText('Last backup: never')).toBeOnTheScreen();
  });
});

it('reports the documents that a restore added', async () => {
  const sourceServices = await createTestDependencies();
  await seedDocument(sourceServices);

  await startRestore(await exportBackupBytes(sourceServices));

  expect(await screen.findByText('1 document added.')).toBeOnTheScreen();
});

it('names the cause when a file is not a backup', async () => {
  await startRestore(encodeFakeImage());

  expect(await screen.findByText(/isn’t a Wristfolio backup/)).toBeOnTheScreen();
});

it('offers only a restore when the library is empty', async () => {
  renderApp(services, '/backup');

  await screen.findByText('Bring your documents back');

  expect(screen.queryByRole('button', { name: 'Export backup' })).toBeNull();
});

it('explains what an imported original still contains', async () => {
  renderApp(services, '/backup');

  expect(await screen.findByText(/pages you removed, the areas you cropped/)).toBeOnTheScreen();
});

it('names the page that an export skipped', async () => {
  const { pages } = await seedDocument(services, { pages: [{}, {}] });
  await services.fileStore.delete(pages[1].sourcePath);
  renderApp(services, '/backup');

  await pressControl('Export backup');

  await screen.findByText('Backup created, with parts missing');
  expect(screen.getByText('The picture of page 2')).toBeOnTheScreen();
});

it('names the document that a restore skipped', async () => {
  const sourceServices = await createTestDependencies();
  await seedDocument(sourceServices);
  await seedDocument(sourceServices, { title: 'Ticket' });

  await startRestore(
    editEntry(await exportBackupBytes(sourceServices), 'document.json', () => '{'),
  );

  await screen.findByText('Backup partly restored');
  expect(screen.getByText('Ticket')).toBeOnTheScreen();
});

it('does not claim a restore when every document is already in the library', async () => {
  await seedDocument(services);

  await startRestore(await exportBackupBytes(services));

  await screen.findByText('1 document was already in your library.');
  expect(screen.queryByText('Backup restored')).toBeNull();
});

describe('a document that differs', () => {
  beforeEach(async () => {
    const { document } = await seedDocument(services);
    const bytes = await exportBackupBytes(services);
    await updateDocuments(services, [document.id], { notes: 'Mine' });
    await startRestore(bytes);
    await screen.findByText('1 document differs');
  });

  it('is kept beside the backup’s by default', async () => {
    await pressControl('Continue');

    expect(await screen.findByText('Kept both versions of 1 document.')).toBeOnTheScreen();
  });

  it('moves to Recently Deleted for Use the backup’s', async () => {
    await pressControl('Use the backup’s', 'radio');

    await pressControl('Continue');

    expect(await screen.findByText(/and moved yours to Recently Deleted/)).toBeOnTheScreen();
  });

  it('adds nothing after Cancel', async () => {
    await pressControl('Cancel');

    await screen.findByRole('button', { name: 'Restore from backup' });
    expect(await services.database.query('SELECT id FROM documents')).toHaveLength(1);
  });
});

describe('Back during an export', () => {
  let resumeExport;

  beforeEach(async () => {
    await seedDocument(services);
    const { openWriter } = services.fileStore;
    const resumed = new Promise((resolve) => (resumeExport = resolve));
    services.fileStore.openWriter = (path) => resumed.then(() => openWriter(path));
    renderApp(services, '/settings');
    await pressControl('Backup and restore');
    await pressControl('Export backup');
    await screen.findByText('Packing your documents');
    await act(async () => router.back());
    await screen.findByText('Stop the export?');
  });

  it('continues after Keep exporting', async () => {
    await pressControl('Keep exporting');
    await act(async () => resumeExport());

    expect(await screen.findByText('Backup created')).toBeOnTheScreen();
  });

  it('leaves and shares nothing after Stop exporting', async () => {
    await pressControl('Stop exporting');
    await act(async () => resumeExport());

    await waitFor(() => expect(screen.queryByText('A copy of your own')).toBeNull());
    expect(services.shareSheet.shareFile).not.toHaveBeenCalled();
  });

  it('closes the confirmation when the export finishes', async () => {
    await act(async () => resumeExport());

    await screen.findByText('Backup created');
    expect(screen.queryByText('Stop the export?')).toBeNull();
  });
});
