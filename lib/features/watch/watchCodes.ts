import { getModuleMatrix } from '@/lib/features/codes/storedMatrices';
import type { RankedCode } from '@/lib/features/passes/codeEntries';
import { listPassDays, type Pass } from '@/lib/features/passes/pass';
import { formatWatchCodeLabel } from '@/lib/i18n/watchCodes';

import type { WatchCode, WatchPass } from './messages';
import { getWatchCodeFormat } from './watchCodeFormat';

/**
 * Returns the fields of `pass` that the watch shows, once for each of its days. The watch selects
 * the next one, as it does among the legs of a flight.
 */
function listWatchPasses(pass: Pass): WatchPass[] {
  const { heading, title, route, time, passenger, gate, seat } = pass;
  const dates = pass.date === null ? [null] : listPassDays(pass);
  return dates.map((date) => ({ heading, title, route, date, time, passenger, gate, seat }));
}

/** Returns a key of the fields of `code` and `passes` that the watch shows. */
export function getCodeKey({ code, passes }: RankedCode): string {
  const { format, value, payloadBase64, symbologyIdentifier, eciMarkers } = code;
  const symbolFields = [format, value, payloadBase64, symbologyIdentifier, eciMarkers];
  return JSON.stringify([symbolFields, passes.flatMap(listWatchPasses)]);
}

/**
 * Keeps one of `codes` for each `getCodeKey`. Every page of a booking can print the same advert.
 */
export function removeDuplicateCodes(codes: readonly RankedCode[]): RankedCode[] {
  return [...new Map(codes.map((code) => [getCodeKey(code), code])).values()];
}

/** Leaves out each of `codes` that cannot be redrawn. */
export async function encodeWatchCodes(
  codes: readonly RankedCode[],
  documentTitle: string,
): Promise<WatchCode[]> {
  const watchCodes: WatchCode[] = [];
  for (const { code, passes } of codes) {
    const moduleMatrix = await getModuleMatrix(code);
    if (!moduleMatrix) continue;
    watchCodes.push({
      format: getWatchCodeFormat(code.format),
      value: code.value,
      label: formatWatchCodeLabel({ code, passes }, documentTitle),
      moduleMatrix,
      ...(passes.length > 0 && { passes: passes.flatMap(listWatchPasses) }),
    });
  }
  return watchCodes;
}
