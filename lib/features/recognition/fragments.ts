import type { TextLine } from './lineGeometry';
import { hasNonLatinScript } from './words';

const WORD_OR_NUMBER_PATTERN = /\p{L}{3}|\p{N}/u;
// A check mark, "M", "CA", "No" or "N/A".
const SHORT_VALUE_PATTERN = /^(?:x|\p{Lu}\p{L}?|\p{Lu}[./]\p{Lu}\.?)$/u;
// The vertical gap between a value and its label, relative to the label's height.
const MAX_LABEL_GAP_RATIO = 1.5;

/**
 * True if `text` has only symbols and runs of one or two letters, like OCR output for an ornament.
 */
export function isFragment(text: string): boolean {
  return !WORD_OR_NUMBER_PATTERN.test(text) && !hasNonLatinScript(text);
}

/** True if `text` is a fragment that does not match `SHORT_VALUE_PATTERN`. */
export function isNoise(text: string): boolean {
  return isFragment(text) && !SHORT_VALUE_PATTERN.test(text);
}

/**
 * True if one of `lines` that is not a fragment is in the row of `bounds` or in an adjacent row.
 */
export function hasLabel({ bounds }: TextLine, lines: readonly TextLine[]): boolean {
  return lines.some(({ text, bounds: { y, height } }) => {
    const gap = Math.max(y - (bounds.y + bounds.height), bounds.y - (y + height));
    return gap <= MAX_LABEL_GAP_RATIO * height && !isFragment(text);
  });
}
