import type { Rectangle } from '@/lib/services/geometry';
import type { RecognizedLine } from '@/lib/services/textRecognizer';

export type TextLine = Pick<RecognizedLine, 'text' | 'bounds' | 'angle'>;

export interface MergedLine extends TextLine {
  /** The readings that are indexed but not displayed. */
  alternateText?: string;
}

// Shorter upright text, such as "1" or "II", can be higher than wide.
const MIN_SIDEWAYS_LENGTH = 4;

export function getCenterX({ x, width }: Rectangle): number {
  return x + width / 2;
}

export function getCenterY({ y, height }: Rectangle): number {
  return y + height / 2;
}

export function getRight({ x, width }: Rectangle): number {
  return x + width;
}

/** Returns the value that `fraction` of `values` are below, or 0 if there are none. */
export function getQuantile(values: readonly number[], fraction: number): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  return sortedValues[Math.floor(fraction * values.length)] ?? 0;
}

export function getMedianHeight(lines: readonly TextLine[]): number {
  const heights = lines.map((line) => line.bounds.height);
  return getQuantile(heights, 0.5);
}

export function sortFromTop<Line extends TextLine>(lines: readonly Line[]): Line[] {
  return [...lines].sort((first, second) => getCenterY(first.bounds) - getCenterY(second.bounds));
}

/** Sorts `lines` by x if they are the cells of one row, and otherwise keeps their order. */
export function sortFromLeft<Line extends TextLine>(lines: readonly Line[]): Line[] {
  const sortedLines = [...lines].sort((first, second) => first.bounds.x - second.bounds.x);
  const isOneRow = sortedLines.every(({ bounds }, index) => {
    const nextLine = sortedLines[index + 1];
    return !nextLine || nextLine.bounds.x >= getCenterX(bounds);
  });
  return isOneRow ? sortedLines : [...lines];
}

export function getEnclosingBounds(lines: readonly TextLine[]): Rectangle {
  const x = Math.min(...lines.map(({ bounds }) => bounds.x));
  const y = Math.min(...lines.map(({ bounds }) => bounds.y));
  const right = Math.max(...lines.map(({ bounds }) => getRight(bounds)));
  const bottom = Math.max(...lines.map(({ bounds }) => bounds.y + bounds.height));
  return { x, y, width: right - x, height: bottom - y };
}

export function isUpright({ text, bounds, angle }: TextLine): boolean {
  if (angle !== undefined) return Math.abs(angle) < 45;
  return text.length < MIN_SIDEWAYS_LENGTH || bounds.width >= bounds.height;
}
