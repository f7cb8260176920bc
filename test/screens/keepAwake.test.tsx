import { act, screen, waitFor } from '@testing-library/react-native';

import { exportBackupBytes } from '@/test/support/backups';
import { createPdfFile, pausePdfRendering } from '@/test/support/drafts';
import { pressControl } from '@/test/support/pressControl';
import { renderApp } from '@/test/support/renderApp';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

let services;
let activeTags;

beforeEach(async () => {
  services = await createTestDependencies();
  activeTags = new Set();
  services.keepAwake.activate.mockImplementation(async (tag) => activeTags.add(tag));
  services.keepAwake.deactivate.mockImplementation(async (tag) => activeTags.delete(tag));
});

/** Returns the function that resumes the import. */
async function startPausedImport() {
  const { resume } = pausePdfRendering(services, 1);
  services.filePicker.pickDocuments.mockResolvedValue([createPdfFile(services, 2)]);
  renderApp(services);
  await pressControl('Import');
  await pressControl('Files');
  await screen.findByText('Importing page 2 of 2');
  return resume;
}

it('keeps the display on during an import', async () => {
  await startPausedImport();

  expect(activeTags.size).toBe(1);
});

it('lets the display time out after an import', async () => {
  const resume = await startPausedImport();

  await act(async () => resume());

  await waitFor(() => expect(activeTags.size).toBe(0));
});

it('keeps the display on during a backup', async () => {
  await seedDocument(services);
  renderApp(services, '/backup');
  await screen.findByText('1 document');
  jest.spyOn(services.fileStore, 'openWriter').mockReturnValue(new Promise(() => {}));

  await pressControl('Export backup');

  await waitFor(() => expect(activeTags.size).toBe(1));
});

it('keeps the display on during a restore', async () => {
  const file = services.createIncomingFile('backup.zip', await exportBackupBytes(services));
  const deferredCopy = { byteCount: 0, write: () => new Promise(() => {}) };
  services.filePicker.pickArchive.mockResolvedValue([{ ...file, deferredCopy }]);
  renderApp(services, '/backup');

  await pressControl('Restore from backup');

  await waitFor(() => expect(activeTags.size).toBe(1));
});
