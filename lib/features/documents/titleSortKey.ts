import { isPunctuation, listTokenValues } from '@/lib/features/search/tokens';

/**
 * Returns a key for `title` whose byte order is the order of Title A–Z. Case, accents and
 * punctuation are ignored. Each number is prefixed with its digit count, so "Scan 9" sorts before
 * "Scan 10".
 */
export function getTitleSortKey(title: string): string {
  return listTokenValues(title)
    .filter((value) => !isPunctuation(value))
    .join(' ')
    .replace(/0*(\d+)/g, (_, digits: string) => String(digits.length).padStart(2, '0') + digits);
}
