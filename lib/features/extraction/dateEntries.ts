import type { TextRange } from '@/lib/features/search/tokens';

import { findDates, type DateMatch } from './dateFormats';
import { classifyDateLabel, type DateRole } from './dateLabels';
import { findLabelAbove, getFoldedText, type Span } from './labels';
import type { TextRow } from './textRows';
import { isProse } from './vocabulary';

const MIN_TABLE_ROW_COUNT = 3;
// A date without a label or a time is accepted only with few other words in its cell.
const MAX_NEIGHBOR_WORD_COUNT = 5;
// The number of characters that are examined on each side of a date.
const CONTEXT_LENGTH = 120;

const TIME_PATTERN = /\d[:h][0-5]\d|\d ?(?:[ap]m|uhr)\b/;
export const RANGE_PATTERN =
  /^\s*(?:-|to|until|till|through|thru|bis(?: zum)?|al?|hasta(?: el)?|(?:jusqu')?au)[\s:]*$/;
// A letter's place and date, as in "Paris, le 3 mars 2026".
const DATELINE_PATTERN = /(?:^| {2})[a-zß][a-zß .-]{2,24}, (?:(?:den|le|a) )?$/;
const PREPOSITION_PATTERN =
  /\b(?:on|of|by|from|until|after|in|am|ab|vom|zum|bis|el|del?|desde|du|au) $/;

/** A date with the classification of its surrounding text. */
export interface DateEntry extends DateMatch {
  row: TextRow;
  role: DateRole | null;
  /** The words that determined `role`. */
  label: Span | null;
  isInSentence: boolean;
  hasTime: boolean;
}

type Labeling = Pick<DateEntry, 'role' | 'label'>;

const PLAIN_LABELING: Labeling = { role: 'plain', label: null };
const OTHER_LABELING: Labeling = { role: 'other', label: null };

function classifySpan(span: Span): Labeling | null {
  const label = classifyDateLabel(getFoldedText(span));
  return label && { role: label.role, label: { ...span, start: span.start + label.start } };
}

/** Classifies the text of `row` in `gap`: the date's own cell, or else the cell before it. */
function readLabelBeside(row: TextRow, gap: TextRange): Labeling | null {
  const spans = row.cells
    .filter(({ start, end }) => start < gap.end && end > gap.start)
    .map(({ start, end }) => ({
      row,
      start: Math.max(start, gap.start),
      end: Math.min(end, gap.end),
    }))
    .filter((span) => /[a-z\d]/.test(getFoldedText(span)));
  const [lastSpan, previousSpan] = spans.reverse();
  if (!lastSpan) return null;
  const labeling = classifySpan(lastSpan);
  // The last cell can be a weekday or a time, or the second word of a label.
  const isIncomplete = !labeling && /^[^a-z]*(?:[a-z]+[^a-z]*)?$/.test(getFoldedText(lastSpan));
  return isIncomplete && previousSpan
    ? classifySpan({ ...lastSpan, start: previousSpan.start })
    : labeling;
}

/** Classifies `span`, which is above a date. `spanRowDates` are the dates in the row of `span`. */
function readLabelAbove(
  span: Span,
  spanRowDates: readonly DateMatch[],
  hasTime: boolean,
): Labeling | null {
  const text = getFoldedText(span);
  const hasOwnDate = spanRowDates.some(({ start }) => start >= span.start && start <= span.end + 2);
  const labeling = hasOwnDate ? null : classifySpan(span);
  const isSentence = isProse(text) && labeling?.role !== 'expiry';
  // A cash register prints its timestamp under an arbitrary line.
  if (hasTime) return isSentence || labeling?.role === 'other' ? null : labeling;
  if (!isSentence) return labeling;
  // An unfinished sentence continues with the date.
  return /[.!?:]$/.test(text) ? null : OTHER_LABELING;
}

/**
 * Assigns roles to `first` and `last`, the ends of a range such as "valid from 1 May to 30 June".
 */
function labelRange(first: DateEntry, last: DateEntry): DateEntry[] {
  const { role, label, row } = first;
  if (!label || (role !== 'validFrom' && role !== 'expiry')) {
    return [
      { ...first, role: role ?? 'validFrom' },
      { ...last, ...OTHER_LABELING },
    ];
  }
  const rangeLabel = label.row === row ? { ...label, end: last.start } : label;
  return [
    { ...first, role: 'validFrom' },
    { ...last, role: 'expiry', label: rangeLabel },
  ];
}

/** `lacksContext` is true if `date` has neither a label nor a time. */
function isInSentence({ foldedText }: TextRow, date: DateMatch, lacksContext: boolean): boolean {
  const leadingText = foldedText.slice(Math.max(0, date.start - CONTEXT_LENGTH), date.start);
  const precedingText = leadingText.split('  ').at(-1) ?? '';
  const [followingText = ''] = foldedText.slice(date.end, date.end + CONTEXT_LENGTH).split('  ');
  const text = `${precedingText} ${followingText}`;
  if (isProse(text)) return true;
  const wordCount = text.match(/\p{L}{2,}/gu)?.length ?? 0;
  return (
    lacksContext && (wordCount > MAX_NEIGHBOR_WORD_COUNT || PREPOSITION_PATTERN.test(precedingText))
  );
}

function listRowEntries(
  rows: readonly TextRow[],
  rowIndex: number,
  datesByRow: ReadonlyMap<TextRow, DateMatch[]>,
): DateEntry[] {
  const row = rows[rowIndex];
  const dates = row && datesByRow.get(row);
  if (!dates?.length || !row) return [];
  const hasTime = TIME_PATTERN.test(row.foldedText);

  const entries: DateEntry[] = [];
  for (const [dateIndex, date] of dates.entries()) {
    const previousEntry = entries.at(-1);
    const gap = { start: previousEntry?.end ?? 0, end: date.start };
    const gapText = getFoldedText({ ...gap, row });
    const spanAbove = findLabelAbove(rows, rowIndex, dates, dateIndex);
    const labeling =
      readLabelBeside(row, gap) ??
      (spanAbove && readLabelAbove(spanAbove, datesByRow.get(spanAbove.row) ?? [], hasTime)) ??
      (DATELINE_PATTERN.test(gapText) ? PLAIN_LABELING : null);
    const entry = {
      ...date,
      row,
      role: labeling?.role ?? null,
      label: labeling?.label ?? null,
      hasTime,
      isInSentence: isInSentence(row, date, !labeling && !hasTime),
    };
    if (previousEntry && RANGE_PATTERN.test(gapText)) {
      entries.pop();
      entries.push(...labelRange(previousEntry, entry));
    } else {
      entries.push(entry);
    }
  }
  return entries;
}

/**
 * Lists the rows of `entriesByRow` in a run of at least `MIN_TABLE_ROW_COUNT` with varying dates.
 */
function listTableRows(entriesByRow: readonly DateEntry[][]): Set<TextRow> {
  const firstEntries = entriesByRow.map((entries) =>
    entries.find(({ row, label, format }) => !format.needsLabel && label?.row !== row),
  );
  const tableRows = new Set<TextRow>();
  for (const index of firstEntries.keys()) {
    const run = firstEntries
      .slice(index, index + MIN_TABLE_ROW_COUNT)
      .flatMap((entry) => entry ?? []);
    if (run.length === MIN_TABLE_ROW_COUNT && new Set(run.map(getFoldedText)).size > 1) {
      for (const { row } of run) tableRows.add(row);
    }
  }
  return tableRows;
}

/** Lists every date of `rows`, from top to bottom. */
export function listDateEntries(rows: readonly TextRow[]): DateEntry[] {
  const datesByRow = new Map(rows.map((row) => [row, findDates(row.foldedText)]));
  const entriesByRow = rows.map((_row, rowIndex) => listRowEntries(rows, rowIndex, datesByRow));
  const tableRows = listTableRows(entriesByRow);
  return entriesByRow
    .flat()
    .map((entry) =>
      tableRows.has(entry.row) && (entry.role ?? 'plain') === 'plain'
        ? { ...entry, role: 'other' }
        : entry,
    );
}
