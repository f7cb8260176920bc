import type { Dependencies } from '@/lib/foundation/dependencies';
import { logError } from '@/lib/services/logger';

export type CaptureKind = 'scan' | 'photos';

type CaptureDependencies = Dependencies<'logger' | 'settingsStore'>;

const OPEN_CAPTURE_KEY = 'openCapture';

/** Stores `kind`. A failed write is only logged, so that scanning works on full storage. */
function storeOpenCapture(
  { logger, settingsStore }: CaptureDependencies,
  kind: CaptureKind | null,
): Promise<void> {
  return settingsStore
    .setItem(OPEN_CAPTURE_KEY, kind ?? '')
    .catch((error) => logError(logger, 'storeOpenCapture', error));
}

/**
 * Stores `kind` until `presentScreen` settles. It never settles if Android kills the app or its
 * activity while the scanner or a picker is in the foreground.
 */
export async function trackCapture<Result>(
  dependencies: CaptureDependencies,
  kind: CaptureKind,
  presentScreen: () => Promise<Result>,
): Promise<Result> {
  await storeOpenCapture(dependencies, kind);
  try {
    return await presentScreen();
  } finally {
    await storeOpenCapture(dependencies, null);
  }
}

/** Returns and clears the kind of a `trackCapture` call that has not settled. */
export async function takeInterruptedCapture(
  dependencies: CaptureDependencies,
): Promise<CaptureKind | null> {
  const kind = await dependencies.settingsStore.getItem(OPEN_CAPTURE_KEY);
  if (kind !== 'scan' && kind !== 'photos') return null;
  await storeOpenCapture(dependencies, null);
  return kind;
}
