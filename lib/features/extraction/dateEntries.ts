import type { TextRange } from '@/lib/features/search/tokens';

import { findDates, type DateMatch } from './dateFormats';
import { classifyDateLabel, type DateRole } from './dateLabels';
import { findLabelAbove, getFoldedText, type Span } from './labels';
import type { TextRow } from './textRows';
import { findTimes } from './times';
import { compileWords, isProse } from './vocabulary';

const MIN_TABLE_ROW_COUNT = 3;
// The text around a date that is examined, on each side.
const CONTEXT_LENGTH = 120;

const RANGE_PATTERN =
  /^\s*(?:-|to|until|till|through|thru|bis(?: zum)?|al?|hasta(?: el)?|(?:jusqu')?au)[\s:]*$/;
// A dateline, as in "Paris, le 3 mars", has an article too, but a comma before it.
const PREPOSITION_PATTERN = new RegExp(
  `(?<!, )${compileWords(['on|of|by|from|until|after|in|am|ab|vom|zum|bis|el|del?|desde|le|du|au']).source} $`,
);

/** A date and what the text around it says about it. */
export interface DateEntry extends DateMatch {
  row: TextRow;
  role: DateRole | null;
  /** The words that gave `role`. */
  label: Span | null;
  isInSentence: boolean;
  hasTime: boolean;
}

type Labeling = Pick<DateEntry, 'role' | 'label'>;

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

/** The end of a range, as in "valid from 1 May to 30 June", takes its role from the start. */
function labelRangeEnd({ role, label }: DateEntry, date: DateMatch): Labeling {
  return role === 'validFrom' && label
    ? { role: 'expiry', label: { ...label, end: label.end <= date.start ? date.start : label.end } }
    : { role: 'other', label: null };
}

function isInSentence(row: TextRow, date: DateMatch): boolean {
  const { foldedText } = row;
  const leadingText = foldedText.slice(Math.max(0, date.start - CONTEXT_LENGTH), date.start);
  const before = leadingText.split('  ').at(-1) ?? '';
  const [after = ''] = foldedText.slice(date.end, date.end + CONTEXT_LENGTH).split('  ');
  return isProse(`${before} ${after}`);
}

function listRowEntries(
  rows: readonly TextRow[],
  rowIndex: number,
  row: TextRow,
  datesByRow: ReadonlyMap<TextRow, DateMatch[]>,
): DateEntry[] {
  const dates = datesByRow.get(row) ?? [];
  const hasTime = dates.length > 0 && findTimes(row.foldedText).length > 0;

  function readLabelAbove(dateIndex: number): Labeling | null {
    const span = findLabelAbove(rows, rowIndex, dates, dateIndex);
    if (!span) return null;
    const hasOwnDate = datesByRow
      .get(span.row)
      ?.some(({ start }) => start >= span.start && start <= span.end + 2);
    const labeling = hasOwnDate ? null : classifySpan(span);
    // A sentence can wrap before its date.
    const isWrapped = isProse(getFoldedText(span)) && !/[.!?:]$/.test(getFoldedText(span));
    if (!isProse(getFoldedText(span)) || labeling?.role === 'expiry') return labeling;
    return isWrapped && !hasTime ? { role: 'other', label: null } : null;
  }

  const entries: DateEntry[] = [];
  for (const [dateIndex, date] of dates.entries()) {
    const previous = entries.at(-1);
    const gap = { start: previous?.end ?? 0, end: date.start };
    const gapText = row.foldedText.slice(gap.start, gap.end);
    const labeling =
      previous && RANGE_PATTERN.test(gapText)
        ? labelRangeEnd(previous, date)
        : (readLabelBeside(row, gap) ?? readLabelAbove(dateIndex));
    entries.push({
      ...date,
      row,
      role: labeling?.role ?? null,
      label: labeling?.label ?? null,
      hasTime,
      isInSentence:
        isInSentence(row, date) || (!labeling && !hasTime && PREPOSITION_PATTERN.test(gapText)),
    });
  }
  return entries;
}

/** Lists the rows that are in a run of rows with different dates, such as a statement's entries. */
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

/** Lists every date of a page from the top. */
export function listDateEntries(rows: readonly TextRow[]): DateEntry[] {
  const datesByRow = new Map(rows.map((row) => [row, findDates(row.foldedText)]));
  const entriesByRow = rows.map((row, index) => listRowEntries(rows, index, row, datesByRow));
  const tableRows = listTableRows(entriesByRow);
  return entriesByRow
    .flat()
    .map((entry) =>
      tableRows.has(entry.row) && (entry.role ?? 'plain') === 'plain'
        ? { ...entry, role: 'other' }
        : entry,
    );
}
