import type { DetectedCode } from '@/lib/features/codes/detectedCode';
import { isLinearFormat } from '@/lib/features/codes/moduleMatrix';

/** Ranks a code by `origin`, `isUrl` and `format`. A lower rank is more likely to be scanned. */
export function getCodeRank({ format, isUrl, origin }: DetectedCode): number {
  if (origin === 'typed') return 0;
  if (isUrl) return 3;
  return isLinearFormat(format) ? 2 : 1;
}
