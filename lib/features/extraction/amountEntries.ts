import { parseAmount } from '@/lib/foundation/values/parseAmount';

import { classifyAmountLabel, TOTAL_WORD_PATTERN, type AmountRole } from './amountLabels';
import { detectDecimalSeparator, findAmounts, type AmountMatch } from './amounts';
import { listCurrencyWords } from './currencies';
import { findLabelAbove, getFoldedText } from './labels';
import { joinFoldedText, type TextRow } from './textRows';
import { countWords, isProse } from './vocabulary';

/** An amount with its label, and the role that the label indicates. */
export interface AmountEntry extends AmountMatch {
  label: string;
  role: AmountRole | null;
}

type Labeling = Pick<AmountEntry, 'label' | 'role'>;

interface AmountGroup {
  label: string;
  amounts: AmountMatch[];
}

const BARE_RATE_PATTERN = /^[^a-z]*%[^a-z]*(?:is[^a-z]*)?$/;

function isTipRate({ label, role }: Labeling): boolean {
  return role === 'tip' && label.includes('%');
}

function hasLabelWord(foldedText: string): boolean {
  return countWords(foldedText) > listCurrencyWords(foldedText).length;
}

/** Drops the cells of `foldedText` that precede the one with the word "total". */
function trimLabel(foldedText: string): string {
  const cells = foldedText.split(/ {2,}/);
  const totalIndex = cells.findIndex((cell) => TOTAL_WORD_PATTERN.test(cell));
  return cells.slice(Math.max(0, totalIndex)).join(' ');
}

/** Groups the `amounts` of `row` by the preceding label. In a table, one label has several. */
function groupByLabel(row: TextRow, amounts: readonly AmountMatch[]): AmountGroup[] {
  const groups: AmountGroup[] = [];
  for (const [index, amount] of amounts.entries()) {
    const text = row.foldedText.slice(amounts[index - 1]?.end ?? 0, amount.start);
    if (index === 0 || hasLabelWord(text)) groups.push({ label: trimLabel(text), amounts: [] });
    groups.at(-1)?.amounts.push(amount);
  }
  return groups;
}

/**
 * Returns the one of `amounts` that their label refers to. That is the last one, unless it is a
 * conversion to another currency, or a smaller value such as the tax in a tax table.
 */
function findLabeledAmount(amounts: readonly AmountMatch[]): AmountMatch | undefined {
  const first = amounts[0];
  const last = amounts.at(-1);
  if (first?.mark && last?.mark && first.mark !== last.mark) return first;
  return amounts.every(({ thousandths }) => thousandths <= (last?.thousandths ?? 0))
    ? last
    : undefined;
}

/** Classifies the text above the last of `amounts`. Returns null unless it is a known label. */
function readLabelAbove(
  rows: readonly TextRow[],
  rowIndex: number,
  amounts: readonly AmountMatch[],
): Labeling | null {
  const rowAbove = rows[rowIndex - 1];
  const text = rows[rowIndex]?.foldedText ?? '';
  const hasOnlyAmount = amounts.every(
    ({ start, end }) => !/[a-z]{2}|\d/.test(text.slice(0, start) + text.slice(end)),
  );
  if (rowAbove?.cells.length === 1) {
    const role = hasOnlyAmount ? classifyAmountLabel(rowAbove.foldedText) : null;
    return role && { label: rowAbove.foldedText, role };
  }
  // A column heading is also above the column's first item.
  const span = findLabelAbove(rows, rowIndex, amounts, amounts.length - 1);
  const label = span ? getFoldedText(span) : '';
  const role = classifyAmountLabel(label);
  return role === 'total' || role === 'finalTotal' ? { label, role: 'possibleTotal' } : null;
}

/** Classifies the label before `group`. `previousEntry` is the entry before it in the same `row`. */
function readLabelBeside(row: TextRow, group: AmountGroup, previousEntry?: AmountEntry): Labeling {
  const { label } = group;
  const [trailingCell = ''] = row.foldedText.slice(group.amounts.at(-1)?.end).split('  ', 1);
  const isInSentence = countWords(trailingCell) > 1 && isProse(label + trailingCell);
  // A restaurant bill lists suggested tips, as in "18% 9.36 Total 61.36".
  const isSuggestion =
    previousEntry && (previousEntry.role === 'tip' || BARE_RATE_PATTERN.test(previousEntry.label));
  return { label, role: isInSentence || isSuggestion ? 'other' : classifyAmountLabel(label) };
}

/** Parses an `amount` such as `2 150.00` as `150.00` if that is one of the page's `values`. */
function removeQuantity(row: TextRow, amount: AmountMatch, values: Set<number>): AmountMatch {
  const [, numberText = ''] = /^\d+ (\d{3}\.\d\d)/.exec(getFoldedText({ ...amount, row })) ?? [];
  const thousandths = parseAmount(numberText, '.');
  return thousandths !== null && values.has(thousandths) ? { ...amount, thousandths } : amount;
}

/** If `entries` have several tip rates, they are suggestions, and their totals become `other`. */
function excludeSuggestedTotals(entries: AmountEntry[]): AmountEntry[] {
  if (entries.filter(isTipRate).length < 2) return entries;
  const values = new Set(entries.map(({ thousandths }) => thousandths));
  return entries.map((entry, index) => {
    const tip = entries[index - 1];
    const isSuggested = tip && isTipRate(tip) && values.has(entry.thousandths - tip.thousandths);
    return isSuggested ? { ...entry, role: 'other' } : entry;
  });
}

/** Lists every amount of `rows`, from top to bottom. */
export function listAmountEntries(rows: readonly TextRow[]): AmountEntry[] {
  const separator = detectDecimalSeparator(joinFoldedText(rows));
  const amountsByRow = rows.map((row) => findAmounts(row.foldedText, separator));
  const values = new Set(amountsByRow.flat().map(({ thousandths }) => thousandths));

  const pageEntries = rows.flatMap((row, rowIndex) => {
    const amounts = (amountsByRow[rowIndex] ?? []).map((amount) =>
      removeQuantity(row, amount, values),
    );
    const isUnderText = amountsByRow[rowIndex - 1]?.length === 0;
    const entries: AmountEntry[] = [];
    for (const group of groupByLabel(row, amounts)) {
      const labelingBeside = readLabelBeside(row, group, entries.at(-1));
      const isLast = group.amounts.at(-1) === amounts.at(-1);
      const canUseLabelAbove = !labelingBeside.role && isLast && isUnderText;
      const labelingAbove = canUseLabelAbove ? readLabelAbove(rows, rowIndex, amounts) : null;
      const labeledAmount = findLabeledAmount(group.amounts);
      for (const amount of group.amounts) {
        const labeling =
          amount === labeledAmount
            ? (labelingAbove ?? labelingBeside)
            : { ...labelingBeside, role: null };
        entries.push({ ...amount, ...labeling });
      }
    }
    return entries;
  });
  return excludeSuggestedTotals(pageEntries);
}
