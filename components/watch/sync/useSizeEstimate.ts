import { useEffect, useEffectEvent, useState } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import { MAX_ITEM_BYTES } from '@/lib/features/watch/messages';
import {
  estimatePayloadBytes,
  listMeasurableParts,
  measurePart,
  type MeasurablePart,
  type Measurement,
} from '@/lib/features/watch/sizeEstimate';
import type { SyncOptions } from '@/lib/features/watch/syncOptions';
import { getCopyName } from '@/lib/features/watch/watchCopies';
import type { WatchSelection } from '@/lib/features/watch/watchItem';
import { logError } from '@/lib/services/logger';

interface SizeEstimate {
  byteCount: number;
  /** The measurements of the selected clips and pages so far, by `MeasurablePart.id`. */
  measurements: ReadonlyMap<string, Measurement>;
}

/**
 * Returns an immediate estimate for `selection`, and refines it by measuring its clips and pages
 * sequentially.
 */
export function useSizeEstimate(options: SyncOptions, selection: WatchSelection): SizeEstimate {
  const runtime = useRuntime();
  const { quality } = selection;
  const [measurementsByKey, setMeasurementsByKey] = useState<Record<string, Measurement>>({});
  const getCacheKey = (part: MeasurablePart): string => `${part.id}/${getCopyName(part, quality)}`;

  const parts = listMeasurableParts(options, selection);
  const measurements = new Map<string, Measurement>();
  const byteCounts = new Map<string, number>();
  for (const part of parts) {
    const measurement = measurementsByKey[getCacheKey(part)];
    if (!measurement) continue;
    measurements.set(part.id, measurement);
    byteCounts.set(part.id, measurement.byteCount);
  }
  // Measuring stops once the measured parts alone exceed `MAX_ITEM_BYTES`.
  const minByteCounts = new Map(parts.map(({ id }) => [id, byteCounts.get(id) ?? 0]));
  const canFit = estimatePayloadBytes(options, selection, minByteCounts) <= MAX_ITEM_BYTES;
  const nextPart = canFit ? parts.find(({ id }) => !measurements.has(id)) : undefined;
  const nextKey = nextPart && getCacheKey(nextPart);

  const measureNextPart = useEffectEvent((key: string) => {
    if (!nextPart) return;
    void measurePart(runtime, nextPart, quality)
      .catch((error) => {
        logError(runtime.logger, 'measureWatchPart', error);
        // The part counts as the minimum size. Sending it shows the user the same error.
        return { byteCount: 0, tilePaths: [] };
      })
      .then((result) => setMeasurementsByKey((previous) => ({ ...previous, [key]: result })));
  });
  useEffect(() => {
    if (nextKey !== undefined) measureNextPart(nextKey);
  }, [nextKey]);

  return { byteCount: estimatePayloadBytes(options, selection, byteCounts), measurements };
}
