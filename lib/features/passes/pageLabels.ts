import type { PageLine } from '@/lib/features/pages/pageTextFields';
import type { Rectangle } from '@/lib/services/geometry';

import { findLabels, type LabelKind } from './passLabels';

/** A value's format. `pattern` has the `g` flag. `parse` returns null to reject a match. */
export interface ValueFormat {
  pattern: RegExp;
  parse: (text: string, followingText: string) => string | null;
}

export interface LabeledValue {
  /** The label's bounds. */
  bounds: Rectangle;
  /** Null if the label has no value, or two that differ. */
  value: string | null;
}

interface Span {
  line: PageLine;
  start: number;
  end: number;
  bounds: Rectangle;
}

// Relative to the page's width.
const MAX_HORIZONTAL_GAP = 0.4;
// Relative to the taller line's height.
const MAX_VERTICAL_GAP_RATIO = 1.5;
// Relative to the label's height.
const GAP_TOLERANCE_RATIO = 0.4;
// Relative to the narrower span's width.
const MIN_OVERLAP_RATIO = 0.3;
const SEPARATOR_PATTERN = /^[\s:.#·|–-]*$/;

/** `line` has no word bounds, so those of the span are estimated from `start` and `end`. */
function createSpan(line: PageLine, start: number, end: number): Span {
  const characterWidth = line.bounds.width / line.text.length;
  const x = line.bounds.x + start * characterWidth;
  return { line, start, end, bounds: { ...line.bounds, x, width: (end - start) * characterWidth } };
}

function listValueSpans(line: PageLine, format: ValueFormat): (Span & { value: string })[] {
  return [...line.text.matchAll(format.pattern)].flatMap(({ 0: text, index }) => {
    const value = format.parse(text, line.text.slice(index + text.length));
    return value === null ? [] : [{ ...createSpan(line, index, index + text.length), value }];
  });
}

function hasHorizontalOverlap(first: Rectangle, second: Rectangle): boolean {
  const right = Math.min(first.x + first.width, second.x + second.width);
  const overlap = right - Math.max(first.x, second.x);
  return overlap >= MIN_OVERLAP_RATIO * Math.min(first.width, second.width);
}

/** Returns the distance from the center of `first` down to that of `second`. */
function getVerticalOffset(first: Rectangle, second: Rectangle): number {
  return second.y + second.height / 2 - (first.y + first.height / 2);
}

function isSameRow(first: Rectangle, second: Rectangle): boolean {
  return Math.abs(getVerticalOffset(first, second)) < Math.max(first.height, second.height) / 2;
}

/** Returns the value that `line` has at `offset`, after nothing but separators. */
function findValueAt(line: PageLine, offset: number, format: ValueFormat): string | null {
  const span = listValueSpans(line, format).find(({ start }) => start >= offset);
  return span && SEPARATOR_PATTERN.test(line.text.slice(offset, span.start)) ? span.value : null;
}

function findValueToRight(
  label: Span,
  lines: readonly PageLine[],
  format: ValueFormat,
): string | null {
  if (!SEPARATOR_PATTERN.test(label.line.text.slice(label.end))) return null;
  const right = label.bounds.x + label.bounds.width;
  const [nextLine] = lines
    .filter(({ bounds }) => bounds.x > label.bounds.x && isSameRow(label.bounds, bounds))
    .sort((first, second) => first.bounds.x - second.bounds.x);
  const isNear = nextLine && nextLine.bounds.x - right <= MAX_HORIZONTAL_GAP;
  return isNear ? findValueAt(nextLine, 0, format) : null;
}

/** Lists the values aligned with `label` in the next row down (`direction` 1) or up (-1). */
function listValuesInColumn(
  label: Span,
  lines: readonly PageLine[],
  format: ValueFormat,
  direction: 1 | -1,
): { value: string; gap: number }[] {
  const getGap = ({ bounds }: PageLine): number =>
    Math.abs(getVerticalOffset(label.bounds, bounds)) - (label.bounds.height + bounds.height) / 2;
  const [nextLine] = lines
    .filter(
      ({ bounds }) =>
        direction * getVerticalOffset(label.bounds, bounds) > 0 &&
        !isSameRow(label.bounds, bounds) &&
        hasHorizontalOverlap(label.bounds, bounds),
    )
    .sort((first, second) => getGap(first) - getGap(second));
  if (!nextLine) return [];
  const gap = getGap(nextLine);
  const lineHeight = Math.max(label.bounds.height, nextLine.bounds.height);
  if (gap > MAX_VERTICAL_GAP_RATIO * lineHeight) return [];
  return (
    listValueSpans(nextLine, format)
      .filter(({ bounds }) => hasHorizontalOverlap(label.bounds, bounds))
      // In a list, the next row's value follows its own label.
      .filter(({ start }) => !findLabels(nextLine.text).some(({ end }) => end <= start))
      .map(({ value }) => ({ value, gap }))
  );
}

/** Returns the one value that `values` has apart from null, or null if it has none or several. */
export function getOnlyValue(values: readonly (string | null)[]): string | null {
  const [value = null, ...otherValues] = new Set(values.filter((item) => item !== null));
  return otherValues.length === 0 ? value : null;
}

function findLabelValue(
  label: Span,
  lines: readonly PageLine[],
  format: ValueFormat,
): string | null {
  const inlineValue = findValueAt(label.line, label.end, format);
  if (inlineValue !== null) return inlineValue;

  const [valueAbove] = listValuesInColumn(label, lines, format, -1);
  // If a value is clearly nearer above the label, the page may print its labels under their values.
  const maxGap = (valueAbove?.gap ?? Infinity) + GAP_TOLERANCE_RATIO * label.bounds.height;
  const valuesBelow = listValuesInColumn(label, lines, format, 1).filter(
    ({ gap }) => gap <= maxGap,
  );
  const valueToRight = findValueToRight(label, lines, format);
  return getOnlyValue([valueToRight, ...valuesBelow.map(({ value }) => value)]);
}

/** Lists each label of `kind` in `lines`, with the value that is beside or under it. */
export function listLabeledValues(
  lines: readonly PageLine[],
  kind: LabelKind,
  format: ValueFormat,
): LabeledValue[] {
  return lines.flatMap((line) =>
    findLabels(line.text)
      .filter((label) => label.kind === kind)
      .map(({ start, end }) => {
        const label = createSpan(line, start, end);
        return { bounds: label.bounds, value: findLabelValue(label, lines, format) };
      }),
  );
}
