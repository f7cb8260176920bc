import type { DetectedCode } from '@/lib/features/codes/detectedCode';
import { isLinearFormat } from '@/lib/features/codes/moduleMatrix';

/** The code with the lower rank is the likelier one to be shown to a scanner. */
export function getCodeRank({ format, isUrl, origin }: DetectedCode): number {
  if (origin === 'typed') return 0;
  if (isUrl) return 3;
  return isLinearFormat(format) ? 2 : 1;
}
