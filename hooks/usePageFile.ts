import { useEffect, useState } from 'react';

import { isPageEdited, type PageImage } from '@/lib/features/pages/page';
import { ensureVariant, getVariantPath, type PageVariant } from '@/lib/features/pages/pageFiles';
import { isStorageFullError } from '@/lib/foundation/errors/storageFull';
import type { Runtime } from '@/lib/runtime/runtime';
import { logError } from '@/lib/services/logger';

import { useRuntime } from './useRuntime';

export const FREE_SPACE_POLL_INTERVAL_MS = 2000;
const MIN_FREE_BYTE_COUNT = 1e6;

/**
 * With `source`, storage is full, and the source image of an unedited page replaces its variant.
 */
type Status = 'stored' | 'rendering' | 'rendered' | 'source' | 'storageFull' | 'failed';

interface PageFile {
  status: Status;
  /** The file to show, or null while there is none. */
  path: string | null;
  /** The handler for a load error of the file at `path`. */
  recoverFile: () => void;
}

// Two pictures can request the same missing file concurrently, such as a filter's tile and the
// preview's underlay.
const rendersByUri = new Map<string, Promise<string>>();

function renderVariantOnce(
  runtime: Runtime,
  page: PageImage,
  variant: PageVariant,
): Promise<string> {
  const uri = runtime.fileStore.getUri(getVariantPath(page, variant));
  const render =
    rendersByUri.get(uri) ??
    ensureVariant(runtime, page, variant).finally(() => rendersByUri.delete(uri));
  rendersByUri.set(uri, render);
  return render;
}

function getFailureStatus(error: unknown, page: PageImage): Status {
  if (!isStorageFullError(error)) return 'failed';
  return isPageEdited(page) ? 'storageFull' : 'source';
}

/**
 * Returns the file of `variant` for `page`, and renders it if it is missing. After a failure, it
 * retries when storage is freed, the app becomes active or a document changes.
 */
export function usePageFile(page: PageImage, variant: PageVariant): PageFile {
  const runtime = useRuntime();
  const path = getVariantPath(page, variant);
  const [recovery, setRecovery] = useState<{ path: string; status: Status } | null>(null);
  // A recycled list row keeps its state, so `recovery` applies only to its own `path`.
  const status = recovery?.path === path ? recovery.status : 'stored';

  // No event reports freed storage, so this polls. Each new `recovery` schedules the next check.
  useEffect(() => {
    if (status !== 'storageFull') return;
    const { clock, fileStore, logger } = runtime;
    return clock.schedule(() => {
      fileStore.getAvailableByteCount().then(
        (byteCount) => setRecovery(byteCount < MIN_FREE_BYTE_COUNT ? { path, status } : null),
        (error) => logError(logger, 'getAvailableByteCount', error),
      );
    }, FREE_SPACE_POLL_INTERVAL_MS);
  }, [runtime, recovery, path, status]);

  // A restore can repair the source, and memory can be available when the app becomes active again.
  useEffect(() => {
    if (status !== 'failed') return;
    const resetRecovery = (): void => setRecovery(null);
    const unsubscribe = runtime.appLifecycle.subscribe((state) => {
      if (state === 'active') resetRecovery();
    });
    runtime.events.on('documentsChanged', resetRecovery);
    return () => {
      unsubscribe();
      runtime.events.off('documentsChanged', resetRecovery);
    };
  }, [runtime, status]);

  function recoverFile(): void {
    if (status === 'source') return setRecovery({ path, status: 'storageFull' });
    if (status !== 'stored') return setRecovery({ path, status: 'failed' });
    setRecovery({ path, status: 'rendering' });
    renderVariantOnce(runtime, page, variant).then(
      () => setRecovery({ path, status: 'rendered' }),
      (error: unknown) => {
        logError(runtime.logger, 'ensureVariant', error);
        setRecovery({ path, status: getFailureStatus(error, page) });
      },
    );
  }

  const shownPaths: Partial<Record<Status, string>> = {
    stored: path,
    rendered: path,
    source: page.sourcePath,
  };
  return { status, path: shownPaths[status] ?? null, recoverFile };
}
