import { describeCode } from '@/lib/features/codes/describeCode';
import type { RankedCode } from '@/lib/features/passes/codeEntries';
import type { Pass } from '@/lib/features/passes/pass';
import type { WatchPass } from '@/lib/features/watch/messages';

import { getCodeLabel } from './codes';
import { joinFields } from './format';
import { passStrings } from './strings';

/** Joins `passenger`, or else `title`, and `seat`: "Alex Rivera · 14A". */
export function formatPassHolder({ passenger, title, seat }: Pass): string {
  return joinFields([passenger ?? title, seat]);
}

/** Joins `title`, unless `formatPassHolder` shows it, and `heading`. The result can be empty. */
export function formatPassSubject({ passenger, title, heading }: Pass): string {
  return joinFields([passenger === null ? null : title, heading]);
}

export function formatRoute({ route }: WatchPass): string | undefined {
  return route ? `${route.origin} → ${route.destination}` : undefined;
}

/** Returns an empty string if both `gate` and `time` are missing. */
export function formatGateAndTime({ gate, time }: WatchPass): string {
  return joinFields([gate && passStrings.formatGate(gate), time]);
}

/** Returns `documentTitle` unless `code` is a pass, a link or a Wi-Fi network. */
export function formatWatchCodeLabel({ code, passes }: RankedCode, documentTitle: string): string {
  if (passes[0]) return formatPassHolder(passes[0]);
  const { kind } = describeCode(code);
  return kind === 'link' || kind === 'wifi' ? getCodeLabel(code) : documentTitle;
}
