import { useEffect, useState } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import type { ShareSelection } from '@/lib/features/sharing/shareSelection';
import { CancellationError } from '@/lib/foundation/errors/cancellation';
import { logError } from '@/lib/services/logger';

import type { ShareChoice } from './useExport';

interface Estimate extends ShareChoice {
  byteCount: number | null;
}

/**
 * Returns the estimated size of `selection` in `format` and `quality`: undefined while it is
 * pending, and null if estimating failed. No estimate runs while `isPaused`.
 */
export function useByteCountEstimate(
  selection: ShareSelection,
  { format, quality }: ShareChoice,
  isPaused: boolean,
): number | null | undefined {
  const runtime = useRuntime();
  const [estimates, setEstimates] = useState<readonly Estimate[]>([]);
  const estimate = estimates.find((entry) => entry.format === format && entry.quality === quality);
  const isNeeded = !isPaused && estimate === undefined;

  useEffect(() => {
    if (!isNeeded) return;
    const abortController = new AbortController();
    const { signal } = abortController;
    const storeEstimate = (byteCount: number | null): void =>
      setEstimates((previousEstimates) => [...previousEstimates, { format, quality, byteCount }]);
    void import('@/lib/features/sharing/estimateByteCount')
      .then(({ estimateByteCount }) =>
        estimateByteCount(runtime, selection, { format, quality, signal }),
      )
      .then(
        (byteCount) => storeEstimate(byteCount > 0 ? byteCount : null),
        (error: unknown) => {
          if (error instanceof CancellationError) return;
          // The export shows the user the same error.
          logError(runtime.logger, 'estimateByteCount', error);
          storeEstimate(null);
        },
      );
    return () => abortController.abort();
  }, [runtime, selection, format, quality, isNeeded]);

  return estimate?.byteCount;
}
