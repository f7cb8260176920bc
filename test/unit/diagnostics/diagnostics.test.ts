import { recordDiagnostics, recordLibraryUsage } from '@/lib/features/diagnostics/diagnostics';
import { getDocument } from '@/lib/features/documents/documentRows';
import { updateDocuments } from '@/lib/features/documents/updateDocuments';
import { updateSettings } from '@/lib/features/settings/settings';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';
import { waitUntil } from '@/test/support/waitUntil';

async function launchWithDiagnostics() {
  const dependencies = await createTestDependencies();
  await updateSettings(dependencies, { diagnosticsEnabled: true });
  recordLibraryUsage(dependencies);
  return { dependencies, ...(await seedDocument(dependencies)) };
}

it('sends nothing by default', async () => {
  const dependencies = await createTestDependencies();

  await recordDiagnostics(dependencies, { name: 'appLaunched' });

  expect(dependencies.diagnosticsSink.send).not.toHaveBeenCalled();
});

it('reports an edit without the content or the id of the document', async () => {
  const { dependencies, document } = await launchWithDiagnostics();

  await updateDocuments(dependencies, [document.id], { title: 'Diagnosis' });

  const { send } = dependencies.diagnosticsSink;
  await waitUntil(() => send.mock.calls.length === 2);
  const [[launchEvent], [editEvent]] = send.mock.calls;
  expect(editEvent).toEqual({
    name: 'documentsChanged',
    documentCount: 1,
    installId: launchEvent.installId,
    time: dependencies.clock.getTime(),
  });
});

it('saves an edit while the sink fails', async () => {
  const { dependencies, document } = await launchWithDiagnostics();
  dependencies.diagnosticsSink.send.mockRejectedValue(new Error('Network request failed'));

  await updateDocuments(dependencies, [document.id], { title: 'Renamed' });

  expect(await getDocument(dependencies.database, document.id)).toMatchObject({ title: 'Renamed' });
});

it('does not reject when the sink does', async () => {
  const { dependencies } = await launchWithDiagnostics();
  dependencies.diagnosticsSink.send.mockRejectedValue(new Error('Network request failed'));

  const recordPromise = recordDiagnostics(dependencies, { name: 'screenCrashed' });

  await expect(recordPromise).resolves.toBeUndefined();
});
