import { parseAmount } from '@/lib/foundation/values/parseAmount';

import { classifyAmountLabel, TOTAL_WORD_PATTERN, type AmountRole } from './amountLabels';
import { detectDecimalSeparator, findAmounts, type AmountMatch } from './amounts';
import { listCurrencyWords } from './currencies';
import { findLabelAbove, getFoldedText } from './labels';
import { joinFoldedText, type TextRow } from './textRows';
import { countWords, isProse } from './vocabulary';

/** An amount and what its label says about it. */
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

/** Groups the amounts of `row` by the label before them. A table's row has several for one. */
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
 * Returns the amount that a label names among the `amounts` after it. That is the last one, unless
 * it is a conversion to another currency, or a smaller figure such as the tax in a tax table.
 */
function findNamedAmount(amounts: readonly AmountMatch[]): AmountMatch | undefined {
  const [first, last] = [amounts[0], amounts.at(-1)];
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
  const isAlone = amounts.every(
    ({ start, end }) => !/[a-z]{2}|\d/.test(text.slice(0, start) + text.slice(end)),
  );
  if (rowAbove?.cells.length === 1) {
    const role = isAlone ? classifyAmountLabel(rowAbove.foldedText) : null;
    return role && { label: rowAbove.foldedText, role };
  }
  // A column's heading also stands above the first item of the column.
  const span = findLabelAbove(rows, rowIndex, amounts, amounts.length - 1);
  const label = span ? getFoldedText(span) : '';
  const role = classifyAmountLabel(label);
  return role === 'total' || role === 'finalTotal' ? { label, role: 'possibleTotal' } : null;
}

/** Classifies the label before `group`. `previous` is the entry before it in the same `row`. */
function readLabelBeside(row: TextRow, group: AmountGroup, previous?: AmountEntry): Labeling {
  const { label } = group;
  const [trailingCell = ''] = row.foldedText.slice(group.amounts.at(-1)?.end).split('  ', 1);
  const isInSentence = countWords(trailingCell) > 1 && isProse(label + trailingCell);
  // A guest check lists tips to choose from, as in "18% 9.36 Total 61.36".
  const isSuggestion =
    previous && (previous.role === 'tip' || BARE_RATE_PATTERN.test(previous.label));
  return { label, role: isInSentence || isSuggestion ? 'other' : classifyAmountLabel(label) };
}

/** `2 150.00` is a quantity and an amount if `150.00` is one of the page's `values` too. */
function removeQuantity(row: TextRow, amount: AmountMatch, values: Set<number>): AmountMatch {
  const [, number = ''] = /^\d+ (\d{3}\.\d\d)/.exec(getFoldedText({ ...amount, row })) ?? [];
  const thousandths = parseAmount(number, '.');
  return thousandths !== null && values.has(thousandths) ? { ...amount, thousandths } : amount;
}

/** Several tip rates are choices, so the totals that include them are not what was paid. */
function excludeSuggestedTotals(entries: AmountEntry[]): AmountEntry[] {
  if (entries.filter(isTipRate).length < 2) return entries;
  const values = new Set(entries.map(({ thousandths }) => thousandths));
  return entries.map((entry, index) => {
    const tip = entries[index - 1];
    const isSuggested = tip && isTipRate(tip) && values.has(entry.thousandths - tip.thousandths);
    return isSuggested ? { ...entry, role: 'other' } : entry;
  });
}

/** Lists every amount of a page from the top. */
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
      const beside = readLabelBeside(row, group, entries.at(-1));
      const isLast = group.amounts.at(-1) === amounts.at(-1);
      const above =
        !beside.role && isLast && isUnderText && readLabelAbove(rows, rowIndex, amounts);
      const namedAmount = findNamedAmount(group.amounts);
      for (const amount of group.amounts) {
        const labeling = amount === namedAmount ? above || beside : { ...beside, role: null };
        entries.push({ ...amount, ...labeling });
      }
    }
    return entries;
  });
  return excludeSuggestedTotals(pageEntries);
}
