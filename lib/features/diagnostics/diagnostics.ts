import { getSettings } from '@/lib/features/settings/settings';
import type { Dependencies } from '@/lib/foundation/dependencies';
import { logError } from '@/lib/services/logger';

const INSTALL_ID_KEY = 'diagnosticsInstallId';

/** No field has the type `string`, so that a document's content cannot enter an event. */
export type DiagnosticsEvent =
  | { name: 'appLaunched' }
  | { name: 'documentOpened' }
  | { name: 'documentsChanged'; documentCount: number }
  | { name: 'watchItemsChanged'; itemCount: number }
  | { name: 'actionFailed'; cause: 'storageFull' | 'other' }
  | { name: 'screenCrashed' };

type DiagnosticsDependencies = Dependencies<
  'settingsStore' | 'diagnosticsSink' | 'idGenerator' | 'clock' | 'logger'
>;

async function getInstallId({
  settingsStore,
  idGenerator,
}: DiagnosticsDependencies): Promise<string> {
  const storedId = await settingsStore.getItem(INSTALL_ID_KEY);
  if (storedId !== null) return storedId;
  const installId = idGenerator.createId();
  await settingsStore.setItem(INSTALL_ID_KEY, installId);
  return installId;
}

/** Sends `event` if the setting `diagnosticsEnabled` is true. Never rejects. */
export async function recordDiagnostics(
  dependencies: DiagnosticsDependencies,
  event: DiagnosticsEvent,
): Promise<void> {
  try {
    if (!(await getSettings(dependencies)).diagnosticsEnabled) return;
    const installId = await getInstallId(dependencies);
    await dependencies.diagnosticsSink.send({
      ...event,
      installId,
      time: dependencies.clock.getTime(),
    });
  } catch (error) {
    logError(dependencies.logger, 'recordDiagnostics', error);
  }
}

export function recordLibraryUsage(
  dependencies: DiagnosticsDependencies & Dependencies<'events'>,
): void {
  const { events } = dependencies;
  const recordEvent = (event: DiagnosticsEvent): void =>
    void recordDiagnostics(dependencies, event);

  recordEvent({ name: 'appLaunched' });
  events.on('documentOpened', () => recordEvent({ name: 'documentOpened' }));
  events.on('documentsChanged', ({ documentIds }) =>
    recordEvent({ name: 'documentsChanged', documentCount: documentIds.length }),
  );
  events.on('watchItemsChanged', ({ documentIds }) =>
    recordEvent({ name: 'watchItemsChanged', itemCount: documentIds.length }),
  );
}
