import { describeCode } from '@/lib/features/codes/describeCode';
import type { RankedCode } from '@/lib/features/passes/codeEntries';
import type { Pass } from '@/lib/features/passes/pass';
import type { WatchPass } from '@/lib/features/watch/messages';

import { getCodeLabel } from './codes';

/** Leaves out each of `fields` that is missing or empty. */
export function joinFields(fields: readonly (string | null | undefined)[]): string {
  return fields.filter(Boolean).join(' · ');
}

/** Such as "Alex Rivera · 14A". */
export function formatPassHolder({ passenger, title, seat }: Pass): string {
  return joinFields([passenger ?? title, seat]);
}

/** Such as "LIS to AMS · NW 482". It leaves out what `formatPassHolder` says, and can be empty. */
export function formatPassSubject({ passenger, title, heading }: Pass): string {
  return joinFields([passenger === null ? null : title, heading]);
}

/** Such as "LIS → AMS". */
export function formatRoute({ route }: WatchPass): string | undefined {
  return route ? `${route.origin} → ${route.destination}` : undefined;
}

/** Such as "Gate B12 · 09:25". It can be empty. */
export function formatGateAndTime({ gate, time }: WatchPass): string {
  return joinFields([gate && `Gate ${gate}`, time]);
}

/** Says what the code is for. A payload that means nothing to a reader gives `documentTitle`. */
export function formatWatchCodeLabel({ code, passes }: RankedCode, documentTitle: string): string {
  if (passes[0]) return formatPassHolder(passes[0]);
  const { kind } = describeCode(code);
  return kind === 'link' || kind === 'wifi' ? getCodeLabel(code) : documentTitle;
}
